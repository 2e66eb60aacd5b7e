import { degree } from "../../exact/polynomial";
import { rationalOf, valueOf } from "../../exact/value";
import type { Expr } from "../../syntax/nodes";
import { isPlainNumber, placesOf } from "./numbers";
import { firstFault, partsOf, shareAFactor, simplifiedFault, type FormFault } from "./simplified";

/** Each factor as often as it is used: 3x²(x + 1) has 3, x, x and x + 1. */
function repeatedFactors(expr: Expr): Expr[] {
  return partsOf(expr).top.flatMap((factor) => {
    const times = factor.kind === "power" ? rationalOf(factor.exponent) : undefined;
    if (factor.kind !== "power" || times?.d !== 1n || times.lt(1)) return [factor];
    return Array.from({ length: times.valueOf() }, () => repeatedFactors(factor.base)).flat();
  });
}

function countWithLetters(factors: readonly Expr[]): number {
  return factors.filter((factor) => degree(valueOf(factor).top) > 0).length;
}

function bracketFault(factor: Expr): FormFault {
  if (factor.kind !== "sum") return undefined;
  if (simplifiedFault(factor)) return "Simplify inside the parentheses.";
  return shareAFactor(valueOf(factor).top)
    ? "There is still a common factor inside the parentheses."
    : undefined;
}

function hasFractionalTerm(factor: Expr): boolean {
  return [...valueOf(factor).top.values()].some(({ coefficient }) => coefficient.d !== 1n);
}

/** Factoring is unique, so an equal product with as many factors as the key goes as far as it does. */
export function findFactoredFault(expr: Expr, key: Expr): FormFault {
  const factors = repeatedFactors(expr);
  if (rationalOf(key)) {
    if (partsOf(expr).bottom.length > 0 || factors.some((factor) => placesOf(factor) !== 0)) {
      return "Write it as a product of primes.";
    }
    const properFactors = factors.filter((factor) => rationalOf(factor)?.gte(2));
    return properFactors.length < repeatedFactors(key).length ? "It factors further." : undefined;
  }
  if (countWithLetters(factors) < countWithLetters(repeatedFactors(key))) {
    return factors.length === 1 ? "Write it as a product of factors." : "It factors further.";
  }
  if (factors.length === 1 && bracketFault(expr)) return "Take out the common factor.";
  if (factors.some(hasFractionalTerm) && !repeatedFactors(key).some(hasFractionalTerm)) {
    return "Use only integers in the factors.";
  }
  const numbers = factors.filter(
    (factor) => isPlainNumber(factor) && !rationalOf(factor)?.equals(1),
  );
  return numbers.length > 1 ? "Multiply the numbers together." : firstFault(factors, bracketFault);
}
