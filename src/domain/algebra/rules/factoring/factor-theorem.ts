import { divideExactly } from "../../exact/division";
import { degree, fromTerms, symbolsOf } from "../../exact/polynomial";
import { sortedTerms } from "../../exact/to-expression";
import { factorize } from "../../factoring/factorize";
import { product, rational } from "../../syntax/build";
import * as say from "../wording/factoring";
import { createFactoringRule } from "./written-sum";

/** The last resort, for a cubic or higher in one letter that fits no pattern. */
export const factorTheorem = createFactoringRule("factor-theorem", ({ node, terms, write }) => {
  const polynomial = fromTerms(terms);
  const [name, other] = symbolsOf(polynomial);
  if (!name || other || degree(polynomial) < 3) return undefined;
  const linear = factorize(polynomial).factors.find(
    (factor) => degree(factor.polynomial) === 1,
  )?.polynomial;
  const rest = linear && divideExactly(polynomial, linear);
  const [lead, number] = linear ? sortedTerms(linear) : [];
  if (!rest || !lead || !number) return undefined;
  const zero = rational(number.coefficient.div(lead.coefficient).neg());
  return {
    after: product([write(lead, number), write(...sortedTerms(rest))]),
    reason: say.explainFactorTheorem(node, name, zero, write(lead, number)),
  };
});
