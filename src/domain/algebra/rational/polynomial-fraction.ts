import { partition } from "es-toolkit/array";
import { equals, multiply, ONE, UNIT, type Polynomial } from "../exact/polynomial";
import { polynomialToExpr } from "../exact/to-expression";
import { polynomialOf } from "../exact/value";
import { factorize, type Factorization } from "../factoring/factorize";
import { writeTerm } from "../rules/monomial";
import { contains, hasDecimal, readAll } from "../rules/read";
import { negation, power, product, rational } from "../syntax/build";
import type { Expr } from "../syntax/nodes";

/** A nonzero polynomial with integer coefficients, as written and as an exact value. */
export interface WrittenPolynomial {
  readonly expr: Expr;
  readonly value: Polynomial;
}

/** ± the product of `numerators` over the product of `denominators`. */
export interface PolynomialFraction {
  readonly isNegative: boolean;
  readonly numerators: readonly WrittenPolynomial[];
  readonly denominators: readonly WrittenPolynomial[];
}

const EMPTY_FACTORIZATION: Factorization = { constant: UNIT, factors: [] };

function multiplyFractions(
  left: PolynomialFraction,
  right: PolynomialFraction,
): PolynomialFraction {
  return {
    isNegative: left.isNegative !== right.isNegative,
    numerators: [...left.numerators, ...right.numerators],
    denominators: [...left.denominators, ...right.denominators],
  };
}

function readPolynomial(expr: Expr): WrittenPolynomial | undefined {
  const value = !contains(expr, "root") && !hasDecimal(expr) && polynomialOf(expr);
  if (!value || value.size === 0) return undefined;
  const isIntegral = [...value.values()].every(
    (term) => term.coefficient.d === 1n && term.radicand === 1n,
  );
  return isIntegral ? { expr, value } : undefined;
}

/** Reads any product or quotient of polynomials. */
export function readPolynomialFraction(expr: Expr): PolynomialFraction | undefined {
  if (!contains(expr, "quotient")) {
    const polynomial = readPolynomial(expr);
    return polynomial && { isNegative: false, numerators: [polynomial], denominators: [] };
  }
  switch (expr.kind) {
    case "negation": {
      const operand = readPolynomialFraction(expr.operand);
      return operand && { ...operand, isNegative: !operand.isNegative };
    }
    case "product":
      return readAll(expr.factors, readPolynomialFraction)?.reduce(multiplyFractions);
    case "quotient": {
      const dividend = readPolynomialFraction(expr.numerator);
      const divisor = readPolynomialFraction(expr.denominator);
      if (!dividend || !divisor) return undefined;
      const { numerators, denominators } = divisor;
      return multiplyFractions(dividend, {
        ...divisor,
        numerators: denominators,
        denominators: numerators,
      });
    }
    default:
      return undefined;
  }
}

export function applySign({ isNegative }: PolynomialFraction, expr: Expr): Expr {
  return isNegative ? negation(expr) : expr;
}

export function writeProduct(polynomials: readonly WrittenPolynomial[]): Expr {
  return product(polynomials.map(({ expr }) => expr));
}

export function expandProduct(polynomials: readonly WrittenPolynomial[]): Polynomial {
  return polynomials.map(({ value }) => value).reduce(multiply, ONE);
}

function getMultiplicity({ factors }: Factorization, polynomial: Polynomial): number {
  return factors.find((factor) => equals(factor.polynomial, polynomial))?.multiplicity ?? 0;
}

/** For each `Fraction` method, what it does to the multiplicities of a prime factor. */
const MULTIPLICITY_OPERATIONS = {
  mul: (left: number, right: number): number => left + right,
  div: (left: number, right: number): number => left - right,
  gcd: Math.min,
  lcm: Math.max,
} as const;

/** For "div", `right` must divide `left`. */
export function combineFactorizations(
  operation: keyof typeof MULTIPLICITY_OPERATIONS,
  left: Factorization,
  right: Factorization,
): Factorization {
  const rightOnly = right.factors.filter(({ polynomial }) => !getMultiplicity(left, polynomial));
  const factors = [...left.factors, ...rightOnly].map(({ polynomial }) => ({
    polynomial,
    multiplicity: MULTIPLICITY_OPERATIONS[operation](
      getMultiplicity(left, polynomial),
      getMultiplicity(right, polynomial),
    ),
  }));
  return {
    constant: left.constant[operation](right.constant),
    factors: factors.filter(({ multiplicity }) => multiplicity > 0),
  };
}

export function factorizeProduct(polynomials: readonly WrittenPolynomial[]): Factorization {
  return polynomials.reduce(
    (total, { value }) => combineFactorizations("mul", total, factorize(value)),
    EMPTY_FACTORIZATION,
  );
}

export function writeFactorization({ constant, factors }: Factorization): Expr {
  const powers = partition(factors, ({ polynomial }) => polynomial.size === 1)
    .flat()
    .map(({ polynomial, multiplicity }) => {
      const base = polynomialToExpr(polynomial);
      return multiplicity === 1 ? base : power(base, rational(multiplicity));
    });
  return writeTerm(rational(constant), powers);
}
