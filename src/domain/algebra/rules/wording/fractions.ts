import { formula } from "../../../typeset/markup";
import { equalities, equality, type Pairs, type Reason } from "../../steps/reason";
import { quotient, rational } from "../../syntax/build";
import type { Expr, MixedNumber } from "../../syntax/nodes";
import { childrenOf } from "../../syntax/traverse";
import { isNegated, unsigned } from "../read";
import { whySign } from "./arithmetic";

export const DIVISION_AS_FRACTION: Reason = { action: "Write the division as a fraction" };

export function mixedNumber(before: MixedNumber, after: Expr): Reason {
  return {
    action: "Change to an improper fraction:",
    details: [equality(before, after)],
    why: "Multiply the whole number by the denominator, then add the numerator.",
  };
}

export function renameWithLcd(lcd: bigint, renamed: Pairs): Reason {
  return {
    action: `Use the least common denominator, $${lcd}$:`,
    details: equalities(renamed),
    why: "Fractions can be added or subtracted only when their denominators match.",
  };
}

export function combineNumerators(numerators: Expr, total: Expr | undefined): Reason {
  const action = "The denominators match, so keep the denominator and combine the numerators";
  return total ? { action: `${action}:`, details: [equality(numerators, total)] } : { action };
}

export function matchNumberForms(converted: Pairs, isDecimal: boolean): Reason {
  return {
    action: `Write every number as a ${isDecimal ? "decimal" : "fraction"}, so they can be combined:`,
    details: equalities(converted),
  };
}

/** A minus sign that was in front all along needs no comment. */
function whySignMoved(term: Expr): Reason["why"] {
  return childrenOf(unsigned(term)).some(isNegated) ? whySign(term) : undefined;
}

export function reduce(common: bigint, term: Expr): Reason {
  return {
    action: "Reduce by the greatest common factor: divide the top and bottom of",
    details: [`${formula(unsigned(term))} by $${common}$`],
    why: whySignMoved(term),
  };
}

export function showCommonFactor(common: bigint, term: Expr): Reason {
  return {
    action: "Show the greatest factor that the top and bottom share:",
    details: [`$${common}$`],
    why: whySignMoved(term),
  };
}

export function cancelCommonFactor(common: bigint): Reason {
  return { action: "Cancel the common factor, since", details: [`$${common}/${common}=1$`] };
}

export function fractionSign(after: Expr): Reason {
  return isNegated(after)
    ? {
        action: "Write the minus sign in front of the fraction",
        why: "The value is the same wherever the sign stands.",
      }
    : { action: "Two negatives make a positive, so the minus signs cancel" };
}

export function multiplyByReciprocal(divisor: Expr, reciprocal: Expr): Reason {
  return {
    action: `Dividing by ${formula(divisor)} is the same as multiplying by its reciprocal, ${formula(reciprocal)}`,
  };
}

export function cancelDenominator(multiplier: Expr, denominator: Expr, left: Expr): Reason {
  return {
    action: "Divide the denominator into the number that multiplies it:",
    details: [equality(quotient(multiplier, denominator, "obelus"), left)],
  };
}

export function multiplyAcross(term: Expr): Reason {
  return {
    action: "Multiply the numerators and multiply the denominators",
    why: whySignMoved(term),
  };
}

export function multiplyFractions(term: Expr, products: Pairs, whole: Expr | undefined): Reason {
  const { action, why } = multiplyAcross(term);
  const preface = whole
    ? `Think of ${formula(whole)} as ${formula(quotient(whole, rational(1)))}. `
    : "";
  return { action: `${preface}${action}:`, details: equalities(products), why };
}

export function explainCancellations(cancellations: Pairs): Reason {
  return {
    action: "Before multiplying, cancel common factors between a top and a bottom:",
    details: equalities(cancellations),
  };
}
