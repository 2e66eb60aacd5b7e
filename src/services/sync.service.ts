import { dayOf } from "../domain/learning/days";
import { getFailureReason } from "./backend";
import type { Clock } from "./clock";
import { createMutex } from "./mutex";
import { observable, type Observable } from "./observable";
import type { RecordService } from "./record.service";
import type { LearnerRecord } from "./record/learner-record";
import type { Session, SessionService } from "./session.service";
import { purgeAfterReset, syncLearner } from "./sync/learner";
import { pullAttempts, pullEntitlement, reconcileUsage, refreshCache } from "./sync/pull";
import { publishSummaries } from "./sync/summaries";
import { retryRejectedAttempts, uploadQueue } from "./sync/upload";

const MIN_FOCUS_SYNC_INTERVAL_MS = 60_000;

/** "signed-out": the account's Auth session has expired, and renewing it requires the password. */
export type SyncActivity = "idle" | "running" | "failed" | "signed-out";

/** Syncs the record with the server. `run` and `upload` never reject: false means not synced. */
export class SyncService {
  /** Runs a task while no sync is in progress. */
  readonly runExclusive = createMutex();

  private readonly state = observable<SyncActivity>("idle");
  private queuedRun: Promise<boolean> | undefined;
  private lastFullSync: { readonly local: LearnerRecord; readonly at: number } | undefined;

  constructor(
    private readonly record: RecordService,
    private readonly sessions: SessionService,
    private readonly online: Observable<boolean>,
    private readonly clock: Clock,
  ) {}

  get activity(): Observable<SyncActivity> {
    return this.state;
  }

  /** Runs a full sync that starts after this call. Calls made before it starts share it. */
  run(): Promise<boolean> {
    this.queuedRun ??= this.runExclusive(() => {
      this.queuedRun = undefined;
      return this.runInSession((session) => this.syncAll(session));
    });
    return this.queuedRun;
  }

  /** For a screen that gains focus: runs at most once a minute, and never during a back-off. */
  async runIfStale(): Promise<void> {
    const isFresh =
      this.lastFullSync?.local === this.record.records.current &&
      Math.abs(this.clock.now() - this.lastFullSync.at) < MIN_FOCUS_SYNC_INTERVAL_MS;
    if (!isFresh && this.state.get() === "idle") await this.run();
  }

  /** Uploads local changes without pulling, unless the record has had no full sync since launch. */
  upload(): Promise<boolean> {
    return this.runExclusive(() =>
      this.runInSession(async (session) => {
        if (this.lastFullSync?.local !== session.local) return this.syncAll(session);
        if (session.local.profile.get().dirtyFields.length > 0) await syncLearner(session);
        await uploadQueue(session);
      }),
    );
  }

  private async syncAll(session: Session): Promise<void> {
    const { local, remote } = session;
    // Also true after each launch. It gates the steps whose result rarely changes.
    const isFirstSyncToday =
      this.lastFullSync?.local !== local || dayOf(this.lastFullSync.at) !== dayOf(this.clock.now());
    // The Learner is first, because its `resetCount` decides what the other steps may write.
    await syncLearner(session);
    await this.record.records.importAttempts(local);
    if (isFirstSyncToday) await retryRejectedAttempts(session);
    await uploadQueue(session);
    await pullEntitlement(session);
    await pullAttempts(session);
    await Promise.all([
      reconcileUsage(session),
      refreshCache(session, local.threads, remote.readThreadsSince),
      isFirstSyncToday && refreshCache(session, local.reports, remote.readReportsSince),
    ]);
    await publishSummaries(session);
    await purgeAfterReset(session);
    this.lastFullSync = { local, at: this.clock.now() };
  }

  private async runInSession(task: (session: Session) => Promise<void>): Promise<boolean> {
    if (!this.online.get() || this.record.snapshot.get().status !== "ready") return false;
    this.state.set("running");
    try {
      const session = await this.sessions.openSession();
      await task(session).catch(async (error: unknown) => {
        const isDeleted =
          getFailureReason(error) === "refused" && (await session.remote.isDeleted());
        if (!isDeleted) throw error;
        await this.sessions.finishDeletion(session.user.uid);
      });
      this.state.set("idle");
      return true;
    } catch (error) {
      await this.sessions.refreshTokenIfDenied(error);
      this.state.set(getFailureReason(error) === "signed-out" ? "signed-out" : "failed");
      return false;
    }
  }
}
