import { partition } from "es-toolkit";
import { rationalOf } from "../../exact/value";
import { REVERSED } from "../../sets/links";
import { equation, negation, product, quotient, sum } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { termsOf, variablesOf } from "../../syntax/traverse";
import type { RelationRule, RuleTable } from "./rule";
import { mapComparators, replaceSide } from "./sides";
import { isConstant, joinFactors, removeAt, splitFactors, type Factors } from "./terms";

interface MovableTerm {
  readonly sideIndex: number;
  readonly term: Expr;
  readonly remainder: Expr;
}

/**
 * The terms that a student has reason to move: a constant away from a variable, and a variable
 * term toward a side that has a variable in `relation` or in `written`.
 */
export function listMovableTerms(relation: Relation, written: MathNode): MovableTerm[] {
  const lines = written.kind === "relation" ? [relation, written] : [relation];
  const hasSeveralVariables = variablesOf(relation).length > 1;
  return relation.sides.flatMap((side, sideIndex) => {
    const hasVariableOpposite = lines.some(
      ({ sides }) => !removeAt(sides, sideIndex).every(isConstant),
    );
    const terms = termsOf(side);
    return terms.flatMap((term, index) =>
      isConstant(term) || hasVariableOpposite || hasSeveralVariables
        ? [{ sideIndex, term, remainder: sum(removeAt(terms, index)) }]
        : [],
    );
  });
}

/** Moving the only term of a side is plausible only if `written` shows the resulting zero. */
function isPlausibleMove({ term, remainder }: MovableTerm, written: MathNode): boolean {
  if (!isConstant(term) || !isConstant(remainder)) return true;
  return written.kind !== "relation" || written.sides.some((side) => rationalOf(side)?.equals(0));
}

/** x + 4 = 9 → x = 9 + 4 */
function moveTermKeepingSign(relation: Relation, written: MathNode): Relation[] {
  return listMovableTerms(relation, written)
    .filter((move) => isPlausibleMove(move, written))
    .map(({ sideIndex, term, remainder }) =>
      replaceSide(relation, sideIndex, remainder, (other) => sum([other, term])),
    );
}

/** x + 2 = 6 → x = 6, and 1 < x + 2 < 6 → 1 < x < 4 */
function removeTermFromOneSide(relation: Relation, written: MathNode): Relation[] {
  return listMovableTerms(relation, written)
    .filter(({ sideIndex }) => relation.sides[sideIndex]?.kind === "sum")
    .filter(({ term, remainder }) => !isConstant(term) || !isConstant(remainder))
    .flatMap(({ sideIndex, term, remainder }) =>
      removeAt([...relation.sides.keys()], sideIndex).map((skippedIndex) =>
        replaceSide(relation, sideIndex, remainder, (other, index) =>
          index === skippedIndex ? other : sum([other, negation(term)]),
        ),
      ),
    );
}

/** 5x = 2x + 15 → 3x = 2x + 15 */
function subtractFromOppositeSide(relation: Relation, written: MathNode): Relation[] {
  const hasVariablesOnBothSides = (line: MathNode): boolean =>
    line.kind === "relation" && !line.sides.some(isConstant);
  if (![relation, written].every(hasVariablesOnBothSides)) return [];
  return listMovableTerms(relation, written).map(({ sideIndex, term, remainder }) =>
    replaceSide(relation, sideIndex, sum([remainder, term]), (other) =>
      sum([other, negation(term)]),
    ),
  );
}

/**
 * Removes the coefficient from each side that is a single term, and replaces the other sides with
 * the result of `undo`. A negative coefficient yields both directions of an inequality.
 */
function undoCoefficient(
  relation: Relation,
  isApplicable: (coefficient: Factors) => boolean,
  undo: (other: Expr, coefficient: Expr) => Expr,
): Relation[] {
  return relation.sides.flatMap((side, index) =>
    variablesOf(side).flatMap((name) => {
      const factors = splitFactors(side);
      const [unknown, top] = partition(factors.top, (factor) => variablesOf(factor).includes(name));
      const coefficient = { ...factors, top: top.filter((part) => !rationalOf(part)?.equals(1)) };
      if (unknown.length === 0 || !isApplicable(coefficient)) return [];
      const result = replaceSide(relation, index, product(unknown), (other) =>
        undo(other, joinFactors(coefficient)),
      );
      const canReverse = factors.isNegative && relation.comparators[0] !== "=";
      return canReverse ? [result, mapComparators(result, (sign) => REVERSED[sign])] : [result];
    }),
  );
}

function isMultiplier({ top }: Factors): boolean {
  return top.length > 0;
}

function isDivisor({ top, bottom }: Factors): boolean {
  return top.length === 0 && bottom.length > 0;
}

function multiply(other: Expr, coefficient: Expr): Expr {
  return product([other, coefficient]);
}

/** 3x = 15 → x = 12 */
function subtractCoefficient(relation: Relation): Relation[] {
  return undoCoefficient(relation, isMultiplier, (other, coefficient) =>
    sum([other, negation(coefficient)]),
  );
}

/** 4x = 3 → x = 4/3 */
function divideUpsideDown(relation: Relation): Relation[] {
  return undoCoefficient(relation, isMultiplier, (other, coefficient) =>
    quotient(coefficient, other),
  );
}

/** −3x = 12 → 3x = 12 or x = 4 */
function dropCoefficientSign(relation: Relation): Relation[] {
  const unsigned = relation.sides.flatMap((side, index) =>
    side.kind === "negation" && !isConstant(side)
      ? [replaceSide(relation, index, side.operand)]
      : [],
  );
  const divided = undoCoefficient(
    relation,
    ({ isNegative }) => isNegative,
    (other, coefficient) => quotient(other, negation(coefficient)),
  );
  return [...unsigned, ...divided];
}

/** x/3 = 4/5 → 4x = 15 */
function multiplyStraightAcross({ sides: [left, right], comparators }: Relation): Relation[] {
  if (left.kind !== "quotient" || right.kind !== "quotient" || comparators[0] !== "=") return [];
  const numerators = product([left.numerator, right.numerator]);
  return [equation(numerators, product([left.denominator, right.denominator]))];
}

export const EQUATION_RULES: RuleTable<RelationRule> = [
  ["drop-negative-coefficient", dropCoefficientSign],
  ["move-term-keep-sign", moveTermKeepingSign],
  ["change-one-side-only", removeTermFromOneSide],
  ["change-one-side-only", subtractFromOppositeSide],
  ["multiply-instead-of-divide", (relation) => undoCoefficient(relation, isMultiplier, multiply)],
  ["divide-instead-of-multiply", (relation) => undoCoefficient(relation, isDivisor, multiply)],
  ["subtract-coefficient", subtractCoefficient],
  ["divide-upside-down", divideUpsideDown],
  ["cross-multiply-straight", multiplyStraightAcross],
];
