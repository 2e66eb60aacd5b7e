import { gcd } from "../exact/integers";
import { rule, type Stage } from "../steps/rule";
import { product, quotient, rational, sum } from "../syntax/build";
import type { Quotient } from "../syntax/nodes";
import { termsOf } from "../syntax/traverse";
import { monomialIn, writeMonomial, type Monomial } from "./monomial";
import { contains, hasDecimal, isNegated, opposite, readAll, signedLike, unsigned } from "./read";
import * as sayOfFractions from "./wording/fractions";
import * as say from "./wording/polynomials";

function sumOverMonomial({
  numerator,
  denominator,
}: Quotient): { tops: Monomial[]; bottom: Monomial } | undefined {
  const tops = numerator.kind === "sum" ? readAll(numerator.terms, monomialIn) : undefined;
  const bottom = tops && monomialIn(denominator);
  return tops && bottom && { tops, bottom };
}

function hasEveryBase(top: Monomial, bottom: Monomial): boolean {
  return bottom.factors.every(({ key }) => top.factors.some((factor) => factor.key === key));
}

/** (6x + 9)/3 comes out even and is split up. (2x + 3)/6 would only get longer, so it stays. */
export const divideEachTerm = rule("divide-each-term", "quotient", (node) => {
  const { tops, bottom } = sumOverMonomial(node) ?? {};
  if (!tops || !bottom) return undefined;
  const isWorthIt =
    bottom.factors.length > 0
      ? tops.some((top) => hasEveryBase(top, bottom)) ||
        bottom.factors.some((factor) =>
          tops.every((top) => hasEveryBase(top, { ...bottom, factors: [factor] })),
        )
      : hasDecimal(node) || tops.every((top) => top.coefficient.divisible(bottom.coefficient));
  if (!isWorthIt) return undefined;
  const parts = termsOf(node.numerator).map((term) =>
    signedLike(term, quotient(unsigned(term), node.denominator)),
  );
  return { after: sum(parts), reason: say.divideEachTerm(node.denominator) };
});

export const reduceEveryTerm = rule("reduce-every-term", "quotient", (node) => {
  const { tops, bottom } = sumOverMonomial(node) ?? {};
  if (!tops || !bottom || hasDecimal(node)) return undefined;
  const common = [bottom, ...tops].map(({ coefficient }) => coefficient.n).reduce(gcd);
  if (common === 1n) return undefined;
  const [newBottom = node.denominator, ...newTops] = [bottom, ...tops].map((part) =>
    writeMonomial({ ...part, coefficient: part.coefficient.div(common) }, rational),
  );
  const after = quotient(sum(newTops), newBottom);
  const factored = quotient(
    product([rational(common), sum(newTops)]),
    product([rational(common), newBottom], "dot"),
  );
  const buildSubstages = (): Stage[] => [
    { after: factored, reason: sayOfFractions.showCommonFactor(common, factored) },
    { after, reason: sayOfFractions.cancelCommonFactor(common) },
  ];
  return { after, reason: say.reduceEveryTerm(common), buildSubstages };
});

export const positiveDenominator = rule(
  "positive-denominator",
  "quotient",
  ({ numerator, denominator }) => {
    if (numerator.kind !== "sum" || contains(numerator, "plusMinus") || !isNegated(denominator))
      return undefined;
    return {
      after: quotient(sum(numerator.terms.map(opposite)), unsigned(denominator)),
      reason: say.POSITIVE_DENOMINATOR,
    };
  },
);
