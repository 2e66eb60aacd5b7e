import { tryMath } from "../errors";
import { approximate } from "../exact/surds";
import { sameValue } from "../exact/value";
import { allLinks, equivalent, sameFormula } from "../sets/equivalence";
import type { Link } from "../sets/links";
import type { RealSet } from "../sets/real-set";
import { solutionSet } from "../sets/solution-set";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { childrenOf, signChoices, variablesOf } from "../syntax/traverse";
import { estimateValue, isClose, type SamplePoint } from "./estimate";

/** "sides": equal side by side. "solutions": equal only after further correct moves. */
type Match = "sides" | "solutions" | undefined;

function hasSameValue(first: Expr, second: Expr): boolean {
  if (!isClose(estimateValue(first), estimateValue(second))) return false;
  const [firstChoices, secondChoices] = [signChoices(first), signChoices(second)];
  return (
    firstChoices.length === secondChoices.length &&
    firstChoices.every((choice, index) => sameValue(choice, secondChoices[index] ?? choice))
  );
}

function getSignature(node: MathNode): string {
  if (node.kind === "relation") return node.comparators.join();
  if (node.kind === "list") return node.joiner;
  return node.kind === "phrase" ? node.phrase : node.kind;
}

export function hasSameSides(first: MathNode, second: MathNode): boolean {
  if (isExpr(first) && isExpr(second)) return hasSameValue(first, second);
  const [firstParts, secondParts] = [childrenOf(first), childrenOf(second)];
  return (
    getSignature(first) === getSignature(second) &&
    firstParts.length === secondParts.length &&
    firstParts.every((part, index) => hasSameSides(part, secondParts[index] ?? part))
  );
}

function isBoundary({ left, right }: Link, point: SamplePoint): boolean {
  return isClose(estimateValue(left, point), estimateValue(right, point));
}

/** The left side of `link` minus the right, at the values 1 and 2 of the variable `name`. */
function estimateDifferences({ left, right }: Link, name: string): [number, number] {
  const estimateAt = (value: number): number =>
    estimateValue(left, { name, value }) - estimateValue(right, { name, value });
  return [estimateAt(1), estimateAt(2)];
}

function canBeMultiple(first: Link, second: Link, name: string): boolean {
  const [[a, b], [c, d]] = [estimateDifferences(first, name), estimateDifferences(second, name)];
  return isClose(a * d, b * c);
}

/** A point where both sides of `link` are equal, if `link` is linear in the variable `name`. */
function findLinearBoundary(link: Link, name: string): SamplePoint[] {
  const [first, second] = estimateDifferences(link, name);
  const point = { name, value: 1 - first / (second - first) };
  return isBoundary(link, point) ? [point] : [];
}

/** Points at which any statement equivalent to `statement` has two equal sides. */
function findBoundaries(statement: MathNode, solutions: RealSet | undefined): SamplePoint[] {
  const names = variablesOf(statement);
  if (solutions) return solutions.cuts.map((cut) => ({ name: names[0], value: approximate(cut) }));
  const [link, otherLink] = allLinks(statement);
  return link && !otherLink ? names.flatMap((name) => findLinearBoundary(link, name)) : [];
}

function findSolutionSet(statement: MathNode): RealSet | undefined {
  const [name, otherName] = variablesOf(statement);
  if (!name || otherName || !isStatement(statement)) return undefined;
  const outcome = tryMath(() => solutionSet(statement, name));
  return outcome.ok ? outcome.value : undefined;
}

function isStatement(node: MathNode): boolean {
  return !isExpr(node) && node.kind !== "tuple";
}

/** Two unsolvable quadratics are equivalent, but one reproduces the other only as its multiple. */
function hasSameSolutions(
  result: MathNode,
  written: MathNode,
  solutions: RealSet | undefined,
): boolean {
  const names = variablesOf(written);
  const [resultLink, writtenLink, otherLink] = [result, written].flatMap(allLinks);
  if (names.length > 0 && !solutions?.cuts.length && resultLink && writtenLink && !otherLink) {
    return names.some(
      (name) =>
        (names.length > 1 || canBeMultiple(resultLink, writtenLink, name)) &&
        sameFormula(resultLink, writtenLink, name),
    );
  }
  return equivalent(result, written);
}

/** Returns a function that tests, exactly, whether a candidate result reproduces `written`. */
export function createMatcher(written: MathNode): (result: MathNode) => Match {
  const solutions = findSolutionSet(written);
  const boundaries = findBoundaries(written, solutions).map((point) => [
    point,
    { ...point, sign: -1 },
  ]);
  const sharesBoundaries = (result: MathNode): boolean => {
    const links = allLinks(result);
    return boundaries.every((signCases) =>
      signCases.some((point) => links.some((link) => isBoundary(link, point))),
    );
  };
  const compare = (result: MathNode): Match => {
    if (hasSameSides(result, written)) return "sides";
    if (!isStatement(result) || !isStatement(written) || !sharesBoundaries(result))
      return undefined;
    if (hasSameSolutions(result, written, solutions)) return "solutions";
    // The student may be working through one case at a time.
    const cases = result.kind === "list" && written.kind === "relation" ? result.items : [];
    return cases.map(compare).find(Boolean);
  };
  return (result) => {
    const outcome = tryMath(() => compare(result));
    return outcome.ok ? outcome.value : undefined;
  };
}
