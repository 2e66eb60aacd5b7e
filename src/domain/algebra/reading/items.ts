import type { Point, Statement, Values } from "../solvers/problem";
import { equation, variable } from "../syntax/build";
import { isExpr, type Expr, type MathNode, type Relation } from "../syntax/nodes";
import { someNode, variablesOf } from "../syntax/traverse";
import type { Item } from "./request";

export function isEquation(node: MathNode): node is Relation {
  return node.kind === "relation" && node.sides.length === 2 && node.comparators[0] === "=";
}

export function isNumeric(node: MathNode): node is Expr {
  return isExpr(node) && variablesOf(node).length === 0;
}

export function hasCall(node: MathNode): boolean {
  return someNode(node, (part) => part.kind === "call");
}

export function toPoint(node: MathNode): Point | undefined {
  const [x, y, extra] = node.kind === "tuple" && node.items.every(isNumeric) ? node.items : [];
  return x && y && !extra ? [x, y] : undefined;
}

/** x = 3, as the letter and its value. */
export function toAssignment(node: MathNode): [name: string, value: Expr] | undefined {
  if (!isEquation(node)) return undefined;
  const [left, right] = node.sides;
  return left.kind === "variable" && isNumeric(right) ? [left.name, right] : undefined;
}

/** Separates assignments from the other items. A second assignment to a name stays in `rest`. */
export function takeValues(items: readonly Item[]): { values: Values; rest: Item[] } {
  const values = new Map<string, Expr>();
  const rest: Item[] = [];
  for (const item of items) {
    const assignment = toAssignment(item.node);
    if (assignment && !values.has(assignment[0])) values.set(...assignment);
    else rest.push(item);
  }
  return { values, rest };
}

export function getOnlyNode(items: readonly Item[]): MathNode | undefined {
  return items.length === 1 ? items[0]?.node : undefined;
}

/** One relation, or two with the word that joins them. */
export function toStatement(items: readonly Item[]): Statement | undefined {
  const [first, second, extra] = items;
  if (first?.node.kind !== "relation" || extra) return undefined;
  if (!second) return first.node;
  if (second.node.kind !== "relation") return undefined;
  const joiner = second.words.includes("or") ? "or" : "and";
  return { kind: "list", items: [first.node, second.node], joiner };
}

/** The equation of a graph: f(x) = 2x + 1 and a bare 2x + 1 both stand for y = 2x + 1. */
export function toGraphEquation(node: MathNode): Relation | undefined {
  if (isExpr(node)) {
    const letters = variablesOf(node);
    return letters.length === 1 && letters[0] !== "y" ? equation(variable("y"), node) : undefined;
  }
  if (node.kind !== "relation" || node.sides.length > 2) return undefined;
  const [left, right] = node.sides;
  const isDefinition = left.kind === "call" && left.argument.kind === "variable";
  return isDefinition ? { ...node, sides: [variable("y"), right] } : node;
}
