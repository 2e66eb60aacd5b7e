import type { Progress } from "../domain/learning/progress";
import type { Allowances } from "../domain/learning/tier";
import type { Entitlement } from "../domain/models/entitlement";
import type { Learner } from "../domain/models/learner";
import type { WeeklyReport } from "../domain/models/report";
import type { Settings } from "../domain/models/settings";
import type { DailyUsage } from "../domain/models/usage";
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

/** Today's counts toward the daily limits. */
export function useUsage(): DailyUsage {
  return useField(useServices().today, "usage");
}

export function useAllowances(): Allowances {
  return useField(useServices().today, "allowances");
}
