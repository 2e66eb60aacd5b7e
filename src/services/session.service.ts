import { NEW_LEARNER } from "../domain/models/learner";
import { BackendError, type Backend, type RemoteRecord, type User } from "./backend";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { oneAtATime } from "./one-at-a-time";
import type { RecordService } from "./record.service";
import type { LearnerRecord } from "./record/learner-record";
import { NEW_PROFILE, type Profile } from "./record/profile";

/** A record on the device, paired with the same learner's record on the server. */
export interface Session {
  readonly user: User;
  readonly local: LearnerRecord;
  readonly remote: RemoteRecord;
  readonly backend: Backend;
  readonly clock: Clock;
  readonly timezone: string;
}

/** What a guest brings to an account, beside attempts. */
function guestChoices({ learner, usage }: Profile): Partial<Profile> {
  const fields = ["gradeLevel", "startChapter", "exam"] as const;
  return {
    learner,
    edited: fields.filter((field) => learner[field] !== NEW_LEARNER[field]),
    usage: usage.map((day) => ({ ...day, tutorAsks: 0, syncedCount: 0 })),
  };
}

/** Keeps the record on the device and the signed-in user in step. */
export class SessionService {
  private readonly inTurn = oneAtATime();
  private backend: Backend | undefined;

  constructor(
    private readonly record: RecordService,
    private readonly device: Device,
    private readonly clock: Clock,
    private readonly loadBackend: () => Promise<Backend>,
  ) {}

  /** Signs in as a guest if need be. Rejects as "signed-out" when a password is needed. */
  open(): Promise<Session> {
    return this.changeUser(async (backend) => {
      const user = await this.identify(backend);
      return {
        user,
        local: this.record.records.current,
        remote: backend.recordOf(user.uid),
        backend,
        clock: this.clock,
        timezone: this.device.timezone(),
      };
    });
  }

  /** Runs a task that may change who is signed in. No session opens in the middle of it. */
  changeUser<T>(task: (backend: Backend) => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      this.backend ??= await this.loadBackend().catch((cause: unknown) => {
        throw new BackendError("unreachable", { cause });
      });
      return task(this.backend);
    });
  }

  /**
   * Gives the device to another user, or to nobody. An account's unsent attempts are shelved until
   * it returns; a guest's attempts go to the new user, or are dropped.
   */
  async handDeviceTo(next: User | null, keepGuestProgress = false): Promise<void> {
    const { records } = this.record;
    const { profile, log, refused } = records.current;
    const { user, settings } = profile.get();
    if (next && next.uid === user?.uid) return records.current.patchProfile({ user: next });

    const bringsGuest = next && keepGuestProgress && !user?.email;
    if (bringsGuest) await records.shelve(next.uid, "guest", await log.all());
    if (user?.email) {
      await records.shelve(user.uid, "unsent", [...(await log.allUnsent()), ...refused.get()]);
    }
    await records.replace({
      ...NEW_PROFILE,
      ...(bringsGuest ? guestChoices(profile.get()) : {}),
      user: next,
      settings: { ...settings, hasStarted: Boolean(next && (next.email || settings.hasStarted)) },
    });
  }

  /** Once the server's records are gone, removes the Auth user and the device's record. */
  async finishDeletion({ local }: Session): Promise<void> {
    await local.patchProfile({ deleted: true });
    await this.changeUser((backend) => this.eraseIfDeleted(backend));
  }

  private async eraseIfDeleted({ auth }: Backend): Promise<void> {
    const { records } = this.record;
    const { deleted, user } = records.current.profile.get();
    if (!deleted || !user) return;
    // If Auth will not delete the user now, the server's schedule does.
    await auth.deleteUser().catch(() => auth.signOut());
    await records.clearShelves(user.uid);
    await records.replace(NEW_PROFILE);
  }

  private async identify(backend: Backend): Promise<User> {
    const { records } = this.record;
    await this.eraseIfDeleted(backend);
    const signedIn = await backend.auth.currentUser();
    const owner = records.current.profile.get().user;
    if (owner?.email && !signedIn?.email) throw new BackendError("signed-out");

    const user = signedIn ?? (await backend.auth.signInAsGuest());
    if (!owner || owner.uid === user.uid) {
      if (owner?.email !== user.email) await records.current.patchProfile({ user });
      return user;
    }
    // A sign-in was cut short, or Auth has lost a guest: either way the work goes along.
    await this.handDeviceTo(user, true);
    if (!user.email) await records.unshelve(user.uid, records.current);
    return user;
  }
}
