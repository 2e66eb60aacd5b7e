import { chunk, partition, unionBy } from "es-toolkit/array";
import type { Attempt } from "../../domain/models/attempt";
import { BATCH_SIZE, getFailureReason } from "../backend";
import { getAttemptId } from "../record/archive";
import type { Session } from "../session.service";
import { carryOverAttempts } from "./carry-over";
import { syncLearner } from "./learner";
import { markReportRequired, requestReport } from "./report-request";

/** Uploads until the queue is empty. An attempt is dequeued only after the server has responded. */
export async function uploadQueue(session: Session): Promise<void> {
  const { log } = session.local;
  const startedAt = session.clock.now();
  for (let upload = await log.getNextUpload(); upload; upload = await log.getNextUpload()) {
    const days = upload.attempts.map(({ day }) => day);
    await markReportRequired(session, days);
    for (const batch of chunk(upload.attempts, BATCH_SIZE)) await uploadBatch(session, batch);
    await upload.markUploaded();
  }
  await session.local.patchProfile({ queueDrainedAt: startedAt });
  await requestReport(session);
}

/** The rules that denied an attempt may have been corrected since. */
export async function retryRejectedAttempts(session: Session): Promise<void> {
  const { rejectedAttempts } = session.local;
  for (const attempt of rejectedAttempts.get()) {
    if (!(await uploadBatch(session, [attempt]))) continue;
    await markReportRequired(session, [attempt.day]);
    await rejectedAttempts.update((attempts) => attempts.filter(({ id }) => id !== attempt.id));
  }
}

/** Bisects a denied batch to isolate the invalid attempts. Returns true if there were none. */
async function uploadBatch(session: Session, attempts: readonly Attempt[]): Promise<boolean> {
  const { local, remote } = session;
  const { resetCount } = local.profile.get();
  const [stale, batch] = partition(attempts, (attempt) => attempt.resetCount < resetCount);
  await carryOverAttempts(session, stale);
  try {
    if (batch.length > 0) await remote.uploadAttempts(batch);
    return true;
  } catch (error) {
    if (getFailureReason(error) !== "refused") throw error;
  }

  if (batch.length > 1) {
    const middleIndex = Math.ceil(batch.length / 2);
    const isFirstHalfValid = await uploadBatch(session, batch.slice(0, middleIndex));
    return (await uploadBatch(session, batch.slice(middleIndex))) && isFirstHalfValid;
  }
  // A valid attempt is also denied after a reset, a deletion or a sign-out. This call detects the
  // first and rejects on the others.
  await syncLearner(session);
  if (local.profile.get().resetCount > resetCount) return uploadBatch(session, batch);
  await local.rejectedAttempts.update((rejected) => unionBy(rejected, batch, getAttemptId));
  return false;
}
