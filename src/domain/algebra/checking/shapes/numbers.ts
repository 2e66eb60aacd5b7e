import Fraction from "fraction.js";
import { add, asRational, constant, equals, scale } from "../../exact/polynomial";
import { compare, signOf, type Surd } from "../../exact/surds";
import { rationalOf } from "../../exact/value";
import { decimalPlaces } from "../../exact/integers";
import type { Expr } from "../../syntax/nodes";

export const PLACES_THAT_COUNT = 4;
/** Below this, four places hold too few digits to tell two answers apart. */
const SMALLEST_TO_ROUND = constant(new Fraction(1, 100));

export function withoutSign(expr: Expr): Expr {
  return expr.kind === "negation" ? expr.operand : expr;
}

/** How many decimal places a number was written with. Anything else has none to count. */
export function placesOf(expr: Expr): number | undefined {
  const size = withoutSign(expr);
  return size.kind === "number" ? size.places : undefined;
}

/** A number with nothing left to work out. A fraction counts, reduced or not. */
export function isPlainNumber(expr: Expr): boolean {
  const size = withoutSign(expr);
  if (size.kind === "percent") return isPlainNumber(size.operand);
  const fraction = withoutSign(size);
  if (fraction.kind !== "quotient") return size.kind === "number" || size.kind === "mixed";
  const { numerator, denominator, style } = fraction;
  const isOfNumbers = [numerator, denominator].every((part) => placesOf(part) !== undefined);
  return isOfNumbers && (style === "bar" || rationalOf(fraction)?.d !== 1n);
}

function lastPlace(places: number): Fraction {
  return new Fraction(1n, BigInt(`1${"0".repeat(places)}`));
}

/** Whether `exact` is at most half a last place smaller in size, or less than `above` of one larger. */
function liesAround(exact: Surd, written: Fraction, places: number, above: Fraction): boolean {
  const unit = lastPlace(places);
  const gap = add(scale(exact, Number(written.s)), constant(written.abs().neg()));
  return compare(gap, constant(unit.div(-2))) >= 0 && compare(gap, constant(unit.mul(above))) < 0;
}

export function roundsTo(exact: Surd, written: Fraction, places: number): boolean {
  return liesAround(exact, written, places, new Fraction(1, 2));
}

/** Whether `given` is `exact`, or a decimal that agrees with it to four places, rounded or cut off. */
export function agrees(given: Surd, exact: Surd): boolean {
  if (equals(given, exact)) return true;
  const written = asRational(given);
  const places = written && decimalPlaces(written.d);
  if (!written || !places) return false;
  const isShortened = (decimal: Fraction, to: number): boolean =>
    liesAround(exact, decimal, to, new Fraction(1));
  if (isShortened(written, Math.max(places, PLACES_THAT_COUNT))) return true;
  if (compare(scale(exact, signOf(exact)), SMALLEST_TO_ROUND) < 0) return false;
  const rounded = written.abs().round(PLACES_THAT_COUNT).mul(written.s);
  return roundsTo(exact, rounded, PLACES_THAT_COUNT);
}

export function scientificFault(expr: Expr): string | undefined {
  const size = withoutSign(expr);
  const [lead, tens, ...more] = size.kind === "product" ? size.factors : [];
  const isPowerOfTen =
    tens?.kind === "power" && rationalOf(tens.base)?.equals(10) && placesOf(tens.exponent) === 0;
  const digits = lead && withoutSign(lead);
  if (digits?.kind !== "number" || !isPowerOfTen || more.length > 0) {
    return "Write it as a number times a power of 10.";
  }
  return digits.value.gte(1) && digits.value.lt(10)
    ? undefined
    : "The first number has to be at least 1 and less than 10.";
}
