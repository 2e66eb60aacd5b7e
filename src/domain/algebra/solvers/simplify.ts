import { hasPolynomialDivisor, simplifyRational } from "../rational/simplify-rational";
import { isFinished } from "../rules/finished";
import { POSITIVE_EXPONENTS } from "../rules/monomial-arithmetic";
import { isFraction, isNegated, isOne, unsigned, wholeIn } from "../rules/read";
import { SAME_BASE } from "../rules/same-base";
import { isScientific, scaledIn } from "../rules/scientific";
import { SIMPLIFYING } from "../rules/simplifying";
import { andThen, applyRules, cannotFinish, unfoldLoneStep } from "../steps/driver";
import type { Worked } from "../steps/step";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { someNode } from "../syntax/traverse";

/** Past these many digits, a textbook leaves its answer as a power or in scientific notation. */
const MOST_DIGITS = { power: 9, scientific: 20 } as const;

/** Whether the exponent rules have led to a power, such as 3⁴⁹ or 1/12¹⁵, that is better left. */
function endsInHugePower({ steps, answer }: Worked): boolean {
  if (!isExpr(answer)) return false;
  const size = unsigned(answer);
  const lone = isFraction(size) && isOne(size.numerator) ? size.denominator : size;
  if (lone.kind !== "power") return false;
  const digits = Math.log10(Number(wholeIn(unsigned(lone.base)))) * Number(wholeIn(lone.exponent));
  return (
    digits > MOST_DIGITS.power &&
    steps.some((step) => SAME_BASE.some(({ name }) => name === step.rule))
  );
}

function endsInHugeScientific({ answer }: Worked): boolean {
  const scaled = isExpr(answer) && scaledIn(answer);
  return !!scaled && isScientific(scaled) && Math.abs(scaled.exponent) > MOST_DIGITS.scientific;
}

function isBetterLeft(soFar: Worked): boolean {
  return endsInHugePower(soFar) || endsInHugeScientific(soFar);
}

function removeNegativeExponents(line: MathNode): Worked {
  const hasNegativeExponent = someNode(
    line,
    (part) => part.kind === "power" && isNegated(part.exponent),
  );
  return hasNegativeExponent ? applyRules(line, POSITIVE_EXPONENTS) : { steps: [], answer: line };
}

/**
 * Simplifies every side of a line in place, as far as the rules go, and works out every number. A
 * line with a part that has no real value ends in the phrase that says so.
 */
export function simplifyLine(line: MathNode): Worked {
  return andThen(applyRules(line, SIMPLIFYING), removeNegativeExponents);
}

/** Declines work that the rules could not bring to simplest form. */
export function requireFinished(worked: Worked): Worked {
  if (isExpr(worked.answer) && !isFinished(worked.answer)) throw cannotFinish();
  return worked;
}

function applySimplifyingRules(expr: Expr): Worked {
  const worked = applyRules(expr, SIMPLIFYING, isBetterLeft);
  if (isBetterLeft(worked)) return worked;
  return unfoldLoneStep(requireFinished(andThen(worked, removeNegativeExponents)));
}

/** An expression in simplest form. One that is already there comes back with no steps. */
export function simplifyExpression(expr: Expr): Worked {
  const worked =
    (hasPolynomialDivisor(expr) && simplifyRational(expr)) || applySimplifyingRules(expr);
  // No rule changes x/3 + 2/5, so as a problem of its own it asks for a single fraction.
  const isFractionSum =
    worked.steps.length === 0 && expr.kind === "sum" && expr.terms.map(unsigned).every(isFraction);
  return (isFractionSum && simplifyRational(expr)) || worked;
}
