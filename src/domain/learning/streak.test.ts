import fc from "fast-check";
import {
  activeDays,
  attempts,
  MONDAY,
  premium,
  progressAfter,
} from "../../../test/support/learning";
import { fromDayNumber } from "./days";
import { addActiveDay, streakOn } from "./streak";

const PREMIUM = premium("2026-01-01", "2027-01-01");
const streakAfter = (...args) => progressAfter(...args).streak;

test.each([
  ["four questions", attempts(4), 0],
  ["five questions", attempts(5), 1],
  ["five wrong answers", attempts(5, { correct: false }), 1],
  ["five reviews", attempts(5, { mode: "review" }), 1],
  ["twenty questions", attempts(20), 1],
  [
    "placement and lesson checks",
    [...attempts(5, { mode: "placement" }), ...attempts(5, { mode: "lessonCheck" })],
    0,
  ],
])("a day of %s", (_, history, current) => {
  expect(streakAfter(history).current).toBe(current);
});

test("today is not missed until it is over", () => {
  const history = activeDays(MONDAY, 3);
  expect(streakAfter(history, "2026-03-05")).toMatchObject({
    current: 3,
    lastActiveDate: "2026-03-04",
  });
  expect(streakAfter(history, "2026-03-06")).toMatchObject({ current: 0, best: 3 });
});

test.each([
  ["the start of daylight saving", "2026-03-07", "2026-03-10"],
  ["its end", "2026-10-31", "2026-11-03"],
  ["the year's end", "2026-12-30", "2027-01-02"],
  ["a leap day", "2028-02-27", "2028-03-01"],
])("fault 18: a streak runs across %s", (_, first, today) => {
  expect(streakAfter(activeDays(first, 4), today).current).toBe(4);
});

test("fault 18: a day that comes round again after flying east adds up", () => {
  const history = [
    ...attempts(3, { day: "2026-03-08" }),
    ...attempts(5, { day: "2026-03-09" }),
    ...attempts(2, { day: "2026-03-08" }),
  ];
  expect(progressAfter(history, "2026-03-08")).toMatchObject({
    questionsToday: 5,
    streak: { current: 1 },
  });
  expect(streakAfter(history, "2026-03-09").current).toBe(2);
});

test.each([
  [6, "2026-03-07", 0],
  [7, "2026-03-08", 1],
  [13, "2026-03-14", 1],
  [14, "2026-03-15", 2],
  [21, "2026-03-22", 2],
])("%i Premium days up to %s earn %i freezes, and free days none", (days, today, freezes) => {
  expect(streakAfter(activeDays(MONDAY, days), today, PREMIUM).freezesAvailable).toBe(freezes);
  expect(streakAfter(activeDays(MONDAY, days), today).freezesAvailable).toBe(0);
});

describe("fault 23: a day missed after a week's streak", () => {
  const week = activeDays(MONDAY, 7);

  test("spends a freeze, which keeps the streak without adding to it", () => {
    const progress = progressAfter(week, "2026-03-10", PREMIUM);
    expect(progress.streak).toMatchObject({
      current: 7,
      freezesAvailable: 0,
      freezeUsedDates: ["2026-03-09"],
    });
    expect(progress.week.slice(0, 2).map((day) => day.status)).toEqual(["frozen", "open"]);
    expect(
      streakAfter([...week, ...activeDays("2026-03-10", 1)], "2026-03-10", PREMIUM).current,
    ).toBe(8);
  });

  test("ends the streak when a second day is missed", () => {
    expect(streakAfter(week, "2026-03-11", PREMIUM)).toMatchObject({ current: 0, best: 7 });
  });

  test.each([
    ["ended the day before", premium(MONDAY, "2026-03-08", "expired"), 0, 1],
    ["ended during that day", premium(MONDAY, "2026-03-09", "expired"), 7, 0],
    ["is in grace", premium(MONDAY, "2026-03-08", "grace"), 7, 0],
    ["was bought the day after", premium("2026-03-10", "2026-04-10"), 0, 0],
  ])("when Premium %s", (_, entitlement, current, freezesAvailable) => {
    expect(streakAfter(week, "2026-03-10", entitlement)).toMatchObject({
      current,
      freezesAvailable,
    });
  });
});

test("counting by runs agrees with counting day by day", () => {
  const day = fc.integer({ min: 0, max: 79 });
  const everyDay = Array.from({ length: 80 }, (_, index) => index);
  const anyDays = fc.shuffledSubarray(everyDay, { minLength: 60 });
  const agrees = fc.property(anyDays, day, day, day, (days, today, from, length) => {
    const expected = { current: 0, best: 0, freezesAvailable: 0, freezeUsedDates: [] };
    for (let now = 0; now <= today; now++) {
      const paid = from <= now && now <= from + length;
      if (days.includes(now)) {
        expected.best = Math.max(expected.best, ++expected.current);
        if (paid && expected.current % 7 === 0 && expected.freezesAvailable < 2)
          expected.freezesAvailable++;
      } else if (now < today && paid && expected.current > 0 && expected.freezesAvailable > 0) {
        expected.freezesAvailable--;
        expected.freezeUsedDates.push(fromDayNumber(now));
      } else if (now < today) {
        expected.current = 0;
      }
    }
    const runs = days.map(fromDayNumber).reduce(addActiveDay, []);
    expect(streakOn(runs, fromDayNumber(today), [[from, from + length]])).toMatchObject(expected);
  });
  fc.assert(agrees, { seed: 5, numRuns: 300 });
});
