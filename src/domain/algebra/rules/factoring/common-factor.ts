import Fraction from "fraction.js";
import { divideEach, leadingCommonFactor } from "../../exact/division";
import type { Term } from "../../exact/polynomial";
import type { Rewrite, Stage } from "../../steps/rule";
import { product, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { signedLike, unsigned } from "../read";
import { writeTerm } from "../monomial";
import * as say from "../wording/factoring";
import { createFactoringRule, type WrittenSum } from "./written-sum";

function factorOut(common: Term, { terms, write }: WrittenSum): Rewrite | undefined {
  if (common.powers.length === 0 && common.coefficient.equals(1)) return undefined;
  const outside = write(common);
  const rest = divideEach(terms, common);
  const after = writeTerm(outside, [write(...rest)]);
  const writeProduct = (term: Term): Expr => {
    const cofactor = write(term);
    return signedLike(cofactor, product([outside, unsigned(cofactor)], "dot"));
  };
  const buildSubstages = (): Stage[] => [
    { after: sum(rest.map(writeProduct)), reason: say.explainCommonFactorProducts(outside) },
    { after, reason: say.explainFactoringOut(outside) },
  ];
  return { after, reason: say.explainCommonFactor(outside), buildSubstages };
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
