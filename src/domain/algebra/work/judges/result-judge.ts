import { sameValue } from "../../exact/value";
import { holds } from "../../sets/truth";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { itemsOf, variablesOf } from "../../syntax/traverse";
import { MESSAGES, type Acceptance, type Judge } from "./judge";
import { isResultVariable, respellResultLabel, type ResultName } from "./result-label";
import { createUnknownVariableError, getEqualSides, isFullySimplified } from "./statements";

/** A problem that asks for one value, which is not equal to the math that it gives. */
export interface ResultTask {
  readonly name: ResultName;
  readonly givens: readonly Expr[];
  readonly answer: Expr;
  /** The answer under another common convention. */
  readonly alternativeAnswer?: Expr;
  /** Whether `entries` is a true list of intermediate values, such as the divisors of a given. */
  isValidList(entries: readonly Expr[]): boolean;
}

/** Accepts identities (12 = 2·2·3), lists of intermediate values, and the answer. */
export function createResultJudge(task: ResultTask): Judge {
  const { givens, answer, alternativeAnswer = answer } = task;
  const variables = givens.flatMap((given) => variablesOf(given));
  let hasAnswer = false;

  function judgeItem(item: MathNode): Acceptance | undefined {
    const sides = getEqualSides(item);
    const values = sides.filter((side) => !variablesOf(side).some(isResultVariable));
    const [first] = values;
    if (!first) return item.kind === "relation" && holds(item) ? "note" : undefined;
    if (!values.every((value) => sameValue(value, first))) return undefined;
    const isLabelled = values.length < sides.length;
    const isGiven = !isLabelled && givens.some((given) => sameValue(given, first));
    // "6 = 2·3" factors a given, even when 6 is also the answer.
    if (isGiven && values.length > 1) return "correct";
    if (sameValue(first, answer) || sameValue(first, alternativeAnswer)) {
      hasAnswer ||= values.some(isFullySimplified);
      return "correct";
    }
    if (isGiven) return isFullySimplified(first) && first.kind !== "sum" ? "note" : "correct";
    return !isLabelled && values.length > 1 ? "note" : undefined;
  }

  return {
    context: {
      variables,
      isExpression: true,
      respellNotation: (text) => respellResultLabel(text, task.name, answer),
    },
    isFinished: () => hasAnswer,

    acceptLine(line) {
      const unknownName = variablesOf(line).find(
        (name) => !isResultVariable(name) && !variables.includes(name),
      );
      if (unknownName) throw createUnknownVariableError(unknownName);
      const items = itemsOf(line);
      if (items.length > 1 && items.every(isExpr)) {
        return task.isValidList(items) ? "correct" : undefined;
      }
      const results = items.map(judgeItem);
      if (results.includes(undefined)) return undefined;
      return results.includes("correct") ? "correct" : "note";
    },

    explainLine: (line) => ({ parts: [line], message: MESSAGES.doesNotFollow }),
  };
}
