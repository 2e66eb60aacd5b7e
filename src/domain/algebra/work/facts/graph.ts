import { sideOpposite } from "../../checking/shapes/equations";
import { allLinks, sameRelation } from "../../sets/equivalence";
import type { Link } from "../../sets/links";
import { holds } from "../../sets/truth";
import type { Axes } from "../../solvers/lines/coefficients";
import type { Point } from "../../solvers/problem";
import { relation, variable } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { substitute, variablesOf } from "../../syntax/traverse";
import type { Facts } from "./facts";

interface GraphModel {
  readonly graph: Relation;
  readonly axes: Axes;
  /** Other equations that the work may rearrange, such as the line that is to be parallel. */
  readonly relatedGraphs?: readonly MathNode[];
  /** Points that the work may substitute or solve for, one coordinate at a time. */
  readonly points: readonly Point[];
}

export function holdsAtPoint(statement: MathNode, [input, output]: Axes, [x, y]: Point): boolean {
  return holds(statement, new Map<string, Expr>().set(input, x).set(output, y));
}

/** The facts that every problem about one graph shares. */
export function getGraphFacts(model: GraphModel): Omit<Facts, "goals"> {
  const { graph, axes, relatedGraphs = [], points } = model;
  const [input, output] = axes;
  const graphLinks = [graph, ...relatedGraphs].flatMap(allLinks);
  const rule = graphLinks[0] && sideOpposite(graphLinks[0], output);

  const isConsequence = (link: Link): boolean => {
    if (graphLinks.some((own) => sameRelation(own, link))) return true;
    const claim = relation(link.left, link.comparator, link.right);
    const fixesCoordinate = link.comparator === "=" && variablesOf(claim).length === 1;
    return fixesCoordinate && !holds(claim) && points.some((own) => holdsAtPoint(claim, axes, own));
  };
  return {
    variables: axes,
    unknown: output,
    givens: [graph],
    isConsequence,
    isValidPoint: (point) => holdsAtPoint(graph, axes, point),
    expandCall: (argument) =>
      rule && argument.kind !== "variable"
        ? substitute(rule, new Map([[input, argument]]))
        : variable(output),
  };
}
