import type Fraction from "fraction.js";
import { asRational, coefficientOf } from "../../exact/polynomial";
import type { NumberWriter } from "../../exact/to-expression";
import { polynomialOf } from "../../exact/value";
import { equation, sum, variable } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { isPolynomialIn, subtractSides } from "../equations/sides";
import { writeTerm } from "../equations/terms";
import { createUnsupportedError } from "../step-writer";

/** The variable names on the horizontal and the vertical axis. */
export type Axes = readonly [input: string, output: string];

/** The numbers of ax + by = c. */
export interface LinearCoefficients {
  readonly a: Fraction;
  readonly b: Fraction;
  readonly c: Fraction;
}

export const DEFAULT_AXES: Axes = ["x", "y"];

/** x and y keep their usual axes. With other names, the isolated variable is the output. */
export function findAxes(relation: Relation): Axes | undefined {
  const names = variablesOf(relation);
  if (names.length === 0) return undefined;
  if (names.every((name) => DEFAULT_AXES.includes(name))) return DEFAULT_AXES;
  const isolated = relation.sides.find((side) => side.kind === "variable")?.name;
  const output = names.includes("y") ? "y" : isolated;
  const [input, extra] = names.filter((name) => name !== output);
  return input && output && !extra ? [input, output] : undefined;
}

export function requireAxes(relation: Relation): Axes {
  const axes = findAxes(relation);
  if (!axes) throw createUnsupportedError("Write the equation with x and y.");
  return axes;
}

/** Undefined unless `relation` is linear in `axes`, with rational a and b that are not both 0. */
export function getLinearCoefficients(
  relation: Relation,
  axes: Axes,
): LinearCoefficients | undefined {
  const [input, output] = axes;
  if (!axes.every((name) => isPolynomialIn(relation, name))) return undefined;
  const polynomial = polynomialOf(subtractSides(relation));
  if (!polynomial) return undefined;
  const a = asRational(coefficientOf(polynomial, input, 1));
  const b = asRational(coefficientOf(polynomial, output, 1));
  const c = asRational(coefficientOf(coefficientOf(polynomial, input, 0), output, 0))?.neg();
  if (!a || !b || !c || (a.n === 0n && b.n === 0n)) return undefined;
  const termCount = [a, b, c].filter(({ n }) => n !== 0n).length;
  return termCount === polynomial.size ? { a, b, c } : undefined;
}

export function buildStandardEquation(
  { a, b, c }: LinearCoefficients,
  [input, output]: Axes,
  writeNumber: NumberWriter,
): Relation {
  const terms = [
    { coefficient: a, factors: [variable(input)], divisors: [] },
    { coefficient: b, factors: [variable(output)], divisors: [] },
  ].filter(({ coefficient }) => coefficient.n !== 0n);
  return equation(sum(terms.map((term) => writeTerm(term, writeNumber))), writeNumber(c));
}
