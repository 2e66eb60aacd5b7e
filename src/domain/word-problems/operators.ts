import { negation, product, quotient, sum } from "../algebra/syntax/build";
import type { Expr } from "../algebra/syntax/nodes";
import { termsOf } from "../algebra/syntax/traverse";
import { matchAny, matchAs, type Parser } from "./combinators";

export type Operator = (left: Expr, right: Expr) => Expr;

export const buildSum: Operator = (left, right) =>
  sum([...termsOf(left), right.kind === "negation" ? { ...right, bracketed: true } : right]);

export const buildDifference: Operator = (left, right) => sum([...termsOf(left), negation(right)]);

export const buildProduct: Operator = (left, right) => {
  if (left.kind === "negation") return negation(buildProduct(left.operand, right));
  return product([left, right], right.kind === "number" ? "dot" : "implicit");
};

const buildQuotient: Operator = (left, right) => quotient(left, right);

function swapOperands(operator: Operator): Operator {
  return (left, right) => operator(right, left);
}

/** "The sum of a and b". */
export const OPERATOR_NOUN: Parser<Operator> = matchAny(
  matchAs("sum|total", buildSum),
  matchAs("difference", buildDifference),
  matchAs("product", buildProduct),
  matchAs("quotient", buildQuotient),
);

export const MULTIPLICATIVE_OPERATOR: Parser<Operator> = matchAny(
  matchAs("is? multiplied by", buildProduct),
  matchAs("is? divided by", buildQuotient),
);

export const ADDITIVE_OPERATOR: Parser<Operator> = matchAny(
  matchAs("plus", buildSum),
  matchAs("is? increased by", buildSum),
  matchAs("minus", buildDifference),
  matchAs("is? decreased|reduced|diminished by", buildDifference),
);

/** These name their operands in reverse: "5 less than x" is x − 5. */
export const COMPARATIVE_OPERATOR: Parser<Operator> = matchAny(
  matchAs("more|greater|larger|longer|bigger|taller|wider than", swapOperands(buildSum)),
  matchAs("is? added to", swapOperands(buildSum)),
  matchAs("less|fewer|smaller|shorter than", swapOperands(buildDifference)),
  matchAs("is? subtracted from", swapOperands(buildDifference)),
);
