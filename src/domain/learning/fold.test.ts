import fc from "fast-check";
import {
  activeDays,
  attempt,
  attempts,
  MONDAY,
  progressAfter,
} from "../../../test/support/learning";
import { ATTEMPT_MODES } from "../models/attempt";
import { SKILL_IDS } from "../models/course";
import { shiftDay } from "./days";
import { applyAttempt, canApply, foldAttempts } from "./fold";
import { masteryChart } from "./weeks";

const anyHistory = fc
  .array(
    fc.record({
      mode: fc.constantFrom(...ATTEMPT_MODES),
      skillId: fc.constantFrom(...SKILL_IDS.slice(0, 4)),
      questionId: fc.constantFrom("p", "q", "r"),
      reviewOf: fc.constantFrom(undefined, "p", "q"),
      placedSkillIds: fc.subarray(SKILL_IDS.slice(0, 4)),
      correct: fc.boolean(),
      day: fc.nat(20).map((days) => shiftDay(MONDAY, days)),
    }),
    { maxLength: 80, size: "max" },
  )
  .map((list) => list.map(attempt));

const holds = (check) =>
  fc.assert(fc.property(anyHistory, fc.nat(80), check), { seed: 3, numRuns: 60 });

test("the order of arrival does not matter, even with equal orders", () => {
  holds((history) => {
    const tied = history.map((each) => ({ ...each, order: Math.floor(each.order / 3) }));
    expect(foldAttempts([...tied].reverse())).toEqual(foldAttempts(tied));
  });
});

test("a stored checkpoint carries on to the same state, and is not changed", () => {
  holds((history, cut) => {
    const stored = JSON.stringify(foldAttempts(history.slice(0, cut)));
    const checkpoint = JSON.parse(stored);
    expect(history.slice(cut).reduce(applyAttempt, checkpoint)).toEqual(foldAttempts(history));
    expect(JSON.stringify(checkpoint)).toBe(stored);
  });
});

test("a late or repeated attempt cannot be applied to a checkpoint", () => {
  const [early, folded, next] = attempts(3);
  const state = foldAttempts([folded]);
  expect([early, folded, next].map((each) => canApply(state, each))).toEqual([false, false, true]);
});

test("attempts from before a reset are ignored", () => {
  const later = attempt({ resetCount: 1, skillId: "slope" });
  expect(foldAttempts([later, ...activeDays(MONDAY, 3)], 1)).toEqual(foldAttempts([later]));
});

test("the checkpoint stops growing", () => {
  const sizeAfter = (count) => {
    const history = Array.from({ length: count }, (_, index) =>
      attempt({
        skillId: SKILL_IDS[index % 23],
        correct: index % 4 > 0,
        day: shiftDay(MONDAY, Math.floor(index / 20)),
        setId: `set-${Math.floor(index / 10)}`,
      }),
    );
    return JSON.stringify(foldAttempts(history)).length;
  };
  const size = sizeAfter(20_000);
  expect(size).toBeLessThan(1.05 * sizeAfter(2500));
  expect(size).toBeLessThan(150_000);
});

describe("fault 17: the clock jumps a year and returns", () => {
  const history = [
    ...activeDays(MONDAY, 2),
    ...attempts(5, { day: "2027-03-04", correct: false }),
    ...activeDays("2026-03-04", 1),
  ];
  const progress = progressAfter(history, "2026-03-04");

  test("answers count in the order in which they were given", () => {
    expect(progress.skills["number-operations"]).toMatchObject({ state: "mastered", attempts: 20 });
  });

  test("the streak ignores the future", () => {
    expect(progress.streak).toMatchObject({ current: 3, best: 3, lastActiveDate: "2026-03-04" });
  });

  test("the future's misses are due now", () => {
    expect(progress.dueReviews).toHaveLength(5);
  });

  test("the chart ends at the present week", () => {
    const chart = masteryChart(progress.weeks, progress.skills, progress.today);
    expect(chart[7]).toEqual({ weekStart: MONDAY, mastery: 4, questions: 15 });
  });
});

test("fault 18: the day's figures roll over with no new attempt", () => {
  const history = [...attempts(5), attempt({ correct: false })];
  expect(progressAfter(history)).toMatchObject({ questionsToday: 6, dueReviews: [] });
  const later = progressAfter(history, "2026-03-04");
  expect([later.questionsToday, later.dueReviews.length]).toEqual([0, 1]);
  expect(later.week.map((day) => day.status)).toEqual(["done", "missed", ...Array(5).fill("open")]);
});
