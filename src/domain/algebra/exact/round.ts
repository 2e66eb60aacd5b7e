import Fraction from "fraction.js";
import { tooLarge } from "../limits";
import { negation } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { asRational } from "./polynomial";
import { approximate, type Surd } from "./surds";

/** Above this, a floating-point estimate of a root may be wrong in its third decimal place. */
const MAX_IRRATIONAL_MAGNITUDE = 1e9;

/** Rounds half away from zero, and keeps trailing zeros. */
export function roundToPlaces(value: Surd, places: number): Expr {
  const exact = asRational(value);
  if (!exact && Math.abs(approximate(value)) > MAX_IRRATIONAL_MAGNITUDE) {
    throw tooLarge();
  }
  const number = exact ?? new Fraction(approximate(value).toFixed(places));
  const magnitude = { kind: "number", value: number.abs().round(places), places } as const;
  return number.lt(0) && magnitude.value.gt(0) ? negation(magnitude) : magnitude;
}
