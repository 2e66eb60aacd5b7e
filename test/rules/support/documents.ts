import { serverTimestamp } from "firebase/firestore/lite";
import { attempt, MONDAY } from "../../support/learning";

export const createLearnerData = (uid) => ({
  id: uid,
  authUid: uid,
  createdAt: serverTimestamp(),
  formatVersion: 1,
  gradeLevel: 9,
  startChapter: 1,
  timezone: "America/Chicago",
  exam: null,
  resetCount: 0,
  syncedAt: serverTimestamp(),
});

export const createAttemptData = (uid, fields) => ({
  ...attempt({ id: "attempt", questionId: "slope.a:1", at: 1, order: 1, ...fields }),
  learnerId: uid,
  syncedAt: serverTimestamp(),
});

const defineDocument = (name, id, fields) => ({
  getPath: (uid) => `learners/${uid}/${name}/${id}`,
  createData: (uid) => ({ learnerId: uid, ...fields }),
});

/** One valid document for each collection. */
export const DOCUMENTS = {
  learners: { getPath: (uid) => `learners/${uid}`, createData: createLearnerData },
  attempts: { getPath: (uid) => `learners/${uid}/attempts/attempt`, createData: createAttemptData },
  skillProgress: defineDocument("skillProgress", "slope", {
    skillId: "slope",
    mastery: 30,
    state: "learning",
    lessonDone: true,
    attempts: 1,
    correct: 1,
    lastPracticedAt: 1,
    resetCount: 0,
  }),
  reviewItems: defineDocument("reviewItems", "slope.a:1", {
    questionId: "slope.a:1",
    dueAt: 1,
    intervalDays: 1,
    ease: 2.5,
    lapses: 0,
    resetCount: 0,
  }),
  dailyUsage: defineDocument("dailyUsage", MONDAY, { date: MONDAY, practiceCount: 5 }),
  streak: defineDocument("streak", "current", {
    current: 1,
    best: 2,
    lastActiveDate: MONDAY,
    resetCount: 0,
  }),
  tutorThreads: defineDocument("tutorThreads", "thread", { id: "thread", messages: [] }),
  weeklyReports: defineDocument("weeklyReports", MONDAY, { weekStart: MONDAY, questionsDone: 1 }),
  entitlement: defineDocument("entitlement", "current", { status: "active", expiresAt: 1 }),
  server: defineDocument("server", "tutor", { lastAskDay: MONDAY }),
  unknown: defineDocument("unknown", "document", {}),
  deletions: { getPath: (uid) => `deletions/${uid}`, createData: () => ({ dueAt: 1 }) },
};
