import { MathError } from "../errors";
import { leadingCommonFactor } from "../exact/division";
import { primeFactors } from "../exact/integers";
import { degree } from "../exact/polynomial";
import { polynomialOf } from "../exact/value";
import { factorize } from "../factoring/factorize";
import { flattenFactors } from "../rules/factoring/collect-factors";
import { FACTORING } from "../rules/factoring/methods";
import { getCoefficients } from "../rules/factoring/trinomials";
import { readSum, getTermRoot } from "../rules/factoring/written-sum";
import { isFinished } from "../rules/finished";
import { contains, hasDecimal, wholeIn } from "../rules/read";
import * as say from "../rules/wording/factoring";
import { isBasicForm } from "../steps/basic-forms";
import { andThen, applyRules, cannotFinish, unfoldLoneStep, appendStep } from "../steps/driver";
import type { Reason } from "../steps/reason";
import type { Worked } from "../steps/step";
import { phrase, power, product, rational } from "../syntax/build";
import { isExpr, type Expr, type Sum } from "../syntax/nodes";
import { print } from "../syntax/print";
import { someNode, termsOf, variablesOf } from "../syntax/traverse";
import { simplifyExpression } from "./simplify";

function factorWholeNumber(whole: bigint): Worked {
  let worked: Worked = { steps: [], answer: rational(whole) };
  const primes = primeFactors(whole);
  if (primes.has(whole))
    return appendStep(worked, "prime", phrase("prime"), say.explainPrimeNumber(whole));
  const powers: Expr[] = [];
  let rest = whole;
  for (const [prime, count] of primes) {
    const reason = say.explainPrimeDivision(rest, prime);
    rest /= prime ** BigInt(count);
    powers.push(count === 1 ? rational(prime) : power(rational(prime), rational(count)));
    const line = product(rest === 1n ? powers : [...powers, rational(rest)], "dot");
    worked = appendStep(worked, "prime-factor", line, reason);
  }
  return worked;
}

/** A numeric sum is declined, because factoring 12 + 18 may mean 6(2 + 3). */
function factorNumericExpression(expr: Expr): Worked {
  const worked = andThen(simplifyExpression(expr), (value) => {
    const whole = isExpr(value) && wholeIn(value);
    if (whole && whole > 1n && !contains(expr, "sum")) return factorWholeNumber(whole);
    throw new MathError("unsupported", "Only whole numbers above 1 can be factored into primes.");
  });
  // Skips steps that lead back to `expr`, as 2²·21 → 84 → 2²·21 does.
  const cycleEnd = worked.steps.map(({ after }) => print(after)).lastIndexOf(print(expr));
  return { ...worked, steps: worked.steps.slice(cycleEnd + 1) };
}

function explainPrime(polynomial: Sum): Reason {
  const terms = readSum(polynomial)?.terms ?? [];
  const numbers = getCoefficients(terms);
  if (numbers) return say.explainMissingPair(numbers.a * numbers.c, numbers.b);
  return say.explainMissingPattern(
    terms.length === 2 && terms.every((term) => getTermRoot(term, 2)),
  );
}

/** The methods can miss a factor, as in x⁴ + 4, so their result is checked without them. */
function isFullyFactored(expr: Expr): boolean {
  return flattenFactors(expr).every(({ base }) => {
    if (base.kind === "quotient") return isFullyFactored(base.numerator);
    if (base.kind !== "sum" || isBasicForm(base)) return true;
    const polynomial = polynomialOf(base);
    if (!polynomial) return false;
    if (degree(polynomial) === 1) return true;
    const [only, other] = factorize(polynomial).factors;
    return only?.multiplicity === 1 && !other;
  });
}

/** Whether a sum stands where it cannot be a factor, as in (2x + 4)/2 or x^(1 + 1). */
function hasNestedSum(expr: Expr): boolean {
  return someNode(expr, (part) => {
    if (part.kind === "sum" || part.kind === "product" || part.kind === "negation") return false;
    if (part.kind === "power" && wholeIn(part.exponent)) return false;
    return isExpr(part) && contains(part, "sum");
  });
}

/** (x − 1/2)(x + 1/2) is the textbook answer, so its fractions are not factored out as well. */
function endsInFractionalFactors({ answer }: Worked): boolean {
  if (answer.kind !== "product" && answer.kind !== "power") return false;
  if (!contains(answer, "quotient") && !hasDecimal(answer)) return false;
  return flattenFactors(answer).every(({ base }) => {
    const polynomial = base.kind === "sum" && isFinished(base) && polynomialOf(base);
    if (!polynomial || polynomial.size < termsOf(base).length) return false;
    const { coefficient } = leadingCommonFactor([...polynomial.values()]);
    return degree(polynomial) === 1 && coefficient.n === 1n;
  });
}

/** Factors a polynomial completely over the rationals, or a whole number into primes. */
export function factorExpression(expr: Expr): Worked {
  if (variablesOf(expr).length === 0) return factorNumericExpression(expr);
  const polynomial = polynomialOf(expr);
  if (!polynomial || contains(expr, "root")) {
    throw new MathError("unsupported", "Only polynomials can be factored.");
  }
  if (polynomial.size < 2) return simplifyExpression(expr);

  const prepared = hasNestedSum(expr) ? simplifyExpression(expr) : { steps: [], answer: expr };
  const worked = andThen(prepared, (line) => applyRules(line, FACTORING, endsInFractionalFactors));
  const { answer } = worked;
  if (!isExpr(answer) || !isFullyFactored(answer)) throw cannotFinish();
  if (answer.kind !== "sum") return unfoldLoneStep(worked);
  return appendStep(worked, "prime", phrase("prime"), explainPrime(answer));
}
