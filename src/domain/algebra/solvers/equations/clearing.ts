import Fraction from "fraction.js";
import { decimalPlaces, gcd, lcm } from "../../exact/integers";
import { unsigned, opposite } from "../../rules/read";
import { equation, negation, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { someNode, termsOf } from "../../syntax/traverse";
import type { Statement } from "../problem";
import type { StepWriter, Explanation } from "../step-writer";
import { applyOperation } from "./balance";
import { getAllTerms, hasVariable } from "./sides";
import { buildProduct, getNonzeroTerms, getTermParts, writeTerm } from "./terms";
import * as wording from "./wording";

export function hasFraction(node: MathNode): boolean {
  return someNode(node, ({ kind }) => kind === "quotient" || kind === "mixed");
}

/** Whether a factor contains a fraction that scaling its term would not clear: 2(x + 1/3). */
export function hasNestedFraction(line: Statement): boolean {
  return getAllTerms(line)
    .map(getTermParts)
    .some(({ factors, divisors }) => [...factors, ...divisors].some(hasFraction));
}

/** Multiplies `term` by `number` and by `multipliers`, which cancel with its divisors. */
function scaleTerm(
  writer: StepWriter,
  term: Expr,
  number: Fraction,
  multipliers: Expr[],
): readonly Expr[] {
  const parts = getTermParts(term);
  const factors = [...parts.factors];
  const divisors = [...parts.divisors];
  for (const factor of multipliers) {
    const match = divisors.findIndex((item) => print(item) === print(factor));
    if (match < 0) factors.push(factor);
    else divisors.splice(match, 1);
  }
  const coefficient = parts.coefficient.mul(number);
  return termsOf(writeTerm({ coefficient, factors, divisors }, writer.writeNumber));
}

/** Multiplies every term of every side, or divides them when `number` is one over something. */
export function scaleTerms<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  explanation: Explanation,
  number: Fraction,
  multipliers: Expr[] = [],
): Line {
  const multiplier = writeTerm(
    { coefficient: number, factors: multipliers, divisors: [] },
    rational,
  );
  const showScaledTerm = (term: Expr): Expr => {
    if (term.kind === "negation" && number.s > 0n) return negation(showScaledTerm(term.operand));
    return number.d === 1n
      ? product([multiplier, term], "dot")
      : quotient(term, writer.writeNumber(number.inverse()));
  };
  return applyOperation(writer, line, {
    explanation,
    unsimplified: (side) => sum(termsOf(side).map(showScaledTerm)),
    result: (side) =>
      sum(termsOf(side).flatMap((term) => scaleTerm(writer, term, number, multipliers))),
    reversesSigns: number.s < 0n,
  });
}

/** Multiplies through by whatever makes every coefficient whole and leaves nothing below a bar. */
export function clearDenominators<Line extends Statement>(writer: StepWriter, line: Line): Line {
  const terms = getAllTerms(line).map(getTermParts);
  const whole = terms.map(({ coefficient }) => coefficient.d).reduce(lcm);
  const divisors = terms.flatMap((term) => term.divisors);
  const multipliers = [...new Map(divisors.map((factor) => [print(factor), factor])).values()];
  if (whole === 1n && multipliers.length === 0) return line;
  if (!hasFraction(line)) {
    const powerOfTen = new Fraction(BigInt(`1${"0".repeat(decimalPlaces(whole) ?? 0)}`));
    return scaleTerms(writer, line, wording.explainClearDecimals(rational(powerOfTen)), powerOfTen);
  }
  const coefficient = new Fraction(whole);
  const denominator = writeTerm({ coefficient, factors: multipliers, divisors: [] }, rational);
  return scaleTerms(
    writer,
    line,
    wording.explainClearFractions(denominator),
    coefficient,
    multipliers,
  );
}

function splitFraction(side: Expr): [top: Expr, bottom: Expr] | undefined {
  const magnitude = unsigned(side);
  if (magnitude.kind !== "quotient" || magnitude.style !== "bar") return undefined;
  const { numerator, denominator } = magnitude;
  if (hasFraction(numerator) || hasFraction(denominator)) return undefined;
  return [magnitude === side ? numerator : opposite(numerator), denominator];
}

/** Cross-multiplies an equation that is one fraction equal to another. */
export function crossMultiply(
  writer: StepWriter,
  line: Relation,
  unknown: string,
): Relation | undefined {
  const [left, right] = line.sides.map(splitFraction);
  if (!left || !right || line.comparators.join() !== "=") return undefined;
  if (print(left[1]) === print(right[1])) return undefined;
  const [down, up] = [buildProduct(left[0], right[1]), buildProduct(left[1], right[0])];
  const after = hasVariable(down, unknown) ? equation(down, up) : equation(up, down);
  return writer.writeStep(wording.explainCrossMultiply(), after, after.sides);
}

/** Divides an equation with integer coefficients by their GCD, signed like its first term. */
export function divideByCommonFactor(writer: StepWriter, line: Relation): Relation {
  const coefficients = line.sides
    .flatMap(getNonzeroTerms)
    .map((term) => getTermParts(term).coefficient);
  const divisor = coefficients.map(({ n }) => n).reduce(gcd) * (coefficients[0]?.s ?? 1n);
  if (divisor === 1n) return line;
  const explanation = wording.explainDivideThrough(rational(divisor));
  return scaleTerms(writer, line, explanation, new Fraction(1n, divisor));
}
