import type { Attempt } from "../models/attempt";
import type { DayKey } from "../models/day";
import type { ReviewItem } from "../models/progress";
import { shiftDay } from "./days";

/** Past this many items the best-known one retires, which keeps the checkpoint small. */
export const MAX_REVIEW_ITEMS = 500;
const MAX_INTERVAL_DAYS = 3650;
const EASE_TENTHS = { min: 13, max: 25 };

function schedule(
  day: DayKey,
  intervalDays: number,
): Pick<ReviewItem, "answeredDay" | "dueDay" | "intervalDays"> {
  return { answeredDay: day, dueDay: shiftDay(day, intervalDays), intervalDays };
}

function afterReview(item: ReviewItem, { correct, day }: Attempt): ReviewItem {
  const tenths = Math.round(item.ease * 10);
  if (!correct) {
    const ease = Math.max(tenths - 2, EASE_TENTHS.min) / 10;
    return { ...item, ...schedule(day, 1), ease, lapses: item.lapses + 1, reviewed: true };
  }
  const interval = Math.min(Math.floor((item.intervalDays * tenths + 5) / 10), MAX_INTERVAL_DAYS);
  const ease = Math.min(tenths + 1, EASE_TENTHS.max) / 10;
  return { ...item, ...schedule(day, interval), ease, reviewed: true };
}

function withRoomForOne(items: readonly ReviewItem[]): readonly ReviewItem[] {
  if (items.length < MAX_REVIEW_ITEMS) return items;
  const retired = items.reduce((best, item) =>
    item.intervalDays > best.intervalDays ? item : best,
  );
  return items.filter((item) => item !== retired);
}

export function updateReviews(
  items: readonly ReviewItem[],
  attempt: Attempt,
): readonly ReviewItem[] {
  const { correct, day, questionId, reviewOf, skillId } = attempt;
  if (correct && !reviewOf) return items;

  const known = items.find((item) => item.questionId === (reviewOf ?? questionId));
  if (known) {
    const next = reviewOf
      ? afterReview(known, attempt)
      : { ...known, ...schedule(day, 1), reviewed: false };
    return items.map((item) => (item === known ? next : item));
  }
  if (correct) return items;

  const ease = EASE_TENTHS.max / 10;
  const created = { questionId, skillId, ...schedule(day, 1), ease, lapses: 0, reviewed: false };
  return [...withRoomForOne(items), created];
}

/** An item last answered in the future was answered by a wrong clock, so it is due now. */
export function dueReviews(items: readonly ReviewItem[], today: DayKey): ReviewItem[] {
  return items.filter((item) => item.dueDay <= today || item.answeredDay > today);
}
