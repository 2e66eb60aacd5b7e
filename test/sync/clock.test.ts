import { foldAttempts } from "../../src/domain/learning/fold";
import { masteryChart } from "../../src/domain/learning/weeks";
import { connectProject } from "./support/server";

const { launchAccountDevices, readDocument } = connectProject();

const DAY_MS = 86_400_000;

async function practiceOnDay(device, dayOffset, count, fields) {
  device.clockOffsetMs = dayOffset * DAY_MS;
  const attempts = await device.recordAttempts(count, fields);
  await device.sync();
  return attempts;
}

/** The phone practices yesterday, then on the wrong date, then today. */
async function practiceAcrossJump(jumpDays) {
  const { devices, uid } = await launchAccountDevices(2);
  const [phone, tablet] = devices;
  const attempts = [
    ...(await practiceOnDay(phone, -1, 5)),
    ...(await practiceOnDay(phone, jumpDays, 2, { correct: false })),
    ...(await practiceOnDay(phone, jumpDays, 8)),
    ...(await practiceOnDay(phone, 0, 6)),
  ];
  await phone.launch();
  await tablet.sync();
  return { phone, tablet, uid, attempts };
}

describe.each([365, -365])("fault 17: the clock jumps %i days and returns", (jumpDays) => {
  let phone, tablet, uid, attempts;
  beforeAll(async () => {
    ({ phone, tablet, uid, attempts } = await practiceAcrossJump(jumpDays));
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
});

test("fault 17: after a jump ahead, two devices' offline answers still merge by time", async () => {
  const { phone, tablet } = await practiceAcrossJump(365);

  await practiceOnDay(phone, 1, 10, { skillId: "slope", correct: false });
  await practiceOnDay(tablet, 2, 8, { skillId: "slope" });

  expect(tablet.snapshot.fold.skills.slope).toMatchObject({ mastery: 94, state: "mastered" });
});
