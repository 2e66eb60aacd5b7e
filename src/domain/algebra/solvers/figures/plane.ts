import type Fraction from "fraction.js";
import type { PlaneFigure, Plot, Point as Coordinates } from "../../../models/figure";
import { approximate } from "../../exact/surds";
import { surdOf } from "../../exact/value";
import { tuple } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { findCorner, findParabola } from "../graphs/curves";
import { DEFAULT_AXES, getLinearCoefficients, type Axes } from "../lines/coefficients";
import type { Point } from "../problem";
import { chooseStep, fitAxis } from "./axis";

/** A plot and the coordinates that the axes must include for it to be readable. */
interface AnchoredPlot {
  readonly plot: Plot;
  readonly anchors: readonly Coordinates[];
}

const MAX_LABEL_LENGTH = 14;
/** In grid steps. */
const MIN_LABEL_DISTANCE = 2;

function toNumber(value: Fraction): number {
  return value.valueOf();
}

function plotGraph(graph: Relation, axes: Axes): AnchoredPlot | undefined {
  const line = getLinearCoefficients(graph, axes);
  if (line) {
    const [a, b, c] = [toNumber(line.a), toNumber(line.b), toNumber(line.c)];
    const [comparator] = graph.comparators;
    const region = comparator !== "=" && comparator !== "!=" && { comparator };
    const nearestIntercept: Coordinates = Math.abs(a) > Math.abs(b) ? [c / a, 0] : [0, c / b];
    return { plot: { kind: "line", a, b, c, ...region }, anchors: [nearestIntercept] };
  }
  const curve = findParabola(graph) ?? findCorner(graph);
  if (curve?.axes[0] !== axes[0]) return undefined;
  const vertex: Coordinates = [toNumber(curve.h), toNumber(curve.k)];
  const kind = "operand" in curve ? "absolute" : "parabola";
  return { plot: { kind, a: toNumber(curve.a), vertex }, anchors: [vertex] };
}

function plotPoint(point: Point): AnchoredPlot | undefined {
  const [x, y] = point.map(surdOf);
  if (!x || !y) return undefined;
  const at: Coordinates = [approximate(x), approximate(y)];
  const label = print(tuple(point));
  return {
    plot: { kind: "point", at, ...(label.length <= MAX_LABEL_LENGTH && { label }) },
    anchors: [at],
  };
}

/** Removes the label of each point that is too close to an earlier point for both labels to fit. */
function removeCrowdedLabels(plots: readonly Plot[], [xStep, yStep]: Coordinates): Plot[] {
  return plots.map((plot, index) => {
    if (plot.kind !== "point") return plot;
    const [x, y] = plot.at;
    const isNear = (other: Plot): boolean =>
      other.kind === "point" &&
      Math.hypot((other.at[0] - x) / xStep, (other.at[1] - y) / yStep) < MIN_LABEL_DISTANCE;
    return plots.slice(0, index).some(isNear) ? { kind: "point", at: plot.at } : plot;
  });
}

/** Plots `graphs` and `points`. Undefined if any of them cannot be drawn. */
export function buildPlane(
  graphs: readonly Relation[],
  points: readonly Point[],
  axes: Axes,
): PlaneFigure | undefined {
  const parts = [...graphs.map((graph) => plotGraph(graph, axes)), ...points.map(plotPoint)];
  if (!parts.every((part) => part !== undefined)) return undefined;
  const anchors = parts.flatMap((part) => part.anchors);
  const xValues = [0, ...anchors.map(([x]) => x)];
  const yValues = [0, ...anchors.map(([, y]) => y)];
  const [xStep, yStep] = [chooseStep(xValues), chooseStep(yValues)];
  if (!xStep || !yStep) return undefined;
  const isDefault = axes.join() === DEFAULT_AXES.join();
  return {
    kind: "plane",
    x: { ...fitAxis(xValues, xStep), ...(!isDefault && { label: axes[0] }) },
    y: { ...fitAxis(yValues, yStep), ...(!isDefault && { label: axes[1] }) },
    plots: removeCrowdedLabels(
      parts.map(({ plot }) => plot),
      [xStep, yStep],
    ),
  };
}
