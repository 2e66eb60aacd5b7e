import { withoutSign } from "../../checking/shapes/numbers";
import { divideExactly } from "../../exact/division";
import { degree, termDegree } from "../../exact/polynomial";
import { polynomialOf, rationalOf, valueOf } from "../../exact/value";
import type { ProblemOf } from "../../solvers/problem";
import { negation } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { termsOf } from "../../syntax/traverse";
import type { ResultTask } from "../judges/result-judge";

/** Whether the quotient is a polynomial with integer coefficients. */
function isDivisible(dividend: Expr, divisor: Expr): boolean {
  const [top, bottom] = [polynomialOf(dividend), polynomialOf(divisor)];
  const quotient = top && bottom?.size ? divideExactly(top, bottom) : undefined;
  return !!quotient && [...quotient.values()].every(({ coefficient }) => coefficient.d === 1n);
}

/** A list may hold factors of the terms or, for an LCM, multiples of one term. */
export function getCommonFactorTask(
  { task, terms }: ProblemOf<"gcf" | "lcm">,
  answer: Expr,
): ResultTask {
  const [firstTerm] = terms.flatMap((term) => [...valueOf(term).top.values()]);
  const isFirstTermNegative = firstTerm?.coefficient.lt(0);
  return {
    name: task,
    givens: [...terms, ...terms.map(withoutSign)],
    answer,
    // Many textbooks make the GCF negative when the leading coefficient is.
    alternativeAnswer: task === "gcf" && isFirstTermNegative ? negation(answer) : undefined,
    isValidList: (entries) =>
      entries.every((entry) => terms.some((term) => isDivisible(term, entry))) ||
      (task === "lcm" && terms.some((term) => entries.every((entry) => isDivisible(entry, term)))),
  };
}

/** A list may hold the degrees of the terms, before or after simplifying. */
export function getDegreeTask(expr: Expr, answer: Expr): ResultTask {
  const termDegrees = [
    ...termsOf(expr).map((term) => degree(valueOf(term).top)),
    ...[...valueOf(expr).top.values()].map((term) => termDegree(term)),
  ];
  return {
    name: "degree",
    givens: [expr, ...termsOf(expr).flatMap((term) => [term, withoutSign(term)])],
    answer,
    isValidList: (entries) =>
      entries.every((entry) => termDegrees.some((value) => rationalOf(entry)?.equals(value))),
  };
}
