import { dayOf } from "../domain/learning/days";
import type { Credentials } from "../domain/models/credentials";
import type { DeviceRecords } from "./record/device-records";
import type { SessionService } from "./session.service";
import type { SyncService } from "./sync.service";
import { syncLearner } from "./sync/learner";
import { markReportRequired } from "./sync/report-request";

const DELETION_TIMEOUT_MS = 120_000;
const SYNC_TIMEOUT_MS = 5_000;

/** The account operations. A call that rejects leaves the local record intact. */
export class AccountService {
  constructor(
    private readonly records: DeviceRecords,
    private readonly sessions: SessionService,
    private readonly sync: SyncService,
  ) {}

  /** Turns the guest into an account with the same uid and data. */
  async link(credentials: Credentials): Promise<void> {
    await this.sessions.openSession();
    await this.sessions.runWithAuthLock(async ({ auth }) =>
      this.records.setOwner(await auth.link(credentials)),
    );
    void this.sync.run();
  }

  async signIn(credentials: Credentials, keepGuestProgress: boolean): Promise<void> {
    await this.sessions.runWithAuthLock(async ({ auth }) => {
      await this.records.current.patchProfile({ keepProgressOnSignIn: keepGuestProgress });
      await this.records.setOwner(await auth.signIn(credentials));
    });
    // Before the first sync Home is empty, which looks like lost progress.
    await this.waitForSync();
  }

  /** Works offline. Does nothing for a guest, who could not sign in again. */
  async signOut(): Promise<void> {
    if (!this.records.current.profile.get().user?.email) return;
    // Of the unsynced changes, only attempts are kept after a sign-out.
    await this.waitForSync();
    await this.sessions.runWithAuthLock(async ({ auth }) => {
      await auth.signOut();
      await this.records.setOwner(null);
    });
    void this.sync.run();
  }

  sendPasswordReset(email: string): Promise<void> {
    return this.sessions.runWithAuthLock(({ auth }) => auth.sendPasswordReset(email));
  }

  /** Requires a connection once the record has a uid. */
  async resetProgress(): Promise<void> {
    const { user, resetCount } = this.records.current.profile.get();
    if (!user) return this.records.current.clearProgress(resetCount);
    await this.sync.runExclusive(async () => {
      const session = await this.sessions.openSession();
      const { local, remote, clock } = session;
      await syncLearner(session);
      // A guest's attempts that were imported after the reset would survive it.
      await this.records.importAttempts(local);
      const nextResetCount = local.profile.get().resetCount + 1;
      await markReportRequired(session, [dayOf(clock.now())]);
      await remote.resetProgress();
      await local.clearProgress(nextResetCount);
    });
    // Not awaited: purging a long history takes many requests.
    void this.sync.run();
  }

  /** Requires a connection once the record has a uid. `password` is ignored for a guest. */
  async deleteAccount(password = ""): Promise<void> {
    await this.sync.runExclusive(async () => {
      const authUser = await this.sessions.runWithAuthLock(({ auth }) => auth.getCurrentUser());
      if (!authUser && !this.records.current.profile.get().user) return this.records.setOwner(null);
      const { backend, local, user } = await this.sessions.openSession();
      if (user.email) await backend.auth.confirmPassword({ email: user.email, password });
      await local.patchProfile({ isDeletionRequested: true });
      await backend.callFunction("deleteLearner", undefined, DELETION_TIMEOUT_MS);
      await this.sessions.finishDeletion(user.uid);
    });
  }

  /** Calls a Cloud Function as the learner. */
  async callFunction(name: string, data?: unknown, timeoutMs?: number): Promise<unknown> {
    const { backend } = await this.sessions.openSession();
    try {
      return await backend.callFunction(name, data, timeoutMs);
    } catch (error) {
      await this.sessions.refreshTokenIfDenied(error);
      throw error;
    }
  }

  /** Resolves when a full sync ends, or after `SYNC_TIMEOUT_MS`. The sync itself continues. */
  private waitForSync(): Promise<unknown> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
      void this.sync
        .run()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
  }
}
