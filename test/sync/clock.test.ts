import { foldAttempts } from "../../src/domain/learning/fold";
import { masteryChart } from "../../src/domain/learning/weeks";
import { launchAccountDevices, readDocument } from "./support/server";

const DAY_MS = 86_400_000;

describe.each([365, -365])("fault 17: the clock jumps %i days and returns", (jumpDays) => {
  let phone, tablet, uid, attempts;

  async function practiceOnDay(dayOffset, count, fields) {
    phone.clockOffsetMs = dayOffset * DAY_MS;
    const recorded = await phone.recordAttempts(count, fields);
    await phone.sync();
    return recorded;
  }

  beforeAll(async () => {
    const account = await launchAccountDevices(2);
    [phone, tablet] = account.devices;
    uid = account.uid;
    attempts = [
      ...(await practiceOnDay(-1, 5)),
      ...(await practiceOnDay(jumpDays, 2, { correct: false })),
      ...(await practiceOnDay(jumpDays, 8)),
      ...(await practiceOnDay(0, 6)),
    ];
    await phone.launch();
    await tablet.sync();
  });

  const getProgress = () => phone.services.today.get().progress;

  test("both devices fold the answers in the order in which they were given", () => {
    const { skills } = foldAttempts(attempts.map((attempt, order) => ({ ...attempt, order })));
    expect([phone.snapshot.fold.skills, tablet.snapshot.fold.skills]).toEqual([skills, skills]);
  });

  test("the streak counts yesterday and today", () => {
    expect(getProgress().streak).toMatchObject({ current: 2, best: 2 });
  });

  test("the misses from the wrong date are due", () => {
    expect(getProgress().dueReviews).toHaveLength(2);
  });

  test("the daily limit counts only today's answers", () => {
    expect([phone.getPracticeCount(), tablet.getPracticeCount()]).toEqual([6, 6]);
  });

  test("the chart shows no mastery before the first real week of practice", () => {
    const { weeks, skills, today } = getProgress();
    expect(masteryChart(weeks, skills, today)[0].mastery).toBe(0);
  });

  test("the next report is due within a week", async () => {
    const { reportDueAt } = await readDocument(`learners/${uid}`);
    expect(reportDueAt).toBeLessThanOrEqual(phone.services.clock.now() + 7 * DAY_MS);
  });

  test("later offline work on both devices is folded in order of time", async () => {
    phone.clockOffsetMs = DAY_MS;
    await phone.recordAttempts(10, { skillId: "slope", correct: false });
    tablet.clockOffsetMs = 2 * DAY_MS;
    await tablet.recordAttempts(8, { skillId: "slope" });

    for (const device of [phone, tablet]) await device.sync();

    expect(tablet.snapshot.fold.skills.slope).toMatchObject({ mastery: 94, state: "mastered" });
  });
});
