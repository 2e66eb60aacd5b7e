import type { AnswerKey, CheckResult, Verdict } from "../../models/answer";
import { MathError, tryMath } from "../errors";
import type { MathNode } from "../syntax/nodes";
import { variablesOf } from "../syntax/traverse";
import { parse, refuseLongText } from "../syntax/parse";
import { restoreExactCoefficients } from "./coefficients";
import { grade } from "./grade";
import { namedValue } from "./graders/grader";
import { otherReadings } from "./readings";
import { tidyAnswer } from "./tidy";
import { convertCallsToProducts, listMissingVariables, listRenamings } from "./variables";

const KINDEST_FIRST: readonly Verdict[] = ["correct", "wrong-form", "unreadable", "incorrect"];
const DECIMAL_COMMA = /^(?:[a-z]\s*=\s*)?[-+]?\d+,\d+%?$/i;

function orUnreadable(check: () => CheckResult): CheckResult {
  const outcome = tryMath(check);
  return outcome.ok ? outcome.value : { verdict: "unreadable", message: outcome.message };
}

/** Grades `typed` with its variables and decimals read as `expected` suggests. */
function gradeAsIntended(typed: MathNode, expected: MathNode, key: AnswerKey): CheckResult {
  // The variable that a formula is solved for can name a function: C(n) = 5n + 20.
  const factors = variablesOf(namedValue(expected)?.value ?? expected);
  const node = restoreExactCoefficients(convertCallsToProducts(typed, factors), expected);
  const result = grade(node, expected, key);
  const isCorrect = (renamed: MathNode): boolean =>
    orUnreadable(() => grade(renamed, expected, key)).verdict === "correct";
  if (result.verdict !== "incorrect" || !listRenamings(node, expected).some(isCorrect))
    return result;
  const names = listMissingVariables(node, expected).sort();
  const noun = names.length > 1 ? "variables" : "variable";
  throw new MathError("ambiguous", `Use ${names.join(" and ")} for the ${noun}.`);
}

function checkAgainst(answer: string, key: AnswerKey, typed: string): CheckResult {
  const { form } = key;
  const isList = form === "roots" || form === "pair" || form === "any-pair";
  const expected = parse(answer.replace("$", ""), { commasSeparate: isList });
  const check = (text: string): CheckResult =>
    orUnreadable(() => {
      const node = parse(text);
      if (!isList && node.kind === "list" && DECIMAL_COMMA.test(text)) {
        throw new MathError("ambiguous", "That comma is unclear. Use a point for a decimal.");
      }
      return gradeAsIntended(node, expected, key);
    });

  return orUnreadable(() => {
    refuseLongText(typed);
    const text = tidyAnswer(typed, form, answer);
    const result = check(text);
    if (result.verdict === "correct" || result.verdict === "wrong-form") return result;
    const meant = otherReadings(text, form).find(
      (other) => check(other.text).verdict === "correct",
    );
    if (meant?.doubt) throw new MathError("ambiguous", meant.doubt);
    return meant ? { verdict: "correct" } : result;
  });
}

/** Checks what a student typed: first its value, then whether it has the form that was asked for. */
export function checkAnswer(key: AnswerKey, typed: string): CheckResult {
  const rank = ({ verdict }: CheckResult): number => KINDEST_FIRST.indexOf(verdict);
  return [key.answer, ...(key.acceptForms ?? [])]
    .map((answer) => checkAgainst(answer, key, typed))
    .reduce((best, result) => (rank(result) < rank(best) ? result : best));
}
