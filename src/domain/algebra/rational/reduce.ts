import Fraction from "fraction.js";
import type { Factorization } from "../factoring/factorize";
import { writeFraction } from "../rules/monomial";
import { isOne } from "../rules/read";
import { appendStep } from "../steps/driver";
import type { Worked } from "../steps/step";
import { quotient } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import {
  applySign,
  combineFactorizations,
  factorizeProduct,
  writeFactorization,
  type PolynomialFraction,
} from "./polynomial-fraction";
import { explainCancellation, explainFactoring } from "./wording";

function findCommonFactor({ numerators, denominators }: PolynomialFraction): Factorization {
  return combineFactorizations("gcd", factorizeProduct(numerators), factorizeProduct(denominators));
}

export function isReducible(fraction: PolynomialFraction): boolean {
  return !isOne(writeFactorization(findCommonFactor(fraction)));
}

/** Appends the step that factors both sides of `fraction`, which is `worked.answer`. */
export function factorFraction(worked: Worked, fraction: PolynomialFraction): Worked {
  const { numerators, denominators } = fraction;
  const factored = quotient(
    writeFactorization(factorizeProduct(numerators)),
    writeFactorization(factorizeProduct(denominators)),
  );
  const reason = explainFactoring([...numerators, ...denominators]);
  return appendStep(worked, "factor-fraction", applySign(fraction, factored), reason);
}

/** Appends the steps that factor `fraction` and cancel, unless it is in lowest terms. */
export function reduceFraction(worked: Worked, fraction: PolynomialFraction): Worked {
  if (!isReducible(fraction)) return worked;
  const factored = factorFraction(worked, fraction);
  const common = findCommonFactor(fraction);
  const top = factorizeProduct(fraction.numerators);
  const bottom = factorizeProduct(fraction.denominators);
  const coefficient = top.constant.div(bottom.constant).mul(fraction.isNegative ? -1 : 1);
  const writeReduced = (side: Factorization, constant: bigint): Expr =>
    writeFactorization({
      ...combineFactorizations("div", side, common),
      constant: new Fraction(constant),
    });
  const reduced = writeFraction(
    writeReduced(top, coefficient.s * coefficient.n),
    writeReduced(bottom, coefficient.d),
  );
  return appendStep(
    factored,
    "cancel-factors",
    reduced,
    explainCancellation(writeFactorization(common)),
  );
}
