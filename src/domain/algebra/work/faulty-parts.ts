import Fraction from "fraction.js";
import { minBy } from "es-toolkit";
import { tryMath } from "../errors";
import { divideExactly } from "../exact/division";
import { equals, scale, subtract, ZERO, type Polynomial } from "../exact/polynomial";
import { polynomialOf } from "../exact/value";
import { estimateValue, isClose } from "../mistakes/estimate";
import { isSum, splitFactors } from "../mistakes/rules/terms";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { childrenOf, someNode, termsOf } from "../syntax/traverse";

function getSides(node: MathNode): readonly Expr[] {
  if (isExpr(node)) return [node];
  return node.kind === "relation" && node.sides.length === 2 ? node.sides : [];
}

function getDifference(sides: readonly Expr[]): Polynomial | undefined {
  const [left, ...rest] = sides.map(polynomialOf);
  return left && rest.every(Boolean) ? subtract(left, rest[0] ?? ZERO) : undefined;
}

/** The bracketed factors of `written` that do not divide `expected`. */
function findFaultyFactors(written: Expr, expected: Polynomial): Expr[] {
  const { top } = splitFactors(written);
  if (top.length < 2 || someNode(written, ({ kind }) => kind === "root")) return [];
  return top.filter((factor) => {
    const divisor = isSum(factor) ? polynomialOf(factor) : undefined;
    return divisor && !divideExactly(expected, divisor);
  });
}

/** The terms of `written` that are like a term of the error and were not carried over correctly. */
function findFaultyTerms(written: readonly Expr[], previous: readonly Expr[]): Expr[] {
  const [actual, expected] = [getDifference(written), getDifference(previous)];
  if (!actual || !expected) return [];
  const nonzeroSides = written.filter((side) => polynomialOf(side)?.size);
  const factors =
    nonzeroSides.length === 1
      ? nonzeroSides.flatMap((side) => findFaultyFactors(side, expected))
      : [];
  if (factors.length > 0) return factors;

  // An equation may have been multiplied through: assume the multiplier that leaves the least error.
  const ratios = [...(written.length > 1 ? expected : [])].flatMap(
    ([key, { coefficient }]) => actual.get(key)?.coefficient.div(coefficient) ?? [],
  );
  const getError = (ratio: Fraction): Polynomial => subtract(actual, scale(expected, ratio));
  const multiplier = minBy([new Fraction(1), ...ratios], (ratio) => getError(ratio).size);
  const error = getError(multiplier);
  const suspects = written.flatMap((side, index) => {
    const previousSide = previous[index] ?? side;
    const carried = [previousSide, ...termsOf(previousSide)].map((term) =>
      scale(polynomialOf(term) ?? ZERO, multiplier),
    );
    return termsOf(side).flatMap((term) => {
      const value = polynomialOf(term) ?? ZERO;
      const isLikeError = value.size === 0 || [...value.keys()].some((key) => error.has(key));
      return isLikeError ? [{ term, isCarried: carried.some((own) => equals(own, value)) }] : [];
    });
  });
  const changed = suspects.filter(({ isCarried }) => !isCarried);
  return (changed.length > 0 ? changed : suspects).map(({ term }) => term);
}

/** Descends through nodes of the same shape while exactly one child differs in value. */
function findChangedPart(written: MathNode, previous: MathNode): MathNode {
  const [children, previousChildren] = [childrenOf(written), childrenOf(previous)];
  if (written.kind !== previous.kind || children.length !== previousChildren.length) return written;
  const [changed, otherChanged] = children.flatMap((child, index) => {
    const before = previousChildren[index] ?? child;
    const isSame =
      isExpr(child) && isExpr(before) && isClose(estimateValue(child), estimateValue(before));
    return isSame ? [] : [findChangedPart(child, before)];
  });
  return changed && !otherChanged ? changed : written;
}

/** The nodes of the wrong line `written` to highlight, given the correct line before it. */
export function findFaultyParts(written: MathNode, previous: MathNode | undefined): MathNode[] {
  if (!previous) return [written];
  const terms = tryMath(() => findFaultyTerms(getSides(written), getSides(previous)));
  return terms.ok && terms.value.length > 0 ? terms.value : [findChangedPart(written, previous)];
}
