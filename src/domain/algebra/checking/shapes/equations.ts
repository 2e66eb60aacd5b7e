import { degree } from "../../exact/polynomial";
import { rationalOf, valueOf } from "../../exact/value";
import type { Link } from "../../sets/links";
import type { Expr } from "../../syntax/nodes";
import { termsOf, variablesOf } from "../../syntax/traverse";
import { isPlainNumber, withoutSign } from "./numbers";
import { partsOf, simplifiedFault, type FormFault } from "./simplified";

export function isLetter(expr: Expr, name: string): boolean {
  return expr.kind === "variable" && expr.name === name;
}

/** What `subject` is compared with, when it stands alone on one side and is absent from the other. */
export function sideOpposite({ left, right }: Link, subject: string): Expr | undefined {
  const other = isLetter(left, subject) ? right : isLetter(right, subject) ? left : undefined;
  return other && !variablesOf(other).includes(subject) ? other : undefined;
}

/** The one factor of a term that is not its coefficient, such as x in −3x/4. */
function coreOf(term: Expr): Expr | undefined {
  const { top, bottom } = partsOf(term);
  const [core, ...more] = top.filter((factor) => !isPlainNumber(factor));
  const hasOneCoefficient = top.length <= 2 && bottom.length <= 1 && bottom.every(isPlainNumber);
  return hasOneCoefficient && more.length === 0 ? core : undefined;
}

/** The one term of a sum that is not its constant, such as 2x in 2x + 3. */
function mainTerm(expr: Expr): Expr | undefined {
  const terms = termsOf(expr);
  const [main, ...more] = terms.filter((term) => !isPlainNumber(withoutSign(term)));
  return terms.length <= 2 && more.length === 0 ? main : undefined;
}

function isShiftedLetter(expr: Expr | undefined): boolean {
  const main = expr && mainTerm(expr);
  return main !== undefined && withoutSign(main).kind === "variable";
}

export function slopeInterceptFault(rule: Expr): FormFault {
  const main = mainTerm(rule);
  const isLinear = isPlainNumber(rule) || (main && coreOf(main)?.kind === "variable");
  return isLinear ? undefined : "Simplify it to the form y = mx + b.";
}

export function vertexFault(rule: Expr): FormFault {
  const main = mainTerm(rule);
  const square = main && coreOf(main);
  return square?.kind === "power" && isShiftedLetter(square.base)
    ? undefined
    : "Write it in vertex form, y = a(x − h)² + k.";
}

export function descendingFault(rule: Expr): FormFault {
  const degrees = termsOf(rule).map((term) => degree(valueOf(term).top));
  const isDescending = degrees.every((own, at) => own <= (degrees[at - 1] ?? own));
  return (
    simplifiedFault(rule) ??
    (isDescending ? undefined : "Put the terms in order, highest power first.")
  );
}

export function pointSlopeFault({ left, right }: Link): FormFault {
  const fits = (rise: Expr, run: Expr): boolean =>
    isShiftedLetter(rise) &&
    !variablesOf(rise).includes("x") &&
    (isShiftedLetter(coreOf(run)) || rationalOf(run)?.equals(0) === true);
  return fits(left, right) || fits(right, left)
    ? undefined
    : "Write it in point-slope form, y − y₁ = m(x − x₁).";
}

export function standardLineFault({ left, right }: Link): FormFault {
  const [letters, number] = isPlainNumber(left) ? [right, left] : [left, right];
  const terms = termsOf(letters);
  const isArranged =
    isPlainNumber(number) &&
    terms.length === variablesOf(letters).length &&
    terms.every((term) => coreOf(term)?.kind === "variable");
  if (!isArranged) return "Write it in standard form, Ax + By = C.";
  const coefficients = [letters, number].flatMap((side) => [...valueOf(side).top.values()]);
  return coefficients.every(({ coefficient }) => coefficient.d === 1n)
    ? undefined
    : "Standard form uses integers, so clear the fractions and decimals.";
}
