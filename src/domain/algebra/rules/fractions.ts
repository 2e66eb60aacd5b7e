import Fraction from "fraction.js";
import { gcd } from "../exact/integers";
import type { Pairs } from "../steps/reason";
import { rule, type Stage } from "../steps/rule";
import { product, quotient, rational } from "../syntax/build";
import type { Expr, Quotient } from "../syntax/nodes";
import { factorsOf, termsOf } from "../syntax/traverse";
import { invert, monomialIn, writeFraction, writeMonomial, writeTerm } from "./monomial";
import {
  decimalIn,
  hasDecimal,
  isFraction,
  isNegated,
  isOne,
  numberIn,
  readAll,
  signedLike,
  unsigned,
  wholeIn,
  writerFor,
} from "./read";
import * as say from "./wording/fractions";
import { TIMES_ONE } from "./wording/polynomials";

export const mixedNumber = rule("mixed-number", "mixed", (node) => {
  const { whole, numerator, denominator } = node;
  const after = quotient(rational(whole * denominator + numerator), rational(denominator));
  return { after, reason: say.mixedNumber(node, after) };
});

/** `size` with the one sign that is left of those in front of, above and below a fraction's bar. */
export function withFractionSign(
  size: Expr,
  { numerator, denominator }: Quotient,
  term: Expr,
): Expr {
  return signedLike(term, signedLike(numerator, signedLike(denominator, size)));
}

export const reduceFraction = rule("reduce", "quotient", (node, term) => {
  const top = wholeIn(unsigned(node.numerator));
  const bottom = wholeIn(unsigned(node.denominator));
  if (!top || !bottom) return undefined;
  const common = gcd(top, bottom);
  if (common === 1n) return undefined;
  const split = (whole: bigint): Expr =>
    product([rational(whole / common), rational(common)], "dot");
  const after = withFractionSign(
    quotient(rational(top / common), rational(bottom / common)),
    node,
    term,
  );
  const buildSubstages = (): Stage[] => [
    {
      after: withFractionSign(quotient(split(top), split(bottom)), node, term),
      reason: say.showCommonFactor(common, term),
    },
    { after, reason: say.cancelCommonFactor(common) },
  ];
  return { after, reason: say.reduce(common, term), buildSubstages, takesSign: true };
});

export const fractionSign = rule("fraction-sign", "quotient", (node, term) => {
  const { numerator, denominator } = node;
  if (!isNegated(numerator) && !isNegated(denominator)) return undefined;
  const after = withFractionSign(quotient(unsigned(numerator), unsigned(denominator)), node, term);
  return { after, reason: say.fractionSign(after), takesSign: true };
});

export const divisionAsFraction = rule("division-as-fraction", "quotient", (node) =>
  node.style === "obelus"
    ? { after: { ...node, style: "bar" }, reason: say.DIVISION_AS_FRACTION }
    : undefined,
);

function hasFractionFactor(term: Expr): boolean {
  return factorsOf(unsigned(term)).some(isFraction);
}

function reciprocalOf(divisor: Expr): Expr {
  const size = unsigned(divisor);
  if (isFraction(size)) return signedLike(divisor, writeFraction(size.denominator, size.numerator));
  const monomial = hasFractionFactor(size) && monomialIn(divisor);
  if (monomial) return writeMonomial(invert(monomial), writerFor(size));
  return signedLike(divisor, quotient(rational(1), size));
}

export const divideFractions = rule("multiply-by-reciprocal", "quotient", (node) => {
  const { numerator, denominator } = node;
  const dividends = monomialIn(denominator) ? termsOf(numerator) : [numerator];
  if (![...dividends, denominator].some(hasFractionFactor)) return undefined;
  const reciprocal = reciprocalOf(denominator);
  return {
    after: product([numerator, reciprocal], "dot"),
    changed: [reciprocal],
    reason: say.multiplyByReciprocal(denominator, reciprocal),
  };
});

