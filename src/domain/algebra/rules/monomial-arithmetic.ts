import type Fraction from "fraction.js";
import { UNIT } from "../exact/polynomial";
import type { Pairs } from "../steps/reason";
import { earlyRule, rule, type Rewrite, type Stage } from "../steps/rule";
import { negation, power, product, quotient, rational, sum } from "../syntax/build";
import type { Expr, Product } from "../syntax/nodes";
import { childrenOf } from "../syntax/traverse";
import { withFractionSign } from "./fractions";
import {
  factorIn,
  mergeFactors,
  monomialIn,
  writeFactor,
  writeFraction,
  writeMonomial,
  writeTerm,
  type Factor,
  type Monomial,
} from "./monomial";
import {
  addedTerm,
  hasDecimal,
  isNegated,
  isOne,
  numberIn,
  readAll,
  signedLike,
  unsigned,
  wholeIn,
  writerFor,
} from "./read";
import * as say from "./wording/monomials";

/** At most one number, in front, and then each base once. 3 · 2ⁿ may keep its dot. */
function isStandardMonomial(parts: readonly Expr[], { style }: Product): boolean {
  const [first] = parts;
  const hasCoefficient = first && !isNegated(first) && !isOne(first) && numberIn(first);
  const factors = readAll(hasCoefficient ? parts.slice(1) : parts, factorIn);
  if (!factors) return false;
  const hasRepeatedBase =
    factors.length > 1 &&
    mergeFactors({ coefficient: UNIT, factors }).factors.length < factors.length;
  return (
    !hasRepeatedBase && (style === "implicit" || factors.some(({ base }) => base.kind === "power"))
  );
}

/** The small products that make up a product of monomials: its numbers, each letter, its roots. */
function getPartialProducts(parts: readonly Monomial[], term: Expr): Pairs {
  const write = writerFor(term);
  const numbers = parts
    .map(({ coefficient }, at) =>
      write(at === 0 && isNegated(term) ? coefficient.neg() : coefficient),
    )
    .filter((number) => !isOne(number));
  const byBase = new Map<string, Expr[]>();
  for (const factor of parts.flatMap(({ factors }) => factors)) {
    const isNumericRoot = factor.base.kind === "root" && !!wholeIn(factor.base.radicand);
    const key = isNumericRoot ? "roots" : factor.key;
    byBase.set(key, [...(byBase.get(key) ?? []), writeFactor(factor)]);
  }
  return [numbers, ...byBase.values()].flatMap((group) => {
    const written = product(group, "dot");
    const monomial = group.length > 1 && monomialIn(written);
    if (!monomial) return [];
    const { coefficient, factors } = mergeFactors(monomial);
    return [[written, writeTerm(write(coefficient), factors.map(writeFactor))] as const];
  });
}

/** Multiplies the monomials of a product. Sums among its factors wait to be distributed over. */
export const multiplyMonomials = rule("multiply", "product", (node, term) => {
  if (isStandardMonomial(node.factors, node)) return undefined;
  const written = node.factors.filter(monomialIn);
  const waiting = node.factors.filter((factor) => !written.includes(factor));
  if (written.length < 2 || isStandardMonomial(written, node)) return undefined;
  const whole = monomialIn(signedLike(term, product(written)));
  const parts = readAll(written, monomialIn);
  if (!whole || !parts) return undefined;

  const { coefficient, factors } = mergeFactors(whole);
  const number = writerFor(node)(coefficient);
  const after = writeTerm(number, [...factors.map(writeFactor), ...waiting]);
  const products = getPartialProducts(parts, term);
  // In 2√3 · √3 the roots yield a coefficient, so the partial products do not reach the result.
  const hasRootCoefficient = !coefficient.equals(whole.coefficient) && !whole.coefficient.equals(1);
  const total: Pairs =
    products.length === 0 || hasRootCoefficient
      ? [
          [
            signedLike(term, product(written, node.style)),
            writeTerm(number, factors.map(writeFactor)),
          ],
        ]
      : [];
  const reason = say.explainMonomialProduct(products, total);
  const unadded = factors.map((factor) => {
    const exponents = whole.factors.filter(({ key }) => key === factor.key);
    if (exponents.length < 2 || factor.base.kind === "root") return writeFactor(factor);
    return power(factor.base, sum(exponents.map(({ exponent }) => addedTerm(rational(exponent)))));
  });
  const hasAddedExponents = unadded.some(
    (part) => part.kind === "power" && part.exponent.kind === "sum",
  );
  const buildSubstages = (): Stage[] => [
    {
      after: writeTerm(number, [...unadded, ...waiting]),
      reason: say.addExponents(!isOne(unsigned(number))),
    },
    { after, reason: say.WORK_OUT_EXPONENTS },
  ];
  return {
    after,
    reason,
    buildSubstages: hasAddedExponents ? buildSubstages : undefined,
    takesSign: true,
  };
});

