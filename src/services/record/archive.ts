import { chunk, difference, intersection, uniqBy } from "es-toolkit/array";
import * as v from "valibot";
import {
  applyAttempt,
  canApply,
  emptyFold,
  FOLD_VERSION,
  foldAttempts,
  inFoldOrder,
  type FoldState,
} from "../../domain/learning/fold";
import type { Attempt } from "../../domain/models/attempt";
import { CHUNK_SIZE, chunkSchema, pack } from "./chunk";
import type { Folder } from "./folder";

const CHECKPOINT = "checkpoint";

const checkpointSchema = v.object({
  version: v.literal(FOLD_VERSION),
  resetCount: v.number(),
  /** The names of the chunks that `state` is the fold of. */
  chunks: v.array(v.string()),
  state: v.custom<FoldState>((state) =>
    Object.keys(emptyFold()).every((key) => key in Object(state)),
  ),
});

/** Queued attempts, and the way to take them off the queue. */
export interface Parcel {
  readonly attempts: readonly Attempt[];
  markSent(): Promise<void>;
}

/**
 * The older attempts, in chunks that are written once under a name of their own, so two tabs cannot
 * overwrite each other. A checkpoint of their fold spares a launch from reading them.
 */
export class Archive {
  private readonly chunks: Folder;
  /** An entry for each chunk that has yet to be uploaded, under the same name. */
  private readonly unsent: Folder;

  constructor(
    private readonly folder: Folder,
    private readonly newId: () => string,
    private readonly recover: () => Promise<void>,
  ) {
    this.chunks = folder.folder("chunks");
    this.unsent = folder.folder("unsent");
  }

  async add(attempts: readonly Attempt[], sent: boolean): Promise<void> {
    for (const part of chunk(attempts, CHUNK_SIZE)) {
      // With its size in its name, the queue can be counted without being read.
      const name = `${part.length}-${this.newId()}`;
      if (!sent) await this.unsent.write(name, true);
      await this.chunks.write(name, pack(part));
    }
  }

  async all(): Promise<Attempt[]> {
    return this.read(await this.chunks.names());
  }

  async allUnsent(): Promise<Attempt[]> {
    return this.read(await this.unsentNames());
  }

  async countUnsent(): Promise<number> {
    return (await this.unsentNames()).reduce((count, name) => count + parseInt(name, 10), 0);
  }

  async nextUnsent(): Promise<Parcel | undefined> {
    const [name] = await this.unsentNames();
    if (name === undefined) return undefined;
    return { attempts: await this.read([name]), markSent: () => this.unsent.remove([name]) };
  }

  /** Reads only the chunks that the checkpoint lacks, unless one of them holds a late attempt. */
  async fold(resetCount: number): Promise<FoldState> {
    const names = await this.chunks.names();
    if (names.length === 0) return emptyFold();
    const checkpoint = await this.folder.read(CHECKPOINT, checkpointSchema);
    if (checkpoint?.resetCount !== resetCount || difference(checkpoint.chunks, names).length > 0) {
      return this.refold(names, resetCount);
    }

    const newNames = difference(names, checkpoint.chunks);
    if (newNames.length === 0) return checkpoint.state;
    const added = inFoldOrder(await this.read(newNames), resetCount);
    if (added[0] && !canApply(checkpoint.state, added[0])) return this.refold(names, resetCount);
    return this.saveCheckpoint(names, resetCount, added.reduce(applyAttempt, checkpoint.state));
  }

  /** Having to read every chunk, this also drops those that a reset has left with nothing to add. */
  private async refold(names: readonly string[], resetCount: number): Promise<FoldState> {
    const unsent = await this.unsent.names();
    const kept = new Map<string, Attempt[]>();
    for (const name of names) {
      const attempts = await this.read([name]);
      const counts = attempts.some((attempt) => attempt.resetCount >= resetCount);
      if (counts || unsent.includes(name)) kept.set(name, attempts);
      else await this.chunks.remove([name]);
    }
    const state = foldAttempts(distinct([...kept.values()].flat()), resetCount);
    return this.saveCheckpoint([...kept.keys()], resetCount, state);
  }

  private async saveCheckpoint(
    chunks: readonly string[],
    resetCount: number,
    state: FoldState,
  ): Promise<FoldState> {
    await this.folder.write(CHECKPOINT, { version: FOLD_VERSION, resetCount, chunks, state });
    return state;
  }

  private async unsentNames(): Promise<string[]> {
    const names = await this.unsent.names();
    return names.length === 0 ? [] : intersection(names, await this.chunks.names());
  }

  private async read(names: readonly string[]): Promise<Attempt[]> {
    const reads = names.map((name) => this.chunks.read(name, chunkSchema, this.recover));
    return distinct((await Promise.all(reads)).flatMap((attempts) => attempts ?? []));
  }
}

/** A kill in the middle of a move leaves an attempt in two places. */
export function distinct(attempts: readonly Attempt[]): Attempt[] {
  return uniqBy(attempts, (attempt) => attempt.id);
}
