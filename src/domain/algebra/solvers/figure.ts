import type { Figure } from "../../models/figure";
import { tryMath } from "../errors";
import { equation, rational, variable } from "../syntax/build";
import type { MathNode, Relation } from "../syntax/nodes";
import { itemsOf, variablesOf } from "../syntax/traverse";
import { getRelations, subtractSides } from "./equations/sides";
import { getStatementToSolve } from "./equations/solve-equation";
import { buildNumberLine } from "./figures/number-line";
import { buildPlane } from "./figures/plane";
import { DEFAULT_AXES, requireAxes } from "./lines/coefficients";
import { findLineEquation } from "./lines/line-equation";
import type { LineFacts, Point, ProblemOf, Solution } from "./problem";
import { getSystemAxes } from "./systems/system";

function getPoints(answer: MathNode): Point[] {
  return itemsOf(answer).flatMap((item): Point[] => {
    const [x, y] = item.kind === "tuple" ? item.items : [];
    return x && y ? [[x, y]] : [];
  });
}

function buildZerosFigure(graph: Relation, answer: MathNode): Figure | undefined {
  const [input, otherName] = variablesOf(graph);
  // The vertical axis is named y, so an equation whose unknown is y has no graph to show.
  if (!otherName && input === "y") return undefined;
  const curve = otherName ? graph : equation(variable("y"), subtractSides(graph));
  const zeros = getRelations(answer).map(({ sides }): Point => [sides[1], rational(0)]);
  return buildPlane([curve], zeros, requireAxes(curve));
}

function buildStatementFigure(
  problem: ProblemOf<"solve">,
  { answer, method }: Solution,
): Figure | undefined {
  const statement = getStatementToSolve(problem);
  if (variablesOf(statement).length > 1) {
    return statement.kind === "relation" ? buildPlane([statement], [], DEFAULT_AXES) : undefined;
  }
  if (method && statement.kind === "relation") return buildZerosFigure(statement, answer);
  const isSingleValue = answer.kind === "relation" && answer.comparators[0] === "=";
  return isSingleValue ? undefined : buildNumberLine(answer, problem.unknown);
}

function buildLineFigure(facts: LineFacts, answer: MathNode): Figure | undefined {
  if (answer.kind !== "relation") return undefined;
  const graphs = "to" in facts ? [facts.to, answer] : [answer];
  const points: Point[] = [];
  if ("points" in facts) points.push(...facts.points);
  if ("point" in facts) points.push(facts.point);
  if ("intercept" in facts) points.push([rational(0), facts.intercept]);
  return buildPlane(graphs, points, requireAxes(answer));
}

function buildFigure(solution: Solution): Figure | undefined {
  const { problem, answer } = solution;
  switch (problem.task) {
    case "solve":
      return buildStatementFigure(problem, solution);
    case "system": {
      const [x, y] = getRelations(answer).map(({ sides }) => sides[1]);
      const points: Point[] = x && y ? [[x, y]] : getPoints(answer);
      return buildPlane(problem.equations, points, getSystemAxes(problem.equations));
    }
    case "slope-between": {
      const facts = { kind: "two-points", points: problem.points } as const;
      return buildLineFigure(
        facts,
        findLineEquation({ task: "line", facts, form: "point-slope" }).answer,
      );
    }
    case "line":
      return buildLineFigure(problem.facts, answer);
    case "zeros":
      return buildZerosFigure(problem.equation, answer);
    case "axis":
      return buildPlane(
        [problem.equation, ...getRelations(answer)],
        [],
        requireAxes(problem.equation),
      );
    case "parallel-slope":
    case "perpendicular-slope":
    case "discriminant":
    case "solution-count":
      return undefined;
    default:
      return "equation" in problem
        ? buildPlane([problem.equation], getPoints(answer), requireAxes(problem.equation))
        : undefined;
  }
}

/** A number line or graph of `solution`, where one applies. It reveals the answer. */
export function getSolutionFigure(solution: Solution): Figure | undefined {
  const outcome = tryMath(() => buildFigure(solution));
  return outcome.ok ? outcome.value : undefined;
}
