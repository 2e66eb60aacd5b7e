import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { foldAttempts } from "../../src/domain/learning/fold";
import { reportOfWeek, tallyOfWeek } from "../../src/domain/learning/weeks";
import { MONDAY, premium } from "../support/learning";
import { connectProject } from "./support/server";

const { db, launchAccountDevices, readCollection, readDocument } = connectProject();

let phone, tablet, uid;

beforeEach(async () => {
  const account = await launchAccountDevices(2);
  [phone, tablet] = account.devices;
  uid = account.uid;
});

test.each(["phone", "tablet"])(
  "fault 1: devices that practiced offline converge when the %s syncs first",
  async (firstName) => {
    const attempts = [];
    for (let index = 0; index < 4; index++) {
      attempts.push(await phone.recordAttempt(), await tablet.recordAttempt({ correct: false }));
    }
    const [first, second] = firstName === "phone" ? [phone, tablet] : [tablet, phone];

    for (const device of [first, second, first]) await device.sync();

    expect(phone.snapshot.fold).toEqual(foldAttempts(attempts));
    expect(tablet.snapshot.fold).toEqual(foldAttempts(attempts));
  },
);

test("fault 2: offline counts of 7 and 12 give a usage of 12 and 19 attempts", async () => {
  await phone.recordAttempts(7);
  await tablet.recordAttempts(12);

  for (const device of [tablet, phone, tablet]) await device.sync();

  expect([phone.getPracticeCount(), tablet.getPracticeCount()]).toEqual([12, 12]);
  expect(await readCollection(uid, "dailyUsage")).toMatchObject([{ practiceCount: 12 }]);
  expect(await readCollection(uid, "attempts")).toHaveLength(19);
});

test("offline changes to different Learner fields are both kept", async () => {
  const exam = { date: "2030-06-03", chapterIds: [1, 2] };
  await phone.services.record.updateLearner({ gradeLevel: 9 });
  await tablet.services.record.updateLearner({ exam });

  for (const device of [phone, tablet, phone]) await device.sync();

  expect(phone.snapshot.learner).toEqual({ gradeLevel: 9, startChapter: 1, exam });
  expect(tablet.snapshot.learner).toEqual(phone.snapshot.learner);
});

test("a sync writes the fold to skillProgress, reviewItems and streak", async () => {
  await phone.recordAttempts(4);
  const { questionId, day } = await phone.recordAttempt({ correct: false });

  await phone.sync();

  expect(await readCollection(uid, "skillProgress")).toMatchObject([{ mastery: 53, attempts: 5 }]);
  expect(await readCollection(uid, "reviewItems")).toMatchObject([{ questionId, ease: 2.5 }]);
  expect(await readCollection(uid, "streak")).toMatchObject([{ current: 1, lastActiveDate: day }]);
});

test("a sync pulls the documents that only the server writes", async () => {
  const entitlement = premium("2026-01-01", "2099-01-01");
  const thread = { id: "thread", learnerId: uid, messages: [] };
  const report = reportOfWeek(tallyOfWeek([], MONDAY));
  const syncedAt = FieldValue.serverTimestamp();
  await db.doc(`learners/${uid}/entitlement/current`).set(entitlement);
  await db.doc(`learners/${uid}/tutorThreads/thread`).set({ ...thread, syncedAt });
  await db.doc(`learners/${uid}/weeklyReports/${MONDAY}`).set({ ...report, syncedAt });
  await db
    .doc(`learners/${uid}/dailyUsage/${phone.services.today.get().day}`)
    .set({ tutorAsks: 2 });

  await phone.launch();
  await phone.sync();

  expect(phone.snapshot).toMatchObject({
    entitlement,
    reports: [report],
    usage: [{ tutorAsks: 2 }],
  });
  expect(await phone.services.record.loadThreads()).toEqual([thread]);
});

test("an attempt committed after a pull with an earlier syncedAt is still pulled", async () => {
  await phone.recordAttempt();
  await phone.sync();
  const [stored] = await readCollection(uid, "attempts");
  const syncedAt = Timestamp.fromMillis(stored.syncedAt.toMillis() - 5000);
  await db.doc(`learners/${uid}/attempts/late`).set({ ...stored, id: "late", syncedAt });

  await phone.sync();

  expect(phone.countFoldedAttempts()).toBe(2);
});

test("uploading an attempt from a past week makes a report due", async () => {
  await phone.recordAttempt();
  await phone.sync();
  tablet.clockOffsetMs = -14 * 86_400_000;
  await tablet.recordAttempt();
  tablet.clockOffsetMs = 0;

  await tablet.sync();

  expect((await readDocument(`learners/${uid}`)).reportDueAt).toBeLessThan(Date.now());
});
