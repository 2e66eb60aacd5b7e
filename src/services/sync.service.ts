import { reasonOf } from "./backend";
import type { Clock } from "./clock";
import { observable, type Observable } from "./observable";
import { oneAtATime } from "./one-at-a-time";
import type { RecordService } from "./record.service";
import type { LearnerRecord } from "./record/learner-record";
import type { Session, SessionService } from "./session.service";
import { purgeAfterReset, syncLearner } from "./sync/learner";
import { pullAttempts, pullEntitlement, pullInto, reconcileUsage } from "./sync/pull";
import { publishSummaries } from "./sync/summaries";
import { retryRefused, uploadQueue } from "./sync/upload";

const FRESH_FOR_MS = 60_000;

/** "signed-out": the account's sign-in has lapsed, and only its password can renew it. */
export type SyncActivity = "idle" | "running" | "failed" | "signed-out";

/** Exchanges the record with the server. Calls never reject: they resolve to whether they got through. */
export class SyncService {
  private readonly state = observable<SyncActivity>("idle");
  private readonly inTurn = oneAtATime();
  private queuedRun: Promise<boolean> | undefined;
  private lastRun: { readonly local: LearnerRecord; readonly at: number } | undefined;

  constructor(
    private readonly record: RecordService,
    private readonly sessions: SessionService,
    private readonly online: Observable<boolean>,
    private readonly clock: Clock,
  ) {}

  get activity(): Observable<SyncActivity> {
    return this.state;
  }

  /** A whole exchange that starts after this call. Callers who wait for the same one share it. */
  run(): Promise<boolean> {
    this.queuedRun ??= this.inTurn(() => {
      this.queuedRun = undefined;
      return this.attempt((session) => this.exchange(session));
    });
    return this.queuedRun;
  }

  /** For a screen that has come into view: runs at most once a minute. */
  async runIfStale(): Promise<void> {
    const fresh =
      this.lastRun?.local === this.record.records.current &&
      Math.abs(this.clock.now() - this.lastRun.at) < FRESH_FOR_MS;
    if (!fresh && this.state.get() === "idle") await this.run();
  }

  /** Sends only what was done on this device, which costs no pull. */
  upload(): Promise<boolean> {
    return this.inTurn(() =>
      this.attempt(async (session) => {
        if (this.lastRun?.local !== session.local) return this.exchange(session);
        if (session.local.profile.get().edited.length > 0) await syncLearner(session);
        await uploadQueue(session);
      }),
    );
  }

  /** Runs a task while no sync does. */
  between(task: () => Promise<void>): Promise<void> {
    return this.inTurn(task);
  }

  private async exchange(session: Session): Promise<void> {
    const { user, local, remote } = session;
    // The Learner comes first: it tells of a reset, which decides what the rest may write.
    await syncLearner(session);
    await this.record.records.unshelve(user.uid, local);
    await pullEntitlement(session);
    if (this.lastRun?.local !== local) await retryRefused(session);
    await uploadQueue(session);
    await pullAttempts(session);
    await Promise.all([
      reconcileUsage(session),
      pullInto(session, local.threads, remote.threadsSince),
      pullInto(session, local.reports, remote.reportsSince),
    ]);
    await publishSummaries(session);
    await purgeAfterReset(session);
    this.lastRun = { local, at: this.clock.now() };
  }

  private async attempt(steps: (session: Session) => Promise<void>): Promise<boolean> {
    if (!this.online.get() || this.record.snapshot.get().status !== "ready") return false;
    this.state.set("running");
    try {
      const session = await this.sessions.open();
      await steps(session).catch(async (error: unknown) => {
        if (reasonOf(error) !== "refused" || !(await session.remote.isDeleted())) throw error;
        await this.sessions.finishDeletion(session);
      });
      this.state.set("idle");
      return true;
    } catch (error) {
      this.state.set(reasonOf(error) === "signed-out" ? "signed-out" : "failed");
      return false;
    }
  }
}
