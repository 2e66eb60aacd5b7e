import * as v from "valibot";
import type { Attempt } from "../../domain/models/attempt";
import { FORMAT_VERSION } from "../../domain/models/learner";
import type { User } from "../backend";
import type { Device } from "../device";
import { createMutex } from "../mutex";
import { BufferedStorage } from "../storage/buffered-storage";
import { JsonStore } from "../storage/json-store";
import type { NewAttempt } from "./attempt-log";
import { ImportQueue } from "./import-queue";
import { LearnerRecord } from "./learner-record";
import { createNextProfile, mergeGuestProfile, NEW_PROFILE, type Profile } from "./profile";

const FORMAT_VERSION_KEY = "format-version";

/**
 * The device holds one learner's record at a time, under an incrementing local id. The record with
 * the highest id is the current one, so a change of owner takes effect with a single write.
 */
export class DeviceRecords {
  readonly storage: BufferedStorage;
  current: LearnerRecord;

  private readonly runExclusive = createMutex();
  private readonly rootStore: JsonStore;
  private readonly recordsStore: JsonStore;
  private readonly importQueue: ImportQueue;
  private localId = 0;

  constructor(
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {
    this.storage = new BufferedStorage(device.storage);
    this.rootStore = new JsonStore(this.storage, "like-terms/");
    this.recordsStore = this.rootStore.getChild("records");
    this.importQueue = new ImportQueue(this.rootStore.getChild("imports"), device.newId);
    this.current = this.createRecord(this.localId);
  }

  load(): Promise<void> {
    return this.runExclusive(async () => {
      await this.checkFormatVersion();
      const names = await this.recordsStore.listNames();
      const storedIds = new Set(names.map((name) => parseInt(name, 10) || 0));
      const localId = Math.max(this.localId, ...storedIds);
      const record = localId === this.localId ? this.current : this.createRecord(localId);
      await record.load();
      await this.setCurrent(localId, record);
      for (const id of storedIds) if (id < localId) await this.getRecordStore(id).destroy();
    });
  }

  /** Holds the mutex, so that the attempt cannot go to a record that is being replaced. */
  appendAttempt(newAttempt: NewAttempt): Promise<Attempt> {
    return this.runExclusive(() => this.current.appendAttempt(newAttempt));
  }

  /**
   * Makes `nextUser`, or nobody, the owner. An account's upload queue is kept for its next sign-in.
   * A guest's attempts and drafts go to `nextUser`, unless the guest chose to discard them.
   */
  setOwner(nextUser: User | null): Promise<void> {
    return this.runExclusive(async () => {
      const { log, rejectedAttempts, drafts } = this.current;
      const profile = this.current.profile.get();
      const { user, keepProgressOnSignIn } = profile;
      if (nextUser && nextUser.uid === user?.uid) {
        return this.current.patchProfile({ user: nextUser });
      }

      // Another tab may have added attempts since the last load.
      await log.load();
      const nextProfile = createNextProfile(profile, nextUser);
      if (user?.email) {
        const pending = [...(await log.readPending()), ...rejectedAttempts.get()];
        await this.importQueue.addAttempts(user.uid, "own", pending);
      } else if (nextUser && (keepProgressOnSignIn || !nextUser.email)) {
        await this.importQueue.addAttempts(nextUser.uid, "guest", await log.readAll());
        return this.replaceRecord(mergeGuestProfile(nextProfile, profile), drafts);
      }
      await this.replaceRecord(nextProfile);
    });
  }

  /** Moves the attempts that `setOwner` kept for the owner of `record` into it. */
  importAttempts(record: LearnerRecord): Promise<void> {
    return this.runExclusive(async () => {
      const { user } = record.profile.get();
      if (user && record === this.current) await this.importQueue.importAttempts(user.uid, record);
    });
  }

  /** Removes everything that the device stores for `uid`. */
  eraseUser(uid: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.importQueue.removeAttempts(uid);
      if (this.current.profile.get().user?.uid !== uid) return;
      await this.replaceRecord({ ...NEW_PROFILE, deletedUid: uid });
    });
  }

  /** Rejects on another format, whose values would otherwise be treated as corrupt. */
  private async checkFormatVersion(): Promise<void> {
    const version = await this.rootStore.read(FORMAT_VERSION_KEY, v.number());
    if (version === undefined) return this.rootStore.write(FORMAT_VERSION_KEY, FORMAT_VERSION);
    if (version !== FORMAT_VERSION) {
      throw new Error(`Stored format version is ${version}; expected ${FORMAT_VERSION}.`);
    }
  }

  private async replaceRecord(profile: Profile, drafts?: JsonStore): Promise<void> {
    const localId = this.localId + 1;
    await this.getRecordStore(localId).write("profile", profile);
    const record = this.createRecord(localId);
    await drafts?.copyTo(record.drafts);
    await record.load();
    // A new guest has no resets, so its import need not wait for a sync.
    const { user } = profile;
    if (user && !user.email) await this.importQueue.importAttempts(user.uid, record);
    await this.setCurrent(localId, record);
  }

  private async setCurrent(localId: number, record: LearnerRecord): Promise<void> {
    const previousId = this.localId;
    this.localId = localId;
    this.current = record;
    this.onChange();
    if (previousId !== localId) await this.getRecordStore(previousId).destroy();
  }

  private createRecord(localId: number): LearnerRecord {
    const record = new LearnerRecord(this.getRecordStore(localId), this.device.newId);
    record.subscribe(this.onChange);
    return record;
  }

  private getRecordStore(localId: number): JsonStore {
    return this.recordsStore.getChild(String(localId));
  }
}
