import { emptyFold } from "../../src/domain/learning/fold";
import { premium } from "../support/learning";
import { connectProject } from "./support/server";

const { db, launchAccountDevices, launchConnectedDevice, readCollection } = connectProject();

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

let phone, staleDevice, credentials, uid;

beforeEach(async () => {
  const account = await launchAccountDevices(2);
  [phone, staleDevice] = account.devices;
  ({ credentials, uid } = account);
});

const getAnswers = (attempts) => attempts.map(({ answer }) => answer).sort();

test.each([0, 3, -3])(
  "fault 14: only later work remains when the stale device's clock is off by %i days",
  async (skewDays) => {
    staleDevice.clockOffsetMs = skewDays * DAY_MS - MINUTE_MS;
    await staleDevice.recordAttempt({ answer: "uploaded before" });
    await staleDevice.sync();
    await staleDevice.recordAttempt({ answer: "queued before" });
    await phone.services.account.resetProgress();
    staleDevice.clockOffsetMs += MINUTE_MS;
    await staleDevice.recordAttempt({ answer: "queued after" });

    await staleDevice.services.sync.upload();
    await phone.sync();

    expect(getAnswers(await readCollection(uid, "attempts"))).toEqual(["queued after"]);
    expect(staleDevice.countFoldedAttempts()).toBe(1);
    expect(staleDevice.snapshot.fold).toEqual(phone.snapshot.fold);
  },
);

test("fault 14: usage and Premium survive a reset", async () => {
  const entitlement = premium("2026-01-01", "2099-01-01");
  await db.doc(`learners/${uid}/entitlement/current`).set(entitlement);
  await phone.recordAttempts(6);

  await phone.services.account.resetProgress();
  await phone.sync();
  await staleDevice.sync();

  expect(staleDevice.snapshot).toMatchObject({
    fold: emptyFold(),
    entitlement,
    usage: [{ practiceCount: 6 }],
  });
});

test("an attempt made after the stale device's clock moved back is kept", async () => {
  await staleDevice.recordAttempt();
  await staleDevice.sync();
  await phone.services.account.resetProgress();
  staleDevice.clockOffsetMs = -365 * DAY_MS;
  await staleDevice.recordAttempt({ answer: "time unknown" });
  staleDevice.clockOffsetMs = 0;

  await staleDevice.sync();

  expect(getAnswers(await readCollection(uid, "attempts"))).toEqual(["time unknown"]);
});

test("a reset clears the server's attempts, skills, review items and streak", async () => {
  await phone.recordAttempts(25, { correct: false });
  await phone.sync();

  await phone.services.account.resetProgress();
  await phone.sync();

  for (const name of ["attempts", "skillProgress", "reviewItems"]) {
    expect(await readCollection(uid, name)).toEqual([]);
  }
  expect(await readCollection(uid, "streak")).toMatchObject([{ current: 0, best: 0 }]);
});

test("a reset overrides a stale device's startChapter but not its gradeLevel", async () => {
  await staleDevice.services.record.updateLearner({ startChapter: 4, gradeLevel: 8 });
  await phone.services.account.resetProgress();

  await staleDevice.sync();

  expect(staleDevice.snapshot.learner).toMatchObject({ startChapter: 1, gradeLevel: 8 });
});

test("a reset without a connection fails and keeps the progress", async () => {
  await phone.recordAttempts(2);
  phone.proxy.selectFault = () => "drop-request";

  await expect(phone.services.account.resetProgress()).rejects.toThrow("unreachable");

  expect(phone.countFoldedAttempts()).toBe(2);
});

test("a reset clears a guest's progress that a failed sync has not imported yet", async () => {
  const guest = await launchConnectedDevice();
  await guest.recordAttempts(3);
  guest.online.set(false);
  await guest.services.account.signIn(credentials, true);
  guest.online.set(true);

  await guest.services.account.resetProgress();
  await guest.sync();

  expect(guest.countFoldedAttempts()).toBe(0);
});

test("the sync after a reset does not pull the cleared attempts again", async () => {
  await phone.recordAttempt({ answer: "cleared answer" });
  await phone.sync();
  // This later sync moves the cursor past the attempt.
  phone.clockOffsetMs = MINUTE_MS;
  await phone.sync();
  phone.proxy.exchanges.length = 0;

  await phone.services.account.resetProgress();
  await phone.sync();

  const pulls = phone.proxy.exchanges.filter(({ body }) => body.includes("GREATER_THAN"));
  expect(pulls).not.toHaveLength(0);
  expect(pulls.map(({ responseBody }) => responseBody).join()).not.toContain("cleared answer");
});
