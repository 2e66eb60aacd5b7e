import Fraction from "fraction.js";
import { decimal, negation, product, rational, sum } from "../../domain/algebra/syntax/build";
import type { Expr, Product, Sum } from "../../domain/algebra/syntax/nodes";
import { parse } from "../../domain/algebra/syntax/parse";
import { print } from "../../domain/algebra/syntax/print";
import { mapChildren, mapExpressions } from "../../domain/algebra/syntax/traverse";
import type { Markup } from "../../domain/typeset/markup";

/** A number is written as a whole number or a decimal, and a `Fraction` as a reduced fraction. */
export type Amount = number | Fraction;

/** A string is math in the parser's syntax. */
export type MathPart = Amount | string;

/** The amounts of a formula, by the names of the variables that hold their places. */
type Slots = ReadonlyMap<string, Expr>;

/** Enough for any answer, and few enough to drop the noise in 0.1 + 0.2. */
const DECIMAL_PLACES = 9;

export function fraction(numerator: number, denominator: number): Fraction {
  return new Fraction(numerator, denominator);
}

function amountToExpr(amount: Amount): Expr {
  return typeof amount === "number"
    ? decimal(new Fraction(amount.toFixed(DECIMAL_PLACES)))
    : rational(amount);
}

export function written(part: MathPart): string {
  return typeof part === "string" ? part : print(amountToExpr(part));
}

/** An amount that `math` leaves as it is, in parentheses when negative: 5 − (−3), 7 − 0. */
export function bracketed(amount: Amount): string {
  return amount.valueOf() < 0 ? `(${written(amount)})` : written(amount);
}

/** `coefficient` times a substituted `operand`: "3(x+1)", "-(x+1)", "(1/2)(4)". */
export function formatProduct(coefficient: Amount, operand: MathPart): string {
  return math`${coefficient}u`.replace("u", `(${written(operand)})`);
}

/**
 * Writes math the way a textbook would, whatever amounts are put into it. With 1, −3 and 0,
 * math`${a}x^2 + ${b}x + ${c}` is "x^2-3x". Strings are put in as they are.
 */
export function math(text: TemplateStringsArray, ...parts: readonly MathPart[]): string {
  const slots = new Map<string, Expr>();
  const places = parts.map((part, index) => {
    if (typeof part === "string") return part;
    slots.set(`Z_${index}`, amountToExpr(part));
    return ` Z_${index} `;
  });
  const skeleton = parse(String.raw(text, ...places));
  return print(mapExpressions(skeleton, (expr) => fill(expr, slots)));
}

/** The same as `math`, as a formula to put in prose. */
export function inline(text: TemplateStringsArray, ...parts: readonly MathPart[]): Markup {
  return `$${math(text, ...parts)}$`;
}

/** Coefficients run from the highest power down: [2, 0, −1] is "2x^2-1". */
export function polynomial(coefficients: readonly Amount[], letter = "x"): string {
  const terms = coefficients.map((coefficient, index) => {
    const exponent = coefficients.length - 1 - index;
    return exponent === 0 ? written(coefficient) : math`${coefficient}${letter}^${exponent}`;
  });
  return sumOf(terms);
}

/** Joins terms that carry their own signs, leaving out zeros. */
export function sumOf(terms: readonly MathPart[]): string {
  const shown = terms.map(written).filter((term) => term !== "0");
  return shown.join("+").replace(/\+-/g, "-") || "0";
}

function isNumber(expr: Expr, value: number): boolean {
  return expr.kind === "number" && expr.value.equals(value);
}

function slotAt(expr: Expr | undefined, slots: Slots): Expr | undefined {
  return expr?.kind === "variable" ? slots.get(expr.name) : undefined;
}

/** The amount that a term is, or that it has as its coefficient. */
function leadingSlot(term: Expr, slots: Slots): Expr | undefined {
  if (term.kind === "negation") return leadingSlot(term.operand, slots);
  const hasCoefficient = term.kind === "product" && term.style === "implicit";
  return slotAt(hasCoefficient ? term.factors[0] : term, slots);
}

function fill(expr: Expr, slots: Slots): Expr {
  const amount = leadingSlot(expr, slots);
  if (amount && expr.kind === "variable") return amount;
  if (amount && expr.kind === "product") return fillTerm(amount, expr, slots);
  if (amount && expr.kind === "negation") {
    const operand = fill(expr.operand, slots);
    if (operand.kind === "negation") return operand.operand;
    return isNumber(operand, 0) ? operand : { ...expr, operand };
  }
  if (expr.kind === "sum") return fillSum(expr, slots);
  if (expr.kind === "power") {
    const exponent = slotAt(expr.exponent, slots);
    if (exponent && isNumber(exponent, 1)) return fill(expr.base, slots);
  }
  return mapChildren(expr, (child) => fill(child, slots));
}

function fillTerm(coefficient: Expr, term: Product, slots: Slots): Expr {
  if (coefficient.kind === "negation") return negation(fillTerm(coefficient.operand, term, slots));
  if (isNumber(coefficient, 0)) return coefficient;
  const rest = term.factors.slice(1).map((factor) => fill(factor, slots));
  // In 1(5) the 1 stays, since that line shows a substitution.
  const isUnwritten = isNumber(coefficient, 1) && !slotAt(term.factors[1], slots);
  return product(isUnwritten ? rest : [coefficient, ...rest]);
}

function fillSum({ terms }: Sum, slots: Slots): Expr {
  const shown = terms.filter((term) => {
    const amount = leadingSlot(term, slots);
    return !amount || !isNumber(amount, 0);
  });
  return sum(shown.map((term) => fill(term, slots)));
}
