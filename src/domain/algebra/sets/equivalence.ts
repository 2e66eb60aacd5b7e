import {
  coefficientOf,
  degree,
  equals,
  fromTerms,
  likeKey,
  multiply,
  ONE,
  symbolsOf,
  termDegree,
  type Polynomial,
  type Term,
} from "../exact/polynomial";
import { isOpaqueSymbol } from "../exact/powers";
import { signOf, type Sign, type Surd } from "../exact/surds";
import type { MathNode } from "../syntax/nodes";
import { itemsOf, variablesOf } from "../syntax/traverse";
import { differenceOf, linksOf, REVERSED, type Link } from "./links";
import { sameSet } from "./real-set";
import { solutionSet } from "./solution-set";
import { isCombinationOf } from "./span";

/** Divides out the power of each named symbol that all the terms share. */
function withoutCommon(polynomial: Polynomial, names: readonly string[]): Polynomial {
  if (names.length === 0) return polynomial;
  const terms = [...polynomial.values()];
  const shared = (name: string): number =>
    names.includes(name) ? Math.min(...terms.map((term) => termDegree(term, name))) : 0;
  return fromTerms(
    terms.map((term) => ({
      ...term,
      powers: term.powers
        .map(([name, exponent]) => [name, exponent - shared(name)] as const)
        .filter(([, exponent]) => exponent > 0),
    })),
  );
}

/** The number, roots included, that multiplies the letters of `like`. */
function numberBefore(polynomial: Polynomial, like: Term): Surd {
  const letters = (term: Term): string => likeKey({ ...term, radicand: 1n });
  const terms = [...polynomial.values()].filter((term) => letters(term) === letters(like));
  return fromTerms(terms.map((term) => ({ ...term, powers: [] })));
}

/** The sign of the number that turns one polynomial into the other, or 0 when none does. */
function multipleSign(left: Polynomial, right: Polynomial): Sign {
  const [first] = left.values();
  if (!first) return right.size === 0 ? 1 : 0;
  const [own, other] = [numberBefore(left, first), numberBefore(right, first)];
  return equals(multiply(left, other), multiply(right, own)) ? signOf(multiply(own, other)) : 0;
}

/** Whether two equations or inequalities in any number of letters have the same graph. */
export function sameRelation(left: Link, right: Link): boolean {
  const [a, b] = [differenceOf(left), differenceOf(right)];
  if (left.comparator !== "=") {
    const sign = multipleSign(multiply(a.top, a.bottom), multiply(b.top, b.bottom));
    return (
      sign !== 0 && right.comparator === (sign > 0 ? left.comparator : REVERSED[left.comparator])
    );
  }
  const neverZero = [
    ...[a.bottom, b.bottom].filter((bottom) => bottom.size === 1).flatMap(symbolsOf),
    ...[a.top, b.top].flatMap(symbolsOf).filter((name) => name === "π" || isOpaqueSymbol(name)),
  ];
  const sign = multipleSign(withoutCommon(a.top, neverZero), withoutCommon(b.top, neverZero));
  return right.comparator === "=" && sign !== 0;
}

/** Whether two formulas give `unknown` the same value, taking no divisor to be zero. */
export function sameFormula(left: Link, right: Link, unknown: string): boolean {
  if (sameRelation(left, right)) return true;
  if (left.comparator !== "=" || right.comparator !== "=") return false;
  const [a, b] = [differenceOf(left).top, differenceOf(right).top];
  const highest = degree(a, unknown);
  const leading = (side: Polynomial): Polynomial => coefficientOf(side, unknown, highest);
  return (
    highest > 0 &&
    highest === degree(b, unknown) &&
    equals(multiply(a, leading(b)), multiply(b, leading(a)))
  );
}

export function allLinks(statement: MathNode): Link[] {
  return itemsOf(statement).flatMap((item) => (item.kind === "relation" ? linksOf(item) : []));
}

function sameSystem(left: readonly Link[], right: readonly Link[]): boolean {
  const implies = (given: readonly Link[], claimed: readonly Link[]): boolean => {
    const rows = given
      .filter((link) => link.comparator === "=")
      .map((link) => differenceOf(link).top);
    const follows = (claim: Link): boolean =>
      given.some((link) => sameRelation(link, claim)) ||
      (claim.comparator === "=" && isCombinationOf(differenceOf(claim).top, rows));
    return isCombinationOf(ONE, rows) || claimed.every(follows);
  };
  return implies(left, right) && implies(right, left);
}

/** Whether two statements have the same solutions: in one letter, in several, or linear systems. */
export function equivalent(left: MathNode, right: MathNode): boolean {
  const [letter = "x", ...others] = new Set([...variablesOf(left), ...variablesOf(right)]);
  if (others.length > 0) return sameSystem(allLinks(left), allLinks(right));
  return sameSet(solutionSet(left, letter), solutionSet(right, letter));
}
