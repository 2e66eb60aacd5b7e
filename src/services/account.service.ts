import { delay } from "es-toolkit/promise";
import { dayOf } from "../domain/learning/days";
import type { Credentials } from "../domain/models/credentials";
import type { RecordService } from "./record.service";
import type { SessionService } from "./session.service";
import type { SyncService } from "./sync.service";
import { syncLearner } from "./sync/learner";
import { noteReportNeeded } from "./sync/upload";

/** Removing a long history takes the server a while. */
const DELETION_TIMEOUT_MS = 120_000;
const FIRST_PULL_WAIT_MS = 5_000;

/** What a learner can do with the account. A call that rejects has lost nothing. */
export class AccountService {
  constructor(
    private readonly record: RecordService,
    private readonly sessions: SessionService,
    private readonly sync: SyncService,
  ) {}

  /** Turns the guest into an account with the same uid and data. */
  async link(credentials: Credentials): Promise<void> {
    await this.sessions.open();
    await this.sessions.changeUser(async ({ auth }) =>
      this.sessions.handDeviceTo(await auth.link(credentials)),
    );
    void this.sync.run();
  }

  async signIn(credentials: Credentials, keepGuestProgress: boolean): Promise<void> {
    await this.sessions.changeUser(async ({ auth }) =>
      this.sessions.handDeviceTo(await auth.signIn(credentials), keepGuestProgress),
    );
    // An empty Home would look like lost progress, so the first pull is given a moment.
    await Promise.race([this.sync.run(), delay(FIRST_PULL_WAIT_MS)]);
  }

  /** Works offline. A guest has no way back in, so only an account can sign out. */
  async signOut(): Promise<void> {
    if (!this.record.snapshot.get().user?.email) return;
    await this.sessions.changeUser(async ({ auth }) => {
      await auth.signOut();
      await this.sessions.handDeviceTo(null);
    });
    void this.sync.run();
  }

  sendPasswordReset(email: string): Promise<void> {
    return this.sessions.changeUser(({ auth }) => auth.sendPasswordReset(email));
  }

  /** Needs a connection once the server knows the learner. */
  async resetProgress(): Promise<void> {
    const { current } = this.record.records;
    if (!current.profile.get().user) return current.clearProgress();
    await this.sync.between(async () => {
      const session = await this.sessions.open();
      await syncLearner(session);
      await noteReportNeeded(session, [dayOf(session.clock.now())]);
      await session.remote.reset();
      await session.local.clearProgress();
    });
    await this.sync.run();
  }

  /** An account needs its password; a guest has none. */
  async deleteAccount(password = ""): Promise<void> {
    const session = await this.sessions.open();
    const { backend, user } = session;
    if (user.email) await backend.auth.confirmPassword({ email: user.email, password });
    await backend.call("deleteLearner", undefined, DELETION_TIMEOUT_MS);
    await this.sessions.finishDeletion(session);
  }

  /** Calls a Cloud Function as the learner. */
  async callFunction(name: string, data?: unknown, timeoutMs?: number): Promise<unknown> {
    const { backend } = await this.sessions.open();
    return backend.call(name, data, timeoutMs);
  }
}
