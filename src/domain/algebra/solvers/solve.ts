import type { Outcome } from "../errors";
import type { Problem, Solution } from "./problem";

export function solve(problem: Problem): Outcome<Solution> {
  return { ok: false, fault: "unsupported", message: `There is no solver for “${problem.task}”.` };
}
