import { isPlainNumber } from "../../checking/shapes/numbers";
import { simplifiedFault } from "../../checking/shapes/simplified";
import { MathError, tryMath } from "../../errors";
import type { Values } from "../../solvers/problem";
import { equation } from "../../syntax/build";
import { isExpr, type Expr, type MathNode, type Relation } from "../../syntax/nodes";
import {
  mapChildren,
  mapExpressions,
  signChoices,
  substitute,
  variablesOf,
} from "../../syntax/traverse";

export function isEqualityChain(node: MathNode): node is Relation & { comparators: "="[] } {
  return node.kind === "relation" && node.comparators.every((comparator) => comparator === "=");
}

/** The expressions that `node` claims are equal. A bare expression is its own only side. */
export function getEqualSides(node: MathNode): readonly Expr[] {
  if (isExpr(node)) return [node];
  return isEqualityChain(node) ? node.sides : [];
}

/** Splits a = b = c into the lines a = b and a = c. Any other node is returned alone. */
export function splitChain(node: MathNode): MathNode[] {
  if (!isEqualityChain(node) || node.sides.length === 2) return [node];
  const [first, ...rest] = node.sides;
  return rest.map((side) => equation(first, side));
}

/** Whether `node` compares bare numbers, as 0 = 0 does, and so calculates nothing. */
export function isBareComparison(node: MathNode): boolean {
  return (
    node.kind === "relation" &&
    node.sides.every(
      (side) => isPlainNumber(side) && isFullySimplified(side) && side.kind !== "quotient",
    )
  );
}

/** Whether `node` is a "true" or "false" remark on a check. */
export function isTruthRemark(node: MathNode): boolean {
  return node.kind === "phrase" && (node.phrase === "yes" || node.phrase === "no");
}

export function isFullySimplified(expr: Expr): boolean {
  const outcome = tryMath(() => signChoices(expr).every((choice) => !simplifiedFault(choice)));
  return outcome.ok && outcome.value;
}

/** Returns `node` itself when `values` has none of its variables. */
export function substituteLine(node: MathNode, values: Values): MathNode {
  if (!variablesOf(node).some((name) => values.has(name))) return node;
  return mapExpressions(node, (expr) => substitute(expr, values));
}

export function expandCalls(expr: Expr, expand: (argument: Expr) => Expr): Expr {
  if (expr.kind === "call") return expand(expr.argument);
  return mapChildren(expr, (child) => expandCalls(child, expand));
}

export function createUnknownVariableError(name: string): MathError {
  return new MathError("unsupported", `This problem has no “${name}” in it. Check your letters.`);
}
