import type { Attempt } from "../models/attempt";
import type { DayKey } from "../models/day";
import type { Miss } from "../models/progress";
import { daysBetween } from "./days";

const MISSES_KEPT = 50;
const RECURS_WITHIN_DAYS = 28;

export interface RecurringMistake {
  readonly mistakeId: string;
  /** Newest first. */
  readonly misses: readonly Miss[];
}

/** Newest first. */
export function updateMisses(misses: readonly Miss[], attempt: Attempt): readonly Miss[] {
  if (attempt.correct) return misses;
  const { questionId, skillId, answer, day, mistakeId } = attempt;
  const miss = { questionId, skillId, answer, day, ...(mistakeId && { mistakeId }) };
  return [miss, ...misses.slice(0, MISSES_KEPT - 1)];
}

/** The named mistakes made more than once in the last four weeks, most frequent first. */
export function recurringMistakes(misses: readonly Miss[], today: DayKey): RecurringMistake[] {
  const recent = misses.filter(({ day }) => Math.abs(daysBetween(day, today)) < RECURS_WITHIN_DAYS);
  const ids = Array.from(new Set(recent.flatMap((miss) => miss.mistakeId ?? [])));
  return ids
    .map((mistakeId) => ({
      mistakeId,
      misses: recent.filter((miss) => miss.mistakeId === mistakeId),
    }))
    .filter((mistake) => mistake.misses.length > 1)
    .sort(
      (a, b) =>
        b.misses.length - a.misses.length || ids.indexOf(a.mistakeId) - ids.indexOf(b.mistakeId),
    );
}
