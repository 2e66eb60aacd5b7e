import { uniqBy } from "es-toolkit/array";
import * as v from "valibot";
import { weeklyReportSchema, type WeeklyReport } from "../../domain/models/report";
import { tutorThreadSchema, type TutorThread } from "../../domain/models/tutor";
import type { JsonStore, Schema } from "../storage/json-store";
import { StoredValue } from "../storage/stored-value";
import { cursorSchema, INITIAL_CURSOR, type Cursor } from "./cursor";

interface CacheOptions<T> {
  readonly name: string;
  readonly schema: Schema<T>;
  readonly maxItemCount: number;
  readonly maxCharacterCount: number;
  readonly getId: (item: T) => string;
  /** Decides which items are evicted, and which of two versions of an item is kept. */
  readonly getTimestamp: (item: T) => number;
}

interface CacheContents<T> {
  readonly cursor: Cursor;
  /** Newest first. */
  readonly items: readonly T[];
}

export const THREAD_CACHE: CacheOptions<TutorThread> = {
  name: "threads",
  schema: tutorThreadSchema,
  maxItemCount: 30,
  maxCharacterCount: 150_000,
  getId: (thread) => thread.id,
  getTimestamp: (thread) => Math.max(0, ...thread.messages.map((message) => message.at)),
};

export const REPORT_CACHE: CacheOptions<WeeklyReport> = {
  name: "reports",
  schema: weeklyReportSchema,
  maxItemCount: 26,
  maxCharacterCount: 30_000,
  getId: (report) => report.weekStart,
  getTimestamp: (report) => Date.parse(report.weekStart),
};

/** An offline copy of the newest documents in a collection that only the server writes. */
export class ServerCache<T> {
  readonly contents: StoredValue<CacheContents<T>>;

  constructor(
    store: JsonStore,
    readonly options: CacheOptions<T>,
  ) {
    this.contents = new StoredValue<CacheContents<T>>(store, {
      name: options.name,
      schema: v.object({ cursor: cursorSchema, items: v.array(options.schema) }),
      initialValue: { cursor: INITIAL_CURSOR, items: [] },
    });
  }

  mergeItems(items: readonly T[], cursor?: Cursor): Promise<void> {
    return this.contents.update((cached) => ({
      cursor: cursor ?? cached.cursor,
      items: items.length > 0 ? this.selectNewest([...items, ...cached.items]) : cached.items,
    }));
  }

  private selectNewest(items: T[]): T[] {
    const { maxItemCount, maxCharacterCount, getId, getTimestamp } = this.options;
    items.sort((a, b) => getTimestamp(b) - getTimestamp(a));
    let characterCount = 0;
    return uniqBy(items, getId).filter((item, index) => {
      characterCount += JSON.stringify(item).length;
      return index === 0 || (index < maxItemCount && characterCount <= maxCharacterCount);
    });
  }
}
