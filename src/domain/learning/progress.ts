import type { DayKey } from "../models/day";
import type { Entitlement } from "../models/entitlement";
import type { ReviewItem, Streak } from "../models/progress";
import type { DayLog } from "./day-log";
import { shiftDay, weekdayOf, weekStartOf } from "./days";
import { dayLogOn, type FoldState } from "./fold";
import { dueReviews } from "./review";
import { STREAK_GOAL, streakOn } from "./streak";
import { premiumSpans } from "./tier";
import { tallyOfWeek } from "./weeks";

export interface WeekDay {
  readonly day: DayKey;
  /** "open" is today before its goal is met, and the days after it. */
  readonly status: "done" | "frozen" | "missed" | "open";
}

/** The fold as seen on one day: what the screens show. */
export interface Progress extends Pick<
  FoldState,
  "skills" | "reviews" | "weeks" | "misses" | "scores"
> {
  readonly today: DayKey;
  readonly dueReviews: readonly ReviewItem[];
  readonly streak: Streak;
  /** Graded questions toward the streak's goal. The daily limit has a counter of its own. */
  readonly questionsToday: number;
  /** This week, from Monday. */
  readonly week: readonly WeekDay[];
  readonly dayLog: DayLog;
}

export function progressOn(
  state: FoldState,
  today: DayKey,
  entitlement?: Entitlement | null,
): Progress {
  const { skills, reviews, weeks, misses, scores } = state;
  const streak = streakOn(state.activeDays, today, premiumSpans(entitlement));
  const { weekStart, questionsByDay } = tallyOfWeek(weeks, weekStartOf(today));

  const week = questionsByDay.map((questions, weekday): WeekDay => {
    const day = shiftDay(weekStart, weekday);
    if (day <= today && questions >= STREAK_GOAL) return { day, status: "done" };
    if (day >= today) return { day, status: "open" };
    return { day, status: streak.freezeUsedDates.includes(day) ? "frozen" : "missed" };
  });

  return {
    skills,
    reviews,
    weeks,
    misses,
    scores,
    today,
    dueReviews: dueReviews(reviews, today),
    streak,
    questionsToday: questionsByDay[weekdayOf(today)] ?? 0,
    week,
    dayLog: dayLogOn(state, today),
  };
}
