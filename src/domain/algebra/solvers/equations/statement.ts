import { degree } from "../../exact/polynomial";
import { hasOpaqueSymbol } from "../../exact/powers";
import { signOf } from "../../exact/surds";
import { surdOf, valueOf } from "../../exact/value";
import { differenceOf, linksOf } from "../../sets/links";
import { equation, phrase, power, rational, relation } from "../../syntax/build";
import type { List, Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import type { QuadraticMethod, Statement } from "../problem";
import { solvePolynomial } from "../quadratics/polynomial";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { solveAbsolute } from "./absolute";
import * as wording from "./case-wording";
import { clearDenominators, crossMultiply } from "./clearing";
import { orderChain, solveParts, splitChain } from "./compound";
import { rejectExtraneous } from "./extraneous";
import { isolatePart } from "./isolate-part";
import { solveLinear } from "./linear";
import {
  getRelations,
  hasUnsupportedPower,
  hasVariable,
  isInDenominator,
  isInequality,
  isPolynomialIn,
  isVariableInside,
} from "./sides";

type StatementKind = "compound" | "linear" | "fractional" | "radical" | "absolute" | "polynomial";

function isLinear(line: Relation, unknown: string): boolean {
  if (!isPolynomialIn(line, unknown)) return false;
  return linksOf(line).every((link) => {
    const { top } = differenceOf(link);
    return degree(top, unknown) <= 1 && !hasOpaqueSymbol(top);
  });
}

/** The two cases of an absolute value or a square need the same operations, applied together. */
function canSolveTogether(line: List, unknown: string): boolean {
  const parts = getRelations(line);
  const isAlike = ({ sides: [left, right, third] }: Relation): boolean =>
    left === parts[0]?.sides[0] && !hasVariable(right, unknown) && !third;
  return line.joiner === "or" && parts.every((part) => isAlike(part) && isLinear(part, unknown));
}

function solveChain(writer: StepWriter, chain: Relation, unknown: string): void {
  const unknownPositions = chain.sides.map((side) => hasVariable(side, unknown)).join();
  if (chain.sides.length > 3 || !chain.comparators.every((sign) => /[<>]/.test(sign))) {
    throw createUnsupportedError();
  }
  if (unknownPositions !== "false,true,false" || !isLinear(chain, unknown)) {
    solveStatement(writer, splitChain(writer, chain), unknown);
    return;
  }
  solveLinear(writer, chain, unknown);
  orderChain(writer, unknown);
}

function solveFractional(writer: StepWriter, start: Relation, unknown: string): void {
  if (start.comparators[0] !== "=") throw createUnsupportedError();
  const line = crossMultiply(writer, start, unknown) ?? clearDenominators(writer, start);
  if (isInDenominator(line, unknown)) throw createUnsupportedError();
  solveStatement(writer, line, unknown);
  rejectExtraneous(writer, start, unknown, wording.NO_ZERO_DENOMINATOR);
}

function solveRadical(writer: StepWriter, start: Relation, unknown: string): void {
  if (start.comparators[0] !== "=" || variablesOf(start).length > 1) throw createUnsupportedError();
  const [radical, other] = isolatePart(writer, start, unknown, "root").sides;
  if (radical.kind !== "root" || radical.index !== 2) throw createUnsupportedError();
  const number = surdOf(other);
  if (number && signOf(number) < 0) {
    writer.writeStep(wording.explainRootNeverNegative(other), phrase("no solution"));
    return;
  }
  const squared = equation(radical.radicand, power(other, rational(2)));
  solveStatement(
    writer,
    writer.writeStep(wording.explainSquareSides(), squared, squared.sides),
    unknown,
  );
  rejectExtraneous(
    writer,
    relation(other, ">=", rational(0)),
    unknown,
    wording.ROOT_NEVER_NEGATIVE,
  );
}

export function classifyStatement(statement: Statement, unknown: string): StatementKind {
  if (statement.kind === "list" || statement.sides.length > 2) return "compound";
  if (isInDenominator(statement, unknown)) return "fractional";
  if (isVariableInside(statement, "root", unknown)) return "radical";
  if (isVariableInside(statement, "absolute", unknown)) return "absolute";
  return isLinear(statement, unknown) ? "linear" : "polynomial";
}

/** Solves `statement` into `writer.line`. Returns the method used if it is a polynomial equation. */
export function solveStatement(
  writer: StepWriter,
  statement: Statement,
  unknown: string,
  method?: QuadraticMethod,
): QuadraticMethod | undefined {
  // A side that is undefined or too large is refused before the first step.
  for (const { sides } of getRelations(statement)) sides.forEach(valueOf);
  const kind = classifyStatement(statement, unknown);
  const hasOtherLetters = variablesOf(statement).some((letter) => letter !== unknown);
  if (
    hasUnsupportedPower(statement, unknown) ||
    (kind === "compound" && hasOtherLetters && isInequality(statement))
  ) {
    throw createUnsupportedError();
  }

  // The answer checker cannot order multiples of π, so it could not grade the result.
  const isEquality = getRelations(statement).every(({ comparators }) => comparators[0] === "=");
  if (!isEquality && !hasOtherLetters && hasVariable(statement, "π"))
    throw createUnsupportedError();

  if (statement.kind === "list") {
    if (canSolveTogether(statement, unknown)) solveLinear(writer, statement, unknown);
    else solveParts(writer, statement, unknown, solveStatement);
  } else if (kind === "compound") solveChain(writer, statement, unknown);
  else if (kind === "linear") solveLinear(writer, statement, unknown);
  else if (kind === "fractional") solveFractional(writer, statement, unknown);
  else if (kind === "radical") solveRadical(writer, statement, unknown);
  else if (kind === "absolute") solveAbsolute(writer, statement, unknown, solveStatement);
  else return solvePolynomial(writer, statement, unknown, solveStatement, method);
  return undefined;
}
