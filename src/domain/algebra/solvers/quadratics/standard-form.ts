import { degree } from "../../exact/polynomial";
import { polynomialToExpr } from "../../exact/to-expression";
import { polynomialOf } from "../../exact/value";
import { opposite } from "../../rules/read";
import { equation, rational, sum } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { termsOf } from "../../syntax/traverse";
import { applyOperation } from "../equations/balance";
import { clearDenominators, divideByCommonFactor } from "../equations/clearing";
import { swapSides } from "../equations/isolate";
import { simplifySides } from "../equations/prepare";
import { getNonzeroTerms } from "../equations/terms";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import * as wording from "./wording";

export function writeStandardOrder(writer: StepWriter, expr: Expr): Expr {
  const polynomial = polynomialOf(expr);
  if (!polynomial) throw createUnsupportedError();
  return polynomialToExpr(polynomial, writer.writeNumber);
}

/** Brings every term to the left, highest power first, and leaves 0 on the right. */
export function setToZero(writer: StepWriter, start: Relation, unknown: string): Relation {
  let line = simplifySides(writer, start);
  const [left = 0, right = 0] = line.sides.map((side) => degree(polynomialOf(side) ?? new Map()));
  if (right > left) line = swapSides(writer, line, unknown);
  const moved = getNonzeroTerms(line.sides[1]);
  if (moved.length === 0) {
    const ordered = writeStandardOrder(writer, line.sides[0]);
    return writer.writeStep(wording.explainOrderTerms(), equation(ordered, rational(0)), [ordered]);
  }
  const unsimplified = (side: Expr): Expr => sum([...termsOf(side), ...moved.map(opposite)]);
  const result = (side: Expr): Expr => writeStandardOrder(writer, unsimplified(side));
  return applyOperation(writer, line, {
    explanation: wording.explainSetToZero(moved),
    unsimplified,
    result,
  });
}

/** Sets an equation to zero with the smallest whole coefficients, the first one positive. */
export function toSimplestStandardForm(
  writer: StepWriter,
  start: Relation,
  unknown: string,
): Relation {
  return divideByCommonFactor(writer, clearDenominators(writer, setToZero(writer, start, unknown)));
}
