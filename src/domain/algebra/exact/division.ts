import Fraction from "fraction.js";
import {
  fromTerms,
  multiply,
  subtract,
  termDegree,
  type Polynomial,
  type Term,
} from "./polynomial";
import { sortedTerms } from "./to-expression";

/** One term over another that has no root, when no letter would be left below the bar. */
export function divideTerms(dividend: Term, divisor: Term): Term | undefined {
  if (divisor.powers.some(([name, exponent]) => termDegree(dividend, name) < exponent)) {
    return undefined;
  }
  return {
    coefficient: dividend.coefficient.div(divisor.coefficient),
    radicand: dividend.radicand,
    powers: dividend.powers
      .map(([name, exponent]) => [name, exponent - termDegree(divisor, name)] as const)
      .filter(([, exponent]) => exponent > 0),
  };
}

/** What is left of each term when a factor that they all share is taken out. */
export function divideEach(terms: readonly Term[], common: Term): Term[] {
  return terms.flatMap((term) => divideTerms(term, common) ?? []);
}

/** The greatest common factor, fractions included, with the sign of the first term. */
export function leadingCommonFactor(terms: readonly Term[]): Term {
  const [first] = terms;
  const size = terms.reduce((shared, term) => shared.gcd(term.coefficient), new Fraction(0));
  const lowest = (name: string): number => Math.min(...terms.map((term) => termDegree(term, name)));
  return {
    coefficient: first?.coefficient.lt(0) ? size.neg() : size,
    radicand: 1n,
    powers: (first?.powers ?? [])
      .map(([name]) => [name, lowest(name)] as const)
      .filter(([, exponent]) => exponent > 0),
  };
}

/** Long division by a polynomial with rational coefficients, when it leaves no remainder. */
export function divideExactly(dividend: Polynomial, divisor: Polynomial): Polynomial | undefined {
  const [divisorLead] = sortedTerms(divisor);
  const quotient: Term[] = [];
  for (let rest = dividend; rest.size > 0;) {
    const [lead] = sortedTerms(rest);
    const next = lead && divisorLead && divideTerms(lead, divisorLead);
    if (!next) return undefined;
    quotient.push(next);
    rest = subtract(rest, multiply(divisor, fromTerms([next])));
  }
  return fromTerms(quotient);
}
