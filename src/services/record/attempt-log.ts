import { differenceBy, partition } from "es-toolkit/array";
import * as v from "valibot";
import {
  applyAttempt,
  canApply,
  compareAttempts,
  emptyFold,
  foldAttempts,
  inFoldOrder,
  type FoldState,
} from "../../domain/learning/fold";
import { attemptSchema, type Attempt } from "../../domain/models/attempt";
import { observable } from "../observable";
import { oneAtATime } from "../one-at-a-time";
import { Archive, distinct, type Parcel } from "./archive";
import { CHUNK_SIZE } from "./chunk";
import { cursorSchema, FROM_THE_START, type Cursor } from "./cursor";
import type { Folder } from "./folder";

/** So many stay out of the archive, where another device's attempts can fall among them cheaply. */
const RECENT_KEPT = 40;
const CURSOR = "cursor";

const entrySchema = v.object({ attempt: attemptSchema, sent: v.boolean() });

type Entry = v.InferOutput<typeof entrySchema>;

const attemptsOf = (entries: readonly Entry[]): Attempt[] => entries.map(({ attempt }) => attempt);
const idOf = (attempt: Attempt): string => attempt.id;

/**
 * Every attempt of one learner, their fold, and the queue of those not yet uploaded. A new attempt
 * is one write under its own key; only the recent ones are held in memory.
 */
export class AttemptLog {
  readonly fold = observable(emptyFold());
  readonly waiting = observable(0);

  private readonly inTurn = oneAtATime();
  private readonly archive: Archive;
  private readonly entries: Folder;
  private recent: Entry[] = [];
  private archivedUnsent = 0;
  private lossesFound = 0;

  constructor(
    private readonly folder: Folder,
    newId: () => string,
    private readonly resetCount: () => number,
  ) {
    this.archive = new Archive(folder, newId, () => this.pullAgain());
    this.entries = folder.folder("recent");
  }

  load(): Promise<void> {
    return this.inTurn(() => this.refresh());
  }

  /** Adds a new answer after all that is known, however the clock has moved. */
  append(answer: Omit<Attempt, "order" | "resetCount">): Promise<Attempt> {
    return this.inTurn(async () => {
      const state = this.fold.get();
      const order = Math.max(answer.at, (state.last?.order ?? 0) + 1);
      const attempt = v.parse(attemptSchema, { ...answer, order, resetCount: this.resetCount() });
      const entry = { attempt, sent: false };
      await this.entries.write(attempt.id, entry);
      this.recent.push(entry);
      this.fold.set(applyAttempt(state, attempt));
      this.countWaiting();
      // Archiving does not hold up the feedback, and the next answer tries again if it fails.
      if (this.overflow() > 0) this.load().catch(() => undefined);
      return attempt;
    });
  }

  /** Queues attempts that were made earlier. */
  enqueue(attempts: readonly Attempt[]): Promise<void> {
    return this.inTurn(() => this.merge(attempts, false));
  }

  /** Merges what `fetch` brings from the server, and remembers how far it got. */
  async pull(
    fetch: (cursor: Cursor) => Promise<{ attempts: readonly Attempt[]; cursor: Cursor }>,
  ): Promise<void> {
    const lossesBefore = this.lossesFound;
    const pulled = await fetch((await this.folder.read(CURSOR, cursorSchema)) ?? FROM_THE_START);
    await this.inTurn(async () => {
      await this.merge(pulled.attempts, true);
      const holdsAll = this.lossesFound === lossesBefore && !this.folder.disk.full.get();
      if (holdsAll) await this.folder.write(CURSOR, pulled.cursor);
    });
    if (this.lossesFound !== lossesBefore) await this.pull(fetch);
  }

  nextUnsent(): Promise<Parcel | undefined> {
    return this.inTurn(async () => {
      const parcel = (await this.archive.nextUnsent()) ?? this.recentUnsent();
      const markSent = (): Promise<void> =>
        this.inTurn(async () => {
          await parcel?.markSent();
          this.archivedUnsent = await this.archive.countUnsent();
          this.countWaiting();
        });
      return parcel && { attempts: parcel.attempts, markSent };
    });
  }

  all(): Promise<Attempt[]> {
    return this.inTurn(() => this.readAll());
  }

