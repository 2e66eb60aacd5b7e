import * as v from "valibot";
import { isGraded } from "../../domain/learning/mastery";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";
import type { WeeklyReport } from "../../domain/models/report";
import { DEFAULT_SETTINGS } from "../../domain/models/settings";
import type { TutorThread } from "../../domain/models/tutor";
import type { JsonStore } from "../storage/json-store";
import { StoredValue } from "../storage/stored-value";
import { AttemptLog, type NewAttempt } from "./attempt-log";
import { getUsage, NEW_PROFILE, profileSchema, raiseUsage, type Profile } from "./profile";
import { REPORT_CACHE, ServerCache, THREAD_CACHE } from "./server-cache";

/** Everything on the device that belongs to one learner. */
export class LearnerRecord {
  readonly profile: StoredValue<Profile>;
  readonly log: AttemptLog;
  /** Attempts that the rules denied. They remain in this device's fold. */
  readonly rejectedAttempts: StoredValue<readonly Attempt[]>;
  /** Maps each summary document's path to a digest of what this device last wrote to it. */
  readonly summaryDigests: StoredValue<Readonly<Record<string, string>>>;
  readonly threads: ServerCache<TutorThread>;
  readonly reports: ServerCache<WeeklyReport>;
  readonly drafts: JsonStore;

  constructor(store: JsonStore, newId: () => string) {
    this.profile = new StoredValue(store, {
      name: "profile",
      schema: profileSchema,
      initialValue: NEW_PROFILE,
      fallbackValue: { ...NEW_PROFILE, settings: { ...DEFAULT_SETTINGS, hasStarted: true } },
    });
    this.log = new AttemptLog(store.getChild("log"), newId, () => this.profile.get().resetCount);
    this.rejectedAttempts = new StoredValue<readonly Attempt[]>(store, {
      name: "rejected-attempts",
      schema: v.array(attemptSchema),
      initialValue: [],
    });
    this.summaryDigests = new StoredValue(store, {
      name: "summary-digests",
      schema: v.record(v.string(), v.string()),
      initialValue: {},
    });
    this.threads = new ServerCache(store, THREAD_CACHE);
    this.reports = new ServerCache(store, REPORT_CACHE);
    this.drafts = store.getChild("drafts");
  }

  /** Reads what the first screen needs. The amount is bounded, whatever the history's length. */
  async load(): Promise<void> {
    const { profile, rejectedAttempts, reports } = this;
    await Promise.all([profile.load(), rejectedAttempts.load(), reports.contents.load()]);
    await this.log.load();
    await this.copyPracticeCount();
  }

  subscribe(listener: () => void): void {
    const { profile, log, rejectedAttempts, reports } = this;
    const sources = [profile, log.fold, log.pendingCount, rejectedAttempts, reports.contents];
    sources.forEach((source) => source.subscribe(listener));
  }

  /** Resolves after one write, which holds both the attempt and the day's practice count. */
  async appendAttempt(newAttempt: NewAttempt): Promise<Attempt> {
    if (!isGraded(newAttempt.mode)) return this.log.appendAttempt(newAttempt);
    const { practiceCount } = getUsage(this.profile.get(), newAttempt.day);
    const attempt = await this.log.appendAttempt(newAttempt, practiceCount + 1);
    void this.copyPracticeCount();
    return attempt;
  }

  patchProfile(changes: Partial<Profile>): Promise<void> {
    return this.profile.update((profile) => ({ ...profile, ...changes }));
  }

  /** Applies a reset made on this device. `resetCount` is the count after it. */
  async clearProgress(resetCount: number): Promise<void> {
    await this.profile.update((profile) => ({
      ...profile,
      resetCount,
      learner: { ...profile.learner, startChapter: 1 },
    }));
    await this.log.clear();
    await this.clearSyncState();
    await this.drafts.clear();
  }

  /** Clears what a reset on any device makes obsolete. */
  async clearSyncState(): Promise<void> {
    await this.rejectedAttempts.update(() => []);
    await this.summaryDigests.update(() => ({}));
  }

  /** Copies the journal's latest count to the profile. `load` repeats it in case of a kill. */
  private async copyPracticeCount(): Promise<void> {
    const entry = this.log.findLastCountedEntry();
    if (!entry) return;
    const { attempt, practiceCount = 0 } = entry;
    if (practiceCount <= getUsage(this.profile.get(), attempt.day).practiceCount) return;
    await this.profile.update((profile) => raiseUsage(profile, attempt.day, { practiceCount }));
  }
}
