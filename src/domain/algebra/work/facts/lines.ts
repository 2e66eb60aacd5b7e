import { grade } from "../../checking/grade";
import { polynomialToExpr } from "../../exact/to-expression";
import { coefficientOf } from "../../exact/polynomial";
import { sameValue, valueOf } from "../../exact/value";
import {
  buildLine,
  buildSlope,
  listFaultyPerpendicularSlopes,
  listFaultySlopesBetween,
  listPointCandidates,
  listSlopeCandidates,
  listSwappedSlopeCandidates,
  type FaultySlope,
} from "../../mistakes/rules/graphs";
import type { Candidate } from "../../mistakes/rules/rule";
import { getAnswerKey } from "../../solvers/answer-key";
import { getLinearCoefficients, requireAxes } from "../../solvers/lines/coefficients";
import type { LineFacts, Point, ProblemOf, Solution } from "../../solvers/problem";
import { equation, rational, variable } from "../../syntax/build";
import { isExpr, type Expr, type MathNode, type Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { splitChain } from "../judges/statements";
import {
  createEitherGoal,
  createPointGoal,
  createScope,
  createValueGoal,
  isPhrase,
  isSamePoint,
  type Facts,
  type Scope,
} from "./facts";
import { getGraphFacts } from "./graph";

/** The slope and y-intercept of `line`. Both are undefined when it is vertical or curved. */
export function getSlopeAndIntercept(line: Relation): { m?: Expr; b?: Expr } {
  const { a, b, c } = getLinearCoefficients(line, requireAxes(line)) ?? {};
  if (!a || !b || !c || b.equals(0)) return {};
  return { m: rational(a.neg().div(b)), b: rational(c.div(b)) };
}

function listGivenPoints(given: LineFacts): readonly Point[] {
  if (given.kind === "two-points") return given.points;
  return "point" in given ? [given.point] : [];
}

function getGivenEquation(given: LineFacts): Relation | undefined {
  if (given.kind === "equation") return given.equation;
  return "to" in given ? given.to : undefined;
}

/** Either point may be the first, and m may be the slope of the given line or of the new one. */
function listScopes(given: LineFacts, line: Relation): Scope[] {
  const { m, b } = getSlopeAndIntercept(line);
  const givenSlope = "to" in given ? getSlopeAndIntercept(given.to).m : m;
  const [first, second] = listGivenPoints(given);
  const bindPoints = (from?: Point, to?: Point): Record<string, Expr | undefined> => ({
    x_1: from?.[0],
    y_1: from?.[1],
    x_2: to?.[0],
    y_2: to?.[1],
  });
  const slope = m ?? (first && buildSlope(first, second ?? first));
  const shared = { m: slope, b, m_1: givenSlope, m_2: slope, ...bindPoints(first, second) };
  const alternative = second ? bindPoints(second, first) : { m: givenSlope ?? slope };
  return [createScope(shared), createScope({ ...shared, ...alternative })];
}

/** The coefficient of x as written, which is the slope only when y is alone. */
function listPrematureSlopes(written: Relation): FaultySlope[] {
  return written.sides
    .filter((side) => variablesOf(side).includes("x"))
    .map((side) => polynomialToExpr(coefficientOf(valueOf(side).top, "x", 1)))
    .map((coefficient) => ["slope-read-before-solving", coefficient]);
}

function listLineCandidates(given: LineFacts, line: Relation): Candidate[] {
  const { m, b } = getSlopeAndIntercept(line);
  const points = listGivenPoints(given);
  const written = getGivenEquation(given);
  const givenSlope = given.kind === "perpendicular" ? getSlopeAndIntercept(given.to).m : undefined;
  const faultySlopes = [
    ...(given.kind === "two-points" ? listFaultySlopesBetween(...given.points) : []),
    ...(givenSlope ? listFaultyPerpendicularSlopes(givenSlope) : []),
    ...(written && given.kind !== "perpendicular" ? listPrematureSlopes(written) : []),
  ];
  return [
    ...faultySlopes.flatMap((slope) => listSlopeCandidates(slope, points)),
    ...(m ? points.flatMap((point) => listPointCandidates(m, point)) : []),
    ...(m && b && points.length === 0 ? listSwappedSlopeCandidates(m, b) : []),
  ];
}

function getLineFacts(given: LineFacts, line: Relation): Omit<Facts, "goals"> {
  const { m, b } = getSlopeAndIntercept(line);
  const written = getGivenEquation(given);
  const givens = written ? [written] : [];
  const givenSlope = written ? getSlopeAndIntercept(written).m : m;
  const points: Point[] = [...listGivenPoints(given), ...(b ? [[rational(0), b] as const] : [])];
  return {
    ...getGraphFacts({ graph: line, axes: requireAxes(line), relatedGraphs: givens, points }),
    givens,
    scopes: listScopes(given, line),
    values: m ? [m] : [],
    phrases: m && givenSlope ? [] : ["undefined"],
    listCandidates: () => listLineCandidates(given, line),
  };
}

export function getSlopeBetweenFacts({ points }: ProblemOf<"slope-between">): Facts {
  const [first, second] = points;
  const isVertical = sameValue(first[0], second[0]);
  const slope = buildSlope(first, second);
  const line = isVertical ? equation(variable("x"), first[0]) : buildLine(slope, first);
  const goal = isVertical ? isPhrase : createValueGoal(["m"], slope);
  return { ...getLineFacts({ kind: "two-points", points }, line), goals: [goal] };
}

export function getSlopeFacts(line: Relation, includesIntercept: boolean): Facts {
  const { m, b } = getSlopeAndIntercept(line);
  const facts = getLineFacts({ kind: "equation", equation: line }, line);
  if (!m || !b) return { ...facts, goals: [isPhrase] };
  const slopeGoal = createValueGoal(["m"], m);
  if (!includesIntercept) return { ...facts, goals: [slopeGoal] };
  const intercept: Point = [rational(0), b];
  return {
    ...facts,
    values: [m, b],
    goals: [
      slopeGoal,
      createEitherGoal(createValueGoal(["b", "y"], b), createPointGoal(intercept)),
    ],
    isValidPoint: (point) => isSamePoint(point, intercept),
  };
}

/** `answer` is the slope, or a phrase when the perpendicular lines are vertical. */
export function getPerpendicularSlopeFacts(line: Relation, answer: MathNode): Facts {
  const facts = getSlopeFacts(line, false);
  const { m } = getSlopeAndIntercept(line);
  if (!isExpr(answer)) return { ...facts, phrases: ["undefined"], goals: [isPhrase] };
  const faultySlopes = m ? listFaultyPerpendicularSlopes(m) : [];
  return {
    ...facts,
    scopes: [...(facts.scopes ?? []), createScope({ m: answer, m_1: m, m_2: answer })],
    values: [...(facts.values ?? []), answer],
    goals: [createValueGoal(["m", "m_2"], answer)],
    listCandidates: () => faultySlopes.flatMap((slope) => listSlopeCandidates(slope, [])),
  };
}

export function getLineEquationFacts(given: LineFacts, line: Relation, solution: Solution): Facts {
  const key = getAnswerKey(solution);
  return {
    ...getLineFacts(given, line),
    goals: [
      (item) => splitChain(item).some((part) => grade(part, line, key).verdict === "correct"),
    ],
  };
}
