import type { Attempt } from "../models/attempt";
import type { DayKey } from "../models/day";
import type { Miss, ReviewItem, SkillTable } from "../models/progress";
import { startDayLog, updateDayLog, type DayLog } from "./day-log";
import { weekdayOf } from "./days";
import { isGraded } from "./mastery";
import { updateMisses } from "./misses";
import { updateReviews } from "./review";
import { NO_SCORES, updateScores, type Scores } from "./scores";
import { untouchedSkills, updateSkills } from "./skills";
import { addActiveDay, STREAK_GOAL } from "./streak";
import type { DaySpan } from "./tier";
import { updateWeeks, type WeekTally } from "./weeks";

/** Raise it with any change to the state's shape or to a rule: older checkpoints are then refolded. */
export const FOLD_VERSION = 2;

type Position = Pick<Attempt, "order" | "id">;

/** All that the attempts add up to, as plain JSON. It depends on neither the date nor the tier. */
export interface FoldState {
  readonly last: Pick<Attempt, "order" | "id" | "at"> | null;
  readonly skills: SkillTable;
  readonly reviews: readonly ReviewItem[];
  /** The runs of days that met the streak's goal. */
  readonly activeDays: readonly DaySpan[];
  /** Most recently worked in first. */
  readonly weeks: readonly WeekTally[];
  readonly misses: readonly Miss[];
  readonly scores: Scores;
  readonly dayLog: DayLog | null;
}

export function emptyFold(): FoldState {
  return {
    last: null,
    skills: untouchedSkills(),
    reviews: [],
    activeDays: [],
    weeks: [],
    misses: [],
    scores: NO_SCORES,
    dayLog: null,
  };
}

export function compareAttempts(a: Position, b: Position): number {
  return a.order - b.order || Number(a.id > b.id) - Number(a.id < b.id);
}

/** Whether the attempt comes after all that the state holds. If not, fold again from the start. */
export function canApply(state: FoldState, attempt: Position): boolean {
  return state.last === null || compareAttempts(state.last, attempt) < 0;
}

/**
 * The `order` of a new attempt: `at`, unless a wrong clock has put the last order ahead of it. Then
 * the order grows by one a second, so that two devices' offline attempts still merge by time.
 */
export function getNextOrder({ last }: FoldState, at: number): number {
  if (!last) return at;
  const elapsedSeconds = Math.round((at - last.at) / 1000);
  return Math.max(at, last.order + Math.max(elapsedSeconds, 1));
}

export function dayLogOn(state: FoldState, day: DayKey): DayLog {
  return state.dayLog?.day === day ? state.dayLog : startDayLog(day, state.skills, state.reviews);
}

/** One step of the fold. Whatever the attempt leaves unchanged keeps its identity. */
export function applyAttempt(state: FoldState, attempt: Attempt): FoldState {
  const skills = updateSkills(state.skills, attempt);
  const weeks = updateWeeks(state.weeks, attempt, state.skills, skills);
  const dayLog = updateDayLog(dayLogOn(state, attempt.day), attempt);
  const last = { order: attempt.order, id: attempt.id, at: attempt.at };
  if (!isGraded(attempt.mode)) return { ...state, last, skills, weeks, dayLog };

  const meetsGoal = weeks[0]?.questionsByDay[weekdayOf(attempt.day)] === STREAK_GOAL;
  return {
    last,
    skills,
    reviews: updateReviews(state.reviews, attempt),
    activeDays: meetsGoal ? addActiveDay(state.activeDays, attempt.day) : state.activeDays,
    weeks,
    misses: updateMisses(state.misses, attempt),
    scores: updateScores(state.scores, attempt),
    dayLog,
  };
}

/** The attempts made since the last reset, in the order in which they are applied. */
export function inFoldOrder<T extends Attempt>(attempts: readonly T[], resetCount: number): T[] {
  return attempts.filter((attempt) => attempt.resetCount >= resetCount).sort(compareAttempts);
}

/** Folds attempts with distinct ids, given in any order. */
export function foldAttempts(attempts: readonly Attempt[], resetCount = 0): FoldState {
  return inFoldOrder(attempts, resetCount).reduce(applyAttempt, emptyFold());
}
