import type Fraction from "fraction.js";
import { rationalOf } from "../../exact/value";
import type { Expr } from "../../syntax/nodes";

export interface Pattern {
  readonly kind: "arithmetic" | "geometric";
  readonly first: Fraction;
  /** The common difference or the common ratio. */
  readonly change: Fraction;
}

export function termAfter(term: Fraction, { kind, change }: Pattern): Fraction {
  return kind === "arithmetic" ? term.add(change) : term.mul(change);
}

/** The pattern that every listed term follows. It takes three terms to show one. */
export function patternOf(terms: readonly Expr[]): Pattern | undefined {
  const values = terms.flatMap((term) => rationalOf(term) ?? []);
  const [first, second, third] = values;
  if (!first || !second || !third || values.length < terms.length) return undefined;
  const candidates: Pattern[] = [{ kind: "arithmetic", first, change: second.sub(first) }];
  if (first.n !== 0n && second.n !== 0n) {
    candidates.push({ kind: "geometric", first, change: second.div(first) });
  }
  return candidates.find((pattern) =>
    values.every((value, at) => values[at + 1]?.equals(termAfter(value, pattern)) ?? true),
  );
}
