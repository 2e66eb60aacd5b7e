import type Fraction from "fraction.js";
import { list, rational } from "../../syntax/build";
import type { MathNode, Relation } from "../../syntax/nodes";
import {
  buildStandardEquation,
  getLinearCoefficients,
  type Axes,
  type LinearCoefficients,
} from "../lines/coefficients";
import { arrangeStandardForm } from "../lines/forms";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { solveReducedEquation, writeBackSubstitution } from "./back-substitution";
import * as wording from "./wording";

type Pair<Item> = readonly [Item, Item];

interface Row extends LinearCoefficients {
  readonly line: Relation;
}

interface EliminationPlan {
  readonly multipliers: Pair<Fraction>;
  readonly isSubtraction: boolean;
}

/** Equal coefficients are subtracted. Any others are scaled to opposites and added. */
function planElimination(first: Fraction, second: Fraction): EliminationPlan {
  const multiple = first.lcm(second).abs();
  const [top, bottom] = [multiple.div(first.abs()), multiple.div(second.abs())];
  const isSubtraction = first.equals(second);
  if (isSubtraction || first.s !== second.s) return { multipliers: [top, bottom], isSubtraction };
  return {
    multipliers: bottom.equals(1) ? [top.neg(), bottom] : [top, bottom.neg()],
    isSubtraction,
  };
}

/** Prefers scaling fewer equations, then addition of positive multiples, then small multipliers. */
function comparePlans(left: EliminationPlan, right: EliminationPlan): number {
  const measures: ((plan: EliminationPlan) => number)[] = [
    ({ multipliers }) => multipliers.filter((multiplier) => !multiplier.equals(1)).length,
    ({ multipliers, isSubtraction }) =>
      Number(isSubtraction || multipliers.some(({ s }) => s < 0n)),
    ({ multipliers: [top, bottom] }) => Number(top.n + bottom.n),
  ];
  return measures.map((measure) => measure(left) - measure(right)).find(Boolean) ?? 0;
}

function arrangeRow(writer: StepWriter, equations: Pair<Relation>, index: 0 | 1, axes: Axes): Row {
  const scratch = writer.createScratch(equations[index]);
  scratch.prefixNextReason(wording.describeArrangement(index));
  const line = arrangeStandardForm(scratch, equations[index], axes);
  const embedLine = (row: MathNode): MathNode =>
    list(index === 0 ? [row, equations[1]] : [equations[0], row], ",");
  writer.copySteps(scratch.steps, embedLine);
  const coefficients = getLinearCoefficients(line, axes);
  if (!coefficients) throw createUnsupportedError();
  return { ...coefficients, line };
}

function buildRow(coefficients: LinearCoefficients, axes: Axes): Row {
  return { ...coefficients, line: buildStandardEquation(coefficients, axes, rational) };
}

function scaleRow(row: Row, multiplier: Fraction, axes: Axes): Row {
  if (multiplier.equals(1)) return row;
  return buildRow(
    { a: row.a.mul(multiplier), b: row.b.mul(multiplier), c: row.c.mul(multiplier) },
    axes,
  );
}

export function solveByElimination(
  writer: StepWriter,
  equations: Pair<Relation>,
  axes: Axes,
): void {
  const first = arrangeRow(writer, equations, 0, axes);
  const second = arrangeRow(writer, [first.line, equations[1]], 1, axes);
  const plans = { a: planElimination(first.a, second.a), b: planElimination(first.b, second.b) };
  const column = comparePlans(plans.a, plans.b) < 0 ? "a" : "b";
  const [eliminated, remaining] = column === "a" ? axes : [axes[1], axes[0]];
  const { multipliers, isSubtraction } = plans[column];

  const top = scaleRow(first, multipliers[0], axes);
  const bottom = scaleRow(second, multipliers[1], axes);
  const scaled = [top.line, bottom.line];
  const changed = scaled.filter((line) => line !== first.line && line !== second.line);
  writer.writeStep(
    wording.explainScaling(multipliers, eliminated),
    list(scaled, ","),
    changed.flatMap(({ sides }) => sides),
  );

  const combine = (key: keyof LinearCoefficients): Fraction =>
    isSubtraction ? top[key].sub(bottom[key]) : top[key].add(bottom[key]);
  const { line } = buildRow({ a: combine("a"), b: combine("b"), c: combine("c") }, axes);
  writer.writeStep(wording.explainCombination(eliminated, isSubtraction), line, line.sides);

  const [value] = solveReducedEquation(writer, { line, unknown: remaining });
  if (!value) return;
  const isSecondSimpler =
    !first[column].equals(1) && (second[column].equals(1) || second[column].n < first[column].n);
  const target = { line: (isSecondSimpler ? second : first).line, unknown: eliminated };
  writeBackSubstitution(writer, target, remaining, value);
}
