import { difference, differenceBy, intersection, uniqBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import * as v from "valibot";
import {
  canApply,
  emptyFold,
  FOLD_VERSION,
  inFoldOrder,
  type FoldState,
} from "../../domain/learning/fold";
import type { Attempt } from "../../domain/models/attempt";
import type { CorruptionHandler, JsonStore } from "../storage/json-store";
import { CHUNK_SIZE, chunkSchema, encodeChunk, formatChunkName, parseChunkName } from "./chunk";
import { foldInSlices, forEachSlice } from "./time-slices";

const CHECKPOINT = "checkpoint";
const CHUNKS_PER_SLICE = 4;

const checkpointSchema = v.object({
  version: v.literal(FOLD_VERSION),
  resetCount: v.number(),
  /** The chunks whose attempts are folded into `state`. */
  chunkNames: v.array(v.string()),
  state: v.custom<FoldState>((state) =>
    Object.keys(emptyFold()).every((key) => key in Object(state)),
  ),
});

/** A part of the upload queue. */
export interface PendingUpload {
  readonly attempts: readonly Attempt[];
  /** Removes `attempts` from the queue. */
  markUploaded(): Promise<void>;
}

export function getAttemptId({ id }: Attempt): string {
  return id;
}

/**
 * The older attempts, in immutable chunks with unique names, so two tabs cannot overwrite each
 * other. A launch reads the checkpoint of their fold instead of the chunks.
 */
export class Archive {
  private readonly chunks: JsonStore;
  /** One marker for each chunk that is not uploaded yet, under the chunk's name. */
  private readonly pendingMarkers: JsonStore;

  constructor(
    private readonly store: JsonStore,
    private readonly newId: () => string,
    private readonly onCorrupt: CorruptionHandler,
  ) {
    this.chunks = store.getChild("chunks");
    this.pendingMarkers = store.getChild("pending");
  }

  /** Returns those of `attempts` that no chunk contains, reading only the chunks that could. */
  async findMissing(attempts: readonly Attempt[]): Promise<Attempt[]> {
    if (attempts.length === 0) return [];
    const minOrder = attempts.reduce((min, { order }) => Math.min(min, order), Infinity);
    const names = await this.chunks.listNames();
    const candidates = names.filter((name) => parseChunkName(name).maxOrder >= minOrder);
    return differenceBy(attempts, await this.readChunks(candidates), getAttemptId);
  }

  async addAttempts(attempts: readonly Attempt[], isUploaded: boolean): Promise<void> {
    await forEachSlice(attempts, CHUNK_SIZE, async (chunkAttempts) => {
      const name = formatChunkName(chunkAttempts, this.newId());
      if (!isUploaded) await this.pendingMarkers.write(name, true);
      await this.chunks.write(name, encodeChunk(chunkAttempts));
    });
  }

  async readAll(): Promise<Attempt[]> {
    return this.readChunks(await this.chunks.listNames());
  }

  async readPending(): Promise<Attempt[]> {
    return this.readChunks(await this.listPendingNames());
  }

  async countPending(): Promise<number> {
    return sumBy(await this.listPendingNames(), (name) => parseChunkName(name).attemptCount);
  }

  async getNextUpload(): Promise<PendingUpload | undefined> {
    const [name] = await this.listPendingNames();
    if (name === undefined) return undefined;
    return {
      attempts: await this.readChunks([name]),
      markUploaded: () => this.pendingMarkers.remove([name]),
    };
  }

  /** Reads only the chunks that the checkpoint lacks, unless one has an out-of-order attempt. */
  async loadFold(resetCount: number): Promise<FoldState> {
    const names = await this.chunks.listNames();
    if (names.length === 0) return emptyFold();
    const checkpoint = await this.store.read(CHECKPOINT, checkpointSchema);
    const isUsable =
      checkpoint?.resetCount === resetCount &&
      difference(checkpoint.chunkNames, names).length === 0;
    if (!isUsable) return this.rebuildCheckpoint(names, resetCount);

    const newNames = difference(names, checkpoint.chunkNames);
    if (newNames.length === 0) return checkpoint.state;
    const newAttempts = inFoldOrder(await this.readChunks(newNames), resetCount);
    if (newAttempts[0] && !canApply(checkpoint.state, newAttempts[0])) {
      return this.rebuildCheckpoint(names, resetCount);
    }
    const state = await foldInSlices(checkpoint.state, newAttempts);
    return this.saveCheckpoint(names, resetCount, state);
  }

  /** Also deletes the uploaded chunks whose attempts all predate the last reset. */
  private async rebuildCheckpoint(
    names: readonly string[],
    resetCount: number,
  ): Promise<FoldState> {
    const pendingNames = await this.pendingMarkers.listNames();
    const retained = new Map<string, Attempt[]>();
    await forEachSlice(names, CHUNKS_PER_SLICE, async (sliceNames) => {
      for (const name of sliceNames) {
        const attempts = await this.readChunks([name]);
        const isCurrent = attempts.some((attempt) => attempt.resetCount >= resetCount);
        if (isCurrent || pendingNames.includes(name)) retained.set(name, attempts);
        else await this.chunks.remove([name]);
      }
    });
    const attempts = uniqBy([...retained.values()].flat(), getAttemptId);
    const state = await foldInSlices(emptyFold(), inFoldOrder(attempts, resetCount));
    return this.saveCheckpoint([...retained.keys()], resetCount, state);
  }

  private async saveCheckpoint(
    chunkNames: readonly string[],
    resetCount: number,
    state: FoldState,
  ): Promise<FoldState> {
    await this.store.write(CHECKPOINT, { version: FOLD_VERSION, resetCount, chunkNames, state });
    return state;
  }

  private async listPendingNames(): Promise<string[]> {
    const names = await this.pendingMarkers.listNames();
    return names.length === 0 ? [] : intersection(names, await this.chunks.listNames());
  }

  /** Deduplicates, because two tabs can archive the same attempts. */
  private async readChunks(names: readonly string[]): Promise<Attempt[]> {
    const chunks = await this.chunks.readMany(names, chunkSchema, this.onCorrupt);
    return uniqBy(chunks.flat(), getAttemptId);
  }
}
