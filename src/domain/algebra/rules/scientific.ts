import Fraction from "fraction.js";
import { decimalPlaces } from "../exact/integers";
import { LIMITS, tooLarge } from "../limits";
import { earlyRule, type Rewrite, type Stage } from "../steps/rule";
import { decimal, power, product, quotient, rational } from "../syntax/build";
import type { Expr } from "../syntax/nodes";
import { factorsOf } from "../syntax/traverse";
import { raiseNumber } from "./powers";
import { decimalIn, signedLike, unsigned, wholeIn } from "./read";
import { powerOfProduct } from "./wording/powers";
import * as say from "./wording/scientific";

/** coefficient × 10^exponent, whether or not the coefficient is between 1 and 10. */
export interface Scaled {
  readonly coefficient: Fraction;
  readonly exponent: number;
}

const TEN = new Fraction(10);

export function scaledIn(expr: Expr): Scaled | undefined {
  const [number, ten, extra] = factorsOf(unsigned(expr));
  if (!number || ten?.kind !== "power" || extra || wholeIn(ten.base) !== 10n) return undefined;
  const coefficient = decimalIn(signedLike(expr, number));
  const exponent = decimalIn(ten.exponent);
  if (!coefficient?.n || exponent?.d !== 1n) return undefined;
  if (exponent.n > LIMITS.exponent) throw tooLarge();
  return { coefficient, exponent: exponent.valueOf() };
}

export function isScientific({ coefficient }: Scaled): boolean {
  return coefficient.abs().gte(1) && coefficient.abs().lt(10);
}

function powerOfTen(exponent: number): Expr {
  return power(rational(10), rational(exponent));
}

function writeScaled({ coefficient, exponent }: Scaled): Expr {
  const number = decimal(coefficient);
  return signedLike(number, product([unsigned(number), powerOfTen(exponent)], "cross"));
}

/** Moves the point of a coefficient that is not 0 until one digit stands in front of it. */
export function normalize({ coefficient, exponent }: Scaled): Stage {
  const estimate = coefficient.n.toString().length - coefficient.d.toString().length;
  const places = coefficient.abs().lt(TEN.pow(estimate)) ? estimate - 1 : estimate;
  const moved = coefficient.div(TEN.pow(places));
  return {
    after: writeScaled({ coefficient: moved, exponent: exponent + places }),
    reason: say.normalize(decimal(moved.abs()), places, exponent),
  };
}

/** The two stages that lead to `result`, and a third if its coefficient is out of range. */
function createRewrite(first: Stage, second: Stage, result: Scaled): Rewrite {
  return isScientific(result)
    ? { ...second, leadUp: [first] }
    : { ...normalize(result), leadUp: [first, second] };
}

/** Multiplies or divides the coefficients and the powers of ten separately. */
function combineScaled(
  left: Scaled,
  right: Scaled,
  verb: "Multiply" | "Divide",
): Rewrite | undefined {
  const isProduct = verb === "Multiply";
  const join = (a: Expr, b: Expr): Expr => (isProduct ? product([a, b], "dot") : quotient(a, b));
  const result = {
    coefficient: left.coefficient.mul(isProduct ? right.coefficient : right.coefficient.inverse()),
    exponent: left.exponent + (isProduct ? right.exponent : -right.exponent),
  };
  if (decimalPlaces(result.coefficient.d) === undefined) return undefined;
  const numbers = join(decimal(left.coefficient), decimal(right.coefficient));
  const tens = join(powerOfTen(left.exponent), powerOfTen(right.exponent));
  const grouped = { after: product([numbers, tens], "cross"), reason: say.REGROUP };
  const worked = {
    after: writeScaled(result),
    reason: say.combine(verb, [
      [numbers, decimal(result.coefficient)],
      [tens, powerOfTen(result.exponent)],
    ]),
  };
  return createRewrite(grouped, worked, result);
}

export const multiplyScientific = earlyRule("multiply-scientific", "product", ({ factors }) => {
  const halves =
    factors.length === 4 ? [product(factors.slice(0, 2)), product(factors.slice(2))] : factors;
  const [left, right] = halves.length === 2 ? halves.map(scaledIn) : [];
  return left && right && combineScaled(left, right, "Multiply");
});

export const divideScientific = earlyRule("divide-scientific", "quotient", (node) => {
  const top = scaledIn(node.numerator);
  const bottom = scaledIn(node.denominator);
  return top && bottom && combineScaled(top, bottom, "Divide");
});

export const raiseScientific = earlyRule("raise-scientific", "power", (node) => {
  const base =
    node.base.kind === "product" && node.base.style !== "implicit" && scaledIn(node.base);
  const exponent = wholeIn(node.exponent);
  if (!base || !exponent || exponent === 1n) return undefined;
  const result = {
    coefficient: raiseNumber(base.coefficient, exponent),
    exponent: base.exponent * Number(exponent),
  };
  const coefficientPower = power(decimal(base.coefficient), node.exponent);
  const tenPower = power(powerOfTen(base.exponent), node.exponent);
  const reason = say.explainPowers([
    [coefficientPower, decimal(result.coefficient)],
    [tenPower, powerOfTen(result.exponent)],
  ]);
  return createRewrite(
    { after: product([coefficientPower, tenPower], "cross"), reason: powerOfProduct(node) },
    { after: writeScaled(result), reason },
    result,
  );
});

/** An unwritten product, such as 3x² at x = 10, is left to the order of operations. */
export const moveDecimalPoint = earlyRule("move-decimal-point", "product", (node) => {
  const scaled = node.style === "implicit" ? undefined : scaledIn(node);
  if (!scaled?.exponent) return undefined;
  if (Math.abs(scaled.exponent) > LIMITS.digits) throw tooLarge();
  return {
    after: decimal(scaled.coefficient.mul(TEN.pow(scaled.exponent))),
    reason: say.moveDecimalPoint(powerOfTen(scaled.exponent), scaled.exponent),
  };
});
