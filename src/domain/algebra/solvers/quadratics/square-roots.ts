import { signOf } from "../../exact/surds";
import { surdOf, valueOf } from "../../exact/value";
import {
  equation,
  phrase,
  plusMinus,
  power,
  rational,
  root,
  sum,
  variable,
} from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf, variablesOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import { either } from "../equations/absolute";
import { removeTerm } from "../equations/balance";
import { scaleTerms } from "../equations/clearing";
import { isolate, simplifySides, swapSides, tidy } from "../equations/isolate";
import { mentions, type Solver } from "../equations/sides";
import { coreOf, opposite, termsWith } from "../equations/terms";
import { writtenValue } from "../equations/written-value";
import { quadraticOf } from "./coefficients";
import { inStandardOrder } from "./standard-form";
import * as say from "./wording";

/** Whether the unknown appears only in one square, as in 3(x − 2)² + 1 = 28. */
export function isLoneSquare(line: Relation, unknown: string): boolean {
  const cores = line.sides
    .flatMap((side) => termsWith(side, unknown))
    .map((term) => coreOf(term, unknown));
  const [core] = cores;
  if (core?.kind !== "power" || print(core.exponent) !== "2") return false;
  return cores.every((own) => own && print(own) === print(core));
}

function takeSquareRoots(board: Board, line: Relation, unknown: string, solve: Solver): void {
  const [square, value] = line.sides;
  if (square.kind !== "power" || mentions(value, unknown)) throw cannotSolve();
  const { base } = square;
  const number = surdOf(value);
  if (!number && variablesOf(value).length === 0) throw cannotSolve();
  const sign = number ? signOf(number) : 1;
  if (sign < 0) {
    board.write(say.negativeSquare(value), phrase("no solution"));
    return;
  }
  if (sign === 0)
    return solve(board, board.write(say.zeroSquare(), equation(base, value)), unknown);

  const size = number ? writtenValue(valueOf(root(value)), board.writeNumber) : root(value);
  const values = [size, opposite(size)] as const;
  const cases = either(equation(base, values[0]), equation(base, values[1]));
  if (print(size) === print(root(value))) board.write(say.takeRoots(value), cases, values);
  else {
    const roots = plusMinus(root(value));
    board.write(say.takeRoots(value), equation(base, roots), [roots]);
    board.write(say.simplifyAndSplit(root(value)), cases, values);
  }
  if (base.kind !== "variable") solve(board, cases, unknown);
}

/** Leaves x² + bx on the left and a number on the right. */
function prepareSquare(board: Board, start: Relation, unknown: string): Relation {
  let line = simplifySides(board, start);
  if (!quadraticOf(line.sides[0], unknown)) line = swapSides(board, line, unknown);
  for (const term of termsWith(line.sides[1], unknown)) {
    line = removeTerm(board, line, term, { gather: unknown });
  }
  const ordered = inStandardOrder(board, line.sides[0]);
  line = board.write(say.orderTerms(), equation(ordered, line.sides[1]), [ordered]);
  for (const term of termsOf(ordered).filter((own) => !mentions(own, unknown))) {
    line = removeTerm(board, line, term, { to: say.MAKE_ROOM });
  }
  const a = quadraticOf(line.sides[0], unknown)?.a;
  if (!a || a.equals(1)) return line;
  return scaleTerms(board, line, say.makeMonic(board.writeNumber(a), unknown), a.inverse());
}

export function completeTheSquare(
  board: Board,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const [left, right] = prepareSquare(board, start, unknown).sides;
  const b = quadraticOf(left, unknown)?.b;
  if (!b) throw cannotSolve();
  if (b.n === 0n) return takeSquareRoots(board, equation(left, right), unknown, solve);
  const write = board.writeNumber;
  const half = write(b.div(2));
  const added = write(b.mul(b).div(4));
  const total = sum([right, added]);
  const completed = equation(sum([...termsOf(left), added]), total);
  board.write(say.completeSquare(write(b), half, added), completed, [added]);
  const square = power(sum([variable(unknown), half]), rational(2));
  const line = equation(square, writtenValue(valueOf(total), write));
  takeSquareRoots(board, board.write(say.writeAsSquare(), line, line.sides), unknown, solve);
}

export function solveBySquareRoots(
  board: Board,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const line = tidy(board, start, unknown);
  if (!isLoneSquare(line, unknown)) return completeTheSquare(board, line, unknown, solve);
  takeSquareRoots(board, isolate(board, line, unknown), unknown, solve);
}
