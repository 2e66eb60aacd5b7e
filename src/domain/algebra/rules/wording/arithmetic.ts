import { formula, type Markup } from "../../../typeset/markup";
import { equality, type Reason } from "../../steps/reason";
import { negation, rational, sum } from "../../syntax/build";
import type { Expr, Quotient } from "../../syntax/nodes";
import { childrenOf } from "../../syntax/traverse";
import { hasDecimal, isNegated, isZero, unsigned } from "../read";

export const NEGATIVE_ZERO: Reason = { action: "The opposite of $0$ is still $0$" };

export function doubleNegative(size: Expr): Reason {
  return {
    action: "Two minus signs in a row make a plus:",
    details: [equality(negation(negation(size)), size)],
    why: "Taking the opposite twice gets you back where you started.",
  };
}

export function absoluteValue(before: Expr, after: Expr): Reason {
  return {
    action: "Take the absolute value:",
    details: [equality(before, after)],
    why: "It is the distance from $0$, so it is never negative.",
  };
}

export function percent(before: Expr, after: Expr): Reason {
  return { action: "Percent means out of $100$, so", details: [equality(before, after)] };
}

function isSubtracted(term: Expr): boolean {
  return term.kind === "negation" && !term.bracketed;
}

function whySum(first: Expr, second: Expr, total: Expr): Markup | undefined {
  if (isZero(first) || isZero(second)) return undefined;
  const [a, b] = [formula(unsigned(first)), formula(unsigned(second))];
  if (isNegated(first) && isSubtracted(second))
    return `Start ${a} below zero and go down ${b} more.`;
  if (isNegated(first) && isNegated(second))
    return `Both are negative, so add ${a} and ${b} and keep the minus sign.`;
  if (isSubtracted(second) && isNegated(total))
    return `${b} is more than ${a}, so the result is negative.`;
  if (isSubtracted(second) || isNegated(first) === isNegated(second)) {
    return hasDecimal(first) || hasDecimal(second) ? "Line up the decimal points." : undefined;
  }
  if (isZero(total)) return "Opposites add up to $0$.";
  return "When the signs differ, subtract and keep the sign of the number farther from $0$.";
}

export function add(terms: readonly Expr[], total: Expr, hasMore: boolean): Reason {
  const details = [equality(sum(terms), total)];
  const [first, second, third] = terms;
  if (!first || !second || third) return { action: "Work from left to right:", details };
  const verb = isSubtracted(second) ? "Subtract" : "Add";
  const action = hasMore ? `${verb}, working from left to right:` : `${verb}:`;
  return { action, details, why: whySum(first, second, total) };
}

/** For a product or quotient of two numbers, either of which may carry the minus sign in front. */
export function whySign(term: Expr): Markup | undefined {
  const negatives = [term, ...childrenOf(unsigned(term))].filter(isNegated).length;
  if (negatives === 1) return "One negative sign makes the result negative.";
  return negatives === 2 ? "Two negatives make a positive." : undefined;
}

function whyPlaces(pair: Expr): Markup | undefined {
  const [a, b] = childrenOf(pair).map((factor) => (factor.kind === "number" ? factor.places : 0));
  return a && b
    ? `Multiply as whole numbers, then count off $${a}+${b}=${a + b}$ decimal places.`
    : undefined;
}

export function multiply(pair: Expr, result: Expr, hasMore: boolean): Reason {
  return {
    action: hasMore ? "Multiply, working from left to right:" : "Multiply:",
    details: [equality(pair, result)],
    why: whySign(pair) ?? whyPlaces(pair),
  };
}

export function multiplyByZero(before: Expr): Reason {
  return {
    action: "Multiply:",
    details: [equality(before, rational(0))],
    why: "Anything times $0$ is $0$.",
  };
}

export function divide(before: Expr, after: Expr): Reason {
  return { action: "Divide:", details: [equality(before, after)], why: whySign(before) };
}

export function divideByZero({ numerator }: Quotient): Reason {
  return {
    action: "Dividing by $0$ is undefined",
    why: isZero(numerator)
      ? "Every number times $0$ gives $0$, so there is no single answer."
      : `Multiplying by $0$ always gives $0$, so it can't be undone to get ${formula(numerator)}.`,
  };
}

export function divideZero(before: Expr): Reason {
  return { ...divide(before, rational(0)), why: "Zero divided by any other number is $0$." };
}

export function divideByOne(before: Quotient): Reason {
  return { ...divide(before, before.numerator), why: "Dividing by $1$ changes nothing." };
}

export function makeDivisorWhole(shift: bigint): Reason {
  return { action: `Multiply both numbers by $${shift}$, so that you divide by a whole number` };
}

export function substitution(values: readonly (readonly [name: string, value: Expr])[]): Reason {
  return {
    action: "Substitute",
    details: values.map(([name, value]) => `${formula(value)} for $${name}$`),
  };
}
