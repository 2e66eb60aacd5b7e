import {
  doc,
  getDoc,
  increment,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  type Firestore,
} from "firebase/firestore/lite";
import * as v from "valibot";
import { FORMAT_VERSION, learnerSchema } from "../domain/models/learner";
import { deletionPath, learnerPath } from "../domain/models/paths";
import type { LearnerDocument } from "../services/backend";

export const timestampSchema = v.pipe(
  v.instance(Timestamp),
  v.transform((time) => time.toMillis()),
);

const remoteLearnerSchema = v.object({
  ...learnerSchema.entries,
  timezone: v.string(),
  resetCount: v.number(),
  resetAt: v.fallback(timestampSchema, 0),
  reportDueAt: v.nullish(v.number(), null),
});

export function learnerDocument(db: Firestore, uid: string): LearnerDocument {
  const learner = doc(db, learnerPath(uid));
  const syncedAt = serverTimestamp();

  return {
    async readLearner() {
      const data = (await getDoc(learner)).data();
      // A purchase can reach the server first, leaving a document of the server's fields alone.
      return data?.createdAt ? v.parse(remoteLearnerSchema, data) : undefined;
    },

    createLearner(fields) {
      const identity = { id: uid, authUid: uid, createdAt: syncedAt };
      const initial = { formatVersion: FORMAT_VERSION, resetCount: 0 };
      return setDoc(learner, { ...identity, ...initial, ...fields, syncedAt }, { merge: true });
    },

    updateLearner: (changes) => updateDoc(learner, { ...changes, syncedAt }),

    bringReportForward: (dueAt) =>
      runTransaction(db, async (transaction) => {
        const planned: number = (await transaction.get(learner)).get("reportDueAt") ?? dueAt;
        const reportDueAt = Math.min(planned, dueAt);
        // Written even if unchanged, to tell a report being built that it has missed something.
        transaction.update(learner, { reportDueAt, syncedAt });
        return reportDueAt;
      }),

    async serverTime() {
      await updateDoc(learner, { syncedAt });
      return v.parse(timestampSchema, (await getDoc(learner)).get("syncedAt"));
    },

    isDeleted: async () => (await getDoc(doc(db, deletionPath(uid)))).exists(),

    reset: () =>
      updateDoc(learner, {
        resetCount: increment(1),
        resetAt: syncedAt,
        startChapter: 1,
        syncedAt,
      }),
  };
}
