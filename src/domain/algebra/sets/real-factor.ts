import Fraction from "fraction.js";
import { range } from "es-toolkit";
import { divideExactly, leadingCommonFactor } from "../exact/division";
import {
  asRational,
  coefficientOf,
  constant,
  degree,
  multiply,
  subtract,
  symbol,
  type Polynomial,
} from "../exact/polynomial";

const BISECTION_COUNT = 100;

/** `coefficients` run from the highest degree down. */
function evaluateAt(coefficients: readonly number[], x: number): number {
  return coefficients.reduce((total, coefficient) => total * x + coefficient, 0);
}

/** Estimates, in rising order, of every real root and of the roots of every derivative. */
function estimateRoots(coefficients: readonly number[], bound: number): number[] {
  const highest = coefficients.length - 1;
  if (highest < 1) return [];
  const derivative = coefficients.slice(0, -1).map((value, index) => value * (highest - index));
  const turningPoints = estimateRoots(derivative, bound);
  const isPositiveAt = (x: number): boolean => evaluateAt(coefficients, x) > 0;
  const crossings = [-bound, ...turningPoints].flatMap((start, index) => {
    let [low, high] = [start, turningPoints[index] ?? bound];
    if (isPositiveAt(low) === isPositiveAt(high)) return [];
    for (let count = 0; count < BISECTION_COUNT; count += 1) {
      const middle = (low + high) / 2;
      if (isPositiveAt(middle) === isPositiveAt(low)) low = middle;
      else high = middle;
    }
    return [low];
  });
  return [...turningPoints, ...crossings].sort((first, second) => first - second);
}

/**
 * A linear or quadratic factor of `polynomial` with rational coefficients and real roots. Floating
 * point only proposes factors and exact division confirms them, which is far faster than a full
 * factorization when there is none.
 */
export function findRealFactor(polynomial: Polynomial, name: string): Polynomial | undefined {
  const content = leadingCommonFactor([...polynomial.values()]).coefficient;
  const coefficients = range(degree(polynomial), -1, -1).map(
    (exponent) =>
      asRational(coefficientOf(polynomial, name, exponent))
        ?.div(content)
        .valueOf() ?? NaN,
  );
  if (!coefficients.every(Number.isSafeInteger)) return undefined;
  const [leading = 1] = coefficients;
  const roots = estimateRoots(coefficients, 1 + Math.max(...coefficients.map(Math.abs)));

  // By Gauss's lemma, the denominators of a monic factor divide the leading coefficient.
  const toExact = (value: number): Fraction =>
    new Fraction(BigInt(Math.round(value * leading)), BigInt(leading));
  const x = symbol(name);
  const buildLinear = (root: number): Polynomial => subtract(x, constant(toExact(root)));
  const buildQuadratic = (first: number, second: number): Polynomial =>
    subtract(multiply(x, buildLinear(first + second)), constant(toExact(-first * second)));
  const isFactor = (factor: Polynomial): boolean => !!divideExactly(polynomial, factor);
  return (
    roots.map(buildLinear).find(isFactor) ??
    roots
      .flatMap((first, index) =>
        roots.slice(0, index).map((second) => buildQuadratic(first, second)),
      )
      .find(isFactor)
  );
}
