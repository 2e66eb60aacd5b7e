import { parse } from "../../domain/algebra/syntax/parse";
import { variablesOf } from "../../domain/algebra/syntax/traverse";
import type { Markup } from "../../domain/typeset/markup";

/** A stem that shows its math on a line of its own, and the same problem for the engine. */
interface Task {
  readonly stem: Markup;
  readonly problem: string;
}

/** `verb` is what the engine is told to do: "Simplify", "Factor", "Solve for y". */
export function task(instruction: Markup, verb: string, source: string): Task {
  return { stem: `${instruction}\n$${source}$`, problem: `${verb}: ${source}` };
}

export function valueTask(expression: string): Task {
  return task("Find the value. Enter one number.", "Simplify", expression);
}

export function simplifyTask(expression: string): Task {
  return task(
    "Simplify. Use as few terms as you can, with no parentheses.",
    "Simplify",
    expression,
  );
}

export function equationTask(equation: string): Task {
  return task("Solve for $x$. Enter a number.", "Solve", equation);
}

export function inequalityTask(inequality: string): Task {
  return task("Solve for $x$. Write your answer as an inequality.", "Solve", inequality);
}

export function compoundTask(inequality: string): Task {
  return task("Solve for $x$. Write your answer as a compound inequality.", "Solve", inequality);
}

/** Solving a formula for one letter. All of its letters get keys, but x has one already. */
export function formulaTask(letter: string, formula: string): Task & { letters: string[] } {
  const instruction = `Solve for $${letter}$. Write an equation with $${letter}$ alone on one side.`;
  return {
    ...task(instruction, `Solve for ${letter}`, formula),
    letters: variablesOf(parse(formula)).filter((name) => name !== "x"),
  };
}
