import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import type { Learner } from "../../domain/models/learner";
import type { RemoteLearner } from "../backend";
import type { Profile } from "../record/profile";
import type { Session } from "../session.service";

/** Takes every Learner field from `remote`, except those with local changes. */
function mergeRemoteLearner(profile: Profile, remote: RemoteLearner): Profile {
  const { gradeLevel, startChapter, exam, resetCount, resetAt, reportDueAt } = remote;
  // A reset on another device overrides a local change of `startChapter`.
  const hasMissedReset = resetCount > profile.resetCount;
  const dirtyFields = profile.dirtyFields
    .filter((field) => !isEqual(profile.learner[field], remote[field]))
    .filter((field) => !(hasMissedReset && field === "startChapter"));
  const localChanges: Partial<Learner> = pick(profile.learner, dirtyFields);
  const learner = { gradeLevel, startChapter, exam, ...localChanges };
  return {
    ...profile,
    learner: isEqual(learner, profile.learner) ? profile.learner : learner,
    dirtyFields,
    resetCount,
    resetAt,
    reportDueAt,
    // The Learner exists, so a requested deletion did not reach the server.
    isDeletionRequested: false,
  };
}

async function readOrCreateLearner({ local, remote, timezone }: Session): Promise<RemoteLearner> {
  const existing = await remote.readLearner();
  if (existing) return existing;
  const fields = { ...local.profile.get().learner, timezone };
  await remote.createLearner(fields);
  return { ...fields, resetCount: 0, resetAt: 0, reportDueAt: null };
}

/** Merges the Learner document field by field, and applies a reset made on another device. */
export async function syncLearner(session: Session): Promise<void> {
  const { local, remote, timezone } = session;
  const previousResetCount = local.profile.get().resetCount;
  const remoteLearner = await readOrCreateLearner(session);
  await local.profile.update((profile) => mergeRemoteLearner(profile, remoteLearner));
  if (remoteLearner.resetCount !== previousResetCount) {
    await local.clearSyncState();
    await local.log.load();
  }

  const { learner, dirtyFields } = local.profile.get();
  if (dirtyFields.length === 0 && remoteLearner.timezone === timezone) return;
  const changes = { ...pick(learner, dirtyFields), timezone };
  await remote.updateLearner(changes);
  const updatedLearner = { ...remoteLearner, ...changes };
  await local.profile.update((profile) => mergeRemoteLearner(profile, updatedLearner));
}

/** Deletes the server's documents from before the last reset. Any device can resume it. */
export async function purgeAfterReset({ local, remote }: Session): Promise<void> {
  const { resetCount, purgedResetCount } = local.profile.get();
  if (purgedResetCount >= resetCount) return;
  await remote.purgeBefore(resetCount);
  await local.patchProfile({ purgedResetCount: resetCount });
}
