import type { Point } from "../models/figure";
import type { Rect } from "../typeset/paint";

/** An affine function of a point that is non-negative inside the half-plane. */
export type HalfPlane = (point: Point) => number;

export function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, ratio: number): Point {
  return [x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio];
}

export function createSquare([x, y]: Point, radius: number): Rect {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function getCorners({ x, y, width, height }: Rect): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function getHalfPlanes(rect: Rect): HalfPlane[] {
  return [
    ([x]) => x - rect.x,
    ([x]) => rect.x + rect.width - x,
    ([, y]) => y - rect.y,
    ([, y]) => rect.y + rect.height - y,
  ];
}

/** Whether two rectangles overlap or are less than `gap` apart. */
export function hasOverlap(first: Rect, second: Rect, gap = 0): boolean {
  return (
    first.x < second.x + second.width + gap &&
    second.x < first.x + first.width + gap &&
    first.y < second.y + second.height + gap &&
    second.y < first.y + first.height + gap
  );
}

/** The part of a convex polygon inside `halfPlane` (Sutherland–Hodgman). */
export function clipPolygon(polygon: readonly Point[], halfPlane: HalfPlane): Point[] {
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const [startDepth, endDepth] = [halfPlane(start), halfPlane(end)];
    const kept = startDepth >= 0 ? [start] : [];
    if (startDepth * endDepth >= 0) return kept;
    return [...kept, interpolatePoint(start, end, startDepth / (startDepth - endDepth))];
  });
}

function splitPolyline(polyline: readonly Point[], halfPlane: HalfPlane): Point[][] {
  let piece: Point[] = [];
  const pieces = [piece];
  polyline.forEach((end, index) => {
    const start = polyline[index - 1] ?? end;
    const [startDepth, endDepth] = [halfPlane(start), halfPlane(end)];
    if (startDepth * endDepth < 0) {
      piece.push(interpolatePoint(start, end, startDepth / (startDepth - endDepth)));
    }
    if (endDepth >= 0) piece.push(end);
    else if (piece.length > 0) {
      piece = [];
      pieces.push(piece);
    }
  });
  return pieces.filter(({ length }) => length > 1);
}

/** The pieces of `polyline` that are inside all of `halfPlanes`. */
export function clipPolyline(
  polyline: readonly Point[],
  halfPlanes: readonly HalfPlane[],
): Point[][] {
  return halfPlanes.reduce(
    (pieces, halfPlane) => pieces.flatMap((piece) => splitPolyline(piece, halfPlane)),
    [[...polyline]],
  );
}

/** Points along `polyline`, `spacing` apart. */
export function samplePolyline(polyline: readonly Point[], spacing: number): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  polyline.forEach((end, index) => {
    const start = polyline[index - 1] ?? end;
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    for (; offset < length; offset += spacing) {
      samples.push(interpolatePoint(start, end, offset / length));
    }
    offset -= length;
  });
  return samples;
}
