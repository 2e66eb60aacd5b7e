import { LIMITS, tooLarge } from "../limits";
import { mapSubstages, rule, type Rewrite, type Stage } from "../steps/rule";
import { negation, power, product, rational, sum } from "../syntax/build";
import type { Expr, Product, Sum } from "../syntax/nodes";
import { print } from "../syntax/print";
import { mergeFactors, monomialIn, writeMonomial } from "./monomial";
import {
  contains,
  isNegated,
  isOne,
  opposite,
  signedLike,
  unsigned,
  wholeIn,
  writerFor,
} from "./read";
import * as say from "./wording/polynomials";

/** Above this a power of a sum no longer fits on a board. */
const HIGHEST_EXPANDED_POWER = 6n;

/** A sum with ± stands for two values, and is left for the solver to split. */
function isExpandable(expr: Expr): expr is Sum {
  return expr.kind === "sum" && !contains(expr, "plusMinus");
}

/** The product of some terms: worked out when they are monomials, and otherwise only written. */
function times(...terms: Expr[]): Expr {
  const written = product(terms.map(unsigned), "dot");
  const monomial = monomialIn(written);
  const size = monomial ? writeMonomial(mergeFactors(monomial), writerFor(written)) : written;
  return terms.reduce((soFar, term) => signedLike(term, soFar), size);
}

/** Each of `left` times each of `right`, as written and as worked out. */
function everyProduct(left: readonly Expr[], right: readonly Expr[]): [Expr, Expr][] {
  if (left.length * right.length > LIMITS.terms) throw tooLarge();
  return left.flatMap((a) => right.map((b): [Expr, Expr] => [product([a, b], "dot"), times(a, b)]));
}

export const distributeMinus = rule("distribute", "negation", ({ operand }) => {
  if (!isExpandable(operand)) return undefined;
  const after = sum(operand.terms.map(opposite));
  const buildSubstages = (): Stage[] => [
    {
      after: sum(everyProduct([rational(-1)], operand.terms).map(([written]) => written)),
      reason: say.MINUS_IS_NEGATIVE_ONE,
    },
    { after, reason: say.WORK_OUT_PRODUCTS },
  ];
  return { after, reason: say.distributeMinus(operand), buildSubstages };
});

export const distribute = rule("distribute", "product", ({ factors }, term) => {
  const index = factors.findIndex(isExpandable);
  const inside = factors[index];
  if (inside?.kind !== "sum") return undefined;
  const multiplier = signedLike(term, product(factors.filter((_, at) => at !== index)));
  if (!monomialIn(multiplier)) return undefined;
  if (isOne(multiplier)) return { after: inside, reason: say.TIMES_ONE, takesSign: true };
  const products = everyProduct([multiplier], inside.terms);
  const after = sum(products.map(([, worked]) => worked));
  const reason = say.distribute(multiplier, inside);
  const buildSubstages = (): Stage[] => [
    { after: sum(products.map(([written]) => written)), reason },
    { after, reason: say.explainProducts(products) },
  ];
  return { after, reason, buildSubstages, takesSign: true };
});

/** Applies `multiply` to the first two sums of a product. Its other factors wait outside. */
function onFirstTwoSums(
  multiply: (left: Sum, right: Sum) => Rewrite | undefined,
): (node: Product) => Rewrite | undefined {
  return ({ factors, style }) => {
    const [left, right] = factors.filter(isExpandable);
    const rewrite = left && right && multiply(left, right);
    if (!rewrite) return undefined;
    const first = factors.indexOf(left);
    const second = factors.indexOf(right, first + 1);
    const inPlace = ({ after, reason }: Stage): Stage => {
      const placed = factors.map((factor, at) => (at === first ? after : factor));
      const changed = factors.length > 2 ? [after] : undefined;
      return {
        after: product(
          placed.filter((_, at) => at !== second),
          style,
        ),
        changed,
        reason,
      };
    };
    return {
      ...inPlace(rewrite),
      leadUp: rewrite.leadUp?.map(inPlace),
      buildSubstages: mapSubstages(rewrite, inPlace),
    };
  };
}

export const multiplyConjugates = rule(
  "multiply-conjugates",
  "product",
  onFirstTwoSums((left, right) => {
    if (left.terms.length !== 2 || right.terms.length !== 2) return undefined;
    const others = right.terms.map((term) => print(term));
    const a = left.terms.find((term) => others.includes(print(term)));
    const flipped = left.terms.find((term) => term !== a && others.includes(print(opposite(term))));
    if (!a || !flipped) return undefined;
    const b = unsigned(flipped);
    const pattern = sum([power(a, rational(2)), negation(power(b, rational(2)))]);
    return {
      leadUp: [{ after: pattern, reason: say.conjugatePattern(a, b) }],
      after: sum([times(a, a), opposite(times(b, b))]),
      reason: say.workOutSquares(
        [a, b].map((base) => [power(base, rational(2)), times(base, base)]),
      ),
    };
  }),
);

export const multiplyPolynomials = rule(
  "multiply-polynomials",
  "product",
  onFirstTwoSums((left, right) => {
    const products = everyProduct(left.terms, right.terms);
    const after = sum(products.map(([, worked]) => worked));
    const eachByEach = say.multiplyPolynomials(left, right);
    const buildSubstages = (): Stage[] => [
      { after: sum(products.map(([written]) => written)), reason: eachByEach },
      { after, reason: say.WORK_OUT_PRODUCTS },
    ];
    return {
      after,
      reason: products.length === 4 ? say.foil(products) : eachByEach,
      buildSubstages,
    };
  }),
);

export const squareBinomial = rule("square-binomial", "power", ({ base, exponent }) => {
  const [a, second, third] = isExpandable(base) && wholeIn(exponent) === 2n ? base.terms : [];
  if (!a || !second || third) return undefined;
  const b = unsigned(second);
  const parts: [Expr, Expr][] = [
    [power(a, rational(2)), times(a, a)],
    [signedLike(second, product([rational(2), a, b], "dot")), times(rational(2), a, second)],
    [power(b, rational(2)), times(b, b)],
  ];
  return {
    leadUp: [
      {
        after: sum(parts.map(([written]) => written)),
        reason: say.squarePattern(a, b, isNegated(second)),
      },
    ],
    after: sum(parts.map(([, worked]) => worked)),
    reason: say.workOutSquares(parts),
  };
});

export const expandPower = rule("expand-power", "power", (node) => {
  const { base } = node;
  const exponent = wholeIn(node.exponent);
  if (!isExpandable(base) || !exponent) return undefined;
  if (exponent > HIGHEST_EXPANDED_POWER) throw tooLarge();
  const after = product([base, exponent === 2n ? base : power(base, rational(exponent - 1n))]);
  return { after, reason: say.expandPower(base, exponent) };
});
