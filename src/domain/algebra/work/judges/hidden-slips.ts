import type Fraction from "fraction.js";
import { tryMath } from "../../errors";
import {
  degree,
  equals,
  scale,
  subtract,
  symbolsOf,
  type Polynomial,
} from "../../exact/polynomial";
import { ratioAsPolynomial } from "../../exact/ratio";
import { polynomialOf, valueOf } from "../../exact/value";
import type { MathNode, Relation } from "../../syntax/nodes";
import { expressionsIn, termsOf } from "../../syntax/traverse";

/*
 * Solution sets cannot tell 7x = 0 from 9x = 0, or 3 = 9 from 6 = 9. Such lines are compared by
 * their form instead: left − right may only be multiplied by a number that a student would choose.
 */

interface PolynomialLine {
  readonly relation: Relation;
  readonly sides: readonly [Polynomial, Polynomial];
  readonly difference: Polynomial;
  readonly isStrict: boolean;
}

function toPolynomialLine(line: MathNode): PolynomialLine | undefined {
  if (line.kind !== "relation" || line.sides.length > 2) return undefined;
  const outcome = tryMath(() => line.sides.map((side) => ratioAsPolynomial(valueOf(side))));
  const [left, right] = outcome.ok ? outcome.value : [];
  if (!left || !right || equals(left, right)) return undefined;
  return {
    relation: line,
    sides: [left, right],
    difference: subtract(left, right),
    isStrict: !line.comparators[0].includes("="),
  };
}

function getShape({ difference, isStrict }: PolynomialLine): string {
  return [isStrict, degree(difference), ...symbolsOf(difference).sort()].join();
}

/** The rational number that turns `source` into `result`, if there is one. */
function findMultiplier(source: Polynomial | undefined, result: Polynomial): Fraction | undefined {
  const [first] = source ?? [];
  const multiplier = first && result.get(first[0])?.coefficient.div(first[1].coefficient);
  if (!source || !multiplier) return undefined;
  return equals(scale(source, multiplier), result) ? multiplier : undefined;
}

/** Whether `parts` are two or more nonzero multiples of `sourceParts`, all by one number. */
function areScaled(parts: readonly Polynomial[], sourceParts: readonly Polynomial[]): boolean {
  const [first, ...others] = parts.map((part, index) => findMultiplier(sourceParts[index], part));
  return !!first && others.length > 0 && others.every((multiplier) => multiplier?.equals(first));
}

function listNonzeroTerms({ relation }: PolynomialLine): Polynomial[] {
  const terms = relation.sides.flatMap(termsOf).flatMap((term) => polynomialOf(term) ?? []);
  return terms.filter((term) => term.size > 0);
}

/** Whether `value` or its reciprocal is an integer, or is written in one of `lines`. */
function isLikelyMultiplier(value: Fraction, lines: readonly PolynomialLine[]): boolean {
  if (value.n === 1n || value.d === 1n) return true;
  return lines
    .flatMap(({ relation }) => expressionsIn(relation))
    .flatMap((expr) => [...(polynomialOf(expr)?.values() ?? [])])
    .some(({ coefficient }) =>
      [value, value.inverse()].some((own) => own.equals(coefficient.abs())),
    );
}

function isPlausibleStep(line: PolynomialLine, source: PolynomialLine): boolean {
  const multiplier = findMultiplier(source.difference, line.difference)?.abs();
  if (!multiplier) return false;
  if (multiplier.equals(1) || line.difference.size > 1) return true;
  const keepsOneSide = line.sides.some((side, index) => equals(side, source.sides[index] ?? side));
  if (keepsOneSide && line.sides.every((side) => side.size > 0)) return false;
  return (
    isLikelyMultiplier(multiplier, [source, line]) ||
    areScaled(line.sides, source.sides) ||
    areScaled(listNonzeroTerms(line), listNonzeroTerms(source))
  );
}

/** Whether `line` has the shape of some of `earlierLines`, yet follows from none of those. */
export function hasHiddenSlip(line: MathNode, earlierLines: readonly MathNode[]): boolean {
  const written = toPolynomialLine(line);
  if (!written) return false;
  const sources = earlierLines
    .flatMap((earlier) => toPolynomialLine(earlier) ?? [])
    .filter((source) => getShape(source) === getShape(written));
  return sources.length > 0 && !sources.some((source) => isPlausibleStep(written, source));
}
