import type { ProblemOf, SolverResult, Statement } from "../problem";
import { chooseQuadraticMethod } from "../quadratics/polynomial";
import { StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import { substituteValues } from "./sides";
import { classifyStatement, solveStatement } from "./statement";

/** The statement of `problem` with its given values substituted. */
export function getStatementToSolve({ statement, values }: ProblemOf<"solve">): Statement {
  return values ? substituteValues(statement, values) : statement;
}

export function solveEquation(problem: ProblemOf<"solve">): SolverResult {
  const { statement, unknown, values, method } = problem;
  const writer = new StepWriter(getStatementToSolve(problem));
  writer.line = statement;
  const line = values ? writeSubstitution(writer, statement, values) : statement;
  solveStatement(writer, line, unknown, method);
  if (line.kind === "list" || classifyStatement(line, unknown) !== "polynomial") {
    return writer.getResult();
  }
  return { ...writer.getResult(), method: chooseQuadraticMethod(line, unknown, method) };
}
