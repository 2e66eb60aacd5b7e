import type { Attempt } from "../../domain/models/attempt";
import { FORMAT_VERSION } from "../../domain/models/learner";
import type { Device } from "../device";
import { oneAtATime } from "../one-at-a-time";
import { AttemptShelf } from "./attempt-shelf";
import { Disk } from "./disk";
import { Folder } from "./folder";
import { LearnerRecord } from "./learner-record";
import type { Profile } from "./profile";

/** "unsent": a learner's own, left at sign-out. "guest": a guest's, to be added to the account. */
type ShelfKind = "unsent" | "guest";

/**
 * The device holds one learner's record at a time, under a local id that counts up. The record with
 * the highest id is the current one, so changing learners takes effect with a single write.
 */
export class DeviceRecords {
  readonly disk: Disk;
  current: LearnerRecord;

  private readonly root: Folder;
  private readonly records: Folder;
  private readonly inTurn = oneAtATime();
  private localId = 0;

  constructor(
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {
    this.disk = new Disk(device.storage);
    this.root = new Folder(this.disk, `like-terms/${FORMAT_VERSION}/`);
    this.records = this.root.folder("records");
    this.current = this.recordAt(this.localId);
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const ids = new Set((await this.records.names()).map((name) => parseInt(name, 10) || 0));
      const localId = Math.max(this.localId, ...ids);
      await this.open(localId, localId === this.localId ? this.current : this.recordAt(localId));
      for (const id of ids) if (id < localId) await this.folderAt(id).destroy();
    });
  }

  /** Erases the current record and starts another. */
  replace(profile: Profile): Promise<void> {
    return this.inTurn(async () => {
      const localId = this.localId + 1;
      await this.folderAt(localId).write("profile", profile);
      await this.open(localId, this.recordAt(localId));
    });
  }

  shelve(uid: string, kind: ShelfKind, attempts: readonly Attempt[]): Promise<void> {
    return this.shelf(uid, kind).put(attempts);
  }

  /** Moves what was shelved for the uid into its record, which must know of the last reset. */
  async unshelve(uid: string, record: LearnerRecord): Promise<void> {
    await this.inTurn(async () => {
      if (record !== this.current) return;
      await this.shelf(uid, "unsent").handOver((attempts) => record.log.enqueue(attempts));
      await this.shelf(uid, "guest").handOver((attempts) => record.carryOver(attempts));
    });
  }

  clearShelves(uid: string): Promise<void> {
    return this.root.folder(`shelves/${uid}`).clear();
  }

  private async open(localId: number, record: LearnerRecord): Promise<void> {
    await record.load();
    const previousId = this.localId;
    this.localId = localId;
    this.current = record;
    this.onChange();
    if (previousId !== localId) await this.folderAt(previousId).destroy();
  }

  private recordAt(localId: number): LearnerRecord {
    const record = new LearnerRecord(this.folderAt(localId), this.device.newId);
    record.onChange(this.onChange);
    return record;
  }

  private folderAt(localId: number): Folder {
    return this.records.folder(String(localId));
  }

  private shelf(uid: string, kind: ShelfKind): AttemptShelf {
    return new AttemptShelf(this.root.folder(`shelves/${uid}/${kind}`), this.device.newId);
  }
}
