import type { Worked } from "../../steps/step";
import { Board } from "../board";
import type { ProblemOf } from "../problem";
import { withValues } from "./sides";
import { solveStatement } from "./statement";

export function solveEquation({ statement, unknown, values, method }: ProblemOf<"solve">): Worked {
  const board = new Board(statement);
  const note = { rule: "substitute", reason: "Put in the given values." };
  const line = values ? board.write(note, withValues(statement, values)) : statement;
  solveStatement(board, line, unknown, method);
  return { steps: board.steps, answer: board.line };
}
