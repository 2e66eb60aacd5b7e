import { isEqual } from "es-toolkit/predicate";
import {
  BackendError,
  getFailureReason,
  type AuthBackend,
  type Backend,
  type RemoteRecord,
  type User,
} from "./backend";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { createMutex } from "./mutex";
import type { DeviceRecords } from "./record/device-records";
import type { LearnerRecord } from "./record/learner-record";

/** One learner's local record and remote record. */
export interface Session {
  readonly user: User;
  readonly local: LearnerRecord;
  readonly remote: RemoteRecord;
  readonly backend: Backend;
  readonly clock: Clock;
  readonly timezone: string;
}

/** Keeps the owner of the local record equal to the signed-in Auth user. */
export class SessionService {
  private readonly runExclusive = createMutex();
  private backend: Backend | undefined;

  constructor(
    private readonly records: DeviceRecords,
    private readonly device: Device,
    private readonly clock: Clock,
    private readonly loadBackend: () => Promise<Backend>,
  ) {}

  /** Signs in as a guest if necessary. Rejects with "signed-out" if a password is required. */
  openSession(): Promise<Session> {
    return this.runWithAuthLock(async (backend) => {
      const user = await this.resolveUser(backend.auth);
      return {
        user,
        local: this.records.current,
        remote: backend.getRecord(user.uid),
        backend,
        clock: this.clock,
        timezone: this.device.timezone(),
      };
    });
  }

  /** No session opens while `task` runs, so it may change the signed-in user. */
  runWithAuthLock<T>(task: (backend: Backend) => Promise<T>): Promise<T> {
    return this.runExclusive(async () => {
      this.backend ??= await this.loadBackend().catch((cause: unknown) => {
        throw new BackendError("unreachable", { cause });
      });
      return task(this.backend);
    });
  }

  /**
   * The SDK judges an ID token's expiry by the device's clock, so after the clock moves back it
   * keeps sending an expired token. Never rejects.
   */
  async refreshTokenIfDenied(error: unknown): Promise<void> {
    const reason = getFailureReason(error);
    if (reason !== "refused" && reason !== "signed-out") return;
    await this.runWithAuthLock(({ auth }) => auth.refreshToken()).catch(() => undefined);
  }

  /** Removes the local record and the Auth user of a `uid` whose server records are deleted. */
  finishDeletion(uid: string): Promise<void> {
    return this.runWithAuthLock(async ({ auth }) => {
      await this.records.eraseUser(uid);
      await this.removeDeletedUser(auth);
    });
  }

  private async removeDeletedUser(auth: AuthBackend): Promise<void> {
    const { deletedUid } = this.records.current.profile.get();
    if ((await auth.getCurrentUser())?.uid !== deletedUid) return;
    // If this fails, the scheduled function deletes the Auth user.
    await auth.deleteUser().catch(() => auth.signOut());
  }

  private async resolveUser(auth: AuthBackend): Promise<User> {
    await this.removeDeletedUser(auth);
    const authUser = await auth.getCurrentUser();
    const { user: owner, isDeletionRequested } = this.records.current.profile.get();
    if (owner && isDeletionRequested && !authUser) {
      // The scheduled function finished a deletion whose response this device never received.
      await this.records.eraseUser(owner.uid);
      return this.resolveUser(auth);
    }
    if (owner?.email && !authUser?.email) throw new BackendError("signed-out");

    const user = authUser ?? (await auth.signInAsGuest());
    if (!owner) await this.records.current.patchProfile({ user });
    // They differ after an interrupted link or sign-in, or when Auth no longer has the guest.
    else if (!isEqual(owner, user)) await this.records.setOwner(user);
    return user;
  }
}
