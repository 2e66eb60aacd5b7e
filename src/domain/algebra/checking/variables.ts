import { difference, without } from "es-toolkit/array";
import { product, variable } from "../syntax/build";
import type { Expr, MathNode } from "../syntax/nodes";
import { mapChildren, mapExpressions, substitute, variablesOf } from "../syntax/traverse";

type Pairing = readonly (readonly [stray: string, name: string])[];

const MAX_STRAY_COUNT = 2;

/** Reads l(w) as a product instead of a function call when l is one of `variables`. */
export function convertCallsToProducts(node: MathNode, variables: readonly string[]): MathNode {
  const convert = (expr: Expr): Expr =>
    expr.kind === "call" && variables.includes(expr.name)
      ? product([variable(expr.name), convert(expr.argument)])
      : mapChildren(expr, convert);
  return mapExpressions(node, convert);
}

/** Every way to pair each of `names` with a different member of `strays`. */
function listPairings(strays: readonly string[], names: readonly string[]): Pairing[] {
  const [name, ...otherNames] = names;
  if (!name) return [[]];
  return strays.flatMap((stray) =>
    listPairings(without(strays, stray), otherNames).map((pairs): Pairing => [
      [stray, name],
      ...pairs,
    ]),
  );
}

/** The variables of `expected` that `typed` lacks. */
export function listMissingVariables(typed: MathNode, expected: MathNode): string[] {
  return difference(variablesOf(expected), variablesOf(typed));
}

/**
 * Each way to rename the variables that only `typed` has to those that only `expected` has. x and y
 * are never exchanged, because x = 3 and y = 3 are different lines.
 */
export function listRenamings(typed: MathNode, expected: MathNode): MathNode[] {
  const names = listMissingVariables(typed, expected);
  const strays = listMissingVariables(expected, typed);
  if (names.length === 0 || strays.length > MAX_STRAY_COUNT) return [];
  return listPairings(strays, names)
    .filter((pairs) => !pairs.some((pair) => /^(xy|yx)$/.test(pair.join(""))))
    .map((pairs) => new Map(pairs.map(([stray, name]) => [stray, variable(name)])))
    .map((values) => mapExpressions(typed, (expr) => substitute(expr, values)));
}
