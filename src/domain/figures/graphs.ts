import { range } from "es-toolkit";
import type { Graph, PlaneFigure, Plot, Point, ScatterPlotFigure } from "../models/figure";
import type { Axes } from "./plane-frame";

export type Line = Extract<Graph, { kind: "line" }>;

const CURVE_SEGMENT_COUNT = 120;

function isGraph(plot: Plot): plot is Graph {
  return plot.kind !== "path" && plot.kind !== "point" && plot.kind !== "slope-triangle";
}

/** The lines and curves among `plots`. Where there are several, each has a label. */
export function getGraphs(plots: readonly Plot[]): Graph[] {
  const graphs = plots.filter(isGraph);
  if (graphs.length < 2) return graphs;
  return graphs.map((graph, index) => ({ ...graph, label: graph.label ?? String(index + 1) }));
}

/** The y value of `graph` at `x`. It is not finite for a vertical line. */
export function evaluateGraph(graph: Graph, x: number): number {
  switch (graph.kind) {
    case "line":
      return (graph.c - graph.a * x) / graph.b;
    case "parabola":
      return graph.a * (x - graph.vertex[0]) ** 2 + graph.vertex[1];
    case "absolute":
      return graph.a * Math.abs(x - graph.vertex[0]) + graph.vertex[1];
    case "exponential":
      return graph.start * graph.factor ** x;
  }
}

/** A polyline in data coordinates that follows `graph` across the axes. It is not clipped. */
export function traceGraph(graph: Graph, { x, y }: Axes): Point[] {
  if (graph.kind === "line") {
    if (graph.b === 0) return [y.min, y.max].map((value) => [graph.c / graph.a, value]);
    return [x.min, x.max].map((value) => [value, evaluateGraph(graph, value)]);
  }
  const inputs = range(CURVE_SEGMENT_COUNT + 1).map(
    (index) => x.min + ((x.max - x.min) * index) / CURVE_SEGMENT_COUNT,
  );
  if ("vertex" in graph && !inputs.includes(graph.vertex[0])) inputs.push(graph.vertex[0]);
  return inputs
    .sort((first, second) => first - second)
    .map((value): Point => [value, evaluateGraph(graph, value)])
    .filter(([, value]) => Number.isFinite(value));
}

/** Positive where `point` is on the shaded side of `line`, and zero on the line. */
export function getRegionDepth({ a, b, c, comparator }: Line, [x, y]: Point): number {
  return (a * x + b * y - c) * (comparator?.startsWith("<") ? -1 : 1);
}

export function isDashed(graph: Graph): boolean {
  return graph.kind === "line" && (graph.comparator === "<" || graph.comparator === ">");
}

export function convertScatterPlot({ x, y, points, fit }: ScatterPlotFigure): PlaneFigure {
  const lines: Plot[] = fit ? [{ kind: "line", a: -fit.slope, b: 1, c: fit.intercept }] : [];
  return {
    kind: "plane",
    x,
    y,
    plots: [...lines, ...points.map((at): Plot => ({ kind: "point", at }))],
  };
}

function findIntersection(first: Line, second: Line): Point[] {
  const determinant = first.a * second.b - second.a * first.b;
  if (determinant === 0) return [];
  return [
    [
      (first.c * second.b - second.c * first.b) / determinant,
      (first.a * second.c - second.a * first.c) / determinant,
    ],
  ];
}

/** The points that a question may ask for: dots, corners, vertices and crossings of two lines. */
export function getKeyPoints(plots: readonly Plot[]): Point[] {
  return plots.flatMap((plot, index) => {
    if (plot.kind === "point") return [plot.at];
    if (plot.kind === "path") return plot.points;
    if (plot.kind !== "line") return "vertex" in plot ? [plot.vertex] : [];
    return plots
      .slice(index + 1)
      .flatMap((other) => (other.kind === "line" ? findIntersection(plot, other) : []));
  });
}
