import type { Axis, Point } from "../models/figure";
import { anchorLabel, BELOW } from "./labels";
import type { Layer, Viewport } from "./scene";
import { buildPolylinePath, buildSegmentPath, createArrowhead } from "./shapes";
import {
  createScale,
  createTickLabel,
  getTickValues,
  measureTickLabels,
  MIN_TICK_SPACING,
} from "./ticks";

/** The distance from each side of the scene to the tip of the axis. */
export const AXIS_INSET = 2;
const MIN_MARGIN = 20;
const TICK_RADIUS = 5;
const LABEL_OFFSET = 11;

/** Maps a value on `axis` to its x coordinate. */
export function createHorizontalScale(
  axis: Axis,
  { width, fontSize }: Viewport,
): (value: number) => number {
  const margin = Math.max(MIN_MARGIN, measureTickLabels(axis, fontSize).width / 2 + AXIS_INSET);
  return createScale(axis, margin, width - margin);
}

/** The axis of a number line, dot plot or box plot at height `y`, and the scene height it needs. */
export function layoutHorizontalAxis(
  axis: Axis,
  viewport: Viewport,
  y: number,
): Layer & { readonly height: number } {
  const { width, fontSize } = viewport;
  const toX = createHorizontalScale(axis, viewport);
  const length = toX(axis.max) - toX(axis.min);
  const labelSize = measureTickLabels(axis, fontSize);
  const start: Point = [AXIS_INSET, y];
  const end: Point = [width - AXIS_INSET, y];
  const tickPaths = getTickValues(axis, length, MIN_TICK_SPACING)
    .map(toX)
    .map((x) => buildSegmentPath(x, y - TICK_RADIUS, x, y + TICK_RADIUS));
  return {
    height: y + LABEL_OFFSET + labelSize.height + AXIS_INSET,
    shapes: [
      {
        path: buildPolylinePath([start, end]) + tickPaths.join(""),
        stroke: "muted",
        strokeWidth: 1.5,
      },
      createArrowhead(start, end, "muted", 6),
      createArrowhead(end, start, "muted", 6),
    ],
    labels: getTickValues(axis, length, labelSize.width + 0.2 * fontSize).map((value) =>
      anchorLabel(createTickLabel(value, fontSize), [toX(value), y], BELOW, LABEL_OFFSET),
    ),
  };
}
