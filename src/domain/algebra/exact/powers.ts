import Fraction from "fraction.js";
import { MathError } from "../errors";
import { primeFactors } from "./integers";
import {
  constant,
  fingerprint,
  fromTerms,
  ONE,
  raise,
  scale,
  symbol,
  ZERO,
  type Polynomial,
} from "./polynomial";
import {
  divideRatios,
  multiplyRatios,
  negateRatio,
  raiseRatio,
  ratio,
  ratioAsPolynomial,
  ratioAsRational,
  type Ratio,
} from "./ratio";
import { isSurd, signOf } from "./surds";

/*
 * What is not a polynomial, such as |x|, √x or 2^x, becomes a symbol whose name is its canonical
 * spelling in angle brackets. Equal names are equal values; unequal names may still be.
 */

export function isOpaqueSymbol(name: string): boolean {
  return name.startsWith("<");
}

export function hasOpaqueSymbol(polynomial: Polynomial): boolean {
  for (const { powers } of polynomial.values()) {
    if (powers.some(([name]) => isOpaqueSymbol(name))) return true;
  }
  return false;
}

export function opaque(label: string, ...parts: Ratio[]): Ratio {
  const spelled = parts.map(({ top, bottom }) => `${fingerprint(top)}:${fingerprint(bottom)}`);
  return ratio(symbol(`<${label} ${spelled.join(";")}>`));
}

/** The coefficient of the term that sorts first, whatever order the terms were written in. */
function firstCoefficient(polynomial: Polynomial): Fraction {
  const [key = ""] = [...polynomial.keys()].sort();
  return polynomial.get(key)?.coefficient ?? new Fraction(1);
}

function absolutePolynomial(polynomial: Polynomial): Ratio {
  if (isSurd(polynomial)) return ratio(scale(polynomial, signOf(polynomial)));
  const lead = firstCoefficient(polynomial);
  const bars = opaque("abs", ratio(scale(polynomial, lead.inverse())));
  return multiplyRatios(ratio(constant(lead.abs())), bars);
}

export function absoluteRatio({ top, bottom }: Ratio): Ratio {
  return divideRatios(absolutePolynomial(top), absolutePolynomial(bottom));
}

/** prime^(times · unit), where the unit is a like-term key and is empty for a plain number. */
function primePower(prime: bigint, times: Fraction, unit: string): Ratio {
  const whole = times.floor();
  const rest = times.sub(whole);
  const base = unit ? opaque(`${prime}^${unit}`) : ratio(constant(new Fraction(prime)));
  const wholePower = raiseRatio(base, whole.valueOf());
  if (rest.n === 0n) return wholePower;
  const isSquareRoot = !unit && rest.d === 2n;
  const restPower = isSquareRoot
    ? ratio(constant(new Fraction(1), prime))
    : opaque(`${prime}^${rest.toFraction()}${unit}`);
  return multiplyRatios(wholePower, restPower);
}

/** Goes through the base's primes, so that 4^x and 2^(2x) come out the same. */
function positiveNumberPower(base: Fraction, exponent: Polynomial): Ratio {
  const wholeNumberPower = (whole: bigint): Ratio => {
    let result = ratio(ONE);
    for (const [prime, count] of primeFactors(whole)) {
      for (const [unit, { coefficient }] of exponent) {
        result = multiplyRatios(result, primePower(prime, coefficient.mul(count), unit));
      }
    }
    return result;
  };
  return divideRatios(wholeNumberPower(base.n), wholeNumberPower(base.d));
}

/** Splits √(x⁴y²z³) into x²|y|z outside the root and z inside, if `radicand` is such a monomial. */
function extractSquares(radicand: Ratio): { outside: Ratio; inside: Ratio } | undefined {
  const [term, otherTerm] = ratioAsPolynomial(radicand)?.values() ?? [];
  if (!term || otherTerm || term.powers.every(([, exponent]) => exponent < 2)) return undefined;
  const oddPowers = term.powers.filter(([, exponent]) => exponent % 2 === 1);
  const extracted = term.powers.map(([name, exponent]) => {
    const half = Math.floor(exponent / 2);
    // The root is real only where the base of a sole odd power is not negative.
    const isNonNegative = exponent % 2 === 1 && oddPowers.length === 1 && term.coefficient.gt(0);
    if (half % 2 === 0 || isNonNegative) return ratio(raise(symbol(name), half));
    return absolutePolynomial(raise(symbol(name), half));
  });
  return {
    outside: extracted.reduce(multiplyRatios),
    inside: ratio(fromTerms([{ ...term, powers: oddPowers.map(([name]) => [name, 1]) }])),
  };
}

function raiseToFraction(base: Ratio, exponent: Fraction): Ratio {
  const number = ratioAsRational(base);
  if (number?.n === 0n) return raiseRatio(ratio(ZERO), Number(exponent.s));
  const isNegative = base.bottom === ONE && isSurd(base.top) && signOf(base.top) < 0;
  if (isNegative) {
    if (exponent.d % 2n === 0n) {
      throw new MathError("not-real", "The square root of a negative number is not a real number.");
    }
    const size = raiseToFraction(negateRatio(base), exponent);
    return exponent.n % 2n === 0n ? size : negateRatio(size);
  }
  if (number) return positiveNumberPower(number, constant(exponent));
  const squares = exponent.d === 2n && extractSquares(base);
  if (squares) {
    const outside = raiseRatio(squares.outside, Number(exponent.s * exponent.n));
    return multiplyRatios(outside, raiseToFraction(squares.inside, exponent));
  }
  const lead = firstCoefficient(base.top).abs();
  const scaled = ratio(scale(base.top, lead.inverse()), base.bottom);
  const whole = exponent.floor();
  return [
    positiveNumberPower(lead, constant(exponent)),
    raiseRatio(scaled, whole.valueOf()),
    opaque(`power ${exponent.sub(whole).toFraction()}`, scaled),
  ].reduce(multiplyRatios);
}

export function powerRatio(base: Ratio, exponent: Ratio): Ratio {
  const times = ratioAsRational(exponent);
  if (times)
    return times.d === 1n ? raiseRatio(base, times.valueOf()) : raiseToFraction(base, times);
  const number = ratioAsRational(base);
  const polynomial = ratioAsPolynomial(exponent);
  return number?.gt(0) && polynomial
    ? positiveNumberPower(number, polynomial)
    : opaque("power", base, exponent);
}
