import { clamp } from "es-toolkit";
import type { Point } from "../models/figure";
import type { Extent } from "../typeset/box";
import type { Rect } from "../typeset/paint";
import { typesetLabel } from "../typeset/typeset";
import { hasOverlap } from "./geometry";
import type { Label, SceneColor } from "./scene";

/** The side of its anchor that a label is on: each component is −1, 0 or 1. */
export type Direction = Point;

export const CENTER: Direction = [0, 0];
export const ABOVE: Direction = [0, -1];
export const BELOW: Direction = [0, 1];
export const LEFT: Direction = [-1, 0];
export const RIGHT: Direction = [1, 0];
export const ALL_DIRECTIONS: readonly Direction[] = [
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  ABOVE,
  RIGHT,
  BELOW,
  LEFT,
];

/** The font size of a label that names a point or a graph, relative to a tick label's. */
export const NAME_SCALE = 1.2;

const CLEARANCE = 2;
const RESERVED_OVERLAP_COST = 1000;

/** A label with its top left corner at the origin. */
export function createLabel(source: string, fontSize: number, color: SceneColor = "ink"): Label {
  const drawing = typesetLabel(source);
  const height = (drawing.ascent + drawing.descent) * fontSize;
  const bounds = { x: 0, y: 0, width: drawing.width * fontSize, height };
  return { source, drawing, fontSize, color, bounds };
}

export function anchorLabel(label: Label, [x, y]: Point, [dx, dy]: Direction, gap = 0): Label {
  const { width, height } = label.bounds;
  const axisGap = dx !== 0 && dy !== 0 ? gap * 0.8 : gap;
  const bounds = {
    x: x - width / 2 + dx * (width / 2 + axisGap),
    y: y - height / 2 + dy * (height / 2 + axisGap),
    width,
    height,
  };
  return { ...label, bounds };
}

export function clampLabel(label: Label, area: Rect): Label {
  const { x, y, width, height } = label.bounds;
  const bounds = {
    x: clamp(x, area.x, area.x + area.width - width),
    y: clamp(y, area.y, area.y + area.height - height),
    width,
    height,
  };
  return { ...label, bounds };
}

export function countOverlaps({ bounds }: Label, obstacles: readonly Rect[]): number {
  return obstacles.filter((obstacle) => hasOverlap(bounds, obstacle, CLEARANCE)).length;
}

/** The earliest candidate that overlaps the fewest `reserved` areas, and then the fewest `marks`. */
export function selectPlacement(
  candidates: readonly Label[],
  reserved: readonly Rect[],
  marks: readonly Rect[],
): Label | undefined {
  let best: { label: Label; cost: number } | undefined;
  for (const label of candidates) {
    const cost =
      RESERVED_OVERLAP_COST * countOverlaps(label, reserved) + countOverlaps(label, marks);
    if (cost === 0) return label;
    if (!best || cost < best.cost) best = { label, cost };
  }
  return best?.label;
}

/** Grows the bounds of `label` to at least `extent`, in ems, keeping its glyphs centred. */
export function padLabel(label: Label, extent: Extent): Label {
  const { drawing, fontSize } = label;
  const ascent = Math.max(drawing.ascent, extent.ascent);
  const descent = Math.max(drawing.descent, extent.descent);
  const width = Math.max(drawing.width, extent.width) * fontSize;
  return {
    ...label,
    drawing: { ...drawing, ascent, descent },
    bounds: { ...label.bounds, width, height: (ascent + descent) * fontSize },
  };
}
