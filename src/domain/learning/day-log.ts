import type { Attempt } from "../models/attempt";
import type { SkillId } from "../models/course";
import type { DayKey } from "../models/day";
import type { ReviewItem, SkillTable } from "../models/progress";
import { dueReviews } from "./review";
import { updateSkills } from "./skills";

/** Where a day began and what has been done since, so that its plan holds still as it is ticked off. */
export interface DayLog {
  readonly day: DayKey;
  readonly skillsAtStart: SkillTable;
  readonly reviewsDueAtStart: number;
  readonly reviewed: number;
  /** Graded answers outside Smart Review. */
  readonly practiced: Readonly<Partial<Record<SkillId, number>>>;
}

export function startDayLog(
  day: DayKey,
  skills: SkillTable,
  reviews: readonly ReviewItem[],
): DayLog {
  const reviewsDueAtStart = dueReviews(reviews, day).length;
  return { day, skillsAtStart: skills, reviewsDueAtStart, reviewed: 0, practiced: {} };
}

export function updateDayLog(log: DayLog, attempt: Attempt): DayLog {
  switch (attempt.mode) {
    // Placement finds out what was known all along, so it moves the day's starting point.
    case "placement":
      return { ...log, skillsAtStart: updateSkills(log.skillsAtStart, attempt) };
    case "lessonCheck":
      return log;
    case "review":
      return { ...log, reviewed: log.reviewed + 1 };
    default: {
      const count = (log.practiced[attempt.skillId] ?? 0) + 1;
      return { ...log, practiced: { ...log.practiced, [attempt.skillId]: count } };
    }
  }
}
