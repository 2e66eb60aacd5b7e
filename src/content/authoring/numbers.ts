import type Fraction from "fraction.js";
import type { Random } from "../../domain/random";
import { fraction } from "./math";

/** A fraction between 0 and 1. It may reduce to a smaller denominator than the one drawn. */
export function properFraction(random: Random, largestDenominator: number): Fraction {
  const denominator = random.int(3, largestDenominator);
  return fraction(random.int(1, denominator - 1), denominator);
}
