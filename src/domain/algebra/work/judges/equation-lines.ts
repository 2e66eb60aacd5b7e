import { sideOpposite } from "../../checking/shapes/equations";
import { tryMath } from "../../errors";
import { rationalOf, sameValue } from "../../exact/value";
import { isConstant } from "../../mistakes/rules/terms";
import { allLinks } from "../../sets/equivalence";
import type { Values } from "../../solvers/problem";
import { getDiscriminant, getQuadratic } from "../../solvers/quadratics/coefficients";
import { equation, negation, power, rational, sum, variable } from "../../syntax/build";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { expressionsIn, itemsOf, termsOf } from "../../syntax/traverse";
import { getEqualSides, isEqualityChain, isFullySimplified, splitChain } from "./statements";

function hasSameValue(first: Expr, second: Expr): boolean {
  const outcome = tryMath(() => sameValue(first, second));
  return outcome.ok && outcome.value;
}

/** Reads a bare number, or an x-intercept (3, 0), as a value of `unknown`. */
export function labelBareValues(line: MathNode, unknown: string): MathNode {
  if (line.kind === "list") {
    return { ...line, items: line.items.map((item) => labelBareValues(item, unknown)) };
  }
  const [x, y] = line.kind === "tuple" ? line.items : [];
  const value = x && y && rationalOf(y)?.equals(0) ? x : line;
  return isExpr(value) && isConstant(value) ? equation(variable(unknown), value) : line;
}

/** The values of a, b, c and the discriminant, for `line` collected on its left or right side. */
export function listCoefficientValues(line: MathNode, unknown: string): Values[] {
  const [link] = line.kind === "relation" ? allLinks(line) : [];
  if (!link) return [];
  const difference = sum([link.left, negation(link.right)]);
  return [difference, negation(difference)].flatMap((expr) => {
    const outcome = tryMath(() => getQuadratic(expr, unknown));
    if (!outcome.ok || !outcome.value) return [];
    const discriminant = getDiscriminant(outcome.value);
    const entries = Object.entries({ ...outcome.value, D: discriminant, d: discriminant });
    return [new Map(entries.map(([name, value]) => [name, rational(value)]))];
  });
}

/** Whether `line` compares `unknown` alone with fully simplified numbers. */
export function isSolvedForm(line: MathNode, unknown: string): boolean {
  return itemsOf(line)
    .flatMap((item) => splitChain(item).slice(-1))
    .flatMap(allLinks)
    .every((link) => {
      const bound = sideOpposite(link, unknown);
      return bound !== undefined && isFullySimplified(bound);
    });
}

/** Whether `expr` is a side of `previous` rewritten, or one of its terms being subtracted. */
export function isFragmentOf(expr: Expr, previous: MathNode): boolean {
  const sides = allLinks(previous).flatMap(({ left, right }) => [left, right]);
  const terms = sides.filter(({ kind }) => kind === "sum").flatMap(termsOf);
  return (
    terms.some((term) => hasSameValue(negation(term), expr)) ||
    (!isConstant(expr) && sides.some((side) => hasSameValue(side, expr)))
  );
}

/** Whether the identity `line` rewrites a part of `previous`, as 2(x + 3) = 2x + 6 does. */
export function isRewriteOfPart(line: MathNode, previous: MathNode): boolean {
  const [first, second] = getEqualSides(line).map((side) => print(side));
  return first !== second && expressionsIn(previous).some((expr) => print(expr) === first);
}

export function isSquareOf(line: MathNode, previous: MathNode): boolean {
  if (!isEqualityChain(line) || !isEqualityChain(previous)) return false;
  return line.sides.every((side, index) =>
    hasSameValue(side, power(previous.sides[index] ?? previous.sides[1], rational(2))),
  );
}
