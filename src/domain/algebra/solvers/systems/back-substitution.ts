import { last, sortBy } from "es-toolkit/array";
import { valueOf } from "../../exact/value";
import { equation, list, phrase, tuple, variable } from "../../syntax/build";
import type { Expr, MathNode } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { substitute } from "../../syntax/traverse";
import { solveLinear } from "../equations/linear";
import { getRelations, hasVariable } from "../equations/sides";
import { solveStatement } from "../equations/statement";
import { writeValue } from "../equations/write-value";
import type { Target } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import * as wording from "./wording";

function buildAnswer(values: Record<string, Expr>): MathNode {
  const entries = sortBy(Object.entries(values), [([name]) => name]);
  return list(
    entries.map(([name, value]) => equation(variable(name), value)),
    ",",
  );
}

/** Solves the one-variable equation. With no root to list, it writes the system's answer. */
export function solveReducedEquation(writer: StepWriter, { line, unknown }: Target): Expr[] {
  const scratch = writer.createScratch(line);
  solveStatement(scratch, line, unknown);
  const result = scratch.line;
  const lastStep = last(scratch.steps);
  if (result.kind !== "phrase" || !lastStep || hasVariable(lastStep.before, unknown)) {
    writer.copySteps(scratch.steps);
    return getRelations(result).map(({ sides }) => sides[1]);
  }
  const isDependent = result.phrase === "all real numbers";
  writer.copySteps(scratch.steps.slice(0, -1));
  const answer = phrase(isDependent ? "infinitely many solutions" : "no solution");
  writer.writeStep(wording.explainVariablesCancel(lastStep.before, isDependent), answer);
  return [];
}

/** Substitutes `value` for `name` in `target`, solves it, and ends with both values. */
export function writeBackSubstitution(
  writer: StepWriter,
  target: Target,
  name: string,
  value: Expr,
): void {
  const { unknown } = target;
  const reason = wording.describeBackSubstitution(name, value, target.line, unknown);
  const line = hasVariable(target.line, name)
    ? writeSubstitution(writer, target.line, new Map([[name, value]]), reason)
    : target.line;
  const [left, right] = line.sides;
  if (left.kind === "variable" && !hasVariable(right, unknown)) {
    const result = writeValue(valueOf(right), writer.writeNumber);
    const explanation = wording.explainPair(print(result) === print(right) ? undefined : right);
    writer.writeStep(explanation, buildAnswer({ [name]: value, [unknown]: result }), [result]);
    return;
  }
  writer.writeSideWork("", line, (scratch) => solveLinear(scratch, line, unknown));
  if (writer.line.kind !== "relation") throw createUnsupportedError();
  const answer = buildAnswer({ [name]: value, [unknown]: writer.line.sides[1] });
  writer.amendLastStep(wording.GIVE_BOTH_VALUES, answer);
}

/** Ends a nonlinear system with one ordered pair per value. `target` must be solved already. */
export function writeIntersections(
  writer: StepWriter,
  target: Target,
  name: string,
  values: readonly Expr[],
): void {
  const points = values.map((value) => {
    const substituted = substitute(target.line.sides[1], new Map([[name, value]]));
    const other = writeValue(valueOf(substituted), writer.writeNumber);
    return tuple(name < target.unknown ? [value, other] : [other, value]);
  });
  writer.writeStep(wording.explainIntersections(name, target.line), list(points, ","));
}
