import { MathError } from "../errors";
import { primeFactors } from "../exact/integers";
import { polynomialOf } from "../exact/value";
import { factorize } from "../factoring/factorize";
import { flatFactors } from "../rules/factoring/collect-factors";
import { FACTORING } from "../rules/factoring/methods";
import { coefficientsIn } from "../rules/factoring/trinomials";
import { readSum, rootOfTerm } from "../rules/factoring/written-sum";
import { contains, wholeIn } from "../rules/read";
import * as say from "../rules/wording/factoring";
import { andThen, applyRules, cannotFinish, unfoldLoneStep, withStep } from "../steps/driver";
import type { Reason } from "../steps/reason";
import type { Worked } from "../steps/step";
import { phrase, power, product, rational } from "../syntax/build";
import { isExpr, type Expr, type Sum } from "../syntax/nodes";
import { someNode } from "../syntax/traverse";
import { simplify } from "./simplify";

function factorWholeNumber(whole: bigint): Worked {
  let worked: Worked = { steps: [], answer: rational(whole) };
  const primes = primeFactors(whole);
  if (primes.has(whole)) return withStep(worked, "prime", phrase("prime"), say.primeNumber(whole));
  const powers: Expr[] = [];
  let rest = whole;
  for (const [prime, count] of primes) {
    const reason = say.divideOutPrime(rest, prime);
    rest /= prime ** BigInt(count);
    powers.push(count === 1 ? rational(prime) : power(rational(prime), rational(count)));
    const line = product(rest === 1n ? powers : [...powers, rational(rest)], "dot");
    worked = withStep(worked, "prime-factor", line, reason);
  }
  return worked;
}

function whyPrime(polynomial: Sum): Reason {
  const terms = readSum(polynomial)?.terms ?? [];
  const numbers = coefficientsIn(terms);
  if (numbers) return say.noPair(numbers.a * numbers.c, numbers.b);
  return say.noPattern(terms.length === 2 && terms.every((term) => rootOfTerm(term, 2)));
}

/** The methods can miss a factor, as in x⁴ + 4, so their result is checked without them. */
function isFullyFactored(expr: Expr): boolean {
  return flatFactors(expr).every(({ base }) => {
    if (base.kind === "quotient") return isFullyFactored(base.numerator);
    if (base.kind !== "sum") return true;
    const polynomial = polynomialOf(base);
    const [only, other] = polynomial ? factorize(polynomial).factors : [];
    return only?.multiplicity === 1 && !other;
  });
}

/** Whether a sum stands where it cannot be a factor, as in (2x + 4)/2 or x^(1 + 1). */
function hasBuriedSum(expr: Expr): boolean {
  return someNode(expr, (part) => {
    if (part.kind === "sum" || part.kind === "product" || part.kind === "negation") return false;
    if (part.kind === "power" && wholeIn(part.exponent)) return false;
    return isExpr(part) && contains(part, "sum");
  });
}

/** Factors a polynomial completely over the rationals, or a whole number into primes. */
export function factor(expr: Expr): Worked {
  const whole = wholeIn(expr);
  if (whole && whole > 1n) return factorWholeNumber(whole);
  const polynomial = polynomialOf(expr);
  if (!polynomial || contains(expr, "root")) {
    throw new MathError("unsupported", "Only polynomials can be factored.");
  }
  if (polynomial.size < 2) return simplify(expr);

  const prepared = hasBuriedSum(expr) ? simplify(expr) : { steps: [], answer: expr };
  const worked = andThen(prepared, (line) => applyRules(line, FACTORING));
  const { answer } = worked;
  if (!isExpr(answer) || !isFullyFactored(answer)) throw cannotFinish();
  if (answer.kind !== "sum") return unfoldLoneStep(worked);
  return withStep(worked, "prime", phrase("prime"), whyPrime(answer));
}
