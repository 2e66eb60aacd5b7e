import { grade } from "../../checking/grade";
import { polynomialToExpr } from "../../exact/to-expression";
import { listDiscriminantCandidates, listVertexCandidates } from "../../mistakes/rules/graphs";
import type { Candidate } from "../../mistakes/rules/rule";
import { solutionSet } from "../../sets/solution-set";
import { getAnswerKey } from "../../solvers/answer-key";
import { subtractSides } from "../../solvers/equations/sides";
import { findCorner, findParabola } from "../../solvers/graphs/curves";
import { findAxes, requireAxes } from "../../solvers/lines/coefficients";
import type { Point, Solution } from "../../solvers/problem";
import { getQuadratic } from "../../solvers/quadratics/coefficients";
import { equation, rational, tuple, variable } from "../../syntax/build";
import { isExpr, type MathNode, type Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { variablesOf } from "../../syntax/traverse";
import { listCoefficientValues } from "../judges/equation-lines";
import { splitChain, substituteLine } from "../judges/statements";
import {
  createEitherGoal,
  createPointGoal,
  createScope,
  createValueGoal,
  isPhrase,
  isSamePoint,
  listPoints,
  type Facts,
  type Goal,
} from "./facts";
import { getGraphFacts } from "./graph";
import { getSlopeAndIntercept } from "./lines";

function setToZero(graph: Relation, name: string): MathNode {
  return substituteLine(graph, new Map([[name, rational(0)]]));
}

function listSwappedPoints(points: readonly Point[]): Candidate[] {
  return points.map(([x, y]) => ({ id: "coordinates-swapped", result: tuple([y, x]) }));
}

export function listVertices(graph: Relation): Point[] {
  const curve = findParabola(graph) ?? findCorner(graph);
  return curve ? [[rational(curve.h), rational(curve.k)]] : [];
}

/** The graph's facts, with m and b for a line, or a, b, c, h and k for a parabola. */
export function getCurveFacts(
  graph: Relation,
  points: Point[],
  relatedGraphs?: MathNode[],
): Omit<Facts, "goals"> {
  const parabola = findParabola(graph);
  const [vertex] = listVertices(graph);
  const coefficients = parabola
    ? { a: rational(parabola.a), b: rational(parabola.b), c: rational(parabola.c) }
    : getSlopeAndIntercept(graph);
  return {
    ...getGraphFacts({ graph, axes: requireAxes(graph), points, relatedGraphs }),
    scopes: [createScope({ ...coefficients, h: vertex?.[0], k: vertex?.[1] })],
    isValidPoint: (point) => points.some((own) => isSamePoint(point, own)),
    listCandidates: () => [
      ...(parabola && vertex ? listVertexCandidates(parabola, vertex) : []),
      ...listSwappedPoints(points),
    ],
  };
}

export function getInterceptFacts(graph: Relation, { problem, answer }: Solution): Facts {
  const [input, output] = requireAxes(graph);
  const points = listPoints(answer);
  const zeroed = [input, output].flatMap((name) => [
    equation(variable(name), rational(0)),
    setToZero(graph, name),
  ]);
  const axisCount = problem.task === "intercepts" ? 2 : 1;
  const goals = points.map((point) => {
    const [x, y] = point;
    return createEitherGoal(
      createPointGoal(point),
      ...(print(y) === "0" ? [createValueGoal([input], x)] : []),
      ...(print(x) === "0" ? [createValueGoal([output, "b"], y)] : []),
    );
  });
  return {
    ...getCurveFacts(graph, points, zeroed),
    values: points.map(([x, y]) => (print(x) === "0" ? y : x)),
    phrases: points.length < axisCount ? ["no solution"] : [],
    goals: points.length > 0 ? goals : [isPhrase],
    listCandidates: () => listSwappedPoints(points),
  };
}

export function getVertexFacts(graph: Relation, solution: Solution): Facts {
  const [input, output] = requireAxes(graph);
  const vertices = listVertices(graph);
  const facts = { ...getCurveFacts(graph, vertices), values: vertices.map(([h]) => h) };
  if (solution.problem.task === "vertex-form") {
    const key = getAnswerKey(solution);
    const isVertexForm: Goal = (item) =>
      splitChain(item).some((part) => grade(part, solution.answer, key).verdict === "correct");
    return { ...facts, goals: [isVertexForm] };
  }
  if (solution.problem.task === "maximum" || solution.problem.task === "minimum") {
    const extremeGoals = vertices.map(([, k]) => createValueGoal([output, "k"], k));
    return { ...facts, values: vertices.flat(), goals: extremeGoals };
  }
  const goals = vertices.flatMap((vertex) => {
    const axisGoal = createValueGoal([input, "h"], vertex[0]);
    if (solution.problem.task === "axis") return [axisGoal];
    const heightGoal = createValueGoal([output, "k"], vertex[1]);
    return [axisGoal, heightGoal].map((goal) => createEitherGoal(goal, createPointGoal(vertex)));
  });
  return { ...facts, goals };
}

/** The facts for finding a discriminant or counting solutions. */
export function getDiscriminantFacts(graph: Relation, { problem, answer }: Solution): Facts {
  const [name = "x", otherName] = variablesOf(graph);
  const axes = (otherName ? findAxes(graph) : undefined) ?? ([name, name] as const);
  const line = otherName ? setToZero(graph, axes[1]) : graph;
  const roots = solutionSet(line, axes[0]).cuts.map((cut) => polynomialToExpr(cut));
  const coefficientValues = listCoefficientValues(line, axes[0]);
  const quadratic = findParabola(graph) ?? getQuadratic(subtractSides(graph), axes[0]);
  const isDiscriminant = problem.task === "discriminant";
  const isCount: Goal = (item) => isPhrase(item) || print(item) === print(answer);
  return {
    ...getGraphFacts({
      graph,
      axes,
      relatedGraphs: [line],
      points: roots.map((x) => [x, otherName ? rational(0) : x]),
    }),
    scopes: [...coefficientValues.map((values) => (own: string) => values.get(own))],
    values: [answer, coefficientValues[0]?.get("D")].flatMap((value) =>
      value && isExpr(value) ? [value] : [],
    ),
    phrases: answer.kind === "phrase" ? [answer.phrase] : roots.length === 0 ? ["no solution"] : [],
    goals: [isDiscriminant && isExpr(answer) ? createValueGoal(["D", "d"], answer) : isCount],
    listCandidates: () => (quadratic ? listDiscriminantCandidates(quadratic) : []),
  };
}
