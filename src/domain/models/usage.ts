import * as v from "valibot";
import { dayKeySchema } from "./day";

/** The device and the server each write one count, so a document may lack either. */
export const dailyUsageSchema = v.object({
  date: dayKeySchema,
  practiceCount: v.optional(v.number(), 0),
  tutorAsks: v.optional(v.number(), 0),
});

export type DailyUsage = Readonly<v.InferOutput<typeof dailyUsageSchema>>;
