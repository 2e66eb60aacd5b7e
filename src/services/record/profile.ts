import * as v from "valibot";
import { dayKeySchema, type DayKey } from "../../domain/models/day";
import { entitlementSchema } from "../../domain/models/entitlement";
import { learnerSchema, NEW_LEARNER } from "../../domain/models/learner";
import { DEFAULT_SETTINGS, settingsSchema } from "../../domain/models/settings";
import { dailyUsageSchema } from "../../domain/models/usage";

const USAGE_DAYS_KEPT = 14;

const dayUsageSchema = v.object({
  ...dailyUsageSchema.entries,
  /** The practice count that the server is known to hold. */
  syncedCount: v.number(),
});

/** All that the device knows of its learner, apart from attempts, threads and reports. */
export const profileSchema = v.object({
  /** Null until sign-in first succeeds. */
  user: v.nullable(v.object({ uid: v.string(), email: v.nullable(v.string()) })),
  /** The server's records are gone, and the Auth user and this record have yet to follow. */
  deleted: v.boolean(),
  settings: settingsSchema,
  learner: learnerSchema,
  /** The fields of `learner` whose change the server has yet to hear of. */
  edited: v.array(v.keyof(learnerSchema)),
  resetCount: v.number(),
  resetAt: v.number(),
  /** The reset up to which the server's old documents are known to be deleted. */
  purgedCount: v.number(),
  /** When the server will next build a report, and when an upload needs it to. */
  reportDueAt: v.nullable(v.number()),
  reportNeededAt: v.nullable(v.number()),
  entitlement: v.nullable(entitlementSchema),
  /** Most recently changed first, so that a wrong clock cannot push today out. */
  usage: v.array(dayUsageSchema),
  /** The server's day for tutor asks, which need not be the device's. */
  tutorDay: v.nullable(v.object({ day: dayKeySchema, resetsAt: v.number() })),
});

export type Profile = Readonly<v.InferOutput<typeof profileSchema>>;

type DayUsage = Readonly<v.InferOutput<typeof dayUsageSchema>>;

export const NEW_PROFILE: Profile = {
  user: null,
  deleted: false,
  settings: DEFAULT_SETTINGS,
  learner: NEW_LEARNER,
  edited: [],
  resetCount: 0,
  resetAt: 0,
  purgedCount: 0,
  reportDueAt: null,
  reportNeededAt: null,
  entitlement: null,
  usage: [],
  tutorDay: null,
};

export function usageOn({ usage }: Pick<Profile, "usage">, date: DayKey): DayUsage {
  const unused = { date, practiceCount: 0, tutorAsks: 0, syncedCount: 0 };
  return usage.find((day) => day.date === date) ?? unused;
}

/** Counts only rise: of two figures for a day, the larger stands. */
export function raiseUsage(
  profile: Profile,
  date: DayKey,
  { practiceCount = 0, tutorAsks = 0, syncedCount = 0 }: Partial<DayUsage>,
): Profile {
  const known = usageOn(profile, date);
  const raised = {
    date,
    practiceCount: Math.max(known.practiceCount, practiceCount),
    tutorAsks: Math.max(known.tutorAsks, tutorAsks),
    syncedCount: Math.max(known.syncedCount, syncedCount),
  };
  const others = profile.usage.filter((day) => day !== known);
  return { ...profile, usage: [raised, ...others].slice(0, USAGE_DAYS_KEPT) };
}
