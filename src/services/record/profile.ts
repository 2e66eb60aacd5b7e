import * as v from "valibot";
import { dayKeySchema, type DayKey } from "../../domain/models/day";
import { entitlementSchema } from "../../domain/models/entitlement";
import { learnerSchema, NEW_LEARNER } from "../../domain/models/learner";
import { DEFAULT_SETTINGS, settingsSchema } from "../../domain/models/settings";
import { dailyUsageSchema } from "../../domain/models/usage";
import type { User } from "../backend";

const MAX_USAGE_DAYS = 14;

const learnerFieldSchema = v.keyof(learnerSchema);

const localUsageSchema = v.object({
  ...dailyUsageSchema.entries,
  /** The last `practiceCount` read from the server. */
  syncedCount: v.number(),
});

/** A learner's local state, other than attempts, threads and reports. */
export const profileSchema = v.object({
  /** Null until the first successful sign-in. */
  user: v.nullable(v.object({ uid: v.string(), email: v.nullable(v.string()) })),
  /** A guest's choice, stored before a sign-in so that it also applies to an interrupted one. */
  keepProgressOnSignIn: v.boolean(),
  /** `deleteLearner` was called and its outcome is unknown. */
  isDeletionRequested: v.boolean(),
  /** The previous owner, who deleted the account. That uid must not be adopted. */
  deletedUid: v.nullable(v.string()),
  settings: settingsSchema,
  learner: learnerSchema,
  /** The fields of `learner` whose local changes are not uploaded yet. */
  dirtyFields: v.array(learnerFieldSchema),
  resetCount: v.number(),
  resetAt: v.number(),
  /** The device time at which the last upload that emptied the queue started. */
  queueDrainedAt: v.number(),
  /** The server has no documents with a `resetCount` below this. */
  purgedResetCount: v.number(),
  /** The last `reportDueAt` read from the server. */
  reportDueAt: v.nullable(v.number()),
  /** The `reportDueAt` that an upload or a reset requires, until the server has it. */
  requiredReportAt: v.nullable(v.number()),
  entitlement: v.nullable(entitlementSchema),
  /** Most recently updated first, so that dates from a wrong clock cannot evict today. */
  usage: v.array(localUsageSchema),
  /** The server's day for tutor asks, which may differ from the device's. */
  tutorDay: v.nullable(v.object({ day: dayKeySchema, resetsAt: v.number() })),
});

export type Profile = Readonly<v.InferOutput<typeof profileSchema>>;

type LocalUsage = Readonly<v.InferOutput<typeof localUsageSchema>>;

export const NEW_PROFILE: Profile = {
  user: null,
  keepProgressOnSignIn: true,
  isDeletionRequested: false,
  deletedUid: null,
  settings: DEFAULT_SETTINGS,
  learner: NEW_LEARNER,
  dirtyFields: [],
  resetCount: 0,
  resetAt: 0,
  queueDrainedAt: 0,
  purgedResetCount: 0,
  reportDueAt: null,
  requiredReportAt: null,
  entitlement: null,
  usage: [],
  tutorDay: null,
};

/** The first profile of the device's next owner. Only the device's settings carry over. */
export function createNextProfile({ settings }: Profile, user: User | null): Profile {
  const hasStarted = user !== null && (user.email !== null || settings.hasStarted);
  return { ...NEW_PROFILE, user, settings: { ...settings, hasStarted } };
}

/** Adds the Learner fields that `guest` has changed, and its practice counts, to `profile`. */
export function mergeGuestProfile(profile: Profile, guest: Profile): Profile {
  const { learner, usage } = guest;
  return {
    ...profile,
    learner,
    dirtyFields: learnerFieldSchema.options.filter(
      (field) => learner[field] !== NEW_LEARNER[field],
    ),
    usage: usage.map((dayUsage) => ({ ...dayUsage, tutorAsks: 0, syncedCount: 0 })),
  };
}

export function getUsage({ usage }: Pick<Profile, "usage">, date: DayKey): LocalUsage {
  const emptyUsage = { date, practiceCount: 0, tutorAsks: 0, syncedCount: 0 };
  return usage.find((dayUsage) => dayUsage.date === date) ?? emptyUsage;
}

/** Sets each count of `date` to the maximum of its stored value and the given one. */
export function raiseUsage(
  profile: Profile,
  date: DayKey,
  { practiceCount = 0, tutorAsks = 0, syncedCount = 0 }: Partial<LocalUsage>,
): Profile {
  const stored = getUsage(profile, date);
  const updated = {
    date,
    practiceCount: Math.max(stored.practiceCount, practiceCount),
    tutorAsks: Math.max(stored.tutorAsks, tutorAsks),
    syncedCount: Math.max(stored.syncedCount, syncedCount),
  };
  const otherDays = profile.usage.filter((dayUsage) => dayUsage !== stored);
  return { ...profile, usage: [updated, ...otherDays].slice(0, MAX_USAGE_DAYS) };
}
