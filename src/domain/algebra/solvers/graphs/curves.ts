import type Fraction from "fraction.js";
import { asRational, coefficientOf, degree, scale } from "../../exact/polynomial";
import { polynomialToExpr } from "../../exact/to-expression";
import { polynomialOf, rationalOf } from "../../exact/value";
import { equation, rational, sum } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { termsOf } from "../../syntax/traverse";
import { isPolynomialIn, isSolved, subtractSides } from "../equations/sides";
import { getTermParts, getTermsWith } from "../equations/terms";
import { findAxes, getLinearCoefficients, type Axes } from "../lines/coefficients";
import { getQuadratic, type Quadratic } from "../quadratics/coefficients";

/** A graph with vertex (h, k) and vertical stretch a. */
interface SymmetricCurve {
  readonly axes: Axes;
  readonly a: Fraction;
  readonly h: Fraction;
  readonly k: Fraction;
}

/** y = ax² + bx + c = a(x − h)² + k. */
export type Parabola = SymmetricCurve & Quadratic;

/** y = a|x − h| + k. */
export interface Corner extends SymmetricCurve {
  /** The expression between the bars, as written. */
  readonly operand: Expr;
}

export function findParabola(graph: Relation): Parabola | undefined {
  const axes = findAxes(graph);
  if (!axes?.every((name) => isPolynomialIn(graph, name))) return undefined;
  const [input, output] = axes;
  const polynomial = polynomialOf(subtractSides(graph));
  if (!polynomial || degree(polynomial, output) !== 1) return undefined;
  const outputCoefficient = asRational(coefficientOf(polynomial, output, 1));
  if (!outputCoefficient) return undefined;
  const rule = scale(coefficientOf(polynomial, output, 0), outputCoefficient.inverse().neg());
  const quadratic = getQuadratic(polynomialToExpr(rule), input);
  if (!quadratic) return undefined;
  const { a, b, c } = quadratic;
  const h = b.div(a).div(-2);
  return { ...quadratic, axes, h, k: c.sub(a.mul(h).mul(h)) };
}

export function findCorner(graph: Relation): Corner | undefined {
  const axes = findAxes(graph);
  if (!axes || !isSolved(graph, axes[1])) return undefined;
  const rule = graph.sides[1];
  const [term] = getTermsWith(rule, axes[0]);
  if (!term) return undefined;
  const { coefficient, factors, divisors } = getTermParts(term);
  const [bars] = factors;
  if (bars?.kind !== "absolute" || factors.length + divisors.length > 1) return undefined;
  const { operand } = bars;
  const inner = getLinearCoefficients(equation(operand, rational(0)), axes);
  const k = rationalOf(sum(termsOf(rule).filter((other) => other !== term)));
  if (!inner || !k || coefficient.n === 0n) return undefined;
  return { axes, operand, a: coefficient.mul(inner.a.abs()), h: inner.c.div(inner.a), k };
}
