import { REVERSED } from "../../sets/links";
import { negation, relation, sum } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf, mapExpressions, someNode, substitute } from "../../syntax/traverse";
import type { Statement, Values } from "../problem";
import type { StepWriter } from "../step-writer";

/** Passed to solvers that split a statement into parts, which avoids an import cycle. */
export type Solver = (writer: StepWriter, statement: Statement, unknown: string) => void;

export function hasVariable(node: MathNode, letter: string): boolean {
  return someNode(node, (part) => part.kind === "variable" && part.name === letter);
}

/** Whether the letter is somewhere inside absolute-value bars, or under a root. */
export function isVariableInside(
  node: MathNode,
  kind: "absolute" | "root",
  letter: string,
): boolean {
  return someNode(node, (part) => part.kind === kind && hasVariable(part, letter));
}

export function getRelations(node: MathNode): Relation[] {
  if (node.kind === "list") return node.items.flatMap(getRelations);
  return node.kind === "relation" ? [node] : [];
}

export function getSides(node: MathNode): readonly Expr[] {
  if (node.kind === "relation") return node.sides;
  return node.kind === "list" ? node.items.flatMap(getSides) : [];
}

/** The terms of every side of `line`, from left to right. */
export function getAllTerms(line: Statement): Expr[] {
  const terms: Expr[] = [];
  for (const side of getSides(line)) terms.push(...termsOf(side));
  return terms;
}

export function mapSides<Line extends Statement>(line: Line, change: (side: Expr) => Expr): Line {
  return mapExpressions(line, change) as Line;
}

export function substituteValues<Line extends Statement>(line: Line, values: Values): Line {
  return mapSides(line, (side) => substitute(side, values));
}

/** Whether the order of the sides matters, as it does not for = and ≠. */
export function isInequality(line: Statement): boolean {
  return getRelations(line).some(({ comparators: [first] }) => REVERSED[first] !== first);
}

export function reverseComparators<Line extends Statement>(line: Line): Line {
  if (line.kind === "list") return { ...line, items: getRelations(line).map(reverseComparators) };
  return { ...line, comparators: line.comparators.map((sign) => REVERSED[sign]) };
}

export function mirrorRelation({ sides, comparators }: Relation): Relation {
  return relation(sides[1], REVERSED[comparators[0]], sides[0]);
}

/** Whether the unknown stands alone, and nowhere else, in every part of the line. */
export function isSolved(line: MathNode, unknown: string): boolean {
  return getRelations(line).every(({ sides }) => {
    const [container, another] = sides.filter((side) => hasVariable(side, unknown));
    return container?.kind === "variable" && !another;
  });
}

export function subtractSides({ sides: [left, right] }: Relation): Expr {
  return sum([left, negation(right)]);
}

export function isInDenominator(node: MathNode, unknown: string): boolean {
  return someNode(
    node,
    (part) => part.kind === "quotient" && hasVariable(part.denominator, unknown),
  );
}

/** True for 2^x and x^(−1), which have no solver, and for x^0, which is undefined at 0. */
export function hasUnsupportedPower(node: MathNode, unknown: string): boolean {
  return someNode(
    node,
    (part) =>
      part.kind === "power" &&
      hasVariable(part, unknown) &&
      !/^[1-9]\d*$/.test(print(part.exponent)),
  );
}

/** Whether `node` is written as a polynomial in `unknown`, and so is defined for all its values. */
export function isPolynomialIn(node: MathNode, unknown: string): boolean {
  return (
    !isVariableInside(node, "absolute", unknown) &&
    !isVariableInside(node, "root", unknown) &&
    !isInDenominator(node, unknown) &&
    !hasUnsupportedPower(node, unknown)
  );
}
