import { tryMath, type Outcome } from "../errors";
import { cannotSolve } from "./board";
import { solveEquation } from "./equations/solve-equation";
import { evaluate } from "./evaluate";
import { factor } from "./factor";
import type { Problem, Solution } from "./problem";
import { toScientific, toStandardNotation } from "./scientific";
import { simplify } from "./simplify";

function runSolver(problem: Problem): Omit<Solution, "problem"> {
  switch (problem.task) {
    case "simplify":
      return simplify(problem.expr);
    case "factor":
      return factor(problem.expr);
    case "scientific":
      return toScientific(problem.expr);
    case "standard-notation":
      return toStandardNotation(problem.expr);
    case "evaluate":
      return evaluate(problem.expr, problem.values);
    case "solve":
      return solveEquation(problem);
    default:
      throw cannotSolve();
  }
}

/** Solves `problem` step by step, or returns a refusal whose message is written for the student. */
export function solve(problem: Problem): Outcome<Solution> {
  return tryMath(() => ({ problem, ...runSolver(problem) }));
}
