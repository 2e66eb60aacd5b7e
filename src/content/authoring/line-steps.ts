import type { Markup } from "../../domain/typeset/markup";
import { splitSlope, type Line } from "./lines";
import { written } from "./math";
import { describeVerticalMove } from "./plane";
import { step } from "./steps";

/** Steps that read b and then m from a graph on which the `getGridPoints` of `line` are marked. */
export function buildGraphReadingSteps({ slope, intercept }: Line): Markup[] {
  const { rise, run } = splitSlope(slope);
  return [
    step(`The line crosses the $y$-axis at $${intercept}$.`, `b=${intercept}`),
    step(
      `From there to the next dot, go ${describeVerticalMove(rise)} and right $${run}$. Slope is rise over run.`,
      `m=${written(slope)}`,
    ),
  ];
}
