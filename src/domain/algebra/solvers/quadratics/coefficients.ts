import type Fraction from "fraction.js";
import { asRational, coefficientOf, degree } from "../../exact/polynomial";
import type { NumberWriter } from "../../exact/to-expression";
import { polynomialOf } from "../../exact/value";
import { negation, power, product, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";

/** The numbers of ax² + bx + c. */
export interface Quadratic {
  readonly a: Fraction;
  readonly b: Fraction;
  readonly c: Fraction;
}

export function getQuadratic(expr: Expr, letter: string): Quadratic | undefined {
  const polynomial = polynomialOf(expr);
  if (!polynomial || degree(polynomial, letter) !== 2) return undefined;
  const [a, b, c] = [2, 1, 0].map((item) => asRational(coefficientOf(polynomial, letter, item)));
  return a && b && c && { a, b, c };
}

export function getDiscriminant({ a, b, c }: Quadratic): Fraction {
  return b.mul(b).sub(a.mul(c).mul(4));
}

/** b² − 4ac with the numbers put in, then multiplied out, then added up. */
export function buildDiscriminantLines(
  quadratic: Quadratic,
  write: NumberWriter,
): [Expr, Expr, Expr] {
  const { a, b, c } = quadratic;
  return [
    sum([power(write(b), rational(2)), negation(product([rational(4), write(a), write(c)]))]),
    sum([write(b.mul(b)), c.n === 0n ? negation(write(c)) : write(a.mul(c).mul(-4))]),
    write(getDiscriminant(quadratic)),
  ];
}
