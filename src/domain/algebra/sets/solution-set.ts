import { MathError } from "../errors";
import { signOf, type Surd } from "../exact/surds";
import { polynomialToExpr } from "../exact/to-expression";
import { surdOf } from "../exact/value";
import { negation, sum } from "../syntax/build";
import type { Expr, List, MathNode, Relation } from "../syntax/nodes";
import {
  expressionsIn,
  mapExpressions,
  signChoices,
  someNode,
  variablesOf,
} from "../syntax/traverse";
import { linksOf } from "./links";
import {
  ALL_NUMBERS,
  finiteMembers,
  intersection,
  NO_NUMBERS,
  setWhere,
  union,
  type RealSet,
} from "./real-set";
import { holds } from "./truth";
import { possibleZeros } from "./zeros";

/** The one or two lines that a line with ± stands for. */
export function signCases(node: MathNode): MathNode[] {
  if (!someNode(node, (part) => part.kind === "plusMinus")) return [node];
  return [0, 1].map((at) => mapExpressions(node, (expr) => signChoices(expr)[at] ?? expr));
}

/** Whether `node` takes an even root of a negative number. */
export function hasNonRealValue(node: MathNode): boolean {
  return someNode(node, (part) => {
    const radicand = part.kind === "root" && part.index !== 3 ? surdOf(part.radicand) : undefined;
    return radicand !== undefined && signOf(radicand) < 0;
  });
}

export function holdsAt(statement: MathNode, letter: string, value: Surd): boolean {
  return holds(statement, new Map([[letter, polynomialToExpr(value)]]));
}

function divisorOf(expr: Expr): Expr[] {
  if (expr.kind === "quotient") return [expr.denominator];
  return expr.kind === "power" && expr.exponent.kind === "negation" ? [expr.base] : [];
}

/** The values of `letter` at which a line would divide by zero. */
export function excludedValues(node: MathNode, letter: string): Surd[] {
  return expressionsIn(node)
    .flatMap(divisorOf)
    .filter((divisor) => variablesOf(divisor).length > 0)
    .flatMap((divisor) => possibleZeros(divisor, letter));
}

/** The only numbers at which a relation can turn from true to false. */
export function boundariesOf(relation: Relation, letter: string): Surd[] {
  return linksOf(relation)
    .flatMap(({ left, right }) => signChoices(sum([left, negation(right)])))
    .flatMap((difference) => possibleZeros(difference, letter))
    .concat(excludedValues(relation, letter));
}

function listSet({ items, joiner }: List, letter: string): RealSet {
  const sets = items.map((item) => solutionSet(item, letter));
  if (joiner === "or") return union(sets);
  // People list solutions as "x = 2 and x = 3", and rays that don't meet as "x < 1, x > 5".
  if (sets.every(finiteMembers)) return union(sets);
  const shared = intersection(sets);
  return joiner === "," && !shared.cells.includes(true) ? union(sets) : shared;
}

/**
 * The exact values of `letter` that make a statement true. Throws a `MathError` when it has other
 * letters, or needs more than factoring and the quadratic formula.
 */
export function solutionSet(statement: MathNode, letter: string): RealSet {
  if (statement.kind === "list") return listSet(statement, letter);
  if (statement.kind === "relation") {
    const cases = signCases(statement);
    if (hasNonRealValue(statement)) return NO_NUMBERS;
    return setWhere(boundariesOf(statement, letter), (value) =>
      cases.some((signCase) => holdsAt(signCase, letter, value)),
    );
  }
  const words = statement.kind === "phrase" ? statement.phrase : undefined;
  if (words === "no solution" || words === "not a real number") return NO_NUMBERS;
  if (words === "all real numbers" || words === "infinitely many solutions") return ALL_NUMBERS;
  throw new MathError("syntax", "An equation or inequality is needed here.");
}
