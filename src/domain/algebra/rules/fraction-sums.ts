import { decimalPlaces, lcm } from "../exact/integers";
import { earlyRule, rule, type Stage } from "../steps/rule";
import { decimal, product, quotient, rational, sum } from "../syntax/build";
import type { Expr, Sum } from "../syntax/nodes";
import { likeness, monomialIn, writeFraction, writeMonomial } from "./monomial";
import {
  addedTerm,
  contains,
  decimalIn,
  hasDecimal,
  isFraction,
  numberIn,
  readAll,
  unsigned,
  wholeIn,
  writerFor,
} from "./read";
import * as say from "./wording/fractions";

/** A term of a sum, seen as a numerator over a whole number. */
interface Addend {
  readonly term: Expr;
  readonly top: Expr;
  readonly bottom: bigint;
}

function addendIn(term: Expr): Addend | undefined {
  const size = unsigned(term);
  if (contains(size, "plusMinus")) return undefined;
  if (isFraction(size)) {
    const bottom = wholeIn(size.denominator);
    return bottom ? { term, top: size.numerator, bottom } : undefined;
  }
  const monomial = monomialIn(size);
  if (!monomial || hasDecimal(size)) return monomial && { term, top: size, bottom: 1n };
  const { coefficient } = monomial;
  const top = writeMonomial({ ...monomial, coefficient: coefficient.mul(coefficient.d) }, rational);
  return { term, top, bottom: coefficient.d };
}

/** The terms of a sum that should become one fraction. x/2 + 1/3 is finished as it is. */
function addendsIn({ terms }: Sum): Addend[] | undefined {
  const addends = terms.some((term) => isFraction(unsigned(term))) && readAll(terms, addendIn);
  if (!addends) return undefined;
  if (addends.some(({ top }) => top.kind === "sum")) return addends;
  const tops = readAll(addends, ({ top }) => monomialIn(top));
  return tops && new Set(tops.map(likeness)).size === 1 ? addends : undefined;
}

/** Keeps a term's sign as it was written, so that + (−1/4) stays an added negative. */
function withSize(term: Expr, size: Expr): Expr {
  return term.kind === "negation" ? { ...term, operand: size } : size;
}

function overOneBar(addends: readonly Addend[], bottom: bigint): Stage {
  const tops = addends.map(({ term, top }) => withSize(term, addedTerm(top)));
  const value = readAll(tops, decimalIn)?.reduce((a, b) => a.add(b));
  const total = value && decimal(value);
  return {
    after: writeFraction(total ?? sum(tops), rational(bottom)),
    reason: say.combineNumerators(sum(tops), total),
  };
}

/** Early, so that 3/8 + 2/8 is added before 2/8 is reduced. */
export const addLikeFractions = earlyRule("add-fractions", "sum", (node) => {
  const addends = node.terms.every((term) => isFraction(unsigned(term))) && addendsIn(node);
  const bottom = addends ? addends[0]?.bottom : undefined;
  if (!addends || !bottom || addends.some((addend) => addend.bottom !== bottom)) return undefined;
  return overOneBar(addends, bottom);
});

function scaleTop(top: Expr, times: bigint): Expr {
  if (times === 1n) return top;
  const monomial = monomialIn(top);
  if (!monomial) return product([rational(times), top]);
  return writeMonomial(
    { ...monomial, coefficient: monomial.coefficient.mul(times) },
    writerFor(top),
  );
}

export const addUnlikeFractions = rule("common-denominator", "sum", (node) => {
  const addends = addendsIn(node);
  if (!addends) return undefined;
  const lcd = addends.map(({ bottom }) => bottom).reduce(lcm);
  const scaled = addends.map((addend) => {
    const top = scaleTop(addend.top, lcd / addend.bottom);
    return { ...addend, top, fraction: quotient(top, rational(lcd)) };
  });
  const renamed = scaled.filter(({ bottom }) => bottom !== lcd);
  const withLcd: Stage = {
    after: sum(scaled.map(({ term, fraction }) => withSize(term, fraction))),
    changed: renamed.map(({ fraction }) => fraction),
    reason: say.renameWithLcd(
      lcd,
      renamed.map(({ term, fraction }) => [unsigned(term), fraction]),
    ),
  };
  return { ...overOneBar(scaled, lcd), leadUp: [withLcd] };
});

/** Beside a decimal, fractions become decimals. If one would never end, it goes the other way. */
export const matchNumberForms = rule("match-number-forms", "sum", (node) => {
  const values = readAll(node.terms, numberIn);
  if (!values || !hasDecimal(node) || !contains(node, "quotient")) return undefined;
  const isDecimal = values.every(({ d }) => decimalPlaces(d) !== undefined);
  const pairs: [Expr, Expr][] = [];
  const terms = node.terms.map((term) => {
    const size = unsigned(term);
    const value = (isDecimal ? isFraction(size) : hasDecimal(size)) && numberIn(size);
    if (!value) return term;
    const converted = isDecimal ? decimal(value) : rational(value);
    pairs.push([size, converted]);
    return withSize(term, converted);
  });
  return {
    after: sum(terms),
    changed: pairs.map(([, converted]) => converted),
    reason: say.matchNumberForms(pairs, isDecimal),
  };
});
