import Fraction from "fraction.js";
import { gcd, lcm } from "../../exact/integers";
import {
  asRational,
  equals,
  fromTerms,
  scale,
  symbolsOf,
  termDegree,
  type Polynomial,
  type Term,
} from "../../exact/polynomial";
import { isOpaqueSymbol } from "../../exact/powers";
import { ratioAsPolynomial, ratioAsRational, type Ratio } from "../../exact/ratio";
import { isSurd } from "../../exact/surds";
import { polynomialToExpr, termToExpr, type NumberWriter } from "../../exact/to-expression";
import { negation, quotient, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { createUnsupportedError } from "../step-writer";

/** Numbers are in standard order, as in −1 + √5. Letters keep theirs, a positive term first. */
function writePolynomial(polynomial: Polynomial, writeNumber?: NumberWriter): Expr {
  if (isSurd(polynomial)) return polynomialToExpr(polynomial, writeNumber);
  const terms = [...polynomial.values()].sort((a, b) => Number(b.coefficient.s - a.coefficient.s));
  return sum(terms.map((term) => termToExpr(term, writeNumber)));
}

/** One fraction with whole coefficients, no factor common to every term, and no minus below. */
function writeSingleFraction({ top, bottom }: Ratio): Expr {
  const terms = [...top.values(), ...bottom.values()];
  const isNegative = [...bottom.values()].every(({ coefficient }) => coefficient.s < 0n);
  const multiplier = new Fraction(
    terms.map(({ coefficient }) => coefficient.d).reduce(lcm),
    terms.map(({ coefficient }) => coefficient.n).reduce(gcd),
  ).mul(isNegative ? -1 : 1);
  const getSharedDegree = (name: string): number =>
    Math.min(...terms.map((term) => termDegree(term, name)));
  const cancelTerm = (term: Term): Term => ({
    ...term,
    coefficient: term.coefficient.mul(multiplier),
    powers: term.powers
      .map(([name, exponent]) => [name, exponent - getSharedDegree(name)] as const)
      .filter(([, exponent]) => exponent > 0),
  });
  const writtenTop = writePolynomial(fromTerms([...top.values()].map(cancelTerm)));
  const denominator = fromTerms([...bottom.values()].map(cancelTerm));
  if (asRational(denominator)?.equals(1)) return writtenTop;
  const writtenBottom = writePolynomial(denominator);
  return writtenTop.kind === "negation"
    ? negation(quotient(writtenTop.operand, writtenBottom))
    : quotient(writtenTop, writtenBottom);
}

/** The number that the top is a multiple of the bottom by, as in (2a + 2b)/(a + b). */
function getConstantRatio({ top, bottom }: Ratio): Fraction | undefined {
  const [[key, { coefficient }] = ["", { coefficient: 1 }]] = bottom;
  const multiple = (top.get(key)?.coefficient ?? new Fraction(0)).div(coefficient);
  return equals(top, scale(bottom, multiple)) ? multiple : undefined;
}

/** An exact value as the side of a solved equation: 7/3, (1 + √5)/2, −2x + 5 or (P − 2W)/2. */
export function writeValue(value: Ratio, writeNumber: NumberWriter): Expr {
  const number = ratioAsRational(value) ?? getConstantRatio(value);
  if (number) return writeNumber(number);
  const symbols = [...symbolsOf(value.top), ...symbolsOf(value.bottom)];
  if (symbols.some(isOpaqueSymbol)) throw createUnsupportedError();
  const polynomial = ratioAsPolynomial(value);
  if (polynomial && symbols.join() === "x") return polynomialToExpr(polynomial, writeNumber);
  if (polynomial && symbols.join() === "y") return writePolynomial(polynomial, writeNumber);
  return writeSingleFraction(value);
}
