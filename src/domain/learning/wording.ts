import { format } from "date-fns/format";
import type { SkillId } from "../models/course";
import type { DayKey } from "../models/day";
import { skillOutline } from "../models/outline";
import type { ReportRow, WeeklyReport } from "../models/report";
import { daysBetween, midnightOf, shiftDay, WEEK_DAYS, weekStartOf } from "./days";

/** "1 skill", "2 skills". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function percent(ratio: number): string {
  return `${Math.round(100 * ratio)}%`;
}

export function shortDate(day: DayKey): string {
  return format(midnightOf(day), "MMM d");
}

export function longDate(day: DayKey): string {
  return format(midnightOf(day), "EEEE, MMMM d");
}

export function weekDates(weekStart: DayKey): string {
  const sunday = midnightOf(shiftDay(weekStart, WEEK_DAYS - 1));
  return `${shortDate(weekStart)} – ${format(sunday, "MMM d, yyyy")}`;
}

export function weekName(weekStart: DayKey, today: DayKey): string {
  const weeksAgo = daysBetween(weekStart, weekStartOf(today)) / WEEK_DAYS;
  return ["This week so far", "Last week"][weeksAgo] ?? `${weeksAgo} weeks ago`;
}

export function skillTitles(skillIds: readonly SkillId[]): string[] {
  return skillIds.map((id) => skillOutline(id).title);
}

export function masteryChange({ masteryBefore, masteryAfter }: ReportRow): string {
  const change = masteryAfter - masteryBefore;
  return change < 0 ? `−${-change}` : `+${change}`;
}

/** The report in one line, which is all of it that the free tier shows. */
export function reportSummary(report: WeeklyReport, today: DayKey): string {
  const { weekStart, questionsDone, accuracy, skillsMastered } = report;
  if (questionsDone === 0) {
    if (weekStart === weekStartOf(today)) return "No practice yet this week";
    return weekStart === weekStartOf(today, -1) ? "No practice last week" : "No practice that week";
  }
  const work = `${counted(questionsDone, "question")}, ${percent(accuracy)} correct`;
  if (skillsMastered.length === 0) return work;
  return `${work}, ${counted(skillsMastered.length, "skill")} mastered`;
}

export function examCountdown(daysLeft: number): string {
  if (daysLeft < 0) return "Your exam is over";
  return ["Exam today", "Exam tomorrow"][daysLeft] ?? `Exam in ${daysLeft} days`;
}
