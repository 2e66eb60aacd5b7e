import { formula, type Markup } from "../../../typeset/markup";
import type { Comparator, Expr, MathNode, Phrase, Relation } from "../../syntax/nodes";
import type { Statement } from "../problem";
import type { Explanation } from "../step-writer";
import { isInequality } from "./sides";

export const NEVER_NEGATIVE = "An absolute value can't equal a negative number.";
export const NO_ZERO_DENOMINATOR = "A value that makes a denominator $0$ is not a solution.";
export const ROOT_NEVER_NEGATIVE =
  "Squaring can bring in extra values, and a square root is never negative.";

const COMPARED: Readonly<Record<Comparator, string>> = {
  "=": "equal to",
  "!=": "different from",
  "<": "less than",
  "<=": "at most",
  ">": "more than",
  ">=": "at least",
};

export function explainRemoveBars(inside: Expr, comparator: Comparator, bound: Expr): Explanation {
  const distance = `${comparator === "=" ? "exactly" : COMPARED[comparator]} ${formula(bound)}`;
  const cases = comparator.startsWith("<")
    ? "so it lies between a negative and a positive limit"
    : "on either side, so there are two cases";
  return {
    rule: "remove-bars",
    reason: `Absolute value is distance from $0$. Here ${formula(inside)} is ${distance} away from $0$, ${cases}.`,
  };
}

export function explainEqualDistances(): Explanation {
  return {
    rule: "remove-bars",
    reason: "Two numbers with the same absolute value are either equal or opposites.",
  };
}

export function explainSameMagnitude(bound: Expr): Explanation {
  return {
    rule: "remove-bars",
    reason: `The two sides are always the same distance from $0$, so they are equal whenever ${formula(bound)} is not negative.`,
  };
}

export function explainNeverNegative(
  comparator: Comparator,
  bound: Expr,
  isTrue: boolean,
): Explanation {
  return {
    rule: isTrue ? "always-true" : "never-true",
    reason: `An absolute value is never negative, so it is ${isTrue ? "always" : "never"} ${COMPARED[comparator]} ${formula(bound)}.`,
  };
}

export function explainZeroDistance(inside: Expr, isZero: boolean): Explanation {
  return {
    rule: "remove-bars",
    reason: `Every number but $0$ has a positive absolute value, so ${formula(inside)} ${isZero ? "has to be" : "can be anything but"} $0$.`,
  };
}

export function explainRootNeverNegative(value: Expr): Explanation {
  return {
    rule: "never-true",
    reason: `A square root is never negative, so it can't equal ${formula(value)}.`,
  };
}

export function explainSquareSides(): Explanation {
  return { rule: "square-both-sides", reason: "Square both sides to undo the square root." };
}

export function explainRejectExtraneous(original: Relation, cause: Markup): Explanation {
  return {
    rule: "reject-extraneous",
    reason: `${cause} Keep only what makes ${formula(original)} true.`,
  };
}

export function explainTurnTo(part: Relation, isFirst: boolean): Markup {
  return `${isFirst ? "Start with" : "Now solve"} ${formula(part)}.`;
}

export function explainPartIs(part: MathNode, outcome: Phrase): Markup {
  return `${formula(part)} is ${outcome === "no solution" ? "never" : "always"} true.`;
}

export function explainUnite(line: Statement): Explanation {
  return {
    rule: "union",
    reason: isInequality(line)
      ? "With “or”, a number only has to fit one part. Picture both on a number line and keep everything they cover."
      : "List each solution once.",
  };
}

export function explainIntersect(): Explanation {
  return {
    rule: "intersection",
    reason:
      "A solution has to fit both parts. Picture both on a number line and keep only where they overlap.",
  };
}

export function explainOrderChain(): Explanation {
  return { rule: "order-chain", reason: "Rewrite it from least to greatest, as on a number line." };
}

export function explainSplitChain(): Explanation {
  return { rule: "split-chain", reason: "Write it as two inequalities that both have to be true." };
}
