import type { Axis, PlaneFigure, Plot, Point, TableFigure } from "../../domain/models/figure";
import type { Random } from "../../domain/random";
import type { Markup } from "../../domain/typeset/markup";
import { written } from "./math";

/** The largest coordinate of a marked point, one unit inside the edge of the plane. */
export const MAX_COORDINATE = 5;

const AXIS: Axis = { min: -MAX_COORDINATE - 1, max: MAX_COORDINATE + 1 };

export function formatPoint([x, y]: Point): string {
  return `(${written(x)}, ${written(y)})`;
}

export function isOnPlane(point: Point): boolean {
  return point.every((coordinate) => Math.abs(coordinate) <= MAX_COORDINATE);
}

/** The coordinates are nonzero and unequal, so swapping or negating one gives a different point. */
export function pickPoint(random: Random, maxCoordinate = MAX_COORDINATE): Point {
  const x = random.signed(1, maxCoordinate);
  return [x, random.intExcept(-maxCoordinate, maxCoordinate, 0, x)];
}

/** The standard coordinate plane, with a dot on each of `markedPoints`. */
export function buildPlane(
  plots: readonly Plot[],
  markedPoints: readonly Point[] = [],
): PlaneFigure {
  const dots = markedPoints.map((at): Plot => ({ kind: "point", at }));
  return { kind: "plane", x: AXIS, y: AXIS, plots: [...plots, ...dots] };
}

export function buildPointTable(
  points: readonly Point[],
  head: readonly Markup[] = ["$x$", "$y$"],
): TableFigure {
  const rows = points.map((point) => point.map((coordinate) => `$${written(coordinate)}$`));
  return { kind: "table", head, rows };
}

/** For a nonzero `change`: "up 3" or "down 3". */
export function describeVerticalMove(change: number): Markup {
  return `${change > 0 ? "up" : "down"} $${Math.abs(change)}$`;
}

/** For a nonzero `change`: "right 3" or "left 3". */
export function describeHorizontalMove(change: number): Markup {
  return `${change > 0 ? "right" : "left"} $${Math.abs(change)}$`;
}
