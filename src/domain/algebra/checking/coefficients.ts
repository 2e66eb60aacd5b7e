import { tryMath } from "../errors";
import { constant } from "../exact/polynomial";
import { valueOf } from "../exact/value";
import { rational } from "../syntax/build";
import type { Expr, MathNode } from "../syntax/nodes";
import { expressionsIn, mapChildren, mapExpressions, variablesOf } from "../syntax/traverse";
import { agrees, PLACES_THAT_COUNT } from "./shapes/numbers";

/** Reads 0.3333x as (1/3)x when 1/3 is a coefficient of `expected`, as a lone 0.3333 would be. */
export function restoreExactCoefficients(typed: MathNode, expected: MathNode): MathNode {
  const restore = (expr: Expr): Expr => {
    if (expr.kind !== "number") return mapChildren(expr, restore);
    if (expr.places < PLACES_THAT_COUNT || variablesOf(expected).length === 0) return expr;
    const exact = expressionsIn(expected)
      .map((part) => tryMath(() => valueOf(part).top))
      .flatMap((outcome) => (outcome.ok ? [...outcome.value.values()] : []))
      .map(({ coefficient }) => coefficient.abs())
      .find((coefficient) => agrees(constant(expr.value), constant(coefficient)));
    return exact && !exact.equals(expr.value) ? rational(exact) : expr;
  };
  return mapExpressions(typed, restore);
}
