import { combinations } from "es-toolkit";
import { partsOf } from "../../checking/shapes/simplified";
import { likeKey, type Term } from "../../exact/polynomial";
import { polynomialOf } from "../../exact/value";
import { negation, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr, MathNode } from "../../syntax/nodes";
import { someNode } from "../../syntax/traverse";

/** A term flattened into its sign and the factors of its numerator and denominator. */
export interface Factors {
  readonly top: readonly Expr[];
  readonly bottom: readonly Expr[];
  readonly isNegative: boolean;
}

export function splitFactors(term: Expr): Factors {
  const { top, bottom, minusSigns } = partsOf(term);
  return { top, bottom, isNegative: minusSigns % 2 === 1 };
}

export function joinFactors({ top, bottom, isNegative }: Factors): Expr {
  const magnitude = bottom.length > 0 ? quotient(product(top), product(bottom)) : product(top);
  return isNegative ? negation(magnitude) : magnitude;
}

export function isConstant(node: MathNode): boolean {
  return !someNode(node, (part) => part.kind === "variable" && part.name !== "π");
}

export function isSum(expr: Expr): boolean {
  return expr.kind === "sum";
}

/** The greatest common divisor of the leading numbers of two terms, when it is above 1. */
export function getCommonDivisors(first: Expr, second: Expr): Expr[] {
  const [a, b] = [first, second].map((term) => {
    const [leading] = splitFactors(term.kind === "plusMinus" ? term.operand : term).top;
    return leading?.kind === "number" ? leading.value : undefined;
  });
  const divisor = a && b && a.gcd(b);
  return divisor?.gt(1) ? [rational(divisor)] : [];
}

export function removeAt<Item>(items: readonly Item[], ...indexes: number[]): Item[] {
  return items.filter((_, index) => !indexes.includes(index));
}

export function replaceAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((current, position) => (position === index ? item : current));
}

/** A term of a sum that has no sum inside it, with its exact value. */
export interface MonomialTerm extends Term {
  readonly expr: Expr;
  readonly index: number;
}

/** Several rules read the monomials of each sum. */
const monomialCache = new WeakMap<readonly Expr[], MonomialTerm[]>();

function getMonomialTerms(terms: readonly Expr[]): MonomialTerm[] {
  const monomials = monomialCache.get(terms) ?? computeMonomialTerms(terms);
  monomialCache.set(terms, monomials);
  return monomials;
}

function computeMonomialTerms(terms: readonly Expr[]): MonomialTerm[] {
  return terms.flatMap((expr, index) => {
    if (someNode(expr, ({ kind }) => kind === "sum" || kind === "plusMinus")) return [];
    const [term] = polynomialOf(expr)?.values() ?? [];
    return term ? [{ ...term, expr, index }] : [];
  });
}

export function areLikeTerms(first: Term, second: Term): boolean {
  return likeKey(first) === likeKey(second);
}

/** Replaces each pair of monomials in the sum `expr` with each result of `combine`. */
export function combineMonomials(
  expr: Expr,
  combine: (first: MonomialTerm, second: MonomialTerm) => Expr[],
): Expr[] {
  if (expr.kind !== "sum") return [];
  return combinations(getMonomialTerms(expr.terms), 2).flatMap(([first, second]) => {
    if (!first || !second) return [];
    const otherTerms = removeAt(expr.terms, first.index, second.index);
    return combine(first, second).map((combined) => sum([combined, ...otherTerms]));
  });
}
