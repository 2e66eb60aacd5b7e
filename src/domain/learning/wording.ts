import { format } from "date-fns/format";
import type { SkillId } from "../models/course";
import type { DayKey } from "../models/day";
import { skillOutline } from "../models/outline";
import type { ReportRow, WeeklyReport } from "../models/report";
import { formatCount } from "../words";
import { daysBetween, midnightOf, shiftDay, WEEK_DAYS, weekStartOf } from "./days";

export function formatPercent(ratio: number): string {
  return `${Math.round(100 * ratio)}%`;
}

export function formatShortDate(day: DayKey): string {
  return format(midnightOf(day), "MMM d");
}

export function formatLongDate(day: DayKey): string {
  return format(midnightOf(day), "EEEE, MMMM d");
}

export function formatWeekRange(weekStart: DayKey): string {
  const sunday = midnightOf(shiftDay(weekStart, WEEK_DAYS - 1));
  return `${formatShortDate(weekStart)} – ${format(sunday, "MMM d, yyyy")}`;
}

export function formatRelativeWeek(weekStart: DayKey, today: DayKey): string {
  const weeksAgo = daysBetween(weekStart, weekStartOf(today)) / WEEK_DAYS;
  return ["This week so far", "Last week"][weeksAgo] ?? `${weeksAgo} weeks ago`;
}

export function getSkillTitles(skillIds: readonly SkillId[]): string[] {
  return skillIds.map((id) => skillOutline(id).title);
}

export function formatMasteryChange({ masteryBefore, masteryAfter }: ReportRow): string {
  const change = masteryAfter - masteryBefore;
  if (change === 0) return "0";
  return change < 0 ? `−${-change}` : `+${change}`;
}

/** The report in one line, which is all of it that the free tier shows. */
export function formatReportSummary(report: WeeklyReport, today: DayKey): string {
  const { weekStart, questionsDone, accuracy, skillsMastered } = report;
  if (questionsDone === 0) {
    if (weekStart === weekStartOf(today)) return "No practice yet this week";
    return weekStart === weekStartOf(today, -1) ? "No practice last week" : "No practice that week";
  }
  const work = `${formatCount(questionsDone, "question")}, ${formatPercent(accuracy)} correct`;
  if (skillsMastered.length === 0) return work;
  return `${work}, ${formatCount(skillsMastered.length, "skill")} mastered`;
}

export function formatExamCountdown(daysLeft: number): string {
  if (daysLeft < 0) return "Your exam is over";
  return ["Exam today", "Exam tomorrow"][daysLeft] ?? `Exam in ${daysLeft} days`;
}
