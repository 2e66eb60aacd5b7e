import type { DayKey } from "../models/day";
import type { WeeklyReport } from "../models/report";
import { weekStartOf } from "./days";
import type { Progress } from "./progress";
import { reportOfWeek, tallyOfWeek } from "./weeks";

/**
 * The device's own report, unless the server's knows of more: it outlives a reset, and it reaches
 * back beyond the weeks that the fold keeps.
 */
export function reportFor(
  weekStart: DayKey,
  { weeks }: Progress,
  fromServer: readonly WeeklyReport[],
): WeeklyReport {
  const own = reportOfWeek(tallyOfWeek(weeks, weekStart));
  const stored = fromServer.find((report) => report.weekStart === weekStart);
  return stored && stored.questionsDone > own.questionsDone ? stored : own;
}

/** This week, last week, and every earlier week with practice in it, newest first. */
export function reportWeeks(
  { today, weeks }: Progress,
  fromServer: readonly WeeklyReport[],
): DayKey[] {
  const practiced = [...weeks.map(reportOfWeek), ...fromServer]
    .filter(({ weekStart, questionsDone }) => questionsDone > 0 && weekStart <= today)
    .map(({ weekStart }) => weekStart);
  return Array.from(new Set([weekStartOf(today), weekStartOf(today, -1), ...practiced]))
    .sort()
    .reverse();
}
