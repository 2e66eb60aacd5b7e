import { partition } from "es-toolkit/array";
import * as v from "valibot";
import { compareAttempts } from "../../domain/learning/fold";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";
import type { CorruptionHandler, JsonStore } from "../storage/json-store";
import { getAttemptId, type PendingUpload } from "./archive";

const entrySchema = v.object({
  attempt: attemptSchema,
  isUploaded: v.boolean(),
  /** On a graded attempt from this device: the day's count, including this attempt. */
  practiceCount: v.optional(v.number()),
});

export type JournalEntry = Readonly<v.InferOutput<typeof entrySchema>>;

export function getAttempts(entries: readonly JournalEntry[]): Attempt[] {
  return entries.map(({ attempt }) => attempt);
}

/** The most recent attempts, held in memory and stored under one key each. */
export class Journal {
  private entriesById = new Map<string, JournalEntry>();

  constructor(
    private readonly store: JsonStore,
    private readonly onCorrupt: CorruptionHandler,
  ) {}

  get size(): number {
    return this.entriesById.size;
  }

  /** Also deletes the uploaded attempts that predate the last reset. */
  async load(resetCount: number): Promise<void> {
    const names = await this.store.listNames();
    const [obsolete, retained] = partition(
      await this.store.readMany(names, entrySchema, this.onCorrupt),
      ({ attempt, isUploaded }) => isUploaded && attempt.resetCount < resetCount,
    );
    this.entriesById = new Map(retained.map((entry) => [entry.attempt.id, entry]));
    await this.removeAttempts(getAttempts(obsolete));
  }

  hasAttempt({ id }: Attempt): boolean {
    return this.entriesById.has(id);
  }

  /** In fold order. */
  listEntries(): JournalEntry[] {
    return [...this.entriesById.values()].sort((a, b) => compareAttempts(a.attempt, b.attempt));
  }

  listPending(): Attempt[] {
    return getAttempts([...this.entriesById.values()].filter(({ isUploaded }) => !isUploaded));
  }

  getNextUpload(): PendingUpload | undefined {
    const attempts = this.listPending();
    if (attempts.length === 0) return undefined;
    return { attempts, markUploaded: () => this.markUploaded(attempts) };
  }

  async writeEntry(entry: JournalEntry): Promise<void> {
    await this.store.write(entry.attempt.id, entry);
    this.entriesById.set(entry.attempt.id, entry);
  }

  async removeAttempts(attempts: readonly Attempt[]): Promise<void> {
    await this.store.remove(attempts.map(getAttemptId));
    attempts.forEach(({ id }) => this.entriesById.delete(id));
  }

  /** An attempt that was archived during its upload stays queued there, and is uploaded again. */
  private async markUploaded(attempts: readonly Attempt[]): Promise<void> {
    for (const { id } of attempts) {
      const entry = this.entriesById.get(id);
      if (entry) await this.writeEntry({ ...entry, isUploaded: true });
    }
  }
}
