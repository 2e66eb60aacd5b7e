import { readProblem } from "../../src/domain/algebra/reading/read-problem";
import { solve as solveProblem } from "../../src/domain/algebra/solvers/solve";
import { stepMarkup } from "../../src/domain/algebra/steps/step";
import { print } from "../../src/domain/algebra/syntax/print";

export interface SolveRequest {
  readonly input: string;
}

export function solve({ input }: SolveRequest): { answer: string | null; steps: string[] } {
  const problem = readProblem(input);
  const solution = problem.ok ? solveProblem(problem.value) : problem;
  if (!solution.ok) return { answer: null, steps: [] };
  return { answer: print(solution.value.answer), steps: solution.value.steps.map(stepMarkup) };
}
