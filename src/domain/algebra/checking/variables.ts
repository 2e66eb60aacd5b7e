import { product, variable } from "../syntax/build";
import type { Expr, MathNode } from "../syntax/nodes";
import { mapChildren, mapExpressions, substitute, variablesOf } from "../syntax/traverse";

/** Reads l(w) as a product instead of a function call when l is one of `variables`. */
export function convertCallsToProducts(node: MathNode, variables: readonly string[]): MathNode {
  const convert = (expr: Expr): Expr =>
    expr.kind === "call" && variables.includes(expr.name)
      ? product([variable(expr.name), convert(expr.argument)])
      : mapChildren(expr, convert);
  return mapExpressions(node, convert);
}

/**
 * Renames the one variable of `typed` that `expected` lacks to the one that `typed` lacks. x and y
 * are never exchanged, because x = 3 and y = 3 are different lines.
 */
export function renameStrayVariable(
  typed: MathNode,
  expected: MathNode,
): { name: string; renamed: MathNode } | undefined {
  const [typedNames, expectedNames] = [variablesOf(typed), variablesOf(expected)];
  const [stray, otherStray] = typedNames.filter((own) => !expectedNames.includes(own));
  const [name, otherName] = expectedNames.filter((own) => !typedNames.includes(own));
  if (!stray || !name || otherStray || otherName || /^(xy|yx)$/.test(stray + name))
    return undefined;
  const values = new Map([[stray, variable(name)]]);
  return { name, renamed: mapExpressions(typed, (expr) => substitute(expr, values)) };
}