  allUnsent(): Promise<Attempt[]> {
    return this.inTurn(async () => [
      ...(await this.archive.allUnsent()),
      ...(this.recentUnsent()?.attempts ?? []),
    ]);
  }

  clear(): Promise<void> {
    return this.inTurn(async () => {
      await this.folder.clear();
      await this.refresh();
    });
  }

  private recentUnsent(): Parcel | undefined {
    const attempts = attemptsOf(this.recent.filter(({ sent }) => !sent));
    const ids = new Set(attempts.map(idOf));
    const markSent = async (): Promise<void> => {
      for (const entry of this.recent.filter(({ attempt }) => ids.has(attempt.id))) {
        entry.sent = true;
        await this.entries.write(entry.attempt.id, entry);
      }
    };
    return attempts.length > 0 ? { attempts, markSent } : undefined;
  }

  private async merge(attempts: readonly Attempt[], sent: boolean): Promise<void> {
    let unknown = differenceBy(distinct(attempts), attemptsOf(this.recent), idOf);
    if (unknown.length === 0) return;
    const archived = await this.archive.fold(this.resetCount());
    if (unknown.some((attempt) => !canApply(archived, attempt))) {
      unknown = differenceBy(unknown, await this.archive.all(), idOf);
    }

    unknown.sort(compareAttempts);
    const bulk =
      unknown.length >= CHUNK_SIZE ? unknown.splice(0, unknown.length - RECENT_KEPT) : [];
    await this.archive.add(bulk, sent);
    for (const attempt of unknown) await this.entries.write(attempt.id, { attempt, sent });
    await this.refresh();
  }

  private async refresh(): Promise<void> {
    const resetCount = this.resetCount();
    await this.readRecent(resetCount);
    let archived = await this.archive.fold(resetCount);
    const late = this.recent.filter(({ attempt }) => !canApply(archived, attempt)).length;
    const toArchive = Math.max(late, this.overflow());
    if (toArchive > 0 && !this.folder.disk.full.get()) {
      await this.archiveOldest(toArchive);
      archived = await this.archive.fold(resetCount);
    }
    this.archivedUnsent = await this.archive.countUnsent();
    this.fold.set(await this.foldOnto(archived, resetCount));
    this.countWaiting();
  }

  private async foldOnto(archived: FoldState, resetCount: number): Promise<FoldState> {
    const recent = inFoldOrder(attemptsOf(this.recent), resetCount);
    // A late attempt is still here only if there was no room to archive it.
    if (recent[0] && !canApply(archived, recent[0])) {
      return foldAttempts(await this.readAll(), resetCount);
    }
    return recent.reduce(applyAttempt, archived);
  }

  private async readRecent(resetCount: number): Promise<void> {
    const reads = (await this.entries.names()).map((name) =>
      this.entries.read(name, entrySchema, () => this.pullAgain()),
    );
    const entries = (await Promise.all(reads)).filter((entry) => entry !== undefined);
    const [wiped, kept] = partition(
      entries,
      ({ attempt, sent }) => sent && attempt.resetCount < resetCount,
    );
    await this.entries.remove(attemptsOf(wiped).map(idOf));
    this.recent = kept.sort((a, b) => compareAttempts(a.attempt, b.attempt));
  }

  private async archiveOldest(count: number): Promise<void> {
    const oldest = this.recent.slice(0, count);
    const [sent, unsent] = partition(oldest, (entry) => entry.sent);
    await this.archive.add(attemptsOf(sent), true);
    await this.archive.add(attemptsOf(unsent), false);
    if (this.folder.disk.full.get()) return;
    await this.entries.remove(attemptsOf(oldest).map(idOf));
    this.recent = this.recent.slice(count);
  }

  private async readAll(): Promise<Attempt[]> {
    return distinct([...(await this.archive.all()), ...attemptsOf(this.recent)]);
  }

  /** Something stored was lost, so the next pull starts from the beginning. */
  private pullAgain(): Promise<void> {
    this.lossesFound++;
    return this.folder.remove([CURSOR]);
  }

  private overflow(): number {
    const spare = this.recent.length - RECENT_KEPT;
    return spare >= CHUNK_SIZE && !this.folder.disk.full.get() ? spare : 0;
  }

  private countWaiting(): void {
    this.waiting.set(this.archivedUnsent + this.recent.filter(({ sent }) => !sent).length);
  }
}
