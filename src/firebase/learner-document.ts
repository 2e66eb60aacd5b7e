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

/** Rounds up, so that a query for a greater `syncedAt` excludes the document itself. */
export const timestampSchema = v.pipe(
  v.instance(Timestamp),
  v.transform((timestamp) => Math.ceil(timestamp.toMillis())),
);

const remoteLearnerSchema = v.object({
  ...learnerSchema.entries,
  timezone: v.string(),
  resetCount: v.number(),
  resetAt: v.fallback(timestampSchema, 0),
  reportDueAt: v.nullish(v.number(), null),
});

export function createLearnerDocument(db: Firestore, uid: string): LearnerDocument {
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

    scheduleReport: (dueAt) =>
      runTransaction(db, async (transaction) => {
        const storedDueAt: number = (await transaction.get(learner)).get("reportDueAt") ?? dueAt;
        const reportDueAt = Math.min(storedDueAt, dueAt);
        // Written even if unchanged: the write fails the precondition of a report in progress.
        transaction.update(learner, { reportDueAt, syncedAt });
        return reportDueAt;
      }),

    async readServerTime() {
      await updateDoc(learner, { syncedAt });
      return v.parse(timestampSchema, (await getDoc(learner)).get("syncedAt"));
    },

    isDeleted: async () => (await getDoc(doc(db, deletionPath(uid)))).exists(),

    resetProgress: () =>
      updateDoc(learner, {
        resetCount: increment(1),
        resetAt: syncedAt,
        startChapter: 1,
        syncedAt,
      }),
  };
}
