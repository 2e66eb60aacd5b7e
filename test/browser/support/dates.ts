import { TZDate } from "@date-fns/tz";
import { addDays, format } from "date-fns";

// The sign of an Etc/GMT zone is inverted: Etc/GMT+5 is five hours behind UTC.
const HOURS_BEHIND_UTC = new Date().getUTCHours() - 12;

/** A time zone in which it is now about noon, so that no test runs across local midnight. */
export const NOON_TIMEZONE = `Etc/GMT${HOURS_BEHIND_UTC < 0 ? "" : "+"}${HOURS_BEHIND_UTC}`;

/** The browser's date in `days` days, as YYYY-MM-DD. */
export const getDateInDays = (days: number) =>
  format(addDays(TZDate.tz(NOON_TIMEZONE), days), "yyyy-MM-dd");
