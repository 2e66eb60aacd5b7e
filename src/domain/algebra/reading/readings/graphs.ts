import { isZero } from "../../rules/read";
import type { Problem, ProblemOf } from "../../solvers/problem";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { toGraphEquation, isEquation, getOnlyNode } from "../items";
import type { Reading, Request } from "../request";
import type { Cue } from "../vocabulary";

type GraphTask = Extract<Problem, { equation: unknown }>["task"];

function createGraphReading(
  task: GraphTask,
  needs: readonly Cue[],
  allows: readonly Cue[] = [],
): Reading {
  return {
    needs,
    allows: [...allows, "equation", "line", "graph", "evaluate", "solve"],
    read: ({ items }) => {
      const node = getOnlyNode(items);
      const equation = node && toGraphEquation(node);
      if (!equation || !isEquation(equation)) return undefined;
      return {
        task,
        equation: task === "vertex" || task === "axis" ? toFunction(equation) : equation,
      };
    },
  };
}

/** Without "slope", the request is for an equation of the line, which needs a point. */
function createRelatedSlopeReading(direction: "parallel" | "perpendicular"): Reading {
  const reading = createGraphReading(`${direction}-slope`, [direction], ["slope"]);
  return {
    ...reading,
    read: (request) => (request.cues.has("slope") ? reading.read(request) : undefined),
  };
}

/** For a parabola's features, x² − 4x + 3 = 0 stands for y = x² − 4x + 3. */
function toFunction(line: Relation): Relation {
  const [left, right] = line.sides;
  return (isZero(right) && toGraphEquation(left)) || line;
}

/** An equation in x and y with no instruction is graphed. So is x = 3, when that is asked. */
function readGraph({ cues, items }: Request): ProblemOf<"graph"> | undefined {
  const node = getOnlyNode(items);
  const isAsked = cues.has("graph");
  const equation = node && (isAsked || isEquation(node)) ? toGraphEquation(node) : undefined;
  if (!equation) return undefined;
  const letters = variablesOf(equation).sort().join("");
  const isOneAxis = isAsked && isEquation(equation) && (letters === "x" || letters === "y");
  return letters === "xy" || isOneAxis ? { task: "graph", equation } : undefined;
}

/** A reading that allows fewer cues comes before one that would also take its requests. */
export const GRAPH_READINGS: readonly Reading[] = [
  createGraphReading("slope", ["slope"]),
  createRelatedSlopeReading("parallel"),
  createRelatedSlopeReading("perpendicular"),
  createGraphReading("x-intercept", ["x-intercept"]),
  createGraphReading("y-intercept", ["y-intercept"]),
  createGraphReading("intercepts", ["intercepts", "x-intercept", "y-intercept"]),
  createGraphReading("slope-and-intercept", ["slope"], ["y-intercept"]),
  createGraphReading("zeros", ["zeros"]),
  createGraphReading("discriminant", ["discriminant"]),
  createGraphReading(
    "solution-count",
    ["many"],
    ["solution", "zeros", "discriminant", "x-intercept"],
  ),
  createGraphReading("axis", ["axis"]),
  createGraphReading("vertex", ["vertex"], ["axis"]),
  createGraphReading("maximum", ["maximum"]),
  createGraphReading("minimum", ["minimum"]),
  createGraphReading("vertex-form", ["vertex-form"], ["completing-the-square"]),
  { needs: [], allows: ["graph", "equation", "line"], read: readGraph },
];
