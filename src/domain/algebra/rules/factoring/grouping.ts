import { divideEach, leadingCommonFactor } from "../../exact/division";
import { equals, fromTerms, likeKey, type Term } from "../../exact/polynomial";
import { sortedTerms } from "../../exact/to-expression";
import { memoizeByIdentity } from "../../memoize";
import { negation, power, product, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { factorsOf } from "../../syntax/traverse";
import { signedLike, unsigned } from "../read";
import * as say from "../wording/factoring";
import { findSquaredBinomial } from "./special-products";
import { createFactoringRule, getTermRoot, scaleTerm, getAbsoluteTerm } from "./written-sum";

interface Pairing {
  readonly pairs: readonly Term[][];
  /** What each pair has in common. */
  readonly outside: readonly Term[];
  /** The binomial that both pairs then share. */
  readonly inside: readonly Term[];
}

function computePairing(terms: readonly Term[]): Pairing | undefined {
  if (terms.length !== 4) return undefined;
  for (const partner of [1, 2, 3]) {
    const front = terms.filter((_, index) => index === 0 || index === partner);
    const back = terms.filter((_, index) => index !== 0 && index !== partner);
    const first = leadingCommonFactor(front);
    const inside = divideEach(front, first);
    const binomial = fromTerms(inside);
    const backFactor = leadingCommonFactor(back);
    const second = [backFactor, scaleTerm(backFactor, -1n)].find((common) =>
      equals(fromTerms(divideEach(back, common)), binomial),
    );
    if (second && binomial.size === 2 && likeKey(first) !== likeKey(second)) {
      return { pairs: [front, back], outside: [first, second], inside };
    }
  }
  return undefined;
}

/** Memoized, because several rules ask about the same `terms`. */
export const findPairing = memoizeByIdentity(computePairing);

export const groupInPairs = createFactoringRule("grouping", ({ terms, write }) => {
  const pairing = findPairing(terms);
  if (!pairing) return undefined;
  const binomial = write(...pairing.inside);
  const commons = pairing.outside.map((term) => write(term));
  // A common factor of 1 is written, or it would seem to come from nowhere in the next line.
  const writeFactoredPair = (common: Expr): Expr =>
    signedLike(common, product([...factorsOf(unsigned(common)), binomial]));
  return {
    leadUp: [
      { after: sum(pairing.pairs.map((pair) => write(...pair))), reason: say.PAIR_UP },
      { after: sum(commons.map(writeFactoredPair)), reason: say.explainPairFactors(commons) },
    ],
    after: product([binomial, write(...pairing.outside)]),
    reason: say.explainSharedFactor(binomial),
  };
});

/** x² − 10x + 25 − y² is (x − 5)² − y², which is then a difference of squares. */
export const groupPerfectSquare = createFactoringRule(
  "group-perfect-square",
  ({ terms, write }) => {
    for (const lone of terms.length === 4 ? terms : []) {
      const rest = terms.filter((term) => term !== lone);
      const trinomial = sortedTerms(
        fromTerms(rest.map((term) => scaleTerm(term, -lone.coefficient.s))),
      );
      const binomial = getTermRoot(getAbsoluteTerm(lone), 2) && findSquaredBinomial(trinomial);
      if (!binomial) continue;
      const square = power(write(...binomial), rational(2));
      const isLoneFirst = lone.coefficient.gt(0);
      const grouped = isLoneFirst ? negation(square) : square;
      return {
        after: sum(isLoneFirst ? [write(lone), grouped] : [grouped, write(lone)]),
        changed: [grouped],
        reason: say.explainPerfectSquareGroup(write(...rest), grouped),
      };
    }
    return undefined;
  },
);
