import { uniqBy, xor } from "es-toolkit/array";
import { isPlainNumber } from "../../checking/shapes/numbers";
import { polynomialToExpr } from "../../exact/to-expression";
import { hasSameSides } from "../../mistakes/match";
import { isConstant } from "../../mistakes/rules/terms";
import { finiteMembers, isSubset, sameSet, type RealSet } from "../../sets/real-set";
import { solutionSet } from "../../sets/solution-set";
import { requireAxes } from "../../solvers/lines/coefficients";
import { equation, rational, relation } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { expressionsIn, variablesOf } from "../../syntax/traverse";
import { isSolvedForm } from "../judges/equation-lines";
import { isEqualityChain, substituteLine } from "../judges/statements";
import { getCurveFacts, listVertices } from "./curves";
import type { Facts, Goal } from "./facts";
import { holdsAtPoint } from "./graph";

/** Bounds the search for the values that a line substitutes. */
const MAX_NUMBER_COUNT = 12;

/** An equation in one coordinate: a chosen input, or a step toward the matching output. */
interface CoordinateClaim {
  readonly name: string;
  readonly values: RealSet;
  readonly isSolved: boolean;
}

function toCoordinateClaim(item: MathNode, curve: Relation): CoordinateClaim | undefined {
  const [name, otherName] = isEqualityChain(item) ? variablesOf(item) : [];
  if (!name || otherName || !requireAxes(curve).includes(name)) return undefined;
  return { name, values: solutionSet(item, name), isSolved: isSolvedForm(item, name) };
}

function substituteValue(statement: MathNode, name: string, value: Expr): MathNode {
  return substituteLine(statement, new Map([[name, value]]));
}

/** Whether `claim` is `statement` with numbers from `claim` in place of the variables it lacks. */
function isSubstitution(claim: MathNode, statement: MathNode): boolean {
  const name = variablesOf(statement).find((own) => !variablesOf(claim).includes(own));
  if (!name) return hasSameSides(statement, claim);
  return uniqBy(expressionsIn(claim).filter(isPlainNumber), (value) => print(value))
    .slice(0, MAX_NUMBER_COUNT)
    .some((value) => isSubstitution(claim, substituteValue(statement, name, value)));
}

/** Whether `claim` narrows `previous`, or gives the other coordinate of its point on `curve`. */
function isContinuation(
  claim: CoordinateClaim,
  previous: CoordinateClaim,
  curve: Relation,
): boolean {
  if (claim.name === previous.name) return isSubset(claim.values, previous.values);
  return previous.values.cuts
    .map((cut) => substituteValue(curve, previous.name, polynomialToExpr(cut)))
    .some((statement) => isSubset(claim.values, solutionSet(statement, claim.name)));
}

/** Whether `claim` can follow `accepted` in a table of values for `curve`. */
function isTableStep(
  claim: CoordinateClaim,
  accepted: readonly MathNode[],
  curve: Relation,
): boolean {
  const [input, output] = requireAxes(curve);
  const otherName = claim.name === input ? output : input;
  const members = finiteMembers(claim.values) ?? [];
  const [latest, earlier] = accepted.slice(0, 2).map((item) => toCoordinateClaim(item, curve));
  if (members.length === 0) return !!latest && sameSet(claim.values, latest.values);
  const intercepts = solutionSet(substituteValue(curve, otherName, rational(0)), claim.name);
  if (isSubset(claim.values, intercepts)) return true;
  if (latest && isContinuation(claim, latest, curve)) return true;

  const isStillSolving = latest?.name === claim.name && !latest.isSolved;
  const hasChosenInput =
    latest?.name === input &&
    latest.isSolved &&
    earlier?.name !== input &&
    !(earlier && isContinuation(latest, earlier, curve));
  const startsIntercept = claim.isSolved && members.every((member) => member.size === 0);
  if (isStillSolving || (hasChosenInput && claim.name === output && !startsIntercept)) return false;
  // Any value that the curve reaches may start a new point.
  return members.every((member) => {
    const statement = substituteValue(curve, claim.name, polynomialToExpr(member));
    return finiteMembers(solutionSet(statement, otherName))?.length !== 0;
  });
}

/** Any point may be plotted. The work is finished at two points of a line, or three of a curve. */
export function getPlottingFacts(graph: Relation): Facts {
  const boundary = equation(graph.sides[0], graph.sides[1]);
  const vertices = listVertices(graph);
  const facts = getCurveFacts(graph, vertices, [boundary]);
  const plotted = new Set<string>();
  const hasEnoughPoints: Goal = (item) =>
    item.kind === "tuple" && plotted.add(print(item)).size >= 2 + vertices.length;
  return {
    ...facts,
    goals: [hasEnoughPoints],
    isValidPoint: (point) =>
      [graph, boundary].some((statement) => holdsAtPoint(statement, requireAxes(graph), point)),
    isConsequence(link, accepted) {
      if (facts.isConsequence(link, accepted)) return true;
      const item = relation(link.left, link.comparator, link.right);
      if (isConstant(item)) {
        // The test of a point in an inequality is correct work even when it comes out false.
        const continuesTest = accepted.slice(0, 1).some((latest) => hasSameSides(latest, item));
        return link.comparator !== "=" && (continuesTest || isSubstitution(item, graph));
      }
      const claim = toCoordinateClaim(item, boundary);
      if (!claim) return false;
      const forms = [boundary, ...accepted].filter(
        (form) => xor(variablesOf(form), requireAxes(graph)).length === 0,
      );
      return (
        forms.some((form) => isSubstitution(item, form)) || isTableStep(claim, accepted, boundary)
      );
    },
  };
}
