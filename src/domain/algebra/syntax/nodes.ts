import type Fraction from "fraction.js";

/**
 * The immutable trees that checking, solving, drawing and speech all share. Brackets are not
 * nodes: nesting implies them, and `brackets.ts` says where they show.
 */
export type Expr =
  | NumberNode
  | MixedNumber
  | Percent
  | Variable
  | Negation
  | PlusMinus
  | Sum
  | Product
  | Quotient
  | Power
  | Root
  | Absolute
  | Call;

/** A whole number or a terminating decimal. Never negative: −3 is a negation of 3. */
export interface NumberNode {
  readonly kind: "number";
  readonly value: Fraction;
  /** Digits to show after the point, so that 2.50 keeps its zero. */
  readonly places: number;
}

export interface MixedNumber {
  readonly kind: "mixed";
  readonly whole: bigint;
  readonly numerator: bigint;
  readonly denominator: bigint;
}

export interface Percent {
  readonly kind: "percent";
  readonly operand: Expr;
}

/** One letter, or π. A subscript is part of the name: `a_1`, `a_n`, `a_(n-1)`. */
export interface Variable {
  readonly kind: "variable";
  readonly name: string;
}

/** After the first term of a sum this is a subtraction, unless `bracketed`: 3 + (−5). */
export interface Negation {
  readonly kind: "negation";
  readonly operand: Expr;
  readonly bracketed?: true;
}

export interface PlusMinus {
  readonly kind: "plusMinus";
  readonly operand: Expr;
}

export interface Sum {
  readonly kind: "sum";
  readonly terms: readonly Expr[];
}

/** How a product is written: 2x, 2 · x or 2 × x. */
export type ProductStyle = "implicit" | "dot" | "cross";

export interface Product {
  readonly kind: "product";
  readonly factors: readonly Expr[];
  readonly style: ProductStyle;
}

export interface Quotient {
  readonly kind: "quotient";
  readonly numerator: Expr;
  readonly denominator: Expr;
  /** A stacked fraction, or the ÷ sign. */
  readonly style: "bar" | "obelus";
}

export interface Power {
  readonly kind: "power";
  readonly base: Expr;
  readonly exponent: Expr;
}

export interface Root {
  readonly kind: "root";
  readonly radicand: Expr;
  readonly index: 2 | 3 | 4;
}

export interface Absolute {
  readonly kind: "absolute";
  readonly operand: Expr;
}

/** Function notation: f(x), g(−2). */
export interface Call {
  readonly kind: "call";
  readonly name: string;
  readonly argument: Expr;
}

export type Comparator = "=" | "<" | "<=" | ">" | ">=" | "!=";

/** An equation or inequality. A chain such as 1 < x ≤ 3 has three sides and two comparators. */
export interface Relation {
  readonly kind: "relation";
  readonly sides: readonly [Expr, Expr, ...Expr[]];
  readonly comparators: readonly [Comparator, ...Comparator[]];
}

/** Values in round brackets, as in the point (2, 3). */
export interface Tuple {
  readonly kind: "tuple";
  readonly items: readonly Expr[];
}

export type Joiner = "," | "and" | "or";

export interface List {
  readonly kind: "list";
  readonly items: readonly MathNode[];
  readonly joiner: Joiner;
}

export type Phrase =
  | "no solution"
  | "all real numbers"
  | "infinitely many solutions"
  | "undefined"
  | "prime"
  | "not a real number"
  | "yes"
  | "no";

/** An answer that is given in words. */
export interface PhraseNode {
  readonly kind: "phrase";
  readonly phrase: Phrase;
}

export type MathNode = Expr | Relation | Tuple | List | PhraseNode;

export function isExpr(node: MathNode): node is Expr {
  const { kind } = node;
  return kind !== "relation" && kind !== "tuple" && kind !== "list" && kind !== "phrase";
}
