import { partition, uniqBy } from "es-toolkit/array";
import * as v from "valibot";
import {
  applyAttempt,
  canApply,
  compareAttempts,
  emptyFold,
  getNextOrder,
  inFoldOrder,
  type FoldState,
} from "../../domain/learning/fold";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";
import { createMutex } from "../mutex";
import { observable } from "../observable";
import type { JsonStore } from "../storage/json-store";
import { Archive, getAttemptId, type PendingUpload } from "./archive";
import { CHUNK_SIZE } from "./chunk";
import { cursorSchema, INITIAL_CURSOR, type Cursor } from "./cursor";
import { getAttempts, Journal, type JournalEntry } from "./journal";
import { foldInSlices } from "./time-slices";

/** Another device's attempts can interleave with this many without invalidating the checkpoint. */
const MIN_JOURNAL_SIZE = 40;
const CURSOR = "cursor";

export type NewAttempt = Omit<Attempt, "order" | "resetCount">;

type FetchAttempts = (cursor: Cursor) => Promise<{ attempts: readonly Attempt[]; cursor: Cursor }>;

/**
 * One learner's attempts, their fold and their upload queue. A new attempt is one write to the
 * journal, whose oldest entries move to the archive a chunk at a time.
 */
export class AttemptLog {
  readonly fold = observable(emptyFold());
  /** The length of the upload queue. */
  readonly pendingCount = observable(0);

  /** Serializes everything except appends, which must not wait for a long refold. */
  private readonly runExclusive = createMutex();
  /** Serializes appends with the steps that replace the journal's entries or the fold. */
  private readonly runWithAppendLock = createMutex();
  private readonly archive: Archive;
  private readonly journal: Journal;
  private archivedPendingCount = 0;
  private corruptionCount = 0;

  constructor(
    private readonly store: JsonStore,
    newId: () => string,
    private readonly getResetCount: () => number,
  ) {
    this.archive = new Archive(store, newId, () => this.handleCorruption());
    this.journal = new Journal(store.getChild("journal"), () => this.handleCorruption());
  }

  load(): Promise<void> {
    return this.runExclusive(() => this.reloadState());
  }

  /** Orders `newAttempt` after every known attempt, and stores `practiceCount` in the same write. */
  appendAttempt(newAttempt: NewAttempt, practiceCount?: number): Promise<Attempt> {
    return this.runWithAppendLock(async () => {
      const state = this.fold.get();
      const order = getNextOrder(state, newAttempt.at);
      const resetCount = this.getResetCount();
      const attempt = v.parse(attemptSchema, { ...newAttempt, order, resetCount });
      await this.journal.writeEntry({ attempt, isUploaded: false, practiceCount });
      this.fold.set(applyAttempt(state, attempt));
      this.updatePendingCount();
      // Archiving is not awaited. If it fails, the next append retries it.
      if (this.getOverflowCount() > 0) this.load().catch(() => undefined);
      return attempt;
    });
  }

  /** Adds existing attempts to the upload queue, skipping those whose id is known. */
  enqueueAttempts(attempts: readonly Attempt[]): Promise<void> {
    return this.runExclusive(() => this.mergeAttempts(attempts, false));
  }

  /** Merges the result of `fetchAttempts`, and stores its cursor once the attempts are persisted. */
  async pullAttempts(fetchAttempts: FetchAttempts): Promise<void> {
    const initialCorruptionCount = this.corruptionCount;
    const isIntact = (): boolean => this.corruptionCount === initialCorruptionCount;
    const storedCursor = await this.store.read(CURSOR, cursorSchema);
    const { attempts, cursor } = await fetchAttempts(storedCursor ?? INITIAL_CURSOR);
    await this.runExclusive(async () => {
      await this.mergeAttempts(attempts, true);
      if (isIntact() && this.store.isPersisted()) await this.store.write(CURSOR, cursor);
    });
    if (!isIntact()) await this.pullAttempts(fetchAttempts);
  }

  getNextUpload(): Promise<PendingUpload | undefined> {
    return this.runExclusive(async () => {
      const upload = (await this.archive.getNextUpload()) ?? this.journal.getNextUpload();
      return upload && { ...upload, markUploaded: () => this.completeUpload(upload) };
    });
  }

  findLastCountedEntry(): JournalEntry | undefined {
    return this.journal
      .listEntries()
      .filter(({ practiceCount }) => practiceCount !== undefined)
      .pop();
  }

  readAll(): Promise<Attempt[]> {
    return this.runExclusive(() => this.collectAttempts());
  }

