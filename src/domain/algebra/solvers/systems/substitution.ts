import { minBy } from "es-toolkit/array";
import { asRational, coefficientOf, degree } from "../../exact/polynomial";
import { polynomialOf } from "../../exact/value";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { solveLinear } from "../equations/linear";
import {
  hasVariable,
  isPolynomialIn,
  isSolved,
  mirrorRelation,
  subtractSides,
} from "../equations/sides";
import type { Axes } from "../lines/coefficients";
import type { Target } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import {
  solveReducedEquation,
  writeBackSubstitution,
  writeIntersections,
} from "./back-substitution";
import * as wording from "./wording";

/** Ranks how much work isolating the target takes: lower is less, and Infinity is impossible. */
function getIsolationCost({ line, unknown }: Target): number {
  const polynomial = polynomialOf(subtractSides(line));
  if (!polynomial || degree(polynomial, unknown) !== 1) return Infinity;
  const coefficient = asRational(coefficientOf(polynomial, unknown, 1));
  if (!coefficient) return Infinity;
  const conditions = [
    variablesOf(line).length === 1,
    isSolved(line, unknown),
    coefficient.equals(1),
    [...polynomial.values()].every((term) => term.coefficient.divisible(coefficient)),
    true,
  ];
  return conditions.indexOf(true);
}

function isolateTarget(writer: StepWriter, { line, unknown }: Target): Relation {
  if (isSolved(line, unknown)) {
    return hasVariable(line.sides[0], unknown) ? line : mirrorRelation(line);
  }
  return writer.writeSideWork(wording.describeIsolation(line, unknown), line, (scratch) => {
    solveLinear(scratch, line, unknown);
    if (scratch.line.kind !== "relation") throw createUnsupportedError();
    return scratch.line;
  });
}

export function solveBySubstitution(
  writer: StepWriter,
  equations: readonly [Relation, Relation],
  axes: Axes,
): void {
  const candidates = equations.flatMap((line) => axes.map((unknown) => ({ line, unknown })));
  const source = minBy(candidates, getIsolationCost);
  const isPolynomial = candidates.every(({ line, unknown }) => isPolynomialIn(line, unknown));
  if (!source || !isPolynomial || getIsolationCost(source) === Infinity) {
    throw createUnsupportedError();
  }
  const other = equations[source.line === equations[0] ? 1 : 0];
  const remaining = axes[source.unknown === axes[0] ? 1 : 0];
  if (
    !equations.some((line) => degree(polynomialOf(subtractSides(line)) ?? new Map(), remaining))
  ) {
    throw createUnsupportedError();
  }

  const solved = { line: isolateTarget(writer, source), unknown: source.unknown };
  let reduced = other;
  if (hasVariable(other, source.unknown)) {
    const values = new Map([[source.unknown, solved.line.sides[1]]]);
    reduced = writeSubstitution(
      writer,
      other,
      values,
      wording.describeSubstitution(solved.line, other),
    );
  } else if (!isSolved(other, remaining))
    writer.prefixNextReason(wording.describeNextEquation(other));

  const roots = solveReducedEquation(writer, { line: reduced, unknown: remaining });
  if (roots.length > 1) writeIntersections(writer, solved, remaining, roots);
  else if (roots[0]) writeBackSubstitution(writer, solved, remaining, roots[0]);
}
