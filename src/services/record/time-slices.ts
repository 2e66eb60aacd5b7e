import { chunk } from "es-toolkit/array";
import { delay } from "es-toolkit/promise";
import { applyAttempt, type FoldState } from "../../domain/learning/fold";
import type { Attempt } from "../../domain/models/attempt";

const ATTEMPTS_PER_SLICE = 200;

/** Yields to the event loop between slices, so that long work does not block input or painting. */
export async function forEachSlice<T>(
  items: readonly T[],
  sliceSize: number,
  processSlice: (slice: T[]) => Promise<void> | void,
): Promise<void> {
  for (const [index, slice] of chunk(items, sliceSize).entries()) {
    if (index > 0) await delay(0);
    await processSlice(slice);
  }
}

/** `attempts` must be in fold order, and follow those in `initialState`. */
export async function foldInSlices(
  initialState: FoldState,
  attempts: readonly Attempt[],
): Promise<FoldState> {
  let state = initialState;
  await forEachSlice(attempts, ATTEMPTS_PER_SLICE, (slice) => {
    state = slice.reduce(applyAttempt, state);
  });
  return state;
}
