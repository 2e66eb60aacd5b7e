import { extractRoot, gcd } from "../../exact/integers";
import { symbolsOf, termDegree, type Polynomial } from "../../exact/polynomial";
import { divideRatios, type Ratio } from "../../exact/ratio";
import { rationalOf, valueOf } from "../../exact/value";
import type { Expr, Power, Root } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { someNode, termsOf, variablesOf } from "../../syntax/traverse";
import { isCombinationOf } from "../../sets/span";
import { isPlainNumber, withoutSign } from "./numbers";

/** What is still to be done to an answer, in words that don't give the result away. */
export type FormFault = string | undefined;

const BRACKETS = "Distribute to remove the parentheses.";
const ARITHMETIC = "Finish the arithmetic.";
const REDUCE = "Reduce the fraction.";

export function firstFault<T>(items: readonly T[], faultOf: (item: T) => FormFault): FormFault {
  for (const item of items) {
    const fault = faultOf(item);
    if (fault) return fault;
  }
  return undefined;
}

interface TermParts {
  readonly top: Expr[];
  readonly bottom: Expr[];
  minusSigns: number;
}

/** The factors above and below the bar, however the term nests them: (3/4)x and 3x/4 are alike. */
export function partsOf(term: Expr): TermParts {
  const parts: TermParts = { top: [], bottom: [], minusSigns: 0 };
  const gather = (expr: Expr, own: Expr[], other: Expr[]): void => {
    if (expr.kind === "negation") {
      parts.minusSigns += 1;
      gather(expr.operand, own, other);
    } else if (expr.kind === "quotient") {
      gather(expr.numerator, own, other);
      gather(expr.denominator, other, own);
    } else if (expr.kind === "product") expr.factors.forEach((part) => gather(part, own, other));
    else own.push(expr);
  };
  gather(term, parts.top, parts.bottom);
  return parts;
}

/** Whether a whole number above 1, or a letter, divides every term of all the polynomials. */
export function shareAFactor(...polynomials: Polynomial[]): boolean {
  const terms = polynomials.flatMap((polynomial) => [...polynomial.values()]);
  const areWhole = terms.every(({ coefficient }) => coefficient.d === 1n);
  return (
    (areWhole && terms.reduce((shared, { coefficient }) => gcd(shared, coefficient.n), 0n) > 1n) ||
    polynomials.flatMap(symbolsOf).some((name) => terms.every((term) => termDegree(term, name) > 0))
  );
}

function rootFault({ radicand, index }: Root): FormFault {
  const { top, bottom } = partsOf(radicand);
  const holdsPower = (factor: Expr): boolean =>
    factor.kind === "number"
      ? factor.value.d > 1n ||
        factor.value.lte(1) ||
        extractRoot(factor.value.n, index).outside > 1n
      : factor.kind === "power" && rationalOf(factor.exponent)?.gte(index) === true;
  if (bottom.length > 0) return "Leave no fraction under the root.";
  return top.some(holdsPower) ? "The root can be simplified further." : simplifiedFault(radicand);
}

function powerFault({ base, exponent }: Power): FormFault {
  if (variablesOf(exponent).length > 0) return firstFault([base, exponent], simplifiedFault);
  if (base.kind !== "variable") {
    return variablesOf(base).length > 0
      ? "Apply the exponent to what is in parentheses."
      : ARITHMETIC;
  }
  if (exponent.kind === "negation") return "Write it with positive exponents.";
  if (rationalOf(exponent)?.equals(0)) return "Work out the zero exponent.";
  return isPlainNumber(exponent) ? simplifiedFault(exponent) : "Work out the exponent.";
}

function factorFault(factor: Expr): FormFault {
  if (factor.kind === "root") return rootFault(factor);
  if (factor.kind === "power") return powerFault(factor);
  if (factor.kind === "sum") return simplifiedFault(factor);
  if (factor.kind !== "absolute") return undefined;
  return variablesOf(factor).length > 0 ? simplifiedFault(factor.operand) : ARITHMETIC;
}

function numbersFault({ top, bottom, minusSigns }: TermParts): FormFault {
  const [above, ...moreAbove] = top.filter(isPlainNumber).map(rationalOf);
  const [below, ...moreBelow] = bottom.filter(isPlainNumber).map(rationalOf);
  if (moreAbove.length + moreBelow.length > 0) return ARITHMETIC;
  if (minusSigns > 1) return "Combine the minus signs.";
  if (above?.equals(0) && top.length + bottom.length > 1) return ARITHMETIC;
  if (!below) return undefined;
  const isReduced = below.d === 1n && below.n > 1n && (!above || above.div(below).d === below.n);
  return isReduced ? undefined : REDUCE;
}

/** A sum may be the whole top or bottom of a fraction, as in (x + 6)/2, if nothing cancels. */
function sumsFault({ top, bottom }: TermParts): FormFault {
  const isSum = (factor: Expr): boolean => factor.kind === "sum";
  if (![...top, ...bottom].some(isSum)) return undefined;
  const isOverNumber = !bottom.some(isSum);
  if (isOverNumber && (top.length > 1 || bottom.length === 0)) return BRACKETS;
  const valueOfAll = (factors: Expr[]): Polynomial =>
    valueOf({ kind: "product", factors, style: "dot" }).top;
  return shareAFactor(valueOfAll(top), valueOfAll(bottom)) ? REDUCE : undefined;
}

function termFault(term: Expr): FormFault {
  const parts = partsOf(term);
  const factors = [...parts.top, ...parts.bottom];
  const fault = firstFault(factors, factorFault) ?? sumsFault(parts) ?? numbersFault(parts);
  if (fault) return fault;
  if (parts.bottom.some((factor) => someNode(factor, ({ kind }) => kind === "root")))
    return "Leave no root in the denominator.";
  if (factors.filter(({ kind }) => kind === "root").length > 1) return "Multiply the roots.";
  const bases = factors
    .filter((factor) => !isPlainNumber(factor))
    .map((factor) => print(factor.kind === "power" ? factor.base : factor));
  return new Set(bases).size < bases.length ? "Combine the powers of each letter." : undefined;
}

function areAlike(left: Ratio, right: Ratio): boolean {
  const { top, bottom } = divideRatios(left, right);
  return isCombinationOf(top, [bottom]);
}

/** Simplified: no brackets to multiply out, like terms combined, and each term in lowest terms. */
export function simplifiedFault(expr: Expr): FormFault {
  const terms = termsOf(expr);
  if (terms.some((term) => term !== expr && withoutSign(term).kind === "sum")) {
    return "Remove the parentheses.";
  }
  const fault = firstFault(terms, termFault);
  if (fault || terms.length === 1) return fault;
  const values = terms.map(valueOf);
  if (values.some(({ top }) => top.size === 0)) return "Leave out the zero term.";
  const hasLikeTerms = values.some((value, at) =>
    values.slice(0, at).some((earlier) => areAlike(earlier, value)),
  );
  if (!hasLikeTerms) return undefined;
  return terms.every(isPlainNumber) ? ARITHMETIC : "Combine the like terms.";
}
