import type Fraction from "fraction.js";
import { MathError } from "../../errors";
import type { Worked } from "../../steps/step";
import {
  equation,
  list,
  negation,
  power,
  product,
  quotient,
  rational,
  sum,
  tuple,
  variable,
} from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import { solveLinear } from "../equations/linear";
import { getNonzeroTerms, writeTerm } from "../equations/terms";
import { solveForOutput } from "../lines/forms";
import { describeHalfSquared } from "../quadratics/wording";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import { findCorner, findParabola, type Corner, type Parabola } from "./curves";
import * as wording from "./wording";

function requireParabola(graph: Relation): Parabola {
  const parabola = findParabola(graph);
  if (!parabola)
    throw createUnsupportedError("I can do that only for a parabola, like y = x² − 4x + 1.");
  return parabola;
}

function buildMultiple(writer: StepWriter, coefficient: Fraction, factor: Expr): Expr {
  return writeTerm({ coefficient, factors: [factor], divisors: [] }, writer.writeNumber);
}

function buildVertexForm(
  writer: StepWriter,
  { axes: [input, output], a, h, k }: Parabola,
): Relation {
  const shifted = sum([variable(input), ...getNonzeroTerms(writer.writeNumber(h.neg()))]);
  const square = buildMultiple(writer, a, power(shifted, rational(2)));
  return equation(variable(output), sum([square, ...getNonzeroTerms(writer.writeNumber(k))]));
}

/** If `graph` is in vertex form, writes its h and k and returns true. */
function readVertexForm(writer: StepWriter, graph: Relation, parabola: Parabola): boolean {
  if (parabola.h.n === 0n || print(graph) !== print(buildVertexForm(writer, parabola)))
    return false;
  const [h, k] = [writer.writeNumber(parabola.h), writer.writeNumber(parabola.k)];
  const line = list([equation(variable("h"), h), equation(variable("k"), k)], ",");
  writer.writeStep(wording.explainReadVertexForm(), line, [h, k]);
  return true;
}

function writeStandardForm(writer: StepWriter, graph: Relation, { axes }: Parabola): Relation {
  return writer.writeSideWork(wording.WRITE_STANDARD_FORM, graph, (scratch) =>
    solveForOutput(scratch, graph, axes[1]),
  );
}

function writeAxisFormula(writer: StepWriter, parabola: Parabola): void {
  const { writeNumber } = writer;
  const [a, b, h] = [writeNumber(parabola.a), writeNumber(parabola.b), writeNumber(parabola.h)];
  const input = variable(parabola.axes[0]);
  const substituted = quotient(negation(b), product([rational(2), a]));
  const explanation = wording.explainAxisFormula(input.name, a, b);
  writer.writeStep(explanation, equation(input, substituted), [substituted]);
  writer.writeStep(wording.explainSimplifyAxis(), equation(input, h), [h]);
}

export function writeVertex(writer: StepWriter, graph: Relation, parabola: Parabola): void {
  const [h, k] = [writer.writeNumber(parabola.h), writer.writeNumber(parabola.k)];
  if (readVertexForm(writer, graph, parabola)) {
    writer.writeStep(wording.explainVertexFromForm(), tuple([h, k]));
    return;
  }
  const [input, output] = parabola.axes;
  const standard = writeStandardForm(writer, graph, parabola);
  writeAxisFormula(writer, parabola);
  writeSubstitution(
    writer,
    standard,
    new Map([[input, h]]),
    wording.describeVertexHeight(input, h),
  );
  writer.writeStep(wording.explainVertexPoint(input, output), tuple([h, k]), [k]);
}

export function findVertex(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const corner = findCorner(graph);
  if (corner) writeCorner(writer, graph, corner);
  else writeVertex(writer, graph, requireParabola(graph));
  return writer.getResult();
}

export function findExtremeValue(graph: Relation, extreme: "maximum" | "minimum"): Worked {
  const parabola = requireParabola(graph);
  const [direction, actual] = parabola.a.lt(0) ? ["down", "maximum"] : ["up", "minimum"];
  if (extreme !== actual) {
    throw new MathError(
      "ambiguous",
      `That parabola opens ${direction}, so it has no ${extreme}. Did you mean its ${actual}?`,
    );
  }
  const writer = new StepWriter(graph);
  writeVertex(writer, graph, parabola);
  writer.writeStep(wording.explainExtremeValue(extreme), writer.writeNumber(parabola.k));
  return writer.getResult();
}

export function writeCorner(writer: StepWriter, graph: Relation, corner: Corner): void {
  const [input, output] = corner.axes;
  const [h, k] = [writer.writeNumber(corner.h), writer.writeNumber(corner.k)];
  const line = writer.writeStep(wording.explainCorner(), equation(corner.operand, rational(0)));
  writer.writeSideWork("", line, (scratch) => solveLinear(scratch, line, input));
  writeSubstitution(writer, graph, new Map([[input, h]]), wording.describeVertexHeight(input, h));
  writer.writeStep(wording.explainVertexPoint(input, output), tuple([h, k]), [k]);
}

export function findAxisOfSymmetry(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const parabola = requireParabola(graph);
  if (readVertexForm(writer, graph, parabola)) {
    const axis = equation(variable(parabola.axes[0]), writer.writeNumber(parabola.h));
    writer.writeStep(wording.explainAxisFromForm(parabola.axes[0]), axis);
  } else {
    writeStandardForm(writer, graph, parabola);
    writeAxisFormula(writer, parabola);
  }
  return writer.getResult();
}

/** Rewrites a quadratic function as y = a(x − h)² + k by completing the square. */
export function convertToVertexForm(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const parabola = requireParabola(graph);
  const answer = buildVertexForm(writer, parabola);
  if (print(answer) === print(graph)) return writer.getResult();
  writeStandardForm(writer, graph, parabola);
  const { a, b, c, h } = parabola;
  if (b.n === 0n) return writer.getResult();

  const { writeNumber } = writer;
  const [input, output] = [variable(parabola.axes[0]), variable(parabola.axes[1])];
  const terms = [power(input, rational(2)), buildMultiple(writer, b.div(a), input)];
  const constants = getNonzeroTerms(writeNumber(c));
  if (!a.equals(1)) {
    const factored = buildMultiple(writer, a, sum(terms));
    const line = equation(output, sum([factored, ...constants]));
    writer.writeStep(wording.explainFactorLeading(writeNumber(a), input.name), line, [factored]);
  }
  const [added, removed] = [writeNumber(h.mul(h)), writeNumber(a.mul(h).mul(h).neg())];
  const completed = sum([buildMultiple(writer, a, sum([...terms, added])), ...constants, removed]);
  writer.prefixNextReason(describeHalfSquared(writeNumber(b.div(a)), writeNumber(h.neg()), added));
  writer.writeStep(
    wording.explainAddAndRemove(writeNumber(a), added, removed),
    equation(output, completed),
    [added, removed],
  );
  writer.writeStep(wording.explainVertexForm(), answer, termsOf(answer.sides[1]));
  return writer.getResult();
}
