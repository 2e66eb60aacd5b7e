import type { Progress } from "../domain/learning/progress";
import type { Allowances } from "../domain/learning/tier";
import type { Entitlement } from "../domain/models/entitlement";
import type { Learner } from "../domain/models/learner";
import type { WeeklyReport } from "../domain/models/report";
import type { Settings } from "../domain/models/settings";
import type { RecordSnapshot, RecordStatus } from "../services/record.service";
import { useServices } from "./services-context";
import { useField } from "./use-observable";

export function useRecordField<Key extends keyof RecordSnapshot>(key: Key): RecordSnapshot[Key] {
  return useField(useServices().record.snapshot, key);
}

export function useRecordStatus(): RecordStatus {
  return useRecordField("status");
}

export function useLearner(): Learner {
  return useRecordField("learner");
}

export function useSettings(): Settings {
  return useRecordField("settings");
}

export function useEntitlement(): Entitlement | null {
  return useRecordField("entitlement");
}

/** Newest first. */
export function useServerReports(): readonly WeeklyReport[] {
  return useRecordField("reports");
}

export function useProgress(): Progress {
  return useField(useServices().today, "progress");
}

export function useAllowances(): Allowances {
  return useField(useServices().today, "allowances");
}

/** The unused part of today's limits. A count is `Infinity` when the tier has no limit. */
export function useRemaining(): { readonly practice: number; readonly tutorAsks: number } {
  const { practiceCount, tutorAsks } = useField(useServices().today, "usage");
  const { practicePerDay, tutorAsksPerDay } = useAllowances();
  return {
    practice: Math.max(0, practicePerDay - practiceCount),
    tutorAsks: Math.max(0, tutorAsksPerDay - tutorAsks),
  };
}
