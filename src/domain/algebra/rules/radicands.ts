import type Fraction from "fraction.js";
import { extractRoot } from "../exact/integers";
import type { Reason } from "../steps/reason";
import { rule, type Rewrite, type Stage } from "../steps/rule";
import { absolute, product, rational, root } from "../syntax/build";
import type { Expr, Root } from "../syntax/nodes";
import { factorsOf, variablesOf } from "../syntax/traverse";
import {
  mergeFactors,
  monomialIn,
  writeFactor,
  writeMonomial,
  writeTerm,
  type Monomial,
} from "./monomial";
import { isNegated, isOne, unsigned, writerFor } from "./read";
import * as say from "./wording/roots";

/** Reads a radicand that is an integer times positive integer powers of variables. */
function readRadicand(radicand: Expr): Monomial | undefined {
  const monomial = monomialIn(radicand);
  const hasIntegerPowers = monomial?.factors.every(
    ({ base, exponent }) => base.kind === "variable" && exponent.d === 1n && exponent.gt(0),
  );
  return hasIntegerPowers && monomial?.coefficient.d === 1n ? monomial : undefined;
}

/**
 * The powers that come out of a root. An odd one needs absolute value bars, as in √(x²) = |x|,
 * unless the root is real only where its variable is not negative, as in √(x³) = x√x.
 */
function extractPowers(
  { coefficient, factors }: Monomial,
  index: Root["index"],
  isSignKnown: boolean,
): Expr[] {
  const oddFactors = factors.filter(({ exponent }) => exponent.n % 2n === 1n);
  const nonNegativeFactor = oddFactors.length === 1 && coefficient.gt(0) && oddFactors[0];
  return factors.flatMap((factor) => {
    const exponent = factor.exponent.div(index).floor();
    if (exponent.n === 0n) return [];
    const canBeNegative =
      exponent.n % 2n === 1n && factor !== nonNegativeFactor && factor.key !== "π";
    const extracted = writeFactor({ ...factor, exponent });
    return canBeNegative && index !== 3 && !isSignKnown ? absolute(extracted) : extracted;
  });
}

/** `isSignKnown` states that the product of the extracted powers cannot be negative. */
function extractPerfectFactor(node: Root, isSignKnown: boolean): Rewrite | undefined {
  const { index } = node;
  const radicand = readRadicand(node.radicand);
  if (!radicand) return undefined;
  const { coefficient, factors } = radicand;
  const { outside, inside } = extractRoot(coefficient.n, index);
  const [signOutside, signInside] = index === 3 ? [coefficient.s, 1n] : [1n, coefficient.s];
  const extracted = writeTerm(
    rational(signOutside * outside),
    extractPowers(radicand, index, isSignKnown),
  );
  if (isOne(extracted)) return undefined;

  const writePowers = (mapExponent: (exponent: Fraction) => Fraction): Expr[] =>
    factors
      .map((factor) => ({ ...factor, exponent: mapExponent(factor.exponent) }))
      .filter(({ exponent }) => exponent.n !== 0n)
      .map(writeFactor);
  const perfect = writeTerm(
    rational(signOutside * outside ** BigInt(index)),
    writePowers((exponent) => exponent.sub(exponent.mod(index))),
  );
  const rest = writeTerm(
    rational(signInside * inside),
    writePowers((exponent) => exponent.mod(index)),
  );
  const rootReason = say.explainPerfectRoot(root(perfect, index), extracted);
  if (isOne(rest)) return { after: extracted, reason: rootReason };

  const after = writeTerm(extracted, [root(rest, index)]);
  const split = product([perfect, rest], "dot");
  const buildSubstages = (): Stage[] => [
    { after: root(split, index), reason: say.findPerfectFactor(node, split) },
    {
      after: product([root(perfect, index), root(rest, index)], "dot"),
      reason: say.ROOT_OF_PRODUCT,
    },
    { after, reason: rootReason },
  ];
  return { after, reason: say.simplifyRoot(node, split, after), buildSubstages };
}

export const simplifyRoot = rule("simplify-root", "root", (node) =>
  extractPerfectFactor(node, false),
);

/** Whether √`radicand` being real proves that the variables it shares with `other` multiply to ≥ 0. */
function determinesSharedSign(radicand: Expr, other: Expr): boolean {
  const otherNames = variablesOf(other);
  return !isNegated(radicand) && variablesOf(radicand).every((name) => otherNames.includes(name));
}

/**
 * Multiplies two roots with variables in them. √(6x) · √(3x) is simplified in the same rewrite,
 * because its product √(18x²) no longer shows that x is not negative.
 */
export const multiplyRoots = rule("multiply-roots", "product", (node, term) => {
  const roots = node.factors
    .flatMap((factor) => factorsOf(unsigned(factor)))
    .filter((factor) => factor.kind === "root");
  const [left, right] = roots;
  if (!left || right?.index !== left.index) return undefined;
  const radicand = readRadicand(product([left.radicand, right.radicand]));
  const monomial = monomialIn(term);
  if (!radicand?.factors.length || !monomial) return undefined;

  const outside = mergeFactors({
    ...monomial,
    factors: monomial.factors.filter(
      ({ base, exponent }) => !exponent.equals(1) || !roots.some((other) => other === base),
    ),
  });
  const createStage = (result: Expr, reason: Reason): Rewrite => ({
    after: writeTerm(writerFor(node)(outside.coefficient), [
      ...outside.factors.map(writeFactor),
      result,
      ...roots.slice(2),
    ]),
    changed: [result],
    reason,
    takesSign: true,
  });
  const merged = root(writeMonomial(mergeFactors(radicand), rational), left.index);
  const hasOutside = node.factors.some(({ kind }) => kind !== "root");
  const multiplied = createStage(
    merged,
    say.explainRootProduct(product([left, right], "dot"), merged, hasOutside),
  );
  const isSignKnown =
    left.index === 2 &&
    (determinesSharedSign(left.radicand, right.radicand) ||
      determinesSharedSign(right.radicand, left.radicand));
  const simplified = isSignKnown && extractPerfectFactor(merged, true);
  if (!simplified) return multiplied;
  const reason = { ...simplified.reason, why: say.WHY_NO_BARS };
  return { ...createStage(simplified.after, reason), leadUp: [multiplied] };
});
