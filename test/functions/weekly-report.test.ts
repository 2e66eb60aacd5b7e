import { randomUUID } from "node:crypto";
import { deleteApp, getApps, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { storeAttempts } from "../../dev/functions/src/store-attempts";
import { weeklyReport } from "../../functions/src/weekly-report";
import { visitDueLearners } from "../../functions/src/weekly-report/due-learners";
import { writeReports } from "../../functions/src/weekly-report/write-reports";
import { dayInZone } from "../../functions/src/zones";
import { weekStartOf } from "../../src/domain/learning/days";
import { activeDays, attempts, MONDAY, premium } from "../support/learning";

jest.mock("firebase-functions/logger");

const NEXT_MONDAY = "2026-03-09T00:00Z";
let db;

// A run visits every due learner, so each test has a project of its own.
beforeEach(() => {
  db = getFirestore(initializeApp({ projectId: `demo-reports-${randomUUID().slice(0, 8)}` }));
});
afterEach(() => Promise.all(getApps().map(deleteApp)));

const runAt = (time, visit = writeReports) => visitDueLearners(db, Date.parse(time), visit);
const read = async (path) => (await db.doc(`learners/${path}`).get()).data();

/** Does what a device does: uploads, then asks for a report. */
async function upload(uid, history, fields = {}) {
  await storeAttempts(db, uid, history);
  const learner = { timezone: "UTC", resetCount: 0, reportDueAt: Date.parse(NEXT_MONDAY) };
  await db.doc(`learners/${uid}`).set({ ...learner, ...fields, touched: randomUUID() });
}

async function reportsOf(uid) {
  const { docs } = await db.collection(`learners/${uid}/weeklyReports`).get();
  return docs.map((doc) => doc.data()).map(({ syncedAt, ...report }) => report);
}

const questionsByWeek = async (uid) => (await reportsOf(uid)).map((report) => report.questionsDone);

test("the scheduled function writes last week's report and finishes deletions", async () => {
  const weekStart = weekStartOf(dayInZone(Date.now(), "UTC"), -1);
  await upload(
    "ada",
    [...attempts(2, { day: weekStart, correct: false }), ...attempts(8, { day: weekStart })],
    { reportDueAt: 0 },
  );
  await upload("gone", attempts(1), { reportDueAt: 0 });
  await db.doc("deletions/gone").set({ dueAt: 0, userDeleted: true });

  await weeklyReport.run({});

  expect(await reportsOf("ada")).toEqual([
    {
      learnerId: "ada",
      weekStart,
      questionsDone: 10,
      accuracy: 0.8,
      daysPracticed: 1,
      skillsMastered: ["number-operations"],
      skillsSlipped: [],
      rows: [
        {
          skillId: "number-operations",
          questions: 10,
          correct: 8,
          masteryBefore: 0,
          masteryAfter: 94,
        },
      ],
    },
  ]);
  expect([await read("gone"), await reportsOf("gone")]).toEqual([undefined, []]);
});

test.each([
  ["Pacific/Auckland", "2026-03-08", "2026-03-08T11:00Z", "2026-03-15T11:00Z"],
  ["Asia/Kolkata", "2026-03-08", "2026-03-08T18:30Z", "2026-03-15T18:30Z"],
  ["America/Los_Angeles", "2026-03-01", "2026-03-02T08:00Z", "2026-03-09T07:00Z"],
  ["America/New_York", "2026-12-31", "2027-01-04T05:00Z", "2027-01-11T05:00Z"],
  ["Not/AZone", "2026-03-08", "2026-03-09T00:00Z", "2026-03-16T00:00Z"],
])(
  "in %s, work on %s is reported at %s, and the next is due at %s",
  async (timezone, day, monday, next) => {
    await upload("ada", attempts(3, { day }), { timezone, reportDueAt: 0 });
    await visitDueLearners(db, Date.parse(monday) - 1, writeReports);
    expect(await questionsByWeek("ada")).not.toContain(3);

    await runAt(monday);
    expect(await read(`ada/weeklyReports/${weekStartOf(day)}`)).toMatchObject({ questionsDone: 3 });
    expect((await read("ada")).reportDueAt).toBe(Date.parse(next));
  },
);

test("an idle week gets an empty report, and after it the learner costs nothing", async () => {
  await upload("ada", attempts(3));
  await runAt(NEXT_MONDAY);
  await runAt("2026-03-16T00:00Z");
  expect(await questionsByWeek("ada")).toEqual([3, 0]);
  expect(await runAt("2026-03-23T00:00Z")).toEqual({ done: 0, failed: 0, reads: 0 });
});

test("a week's reads follow that week's attempts, not the history", async () => {
  await upload("ada", attempts(300));
  await runAt(NEXT_MONDAY);
  await upload("ada", attempts(6, { day: "2026-03-10" }));
  expect(await runAt("2026-03-16T00:00Z")).toMatchObject({ reads: 10 });
  expect(await questionsByWeek("ada")).toEqual([300, 6]);
});

describe("fault 24: Sunday's attempts arrive on Wednesday", () => {
  test("and the report is rebuilt", async () => {
    await upload("ada", attempts(3));
    await runAt(NEXT_MONDAY);
    await upload("ada", attempts(5, { day: "2026-03-08" }));
    await runAt("2026-03-11T12:00Z");
    expect(await reportsOf("ada")).toMatchObject([
      { questionsDone: 8, skillsMastered: ["number-operations"] },
    ]);
  });

  test("after another device's later ones have been folded", async () => {
    const [monday, sunday, tuesday] = [MONDAY, "2026-03-08", "2026-03-10"].map((day) =>
      attempts(1, { day }),
    );
    await upload("ada", [...monday, ...tuesday]);
    await runAt("2026-03-10T20:00Z");
    await upload("ada", sunday);
    await runAt("2026-03-11T12:00Z");
    expect(await questionsByWeek("ada")).toEqual([2]);

    await runAt("2026-03-16T00:00Z");
    const { rows } = await read("ada/weeklyReports/2026-03-09");
    expect(rows).toMatchObject([{ masteryBefore: 51, masteryAfter: 66 }]);
  });
});

describe("fault 25: the schedule repeats or stops midway", () => {
  test("a repeated or overlapping run gives the same reports", async () => {
    await upload("ada", attempts(9));
    await Promise.all([runAt(NEXT_MONDAY), runAt(NEXT_MONDAY)]);
    const reports = await reportsOf("ada");
    expect(reports).toMatchObject([{ questionsDone: 9 }]);

    await upload("ada", []);
    expect(await runAt(NEXT_MONDAY)).toMatchObject({ done: 1 });
    expect(await reportsOf("ada")).toEqual(reports);
  });

  test("a whole page of failures stops nobody else, and the next run picks them up", async () => {
    const uids = Array.from({ length: 30 }, (_, index) => `learner-${10 + index}`);
    await Promise.all(uids.map((uid) => upload(uid, attempts(2))));
    const faulty = (learner, now) =>
      learner.id < "learner-36" ? Promise.reject(new Error("stopped")) : writeReports(learner, now);

    expect(await runAt(NEXT_MONDAY, faulty)).toMatchObject({ done: 4, failed: 26 });
    expect(await runAt("2026-03-09T01:00Z")).toMatchObject({ done: 26, failed: 0 });
    expect(await Promise.all(uids.map(questionsByWeek))).toEqual(uids.map(() => [2]));
  });

  test("an upload in the middle of a run leaves the learner due", async () => {
    await upload("ada", attempts(2));
    await runAt(NEXT_MONDAY, (learner, now) =>
      upload("ada", attempts(1)).then(() => writeReports(learner, now)),
    );
    expect(await runAt("2026-03-09T01:00Z")).toMatchObject({ done: 1 });
    expect(await questionsByWeek("ada")).toEqual([3]);
  });
});

test("a learner deleted in the middle of a run is not recreated", async () => {
  await upload("ada", attempts(2));
  await runAt(NEXT_MONDAY, (learner, now) =>
    db.recursiveDelete(learner.ref).then(() => writeReports(learner, now)),
  );
  expect(await db.collection("learners").listDocuments()).toEqual([]);
});

test("a reset keeps past reports and starts the next from nothing", async () => {
  await upload("ada", attempts(9));
  await runAt(NEXT_MONDAY);
  await upload("ada", attempts(1, { day: "2026-03-10", resetCount: 1 }), { resetCount: 1 });
  await runAt("2026-03-11T00:00Z");
  await runAt("2026-03-16T00:00Z");
  expect(await reportsOf("ada")).toMatchObject([
    { questionsDone: 9 },
    { rows: [{ masteryBefore: 0, masteryAfter: 30 }] },
  ]);
});

test("the server stores the fold's freezes beside the owner's streak", async () => {
  await upload("ada", activeDays("2026-02-22", 14));
  await db.doc("learners/ada/entitlement/current").set(premium("2026-02-01", "2026-04-01"));
  await db.doc("learners/ada/streak/current").set({ current: 14 });
  await runAt(NEXT_MONDAY);
  expect(await read("ada/streak/current")).toEqual({
    current: 14,
    freezesAvailable: 1,
    freezeUsedDates: ["2026-03-08"],
  });
});
