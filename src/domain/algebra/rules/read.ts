import Fraction from "fraction.js";
import { exactRoot } from "../exact/integers";
import type { NumberWriter } from "../exact/to-expression";
import { decimal, negation, rational } from "../syntax/build";
import type { Expr, MathNode, Quotient } from "../syntax/nodes";
import { someNode } from "../syntax/traverse";

/* Rules read numbers as they are written. Nothing here works anything out. */

export function isNegated(expr: Expr): boolean {
  return expr.kind === "negation";
}

export function unsigned(expr: Expr): Expr {
  return expr.kind === "negation" ? expr.operand : expr;
}

export function isZero(expr: Expr): boolean {
  const magnitude = unsigned(expr);
  return magnitude.kind === "number" && magnitude.value.n === 0n;
}

export function isOne(expr: Expr): boolean {
  return expr.kind === "number" && expr.value.n === expr.value.d;
}

export function opposite(expr: Expr): Expr {
  return isNegated(expr) || isZero(expr) ? unsigned(expr) : negation(expr);
}

/** `expr`, or its opposite when `term` has a minus sign in front. */
export function signedLike(term: Expr, expr: Expr): Expr {
  return isNegated(term) ? opposite(expr) : expr;
}

/** A term that shows as added even when it is negative: 5 + (−2). */
export function addedTerm(expr: Expr): Expr {
  return expr.kind === "negation" ? { ...expr, bracketed: true } : expr;
}

/** The value of a whole number or a decimal, with at most one minus sign. */
export function decimalIn(expr: Expr): Fraction | undefined {
  const size = unsigned(expr);
  if (size.kind !== "number") return undefined;
  return isNegated(expr) ? size.value.neg() : size.value;
}

/** The value of a number written with neither a sign nor a decimal point. */
export function wholeIn(expr: Expr): bigint | undefined {
  return expr.kind === "number" && expr.places === 0 ? expr.value.n : undefined;
}

export function isFraction(expr: Expr): expr is Quotient & { readonly style: "bar" } {
  return expr.kind === "quotient" && expr.style === "bar";
}

/** The value of a whole number, a decimal or a plain fraction, with at most one minus sign. */
export function numberIn(expr: Expr): Fraction | undefined {
  const size = unsigned(expr);
  if (!isFraction(size)) return decimalIn(expr);
  const top = wholeIn(size.numerator);
  const bottom = wholeIn(size.denominator);
  if (top === undefined || !bottom) return undefined;
  return new Fraction(isNegated(expr) ? -top : top, bottom);
}

/** What `read` makes of every item, unless there is one that it cannot read. */
export function readAll<Item, Value>(
  items: readonly Item[],
  read: (item: Item) => Value | undefined,
): Value[] | undefined {
  const values: Value[] = [];
  for (const item of items) {
    const value = read(item);
    if (value === undefined) return undefined;
    values.push(value);
  }
  return values;
}

function isDecimal(node: MathNode): boolean {
  return node.kind === "number" && node.places > 0;
}

export function hasDecimal(expr: Expr): boolean {
  return someNode(expr, isDecimal);
}

export function contains(expr: Expr, kind: Expr["kind"]): boolean {
  return someNode(expr, (part) => part.kind === kind);
}

/** Work on decimals is written in decimals, and any other work in fractions. */
export function writerFor(expr: Expr): NumberWriter {
  return hasDecimal(expr) ? decimal : rational;
}

/** The root of a number that is not negative, when that root is rational. */
export function rationalRoot(value: Fraction, index: number): Fraction | undefined {
  const top = exactRoot(value.s * value.n, index);
  const bottom = exactRoot(value.d, index);
  return top === undefined || bottom === undefined ? undefined : new Fraction(top, bottom);
}
