import type { Attempt } from "../models/attempt";
import type { ItemResult } from "./session";

/** An answer that the checker could grade. */
export type Submission = Pick<Attempt, "answer" | "correct" | "ms">;

/** The part of a result that feedback displays. */
export type GradedAnswer = Pick<ItemResult, "answer" | "correct" | "mistake">;

/** Stores the text or choice that has been entered but not yet submitted. */
export interface AnswerStore {
  readonly read: (questionId: string) => string;
  readonly write: (questionId: string, text: string) => void;
}
