import * as v from "valibot";
import type { SetQuestion } from "../learning/next-question";
import type { SetPlan, SetRequest } from "../learning/set-plan";
import { TEST_KINDS, type Attempt } from "../models/attempt";
import { SKILL_IDS } from "../models/course";
import { dayKeySchema, type DayKey } from "../models/day";

export const MAX_HINTS = 2;

const turnSchema = v.object({
  questionId: v.string(),
  reviewOf: v.optional(v.string()),
  hintsShown: v.number(),
  stepsShown: v.boolean(),
  tutorOpened: v.boolean(),
  /** Her lines in "Work it out", and whether a wrong one was caught there. */
  work: v.pipe(v.array(v.string()), v.readonly()),
  wrongLineCaught: v.boolean(),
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

export const sittingSchema = v.object({
  id: v.string(),
  day: dayKeySchema,
  plan: planSchema,
  turns: v.array(turnSchema),
  over: v.boolean(),
  /** Set once a timed round has been started. */
  round: v.optional(
    v.object({ seconds: v.number(), secondsLeft: v.number(), bestBefore: v.number() }),
  ),
});

/** One question of a set, with the help taken on it and how it went. */
export type Turn = Readonly<v.InferOutput<typeof turnSchema>>;

export type TurnResult = NonNullable<Turn["result"]>;

/** A set in progress. It is stored as it changes, so leaving loses nothing and undoes nothing. */
export type Sitting = Readonly<v.InferOutput<typeof sittingSchema>>;

export type Round = NonNullable<Sitting["round"]>;

/** Sets with the same name share one stored sitting, whatever length was asked for. */
export function setName(request: SetRequest): string {
  const kind = `set.${request.set}`;
  if ("skillId" in request) return `${kind}.${request.skillId}`;
  if ("chapterId" in request) return `${kind}.${request.chapterId}`;
  return "mistakeId" in request ? `${kind}.${request.mistakeId}` : kind;
}

export function currentTurn({ turns, over }: Sitting): Turn | undefined {
  return over ? undefined : turns[turns.length - 1];
}

export function changeTurn(sitting: Sitting, change: Partial<Turn>): Sitting {
  const current = currentTurn(sitting);
  const turns = sitting.turns.map((turn) => (turn === current ? { ...turn, ...change } : turn));
  return { ...sitting, turns };
}

/** An open question is dropped, ungraded. */
export function endSitting(sitting: Sitting): Sitting {
  return { ...sitting, turns: sitting.turns.filter((turn) => turn.result), over: true };
}

export function poseQuestion(sitting: Sitting, next: SetQuestion | undefined): Sitting {
  if (!next) return endSitting(sitting);
  const turn: Turn = {
    questionId: next.question.id,
    reviewOf: next.reviewOf,
    hintsShown: 0,
    stepsShown: false,
    tutorOpened: false,
    work: [],
    wrongLineCaught: false,
  };
  return { ...sitting, turns: [...sitting.turns, turn] };
}

export function helpTaken(turn: Turn): Pick<Attempt, "hintsUsed" | "usedSteps"> {
  return {
    hintsUsed: Math.min(MAX_HINTS, turn.hintsShown + Number(turn.wrongLineCaught)),
    usedSteps: turn.stepsShown || turn.tutorOpened,
  };
}

function holdsHelpOrWork(turn: Turn): boolean {
  const { hintsUsed, usedSteps } = helpTaken(turn);
  return !turn.result && (hintsUsed > 0 || usedSteps || turn.work.length > 0);
}

/** Whether to go on with a stored sitting, in place of starting on a fresh plan. */
export function shouldResume(stored: Sitting, fresh: SetPlan, today: DayKey): boolean {
  const turn = currentTurn(stored);
  if (!turn) return false;
  const { mode, size } = stored.plan;
  if (mode === "test" || holdsHelpOrWork(turn)) return true;
  const answeredAll = turn.result !== undefined && stored.turns.length === size;
  // A review's length is the number due, which her own answers have lowered.
  const sameLength = mode === "review" || size === fresh.size;
  return stored.day === today && sameLength && !answeredAll;
}
