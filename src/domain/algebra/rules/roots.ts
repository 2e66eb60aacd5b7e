import { extractRoot } from "../exact/integers";
import { signOf } from "../exact/surds";
import { surdOf } from "../exact/value";
import { earlyRule, rule } from "../steps/rule";
import { power, product, quotient, rational, root, sum } from "../syntax/build";
import type { Expr, Quotient, Root } from "../syntax/nodes";
import { factorsOf } from "../syntax/traverse";
import { countOddPowers, monomialIn } from "./monomial";
import {
  contains,
  hasDecimal,
  isFraction,
  isNegated,
  isOne,
  numberIn,
  opposite,
  rationalRoot,
  signedLike,
  unsigned,
  wholeIn,
  writerFor,
} from "./read";
import * as say from "./wording/roots";

export const rootOfNegative = rule("root-of-negative", "root", (node) => {
  const value = node.index !== 3 && surdOf(node.radicand);
  if (!value || signOf(value) >= 0) return undefined;
  return { verdict: "not a real number", reason: say.rootOfNegative(node) };
});

export const perfectRoot = rule("simplify-root", "root", (node) => {
  const radicand = numberIn(node.radicand);
  const size = radicand && rationalRoot(radicand.abs(), node.index);
  if (!size) return undefined;
  const after = signedLike(node.radicand, writerFor(node)(size));
  return { after, reason: say.explainPerfectRoot(node, after) };
});

export const rootOfFraction = rule("root-of-fraction", "root", ({ radicand, index }) => {
  const value = numberIn(radicand);
  if (value && hasDecimal(radicand)) {
    const fraction = rational(value);
    return {
      after: root(fraction, index),
      changed: [fraction],
      reason: say.decimalAsFraction(radicand, fraction),
    };
  }
  const fraction = unsigned(radicand);
  if (!isFraction(fraction) || !monomialIn(fraction) || contains(fraction, "root"))
    return undefined;
  // √(x/y) is also real where both are negative, but √x/√y is not.
  const assumesPositive = index !== 3 && countOddPowers(fraction.denominator) > 0;
  if (assumesPositive && isNegated(radicand)) return undefined;
  const after = quotient(
    root(signedLike(radicand, fraction.numerator), index),
    root(fraction.denominator, index),
  );
  return { after, reason: say.explainRootOfFraction(assumesPositive) };
});

/** Early, so that (√8)² is 8 without a detour through 2√2. */
export const undoRoot = earlyRule("undo-root", "power", (node) => {
  const { base, exponent } = node;
  if (base.kind !== "root" || wholeIn(exponent) !== BigInt(base.index)) return undefined;
  const isReal = base.index === 3 || numberIn(base.radicand)?.gte(0);
  return isReal ? { after: base.radicand, reason: say.undoRoot(node, base) } : undefined;
});

export const powerOfRoot = rule("power-of-root", "power", (node) => {
  const { base } = node;
  const exponent = wholeIn(node.exponent);
  if (base.kind !== "root" || !exponent) return undefined;
  if (exponent === BigInt(base.index))
    return { after: base.radicand, reason: say.undoRoot(node, base) };
  return {
    after: root(power(base.radicand, node.exponent), base.index),
    reason: say.POWER_UNDER_ROOT,
  };
});

function rootAmongFactors(term: Expr): Root | undefined {
  return factorsOf(unsigned(term)).find((factor) => factor.kind === "root");
}

/** √6/√2 is √(6/2), which saves rationalizing. */
export const divideRoots = rule("divide-roots", "quotient", ({ numerator, denominator }) => {
  if (numerator.kind !== "root" || denominator.kind !== "root") return undefined;
  const top = wholeIn(numerator.radicand);
  const bottom = wholeIn(denominator.radicand);
  if (!top || !bottom || top % bottom !== 0n || numerator.index !== denominator.index)
    return undefined;
  return {
    after: root(quotient(numerator.radicand, denominator.radicand), numerator.index),
    reason: say.DIVIDE_ROOTS,
  };
});

function scaledBy({ numerator, denominator }: Quotient, multiplier: Expr): Expr {
  const style = multiplier.kind === "sum" ? "implicit" : "dot";
  const top = isOne(numerator) ? multiplier : product([numerator, multiplier], style);
  return quotient(top, product([denominator, multiplier], style));
}

export const rationalize = rule("rationalize", "quotient", (node) => {
  const below = rootAmongFactors(node.denominator);
  if (!below || contains(below.radicand, "root")) return undefined;
  const whole = wholeIn(below.radicand);
  if (below.index > 2 && !whole) return undefined;
  const missing = whole
    ? rational(extractRoot(whole ** BigInt(below.index - 1), below.index).inside)
    : below.radicand;
  const multiplier = root(missing, below.index);
  return {
    after: scaledBy(node, multiplier),
    changed: [multiplier],
    reason: say.rationalize(multiplier),
  };
});

export const rationalizeWithConjugate = rule("conjugate", "quotient", (node) => {
  const { denominator } = node;
  const [first, second, third] = denominator.kind === "sum" ? denominator.terms : [];
  if (!first || !second || third || contains(denominator, "plusMinus") || !surdOf(denominator))
    return undefined;
  const conjugate = sum([first, opposite(second)]);
  return {
    after: scaledBy(node, conjugate),
    changed: [conjugate],
    reason: say.conjugate(conjugate),
  };
});
