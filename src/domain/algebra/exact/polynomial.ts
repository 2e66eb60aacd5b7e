import Fraction from "fraction.js";
import { LIMITS, tooLarge } from "../limits";
import { gcd } from "./integers";

/** Symbols with their positive whole exponents, sorted by symbol. */
export type Powers = readonly (readonly [symbol: string, exponent: number])[];

/** coefficient · √radicand · powers, where the radicand is square-free and 1 means no root. */
export interface Term {
  readonly coefficient: Fraction;
  readonly radicand: bigint;
  readonly powers: Powers;
}

/** Unlike terms by `likeKey`. None is zero, so equal values hold equal terms. */
export type Polynomial = ReadonlyMap<string, Term>;

const LARGEST_NUMBER = BigInt(`1${"0".repeat(LIMITS.digits)}`);
export const UNIT = new Fraction(1);

export const ZERO: Polynomial = new Map();
export const ONE: Polynomial = constant(UNIT);

/** Like terms share this key. A plain number's is empty. */
export function likeKey({ radicand, powers }: Term): string {
  let key = radicand === 1n ? "" : `√${radicand} `;
  for (const [name, exponent] of powers) key += `${name}^${exponent} `;
  return key;
}

function addTerm(terms: Map<string, Term>, term: Term, key = likeKey(term)): void {
  const like = terms.get(key);
  const coefficient = like ? like.coefficient.add(term.coefficient) : term.coefficient;
  if (coefficient.n === 0n) terms.delete(key);
  else terms.set(key, like ? { ...term, coefficient } : term);
  const isTooLong = coefficient.n > LARGEST_NUMBER || coefficient.d > LARGEST_NUMBER;
  if (isTooLong || terms.size > LIMITS.terms) throw tooLarge();
}

export function fromTerms(terms: Iterable<Term>): Polynomial {
  const combined = new Map<string, Term>();
  for (const term of terms) addTerm(combined, term);
  return combined;
}

export function constant(coefficient: Fraction, radicand = 1n): Polynomial {
  return fromTerms([{ coefficient, radicand, powers: [] }]);
}

export function symbol(name: string): Polynomial {
  return fromTerms([{ coefficient: UNIT, radicand: 1n, powers: [[name, 1]] }]);
}

export function add(left: Polynomial, right: Polynomial): Polynomial {
  const total = new Map(left);
  for (const [key, term] of right) addTerm(total, term, key);
  return total;
}

export function scale(polynomial: Polynomial, factor: Fraction | number): Polynomial {
  const scaled = new Map<string, Term>();
  for (const [key, term] of polynomial) {
    addTerm(scaled, { ...term, coefficient: term.coefficient.mul(factor) }, key);
  }
  return scaled;
}

export function negatePolynomial(polynomial: Polynomial): Polynomial {
  const negated = new Map<string, Term>();
  polynomial.forEach((term, key) =>
    negated.set(key, { ...term, coefficient: term.coefficient.neg() }),
  );
  return negated;
}

export function subtract(left: Polynomial, right: Polynomial): Polynomial {
  return add(left, negatePolynomial(right));
}

/** Skips the arithmetic for `UNIT`, which is the coefficient of every bare variable. */
export function multiplyCoefficients(left: Fraction, right: Fraction): Fraction {
  if (left === UNIT) return right;
  return right === UNIT ? left : left.mul(right);
}

function multiplyPowers(left: Powers, right: Powers): Powers {
  if (left.length === 0) return right;
  if (right.length === 0) return left;
  const exponents = new Map(left);
  for (const [name, exponent] of right) {
    const total = exponent + (exponents.get(name) ?? 0);
    if (total > LIMITS.exponent) throw tooLarge();
    exponents.set(name, total);
  }
  return [...exponents].sort(([a], [b]) => (a < b ? -1 : 1));
}

export function multiplyTerms(left: Term, right: Term): Term {
  const coefficient = multiplyCoefficients(left.coefficient, right.coefficient);
  const powers = multiplyPowers(left.powers, right.powers);
  if (right.radicand === 1n) return { coefficient, radicand: left.radicand, powers };
  const shared = gcd(left.radicand, right.radicand);
  return {
    coefficient: coefficient.mul(shared),
    radicand: (left.radicand / shared) * (right.radicand / shared),
    powers,
  };
}

export function multiply(left: Polynomial, right: Polynomial): Polynomial {
  if (left === ONE) return right;
  if (right === ONE) return left;
  const result = new Map<string, Term>();
  for (const a of left.values())
    for (const b of right.values()) addTerm(result, multiplyTerms(a, b));
  return result;
}

export function raise(base: Polynomial, exponent: number): Polynomial {
  if (exponent > LIMITS.exponent) throw tooLarge();
  if (exponent === 0) return ONE;
  const half = raise(base, Math.floor(exponent / 2));
  return multiply(multiply(half, half), exponent % 2 === 0 ? ONE : base);
}

export function equals(left: Polynomial, right: Polynomial): boolean {
  if (left === right) return true;
  if (left.size !== right.size) return false;
  for (const [key, { coefficient }] of left) {
    if (!right.get(key)?.coefficient.equals(coefficient)) return false;
  }
  return true;
}

/** The polynomial's value when it is a rational number. */
export function asRational(polynomial: Polynomial): Fraction | undefined {
  if (polynomial.size === 0) return new Fraction(0);
  return polynomial.size === 1 ? polynomial.get("")?.coefficient : undefined;
}

export function symbolsOf(polynomial: Polynomial): string[] {
  const names = new Set<string>();
  for (const { powers } of polynomial.values()) for (const [name] of powers) names.add(name);
  return [...names].sort();
}

/** The degree of a term in one symbol, or in all of them together. */
export function termDegree({ powers }: Term, name?: string): number {
  return powers.reduce(
    (total, [own, exponent]) => total + (!name || own === name ? exponent : 0),
    0,
  );
}

export function degree(polynomial: Polynomial, name?: string): number {
  return Math.max(0, ...[...polynomial.values()].map((term) => termDegree(term, name)));
}

/** What multiplies `name` to the given power: in 3xy + x + 2 the coefficient of x¹ is 3y + 1. */
export function coefficientOf(polynomial: Polynomial, name: string, exponent: number): Polynomial {
  return fromTerms(
    [...polynomial.values()]
      .filter((term) => termDegree(term, name) === exponent)
      .map((term) => ({ ...term, powers: term.powers.filter(([own]) => own !== name) })),
  );
}

/** The same text for equal polynomials, whatever order their terms were written in. */
export function fingerprint(polynomial: Polynomial): string {
  return [...polynomial]
    .map(([key, { coefficient }]) => `${key}·${coefficient.toFraction()}`)
    .sort()
    .join("+");
}
