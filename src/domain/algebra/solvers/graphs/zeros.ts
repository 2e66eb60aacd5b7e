import type Fraction from "fraction.js";
import type { Worked } from "../../steps/step";
import { equation, phrase, rational, variable } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { getRelations, isSolved, mirrorRelation, subtractSides } from "../equations/sides";
import { classifyStatement, solveStatement } from "../equations/statement";
import { explainWorkOut } from "../equations/wording";
import { requireAxes } from "../lines/coefficients";
import type { Target } from "../problem";
import { buildDiscriminantLines, getDiscriminant, getQuadratic } from "../quadratics/coefficients";
import { setToZero } from "../quadratics/standard-form";
import { explainMultiplyOut } from "../quadratics/wording";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import * as wording from "./wording";

/** Sets the output of a function to 0. An equation in one variable is returned unchanged. */
function writeZeroEquation(writer: StepWriter, graph: Relation): Target {
  const [unknown, otherName] = variablesOf(graph);
  if (unknown && !otherName && !isSolved(graph, "y")) return { line: graph, unknown };
  const [input, output] = requireAxes(graph);
  const isOutputFirst = isSolved(graph, output) && variablesOf(graph)[0] === output;
  const oriented = isOutputFirst ? mirrorRelation(graph) : graph;
  const values = new Map([[output, rational(0)]]);
  return {
    line: writeSubstitution(writer, oriented, values, wording.describeZeros(output)),
    unknown: input,
  };
}

function isQuadratic({ line, unknown }: Target): boolean {
  return (
    classifyStatement(line, unknown) === "polynomial" &&
    !!getQuadratic(subtractSides(line), unknown)
  );
}

function writeDiscriminant(writer: StepWriter, target: Target): Fraction {
  const { line, unknown } = target;
  const quadratic =
    isQuadratic(target) && getQuadratic(setToZero(writer, line, unknown).sides[0], unknown);
  if (!quadratic) throw createUnsupportedError("Only a quadratic has a discriminant.");
  const [substituted, multiplied, value] = buildDiscriminantLines(quadratic, writer.writeNumber);
  const name = variable("D");
  const explanation = wording.explainDiscriminant(quadratic, writer.writeNumber);
  writer.writeStep(explanation, equation(name, substituted), [substituted]);
  writer.writeStep(explainMultiplyOut(), equation(name, multiplied), [multiplied]);
  writer.writeStep(explainWorkOut([multiplied], [value]), equation(name, value), [value]);
  return getDiscriminant(quadratic);
}

export function findZeros(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const { line, unknown } = writeZeroEquation(writer, graph);
  solveStatement(writer, line, unknown);
  return writer.getResult();
}

export function findDiscriminant(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const discriminant = writeDiscriminant(writer, writeZeroEquation(writer, graph));
  return writer.getResult(writer.writeNumber(discriminant));
}

/** Counts real solutions: by the discriminant for a quadratic, and otherwise by solving. */
export function countSolutions(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const target = writeZeroEquation(writer, graph);
  if (isQuadratic(target)) {
    const count = writeDiscriminant(writer, target).compare(0) + 1;
    writer.writeStep(wording.explainDiscriminantSign(), rational(count));
    return writer.getResult();
  }
  if (target.line !== graph) throw createUnsupportedError();
  const result = writer.writeSideWork("", graph, (scratch) => {
    solveStatement(scratch, graph, target.unknown);
    return scratch.line;
  });
  const isIdentity = result.kind === "phrase" && result.phrase === "all real numbers";
  const answer = isIdentity
    ? phrase("infinitely many solutions")
    : rational(getRelations(result).length);
  writer.writeStep(wording.explainCountSolutions(), answer);
  return writer.getResult();
}
