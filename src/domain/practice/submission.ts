import type { Attempt } from "../models/attempt";
import type { TurnResult } from "./sitting";

/** An answer that the checker could grade. */
export type Submission = Pick<Attempt, "answer" | "correct" | "ms">;

/** What feedback shows of an answer. */
export type Graded = Pick<TurnResult, "answer" | "correct" | "mistake">;

/** Holds what she has typed or chosen and not yet submitted. */
export interface AnswerStore {
  readonly read: (questionId: string) => string;
  readonly write: (questionId: string, text: string) => void;
}
