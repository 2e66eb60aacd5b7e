import type { ProblemOf, SolverResult, Statement } from "../problem";
import { StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import { substituteValues } from "./sides";
import { solveStatement } from "./statement";

/** The statement of `problem` with its given values substituted. */
export function getStatementToSolve({ statement, values }: ProblemOf<"solve">): Statement {
  return values ? substituteValues(statement, values) : statement;
}

export function solveEquation(problem: ProblemOf<"solve">): SolverResult {
  const { statement, unknown, values } = problem;
  const writer = new StepWriter(getStatementToSolve(problem));
  writer.line = statement;
  const line = values ? writeSubstitution(writer, statement, values) : statement;
  const method = solveStatement(writer, line, unknown, problem.method);
  return { ...writer.getResult(), method };
}
