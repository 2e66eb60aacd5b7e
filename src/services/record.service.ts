import { union } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { dayOf } from "../domain/learning/days";
import type { FoldState } from "../domain/learning/fold";
import { MAX_ANSWER_LENGTH, type Attempt } from "../domain/models/attempt";
import type { Learner } from "../domain/models/learner";
import type { WeeklyReport } from "../domain/models/report";
import type { Settings } from "../domain/models/settings";
import type { TutorThread } from "../domain/models/tutor";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { observable, type Observable, type Writable } from "./observable";
import { DeviceRecords } from "./record/device-records";
import type { Profile } from "./record/profile";
import type { JsonStore } from "./storage/json-store";

const PROFILE_FIELDS = ["user", "learner", "settings", "entitlement", "usage", "tutorDay"] as const;

/** The fields of an attempt that a screen supplies. */
export type AttemptDraft = Omit<Attempt, "id" | "at" | "day" | "order" | "resetCount">;

export type RecordStatus = "loading" | "ready" | "unreadable";

export interface RecordSnapshot extends Pick<Profile, (typeof PROFILE_FIELDS)[number]> {
  readonly status: RecordStatus;
  readonly fold: FoldState;
  /** The server's reports, newest first. */
  readonly reports: readonly WeeklyReport[];
  /** The length of the upload queue. */
  readonly pendingCount: number;
  /** The number of attempts that the rules denied. */
  readonly rejectedCount: number;
  readonly isStorageFull: boolean;
  readonly isStorageCorrupt: boolean;
}

/** The learner's record on the device. No method waits for the network. */
export class RecordService {
  /** For the sync and account services. Screens read `snapshot`. */
  readonly records: DeviceRecords;

  private readonly latestSnapshot: Writable<RecordSnapshot>;
  private status: RecordStatus = "loading";

  constructor(
    private readonly device: Device,
    private readonly clock: Clock,
  ) {
    const publishSnapshot = (): void => this.publishSnapshot();
    this.records = new DeviceRecords(device, publishSnapshot);
    this.records.storage.isFull.subscribe(publishSnapshot);
    this.records.storage.isCorrupt.subscribe(publishSnapshot);
    this.latestSnapshot = observable(this.createSnapshot());
  }

  get snapshot(): Observable<RecordSnapshot> {
    return this.latestSnapshot;
  }

  /** Unfinished input that survives a reload and is never uploaded. */
  get drafts(): Pick<JsonStore, "read" | "write" | "remove"> {
    return this.records.current.drafts;
  }

  /** Loads or reloads the record. A failed first load gives "unreadable", never a new learner. */
  async open(): Promise<void> {
    try {
      await this.records.load();
      this.status = "ready";
    } catch {
      if (this.status === "loading") this.status = "unreadable";
    }
    this.publishSnapshot();
  }

  /** Resolves once the attempt is stored. Show the feedback after that. */
  recordAttempt(draft: AttemptDraft): Promise<Attempt> {
    const at = Math.round(this.clock.now());
    return this.records.appendAttempt({
      ...draft,
      id: this.device.newId(),
      answer: draft.answer.slice(0, MAX_ANSWER_LENGTH),
      ms: Math.max(0, Math.round(draft.ms)),
      at,
      day: dayOf(at),
    });
  }

  updateLearner(changes: Partial<Learner>): Promise<void> {
    return this.records.current.profile.update((profile) => ({
      ...profile,
      learner: { ...profile.learner, ...changes },
      dirtyFields: union(profile.dirtyFields, Object.keys(changes) as (keyof Learner)[]),
    }));
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.records.current.profile.update((profile) => ({
      ...profile,
      settings: { ...profile.settings, ...changes },
    }));
  }

  /** The cached tutor threads, newest first. */
  async loadThreads(): Promise<readonly TutorThread[]> {
    return (await this.records.current.threads.contents.load()).items;
  }

  private publishSnapshot(): void {
    if (this.status !== "loading") this.latestSnapshot.set(this.createSnapshot());
  }

  private createSnapshot(): RecordSnapshot {
    const { current, storage } = this.records;
    return {
      ...pick(current.profile.get(), PROFILE_FIELDS),
      status: this.status,
      fold: current.log.fold.get(),
      reports: current.reports.contents.get().items,
      pendingCount: current.log.pendingCount.get(),
      rejectedCount: current.rejectedAttempts.get().length,
      isStorageFull: storage.isFull.get(),
      isStorageCorrupt: storage.isCorrupt.get(),
    };
  }
}
