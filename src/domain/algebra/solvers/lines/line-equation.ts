import { valueOf } from "../../exact/value";
import { addedTerm, isZero, opposite } from "../../rules/read";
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
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { expressionsIn } from "../../syntax/traverse";
import { divideByCommonFactor } from "../equations/clearing";
import { getNonzeroTerms } from "../equations/terms";
import { writeValue } from "../equations/write-value";
import type { LineFacts, LineForm, Point, ProblemOf } from "../problem";
import { writeStandardOrder } from "../quadratics/standard-form";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { DEFAULT_AXES, getLinearCoefficients, requireAxes } from "./coefficients";
import { arrangeStandardForm, solveForOutput } from "./forms";
import { buildSlopeLine, writeSlopeBetween, writeSlopeInterceptForm } from "./slope";
import * as wording from "./wording";

const X = variable("x");
const Y = variable("y");

function multiplyBySlope(slope: Expr, factor: Expr): Expr {
  if (slope.kind === "negation") return negation(multiplyBySlope(slope.operand, factor));
  return factor === X && print(slope) === "1" ? X : product([slope, factor]);
}

function convertToForm(writer: StepWriter, line: Relation, form: LineForm): void {
  const axes = requireAxes(line);
  const coefficients = getLinearCoefficients(line, axes);
  if (!coefficients) throw createUnsupportedError("I can do that only for a straight line.");
  if (form === "point-slope") throw createUnsupportedError("Point-slope form needs a point.");
  if (form === "standard") divideByCommonFactor(writer, arrangeStandardForm(writer, line, axes));
  else if (coefficients.b.n !== 0n) solveForOutput(writer, line, axes[1]);
  else throw createUnsupportedError("That line is vertical, so it has no slope-intercept form.");
}

function writeFromIntercept(writer: StepWriter, slope: Expr, intercept: Expr): Relation {
  const addend = addedTerm(intercept);
  const term = multiplyBySlope(slope, X);
  const rule = sum([term, addend]);
  const explanation = wording.explainSlopeInterceptForm(slope, intercept);
  writer.writeStep(explanation, equation(Y, rule), [term, addend]);
  const simplified = writeStandardOrder(writer, rule);
  return writer.writeStep(wording.explainSimplify(), equation(Y, simplified), [simplified]);
}

function writeFromPoint(writer: StepWriter, slope: Expr, point: Point): Relation {
  const [x, y] = point;
  const buildLine = (subtract: (value: Expr) => Expr[]): Relation =>
    equation(sum([Y, ...subtract(y)]), multiplyBySlope(slope, sum([X, ...subtract(x)])));
  const substituted = buildLine((value) => [negation(value)]);
  writer.writeStep(wording.explainPointSlopeForm(slope, point), substituted, [x, y]);
  const simplified = buildLine((value) => getNonzeroTerms(value).map(opposite));
  return writer.writeStep(wording.explainSimplifySigns(point), simplified);
}

/** Writes the line through `point`. An undefined `slope` means a vertical line. */
function writeLine(
  writer: StepWriter,
  slope: Expr | undefined,
  point: Point,
  form: LineForm,
): void {
  const [x, y] = point;
  if (!slope) writer.writeStep(wording.explainVerticalLine(point), equation(X, x), [x]);
  else if (form === "point-slope") writeFromPoint(writer, slope, point);
  else if (isZero(slope))
    writer.writeStep(wording.explainHorizontalLine(point), equation(Y, y), [y]);
  else if (isZero(x)) convertToForm(writer, writeFromIntercept(writer, slope, y), form);
  else convertToForm(writer, writeFromPoint(writer, slope, point), form);
}

/** The slope of a line parallel or perpendicular to `reference`, or undefined if it is vertical. */
function writeRelatedSlope(
  writer: StepWriter,
  direction: "parallel" | "perpendicular",
  reference: Relation,
): Expr | undefined {
  if (requireAxes(reference) !== DEFAULT_AXES) throw createUnsupportedError();
  const slope = writeSlopeInterceptForm(writer, reference)?.slope;
  if (!slope || isZero(slope)) {
    const isVertical = !slope === (direction === "parallel");
    writer.prefixNextReason(wording.describeAxisParallelLines(direction, !slope, isVertical));
    return isVertical ? undefined : rational(0);
  }
  if (direction === "parallel") {
    writer.writeStep(wording.explainParallelSlope(), buildSlopeLine(slope), [slope]);
    return slope;
  }
  const perpendicular = writeValue(valueOf(quotient(rational(-1), slope)), writer.writeNumber);
  const explanation = wording.explainPerpendicularSlope(slope);
  writer.writeStep(explanation, buildSlopeLine(perpendicular), [perpendicular]);
  return perpendicular;
}

export function findRelatedSlope(
  direction: "parallel" | "perpendicular",
  reference: Relation,
): Worked {
  const writer = new StepWriter(reference);
  const slope = writeRelatedSlope(writer, direction, reference);
  if (!slope) writer.writeStep(wording.explainUndefinedSlope(), phrase("undefined"));
  else if (isZero(slope)) writer.writeStep(wording.explainZeroRise(), buildSlopeLine(slope));
  return writer.getResult(slope);
}

function listGivens(facts: LineFacts): MathNode[] {
  switch (facts.kind) {
    case "equation":
      return [facts.equation];
    case "two-points":
      return facts.points.map(tuple);
    case "slope-intercept":
      return [buildSlopeLine(facts.slope), equation(variable("b"), facts.intercept)];
    case "point-slope":
      return [buildSlopeLine(facts.slope), tuple(facts.point)];
    case "parallel":
    case "perpendicular":
      return [facts.to, tuple(facts.point)];
    default:
      return [tuple(facts.point)];
  }
}

export function findLineEquation({ facts, form }: ProblemOf<"line">): Worked {
  const givens = list(listGivens(facts), ",");
  // Throws for an undefined coordinate or slope, which some forms would copy without evaluating.
  expressionsIn(givens).forEach(valueOf);
  const writer = new StepWriter(givens);
  switch (facts.kind) {
    case "equation":
      convertToForm(writer, facts.equation, form);
      break;
    case "two-points": {
      const point = facts.points.find(([x]) => isZero(x) && form !== "point-slope");
      writeLine(writer, writeSlopeBetween(writer, facts.points), point ?? facts.points[0], form);
      break;
    }
    case "slope-intercept":
      writeLine(writer, facts.slope, [rational(0), facts.intercept], form);
      break;
    case "point-slope":
      writeLine(writer, facts.slope, facts.point, form);
      break;
    case "parallel":
    case "perpendicular":
      writeLine(writer, writeRelatedSlope(writer, facts.kind, facts.to), facts.point, form);
      break;
    default:
      writeLine(writer, facts.kind === "horizontal" ? rational(0) : undefined, facts.point, form);
  }
  return writer.getResult();
}
