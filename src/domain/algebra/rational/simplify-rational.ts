import { degree } from "../exact/polynomial";
import { writeFraction } from "../rules/monomial";
import { contains, isFraction, readAll, signedLike, unsigned } from "../rules/read";
import {
  DIVISION_AS_FRACTION,
  multiplyAcross,
  multiplyByReciprocal,
} from "../rules/wording/fractions";
import { appendStep } from "../steps/driver";
import type { Worked } from "../steps/step";
import { product, quotient, rational } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { someNode, variablesOf } from "../syntax/traverse";
import { addFractions } from "./add";
import { dividePolynomials } from "./long-division";
import {
  applySign,
  expandProduct,
  readPolynomialFraction,
  writeProduct,
  type PolynomialFraction,
} from "./polynomial-fraction";
import { factorFraction, isReducible, reduceFraction } from "./reduce";

/*
 * These steps are not among the simplifying rules, because canceling a factor enlarges the domain.
 * That is the convention for an expression, but it could add a solution to an equation.
 */

/** Whether `expr` divides by a sum with a variable in it, as in 1/(x + 2). */
export function hasPolynomialDivisor(expr: Expr): boolean {
  return someNode(
    expr,
    (part) =>
      part.kind === "quotient" &&
      someNode(part.denominator, (inner) => inner.kind === "sum" && contains(inner, "variable")),
  );
}

/** Whether `expr` is a polynomial or one polynomial over another, with or without a minus sign. */
function isSingleFraction(expr: Expr): boolean {
  const magnitude = unsigned(expr);
  const parts =
    magnitude.kind === "quotient" ? [magnitude.numerator, magnitude.denominator] : [expr];
  return !parts.some((part) => contains(part, "quotient"));
}

/** A ÷ sign asks for long division. A bar does only when the top has the higher degree and nothing cancels. */
function needsLongDivision(expr: Expr, fraction: PolynomialFraction): boolean {
  if (expr.kind !== "quotient" || !isSingleFraction(expr) || variablesOf(expr).length > 1)
    return false;
  const quotientDegree =
    degree(expandProduct(fraction.numerators)) - degree(expandProduct(fraction.denominators));
  return expr.style === "obelus"
    ? quotientDegree >= 0
    : quotientDegree > 0 && !isReducible(fraction);
}

function rewriteDivision(expr: Expr): Worked {
  const start = { steps: [], answer: expr };
  const division = unsigned(expr);
  if (division.kind !== "quotient" || isSingleFraction(expr)) return start;
  const divisor = unsigned(division.denominator);
  const reciprocal = signedLike(
    division.denominator,
    isFraction(divisor)
      ? writeFraction(divisor.denominator, divisor.numerator)
      : quotient(rational(1), divisor),
  );
  return appendStep(
    start,
    "multiply-by-reciprocal",
    signedLike(expr, product([division.numerator, reciprocal], "dot")),
    multiplyByReciprocal(division.denominator, reciprocal),
  );
}

/**
 * Adds, multiplies, divides or reduces fractions of polynomials. Returns `undefined` for any other
 * `expr`, such as a complex fraction.
 */
export function simplifyRational(expr: Expr): Worked | undefined {
  const start = { steps: [], answer: expr };
  if (expr.kind === "sum") {
    const fractions =
      expr.terms.every(isSingleFraction) && readAll(expr.terms, readPolynomialFraction);
    return fractions ? addFractions(start, fractions) : undefined;
  }
  const fraction = readPolynomialFraction(expr);
  if (!fraction?.denominators.some(({ value }) => value.size > 1)) return undefined;
  const { numerators, denominators } = fraction;
  if (needsLongDivision(expr, fraction)) {
    return dividePolynomials(start, expandProduct(numerators), expandProduct(denominators));
  }
  const merged = appendStep(
    rewriteDivision(expr),
    "multiply-fractions",
    applySign(fraction, quotient(writeProduct(numerators), writeProduct(denominators))),
    isSingleFraction(expr) ? DIVISION_AS_FRACTION : multiplyAcross(expr),
  );
  return isReducible(fraction)
    ? reduceFraction(merged, fraction)
    : factorFraction(merged, fraction);
}
