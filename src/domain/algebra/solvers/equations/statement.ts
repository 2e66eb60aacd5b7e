import { degree, symbolsOf } from "../../exact/polynomial";
import { isOpaqueSymbol } from "../../exact/powers";
import { signOf } from "../../exact/surds";
import { surdOf, valueOf } from "../../exact/value";
import { differenceOf, linksOf } from "../../sets/links";
import { equation, phrase, power, rational } from "../../syntax/build";
import type { List, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { someNode, variablesOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import type { QuadraticMethod, Statement } from "../problem";
import { solvePolynomial } from "../quadratics/polynomial";
import { solveAbsolute } from "./absolute";
import * as say from "./case-wording";
import { clearDenominators, crossMultiply } from "./clearing";
import { orderChain, solveParts, splitChain } from "./compound";
import { rejectExtraneous } from "./extraneous";
import { isolatePart } from "./isolate-part";
import { solveLinear } from "./linear";
import { holdsWithin, isOrdering, mentions, relationsOf } from "./sides";

function isInDenominator(node: MathNode, unknown: string): boolean {
  return someNode(node, (part) => part.kind === "quotient" && mentions(part.denominator, unknown));
}

/** 2^x and x^(−1) are out of reach, and x^0 would lose its exception at 0. */
function hasOddPower(node: MathNode, unknown: string): boolean {
  return someNode(
    node,
    (part) =>
      part.kind === "power" && mentions(part, unknown) && !/^[1-9]\d*$/.test(print(part.exponent)),
  );
}

function isLinear(line: Relation, unknown: string): boolean {
  if (holdsWithin(line, "absolute", unknown) || holdsWithin(line, "root", unknown)) return false;
  if (isInDenominator(line, unknown)) return false;
  return linksOf(line).every((link) => {
    const { top } = differenceOf(link);
    return degree(top, unknown) <= 1 && !symbolsOf(top).some(isOpaqueSymbol);
  });
}

/** The two cases of an absolute value or a square take the same moves, so they are made together. */
function movesTogether(line: List, unknown: string): boolean {
  const parts = relationsOf(line);
  const isAlike = ({ sides: [left, right, third] }: Relation): boolean =>
    left === parts[0]?.sides[0] && !mentions(right, unknown) && !third;
  return line.joiner === "or" && parts.every((part) => isAlike(part) && isLinear(part, unknown));
}

function solveChain(board: Board, chain: Relation, unknown: string): void {
  const places = chain.sides.map((side) => mentions(side, unknown)).join();
  if (chain.sides.length > 3 || !chain.comparators.every((sign) => /[<>]/.test(sign))) {
    throw cannotSolve();
  }
  if (places !== "false,true,false" || !isLinear(chain, unknown)) {
    return solveStatement(board, splitChain(board, chain), unknown);
  }
  solveLinear(board, chain, unknown);
  orderChain(board, unknown);
}

function solveFractional(board: Board, start: Relation, unknown: string): void {
  if (start.comparators[0] !== "=") throw cannotSolve();
  const line = crossMultiply(board, start, unknown) ?? clearDenominators(board, start);
  if (isInDenominator(line, unknown)) throw cannotSolve();
  solveStatement(board, line, unknown);
  rejectExtraneous(board, start, unknown, say.NO_ZERO_DENOMINATOR);
}

function solveRadical(board: Board, start: Relation, unknown: string): void {
  if (start.comparators[0] !== "=" || variablesOf(start).length > 1) throw cannotSolve();
  const [radical, other] = isolatePart(board, start, unknown, "root").sides;
  if (radical.kind !== "root" || radical.index !== 2) throw cannotSolve();
  const number = surdOf(other);
  if (number && signOf(number) < 0) {
    board.write(say.rootNeverNegative(other), phrase("no solution"));
    return;
  }
  const squared = equation(radical.radicand, power(other, rational(2)));
  solveStatement(board, board.write(say.squareSides(), squared, squared.sides), unknown);
  rejectExtraneous(board, start, unknown, say.SQUARING_ADDS);
}

/** Works an equation or inequality down to its solution, which is the board's last line. */
export function solveStatement(
  board: Board,
  statement: Statement,
  unknown: string,
  method?: QuadraticMethod,
): void {
  // A side that is undefined or too large is refused before any move is made.
  for (const { sides } of relationsOf(statement)) sides.forEach(valueOf);
  const isCompound = statement.kind === "list" || statement.sides.length > 2;
  const hasOtherLetters = variablesOf(statement).some((letter) => letter !== unknown);
  if (hasOddPower(statement, unknown) || (isCompound && hasOtherLetters && isOrdering(statement))) {
    throw cannotSolve();
  }

  if (statement.kind === "list") {
    if (movesTogether(statement, unknown)) solveLinear(board, statement, unknown);
    else solveParts(board, statement, unknown, solveStatement);
  } else if (isCompound) solveChain(board, statement, unknown);
  else if (isLinear(statement, unknown)) solveLinear(board, statement, unknown);
  else if (isInDenominator(statement, unknown)) solveFractional(board, statement, unknown);
  else if (holdsWithin(statement, "root", unknown)) solveRadical(board, statement, unknown);
  else if (holdsWithin(statement, "absolute", unknown)) {
    solveAbsolute(board, statement, unknown, solveStatement);
  } else solvePolynomial(board, statement, unknown, solveStatement, method);
}
