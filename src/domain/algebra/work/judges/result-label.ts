import { sameValue } from "../../exact/value";
import { readProblem } from "../../reading/read-problem";
import { solve } from "../../solvers/solve";
import { isExpr, type Expr } from "../../syntax/nodes";
import { parse } from "../../syntax/parse";
import { getEqualSides } from "./statements";

const LABELS = {
  gcf: "gc[fd]|hcf|greatest common (?:factor|divisor)",
  lcm: "lcm|(?:least|lowest) common multiple",
  degree: "degree|deg",
} as const;

export type ResultName = keyof typeof LABELS;

/** Stands for the answer in a parsed line. The subscript keeps it apart from a problem's variables. */
const RESULT_VARIABLE = "r_0";
/** "Factors of 12:" or "12 =" before a list, and an ellipsis after it. */
const LIST_DECORATION =
  /^\d+ ?=(?=[\d ]+,[^=]*$)|\b(?:common |prime )?(?:factors|multiples)\b[^:]*:|,? ?(?:\.{3}|…)$/gi;
/** "2x has degree 1" and "2x: degree 1". */
const OPERAND_BEFORE_DEGREE = /^([^:]+?) ?(?::|->|→| has(?: an?)?| is) ?deg(?:ree)?(?: of)? ?=?/i;

export function isResultVariable(name: string): boolean {
  return name.toLowerCase() === RESULT_VARIABLE;
}

/** Whether `claim` is the true result for `operands` that are not the problem's, as in side work. */
function isTrueSideResult(
  name: ResultName,
  operands: string,
  claim: string,
  answer: Expr,
): boolean {
  const problem = readProblem(`${name} of ${operands}`);
  const solution = problem.ok ? solve(problem.value) : problem;
  if (!solution.ok) return false;
  const result = solution.value.answer;
  if (!isExpr(result) || sameValue(result, answer)) return false;
  const sides = getEqualSides(parse(claim));
  return sides.length > 0 && sides.every((side) => sameValue(side, result));
}

/** Rewrites "the GCF of 12 and 18 is 6" as an equation. True side work becomes an empty line. */
export function respellResultLabel(text: string, name: ResultName, answer: Expr): string {
  const labelledClaim = new RegExp(
    `\\b(?:${LABELS[name]})\\b(?:(?: of ([^=:]+?)| ?\\(([^=:]+)\\)) ?(?=[=:]|is ))? ?(?:[=:]|is )?( ?[-\\w(].*?)\\.?$`,
    "i",
  );
  return text
    .replace(LIST_DECORATION, "")
    .replace(/(\d+)(?:st|nd|rd|th) degree/i, "degree $1")
    .replace(OPERAND_BEFORE_DEGREE, "degree of $1 =")
    .replace(labelledClaim, (_match, listed?: string, bracketed?: string, claim: string = "") => {
      const operands = listed ?? bracketed;
      const isSideWork = operands && isTrueSideResult(name, operands, claim, answer);
      return isSideWork ? "" : `${RESULT_VARIABLE}=${claim}`;
    });
}
