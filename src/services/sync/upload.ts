import { chunk, partition, unionBy } from "es-toolkit/array";
import { midnightOf, weekStartOf } from "../../domain/learning/days";
import type { Attempt } from "../../domain/models/attempt";
import type { DayKey } from "../../domain/models/day";
import { BATCH_SIZE, reasonOf } from "../backend";
import type { Session } from "../session.service";
import { syncLearner } from "./learner";

/** Uploads until the queue is empty. An attempt leaves it only once the server has answered. */
export async function uploadQueue(session: Session): Promise<void> {
  const { log } = session.local;
  for (let parcel = await log.nextUnsent(); parcel; parcel = await log.nextUnsent()) {
    await noteReportNeeded(
      session,
      parcel.attempts.map(({ day }) => day),
    );
    for (const batch of chunk(parcel.attempts, BATCH_SIZE)) await send(session, batch);
    await parcel.markSent();
  }
  await requestReport(session);
}

/** A refusal may have been the server's fault, so what was set aside gets another try. */
export async function retryRefused(session: Session): Promise<void> {
  const { refused } = session.local;
  for (const attempt of refused.get()) {
    if (!(await send(session, [attempt]))) continue;
    await noteReportNeeded(session, [attempt.day]);
    await refused.update((attempts) => attempts.filter(({ id }) => id !== attempt.id));
  }
}

/** Splits a refused batch until the attempt at fault is alone. True if none was set aside. */
async function send(session: Session, attempts: readonly Attempt[]): Promise<boolean> {
  const { local, remote } = session;
  const { resetCount } = local.profile.get();
  const [stale, batch] = partition(attempts, (attempt) => attempt.resetCount < resetCount);
  if (stale.length > 0) await keepLaterWork(session, stale);
  try {
    if (batch.length > 0) await remote.uploadAttempts(batch);
    return true;
  } catch (error) {
    if (reasonOf(error) !== "refused") throw error;
  }

  if (batch.length > 1) {
    const firstHalfSent = await send(session, batch.splice(0, Math.ceil(batch.length / 2)));
    return (await send(session, batch)) && firstHalfSent;
  }
  // A reset, a deletion and a lapsed sign-in are refused too. Blame the attempt only after those.
  await syncLearner(session);
  if (local.profile.get().resetCount > resetCount) return send(session, batch);
  await local.refused.update((known) => unionBy(known, batch, ({ id }) => id));
  return false;
}

/** Of the attempts made without knowing of a reset, keeps those that may have come after it. */
async function keepLaterWork(session: Session, stale: readonly Attempt[]): Promise<void> {
  const { local, remote, clock } = session;
  const askedAt = clock.now();
  // The round trip is counted in, which errs toward keeping an attempt.
  const clockLag = (await remote.serverTime()) - askedAt;
  const { resetAt } = local.profile.get();
  await local.carryOver(stale.filter(({ at }) => at + clockLag >= resetAt));
}

/** Stored before the upload, so that the request outlives a lost acknowledgement or a kill. */
export async function noteReportNeeded({ local }: Session, days: readonly DayKey[]): Promise<void> {
  const [earliest] = [...days].sort();
  if (earliest === undefined) return;
  const weekEnd = midnightOf(weekStartOf(earliest, 1)).getTime();
  await local.profile.update((profile) => ({
    ...profile,
    reportNeededAt: Math.min(weekEnd, profile.reportNeededAt ?? weekEnd),
  }));
}

async function requestReport({ local, remote, clock }: Session): Promise<void> {
  const { reportNeededAt, reportDueAt } = local.profile.get();
  if (reportNeededAt === null) return;
  const comingAnyway =
    reportDueAt !== null && clock.now() < reportDueAt && reportDueAt <= reportNeededAt;
  await local.patchProfile({
    reportDueAt: comingAnyway ? reportDueAt : await remote.bringReportForward(reportNeededAt),
    reportNeededAt: null,
  });
}
