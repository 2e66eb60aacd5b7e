import { isEqual } from "es-toolkit/predicate";
import type { Learner } from "../../domain/models/learner";
import type { RemoteLearner } from "../backend";
import type { Profile } from "../record/profile";
import type { Session } from "../session.service";

function editsOf({ learner, edited }: Pick<Profile, "learner" | "edited">): Partial<Learner> {
  return Object.fromEntries(edited.map((field) => [field, learner[field]]));
}

/** The server's Learner, under the edits that it has yet to hear of. */
function withRemote(profile: Profile, remote: RemoteLearner): Profile {
  const { gradeLevel, startChapter, exam, resetCount, resetAt, reportDueAt } = remote;
  // A reset sends the learner back to the first chapter, whatever a stale device chose.
  const missedReset = resetCount > profile.resetCount;
  const edited = profile.edited.filter(
    (field) =>
      !isEqual(profile.learner[field], remote[field]) && !(missedReset && field === "startChapter"),
  );
  const learner = { gradeLevel, startChapter, exam, ...editsOf({ ...profile, edited }) };
  return {
    ...profile,
    learner: isEqual(learner, profile.learner) ? profile.learner : learner,
    edited,
    resetCount,
    resetAt,
    reportDueAt,
  };
}

async function readOrCreate({ local, remote, timezone }: Session): Promise<RemoteLearner> {
  const found = await remote.readLearner();
  if (found) return found;
  const fields = { ...local.profile.get().learner, timezone };
  await remote.createLearner(fields);
  return { ...fields, resetCount: 0, resetAt: 0, reportDueAt: null };
}

/** Exchanges the Learner document, field by field, and takes up a reset made elsewhere. */
export async function syncLearner(session: Session): Promise<void> {
  const { local, remote, timezone } = session;
  const knownResets = local.profile.get().resetCount;
  const theirs = await readOrCreate(session);
  await local.profile.update((profile) => withRemote(profile, theirs));
  if (theirs.resetCount !== knownResets) await local.log.load();

  const profile = local.profile.get();
  if (profile.edited.length === 0 && theirs.timezone === timezone) return;
  const changes = { ...editsOf(profile), timezone };
  await remote.updateLearner(changes);
  await local.profile.update((latest) => withRemote(latest, { ...theirs, ...changes }));
}

/** Deletes what a reset has left on the server. Any device finishes what another began. */
export async function purgeAfterReset({ local, remote }: Session): Promise<void> {
  const { resetCount, purgedCount } = local.profile.get();
  if (purgedCount >= resetCount) return;
  await remote.purgeBefore(resetCount);
  await local.patchProfile({ purgedCount: resetCount });
}
