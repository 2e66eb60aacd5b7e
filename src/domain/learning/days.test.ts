import { TZDate } from "@date-fns/tz";
import { dayOf, daysBetween, midnightOf, shiftDay, weekStartOf } from "./days";

test.each([
  ["2026-12-31", 1, "2027-01-01"],
  ["2027-01-01", -1, "2026-12-31"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-02-28", 1, "2027-03-01"],
  ["2026-03-07", 2, "2026-03-09"],
  ["2026-10-31", 2, "2026-11-02"],
])("%s and %i days is %s", (from, days, to) => {
  expect(shiftDay(from, days)).toBe(to);
  expect(daysBetween(from, to)).toBe(days);
});

test.each([
  ["2026-03-02", 0, "2026-03-02"],
  ["2026-03-08", 0, "2026-03-02"],
  ["2027-01-03", 0, "2026-12-28"],
  ["2027-01-04", -1, "2026-12-28"],
  ["2026-12-31", 1, "2027-01-04"],
])("the week of %s, moved by %i, starts on %s", (day, weeksLater, monday) => {
  expect(weekStartOf(day, weeksLater)).toBe(monday);
});

test("the day turns at local midnight", () => {
  const midnight = midnightOf("2027-01-01").getTime();
  expect([dayOf(midnight - 1), dayOf(midnight)]).toEqual(["2026-12-31", "2027-01-01"]);
});

test.each([
  ["2026-03-09T03:59:59Z", "America/New_York", "2026-03-08"],
  ["2026-03-09T04:00:00Z", "America/New_York", "2026-03-09"],
  ["2026-11-02T04:59:59Z", "America/New_York", "2026-11-01"],
  ["2026-11-02T05:00:00Z", "America/New_York", "2026-11-02"],
  ["2026-09-06T04:00:00Z", "America/Santiago", "2026-09-06"],
  ["2026-12-31T10:00:00Z", "Pacific/Kiritimati", "2027-01-01"],
])("fault 18: %s in %s is on %s", (instant, zone, day) => {
  expect(dayOf(new TZDate(instant, zone))).toBe(day);
});
