import { formula, type Markup } from "../../typeset/markup";
import { factorize } from "../factoring/factorize";
import { contains, isZero, signedLike, unsigned } from "../rules/read";
import { equality, listInWords, type Reason } from "../steps/reason";
import { product, quotient } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { print } from "../syntax/print";
import { factorsOf } from "../syntax/traverse";
import { writeFactorization, type WrittenPolynomial } from "./polynomial-fraction";

interface DivisionRound {
  readonly leadingTerms: readonly [dividend: Expr, divisor: Expr];
  /** The next term of the quotient. */
  readonly term: Expr;
  readonly divisor: Expr;
  readonly subtrahend: Expr;
  readonly remainder: Expr;
}

/** An equality for each of `polynomials` that is not written in factored form yet. */
function describeFactorizations(polynomials: readonly WrittenPolynomial[]): Markup[] {
  return polynomials.flatMap(({ expr, value }) => {
    const factored = writeFactorization(factorize(value));
    return print(factored) === print(expr) ? [] : equality(expr, factored);
  });
}

export function explainFactoring(polynomials: readonly WrittenPolynomial[]): Reason {
  const details = describeFactorizations(polynomials);
  if (details.length === 0) return { action: "Collect the factors on top and the factors below" };
  return { action: "Factor, to see whether anything cancels:", details };
}

export function explainCancellation(common: Expr): Reason {
  return {
    action: `The top and bottom share the factor ${formula(common)}, so cancel it`,
    why: contains(common, "variable") ? "This holds wherever that factor is not $0$." : undefined,
  };
}

export function explainCommonDenominator(
  denominators: readonly WrittenPolynomial[],
  lcd: Expr,
): Reason {
  const factorizations = describeFactorizations(denominators);
  const preface = factorizations.length > 0 ? `Since ${listInWords(factorizations)}, the` : "The";
  return {
    action: `${preface} least common denominator is ${formula(lcd)}`,
    why: "Multiply the top and bottom of each fraction by what its denominator is missing.",
  };
}

export function explainDivisionRound({
  leadingTerms,
  term,
  divisor,
  subtrahend,
  remainder,
}: DivisionRound): Reason {
  return {
    action: `Divide the leading terms: ${equality(quotient(...leadingTerms), term)}. Multiply back: ${equality(signedLike(term, product([...factorsOf(unsigned(term)), divisor])), subtrahend)}`,
    why: `Subtracting that from the top leaves ${isZero(remainder) ? "no remainder" : formula(remainder)}.`,
  };
}
