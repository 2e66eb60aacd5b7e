import Fraction from "fraction.js";
import { pairWith } from "../../exact/integers";
import { likeKey, multiplyTerms, termDegree, type Term } from "../../exact/polynomial";
import { product } from "../../syntax/build";
import { termsOf } from "../../syntax/traverse";
import * as say from "../wording/factoring";
import { factoringMethod, rootOfTerm } from "./written-sum";

/** Whether three terms step down evenly, as in ax² + bx + c, x² + bxy + cy² and x⁴ + bx² + c. */
export function isQuadraticInForm(terms: readonly Term[]): terms is readonly [Term, Term, Term] {
  const [first, middle, last, extra] = terms;
  if (!first || !middle || !last || extra || termDegree(first) < termDegree(last)) return false;
  return likeKey(multiplyTerms(first, last)) === likeKey(multiplyTerms(middle, middle));
}

/** The a, b and c of a trinomial that is quadratic in form, when they are integers. */
export function coefficientsIn(
  terms: readonly Term[],
): { a: bigint; b: bigint; c: bigint } | undefined {
  if (!isQuadraticInForm(terms) || terms.some(({ coefficient }) => coefficient.d !== 1n))
    return undefined;
  const integer = ({ coefficient }: Term): bigint => coefficient.s * coefficient.n;
  return { a: integer(terms[0]), b: integer(terms[1]), c: integer(terms[2]) };
}

function withCoefficient(term: Term, coefficient: bigint): Term {
  return { ...term, coefficient: new Fraction(coefficient) };
}

export const simpleTrinomial = factoringMethod("factor-trinomial", ({ terms, write }) => {
  const numbers = coefficientsIn(terms);
  const pair = numbers?.a === 1n && pairWith(numbers.c, numbers.b);
  if (!pair) return undefined;
  const [lead, , tail] = terms.map((term) => rootOfTerm(withCoefficient(term, 1n), 2));
  if (!lead || !tail) return undefined;
  return {
    after: product(pair.map((number) => write(lead, withCoefficient(tail, number)))),
    reason: say.simpleTrinomial(pair),
  };
});

/** The ac method. Grouping then takes over. */
export const splitMiddleTerm = factoringMethod("split-middle-term", ({ terms, write }) => {
  const numbers = coefficientsIn(terms);
  const pair = numbers && pairWith(numbers.a * numbers.c, numbers.b);
  if (!pair || !isQuadraticInForm(terms)) return undefined;
  const [first, middle, last] = terms;
  const after = write(first, ...pair.map((number) => withCoefficient(middle, number)), last);
  return {
    after,
    changed: termsOf(after).slice(1, 3),
    reason: say.splitMiddleTerm(numbers.a, numbers.c, pair, write(middle)),
  };
});
