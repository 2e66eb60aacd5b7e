import { TZDate, tzOffset } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";

/** The first candidate that names a time zone. Owners write their zone, so it may be anything. */
export function validZone(...candidates: unknown[]): string {
  const isZone = (zone: unknown): zone is string =>
    typeof zone === "string" && Math.abs(tzOffset(zone, new Date(0))) <= 14 * 60;
  return candidates.find(isZone) ?? "UTC";
}

/** The date in a zone at a moment, as YYYY-MM-DD. */
export function dayInZone(now: number, zone: string): string {
  return lightFormat(new TZDate(now, zone), "yyyy-MM-dd");
}

/** The moment at which a date, or one `daysLater`, begins in a zone. */
export function startOfDayInZone(day: string, zone: string, daysLater = 0): number {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  return new TZDate(year, month - 1, date + daysLater, zone).getTime();
}
