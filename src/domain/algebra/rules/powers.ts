import Fraction from "fraction.js";
import { tryMath } from "../errors";
import { valueOf } from "../exact/value";
import { LIMITS, tooLarge } from "../limits";
import { mapSubstages, earlyRule, rule, type Rewrite, type Stage } from "../steps/rule";
import { absolute, power, product, quotient, rational, root } from "../syntax/build";
import type { Expr, Power } from "../syntax/nodes";
import { factorsOf } from "../syntax/traverse";
import { countOddPowers, factorIn, monomialIn, writeFactor, writeFraction } from "./monomial";
import {
  contains,
  isFraction,
  isNegated,
  isOne,
  isZero,
  numberIn,
  opposite,
  rationalRoot,
  signedLike,
  unsigned,
  wholeIn,
  writerFor,
} from "./read";
import * as say from "./wording/powers";

/** Up to this many factors of a power are written out. */
const MOST_FACTORS_SHOWN = 6n;
const ROOT_INDEXES = [2, 3, 4] as const;

/** Early, since there is no point in simplifying a base that is known not to be 0. */
export const zeroExponent = earlyRule("zero-exponent", "power", (node) => {
  const base = isZero(node.exponent) && tryMath(() => valueOf(node.base));
  if (!base || !base.ok || base.value.top.size === 0) return undefined;
  return { after: rational(1), reason: say.zeroExponent(node) };
});

export const zeroToTheZero = rule("zero-to-the-zero", "power", ({ base, exponent }) =>
  isZero(base) && isZero(exponent)
    ? { verdict: "undefined", reason: say.ZERO_TO_THE_ZERO }
    : undefined,
);

export const firstPower = rule("evaluate-power", "power", (node) =>
  isOne(node.exponent) ? { after: node.base, reason: say.firstPower(node) } : undefined,
);

export function raiseNumber({ s, n, d }: Fraction, exponent: bigint): Fraction {
  const digits = Math.log10(Number(n > d ? n : d)) * Number(exponent);
  if (digits > LIMITS.digits) throw tooLarge();
  const times = digits === 0 ? 2n + (exponent % 2n) : exponent;
  return new Fraction((s * n) ** times, d ** times);
}

function rewriteNumericPower(node: Power): Rewrite | undefined {
  const base = numberIn(node.base);
  const exponent = wholeIn(node.exponent);
  if (!base || !exponent) return undefined;
  const after = writerFor(node.base)(raiseNumber(base, exponent));
  if (exponent > MOST_FACTORS_SHOWN) return { after, reason: say.evaluatePower(node, after) };
  const expanded = product(
    Array.from({ length: Number(exponent) }, () => node.base),
    isNegated(node.base) ? "implicit" : "dot",
  );
  const buildSubstages = (): Stage[] => [
    { after: expanded, reason: say.repeatFactor(node) },
    { after, reason: say.multiplyRepeated(node, expanded, after) },
  ];
  return { after, reason: say.evaluatePower(node, after, expanded), buildSubstages };
}

export const evaluatePower = rule("evaluate-power", "power", rewriteNumericPower);

/** −3² is often mistaken for (−3)², so its step says that the minus sign is outside the base. */
export const evaluateNegatedPower = earlyRule("evaluate-power", "negation", (node) => {
  const { operand } = node;
  if (operand.kind !== "power" || operand.base.kind !== "number" || isOne(operand.exponent))
    return undefined;
  const rewrite = rewriteNumericPower(operand);
  const keepSign = ({ after, reason }: Stage): Stage => ({
    after: { ...node, operand: after },
    changed: [after],
    reason,
  });
  return (
    rewrite && {
      ...keepSign(rewrite),
      reason: { ...rewrite.reason, why: say.WHY_SIGN_STAYS },
      buildSubstages: mapSubstages(rewrite, keepSign),
    }
  );
});

/** True for x⁻³ and (x⁻²y)⁻³, which the other exponent rules go on with, and false for (2y)⁻³. */
function keepsNegativeExponent(base: Expr): boolean {
  const monomial = contains(base, "variable") && !contains(base, "root") && monomialIn(base);
  if (!monomial) return false;
  return monomial.coefficient.equals(1) || monomial.factors.some(({ exponent }) => exponent.lt(0));
}

