import type Fraction from "fraction.js";
import { formula } from "../../../typeset/markup";
import type { Comparator, Expr, Relation } from "../../syntax/nodes";
import type { Explanation } from "../step-writer";

export function explainAxisParallelLine(isVertical: boolean): Explanation {
  const [name, direction] = isVertical ? ["x", "vertical"] : ["y", "horizontal"];
  return {
    rule: "plot-points",
    reason: `Every point has the same $${name}$, so the line is ${direction}. Plot two such points and draw the line through them.`,
  };
}

export function explainPlotIntercept(): Explanation {
  return {
    rule: "plot-intercept",
    reason: "In the form $y=mx+b$, the line crosses the $y$-axis at $b$. Plot that point first.",
  };
}

export function explainFollowSlope(slope: Expr, rise: Fraction, run: Fraction): Explanation {
  return {
    rule: "follow-slope",
    reason: `The slope is ${formula(slope)}, so go ${rise.s < 0n ? "down" : "up"} $${rise.n}$ and right $${run.n}$ to a second point. Draw the line through both points.`,
  };
}

export function explainBoundary(comparator: Comparator): Explanation {
  const style = comparator.endsWith("=")
    ? "**solid**, because points on it are solutions"
    : "**dashed**, because points on it are not solutions";
  return {
    rule: "boundary-line",
    reason: `Use an equals sign to get the boundary line. It will be ${style}.`,
  };
}

export function explainShading(solved: Relation, isVertical: boolean): Explanation {
  const [greater, less] = isVertical ? ["to the right of", "to the left of"] : ["above", "below"];
  const side = solved.comparators[0].startsWith(">") ? greater : less;
  return {
    rule: "shade-region",
    reason: `Since ${formula(solved)}, shade ${side} the line. Every shaded point is a solution. Name one.`,
  };
}

export function explainSidePoints(
  input: string,
  [left, right]: readonly [Expr, Expr],
  shape: "U" | "V",
): Explanation {
  return {
    rule: "plot-points",
    reason: `Substitute ${formula(left)} and ${formula(right)} for $${input}$ to get a point on each side of the vertex. Join the three points in a ${shape} shape.`,
  };
}
