import { FieldValue, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { weekStartOf } from "../../../src/domain/learning/days";
import { streakOn } from "../../../src/domain/learning/streak";
import { premiumSpans } from "../../../src/domain/learning/tier";
import { reportOfWeek, tallyOfWeek, type WeekTally } from "../../../src/domain/learning/weeks";
import type { DayKey } from "../../../src/domain/models/day";
import type { Entitlement } from "../../../src/domain/models/entitlement";
import { documentPath, reportFoldPath } from "../../../src/domain/models/paths";
import { dayInZone, startOfDayInZone, validZone } from "../zones";
import { catchUp, type Checkpoint } from "./catch-up";

/** Owners write their attempts' days, so the reports that one run may write are bounded. */
const OLDEST_WEEK = -53;

interface ReportCheckpoint extends Checkpoint {
  /** Every week before this Monday has had its report. */
  readonly reportedUntil: DayKey;
}

/** The finished weeks that have changed or have had no report. Last week gets one even if idle. */
function weeksToReport(
  changed: readonly WeekTally[],
  kept: readonly WeekTally[],
  today: DayKey,
  reportedUntil = "",
): WeekTally[] {
  const lastWeek = tallyOfWeek(kept, weekStartOf(today, -1));
  const unreported = [lastWeek, ...kept].filter(({ weekStart }) => weekStart >= reportedUntil);
  const byStart = new Map([...unreported, ...changed].map((week) => [week.weekStart, week]));
  const [from, until] = [weekStartOf(today, OLDEST_WEEK), weekStartOf(today)];
  return [...byStart.values()].filter(({ weekStart }) => from <= weekStart && weekStart < until);
}

/** Brings one learner's reports and freezes up to date, and resolves to the documents it read. */
export async function writeReports(learner: QueryDocumentSnapshot, now: number): Promise<number> {
  const { id: uid, firestore: db } = learner.ref;
  const zone = validZone(learner.get("timezone"));
  const today = dayInZone(now, zone);
  const checkpointRef = db.doc(reportFoldPath(uid));
  const stored = await db.getAll(checkpointRef, db.doc(documentPath(uid, "entitlement")));
  const [saved, entitlement] = stored.map((doc) => doc.data()) as [ReportCheckpoint?, Entitlement?];
  const { checkpoint, state, changedWeeks, reads } = await catchUp(
    db,
    uid,
    learner.get("resetCount") ?? 0,
    saved,
  );

  const batch = db.batch();
  for (const week of weeksToReport(changedWeeks, state.weeks, today, saved?.reportedUntil)) {
    const report = {
      ...reportOfWeek(week),
      learnerId: uid,
      syncedAt: FieldValue.serverTimestamp(),
    };
    batch.set(db.doc(documentPath(uid, "weeklyReports", week.weekStart)), report);
  }

  const premium = premiumSpans(entitlement, (instant) => dayInZone(instant, zone));
  const { freezesAvailable, freezeUsedDates } = streakOn(state.activeDays, today, premium);
  batch.set(
    db.doc(documentPath(uid, "streak")),
    { freezesAvailable, freezeUsedDates },
    { merge: true },
  );
  batch.set(checkpointRef, { ...checkpoint, reportedUntil: weekStartOf(today) });

  // After an idle week a learner costs nothing, until an upload asks for a report again.
  const active = state.weeks.some(({ weekStart }) => weekStart >= weekStartOf(today, -1));
  const reportDueAt = active ? startOfDayInZone(weekStartOf(today, 1), zone) : null;
  // An upload, a reset or a deletion since the learner was read fails the whole batch.
  batch.update(learner.ref, { reportDueAt }, { lastUpdateTime: learner.updateTime });
  await batch.commit();
  return stored.length + reads;
}
