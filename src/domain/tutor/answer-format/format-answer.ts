import { getAnswerKey } from "../../algebra/solvers/answer-key";
import type { Solution } from "../../algebra/solvers/problem";
import { createUnsupportedError } from "../../algebra/solvers/step-writer";
import { variablesOf } from "../../algebra/syntax/traverse";
import type { AnswerForm } from "../../models/answer";
import type { AnswerFormat, FormattedAnswer } from "./answer-format";
import { formatDecimal, formatRounded } from "./decimals";
import { formatInterval, formatNumberLine } from "./intervals";

const NUMERIC_FORMS: readonly AnswerForm[] = ["number", "simplest-radical", "roots", "pair"];

/** Undefined if the exact answer needs no rewriting. Throws if `format` does not apply to it. */
export function formatAnswer(
  solution: Solution,
  format: AnswerFormat,
): FormattedAnswer | undefined {
  const { problem, answer } = solution;
  const key = getAnswerKey(solution);
  if (format.kind === "interval" || format.kind === "number-line") {
    if (problem.task !== "solve" || key.form !== "inequality" || variablesOf(answer).length > 1) {
      throw createUnsupportedError();
    }
    if (key.answer === "no solution") return undefined;
    return format.kind === "interval"
      ? formatInterval(answer, problem.unknown)
      : formatNumberLine(answer, problem.unknown);
  }
  if (answer.kind === "phrase") return undefined;
  if (!NUMERIC_FORMS.includes(key.form)) throw createUnsupportedError();
  return format.kind === "rounded"
    ? formatRounded(answer, key, format.decimalPlaces)
    : formatDecimal(answer, key);
}
