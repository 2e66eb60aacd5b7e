import { getAuth } from "firebase-admin/auth";
import { getFirestore, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { deletionPath, DELETIONS, learnerPath } from "../../src/domain/models/paths";

/** An ID token stays valid for up to an hour after its user is deleted. */
const TOKEN_LIFETIME_MS = 65 * 60_000;
const MAX_PASSWORD_ENTRY_AGE_MS = 10 * 60_000;
const MAX_MARKERS_PER_RUN = 200;

/** Removes every record of the caller. The app then deletes the Auth user. */
export const deleteLearner = onCall({ timeoutSeconds: 300 }, async ({ auth }): Promise<void> => {
  if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token.");
  const now = Date.now();
  if (auth.token.email && now - auth.token.auth_time * 1000 > MAX_PASSWORD_ENTRY_AGE_MS) {
    throw new HttpsError("unauthenticated", "The token's auth_time is over 10 minutes old.");
  }

  const db = getFirestore();
  const learner = db.doc(learnerPath(auth.uid));
  // After this commit the rules deny every write: the subcollections require the Learner to exist,
  // and the Learner requires the marker not to.
  await db
    .batch()
    .set(db.doc(deletionPath(auth.uid)), { dueAt: now, userDeleted: false })
    .delete(learner)
    .commit();
  await db.recursiveDelete(learner);
});

async function finishDeletion(marker: QueryDocumentSnapshot, now: number): Promise<void> {
  const db = getFirestore();
  await db.recursiveDelete(db.doc(learnerPath(marker.id)));
  if (marker.get("userDeleted")) {
    await marker.ref.delete();
    return;
  }
  await getAuth()
    .deleteUser(marker.id)
    .catch((error: { code?: string }) => {
      if (error.code !== "auth/user-not-found") throw error;
    });
  await marker.ref.update({ userDeleted: true, dueAt: now + TOKEN_LIFETIME_MS });
}

/**
 * Called by the schedule. Completes each deletion in case it was interrupted, and removes its
 * marker on a later run, after the user's tokens have expired. A failure affects only its marker.
 */
export async function finishDeletions(now: number): Promise<void> {
  const dueMarkers = getFirestore().collection(DELETIONS).where("dueAt", "<=", now);
  for (const marker of (await dueMarkers.limit(MAX_MARKERS_PER_RUN).get()).docs) {
    await finishDeletion(marker, now).catch((error: unknown) =>
      logger.error("finishDeletion failed", { uid: marker.id }, error),
    );
  }
}
