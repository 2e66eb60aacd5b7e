import type Fraction from "fraction.js";
import { MathError } from "../errors";
import {
  add,
  asRational,
  equals,
  multiply,
  negatePolynomial,
  ONE,
  raise,
  type Polynomial,
} from "./polynomial";
import { isSurd, reciprocal } from "./surds";

/** One polynomial over another. A denominator that is a number is always divided out. */
export interface Ratio {
  readonly top: Polynomial;
  readonly bottom: Polynomial;
}

export function ratio(top: Polynomial, bottom: Polynomial = ONE): Ratio {
  if (bottom.size === 0) throw new MathError("undefined", "Dividing by zero is undefined.");
  if (bottom === ONE || !isSurd(bottom)) return { top, bottom };
  return { top: multiply(top, reciprocal(bottom)), bottom: ONE };
}

export function addRatios(left: Ratio, right: Ratio): Ratio {
  if (equals(left.bottom, right.bottom)) return ratio(add(left.top, right.top), left.bottom);
  const top = add(multiply(left.top, right.bottom), multiply(right.top, left.bottom));
  return ratio(top, multiply(left.bottom, right.bottom));
}

export function negateRatio({ top, bottom }: Ratio): Ratio {
  return { top: negatePolynomial(top), bottom };
}

export function multiplyRatios(left: Ratio, right: Ratio): Ratio {
  return ratio(multiply(left.top, right.top), multiply(left.bottom, right.bottom));
}

export function divideRatios(left: Ratio, right: Ratio): Ratio {
  return ratio(multiply(left.top, right.bottom), multiply(left.bottom, right.top));
}

export function raiseRatio({ top, bottom }: Ratio, exponent: number): Ratio {
  if (exponent === 0 && top.size === 0) {
    throw new MathError("undefined", "Zero to the power zero is undefined.");
  }
  return exponent < 0
    ? ratio(raise(bottom, -exponent), raise(top, -exponent))
    : ratio(raise(top, exponent), raise(bottom, exponent));
}

export function equalRatios(left: Ratio, right: Ratio): boolean {
  return equals(multiply(left.top, right.bottom), multiply(right.top, left.bottom));
}

export function ratioAsPolynomial({ top, bottom }: Ratio): Polynomial | undefined {
  return bottom === ONE ? top : undefined;
}

export function ratioAsRational({ top, bottom }: Ratio): Fraction | undefined {
  return bottom === ONE ? asRational(top) : undefined;
}
