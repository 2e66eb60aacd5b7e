import { leadingCommonFactor } from "../../exact/division";
import { fingerprint, termDegree, UNIT, type Term } from "../../exact/polynomial";
import { termToExpr } from "../../exact/to-expression";
import { polynomialOf, valueOf } from "../../exact/value";
import { memoizeByIdentity } from "../../memoize";
import { earlyRule, type Rewrite, type Rule } from "../../steps/rule";
import { sum, variable } from "../../syntax/build";
import type { Expr, Sum } from "../../syntax/nodes";
import { mapChildren, substitute } from "../../syntax/traverse";
import { contains, rationalRoot, readAll, writerFor } from "../read";

/**
 * The terms of a sum in their written order, like ones still apart. A sum in parentheses counts as
 * one letter, so (x − 5)² + 6(x − 5) + 8 is a trinomial like any other.
 */
export interface WrittenSum {
  readonly node: Sum;
  readonly terms: readonly Term[];
  /** True for a linear sum with no common factor, on which no factoring rule needs to be tried. */
  readonly isIrreducible: boolean;
  /** Writes terms as a sum, with the parentheses back in place of their letters. */
  readonly write: (...terms: Term[]) => Expr;
}

function parseTerm(expr: Expr): Term | undefined {
  const [term, otherTerm] = polynomialOf(expr)?.values() ?? [];
  return otherTerm ? undefined : term;
}

function isPrimitiveLinear(terms: readonly Term[]): boolean {
  if (terms.some((term) => termDegree(term) > 1)) return false;
  const { coefficient, powers } = leadingCommonFactor(terms);
  return powers.length === 0 && coefficient.equals(UNIT);
}

function parseSum(node: Sum): WrittenSum | undefined {
  const groups = new Map<string, Expr>();
  const replaceGroups = (expr: Expr): Expr => {
    if (expr.kind !== "sum") return mapChildren(expr, replaceGroups);
    // The tilde sorts after the letters, so a group is written last in its term.
    const name = `~${fingerprint(valueOf(expr).top)}`;
    if (!groups.has(name)) groups.set(name, expr);
    return variable(name);
  };
  const terms = readAll(node.terms, (term) =>
    parseTerm(contains(term, "sum") ? replaceGroups(term) : term),
  );
  const writeNumber = writerFor(node);
  const write = (...parts: Term[]): Expr => {
    const written = sum(parts.map((part) => termToExpr(part, writeNumber)));
    return groups.size > 0 ? substitute(written, groups) : written;
  };
  return terms && { node, terms, write, isIrreducible: isPrimitiveLinear(terms) };
}

/** Every method is tried on the same sum, which is read once for all of them. */
export const readSum = memoizeByIdentity(parseSum);

/** Early, so that a repeated group is seen before it is itself factored. */
export function createFactoringRule(
  name: string,
  apply: (written: WrittenSum) => Rewrite | undefined,
): Rule {
  return earlyRule(name, "sum", (node) => {
    const written = readSum(node);
    return written && !written.isIrreducible ? apply(written) : undefined;
  });
}

export function scaleTerm(term: Term, factor: bigint): Term {
  return { ...term, coefficient: term.coefficient.mul(factor) };
}

export function getAbsoluteTerm(term: Term): Term {
  return scaleTerm(term, term.coefficient.s);
}

/** The term whose square or cube this positive term is, if there is one. */
export function getTermRoot(term: Term, index: 2 | 3): Term | undefined {
  if (term.powers.some(([, exponent]) => exponent % index !== 0)) return undefined;
  const coefficient = rationalRoot(term.coefficient, index);
  const powers = term.powers.map(([name, exponent]) => [name, exponent / index] as const);
  return coefficient && { ...term, coefficient, powers };
}
