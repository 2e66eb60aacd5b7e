import type { Axis } from "../../../models/figure";

const MAX_STEP_COUNT = 12;
const MIN_STEP_COUNT = 8;
const STEP_SIZES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** The smallest step that spans `values`, or undefined if they are too far apart to draw. */
export function chooseStep(values: readonly number[]): number | undefined {
  const span = Math.max(...values) - Math.min(...values);
  return STEP_SIZES.find((step) => span <= step * MAX_STEP_COUNT);
}

/** An axis that contains `values`, with a margin of at least two steps at each end. */
export function fitAxis(values: readonly number[], step: number): Axis {
  const first = Math.floor(Math.min(...values) / step);
  const last = Math.ceil(Math.max(...values) / step);
  const margin = Math.max(2, Math.ceil((MIN_STEP_COUNT - (last - first)) / 2));
  return { min: (first - margin) * step, max: (last + margin) * step, step };
}
