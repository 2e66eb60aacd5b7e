import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { DayKey } from "../models/day";

const DAY_MS = 86_400_000;
export const WEEK_DAYS = 7;

/** The day of an instant on this device, or of a zoned date in its own zone. */
export function dayOf(instant: number | Date): DayKey {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** The midnight on this device that starts the day. */
export function midnightOf(day: DayKey): Date {
  return parseISO(day);
}

/** Days since 1970. Counting on these keeps zones and daylight saving out of day arithmetic. */
export function toDayNumber(day: DayKey): number {
  return Date.parse(day) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): DayKey {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function shiftDay(day: DayKey, days: number): DayKey {
  return fromDayNumber(toDayNumber(day) + days);
}

export function daysBetween(from: DayKey, to: DayKey): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** From 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: DayKey): number {
  return (new Date(day).getUTCDay() + 6) % WEEK_DAYS;
}

/** The Monday of the day's week, or of a week so many before or after it. */
export function weekStartOf(day: DayKey, weeksLater = 0): DayKey {
  return shiftDay(day, weeksLater * WEEK_DAYS - weekdayOf(day));
}
