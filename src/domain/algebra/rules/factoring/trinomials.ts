import Fraction from "fraction.js";
import { pairWith } from "../../exact/integers";
import { multiplyTerms, termDegree, type Term } from "../../exact/polynomial";
import { type Stage } from "../../steps/rule";
import { product, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { factorsOf, termsOf } from "../../syntax/traverse";
import * as say from "../wording/factoring";
import { createFactoringRule, getTermRoot } from "./written-sum";

/** Whether three terms step down evenly, as in ax² + bx + c, x² + bxy + cy² and x⁴ + bx² + c. */
export function isQuadraticInForm(terms: readonly Term[]): terms is readonly [Term, Term, Term] {
  const [first, middle, last, extra] = terms;
  if (!first || !middle || !last || extra || termDegree(first) < termDegree(last)) return false;
  const isMeanDegree = (name: string): boolean =>
    termDegree(first, name) + termDegree(last, name) === 2 * termDegree(middle, name);
  return (
    first.radicand === last.radicand &&
    terms.every(({ powers }) => powers.every(([name]) => isMeanDegree(name)))
  );
}

/** The a, b and c of a trinomial that is quadratic in form, when they are integers. */
export function getCoefficients(
  terms: readonly Term[],
): { a: bigint; b: bigint; c: bigint } | undefined {
  if (!isQuadraticInForm(terms) || terms.some(({ coefficient }) => coefficient.d !== 1n))
    return undefined;
  const getInteger = ({ coefficient }: Term): bigint => coefficient.s * coefficient.n;
  return { a: getInteger(terms[0]), b: getInteger(terms[1]), c: getInteger(terms[2]) };
}

function replaceCoefficient(term: Term, coefficient: bigint): Term {
  return { ...term, coefficient: new Fraction(coefficient) };
}

export const monicTrinomial = createFactoringRule("factor-trinomial", ({ terms, write }) => {
  const numbers = getCoefficients(terms);
  const pair = numbers?.a === 1n && pairWith(numbers.c, numbers.b);
  if (!pair) return undefined;
  const [lead, , tail] = terms.map((term) => getTermRoot(replaceCoefficient(term, 1n), 2));
  if (!lead || !tail) return undefined;
  const after = product(pair.map((number) => write(lead, replaceCoefficient(tail, number))));
  const writeWithVariables = (coefficient: Expr, variables: Term): Expr =>
    variables.powers.length > 0
      ? product([coefficient, ...factorsOf(write(variables))])
      : coefficient;
  const buildSubstages = (): Stage[] => {
    const numerals = pair.map((number) => rational(number));
    const pairSum = sum(numerals);
    const pairProduct = product(numerals, "dot");
    const decomposed = sum([
      write(multiplyTerms(lead, lead)),
      writeWithVariables(pairSum, multiplyTerms(lead, tail)),
      writeWithVariables(pairProduct, multiplyTerms(tail, tail)),
    ]);
    const lastTerms = pair.map((number) => write(replaceCoefficient(tail, number)));
    return [
      { after: decomposed, changed: [pairSum, pairProduct], reason: say.explainPair(pair) },
      { after, reason: say.explainBinomials(write(lead), lastTerms) },
    ];
  };
  return { after, reason: say.explainMonicTrinomial(pair), buildSubstages };
});

/** The ac method. Grouping then takes over. */
export const splitMiddleTerm = createFactoringRule("split-middle-term", ({ terms, write }) => {
  const numbers = getCoefficients(terms);
  const pair = numbers && pairWith(numbers.a * numbers.c, numbers.b);
  if (!pair || !isQuadraticInForm(terms)) return undefined;
  const [first, middle, last] = terms;
  const after = write(first, ...pair.map((number) => replaceCoefficient(middle, number)), last);
  return {
    after,
    changed: termsOf(after).slice(1, 3),
    reason: say.explainMiddleTermSplit(numbers.a, numbers.c, pair, write(middle)),
  };
});
