import Fraction from "fraction.js";
import { range, sum } from "es-toolkit";
import type { AreaModelFigure } from "../../domain/models/figure";
import type { Random } from "../../domain/random";
import type { Markup } from "../../domain/typeset/markup";
import { math, polynomial, written } from "../authoring/math";

/** Coefficients from the highest power of x down to the constant. */
export type Coefficients = readonly number[];

/** ax + b. */
export type Binomial = readonly [a: number, b: number];

/** ax² + bx + c. */
export type Trinomial = readonly [a: number, b: number, c: number];

export function formatMonomial(coefficient: number, exponent: number): string {
  return exponent === 0 ? written(coefficient) : math`${coefficient}x^${exponent}`;
}

/** "(x+2)(3x-1)". */
export function formatFactors(...factors: readonly Coefficients[]): string {
  return factors.map((factor) => `(${polynomial(factor)})`).join("");
}

export function multiplyPolynomials(first: Coefficients, second: Coefficients): Coefficients {
  return range(first.length + second.length - 1).map((productIndex) =>
    sum(first.map((coefficient, index) => coefficient * (second[productIndex - index] ?? 0))),
  );
}

export function multiplyBinomials([a, b]: Binomial, [c, d]: Binomial): Trinomial {
  return [a * c, a * d + b * c, b * d];
}

/** A binomial with the given `leadingCoefficient` whose two terms have no common factor. */
export function pickPrimitiveBinomial(
  random: Random,
  leadingCoefficient: number,
  maxConstant: number,
): Binomial {
  const constant = random.until(
    () => random.signed(1, maxConstant),
    (candidate) => new Fraction(candidate).gcd(leadingCoefficient).equals(1),
  );
  return [leadingCoefficient, constant];
}

/** Two nonzero integers of different absolute values, so that neither sum nor difference is 0. */
export function pickIntegerPair(random: Random, maxMagnitude: number): [number, number] {
  const first = random.signed(1, maxMagnitude);
  return [first, random.intExcept(-maxMagnitude, maxMagnitude, 0, first, -first)];
}

/** The first move in factoring a trinomial. */
export function describeFactorPair([a, b, c]: Trinomial): Markup {
  return `Find two numbers that multiply to $${a * c}$ and add to $${b}$.`;
}

/** The area model of `side` times `top`, with every cell filled in. */
export function buildAreaModel(side: Coefficients, top: Coefficients): AreaModelFigure {
  const formatTerms = (terms: Coefficients, factor = 1, exponentOffset = 0): string[] =>
    terms.map((coefficient, index) =>
      formatMonomial(factor * coefficient, terms.length - 1 - index + exponentOffset),
    );
  return {
    kind: "area-model",
    side: formatTerms(side),
    top: formatTerms(top),
    cells: side.map((factor, index) => formatTerms(top, factor, side.length - 1 - index)),
  };
}
