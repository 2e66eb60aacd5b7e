import * as v from "valibot";
import type { SetQuestion } from "../learning/next-question";
import type { SetPlan, SetRequest } from "../learning/set-plan";
import { TEST_KINDS, type Attempt } from "../models/attempt";
import { SKILL_IDS } from "../models/course";
import { dayKeySchema } from "../models/day";

export const MAX_HINTS = 2;

const itemSchema = v.object({
  questionId: v.string(),
  reviewOf: v.optional(v.string()),
  hintsShown: v.number(),
  stepsShown: v.boolean(),
  tutorOpened: v.boolean(),
  /** The lines entered in "Work it out". */
  workLines: v.pipe(v.array(v.string()), v.readonly()),
  /** "Work it out" has caught a wrong line, or has revealed how to set the problem up. */
  workCountsAsHint: v.boolean(),
  result: v.optional(
    v.object({
      answer: v.string(),
      correct: v.boolean(),
      masteryBefore: v.number(),
      masteredBefore: v.boolean(),
      mistake: v.optional(v.object({ id: v.string(), title: v.string(), explanation: v.string() })),
    }),
  ),
});

const planSchema: v.GenericSchema<unknown, SetPlan> = v.object({
  mode: v.picklist(["drill", "timed", "review", "test"]),
  testKind: v.optional(v.picklist(TEST_KINDS)),
  size: v.nullable(v.number()),
  slots: v.array(v.looseObject({ skillId: v.picklist(SKILL_IDS) })),
  seed: v.number(),
});

export const sessionSchema = v.object({
  id: v.string(),
  day: dayKeySchema,
  plan: planSchema,
  items: v.array(itemSchema),
  isFinished: v.boolean(),
  /** Defined once a timed round has started. */
  timer: v.optional(
    v.object({ seconds: v.number(), secondsLeft: v.number(), previousBest: v.number() }),
  ),
});

/** One question of a session, with the help used on it and, once graded, its result. */
export type SessionItem = Readonly<v.InferOutput<typeof itemSchema>>;

export type ItemResult = NonNullable<SessionItem["result"]>;

/** A set in progress. It is persisted on every change, so leaving loses and undoes nothing. */
export type PracticeSession = Readonly<v.InferOutput<typeof sessionSchema>>;

export type SessionTimer = NonNullable<PracticeSession["timer"]>;

/** The storage key. Requests that differ only in `count` share one session. */
export function getSessionKey(request: SetRequest): string {
  const prefix = `set.${request.set}`;
  if ("skillId" in request) return `${prefix}.${request.skillId}`;
  if ("chapterId" in request) return `${prefix}.${request.chapterId}`;
  return "mistakeId" in request ? `${prefix}.${request.mistakeId}` : prefix;
}

export function getCurrentItem({ items, isFinished }: PracticeSession): SessionItem | undefined {
  return isFinished ? undefined : items[items.length - 1];
}

export function updateCurrentItem(
  session: PracticeSession,
  changes: Partial<SessionItem>,
): PracticeSession {
  const current = getCurrentItem(session);
  const items = session.items.map((item) => (item === current ? { ...item, ...changes } : item));
  return { ...session, items };
}

export function appendItem(session: PracticeSession, next: SetQuestion): PracticeSession {
  const item: SessionItem = {
    questionId: next.question.id,
    reviewOf: next.reviewOf,
    hintsShown: 0,
    stepsShown: false,
    tutorOpened: false,
    workLines: [],
    workCountsAsHint: false,
  };
  return { ...session, items: [...session.items, item] };
}

/** Drops an unanswered item without grading it. */
export function finishSession(session: PracticeSession): PracticeSession {
  return { ...session, items: session.items.filter((item) => item.result), isFinished: true };
}

/** Finishes the session when `secondsLeft` is 0. */
export function setSecondsLeft(session: PracticeSession, secondsLeft: number): PracticeSession {
  const updated = { ...session, timer: session.timer && { ...session.timer, secondsLeft } };
  return secondsLeft > 0 ? updated : finishSession(updated);
}

/** Opening the tutor counts as viewing the steps. */
export function getHelpUsage(item: SessionItem): Pick<Attempt, "hintsUsed" | "usedSteps"> {
  return {
    hintsUsed: Math.min(MAX_HINTS, item.hintsShown + Number(item.workCountsAsHint)),
    usedSteps: item.stepsShown || item.tutorOpened,
  };
}
