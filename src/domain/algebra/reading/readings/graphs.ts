import type { Problem, ProblemOf } from "../../solvers/problem";
import { variablesOf } from "../../syntax/traverse";
import { asGraph, isEquation, onlyNode } from "../items";
import type { Reading, Request } from "../request";
import type { Cue } from "../vocabulary";

type GraphTask = Extract<Problem, { equation: unknown }>["task"];

function about(task: GraphTask, needs: readonly Cue[], allows: readonly Cue[] = []): Reading {
  return {
    needs,
    allows: [...allows, "equation", "line", "graph", "evaluate", "solve"],
    read: ({ items }) => {
      const node = onlyNode(items);
      const equation = node && asGraph(node);
      return equation && isEquation(equation) ? { task, equation } : undefined;
    },
  };
}

/** An equation in x and y with no instruction is graphed. So is x = 3, when that is asked. */
function readGraph({ cues, items }: Request): ProblemOf<"graph"> | undefined {
  const node = onlyNode(items);
  const isAsked = cues.has("graph");
  const equation = node && (isAsked || isEquation(node)) ? asGraph(node) : undefined;
  if (!equation) return undefined;
  const letters = variablesOf(equation).sort().join("");
  const isOneAxis = isAsked && isEquation(equation) && (letters === "x" || letters === "y");
  return letters === "xy" || isOneAxis ? { task: "graph", equation } : undefined;
}

/** A reading that allows fewer cues comes before one that would also take its requests. */
export const GRAPH_READINGS: readonly Reading[] = [
  about("slope", ["slope"]),
  about("x-intercept", ["x-intercept"]),
  about("y-intercept", ["y-intercept"]),
  about("intercepts", ["intercepts", "x-intercept", "y-intercept"]),
  about("slope-and-intercept", ["slope"], ["y-intercept"]),
  about("zeros", ["zeros"]),
  about("discriminant", ["discriminant"]),
  about("solution-count", ["many"], ["solution", "zeros", "discriminant", "x-intercept"]),
  about("axis", ["axis"]),
  about("vertex", ["vertex"], ["axis"]),
  about("vertex-form", ["vertex-form"], ["completing-the-square"]),
  { needs: [], allows: ["graph", "equation", "line"], read: readGraph },
];
