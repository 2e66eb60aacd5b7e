import type Fraction from "fraction.js";
import { rationalOf } from "../../exact/value";
import type { Expr } from "../../syntax/nodes";

export interface Pattern {
  readonly kind: "arithmetic" | "geometric";
  readonly first: Fraction;
  /** The common difference or the common ratio. */
  readonly change: Fraction;
}

/** The term at the 1-based `position`. */
export function getTerm({ kind, first, change }: Pattern, position: number): Fraction {
  const offset = position - 1;
  return kind === "arithmetic" ? first.add(change.mul(offset)) : first.mul(change.pow(offset));
}

/** The pattern that every listed term follows. At least three terms are required. */
export function findPattern(terms: readonly Expr[]): Pattern | undefined {
  const values = terms.flatMap((term) => rationalOf(term) ?? []);
  const [first, second, third] = values;
  if (!first || !second || !third || values.length < terms.length) return undefined;
  const candidates: Pattern[] = [{ kind: "arithmetic", first, change: second.sub(first) }];
  if (first.n !== 0n && second.n !== 0n) {
    candidates.push({ kind: "geometric", first, change: second.div(first) });
  }
  return candidates.find((pattern) =>
    values.every((value, index) => value.equals(getTerm(pattern, index + 1))),
  );
}
