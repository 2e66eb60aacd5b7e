import Fraction from "fraction.js";
import { divideEach, leadingCommonFactor } from "../../exact/division";
import type { Term } from "../../exact/polynomial";
import type { Rewrite } from "../../steps/rule";
import { product, sum } from "../../syntax/build";
import { isOne, signedLike, unsigned } from "../read";
import { writeTerm } from "../monomial";
import * as say from "../wording/factoring";
import { createFactoringRule, type WrittenSum } from "./written-sum";

function factorOut(common: Term, { terms, write }: WrittenSum): Rewrite | undefined {
  const outside = write(common);
  if (isOne(outside)) return undefined;
  const rest = divideEach(terms, common);
  const after = writeTerm(outside, [write(...rest)]);
  const products = rest
    .map((term) => write(term))
    .map((left) => signedLike(left, product([outside, unsigned(left)], "dot")));
  const smaller = [
    { after: sum(products), reason: say.explainCommonFactorProducts(outside) },
    { after, reason: say.explainFactoringOut(outside) },
  ];
  return { after, reason: say.explainCommonFactor(outside), smaller };
}

/** A fraction is left in for now, so that x² − 1/4 is still seen as a difference of squares. */
export const commonFactor = createFactoringRule("common-factor", (written) => {
  const common = leadingCommonFactor(written.terms);
  const { s, d } = common.coefficient;
  return factorOut(d === 1n ? common : { ...common, coefficient: new Fraction(s) }, written);
});

export const commonFraction = createFactoringRule("common-factor", (written) =>
  factorOut(leadingCommonFactor(written.terms), written),
);
