import { formula, type Markup } from "../../../typeset/markup";
import { equality, type Reason } from "../../steps/reason";
import { power, rational, root } from "../../syntax/build";
import type { Expr, Power, Root } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { contains } from "../read";
import { ASSUMES_POSITIVE, evenRootOfNegative, WHY_BARS } from "./powers";

const ROOT_NAMES = { 2: "square root", 3: "cube root", 4: "fourth root" } as const;
const PERFECT_NAMES = {
  2: "perfect square",
  3: "perfect cube",
  4: "perfect fourth power",
} as const;
const RAISING = { 2: "Squaring", 3: "Cubing", 4: "The fourth power" } as const;

export const WHY_NO_BARS: Markup =
  "No absolute value is needed, because what was under the first roots can't be negative.";
export const ROOT_OF_PRODUCT: Reason = {
  action: "The root of a product is the product of the roots",
};
export const DIVIDE_ROOTS: Reason = { action: "To divide roots, divide what is under them" };
export const POWER_UNDER_ROOT: Reason = { action: "A power of a root is the root of that power" };

export function rootOfNegative({ radicand, index }: Root): Reason {
  if (index > 2) return evenRootOfNegative(radicand);
  return {
    action: `No real number times itself gives ${formula(radicand)}`,
    why: "A square is never negative.",
  };
}

function explainBars(after: Expr): Markup | undefined {
  return contains(after, "absolute") ? WHY_BARS : undefined;
}

export function explainPerfectRoot(before: Root, after: Expr): Reason {
  const raised = power(after, rational(before.index));
  const isEvident = print(raised) === print(before.radicand);
  const check = isEvident ? "" : ` because ${equality(raised, before.radicand)}`;
  return {
    action: `Take the ${ROOT_NAMES[before.index]}:`,
    details: [equality(before, after) + check],
    why: explainBars(after),
  };
}

export function findPerfectFactor({ radicand, index }: Root, split: Expr): Reason {
  return {
    action: `Find the largest factor that is a ${PERFECT_NAMES[index]}:`,
    details: [equality(radicand, split)],
  };
}

export function simplifyRoot(before: Root, split: Expr, after: Expr): Reason {
  return {
    action: `Take the largest ${PERFECT_NAMES[before.index]} out of the root:`,
    details: [
      formula({
        kind: "relation",
        sides: [before, root(split, before.index), after],
        comparators: ["=", "="],
      }),
    ],
    why: explainBars(after),
  };
}

export function decimalAsFraction(before: Expr, after: Expr): Reason {
  return { action: "Write the decimal as a fraction:", details: [equality(before, after)] };
}

export function undoRoot(before: Power, { radicand, index }: Root): Reason {
  return {
    action: `${RAISING[index]} undoes a ${ROOT_NAMES[index]}:`,
    details: [equality(before, radicand)],
  };
}

export function rationalize(multiplier: Expr): Reason {
  return {
    action: "To clear the root from the denominator, multiply the top and bottom by",
    details: [formula(multiplier)],
    why: "That is multiplying by $1$, so the value stays the same.",
  };
}

export function conjugate(multiplier: Expr): Reason {
  return {
    action: "Multiply the top and bottom by the conjugate of the denominator,",
    details: [formula(multiplier)],
    why: "That makes a difference of squares below the bar, which has no root.",
  };
}

export function explainRootOfFraction(assumesPositive: boolean): Reason {
  return {
    action: "The root of a fraction is the root of the top over the root of the bottom",
    why: assumesPositive ? ASSUMES_POSITIVE : undefined,
  };
}

export function explainRootProduct(before: Expr, after: Root, hasOutsideFactors: boolean): Reason {
  return {
    action: hasOutsideFactors
      ? "Multiply what is outside the roots, then what is under them:"
      : "To multiply roots, multiply what is under them:",
    details: [equality(before, after)],
  };
}
