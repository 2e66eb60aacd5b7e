import { compact, sortBy } from "es-toolkit";
import { listInWords } from "../algebra/steps/reason";
import type { Graph, PlaneFigure, Plot, Point, ScatterPlotFigure } from "../models/figure";
import type { Markup } from "../typeset/markup";
import { isMultiple } from "./format-number";
import {
  convertScatterPlot,
  evaluateGraph,
  getGraphs,
  getRegionDepth,
  isDashed,
  type Line,
} from "./graphs";
import type { Axes } from "./plane-frame";
import { getAllTickValues } from "./ticks";
import { describeNumber, describePoints, describeRange } from "./wording";

const LINE_POINT_COUNT = 3;
const CURVE_POINT_COUNT = 7;

const GRAPH_NAMES = {
  line: "line",
  parabola: "U-shaped curve",
  absolute: "V-shaped graph",
  exponential: "curve",
} as const;

/** Visible points of `graph` from left to right: grid crossings, where it has enough of them. */
function selectReadablePoints(graph: Graph, { x, y }: Axes): Point[] {
  const isLine = graph.kind === "line";
  const points =
    isLine && graph.b === 0
      ? getAllTickValues(y).map((value): Point => [graph.c / graph.a, value])
      : getAllTickValues(x).map((value): Point => [value, evaluateGraph(graph, value)]);
  const visible = points.filter(([, value]) => value >= y.min && value <= y.max);
  const preferences = [y.step ?? 1, 1, 0.01].map((step) =>
    visible.filter(([, value]) => isMultiple(value, step)),
  );
  const readable =
    [...preferences, visible].find(({ length }) => length >= (isLine ? 2 : 3)) ?? points;
  const [centerX, centerY] = "vertex" in graph ? graph.vertex : [0, 0];
  const nearest = sortBy(readable, [
    (point) => Math.abs(point[0] - centerX),
    (point) => Math.abs(point[1] - centerY),
  ]).slice(0, isLine ? LINE_POINT_COUNT : CURVE_POINT_COUNT);
  return readable.filter((point) => nearest.includes(point));
}

function describeShadedSide(line: Line): string {
  if (line.b === 0)
    return getRegionDepth(line, [line.c / line.a + 1, 0]) > 0
      ? "to the right of"
      : "to the left of";
  return getRegionDepth(line, [0, line.c / line.b + 1]) > 0 ? "above" : "below";
}

function describeGraph(graph: Graph, axes: Axes): Markup {
  const label = graph.label ? ` labeled $${graph.label}$` : "";
  const course = `${label} passes through ${describePoints(selectReadablePoints(graph, axes))}.`;
  if (graph.kind !== "line" || !graph.comparator) return `A ${GRAPH_NAMES[graph.kind]}${course}`;
  return `A ${isDashed(graph) ? "dashed" : "solid"} line${course} The region ${describeShadedSide(graph)} it is shaded.`;
}

function describeMoves([x, y]: Point): Markup {
  return listInWords(
    compact([
      x !== 0 && `${describeNumber(Math.abs(x))} ${x < 0 ? "left" : "right"}`,
      y !== 0 && `${describeNumber(Math.abs(y))} ${y < 0 ? "down" : "up"}`,
    ]),
  );
}

function describeMark(plot: Plot): Markup | undefined {
  switch (plot.kind) {
    case "path":
      return `Straight segments join ${describePoints(plot.points)}.`;
    case "point": {
      // Moves instead of a pair, because the pair is the answer where a point is to be read.
      const moves = describeMoves(plot.at);
      const label = plot.label ? ` labeled $${plot.label}$` : "";
      return `${plot.open ? "An open circle" : "A dot"}${label} is ${moves ? `${moves} from` : "at"} the origin.`;
    }
    case "slope-triangle": {
      const { from, to } = plot;
      return `A step from ${describePoints([from])} goes ${describeMoves([to[0] - from[0], to[1] - from[1]])}.`;
    }
    default:
      return undefined;
  }
}

function describeAxes({ x, y }: Axes): Markup {
  return `The $x$-axis runs ${describeRange(x)}. The $y$-axis runs ${describeRange(y)}.`;
}

export function describePlane(figure: PlaneFigure): Markup {
  return [
    "A coordinate plane.",
    describeAxes(figure),
    ...getGraphs(figure.plots).map((graph) => describeGraph(graph, figure)),
    ...compact(figure.plots.map(describeMark)),
  ].join(" ");
}

export function describeScatterPlot(figure: ScatterPlotFigure): Markup {
  return [
    "A scatter plot.",
    describeAxes(figure),
    `Its dots are at ${describePoints(sortBy(figure.points, [([x]) => x]))}.`,
    ...getGraphs(convertScatterPlot(figure).plots).map((graph) => describeGraph(graph, figure)),
  ].join(" ");
}
