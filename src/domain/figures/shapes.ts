import { round } from "es-toolkit";
import type { Point } from "../models/figure";
import type { Rect } from "../typeset/paint";
import type { SceneColor, Shape } from "./scene";

export const MARKER_RADIUS = 5;

export function buildPolylinePath(points: readonly Point[]): string {
  return points
    .map(([x, y], index) => `${index ? "L" : "M"}${round(x, 2)} ${round(y, 2)}`)
    .join("");
}

export function buildPolygonPath(points: readonly Point[]): string {
  return points.length > 0 ? `${buildPolylinePath(points)}z` : "";
}

export function buildCirclePath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `${buildPolylinePath([[x - radius, y]])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function buildRectPath({ x, y, width, height }: Rect): string {
  return `${buildPolylinePath([[x, y]])}h${width}v${height}h${-width}z`;
}

export function buildSegmentPath(x1: number, y1: number, x2: number, y2: number): string {
  return buildPolylinePath([
    [x1, y1],
    [x2, y2],
  ]);
}

/** A triangle with its apex at `tip`, pointing away from `tail`. */
export function createArrowhead(tail: Point, tip: Point, color: SceneColor, length = 8): Shape {
  const direction = Math.atan2(tip[1] - tail[1], tip[0] - tail[0]);
  const corners = [direction - 0.42, direction + 0.42].map((angle): Point => [
    tip[0] - length * Math.cos(angle),
    tip[1] - length * Math.sin(angle),
  ]);
  return { path: buildPolygonPath([tip, ...corners]), fill: color, stroke: color, strokeWidth: 2 };
}

/** A filled dot, or a ring for an excluded point. */
export function createMarker(
  center: Point,
  color: SceneColor,
  { open = false, radius = MARKER_RADIUS } = {},
): Shape {
  return {
    path: buildCirclePath(center, radius - 1),
    fill: open ? "surface" : color,
    stroke: color,
    strokeWidth: 2,
  };
}
