import type Fraction from "fraction.js";
import { multiplyCoefficients, UNIT } from "../exact/polynomial";
import type { NumberWriter } from "../exact/to-expression";
import { negation, power, product, quotient, rational, root } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { print } from "../syntax/print";
import { factorsOf } from "../syntax/traverse";
import { contains, isOne, numberIn, readAll, wholeIn } from "./read";

/** A letter to a power. A root, |x| or 2ⁿ is carried along as a letter is. */
export interface Factor {
  readonly base: Expr;
  /** Equal for equal bases. */
  readonly key: string;
  readonly exponent: Fraction;
}

/**
 * A term as it is written. Unlike an exact `Term` it may repeat a base, hold an unsimplified root
 * or have any rational exponent, so a rule can change one thing and leave the rest for later steps.
 */
export interface Monomial {
  readonly coefficient: Fraction;
  readonly factors: readonly Factor[];
}

export function factorIn(expr: Expr): Factor | undefined {
  switch (expr.kind) {
    case "variable":
      return { base: expr, key: expr.name, exponent: UNIT };
    case "root":
    case "absolute":
    case "call":
      return { base: expr, key: print(expr), exponent: UNIT };
    case "power": {
      if (contains(expr.exponent, "variable"))
        return { base: expr, key: print(expr), exponent: UNIT };
      const exponent = numberIn(expr.exponent);
      const inner = expr.base.kind === "power" ? undefined : factorIn(expr.base);
      return exponent && inner && { ...inner, exponent };
    }
    default:
      return undefined;
  }
}

export function monomialIn(expr: Expr): Monomial | undefined {
  switch (expr.kind) {
    case "number":
      return { coefficient: expr.value, factors: [] };
    case "negation": {
      const size = monomialIn(expr.operand);
      return size && { coefficient: size.coefficient.neg(), factors: size.factors };
    }
    case "product":
      return readAll(expr.factors, monomialIn)?.reduce(joinMonomials);
    case "quotient": {
      const top = monomialIn(expr.numerator);
      const bottom = monomialIn(expr.denominator);
      return top && bottom?.coefficient.n ? joinMonomials(top, invert(bottom)) : undefined;
    }
    default: {
      const factor = factorIn(expr);
      return factor && { coefficient: UNIT, factors: [factor] };
    }
  }
}

function joinMonomials(left: Monomial, right: Monomial): Monomial {
  return {
    coefficient: multiplyCoefficients(left.coefficient, right.coefficient),
    factors: [...left.factors, ...right.factors],
  };
}

function invertFactor(factor: Factor): Factor {
  return { ...factor, exponent: factor.exponent.neg() };
}

export function invert({ coefficient, factors }: Monomial): Monomial {
  return { coefficient: coefficient.inverse(), factors: factors.map(invertFactor) };
}

/** π comes first, then the letters from a to z, then roots and the like. */
function sortKey({ base, key }: Factor): string {
  if (base.kind !== "variable") return `2${key}`;
  return base.name === "π" ? "0" : `1${key}`;
}

function sortFactors(factors: readonly Factor[]): readonly Factor[] {
  if (factors.length < 2) return factors;
  return [...factors].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** Multiplies the roots of whole numbers: √3 · √6 is √18, and √3 · √3 is 3. */
function mergeRoots({ coefficient, factors }: Monomial): Monomial {
  if (factors.every(({ base }) => base.kind !== "root")) return { coefficient, factors };
  const others: Factor[] = [];
  const radicands = new Map<2 | 3 | 4, bigint>();
  let outside = coefficient;
  for (const factor of factors) {
    const { base, exponent } = factor;
    const radicand = base.kind === "root" && exponent.equals(1) && wholeIn(base.radicand);
    if (!radicand) others.push(factor);
    else if (base.index === 2 && radicands.get(2) === radicand) {
      radicands.delete(2);
      outside = outside.mul(radicand);
    } else radicands.set(base.index, radicand * (radicands.get(base.index) ?? 1n));
  }
  const roots = [...radicands].flatMap(
    ([index, whole]) => factorIn(root(rational(whole), index)) ?? [],
  );
  return { coefficient: outside, factors: [...others, ...roots] };
}

/** Writes each base once, by adding its exponents. */
export function mergeFactors(monomial: Monomial): Monomial {
  if (monomial.factors.length < 2) return monomial;
  const { coefficient, factors } = mergeRoots(monomial);
  const merged = new Map<string, Factor>();
  for (const factor of factors) {
    const earlier = merged.get(factor.key)?.exponent;
    merged.set(
      factor.key,
      earlier ? { ...factor, exponent: factor.exponent.add(earlier) } : factor,
    );
  }
  return { coefficient, factors: sortFactors([...merged.values()]) };
}

/** Like terms share this text. A plain number's is empty. */
export function likeness({ factors }: Monomial): string {
  return sortFactors(factors).reduce(
    (text, { key, exponent }) => `${text}${key}^${exponent.toFraction()} `,
    "",
  );
}

export function writeFactor({ base, exponent }: Factor): Expr {
  return exponent.equals(1) ? base : power(base, rational(exponent));
}

/** A number or term in front of further factors, with its sign first and no 1 written. */
export function writeTerm(front: Expr, factors: readonly Expr[]): Expr {
  if (front.kind === "negation") return negation(writeTerm(front.operand, factors));
  return product(isOne(front) ? factors : [...factorsOf(front), ...factors]);
}

/** A fraction with its sign in front, or only its top when the bottom is 1. */
export function writeFraction(top: Expr, bottom: Expr): Expr {
  if (isOne(bottom)) return top;
  return top.kind === "negation" ? negation(quotient(top.operand, bottom)) : quotient(top, bottom);
}

/** A term with positive exponents only: what has a negative one goes below the bar. */
export function writeMonomial({ coefficient, factors }: Monomial, write: NumberWriter): Expr {
  if (coefficient.n === 0n) return rational(0);
  const above = factors.filter(({ exponent }) => exponent.s * exponent.n > 0n).map(writeFactor);
  const below = factors
    .filter(({ exponent }) => exponent.s < 0n)
    .map(invertFactor)
    .map(writeFactor);
  const isStacked = below.length > 0 || above.some(({ kind }) => kind === "root");
  if (!isStacked) return writeTerm(write(coefficient), above);
  const divisor = write(coefficient.abs()).kind === "quotient" ? coefficient.d : 1n;
  return writeFraction(
    writeTerm(write(coefficient.mul(divisor)), above),
    writeTerm(rational(divisor), below),
  );
}

/** The number of factors of the monomial `expr` that can be negative. */
export function countOddPowers(expr: Expr): number {
  return monomialIn(expr)?.factors.filter(({ exponent }) => exponent.n % 2n === 1n).length ?? 0;
}
