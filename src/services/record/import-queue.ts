import { chunk } from "es-toolkit/array";
import type { Attempt } from "../../domain/models/attempt";
import type { JsonStore } from "../storage/json-store";
import { CHUNK_SIZE, chunkSchema, encodeChunk } from "./chunk";
import type { LearnerRecord } from "./learner-record";

/** "own": the uid's upload queue at sign-out. "guest": a guest's attempts, to be added to it. */
const SOURCES = ["own", "guest"] as const;

type Source = (typeof SOURCES)[number];

/** Attempts stored outside any record, by uid, until that uid's record can import them. */
export class ImportQueue {
  constructor(
    private readonly store: JsonStore,
    private readonly newId: () => string,
  ) {}

  async addAttempts(uid: string, source: Source, attempts: readonly Attempt[]): Promise<void> {
    const store = this.store.getChild(uid).getChild(source);
    for (const chunkAttempts of chunk(attempts, CHUNK_SIZE)) {
      await store.write(this.newId(), encodeChunk(chunkAttempts));
    }
  }

  /** `record` must have the server's `resetCount`, because a guest's attempts are given it. */
  async importAttempts(uid: string, record: LearnerRecord): Promise<void> {
    const { resetCount } = record.profile.get();
    for (const source of SOURCES) {
      const store = this.store.getChild(uid).getChild(source);
      const names = await store.listNames();
      if (names.length === 0) continue;
      // A corrupt chunk has no other copy to restore, so it is only reported.
      const attempts = (await store.readMany(names, chunkSchema, () => undefined)).flat();
      await record.log.enqueueAttempts(
        source === "own" ? attempts : attempts.map((attempt) => ({ ...attempt, resetCount })),
      );
      if (store.isPersisted()) await store.remove(names);
    }
  }

  removeAttempts(uid: string): Promise<void> {
    return this.store.getChild(uid).clear();
  }
}
