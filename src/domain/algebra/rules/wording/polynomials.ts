import { formula, type Markup } from "../../../typeset/markup";
import { equalities, equality, type Pairs, type Reason } from "../../steps/reason";
import { rational } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { contains } from "../read";

export const REMOVE_PARENTHESES: Reason = {
  action: "Parentheses with no number or minus sign in front can be dropped",
};
export const GATHER_LIKE_TERMS: Reason = {
  action: "Write like terms side by side",
  why: "Each term keeps its own sign.",
};
export const GROUP_COEFFICIENTS: Reason = {
  action: "Group the coefficients of the like terms",
  why: "They count how many of that kind there are.",
};
export const ADD_COEFFICIENTS: Reason = { action: "Add or subtract inside the parentheses" };
export const DROP_ZERO: Reason = {
  action: "Adding or subtracting $0$ changes nothing, so leave it out",
};
export const ADD_NEGATIVE: Reason = { action: "Adding a negative is the same as subtracting" };
export const TIMES_ONE: Reason = { action: "Multiplying by $1$ changes nothing" };
export const WORK_OUT_PRODUCTS: Reason = { action: "Work out each product" };
export const MINUS_IS_NEGATIVE_ONE: Reason = {
  action: "A minus sign in front of parentheses multiplies each term inside by $-1$",
};
export const POSITIVE_DENOMINATOR: Reason = {
  action: "Multiply the top and bottom by $-1$ to make the denominator positive",
  why: "Every sign changes.",
};

export function cancelOpposites(pair: Expr): Reason {
  return {
    action: "Opposites cancel:",
    details: [equality(pair, rational(0))],
    why: "Numbers can be added in any order.",
  };
}

export function combineLikeTerms(groups: Pairs): Reason {
  const details = equalities(groups);
  if (groups.some(([terms]) => contains(terms, "root"))) {
    return {
      action: "Combine like terms:",
      details,
      why: "Roots are alike when the same number is under them.",
    };
  }
  const hasLetters = groups.some(([terms]) => contains(terms, "variable"));
  return { action: hasLetters ? "Combine like terms:" : "Combine the numbers:", details };
}

export function distribute(multiplier: Expr, inside: Expr): Reason {
  return {
    action: "Distribute: multiply",
    details: [`each term of ${formula(inside)} by ${formula(multiplier)}`],
  };
}

export function distributeMinus(inside: Expr): Reason {
  return {
    action: "Distribute the minus sign: it changes the sign of every term of",
    details: [formula(inside)],
  };
}

export function multiplyPolynomials(left: Expr, right: Expr): Reason {
  return {
    action: "Multiply",
    details: [`each term of ${formula(left)} by each term of ${formula(right)}`],
  };
}

export function foil(products: Pairs): Reason {
  return {
    action: "Use FOIL to multiply the First, Outer, Inner and Last terms:",
    details: equalities(products),
  };
}

export function patternParts(a: Expr, b: Expr): Markup[] {
  return [`$A$ is ${formula(a)} and $B$ is ${formula(b)}`];
}

export function conjugatePattern(a: Expr, b: Expr): Reason {
  return {
    action: "A sum times a difference follows the pattern $(A+B)(A-B)=A^2-B^2$. Here",
    details: patternParts(a, b),
  };
}

export function squarePattern(a: Expr, b: Expr, isDifference: boolean): Reason {
  const sign = isDifference ? "-" : "+";
  return {
    action: `Square the binomial with the pattern $(A${sign}B)^2=A^2${sign}2AB+B^2$. Here`,
    details: patternParts(a, b),
  };
}

export function workOutSquares(parts: Pairs): Reason {
  const worked = parts.filter(([before, after]) => print(before) !== print(after));
  return { action: "Work out each term:", details: equalities(worked) };
}

export function expandPower(base: Expr, exponent: bigint): Reason {
  return {
    action: `The exponent means $${exponent}$ factors of ${formula(base)}, so write one of them separately`,
  };
}

export function divideEachTerm(divisor: Expr): Reason {
  return {
    action: "Divide each term on top by",
    details: [formula(divisor)],
    why: "The bar divides the whole numerator.",
  };
}

export function reduceEveryTerm(common: bigint): Reason {
  return {
    action: "Divide every term, top and bottom, by the common factor",
    details: [`$${common}$`],
  };
}

export function explainSubtraction(subtrahends: readonly Expr[]): Reason {
  return {
    action: "Drop the parentheses. Subtracting changes the sign of every term of",
    details: subtrahends.map((subtrahend) => formula(subtrahend)),
  };
}

export function explainProducts(products: Pairs): Reason {
  return { action: "Work out each product:", details: equalities(products) };
}
