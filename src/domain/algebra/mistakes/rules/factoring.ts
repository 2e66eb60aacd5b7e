import { rationalOf } from "../../exact/value";
import { negation, product, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import type { ExpressionRule, RuleTable } from "./rule";
import { isConstant, replaceAt } from "./terms";

/*
 * These rules run backward. Each undoes its mistake in the wrong line, and the mistake is named
 * when the repaired line equals the previous one.
 */

function isVariableBinomial(expr: Expr): boolean {
  return termsOf(expr).length === 2 && !isConstant(expr);
}

function getConjugate(binomial: Expr): Expr {
  return sum(termsOf(binomial).map((term, index) => (index === 0 ? term : negation(term))));
}

/** (x − 2)² or (x − 2)(x − 2) → (x − 2)(x + 2) */
function repairRepeatedFactor(expr: Expr): Expr[] {
  if (expr.kind === "power") {
    const isSquare = isVariableBinomial(expr.base) && rationalOf(expr.exponent)?.equals(2);
    return isSquare ? [product([expr.base, getConjugate(expr.base)])] : [];
  }
  if (expr.kind !== "product") return [];
  const printed = expr.factors.map((factor) => print(factor));
  return expr.factors.flatMap((factor, index) =>
    isVariableBinomial(factor) && printed.indexOf(print(factor)) < index
      ? [product(replaceAt(expr.factors, index, getConjugate(factor)))]
      : [],
  );
}

/** Changes the sign in each binomial factor separately, then in all of them. */
export function flipFactorSigns(expr: Expr): Expr[] {
  if (expr.kind === "power") {
    return isVariableBinomial(expr.base) ? [{ ...expr, base: getConjugate(expr.base) }] : [];
  }
  if (expr.kind !== "product" || !expr.factors.some(isVariableBinomial)) return [];
  const { factors } = expr;
  const flipped = factors.map((factor) =>
    isVariableBinomial(factor) ? getConjugate(factor) : factor,
  );
  const separately = flipped.flatMap((factor, index) =>
    factor === factors[index] ? [] : [product(replaceAt(factors, index, factor))],
  );
  return [...separately, product(flipped)];
}

export const FACTORING_REPAIRS: RuleTable<ExpressionRule> = [
  ["difference-of-squares-as-square", repairRepeatedFactor],
  ["factor-signs-swapped", flipFactorSigns],
];
