import { readProblem } from "../../domain/algebra/reading/read-problem";
import { solve } from "../../domain/algebra/solvers/solve";
import { stepMarkup } from "../../domain/algebra/steps/step";
import type { Markup } from "../../domain/typeset/markup";
import { written, type MathPart } from "./math";

/** A written step in the shape of the engine's: the reason, then the new line. */
export function step(reason: Markup, line: MathPart): Markup {
  return `${reason}\n$${written(line)}$`;
}

/** The engine's steps for a problem such as "Solve: 2x+3=7". */
export function workedSteps(problem: string): Markup[] {
  const read = readProblem(problem);
  const solved = read.ok ? solve(read.value) : read;
  return solved.ok ? solved.value.steps.map(stepMarkup) : [];
}

/** The move that takes a term away: "Subtract 3x from both sides", "Add 5 to both sides". */
export function undoAdding(term: MathPart, where = "both sides"): Markup {
  const source = written(term);
  return source.startsWith("-")
    ? `Add $${source.slice(1)}$ to ${where}`
    : `Subtract $${source}$ from ${where}`;
}
