import * as v from "valibot";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";
import type { WeeklyReport } from "../../domain/models/report";
import { DEFAULT_SETTINGS } from "../../domain/models/settings";
import type { TutorThread } from "../../domain/models/tutor";
import { AttemptLog } from "./attempt-log";
import type { Folder } from "./folder";
import { NEW_PROFILE, profileSchema, type Profile } from "./profile";
import { REPORTS, ServerCache, THREADS } from "./server-cache";
import { StoredValue } from "./stored-value";

/** Everything on the device that belongs to one learner. */
export class LearnerRecord {
  readonly profile: StoredValue<Profile>;
  readonly log: AttemptLog;
  /** Attempts that the server would not take. They still count on this device. */
  readonly refused: StoredValue<readonly Attempt[]>;
  /** For each summary document, a digest of what was last written to it. */
  readonly published: StoredValue<Readonly<Record<string, string>>>;
  readonly threads: ServerCache<TutorThread>;
  readonly reports: ServerCache<WeeklyReport>;
  readonly drafts: Folder;

  constructor(folder: Folder, newId: () => string) {
    this.profile = new StoredValue(folder, {
      name: "profile",
      schema: profileSchema,
      initial: NEW_PROFILE,
      whenDamaged: { ...NEW_PROFILE, settings: { ...DEFAULT_SETTINGS, hasStarted: true } },
    });
    this.log = new AttemptLog(folder.folder("log"), newId, () => this.profile.get().resetCount);
    this.refused = new StoredValue<readonly Attempt[]>(folder, {
      name: "refused",
      schema: v.array(attemptSchema),
      initial: [],
    });
    this.published = new StoredValue(folder, {
      name: "published",
      schema: v.record(v.string(), v.string()),
      initial: {},
    });
    this.threads = new ServerCache(folder, THREADS);
    this.reports = new ServerCache(folder, REPORTS);
    this.drafts = folder.folder("drafts");
  }

  /** Reads what the first screen needs, which does not grow with the learner's history. */
  async load(): Promise<void> {
    await Promise.all([this.profile.load(), this.refused.load(), this.reports.load()]);
    await this.log.load();
  }

  onChange(listener: () => void): void {
    const { profile, log, refused, reports } = this;
    [profile, log.fold, log.waiting, refused, reports.stored].forEach((part) =>
      part.subscribe(listener),
    );
  }

  patchProfile(changes: Partial<Profile>): Promise<void> {
    return this.profile.update((profile) => ({ ...profile, ...changes }));
  }

  async clearProgress(): Promise<void> {
    await this.log.clear();
    await this.refused.update(() => []);
    await this.drafts.clear();
    await this.profile.update((profile) => ({
      ...profile,
      learner: { ...profile.learner, startChapter: 1 },
    }));
  }

  /**
   * Queues attempts as work done since the last reset. The server may hold the originals, and an
   * attempt never changes, so each gets a new id: the same one however often this is repeated.
   */
  carryOver(attempts: readonly Attempt[]): Promise<void> {
    const { resetCount } = this.profile.get();
    return this.log.enqueue(
      attempts.map((attempt) => ({
        ...attempt,
        id: attempt.id.replace(/(~\d+)?$/, `~${resetCount}`),
        resetCount,
      })),
    );
  }
}
