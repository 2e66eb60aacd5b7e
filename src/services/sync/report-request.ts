import { midnightOf, weekStartOf } from "../../domain/learning/days";
import type { DayKey } from "../../domain/models/day";
import type { Session } from "../session.service";

/**
 * Records that the weeks of `days` need a report. Call it before the write that changes them, so
 * that the requirement survives a lost acknowledgement or a kill.
 */
export async function markReportRequired(
  { local }: Session,
  days: readonly DayKey[],
): Promise<void> {
  const [earliestDay] = [...days].sort();
  if (earliestDay === undefined) return;
  const weekEnd = midnightOf(weekStartOf(earliestDay, 1)).getTime();
  await local.profile.update((profile) => ({
    ...profile,
    requiredReportAt: Math.min(weekEnd, profile.requiredReportAt ?? weekEnd),
  }));
}

/** Lowers the server's `reportDueAt` to `requiredReportAt`, unless a future run covers it. */
export async function requestReport({ local, remote, clock }: Session): Promise<void> {
  const { requiredReportAt, reportDueAt } = local.profile.get();
  if (requiredReportAt === null) return;
  const isScheduled =
    reportDueAt !== null && clock.now() < reportDueAt && reportDueAt <= requiredReportAt;
  await local.patchProfile({
    reportDueAt: isScheduled ? reportDueAt : await remote.scheduleReport(requiredReportAt),
    requiredReportAt: null,
  });
}
