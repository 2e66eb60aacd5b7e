import * as v from "valibot";
import type { Markup } from "../typeset/markup";
import type { AnswerKey } from "./answer";
import type { SkillId } from "./course";
import type { Figure } from "./figure";
import type { ModelTranslation } from "./model-response";

export const TUTOR_LIMITS = { characters: 1000, attemptLines: 40 } as const;

const documentId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));
const shortText = v.pipe(v.string(), v.maxLength(TUTOR_LIMITS.characters));

export const tutorRequestSchema = v.object({
  /** Made on the device and reused on a retry, so that an ask is counted once. */
  askId: documentId,
  threadId: documentId,
  /** The student's message. May be empty when `questionId` or `stem` is set. */
  text: shortText,
  questionId: v.optional(v.pipe(v.string(), v.maxLength(200))),
  /** The course question's stem, or the problem that `attempt` starts from. */
  stem: v.optional(shortText),
  answer: v.optional(shortText),
  attempt: v.optional(v.pipe(v.array(shortText), v.maxLength(TUTOR_LIMITS.attemptLines))),
  /** The 1-based number of the last revealed step, which "that step" refers to. */
  step: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1))),
  /** Used until the Learner document has been uploaded. */
  timezone: v.optional(v.pipe(v.string(), v.maxLength(64))),
});

export type TutorRequest = v.InferOutput<typeof tutorRequestSchema>;
export type TutorQuery = Omit<TutorRequest, "askId" | "threadId" | "timezone">;

/** Identifies what a reply is about, so that a follow-up can rebuild its walkthrough. */
export interface TutorTopic {
  /** Text that the engine parses as the problem. */
  readonly problemText?: string;
  /** The equations that a language model proposed for a word problem. */
  readonly translation?: ModelTranslation;
  readonly questionId?: string;
  /** An index into `listOtherMethods`. Missing means the default method. */
  readonly methodIndex?: number;
  /** The student's last correct line, if the steps continue from it. */
  readonly startLine?: string;
  /** The lesson that teaches the topic. */
  readonly skillId: SkillId;
}

/** The question that ends a reply. The device grades it. */
export interface TutorCheck {
  readonly check: Markup;
  /** With `choices`, `key.answer` is the text of the correct choice. */
  readonly key: AnswerKey;
  readonly choices?: readonly Markup[];
  readonly checkFigure?: Figure;
  /** The remaining steps and the answer, shown after the check question is answered. */
  readonly ending: readonly Markup[];
  readonly endingFigure?: Figure;
}

export interface TutorReply extends TutorCheck {
  readonly kind: "walkthrough" | "step-explanation" | "concept";
  /** The problem or question as the tutor parsed it. */
  readonly understood: Markup;
  readonly problemFigure?: Figure;
  /** Feedback on the student's own answer or attempt, or a short introduction. */
  readonly opening?: Markup;
  readonly steps: readonly Markup[];
  /** Figures by the index of the step that they follow. */
  readonly stepFigures?: Readonly<Record<number, Figure | undefined>>;
  readonly topic: TutorTopic;
  readonly hasOtherMethod?: boolean;
  /** A language model interpreted the request, so the student has to confirm the set-up. */
  readonly writtenWithAi?: boolean;
  /** The number of leading steps that translate a word problem. */
  readonly setupStepCount?: number;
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

/** A student's message and the tutor's reply to it. */
export interface Exchange extends Pick<TutorMessage, "askId" | "text" | "at"> {
  readonly reply: TutorReply;
}

export function listExchanges(thread: TutorThread | undefined): Exchange[] {
  const messages = thread?.messages ?? [];
  return messages.flatMap(({ askId, at, reply }, index) => {
    const text = messages[index - 1]?.text ?? "";
    return reply ? [{ askId, at, text, reply: JSON.parse(reply) as TutorReply }] : [];
  });
}

/** The server's count of today's asks. */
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
  /** The lesson that best matches the request. */
  readonly skillId?: SkillId;
}

/** The details of an error from `askTutor`. None of these counts as an ask. */
export type TutorRefusal =
  | TutorDecline
  | { readonly reason: "crisis" }
  | { readonly reason: "daily-limit"; readonly allowance: TutorAllowance };
