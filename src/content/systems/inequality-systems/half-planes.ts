import type { Plot } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import { isLess, isStrict } from "../../authoring/inequalities";
import { buildLinePlot, createLine, formatLine, type Line } from "../../authoring/lines";

export const COMPARATORS = ["<", "<=", ">", ">="] as const;

export type InequalityComparator = (typeof COMPARATORS)[number];

/** The solutions of "y comparator mx + b". */
export interface HalfPlane {
  readonly line: Line;
  readonly comparator: InequalityComparator;
}

export function formatHalfPlane({ line, comparator }: HalfPlane): string {
  return formatLine(line, comparator);
}

export function buildHalfPlanePlot({ line, comparator }: HalfPlane): Plot {
  return buildLinePlot(line, comparator);
}

export function describeBoundary(comparator: InequalityComparator): string {
  return isStrict(comparator) ? "dashed" : "solid";
}

export function describeSide(comparator: InequalityComparator): string {
  return isLess(comparator) ? "below" : "above";
}

/** A rising and a falling line that cross near the origin, so all four regions are visible. */
export function pickCrossingLines(random: Random): [rising: Line, falling: Line] {
  const crossing = [random.int(-1, 1), random.int(-2, 2)] as const;
  return [createLine(crossing, random.int(1, 2)), createLine(crossing, -random.int(1, 2))];
}
