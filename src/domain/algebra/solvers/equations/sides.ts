import { REVERSED } from "../../sets/links";
import { relation } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { mapExpressions, someNode, substitute } from "../../syntax/traverse";
import type { Board } from "../board";
import type { Statement, Values } from "../problem";

/** Solves a statement on a board. Solvers that split a problem up are handed one for the parts. */
export type Solver = (board: Board, statement: Statement, unknown: string) => void;

export function mentions(node: MathNode, letter: string): boolean {
  return someNode(node, (part) => part.kind === "variable" && part.name === letter);
}

/** Whether the letter is somewhere inside absolute-value bars, or under a root. */
export function holdsWithin(node: MathNode, kind: "absolute" | "root", letter: string): boolean {
  return someNode(node, (part) => part.kind === kind && mentions(part, letter));
}

export function relationsOf(node: MathNode): Relation[] {
  if (node.kind === "list") return node.items.flatMap(relationsOf);
  return node.kind === "relation" ? [node] : [];
}

export function sidesOf(node: MathNode): Expr[] {
  return relationsOf(node).flatMap(({ sides }) => sides);
}

export function mapSides<Line extends Statement>(line: Line, change: (side: Expr) => Expr): Line {
  return mapExpressions(line, change) as Line;
}

export function withValues<Line extends Statement>(line: Line, values: Values): Line {
  return mapSides(line, (side) => substitute(side, values));
}

/** Whether the order of the sides matters, as it does not for = and ≠. */
export function isOrdering(line: Statement): boolean {
  return relationsOf(line).some(({ comparators: [first] }) => REVERSED[first] !== first);
}

export function withSignsReversed<Line extends Statement>(line: Line): Line {
  if (line.kind === "list") return { ...line, items: relationsOf(line).map(withSignsReversed) };
  return { ...line, comparators: line.comparators.map((sign) => REVERSED[sign]) };
}

export function withSidesSwapped({ sides, comparators }: Relation): Relation {
  return relation(sides[1], REVERSED[comparators[0]], sides[0]);
}

/** Whether the unknown stands alone, and nowhere else, in every part of the line. */
export function isSolved(line: MathNode, unknown: string): boolean {
  return relationsOf(line).every(({ sides }) => {
    const [holder, another] = sides.filter((side) => mentions(side, unknown));
    return holder?.kind === "variable" && !another;
  });
}
