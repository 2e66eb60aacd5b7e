import { formula, type Markup } from "../../../typeset/markup";
import type { NumberWriter } from "../../exact/to-expression";
import { isNegated } from "../../rules/read";
import { listInWords } from "../../steps/reason";
import { power, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import type { Explanation } from "../step-writer";
import type { Quadratic } from "./coefficients";

export const DOES_NOT_FACTOR =
  "This one doesn't factor with whole numbers, so it needs another method.";
export const FACTOR_LEFT = "Factor the left side.";
export const MAKE_ROOM = "make room for completing the square";
export const WRITE_BOTH = "Then write one solution with plus and one with minus.";

export function describeCoefficients(
  { a, b, c }: Quadratic,
  write: NumberWriter = rational,
): Markup {
  const [first, second, third] = [a, b, c].map((value) => formula(write(value)).slice(1));
  return `$a=${first}, $b=${second} and $c=${third}`;
}

export function explainOrderTerms(): Explanation {
  return { rule: "order-terms", reason: "Write the terms in order, highest power first." };
}

export function explainSetToZero(terms: readonly Expr[]): Explanation {
  const groups = terms.some(isNegated) ? terms : [sum(terms)];
  const operations = groups.map((term) =>
    term.kind === "negation"
      ? `add ${formula(term.operand)} to both sides`
      : `subtract ${formula(term)} from both sides`,
  );
  return { rule: "set-to-zero", reason: `One side has to be $0$, so ${listInWords(operations)}.` };
}

export function explainZeroProduct(factors: readonly Expr[]): Explanation {
  const which = factors.length > 1 ? "each factor" : "the repeated factor";
  return {
    rule: "zero-product",
    reason: `A product is $0$ only when one of its factors is $0$, so set ${which} equal to $0$.`,
  };
}

export function explainSolveEach(unknown: string): Explanation {
  return { rule: "solve-each", reason: `Solve each small equation for $${unknown}$.` };
}

export function explainNegativeSquare(value: Expr): Explanation {
  return {
    rule: "square-roots",
    reason: `The square of a real number is never negative, so it can't be ${formula(value)}.`,
  };
}

export function explainZeroSquare(): Explanation {
  return { rule: "square-roots", reason: "Take the square root of both sides. Zero has only one." };
}

export function explainTakeRoots(value: Expr): Explanation {
  return {
    rule: "square-roots",
    reason: `Take the square root of both sides. ${formula(value)} has two square roots, one positive and one negative.`,
  };
}

export function explainSimplifyAndSplit(radical: Expr): Explanation {
  return {
    rule: "split-signs",
    reason: `Simplify ${formula(radical)}, and write one equation for each sign.`,
  };
}

export function explainMakeMonic(a: Expr, unknown: string): Explanation {
  return {
    rule: "divide-both-sides",
    reason: `Divide every term by ${formula(a)}, because this method needs a plain $${unknown}^2$.`,
  };
}

export function describeHalfSquared(b: Expr, half: Expr, added: Expr): Markup {
  return `Half of ${formula(b)} is ${formula(half)}, and ${formula(power(half, rational(2)))} is ${formula(added)}.`;
}

export function explainCompleteSquare(b: Expr, half: Expr, added: Expr): Explanation {
  return {
    rule: "complete-the-square",
    reason: `${describeHalfSquared(b, half, added)} Add that to both sides to complete the square.`,
  };
}

export function explainWriteAsSquare(): Explanation {
  return {
    rule: "write-as-square",
    reason: "The left side is now a perfect square. Factor it, and add up the right side.",
  };
}

export function explainQuadraticFormula(quadratic: Quadratic, unknown: string): Explanation {
  const subject = "abc".includes(unknown) ? "" : `${unknown}=`;
  return {
    rule: "quadratic-formula",
    reason: `Put ${describeCoefficients(quadratic)} into the quadratic formula, $${subject}(-b±sqrt(b^2-4ac))/(2a)$.`,
  };
}

export function explainMultiplyOut(): Explanation {
  return { rule: "work-out", reason: "Work out the square and the products. Watch the signs." };
}

export function explainUnderRoot(radicand: Expr): Explanation {
  return { rule: "work-out", reason: `Work out ${formula(radicand)} under the root.` };
}

export function explainNegativeDiscriminant(discriminant: Expr): Explanation {
  return {
    rule: "negative-discriminant",
    reason: `The number under the root, ${formula(discriminant)}, is negative, so it has no real square root.`,
  };
}

export function explainSimplifyRoot(radical: Expr, size: Expr): Explanation {
  const how = size.kind === "number" ? "" : " by taking out its perfect-square factor";
  return { rule: "simplify-root", reason: `Simplify ${formula(radical)}${how}.` };
}

export function explainOneRoot(): Explanation {
  return {
    rule: "work-out",
    reason: "Adding or subtracting $0$ changes nothing, so there is one solution. Simplify it.",
  };
}

export function explainReduceRoots(): Explanation {
  return {
    rule: "reduce-roots",
    reason: `Cancel any factor shared by the denominator and both terms above it. ${WRITE_BOTH}`,
  };
}

export function explainSplitSigns(): Explanation {
  return { rule: "split-signs", reason: "Write one solution with plus and one with minus." };
}

export function explainWorkOutRoots(): Explanation {
  return { rule: "work-out", reason: "Work out each fraction." };
}
