import Fraction from "fraction.js";
import { gcd } from "../../exact/integers";
import { degree } from "../../exact/polynomial";
import { polynomialToExpr } from "../../exact/to-expression";
import { polynomialOf } from "../../exact/value";
import { equation, negation, rational, sum } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { termsOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import { makeMove } from "../equations/balance";
import { clearDenominators, scaleTerms } from "../equations/clearing";
import { simplifySides, swapSides } from "../equations/isolate";
import { nonzeroTerms, opposite, partsOf } from "../equations/terms";
import * as say from "./wording";

export function leftMinusRight({ sides: [left, right] }: Relation): Expr {
  return sum([left, negation(right)]);
}

export function inStandardOrder(board: Board, expr: Expr): Expr {
  const polynomial = polynomialOf(expr);
  if (!polynomial) throw cannotSolve();
  return polynomialToExpr(polynomial, board.writeNumber);
}

/** Brings every term to the left, highest power first, and leaves 0 on the right. */
export function setToZero(board: Board, start: Relation, unknown: string): Relation {
  let line = simplifySides(board, start);
  const [left = 0, right = 0] = line.sides.map((side) => degree(polynomialOf(side) ?? new Map()));
  if (right > left) line = swapSides(board, line, unknown);
  const moved = nonzeroTerms(line.sides[1]);
  if (moved.length === 0) {
    const ordered = inStandardOrder(board, line.sides[0]);
    return board.write(say.orderTerms(), equation(ordered, rational(0)), [ordered]);
  }
  const shown = (side: Expr): Expr => sum([...termsOf(side), ...moved.map(opposite)]);
  const result = (side: Expr): Expr => inStandardOrder(board, shown(side));
  return makeMove(board, line, { note: say.setToZero(moved), shown, result });
}

/** Sets an equation to zero with the smallest whole coefficients, the first one positive. */
export function toSimplestStandardForm(board: Board, start: Relation, unknown: string): Relation {
  const line = clearDenominators(board, setToZero(board, start, unknown));
  const coefficients = termsOf(line.sides[0]).map((term) => partsOf(term).coefficient);
  const shared = coefficients.map(({ n }) => n).reduce(gcd) * (coefficients[0]?.s ?? 1n);
  if (shared === 1n) return line;
  return scaleTerms(board, line, say.divideThrough(rational(shared)), new Fraction(1n, shared));
}
