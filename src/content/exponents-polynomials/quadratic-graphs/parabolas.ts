import type { PlaneFigure, Point } from "../../../domain/models/figure";
import { math, polynomial } from "../../authoring/math";
import { buildPlane } from "../../authoring/plane";

export function formatVertexForm(a: number, [h, k]: Point): string {
  return math`y = ${a}(x - ${h})^2 + ${k}`;
}

export function formatStandardForm(a: number, [h, k]: Point): string {
  return `y=${polynomial([a, -2 * a * h, a * h * h + k])}`;
}

export function buildParabolaPlane(
  a: number,
  vertex: Point,
  markedPoints: readonly Point[] = [],
): PlaneFigure {
  return buildPlane([{ kind: "parabola", a, vertex }], markedPoints);
}
