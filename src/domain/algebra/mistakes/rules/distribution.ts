import { partition } from "es-toolkit";
import { rationalOf } from "../../exact/value";
import { negation, power, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr, Sum } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import type { ExpressionRule, RuleTable } from "./rule";
import {
  getCommonDivisors,
  isConstant,
  isSum,
  joinFactors,
  removeAt,
  replaceAt,
  splitFactors,
  type Factors,
} from "./terms";

/**
 * Distributes the monomial factor of `expr` over each bracketed sum. The first term gets the right
 * multiplier; the other terms get what `getFaultyMultiplier` returns.
 */
function distributeUnevenly(
  expr: Expr,
  getFaultyMultiplier: (multiplier: Factors) => Expr | undefined,
): Expr[] {
  const factors = splitFactors(expr);
  const [sums, top] = partition(factors.top, isSum);
  const multiplier = { ...factors, top };
  const faultyMultiplier = getFaultyMultiplier(multiplier);
  if (!faultyMultiplier) return [];
  return sums.map((bracket, index) => {
    const terms = termsOf(bracket).map((term, position) =>
      product([position === 0 ? joinFactors(multiplier) : faultyMultiplier, term]),
    );
    return product(replaceAt(sums, index, sum(terms)));
  });
}

function dropSign(multiplier: Factors): Expr | undefined {
  return multiplier.isNegative ? joinFactors({ ...multiplier, isNegative: false }) : undefined;
}

/** 2(x + 7) → 2x + 7 */
function distributeToFirstTerm(expr: Expr): Expr[] {
  return distributeUnevenly(expr, ({ top }) => (top.length > 0 ? rational(1) : undefined));
}

/** −(x + 2) → −x + 2 */
function negateFirstTerm(expr: Expr): Expr[] {
  return distributeUnevenly(expr, (factors) =>
    factors.top.length ? undefined : dropSign(factors),
  );
}

/** −2(x + 5) → −2x + 10 */
function distributeWithoutSign(expr: Expr): Expr[] {
  return distributeUnevenly(expr, (factors) =>
    factors.top.length ? dropSign(factors) : undefined,
  );
}

/** 2(3·x) → 6·2x */
function distributeOverProduct(expr: Expr): Expr[] {
  const magnitude = expr.kind === "negation" ? expr.operand : expr;
  if (magnitude.kind !== "product") return [];
  const [first, ...rest] = magnitude.factors;
  const isGrouped = rest.some(({ kind }) => kind === "product") || rest.filter(isSum).length > 1;
  if (!first || !isConstant(first) || !isGrouped) return [];
  const multiplier = expr === magnitude ? first : negation(first);
  return splitFactors(product(rest))
    .top.slice(1)
    .map((_, index) => product([power(multiplier, rational(index + 1)), expr]));
}

/** (2x + 8)/2 → x + 8, (2x + 3)/4 → (x + 3)/2, and (x + 3)/x → 3 */
function cancelOneTerm(expr: Expr): Expr[] {
  if (expr.kind !== "quotient" || expr.numerator.kind !== "sum") return [];
  const { denominator } = expr;
  const { terms } = expr.numerator;
  return terms.flatMap((term, index) => {
    const otherTerms = sum(removeAt(terms, index));
    const cancel = (divisor: Expr): Expr =>
      quotient(sum([quotient(term, divisor), otherTerms]), quotient(denominator, divisor));
    return [
      ...[denominator, ...getCommonDivisors(term, denominator)].map(cancel),
      ...(terms.length > 2 ? [sum([term, quotient(otherTerms, denominator)])] : []),
      ...(print(term) === print(denominator) ? [otherTerms] : []),
    ];
  });
}

/** (x + 1)² → x² + 1, and (x − 3)² → x² + 9 or x² − 9 */
function raiseEachTerm(expr: Expr): Expr[] {
  if (expr.kind !== "power" || expr.base.kind !== "sum") return [];
  if (!rationalOf(expr.exponent)?.gt(1)) return [];
  const raise = (term: Expr): Expr => power(term, expr.exponent);
  const raiseKeepingSign = (term: Expr): Expr =>
    term.kind === "negation" ? negation(raise(term.operand)) : raise(term);
  return [sum(expr.base.terms.map(raise)), sum(expr.base.terms.map(raiseKeepingSign))];
}

function isBinomial(expr: Expr): expr is Sum {
  return expr.kind === "sum" && expr.terms.length === 2;
}

/** (x + 1)(x + 4) → x² + 4 */
function multiplyFirstsAndLasts(expr: Expr): Expr[] {
  if (expr.kind !== "product") return [];
  const [left, right] = expr.factors.filter(isBinomial);
  if (!left || !right) return [];
  const otherFactors = expr.factors.filter((factor) => factor !== left && factor !== right);
  const terms = left.terms.map((term, index) => product([term, right.terms[index] ?? term]));
  return [product([...otherFactors, sum(terms)])];
}

export const DISTRIBUTION_RULES: RuleTable<ExpressionRule> = [
  ["minus-not-distributed", negateFirstTerm],
  ["negative-factor-sign-lost", distributeWithoutSign],
  ["distribute-first-term-only", distributeToFirstTerm],
  ["distribute-over-product", distributeOverProduct],
  ["cancel-one-term", cancelOneTerm],
  ["square-each-term", raiseEachTerm],
  ["firsts-and-lasts-only", multiplyFirstsAndLasts],
];
