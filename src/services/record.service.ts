import { union } from "es-toolkit/array";
import { dayOf } from "../domain/learning/days";
import type { FoldState } from "../domain/learning/fold";
import { isGraded } from "../domain/learning/mastery";
import { MAX_ANSWER_LENGTH, type Attempt } from "../domain/models/attempt";
import type { Learner } from "../domain/models/learner";
import type { WeeklyReport } from "../domain/models/report";
import type { Settings } from "../domain/models/settings";
import type { TutorAllowance, TutorThread } from "../domain/models/tutor";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { observable, type Observable, type Writable } from "./observable";
import { DeviceRecords } from "./record/device-records";
import type { Folder } from "./record/folder";
import { raiseUsage, usageOn, type Profile } from "./record/profile";
import type { ServerCache } from "./record/server-cache";

/** An answer as a screen knows it. The record adds the rest. */
export type AttemptDraft = Omit<Attempt, "id" | "at" | "day" | "order" | "resetCount">;

export type RecordStatus = "loading" | "ready" | "unreadable";

export interface RecordSnapshot extends Pick<
  Profile,
  "user" | "learner" | "settings" | "entitlement" | "usage" | "tutorDay"
> {
  readonly status: RecordStatus;
  readonly fold: FoldState;
  /** The server's reports, newest first. */
  readonly reports: readonly WeeklyReport[];
  /** How many attempts are queued, and how many the server would not take. */
  readonly waiting: number;
  readonly refused: number;
  readonly storageFull: boolean;
  readonly storageDamaged: boolean;
}

/** The learner's record on the device. Nothing here waits for the network. */
export class RecordService {
  /** For the sync and account services. Screens read `snapshot`. */
  readonly records: DeviceRecords;

  private readonly latest: Writable<RecordSnapshot>;
  private status: RecordStatus = "loading";

  constructor(
    private readonly device: Device,
    private readonly clock: Clock,
  ) {
    const publish = (): void => this.publish();
    this.records = new DeviceRecords(device, publish);
    this.records.disk.full.subscribe(publish);
    this.records.disk.damaged.subscribe(publish);
    this.latest = observable(this.takeSnapshot());
  }

  get snapshot(): Observable<RecordSnapshot> {
    return this.latest;
  }

  get threads(): Pick<ServerCache<TutorThread>, "load" | "save"> {
    return this.records.current.threads;
  }

  /** Unfinished input that survives a reload, and is never uploaded. */
  get drafts(): Pick<Folder, "read" | "write" | "remove"> {
    return this.records.current.drafts;
  }

  /** Reads the record, or reads it again. A failed read never looks like a new learner. */
  async open(): Promise<void> {
    try {
      await this.records.load();
      this.status = "ready";
    } catch {
      if (this.status === "loading") this.status = "unreadable";
    }
    this.publish();
  }

  /** Resolves once the answer and its count are stored, so show the feedback after it. */
  async recordAttempt(draft: AttemptDraft): Promise<Attempt> {
    const { log, profile } = this.records.current;
    const at = Math.round(this.clock.now());
    const day = dayOf(at);
    const attempt = await log.append({
      ...draft,
      id: this.device.newId(),
      answer: draft.answer.slice(0, MAX_ANSWER_LENGTH),
      ms: Math.max(0, Math.round(draft.ms)),
      at,
      day,
    });
    if (isGraded(attempt.mode)) {
      await profile.update((known) =>
        raiseUsage(known, day, { practiceCount: usageOn(known, day).practiceCount + 1 }),
      );
    }
    return attempt;
  }

  updateLearner(changes: Partial<Learner>): Promise<void> {
    return this.records.current.profile.update((profile) => ({
      ...profile,
      learner: { ...profile.learner, ...changes },
      edited: union(profile.edited, Object.keys(changes) as (keyof Learner)[]),
    }));
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.records.current.profile.update((profile) => ({
      ...profile,
      settings: { ...profile.settings, ...changes },
    }));
  }

  noteAllowance({ day, asksUsed, resetsAt }: TutorAllowance): Promise<void> {
    return this.records.current.profile.update((profile) => ({
      ...raiseUsage(profile, day, { tutorAsks: asksUsed }),
      tutorDay: { day, resetsAt },
    }));
  }

  private publish(): void {
    if (this.status !== "loading") this.latest.set(this.takeSnapshot());
  }

  private takeSnapshot(): RecordSnapshot {
    const { current, disk } = this.records;
    return {
      ...current.profile.get(),
      status: this.status,
      fold: current.log.fold.get(),
      reports: current.reports.stored.get().items,
      waiting: current.log.waiting.get(),
      refused: current.refused.get().length,
      storageFull: disk.full.get(),
      storageDamaged: disk.damaged.get(),
    };
  }
}
