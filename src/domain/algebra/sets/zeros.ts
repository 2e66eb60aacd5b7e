import { MathError } from "../errors";
import { divideExactly } from "../exact/division";
import {
  add,
  asRational,
  coefficientOf,
  degree,
  multiply,
  scale,
  subtract,
  symbolsOf,
  ZERO,
  type Polynomial,
} from "../exact/polynomial";
import { isSurd, reciprocal, signOf, squareRoot, type Surd } from "../exact/surds";
import { polynomialOf, valueOf } from "../exact/value";
import { negation, variable } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { expressionsIn, replaceExpr, variablesOf } from "../syntax/traverse";
import { findRealFactor } from "./real-factor";

const MAX_ABSOLUTE_VALUES = 4;
const MAX_FACTORED_DEGREE = 5;
const RADICAL = "√";

function createUnsupportedError(): MathError {
  return new MathError("unsupported", "That goes beyond what can be checked here.");
}

function findZerosByFactoring(polynomial: Polynomial, name: string): Surd[] {
  if (polynomial.size === 1) return [ZERO];
  const factor = degree(polynomial) <= MAX_FACTORED_DEGREE && findRealFactor(polynomial, name);
  const cofactor = factor && divideExactly(polynomial, factor);
  if (!factor || !cofactor) throw createUnsupportedError();
  return [factor, cofactor].flatMap((part) => findPolynomialZeros(part, name));
}

function findPolynomialZeros(polynomial: Polynomial, letter: string): Surd[] {
  if (symbolsOf(polynomial).some((name) => name !== letter)) throw createUnsupportedError();
  const highest = degree(polynomial);
  if (highest === 0) return [];
  if (highest > 2) return findZerosByFactoring(polynomial, letter);
  const b = coefficientOf(polynomial, letter, 1);
  const c = coefficientOf(polynomial, letter, 0);
  if (highest === 1) return [multiply(scale(c, -1), reciprocal(b))];
  const a = coefficientOf(polynomial, letter, 2);
  const discriminant = subtract(multiply(b, b), scale(multiply(a, c), 4));
  if (signOf(discriminant) < 0) return [];
  const radicand = asRational(discriminant);
  if (!radicand) throw createUnsupportedError();
  const [spread, divisor] = [squareRoot(radicand), reciprocal(scale(a, -2))];
  return [add(b, spread), subtract(b, spread)].map((top) => multiply(top, divisor));
}

/** A + B√f can be zero only where A² − B²f is. */
function findRadicalZeros(top: Polynomial, radicand: Expr, letter: string): Surd[] {
  const under = polynomialOf(radicand);
  if (!under || degree(top, RADICAL) > 2) throw createUnsupportedError();
  const a = add(coefficientOf(top, RADICAL, 0), multiply(coefficientOf(top, RADICAL, 2), under));
  const b = coefficientOf(top, RADICAL, 1);
  const zeros = findPolynomialZeros(
    subtract(multiply(a, a), multiply(multiply(b, b), under)),
    letter,
  );
  const nestsRoots = !isSurd(a) && zeros.some((zero) => !asRational(zero));
  if (nestsRoots) throw createUnsupportedError();
  return [...zeros, ...findPolynomialZeros(under, letter)];
}

/** Every number at which `expr` is zero or has a corner, and perhaps a few more. */
export function possibleZeros(expr: Expr, letter: string): Surd[] {
  const special = expressionsIn(expr).filter(
    (part) => (part.kind === "absolute" || part.kind === "root") && variablesOf(part).length > 0,
  );
  if (special.length > MAX_ABSOLUTE_VALUES) throw createUnsupportedError();
  const [first] = special;
  if (first?.kind === "absolute") {
    const { operand } = first;
    return [
      operand,
      replaceExpr(expr, first, operand),
      replaceExpr(expr, first, negation(operand)),
    ].flatMap((signCase) => possibleZeros(signCase, letter));
  }
  if (first?.kind === "root" && first.index === 2) {
    const { top } = valueOf(replaceExpr(expr, first, variable(RADICAL)));
    return findRadicalZeros(top, first.radicand, letter);
  }
  return findPolynomialZeros(valueOf(expr).top, letter);
}
