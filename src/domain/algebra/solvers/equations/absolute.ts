import { signOf } from "../../exact/surds";
import { surdOf } from "../../exact/value";
import { REVERSED } from "../../sets/links";
import { allowsSign } from "../../sets/truth";
import { equation, phrase, relation } from "../../syntax/build";
import type { Comparator, Expr, List, Relation } from "../../syntax/nodes";
import { cannotSolve, type Board } from "../board";
import type { Statement } from "../problem";
import * as say from "./case-wording";
import { rejectExtraneous } from "./extraneous";
import { isolatePart } from "./isolate-part";
import { mentions, type Solver } from "./sides";
import { opposite } from "./terms";

export function either(first: Relation, second: Relation): List {
  return { kind: "list", items: [first, second], joiner: "or" };
}

function withoutBars(inside: Expr, comparator: Comparator, bound: Expr): Statement {
  const low = opposite(bound);
  if (comparator === "=") return either(equation(inside, bound), equation(inside, low));
  if (comparator === "!=") throw cannotSolve();
  if (comparator === "<" || comparator === "<=") {
    return { kind: "relation", sides: [low, inside, bound], comparators: [comparator, comparator] };
  }
  return either(relation(inside, REVERSED[comparator], low), relation(inside, comparator, bound));
}

export function solveAbsolute(board: Board, start: Relation, unknown: string, solve: Solver): void {
  const [first, second] = start.sides;
  const isTwoBars = first.kind === "absolute" && second.kind === "absolute";
  if (isTwoBars && start.comparators[0] === "=") {
    const cases = withoutBars(first.operand, "=", second.operand);
    return solve(board, board.write(say.equalDistances(), cases), unknown);
  }

  const line = isolatePart(board, start, unknown, "absolute");
  const [bars, bound] = line.sides;
  const [comparator] = line.comparators;
  if (bars.kind !== "absolute") return solve(board, line, unknown);
  const inside = bars.operand;
  const number = surdOf(bound);
  if (!number && !mentions(bound, unknown)) throw cannotSolve();
  const sign = number ? signOf(number) : 1;
  if (sign > 0) {
    const cases = withoutBars(inside, comparator, bound);
    solve(board, board.write(say.removeBars(inside, comparator, bound), cases), unknown);
    if (!number && comparator === "=") rejectExtraneous(board, start, unknown, say.NEVER_NEGATIVE);
    return;
  }

  const holdsAtZero = allowsSign(comparator, sign < 0 ? 1 : 0);
  if (holdsAtZero === allowsSign(comparator, 1)) {
    const answer = phrase(holdsAtZero ? "all real numbers" : "no solution");
    board.write(say.neverNegative(comparator, bound, holdsAtZero), answer);
    return;
  }
  const zero = holdsAtZero
    ? equation(inside, bound)
    : either(relation(inside, "<", bound), relation(inside, ">", bound));
  solve(board, board.write(say.zeroDistance(inside, holdsAtZero), zero), unknown);
}