  readPending(): Promise<Attempt[]> {
    return this.runExclusive(async () => [
      ...(await this.archive.readPending()),
      ...this.journal.listPending(),
    ]);
  }

  /** Keeps the cursor, so that the next pull does not download the cleared attempts. */
  clear(): Promise<void> {
    return this.runExclusive(async () => {
      const cursor = await this.store.read(CURSOR, cursorSchema);
      await this.runWithAppendLock(() => this.store.clear());
      if (cursor) await this.store.write(CURSOR, cursor);
      await this.reloadState();
    });
  }

  private completeUpload(upload: PendingUpload): Promise<void> {
    return this.runExclusive(async () => {
      await upload.markUploaded();
      this.archivedPendingCount = await this.countArchivedPending();
      this.updatePendingCount();
    });
  }

  private async mergeAttempts(attempts: readonly Attempt[], isUploaded: boolean): Promise<void> {
    const missing = await this.archive.findMissing(
      uniqBy(attempts, getAttemptId).filter((attempt) => !this.journal.hasAttempt(attempt)),
    );
    if (missing.length === 0) return;

    missing.sort(compareAttempts);
    const archiveCount = missing.length >= CHUNK_SIZE ? missing.length - MIN_JOURNAL_SIZE : 0;
    await this.archive.addAttempts(missing.slice(0, archiveCount), isUploaded);
    for (const attempt of missing.slice(archiveCount)) {
      await this.journal.writeEntry({ attempt, isUploaded });
    }
    await this.reloadState();
  }

  private async reloadState(): Promise<void> {
    const resetCount = this.getResetCount();
    await this.runWithAppendLock(() => this.journal.load(resetCount));
    let archivedFold = await this.archive.loadFold(resetCount);
    const entries = this.journal.listEntries();
    const lateCount = entries.filter(({ attempt }) => !canApply(archivedFold, attempt)).length;
    const archiveCount = Math.max(lateCount, this.getOverflowCount());
    if (archiveCount > 0 && this.store.isPersisted()) {
      await this.archiveEntries(entries.slice(0, archiveCount));
      archivedFold = await this.archive.loadFold(resetCount);
    }
    this.archivedPendingCount = await this.countArchivedPending();
    await this.runWithAppendLock(async () => {
      this.fold.set(await this.applyJournal(archivedFold, resetCount));
    });
    this.updatePendingCount();
  }

  private async applyJournal(archivedFold: FoldState, resetCount: number): Promise<FoldState> {
    const attempts = inFoldOrder(getAttempts(this.journal.listEntries()), resetCount);
    // An out-of-order attempt is normally archived by now, but not while the storage is full.
    if (attempts[0] && !canApply(archivedFold, attempts[0])) {
      return foldInSlices(emptyFold(), inFoldOrder(await this.collectAttempts(), resetCount));
    }
    return attempts.reduce(applyAttempt, archivedFold);
  }

  /** Idempotent: after a kill between the copy and the removal, only the removal is repeated. */
  private async archiveEntries(entries: readonly JournalEntry[]): Promise<void> {
    const [uploaded, pending] = partition(entries, ({ isUploaded }) => isUploaded);
    await this.archive.addAttempts(await this.archive.findMissing(getAttempts(uploaded)), true);
    await this.archive.addAttempts(await this.archive.findMissing(getAttempts(pending)), false);
    if (this.store.isPersisted()) await this.journal.removeAttempts(getAttempts(entries));
  }

  private async collectAttempts(): Promise<Attempt[]> {
    const archived = await this.archive.readAll();
    return uniqBy([...archived, ...getAttempts(this.journal.listEntries())], getAttemptId);
  }

  /** Removes the cursor, so that the next pull fetches every attempt again. */
  private handleCorruption(): Promise<void> {
    this.corruptionCount++;
    return this.store.remove([CURSOR]);
  }

  private getOverflowCount(): number {
    const excessCount = this.journal.size - MIN_JOURNAL_SIZE;
    return excessCount >= CHUNK_SIZE && this.store.isPersisted() ? excessCount : 0;
  }

  private async countArchivedPending(): Promise<number> {
    if (this.store.isPersisted()) return this.archive.countPending();
    // If the storage filled during `archiveEntries`, the journal has these attempts too.
    const attempts = await this.archive.readPending();
    return attempts.filter((attempt) => !this.journal.hasAttempt(attempt)).length;
  }

  private updatePendingCount(): void {
    this.pendingCount.set(this.archivedPendingCount + this.journal.listPending().length);
  }
}
