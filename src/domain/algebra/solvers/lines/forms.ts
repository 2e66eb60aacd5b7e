import { rational, relation, variable } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { termsOf, variablesOf } from "../../syntax/traverse";
import { removeTerm } from "../equations/balance";
import { clearDenominators, hasNestedFraction } from "../equations/clearing";
import { swapSides } from "../equations/isolate";
import { solveLinear } from "../equations/linear";
import { simplifySides } from "../equations/prepare";
import { writeStandardOrder } from "../quadratics/standard-form";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { buildStandardEquation, getLinearCoefficients, type Axes } from "./coefficients";
import * as wording from "./wording";

/** Isolates `output` and orders the other side by descending degree, as in y = mx + b. */
export function solveForOutput(writer: StepWriter, start: Relation, output: string): Relation {
  solveLinear(writer, start, output);
  const { line } = writer;
  if (line.kind !== "relation") throw createUnsupportedError();
  const rule = writeStandardOrder(writer, line.sides[1]);
  const ordered = relation(variable(output), line.comparators[0], rule);
  return writer.writeStep(wording.explainSeparateTerms(), ordered, [rule]);
}

/** Rewrites a linear equation as ax + by = c with integer a, b and c. */
export function arrangeStandardForm(writer: StepWriter, start: Relation, axes: Axes): Relation {
  const cleared = hasNestedFraction(start) ? start : clearDenominators(writer, start);
  let line = clearDenominators(writer, simplifySides(writer, cleared));
  if (variablesOf(line.sides[0]).length === 0) line = swapSides(writer, line, axes[0]);
  const purpose = { to: wording.VARIABLES_ON_LEFT };
  for (const term of termsOf(line.sides[1])) {
    if (variablesOf(term).length > 0) line = removeTerm(writer, line, term, purpose);
  }
  const constant = termsOf(line.sides[0]).find((term) => variablesOf(term).length === 0);
  if (constant) line = removeTerm(writer, line, constant, { to: wording.NUMBER_ON_RIGHT });
  const coefficients = getLinearCoefficients(line, axes);
  if (!coefficients) throw createUnsupportedError();
  const ordered = buildStandardEquation(coefficients, axes, rational);
  return writer.writeStep(wording.explainOrderTerms(axes[0]), ordered, [ordered.sides[0]]);
}
