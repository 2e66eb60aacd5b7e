import Fraction from "fraction.js";
import { MathError } from "../errors";
import { divideEach, divideExactly, leadingCommonFactor } from "../exact/division";
import { pairWith, primeFactors } from "../exact/integers";
import {
  add,
  asRational,
  coefficientOf,
  constant,
  degree,
  equals,
  fromTerms,
  multiply,
  ONE,
  raise,
  scale,
  subtract,
  symbol,
  symbolsOf,
  ZERO,
  type Polynomial,
} from "../exact/polynomial";
import { sortedTerms } from "../exact/to-expression";
import { tooLarge } from "../limits";

export interface PrimeFactor {
  /** Irreducible, with whole coefficients that share no factor and a positive leading one. */
  readonly polynomial: Polynomial;
  readonly multiplicity: number;
}

export interface Factorization {
  readonly constant: Fraction;
  readonly factors: readonly PrimeFactor[];
}

/** The search for a factor is exponential, so it gives up after this many candidates. */
const MOST_TRIALS = 20_000;

interface Budget {
  trials: number;
}

/** Factors completely over the rationals, in any number of letters, without steps. */
export function factorize(polynomial: Polynomial): Factorization {
  if ([...polynomial.values()].some(({ radicand }) => radicand !== 1n)) {
    throw new MathError("unsupported", "Only polynomials without roots can be factored.");
  }
  return factorWithin(polynomial, { trials: MOST_TRIALS });
}

function factorWithin(polynomial: Polynomial, budget: Budget): Factorization {
  const terms = sortedTerms(polynomial);
  const common = leadingCommonFactor(terms);
  const rest = fromTerms(divideEach(terms, common));
  const factors = common.powers.map(([name, multiplicity]) => ({
    polynomial: symbol(name),
    multiplicity,
  }));
  for (const prime of split(rest, budget)) {
    const known = factors.find((factor) => equals(factor.polynomial, prime));
    if (known) known.multiplicity += 1;
    else factors.push({ polynomial: prime, multiplicity: 1 });
  }
  return { constant: common.coefficient, factors };
}

function primitive(polynomial: Polynomial): Polynomial {
  const terms = sortedTerms(polynomial);
  return scale(polynomial, leadingCommonFactor(terms).coefficient.inverse());
}

/** The irreducible factors of a polynomial whose terms have nothing in common. */
function split(polynomial: Polynomial, budget: Budget): Polynomial[] {
  const [name, ...others] = symbolsOf(polynomial).sort(
    (a, b) => degree(polynomial, a) - degree(polynomial, b),
  );
  if (!name) return [];
  if (degree(polynomial) === 1) return [polynomial];
  const found =
    others.length === 0 && degree(polynomial) === 2
      ? quadraticDivisor(polynomial, name)
      : searchDivisor(polynomial, name, budget);
  const divisor = found && primitive(found);
  const rest = divisor && divideExactly(polynomial, divisor);
  return divisor && rest ? [...split(divisor, budget), ...split(rest, budget)] : [polynomial];
}

function quadraticDivisor(polynomial: Polynomial, name: string): Polynomial | undefined {
  const coefficient = (exponent: number): bigint => {
    const value = asRational(coefficientOf(polynomial, name, exponent));
    return value ? value.s * value.n : 0n;
  };
  const pair = pairWith(coefficient(2) * coefficient(0), coefficient(1));
  const lead = scale(symbol(name), new Fraction(coefficient(2)));
  return pair && add(lead, constant(new Fraction(pair[0])));
}

/** Every divisor of a polynomial with whole coefficients, up to sign. */
function divisorsOf(polynomial: Polynomial, budget: Budget): Polynomial[] {
  const { constant: number, factors } = factorWithin(polynomial, budget);
  const primes = [...primeFactors(number.n)].map(([prime, multiplicity]) => ({
    polynomial: constant(new Fraction(prime)),
    multiplicity,
  }));
  let divisors = [ONE];
  for (const { polynomial: prime, multiplicity } of [...primes, ...factors]) {
    spend(budget, divisors.length * multiplicity);
    const powers = Array.from({ length: multiplicity + 1 }, (_, times) => raise(prime, times));
    divisors = divisors.flatMap((divisor) => powers.map((power) => multiply(divisor, power)));
  }
  return divisors;
}

function spend(budget: Budget, trials: number): void {
  budget.trials -= trials;
  if (budget.trials < 0) throw tooLarge();
}

function valueAt(polynomial: Polynomial, name: string, point: number): Polynomial {
  let value = ZERO;
  for (let exponent = degree(polynomial, name); exponent >= 0; exponent -= 1) {
    value = add(scale(value, point), coefficientOf(polynomial, name, exponent));
  }
  return value;
}

/**
 * Kronecker's method. A divisor's leading coefficient divides the polynomial's, and so does its
 * value at each integer. Those leave finitely many candidates of each degree, which are built by
 * Newton interpolation, one more point for each degree.
 */
function searchDivisor(
  polynomial: Polynomial,
  name: string,
  budget: Budget,
): Polynomial | undefined {
  const highest = degree(polynomial, name);
  const leads = divisorsOf(coefficientOf(polynomial, name, highest), budget);
  let interpolants = [ZERO];
  let vanishing = ONE;
  for (let size = 0, point = 0; ; size += 1, point = point > 0 ? -point : 1 - point) {
    for (const lower of interpolants) {
      spend(budget, leads.length * highest);
      const found = leads
        .map((lead) => add(lower, multiply(lead, vanishing)))
        .find((candidate) => degree(candidate) > 0 && divideExactly(polynomial, candidate));
      if (found) return found;
    }
    if (2 * (size + 1) > highest) return undefined;

    const linear = subtract(symbol(name), constant(new Fraction(point)));
    const value = valueAt(polynomial, name, point);
    if (value.size === 0) return linear;
    const targets = divisorsOf(value, budget).flatMap((divisor) => [divisor, scale(divisor, -1)]);
    spend(budget, interpolants.length * targets.length);
    const basis = divideExactly(vanishing, valueAt(vanishing, name, point)) ?? ZERO;
    interpolants = interpolants.flatMap((lower) => {
      const reached = valueAt(lower, name, point);
      return targets
        .map((target) => add(lower, multiply(subtract(target, reached), basis)))
        .filter((next) => [...next.values()].every(({ coefficient }) => coefficient.d === 1n));
    });
    vanishing = multiply(vanishing, linear);
  }
}
