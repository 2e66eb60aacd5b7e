import { sideOpposite } from "../../checking/shapes/equations";
import { degree, ONE } from "../../exact/polynomial";
import { listSystemCandidates } from "../../mistakes/rules/systems";
import { isConstant } from "../../mistakes/rules/terms";
import { allLinks } from "../../sets/equivalence";
import { differenceOf, type Link } from "../../sets/links";
import { hasNonRealValue } from "../../sets/solution-set";
import { isCombinationOf } from "../../sets/span";
import { holds } from "../../sets/truth";
import type { Point, ProblemOf, Values } from "../../solvers/problem";
import { list, relation, tuple } from "../../syntax/build";
import type { MathNode, Phrase } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { hasHiddenSlip } from "../judges/hidden-slips";
import { isFullySimplified, splitChain } from "../judges/statements";
import { createPointGoal, isPhrase, listPoints, type Facts, type Goal } from "./facts";

/** Met by a point, or by an equation that gives `name` a simplified numeric value. */
function createCoordinateGoal(name: string): Goal {
  return (item) => {
    if (item.kind === "tuple") return item.items.every(isFullySimplified);
    const values = splitChain(item)
      .flatMap(allLinks)
      .flatMap((link) => sideOpposite(link, name) ?? []);
    return values.some((value) => isConstant(value) && isFullySimplified(value));
  };
}

export function getSystemFacts({ equations }: ProblemOf<"system">, answer: MathNode): Facts {
  const system = list(equations, "and");
  const variables = variablesOf(system).sort();
  const rows = allLinks(system).map((link) => differenceOf(link).top);
  const points = listPoints(answer);
  const toValues = (point: Point): Values =>
    new Map(variables.map((name, index) => [name, point[index] ?? point[0]]));

  const isDependent = rows.slice(1).every((row) => isCombinationOf(row, rows.slice(0, 1)));
  const phrases: Phrase[] = answer.kind === "phrase" ? [answer.phrase] : [];
  if (isCombinationOf(ONE, rows)) phrases.push("no solution");
  else if (isDependent) phrases.push("infinitely many solutions");

  const isConsequence = (link: Link, accepted: readonly MathNode[]): boolean => {
    if (link.comparator !== "=") return false;
    const claim = relation(link.left, "=", link.right);
    if (hasNonRealValue(claim)) return phrases.includes("no solution");
    const { top } = differenceOf(link);
    if (top.size === 0) return isDependent;
    if (degree(top) === 0 && hasHiddenSlip(claim, accepted.slice(0, 1))) return false;
    return isCombinationOf(top, rows) || points.some((point) => holds(claim, toValues(point)));
  };
  const pointGoals =
    points.length > 1 ? points.map(createPointGoal) : variables.map(createCoordinateGoal);

  return {
    variables,
    givens: equations,
    phrases,
    goals: phrases.length > 0 ? [isPhrase] : pointGoals,
    isConsequence,
    isValidPoint: (point) => holds(system, toValues(point)),
    listCandidates: (accepted) => [
      ...points.map(([x, y]) => ({ id: "coordinates-swapped" as const, result: tuple([y, x]) })),
      ...listSystemCandidates(accepted),
    ],
  };
}
