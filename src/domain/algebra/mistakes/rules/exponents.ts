import { groupBy, partition } from "es-toolkit";
import { rationalOf } from "../../exact/value";
import { negation, power, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr, Power } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import type { ExpressionRule, RuleTable } from "./rule";
import { isConstant, joinFactors, splitFactors } from "./terms";

/** The powers among `factors`, keyed by printed base. A bare variable has the exponent 1. */
function groupPowersByBase(factors: readonly Expr[]): Record<string, Power[]> {
  const powers = factors.flatMap((factor) => {
    if (factor.kind === "power") return [factor];
    return factor.kind === "variable" ? [power(factor, rational(1))] : [];
  });
  return groupBy(powers, ({ base }) => print(base));
}

function addExponents(powers: readonly Power[]): Expr {
  return sum(powers.map(({ exponent }) => exponent));
}

/** A factor of a term, with the faulty value that replaces it. */
type Replacement = readonly [correct: Expr, faulty: Expr];

/** Applies each replacement to `expr` separately, then all together. */
function applyReplacements(expr: Expr, replacements: readonly Replacement[]): Expr[] {
  const ratios = replacements.map(([correct, faulty]) => quotient(faulty, correct));
  const separately = ratios.map((ratio) => product([expr, ratio]));
  return ratios.length > 1 ? [...separately, product([expr, ...ratios])] : separately;
}

function multiplySameBases(expr: Expr, multiply: (base: Expr, powers: Power[]) => Expr): Expr[] {
  if (expr.kind !== "product") return [];
  const replacements = Object.values(groupPowersByBase(splitFactors(expr).top)).flatMap(
    (powers): Replacement[] =>
      powers[1] ? [[product(powers), multiply(powers[1].base, powers)]] : [],
  );
  return applyReplacements(expr, replacements);
}

/** x²·x⁵ → x¹⁰ */
function multiplyExponents(expr: Expr): Expr[] {
  return multiplySameBases(expr, (base, powers) =>
    power(base, product(powers.map(({ exponent }) => exponent))),
  );
}

/** 2³·2⁴ → 4⁷ */
function multiplyBases(expr: Expr): Expr[] {
  if (!isConstant(expr)) return [];
  return multiplySameBases(expr, (base, powers) =>
    power(power(base, rational(powers.length)), addExponents(powers)),
  );
}

/** x⁶/x² → x³ */
function divideExponents(expr: Expr): Expr[] {
  const { top, bottom } = splitFactors(expr);
  if (expr.kind === "negation" || bottom.length === 0) return [];
  const divisors = groupPowersByBase(bottom);
  const replacements = Object.entries(groupPowersByBase(top)).flatMap(
    ([key, above]): Replacement[] => {
      const below = divisors[key] ?? [];
      if (!below[0]) return [];
      const exponent = quotient(addExponents(above), addExponents(below));
      return [[quotient(product(above), product(below)), power(below[0].base, exponent)]];
    },
  );
  return applyReplacements(expr, replacements);
}

/** (x²)⁵ → x⁷ */
function addNestedExponents(expr: Expr): Expr[] {
  if (expr.kind !== "power") return [];
  const { top, bottom } = splitFactors(expr.base);
  const replacements = [...top, ...bottom]
    .filter((factor) => factor.kind === "power")
    .map((inner): Replacement => [
      power(inner, expr.exponent),
      power(inner.base, sum([inner.exponent, expr.exponent])),
    ]);
  return applyReplacements(expr, replacements);
}

/** (5x)² → 5x² */
function skipCoefficient(expr: Expr): Expr[] {
  if (expr.kind !== "power") return [];
  const factors = splitFactors(expr.base);
  const [numbersAbove, top] = partition(factors.top, isConstant);
  const [numbersBelow, bottom] = partition(factors.bottom, isConstant);
  if (numbersAbove.length + numbersBelow.length === 0 || isConstant(expr.base)) return [];
  return [...new Set([factors.isNegative, false])].map((isNegative) =>
    product([
      joinFactors({ top: numbersAbove, bottom: numbersBelow, isNegative }),
      power(
        joinFactors({ top, bottom, isNegative: factors.isNegative && !isNegative }),
        expr.exponent,
      ),
    ]),
  );
}

/** 9⁰ → 0 */
function evaluateZeroPowerAsZero(expr: Expr): Expr[] {
  return expr.kind === "power" && rationalOf(expr.exponent)?.equals(0) ? [rational(0)] : [];
}

/** 3⁻² → −9 or −1/9 */
function moveExponentSignToValue(expr: Expr): Expr[] {
  if (expr.kind !== "power" || !rationalOf(expr.exponent)?.lt(0)) return [];
  return [negation(power(expr.base, negation(expr.exponent))), negation(expr)];
}

/** 5³ → 15 */
function multiplyBaseByExponent(expr: Expr): Expr[] {
  return expr.kind === "power" ? [product([expr.base, expr.exponent])] : [];
}

export const EXPONENT_RULES: RuleTable<ExpressionRule> = [
  ["zero-power-is-zero", evaluateZeroPowerAsZero],
  ["negative-power-is-negative", moveExponentSignToValue],
  ["product-multiplies-exponents", multiplyExponents],
  ["product-multiplies-bases", multiplyBases],
  ["quotient-divides-exponents", divideExponents],
  ["power-of-power-adds", addNestedExponents],
  ["power-skips-coefficient", skipCoefficient],
  ["power-as-multiplication", multiplyBaseByExponent],
];
