import Fraction from "fraction.js";
import { MathError } from "../errors";
import { memoizeByIdentity } from "../memoize";
import type { Expr } from "../syntax/nodes";
import { constant, symbol, type Polynomial } from "./polynomial";
import { absoluteRatio, hasOpaqueSymbol, opaque, powerRatio } from "./powers";
import {
  addRatios,
  divideRatios,
  equalRatios,
  multiplyRatios,
  negateRatio,
  ratio,
  ratioAsPolynomial,
  ratioAsRational,
  type Ratio,
} from "./ratio";
import { isSurd, type Surd } from "./surds";

function numberRatio(numerator: bigint | number, denominator: bigint | number): Ratio {
  return ratio(constant(new Fraction(numerator, denominator)));
}

function computeValue(expr: Expr): Ratio {
  switch (expr.kind) {
    case "number":
      return ratio(constant(expr.value));
    case "mixed":
      return numberRatio(expr.whole * expr.denominator + expr.numerator, expr.denominator);
    case "percent":
      return multiplyRatios(valueOf(expr.operand), numberRatio(1, 100));
    case "variable":
      return ratio(symbol(expr.name));
    case "negation":
      return negateRatio(valueOf(expr.operand));
    case "sum":
      return expr.terms.map(valueOf).reduce(addRatios);
    case "product":
      return expr.factors.map(valueOf).reduce(multiplyRatios);
    case "quotient":
      return divideRatios(valueOf(expr.numerator), valueOf(expr.denominator));
    case "power":
      return powerRatio(valueOf(expr.base), valueOf(expr.exponent));
    case "root":
      return powerRatio(valueOf(expr.radicand), numberRatio(1, expr.index));
    case "absolute":
      return absoluteRatio(valueOf(expr.operand));
    case "call":
      return opaque(expr.name, valueOf(expr.argument));
    case "plusMinus":
      throw new MathError("ambiguous", "“±” stands for two values, and one is needed here.");
  }
}

/** Trees are immutable, and successive lines of a solution share most of their subtrees. */
const getCachedValue = memoizeByIdentity(computeValue);

/**
 * The exact, canonical value of an expression. Throws a `MathError` when it is undefined, not real
 * or too large.
 */
export function valueOf(expr: Expr): Ratio {
  // A leaf is cheaper to compute than to cache.
  const isLeaf = expr.kind === "number" || expr.kind === "variable";
  return isLeaf ? computeValue(expr) : getCachedValue(expr);
}

/** Whether two expressions are equal wherever both are defined. */
export function sameValue(left: Expr, right: Expr): boolean {
  return equalRatios(valueOf(left), valueOf(right));
}

/** The expression multiplied out, when it is a polynomial in its letters. */
export function polynomialOf(expr: Expr): Polynomial | undefined {
  const polynomial = ratioAsPolynomial(valueOf(expr));
  return polynomial && !hasOpaqueSymbol(polynomial) ? polynomial : undefined;
}

export function rationalOf(expr: Expr): Fraction | undefined {
  return expr.kind === "number" ? expr.value : ratioAsRational(valueOf(expr));
}

/** The exact number that an expression comes to, square roots included. */
export function surdOf(expr: Expr): Surd | undefined {
  const polynomial = ratioAsPolynomial(valueOf(expr));
  return polynomial && isSurd(polynomial) ? polynomial : undefined;
}
