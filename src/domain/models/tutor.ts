import * as v from "valibot";
import type { Markup } from "../typeset/markup";
import type { AnswerKey } from "./answer";
import type { SkillId } from "./course";
import type { Figure } from "./figure";

export const TUTOR_LIMITS = { characters: 1000, attemptLines: 40 } as const;

const documentId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));
const shortText = v.pipe(v.string(), v.maxLength(TUTOR_LIMITS.characters));

export const tutorRequestSchema = v.object({
  /** Made on the device and reused on a retry, so that an ask is counted once. */
  askId: documentId,
  threadId: documentId,
  /** The student's own words. May be empty when she asks about a question or her work. */
  text: shortText,
  questionId: v.optional(v.pipe(v.string(), v.maxLength(200))),
  /** The course question's stem, or the problem that her attempt starts from. */
  stem: v.optional(shortText),
  answer: v.optional(shortText),
  attempt: v.optional(v.pipe(v.array(shortText), v.maxLength(TUTOR_LIMITS.attemptLines))),
  /** The number of the step on her screen, which "that step" refers to. */
  step: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1))),
  /** Used until the Learner document has been uploaded. */
  timezone: v.optional(v.pipe(v.string(), v.maxLength(64))),
});

export type TutorRequest = v.InferOutput<typeof tutorRequestSchema>;
export type TutorQuery = Omit<TutorRequest, "askId" | "threadId" | "timezone">;

/** What a thread is about, so that a follow-up can pick it up again. */
export interface TutorTopic {
  /** Text that the engine reads as the problem. */
  readonly problem?: string;
  /** Which of the problem's methods was shown, from 0. */
  readonly method?: number;
  readonly questionId?: string;
  readonly skillId?: SkillId;
}

export interface TutorReply {
  /** The problem as it was understood. */
  readonly understood?: Markup;
  /** What the tutor makes of her own answer or attempt. */
  readonly opening?: Markup;
  readonly steps: readonly Markup[];
  readonly check: Markup;
  /** The device grades the check question with this. With `choices`, its answer is one of them. */
  readonly key: AnswerKey;
  readonly choices?: readonly Markup[];
  readonly checkFigure?: Figure;
  /** The last move and the answer, shown once she has tried the check question. */
  readonly ending: readonly Markup[];
  readonly endingFigure?: Figure;
  readonly topic: TutorTopic;
  /** A language model proposed the set-up, which she has to confirm. */
  readonly writtenWithAi?: boolean;
}

const tutorMessageSchema = v.object({
  role: v.picklist(["user", "tutor"]),
  text: v.string(),
  /** Milliseconds since the epoch. */
  at: v.number(),
  askId: v.string(),
  /** On the tutor's messages: the `TutorReply` as JSON, since Firestore cannot nest arrays. */
  reply: v.optional(v.string()),
});

export const tutorThreadSchema = v.object({
  id: documentId,
  learnerId: v.string(),
  questionId: v.optional(v.string()),
  messages: v.array(tutorMessageSchema),
});

export type TutorMessage = v.InferOutput<typeof tutorMessageSchema>;
export type TutorThread = v.InferOutput<typeof tutorThreadSchema>;

export function replyOf(message: TutorMessage | undefined): TutorReply | undefined {
  return message?.reply ? (JSON.parse(message.reply) as TutorReply) : undefined;
}

/** The server's word on today's asks. */
export interface TutorAllowance {
  /** The date that the asks count toward, as YYYY-MM-DD. */
  readonly day: string;
  readonly asksUsed: number;
  /** Null when there is no limit. */
  readonly asksLeft: number | null;
  readonly resetsAt: number;
}

export interface TutorResponse extends Pick<TutorReply, "steps" | "check"> {
  /** The thread with this exchange in it. Its id is new when the old thread was full. */
  readonly thread: TutorThread;
  readonly allowance: TutorAllowance;
}

export interface TutorDecline {
  readonly reason: "declined";
  readonly message: string;
  /** The nearest lesson, as a way on. */
  readonly skillId?: SkillId;
}

/** The details of an error from `askTutor`. None of these counts as an ask. */
export type TutorRefusal =
  | TutorDecline
  | { readonly reason: "crisis" }
  | { readonly reason: "daily-limit"; readonly allowance: TutorAllowance };
