import { randomUUID } from "node:crypto";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { handleAsk } from "../../../functions/src/ask-tutor/handle-ask";

export const NOON = Date.parse("2026-03-04T12:00Z");
export const HOUR_MS = 3_600_000;

const app = initializeApp({ projectId: "demo-tutor" });
const db = getFirestore(app);
afterAll(() => deleteApp(app));

/** A learner with a fresh uid, and functions that ask and read as that learner. */
export function createLearner() {
  const uid = randomUUID();
  const learnerDocument = db.doc(`learners/${uid}`);
  const readCollection = async (name) =>
    (await learnerDocument.collection(name).get()).docs.map((document) => document.data());
  return {
    uid,
    learnerDocument,
    readCollection,
    askTutor: ({ now = NOON, model = undefined, ...fields } = {}) => {
      const request = { askId: randomUUID(), threadId: randomUUID(), text: "2x+3=7", ...fields };
      return handleAsk({ db, uid, request, now, model });
    },
    countAsks: async () =>
      (await readCollection("dailyUsage")).reduce((sum, usage) => sum + usage.tutorAsks, 0),
    grantPremium: (expiresAt = NOON + 1000 * HOUR_MS) =>
      learnerDocument.collection("entitlement").doc("current").set({
        productId: "monthly",
        period: "month",
        status: "active",
        expiresAt,
        premiumPeriods: [],
      }),
    markDeleted: () => db.doc(`deletions/${uid}`).set({ dueAt: NOON, userDeleted: false }),
  };
}

export function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}
