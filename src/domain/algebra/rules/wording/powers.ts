import type Fraction from "fraction.js";
import { formula, type Markup } from "../../../typeset/markup";
import { equality, type Reason } from "../../steps/reason";
import { power, rational } from "../../syntax/build";
import type { Expr, Power } from "../../syntax/nodes";
import { isNegated } from "../read";

export const ZERO_TO_THE_ZERO: Reason = {
  action: "$0^0$ is undefined",
  why: "A zero exponent gives $1$ only when the base is not $0$.",
};
export const WHY_BARS: Markup =
  "The bars keep the root from being negative. Leave them out if your book says that variables are positive.";
export const ASSUMES_POSITIVE: Markup = "This takes the variables to be positive, as textbooks do.";
export const WHY_SIGN_STAYS: Markup =
  "The minus sign is not part of the base, so it stays in front.";
export const FLIP_FRACTION: Reason = {
  action:
    "A negative exponent means a reciprocal, so flip the fraction and make the exponent positive",
};
export const MULTIPLY_EXPONENTS: Reason = {
  action: "To raise a power to a power, multiply the exponents",
};

export function zeroExponent(before: Power): Reason {
  return {
    action: "Anything but $0$ to the zero power is $1$, so",
    details: [equality(before, rational(1))],
  };
}

export function firstPower(before: Power): Reason {
  return {
    action: "An exponent of $1$ means a single factor, so",
    details: [equality(before, before.base)],
  };
}

function whyPowerSign({ base }: Power, value: Expr): Markup | undefined {
  if (!isNegated(base)) return undefined;
  return isNegated(value)
    ? "An odd number of negative factors gives a negative."
    : "An even number of negative factors gives a positive.";
}

export function evaluatePower(before: Power, value: Expr, expanded?: Expr): Reason {
  const detail = expanded
    ? formula({ kind: "relation", sides: [before, expanded, value], comparators: ["=", "="] })
    : equality(before, value);
  return { action: "Work out the power:", details: [detail], why: whyPowerSign(before, value) };
}

export function repeatFactor({ base, exponent }: Power): Reason {
  return {
    action: "Write the power as",
    details: [`${formula(exponent)} factors of ${formula(base)}`],
    why: isNegated(base)
      ? "The parentheses make the minus sign part of the base."
      : "An exponent repeats only the base it is written on.",
  };
}

export function multiplyRepeated(before: Power, expanded: Expr, value: Expr): Reason {
  return {
    action: "Multiply:",
    details: [equality(expanded, value)],
    why: whyPowerSign(before, value),
  };
}

export function negativeExponent(before: Power, after: Expr): Reason {
  return { action: "A negative exponent means a reciprocal:", details: [equality(before, after)] };
}

export function exponentAsRoot(before: Power, after: Expr, { n, d }: Fraction): Reason {
  return {
    action: "Write the fractional exponent as a root:",
    details: [equality(before, after)],
    why: `In $${n}/${d}$, the $${d}$ names the root${n === 1n ? "" : ` and the $${n}$ is the power`}.`,
  };
}

export function higherRoot(base: Expr, taken: Expr, index: bigint): Reason {
  const check = equality(power(taken, rational(index)), base);
  return {
    action: `The denominator $${index}$ names a root. That root is ${formula(taken)}, because ${check}`,
  };
}

export function evenRootOfNegative(radicand: Expr): Reason {
  return {
    action: `No real number gives ${formula(radicand)} when it is raised to an even power`,
    why: "An even power is never negative.",
  };
}

export function powerOfPower(before: Power, after: Expr): Reason {
  return { action: `${MULTIPLY_EXPONENTS.action}:`, details: [equality(before, after)] };
}

export function exponentProduct(exponents: Expr, value: Fraction): Reason {
  return { action: "Multiply:", details: [equality(exponents, rational(value))] };
}

export function powerOfProduct({ base, exponent }: Power): Reason {
  return {
    action: "Raise",
    details: [`each factor of ${formula(base)} to the power ${formula(exponent)}`],
    why: "The exponent applies to everything in the parentheses.",
  };
}

export function powerOfQuotient(before: Power): Reason {
  const detail = `the top and bottom of ${formula(before.base)} to the power ${formula(before.exponent)}`;
  return { ...powerOfProduct(before), details: [detail] };
}

export function explainEvenPower(before: Power, after: Expr): Reason {
  return {
    action: "An even power is never negative, so the bars can go:",
    details: [equality(before, after)],
  };
}
