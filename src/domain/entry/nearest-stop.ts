import type { Rect } from "../typeset/paint";

/** The index of the cursor stop that a tap at (x, y) means. */
export function nearestStop(stops: readonly Rect[], x: number, y: number): number {
  const last = stops.length - 1;
  // A tap in the empty part of the field means the end, however high or low it lands.
  if (x >= (stops[last]?.x ?? 0)) return last;
  const distances = stops.map((stop) => Math.hypot(stop.x - x, stop.y + stop.height / 2 - y));
  return distances.indexOf(Math.min(...distances));
}
