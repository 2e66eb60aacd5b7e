import * as v from "valibot";

/** A calendar day as YYYY-MM-DD. Keys sort and compare as their days do. */
export type DayKey = string;

export const dayKeySchema = v.pipe(v.string(), v.isoDate());
