import { signOf } from "../exact/surds";
import { surdOf } from "../exact/value";
import { rule, type Stage } from "../steps/rule";
import { decimal, negation, product, quotient, rational, sum } from "../syntax/build";
import {
  contains,
  decimalIn,
  hasDecimal,
  isOne,
  isZero,
  numberIn,
  readAll,
  signedLike,
  unsigned,
  writerFor,
} from "./read";
import * as say from "./wording/arithmetic";

/** A longer sum is added in one go, since a line for each term would be tedious. */
const MOST_TERMS_IN_PAIRS = 5;

export const doubleNegative = rule("double-negative", "negation", ({ operand }) => {
  if (operand.kind !== "negation") return undefined;
  return { after: operand.operand, reason: say.doubleNegative(operand.operand) };
});

export const negativeZero = rule("negative-zero", "negation", ({ operand }) =>
  isZero(operand) ? { after: operand, reason: say.NEGATIVE_ZERO } : undefined,
);

export const absoluteValue = rule("absolute-value", "absolute", (node) => {
  const value = surdOf(node.operand);
  if (!value) return undefined;
  const { operand } = node;
  const flipped = operand.kind === "negation" ? operand.operand : negation(operand);
  const after = signOf(value) < 0 ? flipped : operand;
  return { after, reason: say.absoluteValue(node, after) };
});

export const percent = rule("percent", "percent", (node) => {
  const value = decimalIn(node.operand);
  const after = value ? decimal(value.div(100)) : quotient(node.operand, rational(100));
  return { after, reason: say.percent(node, after) };
});

export const addNumbers = rule("add", "sum", ({ terms }) => {
  const values = readAll(terms, decimalIn);
  if (!values) return undefined;
  const count = terms.length > MOST_TERMS_IN_PAIRS ? terms.length : 2;
  const total = decimal(values.slice(0, count).reduce((a, b) => a.add(b)));
  const rest = terms.slice(count);
  return {
    after: sum([total, ...rest]),
    changed: rest.length > 0 ? [total] : undefined,
    reason: say.add(terms.slice(0, count), total, rest.length > 0),
  };
});

export const multiplyByZero = rule("multiply", "product", ({ factors }, term) =>
  factors.some(isZero)
    ? { after: rational(0), reason: say.multiplyByZero(term), takesSign: true }
    : undefined,
);

/** Whole numbers and decimals, two at a time. A fraction joins in only beside a decimal. */
export const multiplyNumbers = rule("multiply", "product", (node, term) => {
  const [first, second] = readAll(node.factors, numberIn) ?? [];
  if (!first || !second || (contains(node, "quotient") && !hasDecimal(node))) return undefined;
  const pair = signedLike(term, product(node.factors.slice(0, 2), node.style));
  const result = signedLike(term, writerFor(node)(first.mul(second)));
  const rest = node.factors.slice(2);
  return {
    after:
      rest.length > 0
        ? signedLike(result, product([unsigned(result), ...rest], node.style))
        : result,
    changed: rest.length > 0 ? [unsigned(result)] : undefined,
    reason: say.multiply(pair, result, rest.length > 0),
    takesSign: true,
  };
});

export const divideByZero = rule("divide-by-zero", "quotient", (node) =>
  isZero(node.denominator) ? { verdict: "undefined", reason: say.divideByZero(node) } : undefined,
);

export const divideZero = rule("divide", "quotient", (node) =>
  isZero(node.numerator) ? { after: rational(0), reason: say.divideZero(node) } : undefined,
);

export const divideByOne = rule("divide", "quotient", (node) =>
  isOne(node.denominator) ? { after: node.numerator, reason: say.divideByOne(node) } : undefined,
);

/** A division that comes out even, or that has a decimal in it. Any other stays a fraction. */
export const divideNumbers = rule("divide", "quotient", (node, term) => {
  const top = decimalIn(node.numerator);
  const bottom = decimalIn(node.denominator);
  const value = top && bottom && top.div(bottom);
  if (!value || (value.d !== 1n && !hasDecimal(node))) return undefined;
  const after = signedLike(term, decimal(value));
  const reason = say.divide(signedLike(term, node), after);
  const divisor = unsigned(node.denominator);
  if (divisor.kind !== "number" || divisor.places === 0) return { after, reason, takesSign: true };

  const shift = 10n ** BigInt(divisor.places);
  const shifted = signedLike(
    term,
    quotient(decimal(top.mul(shift)), decimal(bottom.mul(shift)), node.style),
  );
  const buildSubstages = (): Stage[] => [
    { after: shifted, reason: say.makeDivisorWhole(shift) },
    { after, reason: say.divide(shifted, after) },
  ];
  return { after, reason, buildSubstages, takesSign: true };
});
