import Fraction from "fraction.js";
import { extractRoot, primeFactors } from "./integers";
import { asRational, constant, fromTerms, multiply, subtract, type Polynomial } from "./polynomial";

/** An exact real number: a polynomial with no symbols, such as 1/2 + 3√5. */
export type Surd = Polynomial;

export type Sign = -1 | 0 | 1;

export function isSurd(polynomial: Polynomial): boolean {
  for (const { powers } of polynomial.values()) if (powers.length > 0) return false;
  return true;
}

/** The square root of a rational number that is not negative. */
export function squareRoot(value: Fraction): Surd {
  const { outside, inside } = extractRoot(value.n * value.d);
  return constant(new Fraction(outside, value.d), inside);
}

/** Writes an irrational number as a + b, where only b has one chosen prime under its roots. */
function splitOnPrime(value: Surd): [without: Surd, holding: Surd] {
  const terms = [...value.values()];
  const radicand = terms.find((term) => term.radicand > 1n)?.radicand ?? 1n;
  const [prime = 1n] = primeFactors(radicand).keys();
  return [
    fromTerms(terms.filter((term) => term.radicand % prime !== 0n)),
    fromTerms(terms.filter((term) => term.radicand % prime === 0n)),
  ];
}

function differenceOfSquares(a: Surd, b: Surd): Surd {
  return subtract(multiply(a, a), multiply(b, b));
}

export function signOf(value: Surd): Sign {
  const rational = asRational(value);
  if (rational) return rational.n === 0n ? 0 : rational.s < 0n ? -1 : 1;
  const [first] = value.values();
  if (first && value.size === 1) return first.coefficient.s < 0n ? -1 : 1;
  const [a, b] = splitOnPrime(value);
  // Every term holds the chosen prime: multiplying by a positive root takes it out of all.
  if (first && a.size === 0) return signOf(multiply(b, constant(new Fraction(1), first.radicand)));
  // The part that is larger in size decides, and squaring compares sizes without the prime's root.
  return signOf(signOf(differenceOfSquares(a, b)) > 0 ? a : b);
}

export function compare(left: Surd, right: Surd): Sign {
  return signOf(subtract(left, right));
}

/** One over a number that is not zero, with no root left below the bar. */
export function reciprocal(value: Surd): Surd {
  const rational = asRational(value);
  if (rational) return constant(rational.inverse());
  const [a, b] = splitOnPrime(value);
  return multiply(subtract(a, b), reciprocal(differenceOfSquares(a, b)));
}

/** For drawing only. Comparisons use `compare`, which is exact. */
export function approximate(value: Surd): number {
  return [...value.values()].reduce(
    (total, { coefficient, radicand }) =>
      total + coefficient.valueOf() * Math.sqrt(Number(radicand)),
    0,
  );
}
