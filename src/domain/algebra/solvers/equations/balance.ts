import { valueOf } from "../../exact/value";
import { product, quotient, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf, variablesOf } from "../../syntax/traverse";
import { cannotSolve, type Board, type Note } from "../board";
import type { Statement } from "../problem";
import { simplifyLine } from "../simplify";
import { isOrdering, isSolved, mapSides, mentions, sidesOf, withSignsReversed } from "./sides";
import {
  addTerm,
  inverted,
  nonzeroTerms,
  opposite,
  partsOf,
  times,
  writeTerm,
  type TermParts,
} from "./terms";
import * as say from "./wording";
import { writtenValue } from "./written-value";

/** Something that is done to every side of a line. */
interface Move {
  readonly note: Note;
  /** A side with the move written out: 2x + 3 − 3. */
  readonly shown: (side: Expr) => Expr;
  /** What that comes to: 2x. */
  readonly result: (side: Expr) => Expr;
  readonly reversesSigns?: boolean;
}

function newTerms(before: Statement, after: Statement): Expr[] {
  const kept = sidesOf(before).flatMap(termsOf);
  return sidesOf(after)
    .flatMap(termsOf)
    .filter((term) => !kept.includes(term));
}

/** The move that leaves `unknown` alone stops short of its arithmetic, which becomes the last step. */
export function makeMove<Line extends Statement>(
  board: Board,
  line: Line,
  move: Move,
  unknown?: string,
): Line {
  const frame = move.reversesSigns ? withSignsReversed(line) : line;
  const shown = mapSides(frame, move.shown);
  const after = mapSides(frame, move.result);
  const writeMove = (reached: Line): Line => {
    const spare = board.spare();
    spare.write(move.note, shown, newTerms(line, shown));
    spare.write(say.simplifySides(line), reached, newTerms(shown, reached));
    return board.write(move.note, reached, newTerms(line, reached), spare.steps);
  };
  if (board.isSideWork || !unknown || !isSolved(after, unknown)) return writeMove(after);

  const isValue = (side: Expr): boolean => !mentions(side, unknown);
  const pending = mapSides(frame, (side) => (isValue(side) ? move.shown : move.result)(side));
  if (print(pending) === print(after)) {
    writeMove(shown);
    return board.write(say.leaveAlone(line, unknown), after, newTerms(shown, after));
  }
  writeMove(pending);
  const { steps, answer } = simplifyLine(pending);
  const note = say.workOut(sidesOf(pending).filter(isValue));
  const substeps = print(answer) === print(after) ? steps : [];
  return board.write(note, after, sidesOf(after).filter(isValue), substeps);
}

function isSameButForOrder(left: Expr, right: Expr): boolean {
  return [...print(left)].sort().join("") === [...print(right)].sort().join("");
}

/** Works a side out, unless that would only reorder a formula or bury the 5/9 of (5/9)(F − 32). */
function settled(board: Board, side: Expr): Expr {
  const value = writtenValue(valueOf(side), board.writeNumber);
  const letters = variablesOf(side).join();
  if (letters === "" || letters === "x") return value;
  const isScaledSum = side.kind === "product" && side.style === "implicit";
  return isSameButForOrder(side, value) || (isScaledSum && value.kind === "quotient")
    ? side
    : value;
}

/** Takes a term away from every side. */
export function removeTerm<Line extends Statement>(
  board: Board,
  line: Line,
  term: Expr,
  purpose: say.Purpose,
  unknown?: string,
): Line {
  const undoing = opposite(term);
  const shown = (side: Expr): Expr => sum([...nonzeroTerms(side), undoing]);
  const result = (side: Expr): Expr => {
    const total = addTerm(side, undoing, board.writeNumber);
    const isInStandardOrder = unknown && !mentions(total, unknown) && total.kind === "sum";
    return isInStandardOrder && /^x?$/.test(variablesOf(total).join())
      ? settled(board, total)
      : total;
  };
  const note = say.removeTerm(line, term, purpose);
  return makeMove(board, line, { note, shown, result }, unknown);
}

function undoing(
  line: Statement,
  multiplier: TermParts,
  core: Expr,
  board: Board,
): Omit<Move, "result"> {
  const { coefficient, above, below } = multiplier;
  const written = writeTerm(multiplier, board.writeNumber);
  if (below.length === 0 && !print(written).includes("/")) {
    const shown = (side: Expr): Expr =>
      quotient(side, written, print(side).includes("/") ? "obelus" : "bar");
    return { note: say.divide(line, written, core), shown };
  }
  const reciprocal = writeTerm(inverted(multiplier), rational);
  const isDivision = coefficient.n === 1n && above.length === 0;
  return {
    note: isDivision
      ? say.multiply(line, reciprocal)
      : say.multiplyByReciprocal(line, reciprocal, written),
    shown: (side) => multiplied(reciprocal, side),
  };
}

function multiplied(multiplier: Expr, side: Expr): Expr {
  return side.kind === "sum" ? times(multiplier, side) : product([side, multiplier], "dot");
}

/** Undoes whatever multiplies or divides `core` in the one term that makes up its side. */
export function removeCoefficient<Line extends Statement>(
  board: Board,
  line: Line,
  term: Expr,
  core: Expr,
  unknown: string,
): Line {
  if (term === core) return line;
  const parts = partsOf(term);
  const multiplier = { ...parts, above: parts.above.filter((factor) => factor !== core) };
  const others = [...multiplier.above, ...multiplier.below];
  const isPositive = (factor: Expr): boolean => /^(π|sqrt\(\d+\))$/.test(print(factor));
  if (isOrdering(line) && !others.every(isPositive)) {
    throw cannotSolve("The direction of that inequality depends on a value that isn't given.");
  }
  const divisor = term.kind === "quotient" && term.numerator === core && term.denominator;
  const { note, shown } = divisor
    ? { note: say.multiply(line, divisor), shown: (side: Expr) => multiplied(divisor, side) }
    : undoing(line, multiplier, core, board);
  const result = (side: Expr): Expr =>
    mentions(side, unknown) ? core : settled(board, shown(side));
  const reversesSigns = parts.coefficient.s < 0n;
  return makeMove(board, line, { note, shown, result, reversesSigns }, unknown);
}
