import { partition } from "es-toolkit/array";
import type Fraction from "fraction.js";
import { negation, power, product, quotient, rational, root, sum, variable } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { symbolsOf, termDegree, type Polynomial, type Term } from "./polynomial";

/** How coefficients are written: `rational` or `decimal` from the builders. */
export type NumberWriter = (value: Fraction) => Expr;

/** A term as a textbook writes it: −x, (3/4)x², 3√2/2. */
export function termToExpr(term: Term, writeNumber: NumberWriter = rational): Expr {
  const { coefficient, radicand, powers } = term;
  if (coefficient.s < 0n) {
    return negation(termToExpr({ ...term, coefficient: coefficient.abs() }, writeNumber));
  }
  const number = writeNumber(coefficient);
  if (radicand !== 1n && number.kind === "quotient") {
    const top = termToExpr({ ...term, coefficient: coefficient.mul(coefficient.d) });
    return quotient(top, number.denominator);
  }
  // π sorts after the letters but is written before them.
  const ordered = powers.length > 1 ? partition(powers, ([name]) => name === "π").flat() : powers;
  const factors: Expr[] = ordered.map(([name, exponent]) =>
    exponent === 1 ? variable(name) : power(variable(name), rational(exponent)),
  );
  if (radicand !== 1n) factors.push(root(rational(radicand)));
  return product(coefficient.equals(1) ? factors : [number, ...factors]);
}

/** Terms in standard order: highest degree first, then by the powers of the earlier letters. */
export function sortedTerms(polynomial: Polynomial): Term[] {
  if (polynomial.size < 2) return [...polynomial.values()];
  const gradings = [undefined, ...symbolsOf(polynomial)];
  return [...polynomial.values()].sort((a, b) => {
    for (const name of gradings) {
      const gap = termDegree(b, name) - termDegree(a, name);
      if (gap !== 0) return gap;
    }
    return a.radicand < b.radicand ? -1 : 1;
  });
}

export function polynomialToExpr(polynomial: Polynomial, writeNumber?: NumberWriter): Expr {
  return sum(sortedTerms(polynomial).map((term) => termToExpr(term, writeNumber)));
}
