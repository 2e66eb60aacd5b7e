import Fraction from "fraction.js";
import { decimalPlaces, lcm } from "../../exact/integers";
import { equation, negation, product, quotient, rational, sum } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { someNode, termsOf } from "../../syntax/traverse";
import type { Board, Note } from "../board";
import type { Statement } from "../problem";
import { makeMove } from "./balance";
import { mentions, sidesOf } from "./sides";
import { opposite, partsOf, times, writeTerm } from "./terms";
import * as say from "./wording";

export function hasFraction(node: MathNode): boolean {
  return someNode(node, ({ kind }) => kind === "quotient" || kind === "mixed");
}

/** Multiplies a term by a number and by `factors`, which cancel with those below its bar. */
function scaledTerms(board: Board, term: Expr, number: Fraction, factors: Expr[]): readonly Expr[] {
  const parts = partsOf(term);
  const above = [...parts.above];
  const below = [...parts.below];
  for (const factor of factors) {
    const match = below.findIndex((own) => print(own) === print(factor));
    if (match < 0) above.push(factor);
    else below.splice(match, 1);
  }
  const coefficient = parts.coefficient.mul(number);
  return termsOf(writeTerm({ coefficient, above, below }, board.writeNumber));
}

/** Multiplies every term of every side, or divides them when `number` is one over something. */
export function scaleTerms<Line extends Statement>(
  board: Board,
  line: Line,
  note: Note,
  number: Fraction,
  factors: Expr[] = [],
): Line {
  const multiplier = writeTerm({ coefficient: number, above: factors, below: [] }, rational);
  const shownTerm = (term: Expr): Expr => {
    if (term.kind === "negation" && number.s > 0n) return negation(shownTerm(term.operand));
    return number.d === 1n
      ? product([multiplier, term], "dot")
      : quotient(term, board.writeNumber(number.inverse()));
  };
  return makeMove(board, line, {
    note,
    shown: (side) => sum(termsOf(side).map(shownTerm)),
    result: (side) =>
      sum(termsOf(side).flatMap((term) => scaledTerms(board, term, number, factors))),
    reversesSigns: number.s < 0n,
  });
}

/** Multiplies through by whatever makes every coefficient whole and leaves nothing below a bar. */
export function clearDenominators<Line extends Statement>(board: Board, line: Line): Line {
  const terms = sidesOf(line).flatMap(termsOf).map(partsOf);
  const whole = terms.map(({ coefficient }) => coefficient.d).reduce(lcm);
  const below = terms.flatMap((term) => term.below);
  const factors = [...new Map(below.map((factor) => [print(factor), factor])).values()];
  if (whole === 1n && factors.length === 0) return line;
  if (!hasFraction(line)) {
    const powerOfTen = new Fraction(BigInt(`1${"0".repeat(decimalPlaces(whole) ?? 0)}`));
    return scaleTerms(board, line, say.clearDecimals(rational(powerOfTen)), powerOfTen);
  }
  const coefficient = new Fraction(whole);
  const denominator = writeTerm({ coefficient, above: factors, below: [] }, rational);
  return scaleTerms(board, line, say.clearFractions(denominator), coefficient, factors);
}

function asFraction(side: Expr): [top: Expr, bottom: Expr] | undefined {
  const unsigned = side.kind === "negation" ? side.operand : side;
  if (unsigned.kind !== "quotient" || unsigned.style !== "bar") return undefined;
  const { numerator, denominator } = unsigned;
  if (hasFraction(numerator) || hasFraction(denominator)) return undefined;
  return [unsigned === side ? numerator : opposite(numerator), denominator];
}

/** Cross-multiplies an equation that is one fraction equal to another. */
export function crossMultiply(board: Board, line: Relation, unknown: string): Relation | undefined {
  const [left, right] = line.sides.map(asFraction);
  if (!left || !right || line.comparators.join() !== "=") return undefined;
  const [down, up] = [times(left[0], right[1]), times(left[1], right[0])];
  const after = mentions(down, unknown) ? equation(down, up) : equation(up, down);
  return board.write(say.crossMultiply(), after, after.sides);
}
