import { exactRoot } from "../exact/integers";
import type { Expr } from "../syntax/nodes";
import { termsOf, variablesOf } from "../syntax/traverse";
import { monomialIn, type Factor } from "./monomial";
import { isFraction, unsigned } from "./read";

function isFinishedFactor({ base, exponent }: Factor): boolean {
  switch (base.kind) {
    case "variable":
      return true;
    case "root": {
      const inside = monomialIn(base.radicand);
      if (!exponent.equals(1) || !isFinished(base.radicand)) return false;
      if (!inside) return termsOf(base.radicand).every(isLinear);
      // The fourth root of a square, such as ∜9, is really a square root.
      const isDisguised =
        base.index === 4 && inside.coefficient.n > 1n && exactRoot(inside.coefficient.n);
      return (
        !isDisguised && inside.coefficient.d === 1n && inside.factors.every(isWholePowerOfLetter)
      );
    }
    case "absolute": {
      // No rule takes the coefficient out of |−3x| or finds the sign of |π − 4|.
      const hasCoefficient = monomialIn(base.operand)?.coefficient.equals(1) === false;
      const isConstant = variablesOf(base.operand).length === 0;
      return exponent.abs().equals(1) && !hasCoefficient && !isConstant && isFinished(base.operand);
    }
    case "power":
      return (
        (base.base.kind === "number" || base.base.kind === "variable") && isFinished(base.exponent)
      );
    default:
      return false;
  }
}

function isWholePowerOfLetter({ base, exponent }: Factor): boolean {
  return base.kind === "variable" && exponent.d === 1n && exponent.gt(0);
}

function isLinear(term: Expr): boolean {
  const factors = monomialIn(term)?.factors;
  return (
    !!factors &&
    factors.length < 2 &&
    factors.every(({ base, exponent }) => base.kind === "variable" && exponent.equals(1))
  );
}

function isFinishedTerm(term: Expr): boolean {
  const factors = monomialIn(term)?.factors;
  return (
    !!factors?.every(isFinishedFactor) &&
    factors.filter(({ base }) => base.kind === "root").length < 2
  );
}

/**
 * Whether an expression that no rule fits is really in simplest form. It may instead need algebra
 * that the rules do not have, as (x² − 1)/(x − 1) and √(3 + 2√2) do.
 */
export function isFinished(expr: Expr): boolean {
  const size = unsigned(expr);
  if (!isFraction(size) || size.numerator.kind !== "sum")
    return termsOf(expr).every(isFinishedTerm);
  return (
    isFinished(size.numerator) &&
    !!monomialIn(size.denominator)?.factors.every(isWholePowerOfLetter)
  );
}
