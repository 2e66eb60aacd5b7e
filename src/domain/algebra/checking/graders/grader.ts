import type { AnswerKey, CheckResult } from "../../../models/answer";
import { MathError } from "../../errors";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import type { FormFault } from "../shapes/simplified";

/** Compares an answer with its key. Throws a `MathError` when it is not that kind of answer. */
export type Grader = (typed: MathNode, expected: MathNode, key: AnswerKey) => CheckResult;

export const CORRECT: CheckResult = { verdict: "correct" };
export const INCORRECT: CheckResult = { verdict: "incorrect" };

/** The verdict on an answer whose value is right. */
export function byForm(fault: FormFault): CheckResult {
  return fault ? { verdict: "wrong-form", message: `Not finished yet. ${fault}` } : CORRECT;
}

export function wrongKind(message: string): MathError {
  return new MathError("syntax", message);
}

interface NamedValue {
  readonly name?: string;
  readonly value: Expr;
}

/** A value given bare or with a label: 3, x = 3, 3 = x, f(2) = 3. */
export function namedValue(node: MathNode): NamedValue | undefined {
  if (isExpr(node)) return { value: node };
  if (node.kind !== "relation" || node.comparators.join() !== "=") return undefined;
  const labelled = (label: Expr, value: Expr): NamedValue | undefined =>
    (label.kind === "variable" || label.kind === "call") && !variablesOf(value).includes(label.name)
      ? { name: label.name, value }
      : undefined;
  const [left, right] = node.sides;
  return labelled(left, right) ?? labelled(right, left);
}

export function valueIn(node: MathNode, message: string): Expr {
  const value = namedValue(node)?.value;
  if (!value) throw wrongKind(message);
  return value;
}
