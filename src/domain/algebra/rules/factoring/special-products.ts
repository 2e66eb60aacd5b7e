import { likeKey, multiplyTerms, type Term } from "../../exact/polynomial";
import { negation, power, product, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { signedLike } from "../read";
import * as say from "../wording/factoring";
import { factoringMethod, rootOfTerm, scaleTerm, sizeOf } from "./written-sum";

function raised(base: Expr, exponent: 2 | 3): Expr {
  return power(base, rational(exponent));
}

export const differenceOfSquares = factoringMethod(
  "difference-of-squares",
  ({ node, terms, write }) => {
    const [first, second, third] = terms;
    const a = first && rootOfTerm(first, 2);
    const b = second && rootOfTerm(scaleTerm(second, -1n), 2);
    if (!a || !b || third) return undefined;
    const squares = sum([raised(write(a), 2), negation(raised(write(b), 2))]);
    return {
      leadUp: [{ after: squares, reason: say.seeSquares(node) }],
      after: product([write(a, scaleTerm(b, -1n)), write(a, b)]),
      reason: say.differenceOfSquares(write(a), write(b)),
    };
  },
);

export const twoCubes = factoringMethod("sum-or-difference-of-cubes", ({ node, terms, write }) => {
  const [first, second, third] = terms;
  const a = first && rootOfTerm(first, 3);
  const size = second && rootOfTerm(sizeOf(second), 3);
  if (!a || !size || third) return undefined;
  const b = scaleTerm(size, second.coefficient.s);
  const cubes = sum([raised(write(a), 3), signedLike(write(b), raised(write(size), 3))]);
  const trinomial = write(
    multiplyTerms(a, a),
    scaleTerm(multiplyTerms(a, b), -1n),
    multiplyTerms(b, b),
  );
  return {
    leadUp: [{ after: cubes, reason: say.seeCubes(node) }],
    after: product([write(a, b), trinomial]),
    reason: say.twoCubes(write(a), write(size), b.coefficient.lt(0)),
  };
});

/** The terms a and b of which these three, in this order, are (a + b)². */
export function squaredBinomialIn(terms: readonly Term[]): [Term, Term] | undefined {
  const [first, middle, last, extra] = terms;
  const a = first && rootOfTerm(first, 2);
  const size = last && rootOfTerm(last, 2);
  if (!a || !size || !middle || extra) return undefined;
  const b = scaleTerm(size, middle.coefficient.s);
  const twice = scaleTerm(multiplyTerms(a, b), 2n);
  return likeKey(twice) === likeKey(middle) && twice.coefficient.equals(middle.coefficient)
    ? [a, b]
    : undefined;
}

export const perfectSquare = factoringMethod("perfect-square", ({ node, terms, write }) => {
  const [a, b] = squaredBinomialIn(terms) ?? [];
  if (!a || !b) return undefined;
  const [first, last] = [write(a), write(sizeOf(b))];
  const middle = signedLike(write(b), product([rational(2), first, last], "dot"));
  return {
    leadUp: [
      {
        after: sum([raised(first, 2), middle, raised(last, 2)]),
        reason: say.seePerfectSquare(node, first, last),
      },
    ],
    after: raised(write(a, b), 2),
    reason: say.perfectSquare(first, last, b.coefficient.lt(0)),
  };
});
