import { uniqBy } from "es-toolkit/array";
import * as v from "valibot";
import { weeklyReportSchema, type WeeklyReport } from "../../domain/models/report";
import { tutorThreadSchema, type TutorThread } from "../../domain/models/tutor";
import { cursorSchema, FROM_THE_START, type Cursor } from "./cursor";
import type { Folder, Schema } from "./folder";
import { StoredValue } from "./stored-value";

interface Kind<T> {
  readonly name: string;
  readonly schema: Schema<T>;
  readonly most: number;
  readonly mostCharacters: number;
  readonly idOf: (item: T) => string;
  /** The newest are kept, and of two copies of one item, the newer. */
  readonly timeOf: (item: T) => number;
}

export const THREADS: Kind<TutorThread> = {
  name: "threads",
  schema: tutorThreadSchema,
  most: 30,
  mostCharacters: 150_000,
  idOf: (thread) => thread.id,
  timeOf: (thread) => Math.max(0, ...thread.messages.map((message) => message.at)),
};

export const REPORTS: Kind<WeeklyReport> = {
  name: "reports",
  schema: weeklyReportSchema,
  most: 26,
  mostCharacters: 30_000,
  idOf: (report) => report.weekStart,
  timeOf: (report) => Date.parse(report.weekStart),
};

/** The newest documents of a collection that only the server writes, kept for reading offline. */
export class ServerCache<T> {
  readonly stored: StoredValue<{ readonly cursor: Cursor; readonly items: readonly T[] }>;

  constructor(
    folder: Folder,
    readonly kind: Kind<T>,
  ) {
    this.stored = new StoredValue<{ cursor: Cursor; items: readonly T[] }>(folder, {
      name: kind.name,
      schema: v.object({ cursor: cursorSchema, items: v.array(kind.schema) }),
      initial: { cursor: FROM_THE_START, items: [] },
    });
  }

  /** Newest first. */
  async load(): Promise<readonly T[]> {
    return (await this.stored.load()).items;
  }

  save(item: T): Promise<void> {
    return this.merge([item]);
  }

  merge(added: readonly T[], cursor?: Cursor): Promise<void> {
    return this.stored.update((known) => ({
      cursor: cursor ?? known.cursor,
      items: added.length > 0 ? this.newest([...added, ...known.items]) : known.items,
    }));
  }

  private newest(items: T[]): T[] {
    const { most, mostCharacters, idOf, timeOf } = this.kind;
    items.sort((a, b) => timeOf(b) - timeOf(a));
    let characters = 0;
    return uniqBy(items, idOf).filter((item, index) => {
      characters += JSON.stringify(item).length;
      return index === 0 || (index < most && characters <= mostCharacters);
    });
  }
}
