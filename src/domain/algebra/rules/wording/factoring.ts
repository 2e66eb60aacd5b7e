import { range } from "es-toolkit/math";
import { formula, type Markup } from "../../../typeset/markup";
import { equalities, equality, listInWords, type Pairs, type Reason } from "../../steps/reason";
import { product, rational, variable } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { contains, hasDecimal, isNegated } from "../read";
import { patternParts } from "./polynomials";

type Pair = readonly [bigint, bigint];

const MAX_LISTED_PRODUCT = 100;
const CALLED_PRIME = "A polynomial that can't be factored is called prime.";

export const STANDARD_ORDER: Reason = {
  action: "Put the terms in order, with the highest power first",
};
export const PAIR_UP: Reason = { action: "There are four terms, so group them in pairs" };
export const SPLIT_INTO_GROUPS: Reason = {
  action: "Split the terms into two groups that have a factor in common",
};
export const REPEATED_FACTOR: Reason = {
  action: "Write the repeated factor once, with an exponent",
};
export const COLLECT_FACTORS: Reason = {
  action: "Write the factors as one product, with any single term in front",
};

function describeCommonFactor(common: Expr): Markup {
  if (isNegated(common))
    return `The first term is negative, so use a negative common factor, ${formula(common)}.`;
  if (contains(common, "quotient") || hasDecimal(common))
    return `A common factor of ${formula(common)} leaves whole numbers.`;
  return `The greatest common factor of the terms is ${formula(common)}.`;
}

export function explainCommonFactor(common: Expr): Reason {
  return {
    action: `${describeCommonFactor(common)} Write it in front, and divide each term by it`,
  };
}

export function explainCommonFactorProducts(common: Expr): Reason {
  return {
    action: `${describeCommonFactor(common)} Write each term as ${formula(common)} times what is left`,
  };
}

export function explainFactoringOut(common: Expr): Reason {
  return {
    action: "Factor out",
    details: [formula(common)],
    why: "This is distributing in reverse.",
  };
}

export function explainSquares(binomial: Expr): Reason {
  return {
    action: `${formula(binomial)} is one perfect square minus another. Write each term as a square`,
  };
}

export function explainDifferenceOfSquares(a: Expr, b: Expr): Reason {
  return {
    action: "Use the difference of squares, $A^2-B^2=(A-B)(A+B)$. Here",
    details: patternParts(a, b),
  };
}

export function explainCubes(binomial: Expr): Reason {
  return { action: `Both terms of ${formula(binomial)} are perfect cubes. Write each as a cube` };
}

export function explainCubesPattern(a: Expr, b: Expr, isDifference: boolean): Reason {
  return {
    action: isDifference
      ? "Use the difference of cubes, $A^3-B^3=(A-B)(A^2+AB+B^2)$. Here"
      : "Use the sum of cubes, $A^3+B^3=(A+B)(A^2-AB+B^2)$. Here",
    details: patternParts(a, b),
  };
}

export function explainPerfectSquareTerms(trinomial: Expr, a: Expr, b: Expr): Reason {
  return {
    action: `The first and last terms of ${formula(trinomial)} are the squares of ${formula(a)} and ${formula(b)}, and the middle term is twice their product`,
  };
}

export function explainPerfectSquarePattern(a: Expr, b: Expr, isDifference: boolean): Reason {
  const sign = isDifference ? "-" : "+";
  return {
    action: `Use the perfect square pattern, $A^2${sign}2AB+B^2=(A${sign}B)^2$. Here`,
    details: patternParts(a, b),
  };
}

function describePair([p, q]: Pair): Markup {
  return `Find two numbers that multiply to $${p * q}$ and add to $${p + q}$: they are $${p}$ and $${q}$.`;
}

export function explainPair(pair: Pair): Reason {
  return { action: describePair(pair) };
}

export function explainBinomials(firstTerm: Expr, lastTerms: readonly Expr[]): Reason {
  return {
    action: `Write two binomials that start with ${formula(firstTerm)}, and end them with`,
    details: lastTerms.map((term) => formula(term)),
    why: "You can check by multiplying them back out.",
  };
}

export function explainGroupFactors(groups: Pairs): Reason {
  return { action: "Factor each group:", details: equalities(groups) };
}

export function explainMonicTrinomial(pair: Pair): Reason {
  return { action: `${describePair(pair)} Put one in each binomial` };
}

export function explainMiddleTermSplit(a: bigint, c: bigint, pair: Pair, middle: Expr): Reason {
  const ac = equality(product([rational(a), rational(c)], "dot"), rational(a * c));
  return {
    action: `Multiply the first and last coefficients: ${ac}. ${describePair(pair)} Use them to split ${formula(middle)}`,
  };
}

export function explainPairFactors(commons: readonly Expr[]): Reason {
  const taken = commons.map(
    (common, index) => `${formula(common)} from the ${index === 0 ? "first pair" : "second"}`,
  );
  return { action: `Factor ${listInWords(taken)}, so that the same binomial is left in both` };
}

export function explainSharedFactor(binomial: Expr): Reason {
  return { action: `Both parts have the factor ${formula(binomial)}, so factor it out` };
}

export function explainPerfectSquareGroup(trinomial: Expr, square: Expr): Reason {
  return {
    action: "Three of the terms make a perfect square:",
    details: [equality(trinomial, square)],
  };
}

export function explainFactorTheorem(
  polynomial: Expr,
  name: string,
  zero: Expr,
  factor: Expr,
): Reason {
  return {
    action: `${formula(polynomial)} is $0$ when ${equality(variable(name), zero)}, so ${formula(factor)} is a factor. Divide by it to get the other factor`,
  };
}

/** A sentence that lists the factor pairs of `integer`, or nothing when it is too large. */
function describeFactorPairs(integer: bigint): Markup {
  const magnitude = Math.abs(Number(integer));
  if (magnitude > MAX_LISTED_PRODUCT) return "";
  const pairs = range(1, Math.floor(Math.sqrt(magnitude)) + 1)
    .filter((divisor) => magnitude % divisor === 0)
    .map((divisor) => `$${divisor}*${magnitude / divisor}$`);
  return `Try ${listInWords(pairs)}, with either sign. `;
}

export function explainMissingPair(ac: bigint, b: bigint): Reason {
  return {
    action: `There is no common factor, so look for two integers that multiply to $${ac}$ and add to $${b}$. ${describeFactorPairs(ac)}No pair works`,
    why: CALLED_PRIME,
  };
}

export function explainMissingPattern(isSumOfSquares: boolean): Reason {
  const obstacle = isSumOfSquares
    ? "this is a sum of squares, not a difference"
    : "they fit no factoring pattern";
  return { action: `The terms have no common factor, and ${obstacle}`, why: CALLED_PRIME };
}

export function explainPrimeDivision(whole: bigint, prime: bigint): Reason {
  return {
    action: `The smallest prime that divides $${whole}$ is $${prime}$. Divide by it as many times as you can`,
  };
}

export function explainPrimeNumber(whole: bigint): Reason {
  return { action: `The only factors of $${whole}$ are $1$ and itself` };
}

export function explainOppositeFactor(before: Expr, after: Expr): Reason {
  return {
    action: "The two factors in parentheses are opposites, so take out a minus sign:",
    details: [equality(before, after)],
  };
}
