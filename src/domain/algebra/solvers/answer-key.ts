import type { AnswerForm, AnswerKey } from "../../models/answer";
import { contains } from "../rules/read";
import type { MathNode } from "../syntax/nodes";
import { print } from "../syntax/print";
import { someNode, variablesOf } from "../syntax/traverse";
import { getRelations, isInequality } from "./equations/sides";
import type { Solution } from "./problem";

function getExpressionForm(answer: MathNode): AnswerForm {
  if (someNode(answer, ({ kind }) => kind === "root")) return "simplest-radical";
  const isNumber = !someNode(answer, ({ kind }) => kind === "variable" || kind === "power");
  return isNumber ? "number" : "simplified";
}

function getStatementForm(answer: MathNode): AnswerForm {
  if (getRelations(answer).some(({ comparators }) => comparators[0] !== "=")) return "inequality";
  if (variablesOf(answer).length <= 1) return "roots";
  // Of the forms for formulas, only "inequality" compares statements that have several parts.
  return answer.kind === "list" ? "inequality" : "isolated";
}

function getAnswerForm({ problem, answer }: Solution): AnswerForm {
  switch (problem.task) {
    case "factor":
      return "factored";
    case "simplify":
      return problem.isStandardForm && answer.kind === "sum"
        ? "standard"
        : getExpressionForm(answer);
    case "scientific":
      return "scientific";
    case "solve":
      return answer.kind === "phrase" && isInequality(problem.statement)
        ? "inequality"
        : getStatementForm(answer);
    case "zeros":
      return "roots";
    case "line": {
      const isVertical = print(answer).startsWith("x=");
      return isVertical ? "equation" : problem.form;
    }
    case "system":
    case "slope-and-intercept":
    case "intercepts":
    case "x-intercept":
    case "y-intercept":
    case "vertex":
      return "pair";
    case "graph":
      return "any-pair";
    case "axis":
      return "roots";
    case "vertex-form":
      return "vertex";
    case "sequence":
      if (answer.kind === "relation") return "isolated";
      return answer.kind === "list" ? "roots" : "number";
    default:
      return getExpressionForm(answer);
  }
}

/** The key that `checkAnswer` grades a student's final answer against. */
export function getAnswerKey(solution: Solution): AnswerKey {
  const { problem, answer } = solution;
  const key = { form: getAnswerForm(solution), answer: print(answer) };
  switch (problem.task) {
    case "graph":
      return { ...key, condition: print(problem.equation) };
    case "solution-count":
      return key.answer === "0" ? { ...key, acceptForms: ["no solution"] } : key;
    case "simplify": {
      // Many courses assume positive variables, and write √(x²) as x instead of |x|.
      const withoutBars = key.answer.replace(/\|([\w^]+)\|/g, "$1");
      const hasAddedBars = withoutBars !== key.answer && !contains(problem.expr, "absolute");
      return hasAddedBars ? { ...key, acceptForms: [withoutBars] } : key;
    }
    default:
      return key;
  }
}
