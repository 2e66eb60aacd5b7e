import { formula, type Markup } from "../../../typeset/markup";
import { contains } from "../../rules/read";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { variablesOf } from "../../syntax/traverse";
import type { Statement } from "../problem";
import type { Explanation } from "../step-writer";
import { isInequality } from "./sides";

/** Why a term is taken from every side. */
export type Purpose =
  { readonly leave: Expr } | { readonly gatherUnknownTerms: string } | { readonly to: Markup };

function describeSides(line: Statement): string {
  if (line.kind === "list")
    return `both sides of each ${isInequality(line) ? "inequality" : "equation"}`;
  return line.sides.length > 2 ? "all three parts" : "both sides";
}

function describeSignChange(line: Statement, by: Expr, doing: string): string {
  if (!isInequality(line)) return "";
  const signs =
    describeSides(line) === "both sides" ? "the inequality sign" : "each inequality sign";
  return by.kind === "negation"
    ? ` ${doing} by a negative number reverses the order, so **flip ${signs}**.`
    : ` It is positive, so ${signs} stays the same.`;
}

function describePurpose(purpose: Purpose): Markup {
  if ("leave" in purpose) return `get ${formula(purpose.leave)} by itself`;
  return "to" in purpose
    ? purpose.to
    : `bring the $${purpose.gatherUnknownTerms}$ terms to one side`;
}

export function explainRemoveTerm(line: Statement, term: Expr, purpose: Purpose): Explanation {
  const [rule, operation] =
    term.kind === "negation"
      ? ["add-to-both-sides", `Add ${formula(term.operand)} to`]
      : ["subtract-from-both-sides", `Subtract ${formula(term)} from`];
  return { rule, reason: `${operation} ${describeSides(line)} to ${describePurpose(purpose)}.` };
}

export function explainDivide(line: Statement, divisor: Expr, core: Expr): Explanation {
  const goal =
    print(divisor) === "-1"
      ? `remove the minus sign in front of ${formula(core)}`
      : `undo multiplying ${formula(core)} by ${formula(divisor)}`;
  return {
    rule: "divide-both-sides",
    reason: `Divide ${describeSides(line)} by ${formula(divisor)} to ${goal}.${describeSignChange(line, divisor, "Dividing")}`,
  };
}

export function explainMultiply(line: Statement, multiplier: Expr): Explanation {
  return {
    rule: "multiply-both-sides",
    reason: `Multiply ${describeSides(line)} by ${formula(multiplier)} to undo dividing by ${formula(multiplier)}.${describeSignChange(line, multiplier, "Multiplying")}`,
  };
}

export function explainMultiplyByReciprocal(
  line: Statement,
  reciprocal: Expr,
  fraction: Expr,
): Explanation {
  return {
    rule: "multiply-by-reciprocal",
    reason: `To undo multiplying by ${formula(fraction)}, multiply ${describeSides(line)} by its reciprocal, ${formula(reciprocal)}.${describeSignChange(line, reciprocal, "Multiplying")}`,
  };
}

export function explainSimplifySides(line: Statement): Explanation {
  return { rule: "simplify-sides", reason: `Simplify ${describeSides(line)}.` };
}

export function explainLeaveAlone(line: Statement, unknown: string): Explanation {
  return {
    rule: "simplify-sides",
    reason: `Simplify ${describeSides(line)}, so that $${unknown}$ stands alone.`,
  };
}

function describeArithmetic(value: Expr, result: Expr | undefined): Markup {
  const letters = variablesOf(value);
  if (value.kind === "quotient") {
    const [top, bottom] = [formula(value.numerator), formula(value.denominator)];
    if (letters.length === 0) {
      const isFraction = result && print(result).includes("/");
      return isFraction
        ? `Write ${formula(value)} as a fraction in simplest form.`
        : `Divide ${top} by ${bottom}.`;
    }
    if (letters.length === 1 && value.numerator.kind === "sum")
      return `Divide each term by ${bottom}.`;
  }
  if (value.kind === "sum" && letters.join() === "x") {
    return value.terms.length > 2 ? "Combine the like terms." : "Write the $x$ term first.";
  }
  return `${letters.length > 0 ? "Simplify" : "Work out"} ${formula(value)}.`;
}

export function explainWorkOut(values: readonly Expr[], results: readonly Expr[]): Explanation {
  const [value, another] = values;
  const hasRoot = (expr: Expr): boolean => expr.kind === "sum" && contains(expr, "root");
  if (another && values.every(hasRoot)) {
    const form = results[0]?.kind === "quotient" ? "as one fraction" : "with the root last";
    return { rule: "work-out", reason: `Write each solution ${form}.` };
  }
  const each = `Work out ${values.map((item) => formula(item)).join(" and ")}.`;
  return {
    rule: "work-out",
    reason: value && !another ? describeArithmetic(value, results[0]) : each,
  };
}

export function explainSwapSides(line: Statement, requested: string): Explanation {
  const turned = isInequality(line) ? " The sign turns around with them." : "";
  return {
    rule: "swap-sides",
    reason: `Swap the sides to put $${requested}$ on the left.${turned}`,
  };
}

export function explainFactorOut(core: Expr): Explanation {
  return {
    rule: "factor-out-unknown",
    reason: `Factor out ${formula(core)}, so that it appears only once.`,
  };
}

export function explainClearFractions(denominator: Expr): Explanation {
  return {
    rule: "clear-fractions",
    reason: `To clear the fractions, multiply every term by the common denominator, ${formula(denominator)}.`,
  };
}

export function explainClearDecimals(powerOfTen: Expr): Explanation {
  return {
    rule: "clear-decimals",
    reason: `Multiply every term by ${formula(powerOfTen)} to turn the decimals into whole numbers.`,
  };
}

export function explainCrossMultiply(): Explanation {
  return {
    rule: "cross-multiply",
    reason:
      "Two fractions are equal, so cross-multiply: each numerator times the other denominator.",
  };
}

export function explainUnknownCancels(
  line: Statement,
  unknown: string,
  isTrue: boolean,
): Explanation {
  return {
    rule: isTrue ? "always-true" : "never-true",
    reason: `No $${unknown}$ is left, and ${formula(line)} is ${isTrue} whatever $${unknown}$ is.`,
  };
}

export function explainDivideThrough(divisor: Expr): Explanation {
  const goal = divisor.kind === "negation" ? "the first term positive" : "the numbers smaller";
  return {
    rule: "divide-both-sides",
    reason: `Divide every term by ${formula(divisor)} to make ${goal}.`,
  };
}
