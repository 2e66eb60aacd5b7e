import { tryMath } from "../../errors";
import { divideExactly } from "../../exact/division";
import { degree, equals, ZERO } from "../../exact/polynomial";
import type { Surd } from "../../exact/surds";
import { rationalOf } from "../../exact/value";
import type { MistakeId } from "../../mistakes/catalog";
import { isConstant, isSum, splitFactors } from "../../mistakes/rules/terms";
import { allLinks } from "../../sets/equivalence";
import { differenceOf } from "../../sets/links";
import { contains, edgesOf, finiteMembers, sameSet, type RealSet } from "../../sets/real-set";
import { boundariesOf, holdsAt } from "../../sets/solution-set";
import { possibleZeros } from "../../sets/zeros";
import { equation, rational } from "../../syntax/build";
import type { Expr, MathNode } from "../../syntax/nodes";
import { childrenOf, expressionsIn, someNode, termsOf } from "../../syntax/traverse";
import { isEqualityChain } from "./statements";

/** Values that clearing denominators, squaring or splitting an absolute value can introduce. */
export function listCandidateRoots(statement: MathNode, unknown: string): Surd[] {
  if (!isEqualityChain(statement)) return [];
  const corners = expressionsIn(statement)
    .filter((expr) => (expr.kind === "absolute" || expr.kind === "root") && !isConstant(expr))
    .flatMap((expr) => childrenOf(expr).flatMap((operand) => possibleZeros(operand, unknown)));
  return boundariesOf(statement, unknown).filter(
    (boundary) => !corners.some((corner) => equals(corner, boundary)),
  );
}

/** The solutions, or the boundaries of an infinite solution set, that none of `cases` covers. */
export function findUncovered(solutions: RealSet, cases: readonly RealSet[]): Surd[] {
  const members = finiteMembers(solutions);
  if (members) return members.filter((member) => !cases.some((set) => contains(set, member)));
  return edgesOf(solutions)
    .filter((edge) => !cases.some((set) => sameSet(set, edge)))
    .flatMap(({ cuts }) => cuts);
}

/**
 * Whether `statement`, whose solutions `set` are some of those of `problem`, is a branch of it. A
 * nonlinear branch must be a factor: x² + 1 = 0 can be one, but (x − 7)² = 0 is not one of x² = 49.
 */
export function isCaseOf(
  statement: MathNode,
  set: RealSet,
  problem: MathNode,
  unknown: string,
): boolean {
  const [factor, whole] = [statement, problem].map((node) => {
    const [link, otherLink] = allLinks(node);
    const outcome = tryMath(() => (link && !otherLink ? differenceOf(link).top : ZERO));
    return outcome.ok && degree(outcome.value, unknown) > 1 ? outcome.value : undefined;
  });
  return factor && whole ? divideExactly(whole, factor) !== undefined : set.cuts.length > 0;
}

function hasVariableOutsideSquare(node: MathNode): boolean {
  if (node.kind === "power" && rationalOf(node.exponent)?.equals(2)) return false;
  return node.kind === "variable" || childrenOf(node).some(hasVariableOutsideSquare);
}

/** Names the mistake that loses the solution `lost` in the step after `line`. */
export function diagnoseLostSolution(
  line: MathNode,
  unknown: string,
  lost: Surd,
): MistakeId | undefined {
  if (someNode(line, (part) => part.kind === "absolute" && !isConstant(part))) {
    return "absolute-value-one-case";
  }
  if (!isEqualityChain(line)) return undefined;
  if (!hasVariableOutsideSquare(line)) return "negative-root-lost";
  const terms = allLinks(line).flatMap(({ left, right }) => [left, right].flatMap(termsOf));
  const variableTerms = terms.filter((term) => !isConstant(term));
  const isZeroProduct =
    variableTerms.length === 1 && terms.some((term) => splitFactors(term).top.some(isSum));
  const isZeroAtLost = (term: Expr): boolean =>
    !someNode(term, ({ kind }) => kind === "plusMinus") &&
    holdsAt(equation(term, rational(0)), unknown, lost);
  return !isZeroProduct && terms.every(isZeroAtLost) ? "divide-by-variable" : undefined;
}
