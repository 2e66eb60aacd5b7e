import type Fraction from "fraction.js";
import { earlyRule, rule, type Stage } from "../steps/rule";
import { negation, product, sum } from "../syntax/build";
import type { Expr, Sum } from "../syntax/nodes";
import { termsOf } from "../syntax/traverse";
import { isFinished } from "./finished";
import { likeness, monomialIn, writeFactor, writeMonomial, type Factor } from "./monomial";
import { isNegated, isZero, numberIn, signedLike, unsigned, writerFor } from "./read";
import * as say from "./wording/polynomials";

/** Terms that differ only in their coefficients. A term of any other shape is alone in its group. */
interface Group {
  readonly factors: readonly Factor[];
  readonly terms: Expr[];
  readonly coefficients: Fraction[];
}

/** The term with + (−3) written as − 3. */
function plainlySigned(term: Expr): Expr {
  return signedLike(term, unsigned(term));
}

function groupsIn({ terms }: Sum): Group[] {
  const groups = new Map<string | number, Group>();
  terms.forEach((term, index) => {
    const monomial = monomialIn(term);
    const key = monomial ? likeness(monomial) : index;
    const group = groups.get(key) ?? {
      factors: monomial?.factors ?? [],
      terms: [],
      coefficients: [],
    };
    group.terms.push(plainlySigned(term));
    if (monomial) group.coefficients.push(monomial.coefficient);
    groups.set(key, group);
  });
  return [...groups.values()];
}

function degreeOf({ factors }: Group): number {
  return factors.reduce(
    (total, { base, exponent }) => total + (base.kind === "root" ? 0 : exponent.valueOf()),
    0,
  );
}

/** Highest degree first. The index breaks ties, since not every engine's sort is stable. */
function inStandardOrder(groups: readonly Group[]): Group[] {
  return [...groups].sort(
    (a, b) => degreeOf(b) - degreeOf(a) || groups.indexOf(a) - groups.indexOf(b),
  );
}

function isCombinedPolynomial(expr: Expr): boolean {
  return expr.kind === "sum" && isFinished(expr) && groupsIn(expr).length === expr.terms.length;
}

/** Early, so that both pairs of parentheses in (a + b) − (c + d) are removed in one step. */
export const subtractPolynomials = earlyRule("distribute", "sum", ({ terms }) => {
  if (terms[0]?.kind !== "sum" || !terms.map(unsigned).every(isCombinedPolynomial))
    return undefined;
  const subtrahends = terms.filter(isNegated).map(unsigned);
  if (subtrahends.length === 0) return undefined;
  const expanded = terms.map((term) => ({
    isSubtracted: isNegated(term),
    parts: termsOf(unsigned(term)).map((part) => signedLike(term, part)),
  }));
  return {
    after: sum(expanded.flatMap(({ parts }) => parts)),
    changed: expanded.flatMap(({ isSubtracted, parts }) => (isSubtracted ? parts : [])),
    reason: say.explainSubtraction(subtrahends),
  };
});

export const removeParentheses = rule("distribute", "sum", ({ terms }) => {
  const inner = terms.filter(({ kind }) => kind === "sum");
  if (inner.length === 0) return undefined;
  return {
    after: sum(terms.flatMap(termsOf)),
    changed: inner.flatMap(termsOf),
    reason: say.REMOVE_PARENTHESES,
  };
});

/** In 1/4 + 11/15 − 1/4 the opposites go first, which saves finding a common denominator. */
export const cancelOpposites = rule("cancel-opposites", "sum", ({ terms }) => {
  const values = terms.map(numberIn);
  if (terms.length < 3 || values.includes(undefined)) return undefined;
  for (const [index, value] of values.entries()) {
    const partner = value?.n ? values.findIndex((other) => other?.equals(value.neg())) : -1;
    if (partner < 0) continue;
    const isPaired = (_: Expr, at: number): boolean => at === index || at === partner;
    const [first, ...rest] = terms.filter((term, at) => !isPaired(term, at));
    return {
      after: sum(first ? [plainlySigned(first), ...rest] : []),
      reason: say.cancelOpposites(sum(terms.filter(isPaired))),
    };
  }
  return undefined;
});

export const combineLikeTerms = rule("combine-like-terms", "sum", (node) => {
  const found = groupsIn(node);
  if (found.length === node.terms.length) return undefined;
  const write = writerFor(node);
  const parts = inStandardOrder(found).map((group) => {
    const written = sum(group.terms);
    if (group.terms.length === 1) return { group, written, total: written };
    const coefficient = group.coefficients.reduce((a, b) => a.add(b));
    return { group, written, total: writeMonomial({ coefficient, factors: group.factors }, write) };
  });
  const combined = parts.filter(({ written, total }) => written !== total);
  const kept = parts.map(({ total }) => total).filter((total) => !isZero(total));
  const totals = combined.map(({ total }) => total).filter((total) => kept.includes(total));
  const after = sum(kept);
  const changed = kept.length > 1 && totals.length > 0 ? totals : undefined;
  const buildSubstages = (): Stage[] => {
    const gathered = parts.map(({ written }) => written);
    const factored = parts.map(({ group: { terms, coefficients, factors }, written }) =>
      terms.length === 1
        ? written
        : product([sum(coefficients.map(write)), ...factors.map(writeFactor)]),
    );
    return [
      { after: sum(gathered.flatMap(termsOf)), reason: say.GATHER_LIKE_TERMS },
      {
        after: sum(factored),
        changed: factored.filter((term) => !gathered.includes(term)),
        reason: say.GROUP_COEFFICIENTS,
      },
      { after, changed, reason: say.ADD_COEFFICIENTS },
    ];
  };
  const reason = say.combineLikeTerms(combined.map(({ written, total }) => [written, total]));
  return { after, changed, reason, buildSubstages };
});

export const dropZero = rule("drop-zero", "sum", ({ terms }) => {
  if (!terms.some(isZero)) return undefined;
  return {
    after: sum(terms.filter((term) => !isZero(term)).map(plainlySigned)),
    reason: say.DROP_ZERO,
  };
});

export const addNegative = rule("add-negative", "sum", (node) => {
  const terms = node.terms.map((term) =>
    term.kind === "negation" && term.bracketed ? negation(term.operand) : term,
  );
  const changed = terms.filter((term) => !node.terms.includes(term));
  return changed.length > 0 ? { after: sum(terms), changed, reason: say.ADD_NEGATIVE } : undefined;
});
