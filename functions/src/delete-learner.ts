import { getAuth } from "firebase-admin/auth";
import { getFirestore, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { deletionPath, DELETIONS, learnerPath } from "../../src/domain/models/paths";

/** An ID token stays valid for up to an hour after its user is deleted. */
const TOKEN_LIFE_MS = 65 * 60_000;
const MARKERS_PER_RUN = 200;

async function removeRecords(uid: string): Promise<void> {
  const db = getFirestore();
  const learner = db.doc(learnerPath(uid));
  // The rules let a device write under the Learner only while it exists, so it goes first.
  await learner.delete();
  await db.recursiveDelete(learner);
}

/** Removes every record of the caller. The app then deletes the Auth user. */
export const deleteLearner = onCall({ timeoutSeconds: 300 }, async ({ auth }): Promise<void> => {
  if (!auth) throw new HttpsError("unauthenticated", "Sign in first.");
  await getFirestore().doc(deletionPath(auth.uid)).set({ dueAt: Date.now(), userDeleted: false });
  await removeRecords(auth.uid);
});

async function finishDeletion(marker: QueryDocumentSnapshot, now: number): Promise<void> {
  await removeRecords(marker.id);
  if (marker.get("userDeleted")) {
    await marker.ref.delete();
    return;
  }
  await getAuth()
    .deleteUser(marker.id)
    .catch((error: { code?: string }) => {
      if (error.code !== "auth/user-not-found") throw error;
    });
  await marker.ref.update({ userDeleted: true, dueAt: now + TOKEN_LIFE_MS });
}

/**
 * For the schedule: completes each deletion, in case it was interrupted, and removes its marker on
 * a later run, when no token of that user is left. One that fails stops no other.
 */
export async function finishDeletions(now: number): Promise<void> {
  const due = getFirestore().collection(DELETIONS).where("dueAt", "<=", now);
  for (const marker of (await due.limit(MARKERS_PER_RUN).get()).docs) {
    await finishDeletion(marker, now).catch((error: unknown) =>
      logger.error("A deletion could not be finished", { uid: marker.id }, error),
    );
  }
}
