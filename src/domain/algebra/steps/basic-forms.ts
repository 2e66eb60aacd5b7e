import { gcd } from "../exact/integers";
import { isZero, unsigned, wholeIn } from "../rules/read";
import type { Expr, Product, Sum } from "../syntax/nodes";

function isVariablePower(expr: Expr | undefined): boolean {
  if (expr?.kind !== "power") return expr?.kind === "variable";
  return expr.base.kind === "variable" && (wholeIn(expr.exponent) ?? 0n) > 1n;
}

/** The integer above 1 in front of one other factor: the 3 of 3x². */
function getCoefficient({ factors, style }: Product): bigint | undefined {
  const value = style === "implicit" && factors.length === 2 && factors[0] && wholeIn(factors[0]);
  return value && value > 1n ? value : undefined;
}

/** The a of ax, where that is a positive integer. */
function getLinearCoefficient(term: Expr): bigint | undefined {
  if (term.kind === "variable") return 1n;
  return term.kind === "product" && term.factors[1]?.kind === "variable"
    ? getCoefficient(term)
    : undefined;
}

/** True for ax + b and ax − b, where a and b are coprime positive integers. */
function isPrimitiveBinomial({ terms }: Sum): boolean {
  if (terms.length > 2 || !terms[0] || !terms[1]) return false;
  if (terms[1].kind === "negation" && terms[1].bracketed) return false;
  const a = getLinearCoefficient(terms[0]);
  const b = wholeIn(unsigned(terms[1]));
  return !!a && !!b && gcd(a, b) === 1n;
}

/**
 * Whether `expr` has one of the common forms that can be neither simplified nor factored, such as
 * −7, 3x² or 2x − 5. A false result does not imply that a rule applies.
 */
export function isBasicForm(expr: Expr): boolean {
  if (expr.kind === "number") return true;
  if (expr.kind === "sum") return isPrimitiveBinomial(expr);
  const magnitude = unsigned(expr);
  if (magnitude.kind === "number") return !isZero(magnitude);
  if (magnitude.kind !== "product") return isVariablePower(magnitude);
  return !!getCoefficient(magnitude) && isVariablePower(magnitude.factors[1]);
}
