import { MathError } from "../algebra/errors";
import type { Expr, MathNode, Relation } from "../algebra/syntax/nodes";
import type { Markup } from "../typeset/markup";

/** A quantity that the problem mentions, and the expression that represents it. */
export interface Quantity {
  readonly symbol: Expr;
  readonly meaning: Markup;
  readonly unitSuffix?: string;
}

/** An equation and the source text that it translates. */
export interface Constraint {
  readonly sourceText: string;
  readonly equation: Relation;
  /** True for a formula that the text does not state; `sourceText` then describes the formula. */
  readonly isImplicit?: boolean;
}

/** The values that the quantities may take: lengths are positive, for example. */
export type ValueDomain = "any" | "positive" | "integer" | "even" | "odd";

/** A word problem translated to equations. */
export interface WordProblem {
  readonly quantities: readonly Quantity[];
  readonly constraints: readonly Constraint[];
  readonly targets: readonly Quantity[];
  readonly domain: ValueDomain;
  /** Inequalities that a solution has to satisfy. */
  readonly conditions?: readonly MathNode[];
  /** Set when the text asks for a rounded answer. */
  readonly decimalPlaces?: number;
}

export function createUnsupportedError(): MathError {
  return new MathError("unsupported", "I'm not sure how to turn that story into an equation.");
}
