import { getStatementToSolve } from "./equations/solve-equation";
import type { Problem, Solution } from "./problem";
import { listQuadraticMethods } from "./quadratics/polynomial";
import { solve } from "./solve";
import { listSystemMethods } from "./systems/system";

function listMethodVariants(problem: Problem): Problem[] {
  if (problem.task === "system") {
    return listSystemMethods(problem.equations).map((method) => ({ ...problem, method }));
  }
  if (problem.task !== "solve") return [];
  const line = getStatementToSolve(problem);
  const methods = line.kind === "relation" ? listQuadraticMethods(line, problem.unknown) : [];
  return methods.map((method) => ({ ...problem, method }));
}

/** The problem of `solution` solved by each other applicable method, the preferred one first. */
export function listOtherMethods(solution: Solution): Solution[] {
  if (!solution.method) return [];
  return listMethodVariants(solution.problem)
    .map(solve)
    .flatMap((outcome) =>
      outcome.ok && outcome.value.method !== solution.method ? outcome.value : [],
    );
}
