import { product, sum } from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import type { Statement } from "../problem";
import { simplify, simplifyLine } from "../simplify";
import { removeCoefficient, removeTerm } from "./balance";
import { mapSides, mentions, sidesOf, withSidesSwapped } from "./sides";
import { coreOf, partsOf, termsWith, writeTerm } from "./terms";
import * as say from "./wording";

/** One multiplier and one divisor at most, around a core shown as □: 3□, (2/3)□, □/(−4), πr²□. */
const PLAIN_TERM =
  /^-?\(?(?:[\d.]+(?:\/\d+\))?)?(?:[^\d()*+/×÷%^-]|\^\d|_\d|\([^\d()]+\))+\)?(?:\/(?:[\w.]+|\(-[\d.]+\)))?$/;

/** Whether the moves can start on a side as it stands. Simplifying x/4 or 3(x − 2)² would not help. */
function isReady(side: Expr, unknown: string): boolean {
  const [term, another] = termsWith(side, unknown);
  const others = termsOf(side).filter((own) => own !== term);
  if (another || others.some((own) => own.kind === "sum" || "bracketed" in own)) return false;
  if (term) {
    const core = coreOf(term, unknown);
    const { coefficient, above, below } = partsOf(term);
    const isPadded = coefficient.equals(1) && above.length + below.length === 1 && term !== core;
    if (!core || core.kind === "sum" || coefficient.n === 0n || isPadded) return false;
    if (!PLAIN_TERM.test(print(term).replace(print(core), "□"))) return false;
    if ("bracketed" in term || others.some((own) => print(own) === "0")) return false;
  }
  return simplify(sum(others)).steps.length === 0;
}

export function simplifySides<Line extends Statement>(board: Board, line: Line): Line {
  const { steps, answer } = simplifyLine(line);
  board.copy(steps);
  return answer as Line;
}

/** Removes brackets and combines like terms, if there is need. */
export function tidy<Line extends Statement>(board: Board, line: Line, unknown: string): Line {
  return sidesOf(line).every((side) => isReady(side, unknown)) ? line : simplifySides(board, line);
}

export function swapSides(board: Board, line: Relation, unknown: string): Relation {
  return board.write(say.swapSides(line, unknown), withSidesSwapped(line));
}

/** Brings the unknown's terms to the left, by way of the side that keeps them positive. */
function gather(board: Board, start: Relation, unknown: string): Relation {
  const [left = [], right = []] = start.sides.map((side) => termsWith(side, unknown));
  const [leftTerm] = left;
  const [rightTerm] = right;
  if (!rightTerm) return start;
  if (!leftTerm) return swapSides(board, start, unknown);

  const remove = (line: Relation, term: Expr): Relation =>
    removeTerm(board, line, term, { gather: unknown }, unknown);
  const [onLeft, onRight] = [partsOf(leftTerm), partsOf(rightTerm)];
  const excess = onRight.coefficient.sub(onLeft.coefficient);
  const areSingle = [left, right, onLeft.above, onRight.above].every(({ length }) => length === 1);
  const [isLeftBare, isRightBare] = start.sides.map(({ kind }) => kind !== "sum");
  if (!areSingle || isLeftBare || excess.n === 0n || (excess.s < 0n && !isRightBare)) {
    return right.reduce(remove, start);
  }
  // Swapping first keeps 5 = x from being the line before the answer.
  if (isRightBare && excess.equals(1)) return remove(swapSides(board, start, unknown), leftTerm);
  return swapSides(board, remove(start, leftTerm), unknown);
}

/** ax − cx becomes (a − c)x. */
function factorOut<Line extends Statement>(
  board: Board,
  line: Line,
  side: Expr,
  unknown: string,
): Line {
  const cores = termsOf(side).map((term) => coreOf(term, unknown));
  const [core] = cores;
  if (!core || cores.some((own) => !own || print(own) !== print(core))) throw cannotSolve();
  const multipliers = termsOf(side).map((term) => {
    const parts = partsOf(term);
    const above = parts.above.filter((factor) => !mentions(factor, unknown));
    return writeTerm({ ...parts, above }, board.writeNumber);
  });
  const factored = product([core, sum(multipliers)]);
  const after = mapSides(line, (own) => (mentions(own, unknown) ? factored : own));
  return board.write(say.factorOut(core), after, [factored]);
}

/**
 * Gets the part of a tidy line that holds the unknown by itself: x, or |x − 1|, or (x + 2)². The
 * parts of a chain or an "or" move together, so they must hold the unknown in the same way.
 */
export function isolate<Line extends Statement>(board: Board, start: Line, unknown: string): Line {
  const isTwoSided = start.kind === "relation" && start.sides.length === 2;
  let line = isTwoSided ? (gather(board, start, unknown) as Line) : start;
  for (;;) {
    const side = sidesOf(line).find((own) => mentions(own, unknown));
    if (!side) return line;
    const constant = termsOf(side).find((term) => !mentions(term, unknown));
    if (constant) {
      const leave = sum(termsOf(side).filter((term) => term !== constant));
      line = removeTerm(board, line, constant, { leave }, unknown);
    } else if (side.kind === "sum") line = factorOut(board, line, side, unknown);
    else {
      const core = coreOf(side, unknown);
      if (!core) throw cannotSolve();
      line = removeCoefficient(board, line, side, core, unknown);
      if (core.kind !== "sum") return line;
    }
  }
}
