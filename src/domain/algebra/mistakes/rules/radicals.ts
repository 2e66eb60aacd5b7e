import { extractRoot } from "../../exact/integers";
import { negation, product, quotient, rational, root, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import type { ExpressionRule, RuleTable } from "./rule";
import { combineMonomials } from "./terms";

const MAX_EXTRACTED_FACTOR = 30n;

/** √(9 + 16) → 3 + 4 */
function splitRootOfSum(expr: Expr): Expr[] {
  if (expr.kind !== "root" || expr.radicand.kind !== "sum") return [];
  const takeRoot = (term: Expr): Expr =>
    term.kind === "negation" ? negation(root(term.operand, expr.index)) : root(term, expr.index);
  return [sum(expr.radicand.terms.map(takeRoot))];
}

/** √2 + √3 → √5, and 2√3 + 4√3 → 6√6 */
function addRadicands(expr: Expr): Expr[] {
  return combineMonomials(expr, (first, second) => {
    const [left, right] = [first, second].map(({ expr: term }) =>
      term.kind === "negation" ? term.operand : term,
    );
    if (left?.kind === "root" && right?.kind === "root") {
      const addend = second.coefficient.lt(0) ? negation(right.radicand) : right.radicand;
      return [root(sum([left.radicand, addend]))];
    }
    if (first.radicand === 1n || second.radicand === 1n) return [];
    const coefficient = rational(first.coefficient.add(second.coefficient));
    return [product([coefficient, root(rational(first.radicand + second.radicand))])];
  });
}

/** √16 → 8 */
function halveRadicand(expr: Expr): Expr[] {
  return expr.kind === "root" && expr.index === 2 ? [quotient(expr.radicand, rational(2))] : [];
}

/** Each way to write the integer under a square root as outside² · inside, both above 1. */
function listSquareFactors(expr: Expr): { outside: bigint; inside: bigint }[] {
  if (expr.kind !== "root" || expr.index !== 2 || expr.radicand.kind !== "number") return [];
  const { n: radicand, d: denominator } = expr.radicand.value;
  const largest = denominator === 1n ? extractRoot(radicand).outside : 1n;
  const splits = [];
  for (let outside = 2n; outside <= largest && outside <= MAX_EXTRACTED_FACTOR; outside += 1n) {
    const inside = radicand / (outside * outside);
    if (largest % outside === 0n && inside > 1n) splits.push({ outside, inside });
  }
  return splits;
}

/** √12 → 4√3 */
function extractSquareUnrooted(expr: Expr): Expr[] {
  return listSquareFactors(expr).map(({ outside, inside }) =>
    product([rational(outside * outside), root(rational(inside))]),
  );
}

/** √12 → 3√2 */
function swapRootFactors(expr: Expr): Expr[] {
  return listSquareFactors(expr).map(({ outside, inside }) =>
    product([rational(inside), root(rational(outside))]),
  );
}

export const RADICAL_RULES: RuleTable<ExpressionRule> = [
  ["root-of-sum-split", splitRootOfSum],
  ["add-radicands", addRadicands],
  ["root-as-half", halveRadicand],
  ["square-factor-not-rooted", extractSquareUnrooted],
  ["root-factors-swapped", swapRootFactors],
];