export const negativeExponent = rule("negative-exponent", "power", (node) => {
  const { base, exponent } = node;
  if (!numberIn(exponent)?.lt(0)) return undefined;
  const size = unsigned(base);
  const raised = (expr: Expr): Expr =>
    isOne(unsigned(exponent)) ? expr : power(expr, unsigned(exponent));
  if (isFraction(size)) {
    const after = raised(signedLike(base, writeFraction(size.denominator, size.numerator)));
    return { after, reason: say.FLIP_FRACTION };
  }
  if (keepsNegativeExponent(base)) return undefined;
  const after = quotient(rational(1), raised(base));
  return { after, reason: say.negativeExponent(node, after) };
});

export const rationalExponent = rule("rational-exponent", "power", (node) => {
  const base = numberIn(node.base);
  const exponent = numberIn(node.exponent);
  if (!base || !exponent || exponent.d > LIMITS.exponent) return undefined;
  const raised = (expr: Expr): Expr =>
    exponent.n === 1n ? expr : power(expr, rational(exponent.n));
  const index = ROOT_INDEXES.find((candidate) => BigInt(candidate) === exponent.d);
  if (index) {
    const after = raised(root(node.base, index));
    return { after, reason: say.exponentAsRoot(node, after, exponent) };
  }
  // There is no sign for a higher root, so it is taken at once or not at all.
  if (base.lt(0) && exponent.d % 2n === 0n)
    return { verdict: "not a real number", reason: say.evenRootOfNegative(node.base) };
  const size = rationalRoot(base.abs(), Number(exponent.d));
  const taken = size && signedLike(node.base, writerFor(node.base)(size));
  return taken && { after: raised(taken), reason: say.higherRoot(node.base, taken, exponent.d) };
});

/** (x²)^(1/2) is |x|, not x: an even root loses the sign that an odd power would bring back. */
function losesSign(inner: Fraction, outer: Fraction): boolean {
  return inner.n % 2n === 0n && inner.mul(outer).n % 2n !== 0n;
}

export const powerOfPower = rule("power-of-power", "power", (node) => {
  const inner = node.base.kind === "power" ? factorIn(node.base) : undefined;
  const outer = numberIn(node.exponent);
  if (!inner || !outer) return undefined;
  const exponent = inner.exponent.mul(outer);
  const after = writeFactor({ ...inner, exponent });
  if (losesSign(inner.exponent, outer)) {
    if (exponent.d !== 1n || exponent.lt(0)) return undefined;
    const magnitude = absolute(after);
    return {
      after: magnitude,
      reason: { ...say.powerOfPower(node, magnitude), why: say.WHY_BARS },
    };
  }
  const exponents = product([rational(inner.exponent), node.exponent], "dot");
  const buildSubstages = (): Stage[] => [
    { after: power(inner.base, exponents), reason: say.MULTIPLY_EXPONENTS },
    { after, reason: say.exponentProduct(exponents, exponent) },
  ];
  return { after, reason: say.powerOfPower(node, after), buildSubstages };
});

/** The factors of a term, with its minus sign on the number or standing alone as −1. */
function signedFactors(term: Expr): readonly Expr[] {
  const factors = factorsOf(unsigned(term));
  const [first, ...rest] = factors;
  if (!first || !isNegated(term)) return factors;
  return numberIn(first) ? [opposite(first), ...rest] : [rational(-1), ...factors];
}

export const powerOfProduct = rule("power-of-product", "power", (node) => {
  const { base, exponent } = node;
  const size = unsigned(base);
  const times = numberIn(exponent);
  if (!times || numberIn(base) || (isNegated(base) && times.d % 2n === 0n)) return undefined;
  // (xy)^(1/2) is also real where both are negative, but x^(1/2)y^(1/2) is not.
  const assumption = times.d % 2n === 0n &&
    countOddPowers(base) > 1 && { why: say.ASSUMES_POSITIVE };
  if (isFraction(size)) {
    const after = quotient(
      power(signedLike(base, size.numerator), exponent),
      power(size.denominator, exponent),
    );
    return { after, reason: { ...say.powerOfQuotient(node), ...assumption } };
  }
  const factors = signedFactors(base);
  if (factors.length < 2) return undefined;
  return {
    after: product(factors.map((factor) => power(factor, exponent))),
    reason: { ...say.powerOfProduct(node), ...assumption },
  };
});

export const evenPowerOfAbsolute = rule("even-power", "power", (node) => {
  const { base } = node;
  const exponent = wholeIn(node.exponent);
  if (base.kind !== "absolute" || !exponent || exponent % 2n !== 0n) return undefined;
  const after = power(base.operand, node.exponent);
  return { after, reason: say.explainEvenPower(node, after) };
});
