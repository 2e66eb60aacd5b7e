import Fraction from "fraction.js";
import type { NumberWriter } from "../../exact/to-expression";
import { rationalOf } from "../../exact/value";
import { negation, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import { mentions } from "./sides";

/** A term as its number and its other factors, which stay as the student wrote them. */
export interface TermParts {
  readonly coefficient: Fraction;
  readonly above: readonly Expr[];
  readonly below: readonly Expr[];
}

function multiplyParts(left: TermParts, right: TermParts): TermParts {
  return {
    coefficient: left.coefficient.mul(right.coefficient),
    above: [...left.above, ...right.above],
    below: [...left.below, ...right.below],
  };
}

export function inverted({ coefficient, above, below }: TermParts): TermParts {
  return { coefficient: coefficient.inverse(), above: below, below: above };
}

export function partsOf(term: Expr): TermParts {
  if (term.kind === "product") return term.factors.map(partsOf).reduce(multiplyParts);
  if (term.kind === "quotient") {
    return multiplyParts(partsOf(term.numerator), inverted(partsOf(term.denominator)));
  }
  if (term.kind === "negation") {
    const parts = partsOf(term.operand);
    return { ...parts, coefficient: parts.coefficient.neg() };
  }
  const value = (term.kind === "number" || term.kind === "mixed") && rationalOf(term);
  return { coefficient: value || new Fraction(1), above: value ? [] : [term], below: [] };
}

function productOf(number: Expr, factors: readonly Expr[]): Expr {
  const inOrder = [...factors].sort((a, b) => Number(a.kind === "sum") - Number(b.kind === "sum"));
  const letters = factors.filter(({ kind }) => kind === "variable").map((factor) => print(factor));
  const style = new Set(letters).size < letters.length ? "dot" : "implicit";
  return product(print(number) === "1" ? inOrder : [number, ...inOrder], style);
}

export function writeTerm(parts: TermParts, writeNumber: NumberWriter): Expr {
  const { coefficient, above, below } = parts;
  if (coefficient.s < 0n) {
    return negation(writeTerm({ ...parts, coefficient: coefficient.abs() }, writeNumber));
  }
  if (coefficient.n === 0n) return rational(0);
  if (below.length === 0) return productOf(writeNumber(coefficient), above);
  const top = productOf(rational(coefficient.n), above);
  return quotient(top, productOf(rational(coefficient.d), below));
}

export function opposite(term: Expr): Expr {
  return term.kind === "negation" ? term.operand : negation(term);
}

/** A product as it is first written down: 5x, 5(x + 1) or 5 · 3. */
export function times(left: Expr, right: Expr): Expr {
  if (print(left) === "1") return right;
  if (print(right) === "1") return left;
  if (left.kind === "negation") return negation(times(left.operand, right));
  const isNumber = (factor: Expr): boolean => partsOf(factor).above.length === 0;
  const comesFirst = isNumber(right) || (left.kind === "sum" && right.kind !== "sum");
  if (comesFirst && !isNumber(left)) return times(right, left);
  if (right.kind !== "sum" && !(right.kind === "variable" && isNumber(left))) {
    return product([left, right], "dot");
  }
  return product([...(left.kind === "product" ? left.factors : [left]), right]);
}

/** The one factor of a term that holds the unknown: the x of 3x, or the |x − 1| of 2|x − 1|. */
export function coreOf(term: Expr, unknown: string): Expr | undefined {
  const { above, below } = partsOf(term);
  const [core, another] = above.filter((factor) => mentions(factor, unknown));
  return another || below.some((factor) => mentions(factor, unknown)) ? undefined : core;
}

export function termsWith(side: Expr, letter: string): Expr[] {
  return termsOf(side).filter((term) => mentions(term, letter));
}

/** The terms of a side, of which 0 has none. */
export function nonzeroTerms(side: Expr): Expr[] {
  return termsOf(side).filter((term) => term.kind !== "number" || term.value.n !== 0n);
}

function likenessOf({ above, below }: TermParts): string {
  return [above, below].map((factors) => factors.map((factor) => print(factor)).sort()).join("/");
}

/** Adds a term to its like term in a side, or else at the end. */
export function addTerm(side: Expr, term: Expr, writeNumber: NumberWriter): Expr {
  const added = partsOf(term);
  const terms = nonzeroTerms(side);
  const like = terms.find((own) => likenessOf(partsOf(own)) === likenessOf(added));
  if (!like) return sum([...terms, term]);
  const coefficient = partsOf(like).coefficient.add(added.coefficient);
  const total = coefficient.n === 0n ? [] : [writeTerm({ ...added, coefficient }, writeNumber)];
  return sum(terms.flatMap((own) => (own === like ? total : [own])));
}
