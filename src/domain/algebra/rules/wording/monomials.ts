import { formula, type Markup } from "../../../typeset/markup";
import { equalities, listInWords, type Pairs, type Reason } from "../../steps/reason";
import type { Expr } from "../../syntax/nodes";
import { contains } from "../read";

const ADD_EXPONENTS = "To multiply powers of the same base, keep the base and add the exponents";
const SUBTRACT_EXPONENTS =
  "To divide powers of the same base, keep the base and subtract the exponents";

export const WORK_OUT_EXPONENTS: Reason = { action: "Work out each exponent" };

function whyProduct(products: Pairs): Markup | undefined {
  if (products.some(([written]) => contains(written, "root")))
    return "To multiply roots, multiply what is under them.";
  return products.some(([written]) => contains(written, "variable"))
    ? `${ADD_EXPONENTS}.`
    : undefined;
}

export function explainMonomialProduct(partialProducts: Pairs, total: Pairs): Reason {
  return {
    action: "Multiply:",
    details: equalities([...partialProducts, ...total]),
    why: whyProduct(partialProducts),
  };
}

export function addExponents(hasCoefficients: boolean): Reason {
  return { action: `${hasCoefficients ? "Multiply the coefficients. " : ""}${ADD_EXPONENTS}` };
}

export function explainMonomialQuotient(
  divisions: Pairs,
  result: Expr,
  hasPowers: boolean,
): Reason {
  return {
    action: contains(result, "quotient") ? "Divide out the common factors:" : "Divide:",
    details: equalities(divisions),
    why: hasPowers ? `${SUBTRACT_EXPONENTS}.` : undefined,
  };
}

export function subtractExponents(hasCoefficients: boolean, endsBelow: boolean): Reason {
  return {
    action: `${hasCoefficients ? "Divide the coefficients. " : ""}${SUBTRACT_EXPONENTS}`,
    why: endsBelow
      ? "When the larger exponent is below the bar, the leftover factors stay there."
      : undefined,
  };
}

export function positiveExponents(powers: readonly Expr[]): Reason {
  return {
    action: "A negative exponent means a reciprocal. To make it positive, move",
    details: [`${listInWords(powers.map((part) => formula(part)))} across the fraction bar`],
  };
}
