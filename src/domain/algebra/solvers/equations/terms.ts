import type Fraction from "fraction.js";
import { MathError } from "../../errors";
import { multiplyCoefficients, UNIT } from "../../exact/polynomial";
import type { NumberWriter } from "../../exact/to-expression";
import { rationalOf } from "../../exact/value";
import { isZero } from "../../rules/read";
import { negation, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import { hasVariable } from "./sides";

/** coefficient · factors ÷ divisors, with the non-numeric parts kept as written. */
export interface TermParts {
  readonly coefficient: Fraction;
  readonly factors: readonly Expr[];
  readonly divisors: readonly Expr[];
}

function multiplyParts(left: TermParts, right: TermParts): TermParts {
  return {
    coefficient: multiplyCoefficients(left.coefficient, right.coefficient),
    factors: [...left.factors, ...right.factors],
    divisors: [...left.divisors, ...right.divisors],
  };
}

export function invertParts({ coefficient, factors, divisors }: TermParts): TermParts {
  if (coefficient.n === 0n) throw new MathError("undefined", "Dividing by zero is undefined.");
  return { coefficient: coefficient.inverse(), factors: divisors, divisors: factors };
}

export function getTermParts(term: Expr): TermParts {
  if (term.kind === "product") return term.factors.map(getTermParts).reduce(multiplyParts);
  if (term.kind === "quotient") {
    return multiplyParts(getTermParts(term.numerator), invertParts(getTermParts(term.denominator)));
  }
  if (term.kind === "negation") {
    const parts = getTermParts(term.operand);
    return { ...parts, coefficient: parts.coefficient.neg() };
  }
  const value = (term.kind === "number" || term.kind === "mixed") && rationalOf(term);
  return { coefficient: value || UNIT, factors: value ? [] : [term], divisors: [] };
}

function buildTermProduct(number: Expr, factors: readonly Expr[]): Expr {
  const inOrder = [...factors].sort((a, b) => Number(a.kind === "sum") - Number(b.kind === "sum"));
  const letters = factors.filter(({ kind }) => kind === "variable").map((factor) => print(factor));
  const style = new Set(letters).size < letters.length ? "dot" : "implicit";
  return product(print(number) === "1" ? inOrder : [number, ...inOrder], style);
}

export function writeTerm(parts: TermParts, writeNumber: NumberWriter): Expr {
  const { coefficient, factors, divisors } = parts;
  if (coefficient.s < 0n) {
    return negation(writeTerm({ ...parts, coefficient: coefficient.abs() }, writeNumber));
  }
  if (coefficient.n === 0n) return rational(0);
  if (divisors.length === 0) return buildTermProduct(writeNumber(coefficient), factors);
  const top = buildTermProduct(rational(coefficient.n), factors);
  return quotient(top, buildTermProduct(rational(coefficient.d), divisors));
}

/** A product as it is first written down: 5x, 5(x + 1) or 5 · 3. */
export function buildProduct(left: Expr, right: Expr): Expr {
  if (print(left) === "1") return right;
  if (print(right) === "1") return left;
  if (left.kind === "negation") return negation(buildProduct(left.operand, right));
  const isNumber = (factor: Expr): boolean => getTermParts(factor).factors.length === 0;
  const comesFirst = isNumber(right) || (left.kind === "sum" && right.kind !== "sum");
  if (comesFirst && !isNumber(left)) return buildProduct(right, left);
  if (right.kind !== "sum" && !(right.kind === "variable" && isNumber(left))) {
    return product([left, right], "dot");
  }
  return product([...(left.kind === "product" ? left.factors : [left]), right]);
}

/** The one factor of `term` that contains `unknown`: the x of 3x, or the |x − 1| of 2|x − 1|. */
export function getCore(term: Expr, unknown: string): Expr | undefined {
  const { factors, divisors } = getTermParts(term);
  const [core, another] = factors.filter((factor) => hasVariable(factor, unknown));
  return another || divisors.some((factor) => hasVariable(factor, unknown)) ? undefined : core;
}

export function getTermsWith(side: Expr, letter: string): Expr[] {
  return termsOf(side).filter((term) => hasVariable(term, letter));
}

export function getNonzeroTerms(side: Expr): Expr[] {
  return termsOf(side).filter((term) => !isZero(term));
}

function getFactorsKey(factors: readonly Expr[]): string {
  return factors.length === 0
    ? ""
    : factors
        .map((factor) => print(factor))
        .sort()
        .join();
}

function getLikeTermKey({ factors, divisors }: TermParts): string {
  return `${getFactorsKey(factors)}/${getFactorsKey(divisors)}`;
}

/** Adds a term to its like term in a side, or else at the end. */
export function addTerm(side: Expr, term: Expr, writeNumber: NumberWriter): Expr {
  const added = getTermParts(term);
  const terms = getNonzeroTerms(side);
  const key = getLikeTermKey(added);
  const like = terms.find((item) => getLikeTermKey(getTermParts(item)) === key);
  if (!like) return sum([...terms, term]);
  const coefficient = getTermParts(like).coefficient.add(added.coefficient);
  const total = coefficient.n === 0n ? [] : [writeTerm({ ...added, coefficient }, writeNumber)];
  return sum(terms.flatMap((item) => (item === like ? total : [item])));
}
