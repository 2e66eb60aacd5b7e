import { combinations, difference } from "es-toolkit/array";
import { divideExactly } from "../../exact/division";
import { fromTerms, type Polynomial, type Term } from "../../exact/polynomial";
import { sortedTerms } from "../../exact/to-expression";
import { factorize } from "../../factoring/factorize";
import { product, sum } from "../../syntax/build";
import { factorsOf } from "../../syntax/traverse";
import { readAll, signedLike, unsigned } from "../read";
import * as say from "../wording/factoring";
import { createFactoringRule } from "./written-sum";

const MIN_TERM_COUNT = 4;
const MAX_TERM_COUNT = 6;

interface Group {
  readonly terms: readonly Term[];
  /** The sum of `terms` divided by the shared factor. */
  readonly quotient: readonly Term[];
}

/** Splits `terms` into two groups that `divisor` both divides. The first group has the first term. */
function findGroups(terms: readonly Term[], divisor: Polynomial): Group[] | undefined {
  for (let size = 2; size <= terms.length - 2; size += 1) {
    for (const partners of combinations(terms.slice(1), size - 1)) {
      const firstGroup = [...terms.slice(0, 1), ...partners];
      const groups = readAll([firstGroup, difference(terms, firstGroup)], (group) => {
        const quotient = divideExactly(fromTerms(group), divisor);
        return quotient && { terms: group, quotient: sortedTerms(quotient) };
      });
      if (groups) return groups;
    }
  }
  return undefined;
}

/** Grouping in which a group needs more than a common monomial, as in a² − b² + a − b. */
export const groupBySharedFactor = createFactoringRule("grouping", ({ terms, write }) => {
  if (terms.length < MIN_TERM_COUNT || terms.length > MAX_TERM_COUNT) return undefined;
  for (const { polynomial } of factorize(fromTerms(terms)).factors) {
    const groups = findGroups(terms, polynomial);
    if (!groups) continue;
    const shared = write(...sortedTerms(polynomial));
    const factoredGroups = groups.map((group) => {
      const quotient = write(...group.quotient);
      const factored = product([...factorsOf(unsigned(quotient)), shared]);
      return [write(...group.terms), signedLike(quotient, factored)] as const;
    });
    return {
      leadUp: [
        { after: sum(factoredGroups.map(([group]) => group)), reason: say.SPLIT_INTO_GROUPS },
        {
          after: sum(factoredGroups.map(([, factored]) => factored)),
          reason: say.explainGroupFactors(factoredGroups),
        },
      ],
      after: product([shared, write(...groups.flatMap(({ quotient }) => quotient))]),
      reason: say.explainSharedFactor(shared),
    };
  }
  return undefined;
});
