import { randomUUID } from "node:crypto";
import { deleteApp, getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { deleteLearner, finishDeletions } from "../../functions/src/delete-learner";

jest.mock("firebase-functions/logger");

const HOUR_MS = 3_600_000;
const SUBCOLLECTIONS = [
  "attempts",
  "skillProgress",
  "reviewItems",
  "dailyUsage",
  "streak",
  "tutorThreads",
  "weeklyReports",
  "entitlement",
  "server",
];
let db;

// `finishDeletions` visits every marker, so each test has its own project.
beforeEach(async () => {
  db = getFirestore(initializeApp({ projectId: `demo-deletion-${randomUUID().slice(0, 8)}` }));
  await Promise.all(["caller", "other"].map(createLearner));
});
afterEach(() => Promise.all(getApps().map(deleteApp)));

const getReferences = (uid) =>
  ["", ...SUBCOLLECTIONS.map((name) => `/${name}/document`)].map((suffix) =>
    db.doc(`learners/${uid}${suffix}`),
  );

async function createLearner(uid) {
  const batch = db.batch();
  getReferences(uid).forEach((reference) => batch.set(reference, { learnerId: uid }));
  await Promise.all([batch.commit(), getAuth().createUser({ uid })]);
}

const countDocuments = async (uid) =>
  (await db.getAll(...getReferences(uid))).filter(({ exists }) => exists).length;

const hasMarker = async (uid) => (await db.doc(`deletions/${uid}`).get()).exists;

const callAs = (uid, token = {}) =>
  deleteLearner.run({ auth: { uid, token }, data: { uid: "other" } });

async function interruptDeletion(uid) {
  jest.spyOn(db, "recursiveDelete").mockRejectedValueOnce(new Error("Interrupted"));
  await expect(callAs(uid)).rejects.toThrow("Interrupted");
}

test("removes the caller's Learner and every subcollection, the server's included", async () => {
  await callAs("caller");
  expect(await countDocuments("caller")).toBe(0);
});

test("ignores a uid in the request's data", async () => {
  await callAs("caller");
  expect(await countDocuments("other")).toBe(10);
});

test("rejects a signed-out caller", async () => {
  await expect(deleteLearner.run({})).rejects.toMatchObject({ code: "unauthenticated" });
});

test("rejects an account whose password was not entered recently", async () => {
  const token = { email: "caller@example.com", auth_time: (Date.now() - HOUR_MS) / 1000 };

  await expect(callAs("caller", token)).rejects.toMatchObject({ code: "unauthenticated" });

  expect(await countDocuments("caller")).toBe(10);
});

test("fault 16: a retry completes an interrupted deletion", async () => {
  await interruptDeletion("caller");
  await callAs("caller");
  expect(await countDocuments("caller")).toBe(0);
});

test("fault 16: the schedule completes an interrupted deletion, Auth user included", async () => {
  await interruptDeletion("caller");

  await finishDeletions(Date.now());

  expect(await countDocuments("caller")).toBe(0);
  await expect(getAuth().getUser("caller")).rejects.toMatchObject({ code: "auth/user-not-found" });
});

test("one failed deletion does not stop the schedule", async () => {
  await interruptDeletion("caller");
  await interruptDeletion("other");
  jest.spyOn(db, "recursiveDelete").mockRejectedValueOnce(new Error("Interrupted"));

  await finishDeletions(Date.now());

  expect(await countDocuments("other")).toBe(0);
});

test.each([
  [1, true],
  [2, false],
])("%i hours after the Auth user is deleted, the marker exists: %s", async (hours, expected) => {
  await callAs("caller");
  const now = Date.now();
  await finishDeletions(now);

  await finishDeletions(now + hours * HOUR_MS);

  expect(await hasMarker("caller")).toBe(expected);
});
