import { MathError, tryMath, type Outcome } from "../errors";
import type { Problem } from "../solvers/problem";
import { isExpr } from "../syntax/nodes";
import { parse } from "../syntax/parse";
import { variablesOf } from "../syntax/traverse";

export function readProblem(text: string): Outcome<Problem> {
  return tryMath((): Problem => {
    const [instruction = "", verb, letter] =
      /^(simplify|factor|solve)(?: for (\w))?:/i.exec(text) ?? [];
    const node = parse(text.slice(instruction.length));
    if (isExpr(node)) return { task: verb === "Factor" ? "factor" : "simplify", expr: node };
    const unknown = letter ?? variablesOf(node)[0];
    if (unknown && (node.kind === "relation" || node.kind === "list")) {
      return { task: "solve", statement: node, unknown };
    }
    throw new MathError("unsupported", "I can't tell what to do with that.");
  });
}
