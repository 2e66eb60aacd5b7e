import { partition, uniqBy } from "es-toolkit/array";
import { polynomialToExpr } from "../exact/to-expression";
import { polynomialOf } from "../exact/value";
import type { Factorization } from "../factoring/factorize";
import { writeTerm } from "../rules/monomial";
import { addedTerm, contains, isZero } from "../rules/read";
import { SIMPLIFYING } from "../rules/simplifying";
import { divideZero } from "../rules/wording/arithmetic";
import { combineNumerators } from "../rules/wording/fractions";
import { appendStep, applyRules, cannotFinish } from "../steps/driver";
import type { Worked } from "../steps/step";
import { product, quotient, sum } from "../syntax/build";
import type { Expr, MathNode } from "../syntax/nodes";
import { print } from "../syntax/print";
import { factorsOf, mapExpressions } from "../syntax/traverse";
import {
  applySign,
  combineFactorizations,
  factorizeProduct,
  readPolynomialFraction,
  writeFactorization,
  writeProduct,
  type PolynomialFraction,
} from "./polynomial-fraction";
import { reduceFraction } from "./reduce";
import { explainCommonDenominator } from "./wording";

function scaleNumerator(fraction: PolynomialFraction, lcd: Factorization): Expr {
  const multiplier = writeFactorization(
    combineFactorizations("div", lcd, factorizeProduct(fraction.denominators)),
  );
  const factors = [writeProduct(fraction.numerators), multiplier].flatMap(factorsOf);
  const [sums, others] = partition(factors, (factor) => contains(factor, "sum"));
  const monomial = polynomialOf(product(others));
  if (!monomial) throw cannotFinish();
  return writeTerm(polynomialToExpr(monomial), sums);
}

/** The denominator that `fractions` are added over, and a function that gives each new numerator. */
function findCommonDenominator(fractions: readonly PolynomialFraction[]): {
  denominator: Expr;
  getNumerator: (fraction: PolynomialFraction) => Expr;
} {
  const written = fractions.map(({ denominators }) => writeProduct(denominators));
  const [first, other] = uniqBy(written, (denominator) => print(denominator));
  if (first && !other)
    return { denominator: first, getNumerator: ({ numerators }) => writeProduct(numerators) };
  const lcd = fractions
    .map(({ denominators }) => factorizeProduct(denominators))
    .reduce((left, right) => combineFactorizations("lcm", left, right));
  return {
    denominator: writeFactorization(lcd),
    getNumerator: (fraction) => scaleNumerator(fraction, lcd),
  };
}

/** Appends the steps that simplify `numerator`, with `denominator` left in factored form. */
function simplifyNumerator(worked: Worked, numerator: Expr, denominator: Expr): Worked {
  const writeLine = (line: MathNode): MathNode =>
    mapExpressions(line, (expr) => quotient(expr, denominator));
  const { steps, answer } = applyRules(numerator, SIMPLIFYING);
  const fractionSteps = steps.map(({ rule, reason, before, after, changed }) => ({
    rule,
    reason,
    before: writeLine(before),
    after: writeLine(after),
    changed,
  }));
  return { steps: [...worked.steps, ...fractionSteps], answer: writeLine(answer) };
}

/** Appends the steps that write the sum of `fractions`, which is `start.answer`, as one fraction. */
export function addFractions(start: Worked, fractions: readonly PolynomialFraction[]): Worked {
  const { denominator, getNumerator } = findCommonDenominator(fractions);
  const renamed = appendStep(
    start,
    "common-denominator",
    sum(
      fractions.map((fraction) =>
        applySign(fraction, quotient(getNumerator(fraction), denominator)),
      ),
    ),
    explainCommonDenominator(
      fractions.flatMap(({ denominators }) => denominators),
      denominator,
    ),
  );
  const numerator = sum(
    fractions.map((fraction) => applySign(fraction, addedTerm(getNumerator(fraction)))),
  );
  const combined = appendStep(
    renamed,
    "add-fractions",
    quotient(numerator, denominator),
    combineNumerators(numerator, undefined),
  );
  const simplified = simplifyNumerator(combined, numerator, denominator);
  const { answer } = simplified;
  if (answer.kind !== "quotient") throw cannotFinish();
  if (isZero(answer.numerator))
    return appendStep(simplified, "divide", answer.numerator, divideZero(answer));
  const total = readPolynomialFraction(answer);
  if (!total) throw cannotFinish();
  return reduceFraction(simplified, total);
}
