import type { Markup } from "../../domain/typeset/markup";
import { splitSlope, type Line } from "./lines";
import { written } from "./math";
import { describeVerticalMove, formatPoint } from "./plane";
import { step } from "./steps";

/** Steps that read b and then m from the graph of a line. */
export function buildGraphReadingSteps({ slope, intercept }: Line): Markup[] {
  const { rise, run } = splitSlope(slope);
  return [
    step(`The line crosses the $y$-axis at $${intercept}$.`, `b=${intercept}`),
    step(
      `From there to $${formatPoint([run, intercept + rise])}$, go ${describeVerticalMove(rise)} and right $${run}$. Slope is rise over run.`,
      `m=${written(slope)}`,
    ),
  ];
}
