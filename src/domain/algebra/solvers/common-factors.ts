import { uniq } from "es-toolkit/array";
import { primeFactors } from "../exact/integers";
import type { Term } from "../exact/polynomial";
import { polynomialOf, valueOf } from "../exact/value";
import type { Worked } from "../steps/step";
import { list, power, product, rational } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { parseExpression } from "../syntax/parse";
import { writeValue } from "./equations/write-value";
import type { ProblemOf } from "./problem";
import { createUnsupportedError, StepWriter } from "./step-writer";

/** The exponent of each prime and each variable of a term, keyed by the printed base. */
type Exponents = ReadonlyMap<string, number>;

const REASONS = {
  primes: "Write each one as a product of primes, followed by any letters.",
  gcf: "Keep only the factors that are in all of them, each with its **smallest** exponent.",
  lcm: "Take every factor that appears, each with its **largest** exponent.",
  coprime: "No prime or letter is in all of them, so only one positive number divides them all.",
} as const;

function requireIntegerTerm(expr: Expr): Term {
  const [term, otherTerm] = polynomialOf(expr)?.values() ?? [];
  if (!term || otherTerm || term.coefficient.d !== 1n || term.radicand !== 1n) {
    throw createUnsupportedError("I can do that only for whole numbers and terms like 12x².");
  }
  return term;
}

function getExponents({ coefficient, powers }: Term): Exponents {
  const primes = [...primeFactors(coefficient.n)];
  return new Map([...primes.map(([prime, count]) => [String(prime), count] as const), ...powers]);
}

/** Primes in ascending order, then variables in alphabetical order. */
function compareBases(first: string, second: string): number {
  return Number(first) - Number(second) || (first < second ? -1 : 1);
}

function buildProduct(exponents: Exponents): Expr {
  const factors = [...exponents]
    .filter(([, exponent]) => exponent > 0)
    .map(([base, exponent]) =>
      exponent === 1 ? parseExpression(base) : power(parseExpression(base), rational(exponent)),
    );
  return product(factors, "dot");
}

/** Finds a greatest common factor or least common multiple from prime factorizations. */
export function findGcfOrLcm({ task, terms }: ProblemOf<"gcf" | "lcm">): Worked {
  const values = terms.map(requireIntegerTerm);
  const factorizations = values.map(getExponents);
  const writer = new StepWriter(list(terms, ","));
  if (values.some(({ coefficient }) => coefficient.lt(0))) {
    writer.prefixNextReason("Minus signs make no difference here, so leave them out.");
  }
  writer.writeStep(
    { rule: "prime-factor", reason: REASONS.primes },
    list(factorizations.map(buildProduct), ","),
  );

  const selectExponent = task === "gcf" ? Math.min : Math.max;
  const selected = new Map(
    uniq(factorizations.flatMap((exponents) => [...exponents.keys()]))
      .sort(compareBases)
      .map((base) => [base, selectExponent(...factorizations.map((term) => term.get(base) ?? 0))]),
  );
  const isCoprime = task === "gcf" && [...selected.values()].every((exponent) => exponent === 0);
  const factored = buildProduct(selected);
  writer.writeStep({ rule: task, reason: REASONS[isCoprime ? "coprime" : task] }, factored);
  writer.writeStep(
    { rule: "work-out", reason: "Multiply those factors." },
    writeValue(valueOf(factored), rational),
  );
  return writer.getResult();
}
