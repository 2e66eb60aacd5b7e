import { TZDate } from "@date-fns/tz";
import {
  activeDays,
  attempt,
  attempts,
  premium,
  progressAfter,
} from "../../../test/support/learning";
import { dayOf, shiftDay, toDayNumber } from "./days";
import { reportFor } from "./reports";
import { premiumSpans } from "./tier";

const getLocalDay = (instant) => dayOf(new TZDate(instant, "America/New_York"));

describe.each([
  ["an ordinary midnight", "2026-06-10T00:00-04:00", "2026-06-08", 2],
  ["the midnight after a 23-hour Sunday", "2026-03-09T00:00-04:00", "2026-03-02", 1],
  ["the midnight after a 25-hour Sunday", "2026-11-02T00:00-05:00", "2026-10-26", 1],
  ["a year's end on a Thursday", "2027-01-01T00:00-05:00", "2026-12-28", 2],
  ["a year's end on a Sunday", "2029-01-01T00:00-05:00", "2028-12-25", 1],
])("fault 18: across %s", (_, timestamp, weekStart, expectedQuestionsDone) => {
  const midnight = Date.parse(timestamp);
  const dayBefore = getLocalDay(midnight - 1);
  const dayAfter = getLocalDay(midnight);
  const entitlement = premium("2026-01-01", "2030-01-01");

  test.each([
    [4, 4, 0],
    [5, 4, 1],
    [4, 5, 1],
    [5, 5, 2],
  ])("%i answers before and %i after give a streak of %i", (countBefore, countAfter, expected) => {
    const history = [
      ...attempts(countBefore, { day: dayBefore }),
      ...attempts(countAfter, { day: dayAfter }),
    ];
    expect(progressAfter(history, dayAfter).streak.current).toBe(expected);
  });

  test("the attempts of both days count toward mastery", () => {
    const history = [...attempts(7, { day: dayBefore }), attempt({ day: dayAfter })];
    expect(progressAfter(history, dayAfter).skills["number-operations"]).toMatchObject({
      mastery: 94,
      state: "mastered",
    });
  });

  test("a miss becomes due at midnight", () => {
    const history = [attempt({ day: dayBefore, correct: false })];
    expect(progressAfter(history, dayBefore).dueReviews).toHaveLength(0);
    expect(progressAfter(history, dayAfter).dueReviews).toHaveLength(1);
  });

  test("a missed day spends a freeze at midnight", () => {
    const history = activeDays(shiftDay(dayBefore, -7), 7);
    const getStreak = (day) => progressAfter(history, day, entitlement).streak;
    expect(getStreak(dayBefore)).toMatchObject({ current: 7, freezesAvailable: 1 });
    expect(getStreak(dayAfter)).toMatchObject({ current: 7, freezesAvailable: 0 });
  });

  test("a missed day resets a free learner's streak at midnight", () => {
    const history = activeDays(shiftDay(dayBefore, -7), 7);
    expect(progressAfter(history, dayBefore).streak.current).toBe(7);
    expect(progressAfter(history, dayAfter).streak.current).toBe(0);
  });

  test("a Premium period that expires at midnight excludes the next day", () => {
    const expiring = { ...entitlement, premiumPeriods: [{ from: 0, to: midnight }] };
    const [[, lastDay]] = premiumSpans(expiring, getLocalDay);
    expect(lastDay).toBe(toDayNumber(dayBefore));
  });

  test("the weekly report splits only at Monday 00:00", () => {
    const progress = progressAfter(
      [attempt({ day: dayBefore }), attempt({ day: dayAfter })],
      dayAfter,
    );
    expect(reportFor(weekStart, progress, []).questionsDone).toBe(expectedQuestionsDone);
  });
});
