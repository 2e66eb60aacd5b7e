import { likeKey, multiplyTerms, type Term } from "../../exact/polynomial";
import { negation, power, product, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { signedLike } from "../read";
import * as say from "../wording/factoring";
import { createFactoringRule, getTermRoot, scaleTerm, getAbsoluteTerm } from "./written-sum";

function writePower(base: Expr, exponent: 2 | 3): Expr {
  return power(base, rational(exponent));
}

export const differenceOfSquares = createFactoringRule(
  "difference-of-squares",
  ({ node, terms, write }) => {
    const [first, second, third] = terms;
    if (!first || !second || third) return undefined;
    const a = getTermRoot(first, 2);
    const b = getTermRoot(scaleTerm(second, -1n), 2);
    if (!a || !b) return undefined;
    const squares = sum([writePower(write(a), 2), negation(writePower(write(b), 2))]);
    return {
      leadUp: [{ after: squares, reason: say.explainSquares(node) }],
      after: product([write(a, scaleTerm(b, -1n)), write(a, b)]),
      reason: say.explainDifferenceOfSquares(write(a), write(b)),
    };
  },
);

export const twoCubes = createFactoringRule(
  "sum-or-difference-of-cubes",
  ({ node, terms, write }) => {
    const [first, second, third] = terms;
    if (!first || !second || third) return undefined;
    const a = getTermRoot(first, 3);
    const magnitude = getTermRoot(getAbsoluteTerm(second), 3);
    if (!a || !magnitude) return undefined;
    const b = scaleTerm(magnitude, second.coefficient.s);
    const cubes = sum([
      writePower(write(a), 3),
      signedLike(write(b), writePower(write(magnitude), 3)),
    ]);
    const trinomial = write(
      multiplyTerms(a, a),
      scaleTerm(multiplyTerms(a, b), -1n),
      multiplyTerms(b, b),
    );
    return {
      leadUp: [{ after: cubes, reason: say.explainCubes(node) }],
      after: product([write(a, b), trinomial]),
      reason: say.explainCubesPattern(write(a), write(magnitude), b.coefficient.lt(0)),
    };
  },
);

/** The terms a and b of which these three, in this order, are (a + b)². */
export function findSquaredBinomial(terms: readonly Term[]): [Term, Term] | undefined {
  const [first, middle, last, extra] = terms;
  if (!first || !middle || !last || extra) return undefined;
  const magnitude = getTermRoot(last, 2);
  const a = magnitude && getTermRoot(first, 2);
  if (!a) return undefined;
  const b = scaleTerm(magnitude, middle.coefficient.s);
  const twice = scaleTerm(multiplyTerms(a, b), 2n);
  return likeKey(twice) === likeKey(middle) && twice.coefficient.equals(middle.coefficient)
    ? [a, b]
    : undefined;
}

export const perfectSquare = createFactoringRule("perfect-square", ({ node, terms, write }) => {
  const [a, b] = findSquaredBinomial(terms) ?? [];
  if (!a || !b) return undefined;
  const [first, last] = [write(a), write(getAbsoluteTerm(b))];
  const middle = signedLike(write(b), product([rational(2), first, last], "dot"));
  return {
    leadUp: [
      {
        after: sum([writePower(first, 2), middle, writePower(last, 2)]),
        reason: say.explainPerfectSquareTerms(node, first, last),
      },
    ],
    after: writePower(write(a, b), 2),
    reason: say.explainPerfectSquarePattern(first, last, b.coefficient.lt(0)),
  };
});
