import Fraction from "fraction.js";
import { decimalPlaces } from "../exact/integers";
import type {
  Absolute,
  Comparator,
  Expr,
  Joiner,
  MathNode,
  Negation,
  Phrase,
  PhraseNode,
  PlusMinus,
  Power,
  ProductStyle,
  Quotient,
  Relation,
  Root,
  Tuple,
  Variable,
} from "./nodes";

/** A whole number or a reduced fraction, with its sign in front. */
export function rational(amount: Fraction | bigint | number): Expr {
  const value = typeof amount === "object" ? amount : new Fraction(amount);
  if (value.s < 0n) return negation(rational(value.abs()));
  if (value.d === 1n) return { kind: "number", value, places: 0 };
  return quotient(rational(value.n), rational(value.d));
}

/** A decimal where the value has one that ends, and otherwise a fraction. */
export function decimal(value: Fraction): Expr {
  if (value.s < 0n) return negation(decimal(value.abs()));
  const places = decimalPlaces(value.d);
  return places === undefined ? rational(value) : { kind: "number", value, places };
}

export function variable(name: string): Variable {
  return { kind: "variable", name };
}

export function negation(operand: Expr): Negation {
  return { kind: "negation", operand };
}

export function plusMinus(operand: Expr): PlusMinus {
  return { kind: "plusMinus", operand };
}

/** One term stands for itself, and no terms make 0. */
export function sum(terms: readonly Expr[]): Expr {
  return terms.length > 1 ? { kind: "sum", terms } : (terms[0] ?? rational(0));
}

/** One factor stands for itself, and no factors make 1. */
export function product(factors: readonly Expr[], style: ProductStyle = "implicit"): Expr {
  return factors.length > 1 ? { kind: "product", factors, style } : (factors[0] ?? rational(1));
}

export function quotient(
  numerator: Expr,
  denominator: Expr,
  style: Quotient["style"] = "bar",
): Quotient {
  return { kind: "quotient", numerator, denominator, style };
}

export function power(base: Expr, exponent: Expr): Power {
  return { kind: "power", base, exponent };
}

export function root(radicand: Expr, index: Root["index"] = 2): Root {
  return { kind: "root", radicand, index };
}

export function absolute(operand: Expr): Absolute {
  return { kind: "absolute", operand };
}

export function relation(left: Expr, comparator: Comparator, right: Expr): Relation {
  return { kind: "relation", sides: [left, right], comparators: [comparator] };
}

export function equation(left: Expr, right: Expr): Relation {
  return relation(left, "=", right);
}

export function tuple(items: readonly Expr[]): Tuple {
  return { kind: "tuple", items };
}

/** One item stands for itself. */
export function list(items: readonly MathNode[], joiner: Joiner): MathNode {
  return items.length === 1 && items[0] ? items[0] : { kind: "list", items, joiner };
}

export function phrase(words: Phrase): PhraseNode {
  return { kind: "phrase", phrase: words };
}
