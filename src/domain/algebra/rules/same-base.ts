import { earlyRule } from "../steps/rule";
import { negation, power, product, sum, rational } from "../syntax/build";
import type { Expr, Power } from "../syntax/nodes";
import { print } from "../syntax/print";
import { addedTerm, contains, isZero, numberIn } from "./read";
import { addExponents, subtractExponents } from "./wording/monomials";
import { MULTIPLY_EXPONENTS } from "./wording/powers";

/*
 * The exponent rules for what a monomial cannot hold: powers of a number, which would otherwise be
 * worked out first, and exponents with letters in them.
 */

/** 2 · 2² is plain arithmetic, as in 2x² at x = 2. From 2 · 2⁵ on it is a question on exponents. */
const HIGHEST_ARITHMETIC_POWER = 4;

function asPower(expr: Expr): Power {
  return expr.kind === "power" ? expr : power(expr, rational(1));
}

/** The rules hold for any exponent of a positive number, and for whole ones of a negative number. */
function obeysRules(base: Expr, exponents: readonly Expr[]): boolean {
  const hasLetters = exponents.some((exponent) => contains(exponent, "variable"));
  if (base.kind === "variable") return hasLetters;
  const value = numberIn(base);
  if (!value?.n) return false;
  return value.gt(0) || exponents.every((exponent) => numberIn(exponent)?.d === 1n);
}

function sharedBase(parts: readonly Expr[]): { base: Expr; exponents: Expr[] } | undefined {
  const [first, second] = parts.filter((part) => part.kind === "power");
  if (!first) return undefined;
  const isExercise =
    second ||
    first.base.kind === "variable" ||
    numberIn(first.exponent)?.gt(HIGHEST_ARITHMETIC_POWER);
  const powers = parts.map(asPower);
  const exponents = powers.map(({ exponent }) => exponent);
  if (!isExercise || !obeysRules(first.base, exponents)) return undefined;
  const isShared = powers.every(({ base }) => print(base) === print(first.base));
  return isShared ? { base: first.base, exponents } : undefined;
}

const productOfPowers = earlyRule("product-of-powers", "product", ({ factors }) => {
  const shared = sharedBase(factors);
  return (
    shared && {
      after: power(shared.base, sum(shared.exponents.map(addedTerm))),
      reason: addExponents(false),
    }
  );
});

const quotientOfPowers = earlyRule("quotient-of-powers", "quotient", (node) => {
  const shared = sharedBase([node.numerator, node.denominator]);
  if (!shared) return undefined;
  const terms = shared.exponents.map((exponent, at) => (at === 0 ? exponent : negation(exponent)));
  return { after: power(shared.base, sum(terms)), reason: subtractExponents(false, false) };
});

const stackedPowers = earlyRule("stacked-powers", "power", ({ base, exponent }) => {
  if (base.kind !== "power" || isZero(exponent)) return undefined;
  const exponents = [base.exponent, exponent];
  if (!obeysRules(base.base, exponents)) return undefined;
  return { after: power(base.base, product(exponents, "dot")), reason: MULTIPLY_EXPONENTS };
});

export const SAME_BASE = [productOfPowers, quotientOfPowers, stackedPowers];
