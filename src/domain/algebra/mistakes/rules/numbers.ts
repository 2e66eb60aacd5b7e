import { withoutSign } from "../../checking/shapes/numbers";
import { partsOf } from "../../checking/shapes/simplified";
import { negation, power, product, quotient, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { replaceExpr } from "../../syntax/traverse";
import type { ExpressionRule, RuleTable } from "./rule";
import { areLikeTerms, combineMonomials, isConstant, joinFactors, splitFactors } from "./terms";

/** The number that a product or quotient starts with, unless it is the coefficient of a variable. */
function getLeadingOperand(term: Expr): Expr | undefined {
  if (term.kind === "quotient") {
    if (!isConstant(term)) return undefined;
    return getLeadingOperand(term.numerator) ?? term.numerator;
  }
  if (term.kind !== "product") return undefined;
  const [first, second] = term.factors;
  if (!first || !second || !isConstant(first)) return undefined;
  const isCoefficient = term.style === "implicit" && second.kind !== "sum" && !isConstant(second);
  return isCoefficient ? undefined : (getLeadingOperand(first) ?? first);
}

/** 1 + 2·5 → 3·5 */
function addBeforeMultiplying(expr: Expr): Expr[] {
  if (expr.kind !== "sum") return [];
  const { terms } = expr;
  return terms.flatMap((term, index) => {
    const magnitude = withoutSign(term);
    const operand = index > 0 ? getLeadingOperand(magnitude) : undefined;
    if (!operand) return [];
    return [...new Set([0, index - 1])].flatMap((start) => {
      const preceding = terms.slice(start, index);
      if (!preceding.every(isConstant)) return [];
      const total = sum([...preceding, term === magnitude ? operand : negation(operand)]);
      const merged = replaceExpr(magnitude, operand, total);
      return [sum([...terms.slice(0, start), merged, ...terms.slice(index + 1)])];
    });
  });
}

/** 6 − (−1) → 6 − 1 */
function dropDoubleNegation(expr: Expr): Expr[] {
  return expr.kind === "negation" && expr.operand.kind === "negation" ? [expr.operand] : [];
}

/** −2 − 6 → 8 */
function negateNegativeSum(expr: Expr): Expr[] {
  return combineMonomials(expr, (first, second) =>
    areLikeTerms(first, second) && first.coefficient.lt(0) && second.coefficient.lt(0)
      ? [negation(sum([first.expr, second.expr]))]
      : [],
  );
}

/** (−2)(−7) → −14, (−3)² → −9, and (x − 2)(x − 3) → x² − 5x − 6 */
function keepProductNegative(expr: Expr): Expr[] {
  if (expr.kind === "power") {
    return expr.base.kind === "negation" ? [negation(power(expr.base.operand, expr.exponent))] : [];
  }
  const { top, bottom, minusSigns } = partsOf(expr);
  if (minusSigns > 1 && top.length + bottom.length > 1) return [negation(expr)];
  if (expr.kind !== "product" || expr.factors.length !== 2) return [];
  const lastTerms = expr.factors.flatMap((factor) =>
    factor.kind === "sum" ? factor.terms.slice(-1).filter(({ kind }) => kind === "negation") : [],
  );
  const error = negation(product(lastTerms));
  return lastTerms.length === 2 ? [sum([expr, error, error])] : [];
}

/** −6² → (−6)² */
function moveMinusIntoBase(expr: Expr): Expr[] {
  if (expr.kind !== "negation") return [];
  const [first] = splitFactors(expr.operand).top;
  if (first?.kind !== "power" || !isConstant(first.base)) return [];
  return [replaceExpr(expr.operand, first, power(negation(first.base), first.exponent))];
}

/** 1/2 + 1/5 → 2/7 */
function addFractionsAcross(expr: Expr): Expr[] {
  return combineMonomials(expr, (first, second) => {
    const [left, right] = [splitFactors(first.expr), splitFactors(second.expr)];
    if (left.bottom.length === 0 || right.bottom.length === 0) return [];
    const numerator = sum([left, right].map((factors) => joinFactors({ ...factors, bottom: [] })));
    const rightDenominator = product(right.bottom);
    const addends = [rightDenominator, ...(right.isNegative ? [negation(rightDenominator)] : [])];
    return addends.map((addend) => quotient(numerator, sum([product(left.bottom), addend])));
  });
}

/** 1/2 ÷ 3/4 → 1/2 · 3/4 */
function multiplyByDivisor(expr: Expr): Expr[] {
  const hasFractionDivisor =
    expr.kind === "quotient" && withoutSign(expr.denominator).kind === "quotient";
  return hasFractionDivisor ? [product([expr.numerator, expr.denominator])] : [];
}

export const NUMBER_RULES: RuleTable<ExpressionRule> = [
  ["subtract-negative-as-subtract", dropDoubleNegation],
  ["minus-taken-into-power", moveMinusIntoBase],
  ["negative-sum-made-positive", negateNegativeSum],
  ["negative-product-kept-negative", keepProductNegative],
  ["add-fractions-across", addFractionsAcross],
  ["divide-fractions-no-flip", multiplyByDivisor],
  ["left-to-right", addBeforeMultiplying],
];
