import { uniqBy } from "es-toolkit";
import { lcm } from "../../exact/integers";
import { rationalOf } from "../../exact/value";
import { differenceOf, linksOf } from "../../sets/links";
import { power, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { someNode, termsOf, variablesOf } from "../../syntax/traverse";
import { estimateValue } from "../estimate";
import type { RelationRule, RuleTable } from "./rule";
import { mapSides } from "./sides";
import { getCommonDivisors, isConstant, joinFactors, splitFactors } from "./terms";

/** Multiplies by `multiplier` every term of `relation` that is not in `skipped`. */
function scaleTerms(relation: Relation, multiplier: Expr, skipped: readonly Expr[]): Relation {
  return mapSides(relation, (side) =>
    sum(termsOf(side).map((term) => (skipped.includes(term) ? term : product([multiplier, term])))),
  );
}

/** The terms that may be skipped together: one of `skippable`, those of one side, or all. */
function listSkippedGroups(relation: Relation, skippable: Expr[]): Expr[][] {
  const groups = [
    ...relation.sides.map((side) => termsOf(side).filter((term) => skippable.includes(term))),
    skippable,
  ].filter((group) => group.length > 1);
  return [...skippable.map((term) => [term]), ...groups];
}

function hasFraction(line: MathNode): boolean {
  return someNode(
    line,
    (part) => part.kind === "quotient" || (part.kind === "number" && part.places > 0),
  );
}

function isDivisible(term: Expr, divisor: Expr): boolean {
  const coefficient = product(splitFactors(term).top.filter(isConstant));
  return Number.isInteger(estimateValue(coefficient) / estimateValue(divisor));
}

/** 2x + 4 = 10 → x + 4 = 5. A division that leaves fractions counts only if `written` has some. */
function divideSomeTerms(relation: Relation, written: MathNode): Relation[] {
  const terms = relation.sides.flatMap(termsOf);
  const allowsFractions = hasFraction(written);
  return terms.flatMap((term) => {
    const factors = splitFactors(term);
    const top = factors.top.filter(isConstant);
    if (isConstant(term) || factors.bottom.length > 0 || top.length === 0) return [];
    const otherTerms = terms.filter((other) => other !== term);
    const divisors = [
      joinFactors({ ...factors, top }),
      ...otherTerms.flatMap((other) => getCommonDivisors(term, other)),
    ];
    return uniqBy(divisors, (divisor) => print(divisor)).flatMap((divisor) => {
      const required = otherTerms.filter(
        (other) => !allowsFractions && !isDivisible(other, divisor),
      );
      return listSkippedGroups(relation, otherTerms)
        .filter((skipped) => required.every((other) => skipped.includes(other)))
        .map((skipped) => scaleTerms(relation, quotient(rational(1), divisor), skipped));
    });
  });
}

/** The written denominators of `term`. A decimal coefficient counts as a power of ten. */
function getDenominators(term: Expr): Expr[] {
  const { top, bottom } = splitFactors(term);
  const powersOfTen = top.flatMap((factor) =>
    factor.kind === "number" && factor.places > 0
      ? [power(rational(10), rational(factor.places))]
      : [],
  );
  return [...bottom, ...powersOfTen];
}

/** x/2 + 1 = 4 → x + 1 = 8 */
function clearSomeFractions(relation: Relation): Relation[] {
  const terms = relation.sides.flatMap(termsOf);
  const denominators = terms.flatMap(getDenominators);
  if (denominators.length === 0) return [];
  const leastCommon = denominators.map((part) => rationalOf(part)?.n ?? 1n).reduce(lcm);
  const wholeTerms = terms.filter((term) => getDenominators(term).length === 0);
  const groups = listSkippedGroups(relation, wholeTerms.length > 0 ? wholeTerms : terms);
  return uniqBy([rational(leastCommon), ...denominators], (part) => print(part)).flatMap(
    (multiplier) => groups.map((skipped) => scaleTerms(relation, multiplier, skipped)),
  );
}

/** x + 2y = 5 → 3x + 6y = 5. The multiplier is read from the coefficients of `written`. */
function scaleSomeTerms(relation: Relation, written: MathNode): Relation[] {
  if (written.kind !== "relation" || variablesOf(relation).length < 2) return [];
  const [before] = linksOf(relation).map((link) => differenceOf(link).top);
  const [after] = linksOf(written).map((link) => differenceOf(link).top);
  const ratios = [...(before ?? [])]
    .flatMap(([key, { coefficient }]) => after?.get(key)?.coefficient.div(coefficient) ?? [])
    .filter((ratio) => ratio.d === 1n && !ratio.equals(1));
  return uniqBy(ratios, String).flatMap((ratio) =>
    relation.sides.flatMap(termsOf).map((term) => scaleTerms(relation, rational(ratio), [term])),
  );
}

export const SCALING_RULES: RuleTable<RelationRule> = [
  ["clear-fraction-some-terms", clearSomeFractions],
  ["divide-some-terms", divideSomeTerms],
  ["scale-some-terms", scaleSomeTerms],
];
