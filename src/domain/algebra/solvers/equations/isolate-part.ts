import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import { removeTerm } from "./balance";
import { scaleTerms } from "./clearing";
import { isolate, swapSides, tidy } from "./isolate";
import { holdsWithin } from "./sides";
import { coreOf, partsOf, termsWith } from "./terms";
import * as say from "./wording";

/** Gets the one absolute value or root by itself on the left, with all else on the right. */
export function isolatePart(
  board: Board,
  start: Relation,
  unknown: string,
  kind: "absolute" | "root",
): Relation {
  let line = tidy(board, start, unknown);
  const isHolder = (term: Expr): boolean => holdsWithin(term, kind, unknown);
  const terms = line.sides.flatMap((side) => termsWith(side, unknown));
  const holders = terms.filter(isHolder);
  const cores = holders.map((term) => coreOf(term, unknown));
  const [holder] = holders;
  const [core] = cores;
  if (!holder) return line;
  if (core?.kind !== kind || cores.some((own) => !own || print(own) !== print(core))) {
    throw cannotSolve();
  }
  if (holders.length === terms.length) return isolate(board, line, unknown);

  const { coefficient, above, below } = partsOf(holder);
  if (holders.length > 1 || above.length + below.length > 1) throw cannotSolve();
  if (!isHolder(line.sides[0])) line = swapSides(board, line, print(core));
  for (const term of termsOf(line.sides[0]).filter((own) => own !== holder)) {
    line = removeTerm(board, line, term, { leave: holder });
  }
  if (coefficient.equals(1)) return line;
  const note = say.divide(line, board.writeNumber(coefficient), core);
  return scaleTerms(board, line, note, coefficient.inverse());
}
