import * as v from "valibot";

export const TIMED_SECONDS = [30, 60, 120, 300] as const;

/** Kept on the device only. */
export const settingsSchema = v.object({
  /** The learner is past the Welcome screen. */
  hasStarted: v.boolean(),
  timedSeconds: v.picklist(TIMED_SECONDS),
  sound: v.boolean(),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = { hasStarted: false, timedSeconds: 60, sound: true };
