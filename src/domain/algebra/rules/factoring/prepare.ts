import { fromTerms } from "../../exact/polynomial";
import { sortedTerms } from "../../exact/to-expression";
import { applyRules } from "../../steps/driver";
import { earlyRule, type Rewrite } from "../../steps/rule";
import { isExpr, type Sum } from "../../syntax/nodes";
import { contains } from "../read";
import { SIMPLIFYING } from "../simplifying";
import * as say from "../wording/factoring";
import { pairingOf } from "./grouping";
import { isQuadraticInForm } from "./trinomials";
import { factoringMethod, readSum } from "./written-sum";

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
  const isReady = terms && (fromTerms(terms).size === terms.length || pairingOf(terms));
  return isReady ? undefined : simplifySum(node);
});

/** Parentheses inside a sum are multiplied out once no method has a use for them. */
export const expandGroups = earlyRule("simplify", "sum", (node) =>
  node.terms.some((term) => contains(term, "sum")) ? simplifySum(node) : undefined,
);

/** Only where it helps: 144 − x² factors well as it stands. */
export const standardOrder = factoringMethod("standard-order", ({ node, terms, write }) => {
  if (
    isQuadraticInForm(terms) ||
    pairingOf(terms) ||
    node.terms.some((term) => contains(term, "sum"))
  )
    return undefined;
  const sorted = sortedTerms(fromTerms(terms));
  const losesLeadingMinus = terms[0]?.coefficient.lt(0) && sorted[0]?.coefficient.gt(0);
  if (!losesLeadingMinus && !isQuadraticInForm(sorted)) return undefined;
  return { after: write(...sorted), reason: say.STANDARD_ORDER };
});
