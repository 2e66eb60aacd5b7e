import { degree } from "../../exact/polynomial";
import { polynomialOf } from "../../exact/value";
import type { Step } from "../../steps/step";
import { equation, rational } from "../../syntax/build";
import { isExpr, type Expr, type MathNode, type Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { cannotSolve, type Board } from "../board";
import { mentions, sidesOf, type Solver } from "../equations/sides";
import { partsOf } from "../equations/terms";
import { factor } from "../factor";
import type { Statement } from "../problem";
import { toSimplestStandardForm } from "./standard-form";
import * as say from "./wording";

/** The different factors that hold the unknown, when an equation is a product equal to 0. */
export function factorsOfZero(line: Relation, unknown: string): Expr[] | undefined {
  const [side, other] = line.sides.filter((own) => print(own) !== "0");
  if (!side || other) return undefined;
  const { above } = partsOf(side);
  if (above.length === 1 && above[0]?.kind !== "power") return undefined;
  if (!above.every((own) => mentions(own, unknown))) return undefined;
  const bases = above.map((own) => (own.kind === "power" ? own.base : own));
  return [...new Map(bases.map((base) => [print(base), base])).values()];
}

function equalToZero(step: Step): Step {
  const asLine = (node: MathNode): MathNode => (isExpr(node) ? equation(node, rational(0)) : node);
  const substeps = step.substeps?.map(equalToZero);
  return { ...step, before: asLine(step.before), after: asLine(step.after), substeps };
}

function factorLeftSide(board: Board, start: Relation, unknown: string): Expr[] | undefined {
  const line = toSimplestStandardForm(board, start, unknown);
  if (line.sides[0].kind !== "sum") return factorsOfZero(line, unknown);
  const { steps, answer } = factor(line.sides[0]);
  if (!isExpr(answer)) return undefined;
  board.introduce(say.FACTOR_LEFT);
  board.copy(steps.map(equalToZero));
  return factorsOfZero(equation(answer, rational(0)), unknown);
}

export function solveByFactoring(
  board: Board,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const factors = factorsOfZero(start, unknown) ?? factorLeftSide(board, start, unknown) ?? [];
  const items = factors.map((own) => equation(own, rational(0)));
  const [first, second] = items;
  if (!first) throw cannotSolve();
  const cases: Statement = second ? { kind: "list", items, joiner: "or" } : first;
  board.write(say.zeroProduct(factors), cases);
  const isLinear = factors.every((own) => degree(polynomialOf(own) ?? new Map(), unknown) === 1);
  if (!second || !isLinear) return solve(board, cases, unknown);

  const spare = board.spare();
  solve(spare, cases, unknown);
  const roots = sidesOf(spare.line).filter((side) => !mentions(side, unknown));
  board.write(say.solveEach(unknown), spare.line, roots, spare.steps);
}
