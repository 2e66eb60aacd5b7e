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
