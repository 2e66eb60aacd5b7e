import { compact } from "es-toolkit";
import type { Axis, Figure, PlaneFigure, Plot, Point } from "../models/figure";
import { formulaFaults } from "../typeset/faults";
import { clipPolyline, getHalfPlanes, hasOverlap } from "./geometry";
import { convertScatterPlot, getGraphs, traceGraph } from "./graphs";
import { createViewport, layoutFigure } from "./layout";
import type { Scene } from "./scene";

/** The content width of a card on a screen 320 points wide. */
const NARROWEST_WIDTH = 248;
const TOLERANCE = 1e-6;

function findRangeFaults({ min, max }: Axis, values: readonly number[]): string[] {
  if (!(min < max)) return [`axis range [${min}, ${max}] is empty`];
  return values
    .filter((value) => !(value >= min - TOLERANCE && value <= max + TOLERANCE))
    .map((value) => `value ${value} is outside the axis range [${min}, ${max}]`);
}

function getMarkedPoints(plot: Plot): readonly Point[] {
  if (plot.kind === "point") return [plot.at];
  if (plot.kind === "slope-triangle") return [plot.from, plot.to];
  return "vertex" in plot ? [plot.vertex] : [];
}

function findPlaneFaults(figure: PlaneFigure): string[] {
  const { x, y, plots } = figure;
  const points = plots.flatMap(getMarkedPoints);
  const bounds = getHalfPlanes({ x: x.min, y: y.min, width: x.max - x.min, height: y.max - y.min });
  return [
    ...findRangeFaults(
      x,
      points.map((point) => point[0]),
    ),
    ...findRangeFaults(
      y,
      points.map((point) => point[1]),
    ),
    ...getGraphs(plots)
      .filter((graph) => clipPolyline(traceGraph(graph, figure), bounds).length === 0)
      .map(({ kind }) => `${kind} is entirely outside the axes`),
  ];
}

function findRowFaults(rows: readonly (readonly unknown[])[], columnCount: number): string[] {
  return rows.flatMap(({ length }, index) =>
    length === columnCount ? [] : `row ${index} has ${length} cells, expected ${columnCount}`,
  );
}

function findDataFaults(figure: Figure): string[] {
  switch (figure.kind) {
    case "number-line": {
      const { axis, points = [], intervals = [], jumps = [] } = figure;
      const endpoints = [...points, ...compact(intervals.flatMap(({ from, to }) => [from, to]))];
      return findRangeFaults(axis, [
        ...endpoints.map(({ at }) => at),
        ...jumps.flatMap(({ from, to }) => [from, to]),
      ]);
    }
    case "plane":
      return [...findPlaneFaults(figure), ...(figure.table ? findDataFaults(figure.table) : [])];
    case "scatter-plot":
      return findPlaneFaults(convertScatterPlot(figure));
    case "dot-plot":
      return findRangeFaults(figure.axis, figure.values);
    case "box-plot":
      return findRangeFaults(figure.axis, figure.summary);
    case "table":
      return findRowFaults(figure.rows, figure.head.length);
    case "area-model":
      return findRowFaults(figure.cells, figure.top.length);
    case "balance":
      return [figure.left, figure.right]
        .flatMap(({ boxes, units }) => [boxes, units])
        .filter((count) => !Number.isInteger(count) || count < 0)
        .map((count) => `item count ${count} is not a non-negative integer`);
  }
}

export function findLabelFaults({ width, height, labels }: Scene): string[] {
  return labels.flatMap(({ source, bounds }, index) => {
    const margins = [
      bounds.x,
      bounds.y,
      width - bounds.x - bounds.width,
      height - bounds.y - bounds.height,
    ];
    const overlapping = labels.slice(index + 1).filter((other) => hasOverlap(bounds, other.bounds));
    return [
      ...formulaFaults(source),
      ...(margins.every((margin) => margin > -TOLERANCE) ? [] : [`label “${source}” is clipped`]),
      ...overlapping.map((other) => `labels “${source}” and “${other.source}” overlap`),
    ];
  });
}

/** Why `figure` would be drawn wrongly on the narrowest supported screen. Empty if it would not. */
export function findFigureFaults(figure: Figure): string[] {
  const dataFaults = findDataFaults(figure);
  if (dataFaults.length > 0 || figure.kind === "table") return dataFaults;
  return findLabelFaults(layoutFigure(figure, createViewport(NARROWEST_WIDTH, 1)));
}
