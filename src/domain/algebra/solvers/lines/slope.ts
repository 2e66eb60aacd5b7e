import { valueOf } from "../../exact/value";
import { isZero } from "../../rules/read";
import type { Worked } from "../../steps/step";
import {
  equation,
  list,
  negation,
  phrase,
  product,
  quotient,
  rational,
  sum,
  tuple,
  variable,
} from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { solveLinear } from "../equations/linear";
import { getNonzeroTerms } from "../equations/terms";
import { writeValue } from "../equations/write-value";
import type { Point } from "../problem";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { getLinearCoefficients, requireAxes } from "./coefficients";
import { solveForOutput } from "./forms";
import * as wording from "./wording";

interface SlopeIntercept {
  readonly slope: Expr;
  readonly intercept: Expr;
}

export function buildSlopeLine(slope: Expr): Relation {
  return equation(variable("m"), slope);
}

/** Applies the slope formula to two points. Returns undefined for a vertical line. */
export function writeSlopeBetween(
  writer: StepWriter,
  [[x1, y1], [x2, y2]]: readonly [Point, Point],
): Expr | undefined {
  const compute = (expr: Expr): Expr => writeValue(valueOf(expr), writer.writeNumber);
  const substituted = quotient(sum([y2, negation(y1)]), sum([x2, negation(x1)]));
  const [rise, run] = [compute(substituted.numerator), compute(substituted.denominator)];
  if (isZero(rise) && isZero(run)) {
    throw createUnsupportedError("Those are the same point. A line needs two different points.");
  }
  writer.writeStep(wording.explainSlopeFormula(), buildSlopeLine(substituted), [substituted]);
  writer.writeStep(wording.explainRiseAndRun(), buildSlopeLine(quotient(rise, run)), [rise, run]);
  if (isZero(run)) return undefined;
  const slope = compute(quotient(rise, run));
  writer.writeStep(wording.explainReduceSlope(), buildSlopeLine(slope), [slope]);
  return slope;
}

/** Rewrites `line` as y = mx + b. A vertical line is rewritten as x = a and returns undefined. */
export function writeSlopeInterceptForm(
  writer: StepWriter,
  line: Relation,
): SlopeIntercept | undefined {
  const axes = requireAxes(line);
  const coefficients = getLinearCoefficients(line, axes);
  if (!coefficients) throw createUnsupportedError("I can do that only for a straight line.");
  const { a, b, c } = coefficients;
  const [input, output] = axes;
  if (b.n === 0n) {
    writer.writeSideWork(wording.describeSolveFor(line, input), line, (scratch) =>
      solveLinear(scratch, line, input),
    );
    return undefined;
  }
  writer.writeSideWork(wording.describeSolveFor(line, output), line, (scratch) =>
    solveForOutput(scratch, line, output),
  );
  return { slope: writer.writeNumber(a.neg().div(b)), intercept: writer.writeNumber(c.div(b)) };
}

function writeZeroSlope(writer: StepWriter, line: Relation, intercept: Expr): void {
  const [input, output] = requireAxes(line);
  const term = product([rational(0), variable(input)]);
  const after = equation(variable(output), sum([term, ...getNonzeroTerms(intercept)]));
  writer.writeStep(wording.explainMissingTerm(input), after, [term]);
}

export function findSlopeBetween(points: readonly [Point, Point]): Worked {
  const writer = new StepWriter(list(points.map(tuple), "and"));
  const slope = writeSlopeBetween(writer, points);
  if (!slope) writer.writeStep(wording.explainZeroRun(), phrase("undefined"));
  return writer.getResult(slope);
}

export function findSlope(line: Relation): Worked {
  const writer = new StepWriter(line);
  const form = writeSlopeInterceptForm(writer, line);
  if (!form) {
    writer.writeStep(wording.explainVerticalSlope(), phrase("undefined"));
    return writer.getResult();
  }
  const { slope, intercept } = form;
  if (isZero(slope)) writeZeroSlope(writer, line, intercept);
  writer.writeStep(wording.explainReadSlope(), buildSlopeLine(slope), [slope]);
  return writer.getResult(slope);
}

export function findSlopeAndIntercept(line: Relation): Worked {
  const writer = new StepWriter(line);
  const form = writeSlopeInterceptForm(writer, line);
  if (!form) {
    throw createUnsupportedError("That line is vertical, so it has no slope-intercept form.");
  }
  const { slope, intercept } = form;
  if (isZero(slope)) writeZeroSlope(writer, line, intercept);
  const answer = list([buildSlopeLine(slope), equation(variable("b"), intercept)], ",");
  writer.writeStep(wording.explainReadSlopeAndIntercept(), answer, [slope, intercept]);
  return writer.getResult();
}
