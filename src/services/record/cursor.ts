import * as v from "valibot";
import { FORMAT_VERSION } from "../../domain/models/learner";

/** A server timestamp does not guarantee commit order, so consecutive pulls overlap by this much. */
const OVERLAP_MS = 20_000;

export const cursorSchema = v.object({
  /** A pull skips documents that it cannot parse, so a new format must pull from the start. */
  formatVersion: v.literal(FORMAT_VERSION),
  /** The next pull requests documents whose `syncedAt` is greater than this. */
  since: v.number(),
  maxSyncedAt: v.number(),
  /** The device time at which `maxSyncedAt` was first received. */
  receivedAt: v.number(),
});

/** The position of the pulls in one collection. */
export type Cursor = Readonly<v.InferOutput<typeof cursorSchema>>;

export const INITIAL_CURSOR: Cursor = {
  formatVersion: FORMAT_VERSION,
  since: 0,
  maxSyncedAt: 0,
  receivedAt: 0,
};

interface PullResult {
  readonly maxSyncedAt: number;
  readonly startedAt: number;
  readonly endedAt: number;
  readonly isComplete: boolean;
}

/** The overlap is dropped once a complete pull has started `OVERLAP_MS` after `receivedAt`. */
export function advanceCursor(cursor: Cursor, pull: PullResult): Cursor {
  const hasOverlapElapsed = pull.isComplete && pull.startedAt - cursor.receivedAt >= OVERLAP_MS;
  const since = Math.max(
    hasOverlapElapsed ? cursor.maxSyncedAt : cursor.since,
    pull.maxSyncedAt - OVERLAP_MS,
  );
  if (pull.maxSyncedAt <= cursor.maxSyncedAt) return { ...cursor, since };
  return { ...cursor, since, maxSyncedAt: pull.maxSyncedAt, receivedAt: pull.endedAt };
}
