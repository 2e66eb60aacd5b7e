import * as v from "valibot";

/** A server timestamp does not promise commit order, so a pull looks back this far. */
const OVERLAP_MS = 20_000;

export const cursorSchema = v.object({
  /** The next pull asks for what the server stamped after this. */
  since: v.number(),
  /** The latest stamp seen, and the device's time when it was first seen. */
  newest: v.number(),
  seenAt: v.number(),
});

/** How far the pulls of one collection have got. */
export type Cursor = Readonly<v.InferOutput<typeof cursorSchema>>;

export const FROM_THE_START: Cursor = { since: 0, newest: 0, seenAt: 0 };

interface Pull {
  readonly newest: number;
  readonly startedAt: number;
  readonly endedAt: number;
  readonly complete: boolean;
}

/** Once a pull has run a whole overlap after a stamp was seen, nothing can still land behind it. */
export function advance(cursor: Cursor, pull: Pull): Cursor {
  const settled = pull.complete && pull.startedAt - cursor.seenAt >= OVERLAP_MS;
  const since = Math.max(settled ? cursor.newest : cursor.since, pull.newest - OVERLAP_MS);
  if (pull.newest <= cursor.newest) return { ...cursor, since };
  return { since, newest: pull.newest, seenAt: pull.endedAt };
}
