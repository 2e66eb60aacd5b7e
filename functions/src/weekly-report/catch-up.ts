import { FieldPath, type Firestore, type QuerySnapshot } from "firebase-admin/firestore";
import * as v from "valibot";
import {
  applyAttempt,
  emptyFold,
  FOLD_VERSION,
  inFoldOrder,
  type FoldState,
} from "../../../src/domain/learning/fold";
import { weekStartOf } from "../../../src/domain/learning/days";
import { tallyOfWeek, type WeekTally } from "../../../src/domain/learning/weeks";
import { attemptSchema } from "../../../src/domain/models/attempt";
import type { DayKey } from "../../../src/domain/models/day";
import { collectionPath } from "../../../src/domain/models/paths";

/** Firestore bills a count as one read for this many documents. */
const COUNTED_PER_READ = 1000;

/** Where the server's fold of one learner stopped. It can always be thrown away. */
export interface Checkpoint {
  readonly version: number;
  readonly resetCount: number;
  /** How many attempt documents went into it. */
  readonly documents: number;
  /** As JSON, because Firestore holds no nested arrays. */
  readonly state: string;
}

interface CaughtUp {
  readonly checkpoint: Checkpoint;
  readonly state: FoldState;
  /** Every week that an attempt was just applied to, however far back. */
  readonly changedWeeks: readonly WeekTally[];
  readonly reads: number;
}

function foldOnto(
  start: FoldState,
  found: QuerySnapshot,
  resetCount: number,
): Pick<CaughtUp, "state" | "changedWeeks"> {
  const attempts = found.docs.map((doc) => doc.data()).filter((data) => v.is(attemptSchema, data));
  const changed = new Map<DayKey, WeekTally>();
  let state = start;
  for (const attempt of inFoldOrder(attempts, resetCount)) {
    state = applyAttempt(state, attempt);
    const weekStart = weekStartOf(attempt.day);
    changed.set(weekStart, tallyOfWeek(state.weeks, weekStart));
  }
  return { state, changedWeeks: [...changed.values()] };
}

/**
 * Reads only the attempts that follow the checkpoint. A count shows whether one has arrived that
 * belongs before it, and only then is the whole history read again.
 */
export async function catchUp(
  db: Firestore,
  uid: string,
  resetCount: number,
  saved?: Checkpoint,
): Promise<CaughtUp> {
  const attempts = db.collection(collectionPath(uid, "attempts"));
  const sinceReset = attempts.where("resetCount", ">=", resetCount);
  const usable = saved?.version === FOLD_VERSION && saved.resetCount === resetCount;
  const start = usable ? (JSON.parse(saved.state) as FoldState) : emptyFold();

  const finish = (found: QuerySnapshot, documents: number, reads: number): CaughtUp => {
    const folded = foldOnto(start, found, resetCount);
    const state = JSON.stringify(folded.state);
    return {
      ...folded,
      reads,
      checkpoint: { version: FOLD_VERSION, resetCount, documents, state },
    };
  };

  if (!usable || !start.last) {
    const all = await sinceReset.get();
    return finish(all, all.size, all.size);
  }

  const { order, id } = start.last;
  const fresh = await attempts
    .orderBy("order")
    .orderBy(FieldPath.documentId())
    .startAfter(order, id)
    .get();
  const { count } = (await sinceReset.count().get()).data();
  const reads = fresh.size + Math.ceil(count / COUNTED_PER_READ);
  if (count === saved.documents + fresh.size) return finish(fresh, count, reads);

  const rebuilt = await catchUp(db, uid, resetCount);
  return { ...rebuilt, reads: reads + rebuilt.reads };
}
