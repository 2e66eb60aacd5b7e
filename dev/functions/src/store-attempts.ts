import { chunk } from "es-toolkit/array";
import { FieldValue, type Firestore } from "firebase-admin/firestore";
import type { Attempt } from "../../../src/domain/models/attempt";
import { documentPath } from "../../../src/domain/models/paths";

const BATCH_SIZE = 500;

/** Puts attempts on the server as if a device had uploaded them. */
export async function storeAttempts(
  db: Firestore,
  uid: string,
  attempts: readonly Attempt[],
): Promise<void> {
  const stamp = { learnerId: uid, syncedAt: FieldValue.serverTimestamp() };
  for (const some of chunk(attempts, BATCH_SIZE)) {
    const batch = db.batch();
    for (const attempt of some) {
      batch.set(db.doc(documentPath(uid, "attempts", attempt.id)), { ...attempt, ...stamp });
    }
    await batch.commit();
  }
}
