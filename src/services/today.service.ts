import { isEqual } from "es-toolkit/predicate";
import memoizeOne from "memoize-one";
import { dayOf, midnightOf, shiftDay } from "../domain/learning/days";
import { progressOn, type Progress } from "../domain/learning/progress";
import { allowancesFor, type Allowances } from "../domain/learning/tier";
import type { DayKey } from "../domain/models/day";
import type { DailyUsage } from "../domain/models/usage";
import type { Clock } from "./clock";
import { observable, type Observable } from "./observable";
import type { RecordSnapshot } from "./record.service";
import { getUsage } from "./record/profile";

/** The date can be changed with the app in view, which no event reports. */
const LONGEST_WAIT_MS = 60_000;

/** The record as it stands at this moment. */
export interface Today {
  readonly day: DayKey;
  readonly progress: Progress;
  readonly usage: DailyUsage;
  readonly allowances: Allowances;
}

export interface TodayService extends Observable<Today> {
  /** Follows midnight and the end of a subscription, until the function that it returns is called. */
  followClock(): () => void;
}

function usageAt(snapshot: RecordSnapshot, now: number): DailyUsage {
  const date = dayOf(now);
  const { tutorDay } = snapshot;
  const asksDay = tutorDay && now < tutorDay.resetsAt ? tutorDay.day : date;
  const { practiceCount } = getUsage(snapshot, date);
  return { date, practiceCount, tutorAsks: getUsage(snapshot, asksDay).tutorAsks };
}

function untilNextChange({ entitlement, tutorDay }: RecordSnapshot, now: number): number {
  const midnight = midnightOf(shiftDay(dayOf(now), 1)).getTime();
  const moments = [midnight, entitlement?.expiresAt ?? 0, tutorDay?.resetsAt ?? 0];
  const waits = moments.map((moment) => moment - now).filter((wait) => wait > 0);
  return Math.min(LONGEST_WAIT_MS, ...waits);
}

export function createToday(record: Observable<RecordSnapshot>, clock: Clock): TodayService {
  // Whatever has not changed keeps its identity, so the screens that read it do not render again.
  const progressOf = memoizeOne(progressOn);
  const stableUsage = memoizeOne((usage: DailyUsage) => usage, isEqual);

  const look = (): Today => {
    const snapshot = record.get();
    const now = clock.now();
    const day = dayOf(now);
    return {
      day,
      progress: progressOf(snapshot.fold, day, snapshot.entitlement),
      usage: stableUsage(usageAt(snapshot, now)),
      allowances: allowancesFor(snapshot.entitlement, now),
    };
  };
  const { get, set, subscribe } = observable(look());
  const refresh = (): void => set(look());
  record.subscribe(refresh);

  const followClock = (): (() => void) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopTiming = subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(refresh, untilNextChange(record.get(), clock.now()));
    });
    const stopWatching = clock.onJump(refresh);
    refresh();
    return () => {
      stopTiming();
      stopWatching();
      clearTimeout(timer);
    };
  };
  return { get, subscribe, followClock };
}
