import { clamp, range, uniq } from "es-toolkit";
import type { BoxPlotFigure, DotPlotFigure } from "../models/figure";
import { createHorizontalScale, layoutHorizontalAxis } from "./horizontal-axis";
import { TINT_OPACITY, type Scene, type Viewport } from "./scene";
import { buildCirclePath, buildRectPath, buildSegmentPath } from "./shapes";
import { getTickValues, MIN_TICK_SPACING } from "./ticks";

const DOT_GAP = 2;
const BOX = { top: 8, height: 36, axisY: 62, whiskerRadius: 8 } as const;

/** Each distinct value with its frequency, in ascending order. */
export function countFrequencies(values: readonly number[]): { value: number; count: number }[] {
  return uniq(values)
    .sort((first, second) => first - second)
    .map((value) => ({ value, count: values.filter((other) => other === value).length }));
}

export function layoutDotPlot({ axis, values }: DotPlotFigure, viewport: Viewport): Scene {
  const toX = createHorizontalScale(axis, viewport);
  const columns = countFrequencies(values).map(({ value, count }) => ({ x: toX(value), count }));
  const columnSpacing = Math.min(
    ...columns.map(({ x }, index) => x - (columns[index - 1]?.x ?? -Infinity)),
  );
  const radius = clamp((columnSpacing - DOT_GAP) / 2, 2.5, 6);
  const rowHeight = 2 * radius + DOT_GAP;
  const stackHeight = rowHeight * Math.max(1, ...columns.map(({ count }) => count));
  const dotPaths = columns.flatMap(({ x, count }) =>
    range(count).map((row) => buildCirclePath([x, stackHeight - radius - row * rowHeight], radius)),
  );
  const axisLayer = layoutHorizontalAxis(axis, viewport, stackHeight + 8);
  return {
    ...axisLayer,
    width: viewport.width,
    shapes: [...axisLayer.shapes, { path: dotPaths.join(""), fill: "series1" }],
  };
}

export function layoutBoxPlot({ axis, summary }: BoxPlotFigure, viewport: Viewport): Scene {
  const toX = createHorizontalScale(axis, viewport);
  const [min, q1, median, q3, max] = summary;
  const middle = BOX.top + BOX.height / 2;
  const buildBarPath = (value: number, radius: number): string =>
    buildSegmentPath(toX(value), middle - radius, toX(value), middle + radius);
  const linePaths = [
    buildBarPath(min, BOX.whiskerRadius),
    buildSegmentPath(toX(min), middle, toX(q1), middle),
    buildBarPath(median, BOX.height / 2),
    buildSegmentPath(toX(q3), middle, toX(max), middle),
    buildBarPath(max, BOX.whiskerRadius),
  ];
  const gridPaths = getTickValues(axis, toX(axis.max) - toX(axis.min), MIN_TICK_SPACING)
    .map(toX)
    .map((x) => buildSegmentPath(x, 0, x, BOX.axisY));
  const box = { x: toX(q1), y: BOX.top, width: toX(q3) - toX(q1), height: BOX.height };
  const axisLayer = layoutHorizontalAxis(axis, viewport, BOX.axisY);
  return {
    ...axisLayer,
    width: viewport.width,
    shapes: [
      { path: gridPaths.join(""), stroke: "grid", strokeWidth: 1 },
      ...axisLayer.shapes,
      { path: buildRectPath(box), fill: "series1", fillOpacity: TINT_OPACITY },
      { path: buildRectPath(box) + linePaths.join(""), stroke: "series1", strokeWidth: 2 },
    ],
  };
}
