import { fromTerms } from "../../exact/polynomial";
import { sortedTerms } from "../../exact/to-expression";
import { sameValue } from "../../exact/value";
import { applyRules } from "../../steps/driver";
import { earlyRule, type Rewrite } from "../../steps/rule";
import { negation, product, sum } from "../../syntax/build";
import { isExpr, type Sum } from "../../syntax/nodes";
import { factorsOf } from "../../syntax/traverse";
import { contains, signedLike, unsigned } from "../read";
import { SIMPLIFYING } from "../simplifying";
import * as say from "../wording/factoring";
import { findPairing } from "./grouping";
import { isQuadraticInForm } from "./trinomials";
import { createFactoringRule, readSum } from "./written-sum";

/** The steps that simplify one sum, leaving the factors around it as they are. */
function simplifySum(node: Sum): Rewrite | undefined {
  const stages = applyRules(node, SIMPLIFYING).steps.flatMap(({ after, reason, changed }) =>
    isExpr(after) ? { after, reason: { action: reason }, changed: changed.filter(isExpr) } : [],
  );
  const last = stages.pop();
  return last && { ...last, leadUp: stages };
}

/** Like terms are combined first, unless they were split on purpose for grouping. */
export const combineFirst = earlyRule("simplify", "sum", (node) => {
  const terms = readSum(node)?.terms;
  const isReady = terms && (fromTerms(terms).size === terms.length || findPairing(terms));
  return isReady ? undefined : simplifySum(node);
});

/** Rewrites 3x(x − 2) + 4(2 − x) as 3x(x − 2) − 4(x − 2), which has a common binomial. */
export const matchOppositeFactors = earlyRule("opposite-factors", "sum", ({ terms }) => {
  const [first, second, extra] = terms;
  if (!first || !second || extra) return undefined;
  const factors = factorsOf(unsigned(second));
  const shared = factorsOf(unsigned(first)).find(({ kind }) => kind === "sum");
  const reversed = factors.find(({ kind }) => kind === "sum");
  if (!shared || !reversed || !sameValue(shared, negation(reversed))) return undefined;
  const reversedIndex = factors.indexOf(reversed);
  const matched = product(
    factors.map((factor, index) => (index === reversedIndex ? shared : factor)),
  );
  const term = signedLike(second, negation(matched));
  return {
    after: sum([first, term]),
    changed: [term],
    reason: say.explainOppositeFactor(reversed, negation(shared)),
  };
});

/** Parentheses inside a sum are multiplied out once no method has a use for them. */
export const expandGroups = earlyRule("simplify", "sum", (node) =>
  node.terms.some((term) => contains(term, "sum")) ? simplifySum(node) : undefined,
);

/** Only where it helps: 144 − x² factors well as it stands. */
export const standardOrder = createFactoringRule("standard-order", ({ node, terms, write }) => {
  const canHelp = terms.length === 3 ? !isQuadraticInForm(terms) : terms[0]?.coefficient.lt(0);
  if (!canHelp || findPairing(terms) || node.terms.some((term) => contains(term, "sum")))
    return undefined;
  const sorted = sortedTerms(fromTerms(terms));
  const losesLeadingMinus = terms[0]?.coefficient.lt(0) && sorted[0]?.coefficient.gt(0);
  if (!losesLeadingMinus && !isQuadraticInForm(sorted)) return undefined;
  return { after: write(...sorted), reason: say.STANDARD_ORDER };
});