/** 6 · (x + 1)/3 is 2(x + 1): the denominator goes before anything is distributed. */
export const cancelDenominator = rule("multiply", "product", ({ factors }, term) => {
  const fraction = factors.find((factor) => !decimalIn(factor));
  const number = factors.find((factor) => decimalIn(factor));
  if (factors.length > 2 || !fraction || !number) return undefined;
  const size = unsigned(fraction);
  if (!isFraction(size) || size.numerator.kind !== "sum") return undefined;
  const bottom = decimalIn(size.denominator);
  const left = bottom && decimalIn(number)?.div(bottom);
  if (left?.d !== 1n) return undefined;
  const multiplier = signedLike(term, signedLike(fraction, rational(left)));
  return {
    after: writeTerm(multiplier, [size.numerator]),
    reason: say.cancelDenominator(unsigned(number), size.denominator, unsigned(multiplier)),
    takesSign: true,
  };
});

export const multiplyFractionByOne = rule("multiply", "product", ({ factors }) => {
  const [fraction, other] = factors.filter((factor) => !isOne(factor));
  if (!fraction || other || !isFraction(unsigned(fraction))) return undefined;
  return { after: fraction, reason: TIMES_ONE };
});

/** The fraction `top`/`bottom` paired with its lowest terms, or nothing if it does not reduce. */
function getCancellation(top: bigint, bottom: bigint): Pairs {
  if (gcd(top, bottom) === 1n) return [];
  return [[quotient(rational(top), rational(bottom)), rational(new Fraction(top, bottom))]];
}

/** 4/9 · 15/8 becomes 1/3 · 5/2, which keeps the products small. */
export const cancelBeforeMultiplying = rule("cancel-across", "product", (node) => {
  const [left, right, extra] = readAll(node.factors, numberIn) ?? [];
  if (!left || !right || extra || hasDecimal(node)) return undefined;
  const leftDivisor = gcd(left.n, right.d);
  const rightDivisor = gcd(right.n, left.d);
  if (leftDivisor === 1n && rightDivisor === 1n) return undefined;
  const factors = [
    rational(left.div(leftDivisor).mul(rightDivisor)),
    rational(right.div(rightDivisor).mul(leftDivisor)),
  ];
  const cancellations = [...getCancellation(left.n, right.d), ...getCancellation(right.n, left.d)];
  return { after: product(factors, "dot"), reason: say.explainCancellations(cancellations) };
});

function productWithoutOnes(factors: readonly Expr[]): Expr {
  return product(
    factors.filter((factor) => !isOne(factor)),
    "dot",
  );
}

/** A number in front of letters is their coefficient, which is left to the rule for monomials. */
export const multiplyFractions = rule("multiply-fractions", "product", ({ factors }, term) => {
  if (!factors.some(hasFractionFactor)) return undefined;
  const sizes = factors.flatMap((factor) =>
    hasFractionFactor(factor) ? factorsOf(unsigned(factor)) : unsigned(factor),
  );
  const tops = sizes.map((size) => (isFraction(size) ? size.numerator : size));
  const bottoms = sizes.map((size) => (isFraction(size) ? size.denominator : rational(1)));
  const signed = (size: Expr): Expr =>
    [term, ...factors].reduce((soFar, part) => signedLike(part, soFar), size);
  const across = {
    after: signed(quotient(productWithoutOnes(tops), productWithoutOnes(bottoms))),
    reason: say.multiplyAcross(term),
  };
  const [top, bottom] = [tops, bottoms].map((side) =>
    readAll(side, wholeIn)?.reduce((a, b) => a * b),
  );
  if (top === undefined || bottom === undefined) {
    const isCoefficient = sizes.filter(isFraction).every((size) => numberIn(size));
    return isCoefficient ? undefined : { ...across, takesSign: true };
  }
  const products: Pairs = [
    [product(tops, "dot"), rational(top)],
    [product(bottoms, "dot"), rational(bottom)],
  ];
  return {
    after: signed(quotient(rational(top), rational(bottom))),
    reason: say.multiplyFractions(
      term,
      products,
      sizes.find((size) => !isFraction(size)),
    ),
    takesSign: true,
  };
});