/** Early, so that 15 · (3/5)(x + 2) becomes 9(x + 2) before the fraction is distributed. */
export const multiplyCoefficients = earlyRule("multiply", "product", (node, term) => {
  const [first, second, extra] = node.factors;
  if (!first || second?.kind !== "product" || extra) return undefined;
  const [coefficient, group, otherFactor] = second.factors;
  if (!coefficient || group?.kind !== "sum" || otherFactor) return undefined;
  const value = readAll([first, coefficient], numberIn)?.reduce((a, b) => a.mul(b));
  if (!value) return undefined;
  const multiplier = signedLike(term, writerFor(node)(value));
  const numbers = signedLike(term, product([first, coefficient], "dot"));
  return {
    after: writeTerm(multiplier, [group]),
    reason: say.explainMonomialProduct([[numbers, multiplier]], []),
    takesSign: true,
  };
});

/** Where a base ends up when it is divided by itself, with its exponents not yet subtracted. */
interface Leftover {
  readonly isBelow: boolean;
  readonly unsubtracted: readonly Expr[];
  readonly worked: readonly Expr[];
}

function leftover(above: Factor, below: Factor | undefined): Leftover {
  const alone = [writeFactor(above)];
  if (!below) return { isBelow: false, unsubtracted: alone, worked: alone };
  if (above.exponent.equals(below.exponent))
    return { isBelow: false, unsubtracted: [], worked: [] };
  const isBelow = above.exponent.gt(0) && below.exponent.gt(above.exponent);
  const [from, taken] = isBelow
    ? [below.exponent, above.exponent]
    : [above.exponent, below.exponent];
  return {
    isBelow,
    unsubtracted: [power(above.base, sum([rational(from), negation(rational(taken))]))],
    worked: [writeFactor({ ...above, exponent: from.sub(taken) })],
  };
}

function fractionOf(
  number: Expr,
  leftovers: readonly Leftover[],
  form: "unsubtracted" | "worked",
): Expr {
  const side = (isBelow: boolean): Expr[] =>
    leftovers.flatMap((part) => (part.isBelow === isBelow ? part[form] : []));
  const [top, bottom] =
    number.kind === "quotient" ? [number.numerator, number.denominator] : [number, rational(1)];
  return writeFraction(writeTerm(top, side(false)), writeTerm(bottom, side(true)));
}

function isInLowestTerms(top: Fraction, bottom: Fraction, node: Expr): boolean {
  return bottom.equals(1) || (!hasDecimal(node) && top.div(bottom).d === bottom.n);
}

export const divideMonomials = rule("divide", "quotient", (node, term) => {
  const top = monomialIn(unsigned(node.numerator));
  const bottom = monomialIn(unsigned(node.denominator));
  if (!top || !bottom) return undefined;
  const write = writerFor(node);
  const number = write(top.coefficient.div(bottom.coefficient));
  const divisions: [Expr, Expr][] = isInLowestTerms(top.coefficient, bottom.coefficient, node)
    ? []
    : [
        [
          signedLike(
            term,
            quotient(
              signedLike(node.numerator, write(top.coefficient)),
              signedLike(node.denominator, write(bottom.coefficient)),
            ),
          ),
          withFractionSign(number, node, term),
        ],
      ];
  const leftovers = top.factors.map((above) => {
    const below = bottom.factors.find(({ key }) => key === above.key);
    const part = leftover(above, below);
    if (below)
      divisions.push([
        quotient(writeFactor(above), writeFactor(below)),
        fractionOf(rational(1), [part], "worked"),
      ]);
    return part;
  });
  if (divisions.length === 0) return undefined;
  for (const below of bottom.factors) {
    if (top.factors.every(({ key }) => key !== below.key))
      leftovers.push({ ...leftover(below, undefined), isBelow: true });
  }

  const after = withFractionSign(fractionOf(number, leftovers, "worked"), node, term);
  const subtracted = leftovers.filter(({ unsubtracted, worked }) => unsubtracted[0] !== worked[0]);
  const buildSubstages = (): Stage[] => [
    {
      after: withFractionSign(fractionOf(number, leftovers, "unsubtracted"), node, term),
      reason: say.subtractExponents(
        !bottom.coefficient.equals(1),
        subtracted.some(({ isBelow }) => isBelow),
      ),
    },
    { after, reason: say.WORK_OUT_EXPONENTS },
  ];
  return {
    after,
    reason: say.explainMonomialQuotient(divisions, after, subtracted.length > 0),
    buildSubstages: subtracted.length > 0 ? buildSubstages : undefined,
    takesSign: true,
  };
});

function negativePowersIn(expr: Expr): Expr[] {
  const factor = factorIn(expr);
  if (!factor) return childrenOf(expr).flatMap(negativePowersIn);
  return factor.exponent.lt(0) ? [expr] : [];
}

function withPositiveExponents(node: Expr): Rewrite | undefined {
  const powers = negativePowersIn(node);
  const monomial = powers.length > 0 && monomialIn(node);
  if (!monomial) return undefined;
  return { after: writeMonomial(monomial, writerFor(node)), reason: say.positiveExponents(powers) };
}

/** These run last, so that the other exponent rules have done their work before anything moves. */
export const POSITIVE_EXPONENTS = (["power", "product", "quotient"] as const).map((kind) =>
  earlyRule("negative-exponent", kind, withPositiveExponents),
);
