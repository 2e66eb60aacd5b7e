import { formula, type Markup } from "../../../typeset/markup";
import { tuple } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import type { Point } from "../problem";
import type { Explanation } from "../step-writer";

export const VARIABLES_ON_LEFT = "get the variables on the left";
export const NUMBER_ON_RIGHT = "get the number on the right";

export function describeSolveFor(line: Relation, name: string): Markup {
  return `First solve ${formula(line)} for $${name}$.`;
}

export function describeAxisParallelLines(
  direction: "parallel" | "perpendicular",
  isReferenceVertical: boolean,
  isResultVertical: boolean,
): Markup {
  const [reference, result] = [isReferenceVertical, isResultVertical].map((isVertical) =>
    isVertical ? "vertical" : "horizontal",
  );
  return `The given line is ${reference}, so a line ${direction} to it is ${result}.`;
}

export function explainSeparateTerms(): Explanation {
  return {
    rule: "order-terms",
    reason: "Write each term with its number in front, and the constant last.",
  };
}

export function explainOrderTerms(input: string): Explanation {
  return { rule: "order-terms", reason: `Write the $${input}$ term first.` };
}

export function explainSlopeFormula(): Explanation {
  return {
    rule: "slope-formula",
    reason:
      "Slope is rise over run, $m=(y_2-y_1)/(x_2-x_1)$. Put in the coordinates, in the same order on the top and the bottom.",
  };
}

export function explainRiseAndRun(): Explanation {
  return { rule: "work-out", reason: "Subtract to find the rise on top and the run below." };
}

export function explainReduceSlope(): Explanation {
  return { rule: "work-out", reason: "Simplify the fraction. Watch the sign." };
}

export function explainZeroRun(): Explanation {
  return {
    rule: "vertical-slope",
    reason: "The run is $0$, so the line is vertical, and you can't divide by $0$.",
  };
}

export function explainVerticalSlope(): Explanation {
  return {
    rule: "vertical-slope",
    reason:
      "Every point has the same $x$, so the line is vertical. Its run is $0$, and you can't divide by $0$.",
  };
}

export function explainUndefinedSlope(): Explanation {
  return { rule: "vertical-slope", reason: "Its run is $0$, and you can't divide by $0$." };
}

export function explainZeroRise(): Explanation {
  return { rule: "zero-slope", reason: "It has no rise, however far it runs." };
}

export function explainMissingTerm(input: string): Explanation {
  return {
    rule: "zero-slope",
    reason: `There is no $${input}$ term, so the line is horizontal. Write it in the form $y=mx+b$.`,
  };
}

export function explainReadSlope(): Explanation {
  return {
    rule: "read-slope",
    reason: "In the form $y=mx+b$, the slope $m$ is the number that multiplies $x$, with its sign.",
  };
}

export function explainReadSlopeAndIntercept(): Explanation {
  return {
    rule: "read-slope-and-intercept",
    reason:
      "In the form $y=mx+b$, the slope $m$ multiplies $x$, and the $y$-intercept $b$ is the constant. Give $m$, then $b$.",
  };
}

export function explainParallelSlope(): Explanation {
  return {
    rule: "parallel-slope",
    reason:
      "Parallel lines have the same slope, so use the number that multiplies $x$ in the given line.",
  };
}

export function explainPerpendicularSlope(slope: Expr): Explanation {
  return {
    rule: "perpendicular-slope",
    reason: `The given line has slope ${formula(slope)}. Perpendicular slopes are opposite reciprocals, so flip it and change its sign.`,
  };
}

export function explainSlopeInterceptForm(slope: Expr, intercept: Expr): Explanation {
  return {
    rule: "slope-intercept-form",
    reason: `The slope is ${formula(slope)} and the $y$-intercept is ${formula(intercept)}. Put them into $y=mx+b$ as $m$ and $b$.`,
  };
}

export function explainPointSlopeForm(slope: Expr, point: Point): Explanation {
  return {
    rule: "point-slope-form",
    reason: `Put the slope ${formula(slope)} and the point ${formula(tuple(point))} into point-slope form, $y-y_1=m(x-x_1)$.`,
  };
}

export function explainSimplify(): Explanation {
  return { rule: "simplify-sides", reason: "Write the right side as simply as you can." };
}

export function explainSimplifySigns(point: Point): Explanation {
  const reason = point.some(({ kind }) => kind === "negation")
    ? "Simplify the signs: subtracting a negative is the same as adding."
    : "Subtracting $0$ changes nothing, so leave it out.";
  return { rule: "simplify-signs", reason };
}

export function explainVerticalLine(point: Point): Explanation {
  return {
    rule: "vertical-line",
    reason: `A vertical line has a run of $0$: every point on it has the same $x$ as ${formula(tuple(point))}. Write that as an equation.`,
  };
}

export function explainHorizontalLine(point: Point): Explanation {
  return {
    rule: "horizontal-line",
    reason: `A horizontal line has slope $0$: every point on it has the same $y$ as ${formula(tuple(point))}. Write that as an equation.`,
  };
}
