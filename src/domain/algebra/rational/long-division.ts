import { divideTerms } from "../exact/division";
import { degree, fromTerms, multiply, subtract, type Polynomial } from "../exact/polynomial";
import { polynomialToExpr, sortedTerms, termToExpr } from "../exact/to-expression";
import { tooLarge } from "../limits";
import { writeFraction } from "../rules/monomial";
import { appendStep } from "../steps/driver";
import type { Worked } from "../steps/step";
import { sum } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { explainDivisionRound } from "./wording";

const MAX_QUOTIENT_DEGREE = 10;

/**
 * Appends one step for each term of the quotient of two polynomials in the same variable. Each line
 * is the quotient so far plus the remainder over `divisor`, so it has the value of the problem.
 */
export function dividePolynomials(
  start: Worked,
  dividend: Polynomial,
  divisor: Polynomial,
): Worked {
  if (degree(dividend) - degree(divisor) > MAX_QUOTIENT_DEGREE) throw tooLarge();
  const [divisorLead] = sortedTerms(divisor);
  const divisorExpr = polynomialToExpr(divisor);
  const quotientTerms: Expr[] = [];
  let worked = start;
  let remainder = dividend;
  for (;;) {
    const [lead] = sortedTerms(remainder);
    const term = lead && divisorLead && divideTerms(lead, divisorLead);
    if (!term) return worked;
    const subtrahend = multiply(divisor, fromTerms([term]));
    remainder = subtract(remainder, subtrahend);
    quotientTerms.push(termToExpr(term));
    const remainderExpr = polynomialToExpr(remainder);
    const remainderTerms = remainder.size > 0 ? [writeFraction(remainderExpr, divisorExpr)] : [];
    const reason = explainDivisionRound({
      leadingTerms: [termToExpr(lead), termToExpr(divisorLead)],
      term: termToExpr(term),
      divisor: divisorExpr,
      subtrahend: polynomialToExpr(subtrahend),
      remainder: remainderExpr,
    });
    worked = appendStep(
      worked,
      "long-division",
      sum([...quotientTerms, ...remainderTerms]),
      reason,
    );
  }
}
