import { chunk } from "es-toolkit/array";
import type { Attempt } from "../../domain/models/attempt";
import { CHUNK_SIZE, chunkSchema, pack } from "./chunk";
import type { Folder } from "./folder";

/** Attempts that wait outside any learner's record, unseen, until their owner signs in. */
export class AttemptShelf {
  constructor(
    private readonly folder: Folder,
    private readonly newId: () => string,
  ) {}

  async put(attempts: readonly Attempt[]): Promise<void> {
    for (const part of chunk(attempts, CHUNK_SIZE)) {
      await this.folder.write(this.newId(), pack(part));
    }
  }

  /** They leave the shelf only once `keep` has stored them. */
  async handOver(keep: (attempts: readonly Attempt[]) => Promise<void>): Promise<void> {
    const names = await this.folder.names();
    if (names.length === 0) return;
    const chunks = await Promise.all(names.map((name) => this.folder.read(name, chunkSchema)));
    await keep(chunks.flatMap((attempts) => attempts ?? []));
    if (!this.folder.disk.full.get()) await this.folder.remove(names);
  }
}
