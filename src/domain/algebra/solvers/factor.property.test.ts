import { sumBy } from "es-toolkit/math";
import fc from "fast-check";
import { anyFactoredProduct } from "../../../../test/support/arbitrary-exercises";
import { findFalseEqualities, findValueChanges } from "../../../../test/support/expression-steps";
import { floatValue } from "../../../../test/support/float-value";
import { gcd } from "../exact/integers";
import { polynomialToExpr } from "../exact/to-expression";
import { polynomialOf } from "../exact/value";
import { parseExpression } from "../syntax/parse";
import { expressionsIn } from "../syntax/traverse";
import { factorExpression } from "./factor";

const POINT = { x: -1.63, y: 0.77 };

/** Each generated product is expanded, and the solver factors the expansion. */
const RESULTS = fc.sample(anyFactoredProduct, { seed: 11, numRuns: 300 }).map((text) => {
  const original = parseExpression(text);
  return { text, original, ...factorExpression(polynomialToExpr(polynomialOf(original))) };
});
const ALL_STEPS = RESULTS.flatMap(({ steps }) => steps);

function countSumFactors(expr) {
  if (expr.kind === "negation") return countSumFactors(expr.operand);
  if (expr.kind === "product") return sumBy(expr.factors, countSumFactors);
  if (expr.kind === "power") return countSumFactors(expr.base) * floatValue(expr.exponent);
  return expr.kind === "sum" ? 1 : 0;
}

function hasCommonIntegerFactor(expr) {
  if (expr.kind !== "sum") return false;
  const coefficients = expr.terms.map((term) => BigInt(floatValue(term, { x: 1, y: 1 })));
  return coefficients.reduce(gcd) > 1n;
}

test("each step keeps the value", () => {
  expect(findValueChanges(ALL_STEPS, POINT)).toEqual([]);
});

test("each equality in a reason is true", () => {
  // The factor theorem states a zero, such as x = 2, which is not an identity.
  const steps = ALL_STEPS.filter(({ rule }) => rule !== "factor-theorem");
  expect(findFalseEqualities(steps, POINT)).toEqual([]);
});

test("the answer has as many irreducible factors as the generated product", () => {
  const incomplete = RESULTS.filter(
    ({ original, answer }) => countSumFactors(answer) !== countSumFactors(original),
  );
  expect(incomplete.map(({ text }) => text)).toEqual([]);
});

test("no factor of the answer keeps a common integer factor", () => {
  const incomplete = RESULTS.filter(({ answer }) =>
    expressionsIn(answer).some(hasCommonIntegerFactor),
  );
  expect(incomplete.map(({ text }) => text)).toEqual([]);
});
