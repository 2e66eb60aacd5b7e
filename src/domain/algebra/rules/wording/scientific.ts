import { formula, type Markup } from "../../../typeset/markup";
import { equalities, type Pairs, type Reason } from "../../steps/reason";
import type { Expr } from "../../syntax/nodes";
import { MULTIPLY_EXPONENTS } from "./powers";

export const REGROUP: Reason = {
  action: "Group the numbers in front, and group the powers of $10$",
};

function shift(placesRight: number): Markup {
  const count = Math.abs(placesRight);
  return `$${count}$ ${count === 1 ? "place" : "places"} to the ${placesRight > 0 ? "right" : "left"}`;
}

export function combine(verb: "Multiply" | "Divide", parts: Pairs): Reason {
  return {
    action: `${verb} each group:`,
    details: equalities(parts),
    why: `The bases match, so ${verb === "Multiply" ? "add" : "subtract"} the exponents.`,
  };
}

export function normalize(coefficient: Expr, placesLeft: number, oldExponent: number): Reason {
  if (placesLeft === 0) {
    return {
      action: `${formula(coefficient)} already has one digit before the decimal point, so multiply by $10^0$, which is $1$`,
    };
  }
  const change = `${placesLeft > 0 ? "raise" : "lower"} the exponent by $${Math.abs(placesLeft)}$`;
  return {
    action: `Move the decimal point ${shift(-placesLeft)} to get ${formula(coefficient)}, which is at least $1$ and less than $10$`,
    why: `To keep the value the same, ${oldExponent === 0 ? `multiply by $10^(${placesLeft})$` : change}.`,
  };
}

export function moveDecimalPoint(powerOfTen: Expr, exponent: number): Reason {
  return {
    action: `Multiplying by ${formula(powerOfTen)} moves the decimal point ${shift(exponent)}`,
  };
}

export function explainPowers(powers: Pairs): Reason {
  return {
    action: "Work out each power:",
    details: equalities(powers),
    why: `${MULTIPLY_EXPONENTS.action}.`,
  };
}
