import type { DayKey } from "../models/day";
import type { Entitlement } from "../models/entitlement";
import { dayOf, toDayNumber } from "./days";

export interface Allowances {
  readonly tier: "free" | "premium";
  /** Infinity where there is no limit. */
  readonly practicePerDay: number;
  readonly tutorAsksPerDay: number;
  readonly fullChapterTests: boolean;
  readonly practiceExam: boolean;
  readonly readinessDetail: boolean;
  readonly fullWeeklyReport: boolean;
}

export const FREE: Allowances = {
  tier: "free",
  practicePerDay: 20,
  tutorAsksPerDay: 2,
  fullChapterTests: false,
  practiceExam: false,
  readinessDetail: false,
  fullWeeklyReport: false,
};

const PREMIUM: Allowances = {
  tier: "premium",
  practicePerDay: Infinity,
  tutorAsksPerDay: Infinity,
  fullChapterTests: true,
  practiceExam: true,
  readinessDetail: true,
  fullWeeklyReport: true,
};

/** Decides what a learner may do, on the device and on the server. */
export function allowancesFor(
  entitlement: Entitlement | null | undefined,
  now: number,
): Allowances {
  const paidUp = entitlement?.status === "active" && now < entitlement.expiresAt;
  return paidUp || entitlement?.status === "grace" ? PREMIUM : FREE;
}

/** The first and the last of some consecutive days, as day numbers. */
export type DaySpan = readonly [first: number, last: number];

/** The days with any Premium in them. Grace holds the latest period open. */
export function premiumSpans(
  entitlement: Entitlement | null | undefined,
  localDay: (instant: number) => DayKey = dayOf,
): DaySpan[] {
  if (!entitlement) return [];
  return entitlement.premiumPeriods.map(({ from, to }, index, periods) => {
    const open = entitlement.status === "grace" && index === periods.length - 1;
    return [toDayNumber(localDay(from)), open ? Infinity : toDayNumber(localDay(to - 1))];
  });
}
