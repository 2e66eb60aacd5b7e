import { degree } from "../../exact/polynomial";
import { polynomialOf } from "../../exact/value";
import { equation, rational } from "../../syntax/build";
import { isExpr, type Expr, type Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { hasVariable, getSides, type Solver } from "../equations/sides";
import { getTermParts } from "../equations/terms";
import { factorExpression } from "../factor";
import type { Statement } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { toSimplestStandardForm } from "./standard-form";
import * as wording from "./wording";

/** The different factors that hold the unknown, when an equation is a product equal to 0. */
export function getZeroFactors(line: Relation, unknown: string): Expr[] | undefined {
  const [side, other] = line.sides.filter((item) => print(item) !== "0");
  if (!side || other) return undefined;
  const { factors } = getTermParts(side);
  if (factors.length === 1 && factors[0]?.kind !== "power") return undefined;
  if (!factors.every((item) => hasVariable(item, unknown))) return undefined;
  const bases = factors.map((item) => (item.kind === "power" ? item.base : item));
  return [...new Map(bases.map((base) => [print(base), base])).values()];
}

function factorLeftSide(writer: StepWriter, start: Relation, unknown: string): Expr[] | undefined {
  const line = toSimplestStandardForm(writer, start, unknown);
  if (line.sides[0].kind !== "sum") return getZeroFactors(line, unknown);
  const { steps, answer } = factorExpression(line.sides[0]);
  if (!isExpr(answer)) return undefined;
  writer.prefixNextReason(wording.FACTOR_LEFT);
  writer.copySteps(steps, (side) => (isExpr(side) ? equation(side, rational(0)) : side));
  return getZeroFactors(equation(answer, rational(0)), unknown);
}

export function solveByFactoring(
  writer: StepWriter,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const factors = getZeroFactors(start, unknown) ?? factorLeftSide(writer, start, unknown) ?? [];
  const items = factors.map((item) => equation(item, rational(0)));
  const [first, second] = items;
  if (!first) throw createUnsupportedError();
  const cases: Statement = second ? { kind: "list", items, joiner: "or" } : first;
  writer.writeStep(wording.explainZeroProduct(factors), cases);
  const isLinear = factors.every((item) => degree(polynomialOf(item) ?? new Map(), unknown) === 1);
  if (!second || !isLinear) return solve(writer, cases, unknown);

  const scratch = writer.createScratch();
  solve(scratch, cases, unknown);
  const roots = getSides(scratch.line).filter((side) => !hasVariable(side, unknown));
  writer.writeStep(wording.explainSolveEach(unknown), scratch.line, roots, () => scratch.steps);
}
