import { formula, type Markup } from "../../../typeset/markup";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { variablesOf } from "../../syntax/traverse";
import type { Note } from "../board";
import type { Statement } from "../problem";
import { isOrdering } from "./sides";

/** Why a term is taken from every side. */
export type Purpose =
  { readonly leave: Expr } | { readonly gather: string } | { readonly to: Markup };

function everySide(line: Statement): string {
  if (line.kind === "list")
    return `both sides of each ${isOrdering(line) ? "inequality" : "equation"}`;
  return line.sides.length > 2 ? "all three parts" : "both sides";
}

function signWarning(line: Statement, by: Expr, doing: string): string {
  if (!isOrdering(line)) return "";
  const signs = everySide(line) === "both sides" ? "the inequality sign" : "each inequality sign";
  return by.kind === "negation"
    ? ` ${doing} by a negative number reverses the order, so **flip ${signs}**.`
    : ` It is positive, so ${signs} stays the same.`;
}

function aim(purpose: Purpose): Markup {
  if ("leave" in purpose) return `get ${formula(purpose.leave)} by itself`;
  return "to" in purpose ? purpose.to : `bring the $${purpose.gather}$ terms to one side`;
}

export function removeTerm(line: Statement, term: Expr, purpose: Purpose): Note {
  const [rule, move] =
    term.kind === "negation"
      ? ["add-to-both-sides", `Add ${formula(term.operand)} to`]
      : ["subtract-from-both-sides", `Subtract ${formula(term)} from`];
  return { rule, reason: `${move} ${everySide(line)} to ${aim(purpose)}.` };
}

export function divide(line: Statement, divisor: Expr, core: Expr): Note {
  const goal =
    print(divisor) === "-1"
      ? `remove the minus sign in front of ${formula(core)}`
      : `undo multiplying ${formula(core)} by ${formula(divisor)}`;
  return {
    rule: "divide-both-sides",
    reason: `Divide ${everySide(line)} by ${formula(divisor)} to ${goal}.${signWarning(line, divisor, "Dividing")}`,
  };
}

export function multiply(line: Statement, multiplier: Expr): Note {
  return {
    rule: "multiply-both-sides",
    reason: `Multiply ${everySide(line)} by ${formula(multiplier)} to undo dividing by ${formula(multiplier)}.${signWarning(line, multiplier, "Multiplying")}`,
  };
}

export function multiplyByReciprocal(line: Statement, reciprocal: Expr, fraction: Expr): Note {
  return {
    rule: "multiply-by-reciprocal",
    reason: `To undo multiplying by ${formula(fraction)}, multiply ${everySide(line)} by its reciprocal, ${formula(reciprocal)}.${signWarning(line, reciprocal, "Multiplying")}`,
  };
}

export function simplifySides(line: Statement): Note {
  return { rule: "simplify-sides", reason: `Simplify ${everySide(line)}.` };
}

export function leaveAlone(line: Statement, unknown: string): Note {
  return {
    rule: "simplify-sides",
    reason: `Simplify ${everySide(line)}, so that $${unknown}$ stands alone.`,
  };
}

function arithmetic(value: Expr): Markup {
  const letters = variablesOf(value);
  if (value.kind === "quotient") {
    const [top, bottom] = [formula(value.numerator), formula(value.denominator)];
    if (letters.length === 0)
      return `Divide ${top} by ${bottom}, and write the result in simplest form.`;
    if (letters.length === 1 && value.numerator.kind === "sum")
      return `Divide each term by ${bottom}.`;
  }
  if (value.kind === "sum" && letters.join() === "x") {
    return value.terms.length > 2 ? "Combine the like terms." : "Write the $x$ term first.";
  }
  return `${letters.length > 0 ? "Simplify" : "Work out"} ${formula(value)}.`;
}

export function workOut(values: readonly Expr[]): Note {
  const [value, another] = values;
  const each = `Work out ${values.map((own) => formula(own)).join(" and ")}.`;
  return { rule: "work-out", reason: value && !another ? arithmetic(value) : each };
}

export function swapSides(line: Statement, wanted: string): Note {
  const turned = isOrdering(line) ? " The sign turns around with them." : "";
  return { rule: "swap-sides", reason: `Swap the sides to put $${wanted}$ on the left.${turned}` };
}

export function factorOut(core: Expr): Note {
  return {
    rule: "factor-out-unknown",
    reason: `Factor out ${formula(core)}, so that it appears only once.`,
  };
}

export function clearFractions(denominator: Expr): Note {
  return {
    rule: "clear-fractions",
    reason: `To clear the fractions, multiply every term by the common denominator, ${formula(denominator)}.`,
  };
}

export function clearDecimals(powerOfTen: Expr): Note {
  return {
    rule: "clear-decimals",
    reason: `Multiply every term by ${formula(powerOfTen)} to turn the decimals into whole numbers.`,
  };
}

export function crossMultiply(): Note {
  return {
    rule: "cross-multiply",
    reason:
      "Two fractions are equal, so cross-multiply: each numerator times the other denominator.",
  };
}

export function unknownCancels(line: Statement, unknown: string, isTrue: boolean): Note {
  return {
    rule: isTrue ? "always-true" : "never-true",
    reason: `No $${unknown}$ is left, and ${formula(line)} is ${isTrue} whatever $${unknown}$ is.`,
  };
}
