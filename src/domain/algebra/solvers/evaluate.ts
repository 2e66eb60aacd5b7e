import { substitution } from "../rules/wording/arithmetic";
import { andThen } from "../steps/driver";
import { wordReasons } from "../steps/reason";
import type { Step, Worked } from "../steps/step";
import type { Expr } from "../syntax/nodes";
import { print } from "../syntax/print";
import { childrenOf, substitute, variablesOf } from "../syntax/traverse";
import { requireFinished, simplifyExpression, simplifyLine } from "./simplify";

/** The nodes of `after` that stand where `before` had a letter. */
function substitutedNodes(before: Expr, after: Expr): Expr[] {
  if (before === after) return [];
  if (before.kind === "variable") return [after];
  const replaced = childrenOf(after);
  return childrenOf(before).flatMap((child, at) => substitutedNodes(child, replaced[at] ?? child));
}

/** Substitutes the given values and simplifies. A letter with no value stays in the answer. */
export function evaluate(expr: Expr, values: ReadonlyMap<string, Expr>): Worked {
  const after = substitute(expr, values);
  if (print(after) === print(expr)) return simplifyExpression(expr);
  const letters = variablesOf(expr);
  const step: Step = {
    rule: "substitute",
    reason: wordReasons([substitution([...values].filter(([name]) => letters.includes(name)))]),
    before: expr,
    after,
    changed: substitutedNodes(expr, after),
  };
  return requireFinished(andThen({ steps: [step], answer: after }, simplifyLine));
}
