import { holds } from "../../sets/truth";
import { phrase } from "../../syntax/build";
import { termsOf, variablesOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import type { Statement } from "../problem";
import { clearDenominators, crossMultiply, hasFraction } from "./clearing";
import { isolate, tidy } from "./isolate";
import { isOrdering, isSolved, mentions, sidesOf } from "./sides";
import { coreOf, partsOf } from "./terms";
import * as say from "./wording";

/** A lone fraction, as in (2/3)x + 4 = 10, is quicker to undo than to clear. */
function isWorthClearing(line: Statement, unknown: string): boolean {
  const terms = sidesOf(line).flatMap(termsOf);
  const parts = terms.map(partsOf);
  if (parts.some(({ above, below }) => [...above, ...below].some(hasFraction))) return false;
  const below = parts.flatMap((part) => part.below);
  if (below.some((factor) => isOrdering(line) || variablesOf(factor).length === 0)) return false;
  const fractions = terms.filter(hasFraction);
  const withUnknown = fractions.filter((term) => mentions(term, unknown));
  if (withUnknown.length === 0) return false;
  const isTangled = withUnknown.some(
    (term) => coreOf(term, unknown)?.kind === "sum" || partsOf(term).above.length > 1,
  );
  const isRepeated = sidesOf(line)
    .flatMap(termsOf)
    .filter((term) => mentions(term, unknown)).length;
  const branches = line.kind === "list" ? line.items.length : 1;
  const hasSums = terms.length > sidesOf(line).length;
  return isTangled || isRepeated > branches || (fractions.length > branches && hasSums);
}

function hasDecimalsToGather(line: Statement, unknown: string): boolean {
  const isOnBothSides = sidesOf(line).every((side) => mentions(side, unknown));
  return isOnBothSides && !hasFraction(line);
}

/** With the unknown gone, the line is true for every value or for none. */
function conclude(board: Board, line: Statement, unknown: string): void {
  const isTrue = holds(line);
  if (!isTrue && variablesOf(line).length > 0) throw cannotSolve();
  const answer = phrase(isTrue ? "all real numbers" : "no solution");
  board.write(say.unknownCancels(line, unknown, isTrue), answer);
}

export function solveLinear(board: Board, start: Statement, unknown: string): void {
  let line = (start.kind === "relation" && crossMultiply(board, start, unknown)) || start;
  if (isWorthClearing(line, unknown)) line = clearDenominators(board, line);
  line = tidy(board, line, unknown);
  if (isWorthClearing(line, unknown) || hasDecimalsToGather(line, unknown)) {
    line = tidy(board, clearDenominators(board, line), unknown);
  }
  line = isolate(board, line, unknown);
  if (!mentions(line, unknown)) conclude(board, line, unknown);
  else if (!isSolved(line, unknown)) throw cannotSolve();
}
