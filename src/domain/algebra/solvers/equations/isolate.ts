import { product, sum } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import type { Statement } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { removeCoefficient, removeTerm } from "./balance";
import { mapSides, hasVariable, getSides, mirrorRelation } from "./sides";
import { getCore, getTermParts, getTermsWith, writeTerm } from "./terms";
import * as wording from "./wording";

export function swapSides(writer: StepWriter, line: Relation, unknown: string): Relation {
  return writer.writeStep(wording.explainSwapSides(line, unknown), mirrorRelation(line));
}

/** Moves the unknown's terms to the left, collecting them where their coefficient is positive. */
function gatherUnknownTerms(writer: StepWriter, start: Relation, unknown: string): Relation {
  const [left = [], right = []] = start.sides.map((side) => getTermsWith(side, unknown));
  const [leftTerm] = left;
  const [rightTerm] = right;
  if (!rightTerm) return start;
  if (!leftTerm) return swapSides(writer, start, unknown);

  const remove = (line: Relation, term: Expr): Relation =>
    removeTerm(writer, line, term, { gatherUnknownTerms: unknown }, unknown);
  const [onLeft, onRight] = [getTermParts(leftTerm), getTermParts(rightTerm)];
  const excess = onRight.coefficient.sub(onLeft.coefficient);
  const areSingle = [left, right, onLeft.factors, onRight.factors].every(
    ({ length }) => length === 1,
  );
  const [isLeftBare, isRightBare] = start.sides.map(({ kind }) => kind !== "sum");
  if (!areSingle || isLeftBare || excess.lte(0)) {
    return right.reduce(remove, start);
  }
  // Swapping first keeps 5 = x from being the line before the answer.
  if (isRightBare && excess.equals(1)) return remove(swapSides(writer, start, unknown), leftTerm);
  return swapSides(writer, remove(start, leftTerm), unknown);
}

/** ax − cx becomes (a − c)x. */
function factorOut<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  side: Expr,
  unknown: string,
): Line {
  const cores = termsOf(side).map((term) => getCore(term, unknown));
  const [core] = cores;
  if (!core || cores.some((item) => !item || print(item) !== print(core)))
    throw createUnsupportedError();
  const multipliers = termsOf(side).map((term) => {
    const parts = getTermParts(term);
    const factors = parts.factors.filter((factor) => !hasVariable(factor, unknown));
    return writeTerm({ ...parts, factors }, writer.writeNumber);
  });
  const factored = product([core, sum(multipliers)]);
  const after = mapSides(line, (item) => (hasVariable(item, unknown) ? factored : item));
  return writer.writeStep(wording.explainFactorOut(core), after, [factored]);
}

/**
 * Isolates the part of a prepared line that contains `unknown`: x, or |x − 1|, or (x + 2)². The
 * parts of a chain or an "or" are solved together, so they must contain it in the same way.
 */
export function isolate<Line extends Statement>(
  writer: StepWriter,
  start: Line,
  unknown: string,
): Line {
  const isTwoSided = start.kind === "relation" && start.sides.length === 2;
  let line = isTwoSided ? (gatherUnknownTerms(writer, start, unknown) as Line) : start;
  for (;;) {
    const side = getSides(line).find((item) => hasVariable(item, unknown));
    if (!side) return line;
    const constant = termsOf(side).find((term) => !hasVariable(term, unknown));
    if (constant) {
      const leave = sum(termsOf(side).filter((term) => term !== constant));
      line = removeTerm(writer, line, constant, { leave }, unknown);
    } else if (side.kind === "sum") line = factorOut(writer, line, side, unknown);
    else {
      const core = getCore(side, unknown);
      if (!core) throw createUnsupportedError();
      line = removeCoefficient(writer, line, side, core, unknown);
      if (core.kind !== "sum") return line;
    }
  }
}
