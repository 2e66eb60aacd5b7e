import type { DayKey } from "../models/day";
import type { Streak } from "../models/progress";
import { fromDayNumber, toDayNumber } from "./days";
import type { DaySpan } from "./tier";

/** The graded questions that make a day count. */
export const STREAK_GOAL = 5;
const DAYS_PER_FREEZE = 7;
const MAX_FREEZES = 2;
const FREEZE_DATES_KEPT = 30;

/** Adds a day to sorted runs of consecutive days, joining the runs that it touches. */
export function addActiveDay(runs: readonly DaySpan[], day: DayKey): DaySpan[] {
  const added = toDayNumber(day);
  const before = runs.filter(([, last]) => last < added - 1);
  const after = runs.filter(([first]) => first > added + 1);
  const joined = [added, ...runs.slice(before.length, runs.length - after.length).flat()];
  return [...before, [Math.min(...joined), Math.max(...joined)], ...after];
}

/**
 * Freezes are derived here and never stored by the device: they are earned and spent only on
 * Premium days. Today is not missed until it is over, and days in the future are ignored.
 */
export function streakOn(
  runs: readonly DaySpan[],
  today: DayKey,
  premium: readonly DaySpan[],
): Streak {
  const end = toDayNumber(today);
  const isPremium = (day: number): boolean =>
    premium.some(([from, to]) => from <= day && day <= to);
  const frozen: number[] = [];
  let current = 0;
  let best = 0;
  let freezes = 0;
  let lastActive: number | undefined;

  const missDaysBefore = (nextActive: number): void => {
    for (let day = (lastActive ?? nextActive) + 1; day < nextActive && current > 0; day++) {
      if (freezes > 0 && isPremium(day)) {
        freezes--;
        frozen.push(day);
      } else {
        current = 0;
      }
    }
  };

  for (const [first, last] of runs) {
    if (first > end) break;
    missDaysBefore(first);
    lastActive = Math.min(last, end);
    const firstReward = first + DAYS_PER_FREEZE - 1 - (current % DAYS_PER_FREEZE);
    for (let day = firstReward; day <= lastActive; day += DAYS_PER_FREEZE) {
      if (freezes < MAX_FREEZES && isPremium(day)) freezes++;
    }
    current += lastActive - first + 1;
    best = Math.max(best, current);
  }
  missDaysBefore(end);

  return {
    current,
    best,
    lastActiveDate: lastActive === undefined ? null : fromDayNumber(lastActive),
    freezesAvailable: freezes,
    freezeUsedDates: frozen.slice(-FREEZE_DATES_KEPT).map(fromDayNumber),
  };
}
