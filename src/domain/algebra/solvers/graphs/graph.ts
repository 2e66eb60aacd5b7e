import Fraction from "fraction.js";
import type { Worked } from "../../steps/step";
import { equation, list, tuple } from "../../syntax/build";
import type { Relation, Tuple } from "../../syntax/nodes";
import { getLinearCoefficients, requireAxes, type LinearCoefficients } from "../lines/coefficients";
import { writeSlopeInterceptForm } from "../lines/slope";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { findCorner, findParabola } from "./curves";
import * as wording from "./graph-wording";
import { writeCorner, writeVertex } from "./vertex";

const ZERO = new Fraction(0);

function buildPoint({ writeNumber }: StepWriter, x: Fraction, y: Fraction): Tuple {
  return tuple([writeNumber(x), writeNumber(y)]);
}

function writeLinePoints(writer: StepWriter, { a, b, c }: LinearCoefficients): void {
  if (a.n === 0n || b.n === 0n) {
    const points = [ZERO, new Fraction(1)].map((free) =>
      b.n === 0n ? buildPoint(writer, c.div(a), free) : buildPoint(writer, free, c.div(b)),
    );
    writer.writeStep(wording.explainAxisParallelLine(b.n === 0n), list(points, ","));
    return;
  }
  const [slope, intercept] = [a.neg().div(b), c.div(b)];
  const [rise, run] = [slope.mul(slope.d), new Fraction(slope.d)];
  const start = writer.writeStep(
    wording.explainPlotIntercept(),
    buildPoint(writer, ZERO, intercept),
  );
  const next = buildPoint(writer, run, intercept.add(rise));
  const explanation = wording.explainFollowSlope(writer.writeNumber(slope), rise, run);
  writer.writeStep(explanation, list([start, next], ","), [next]);
}

function writeHalfPlane(writer: StepWriter, solved: Relation, line: LinearCoefficients): void {
  const [comparator] = solved.comparators;
  const { a, b, c } = line;
  writer.writeStep(wording.explainBoundary(comparator), equation(solved.sides[0], solved.sides[1]));
  writeLinePoints(writer, line);
  const isVertical = b.n === 0n;
  const crossing = c.div(isVertical ? a : b);
  const offset = comparator.startsWith(">") ? crossing.floor().add(2) : crossing.ceil().sub(2);
  const sample = isVertical ? buildPoint(writer, offset, ZERO) : buildPoint(writer, ZERO, offset);
  writer.writeStep(wording.explainShading(solved, isVertical), sample);
}

function writeSymmetricCurve(writer: StepWriter, graph: Relation): void {
  const curve = findParabola(graph) ?? findCorner(graph);
  if (!curve || graph.comparators[0] !== "=") {
    throw createUnsupportedError(
      "I can graph lines, linear inequalities, parabolas and absolute values.",
    );
  }
  if ("operand" in curve) writeCorner(writer, graph, curve);
  else writeVertex(writer, graph, curve);
  const { a, h, k } = curve;
  const points = [0, -1, 1].map((offset) =>
    buildPoint(writer, h.add(offset), k.add(a.mul(Math.abs(offset)))),
  );
  const inputs = [writer.writeNumber(h.sub(1)), writer.writeNumber(h.add(1))] as const;
  const explanation = wording.explainSidePoints(
    curve.axes[0],
    inputs,
    "operand" in curve ? "V" : "U",
  );
  writer.writeStep(explanation, list(points, ","));
}

/** The answer lists points on the graph, or one point in the region of an inequality. */
export function drawGraph(graph: Relation): Worked {
  const writer = new StepWriter(graph);
  const line = getLinearCoefficients(graph, requireAxes(graph));
  const [comparator] = graph.comparators;
  if (comparator === "!=") throw createUnsupportedError();
  if (!line) writeSymmetricCurve(writer, graph);
  else {
    writeSlopeInterceptForm(writer, graph);
    if (comparator !== "=" && writer.line.kind === "relation")
      writeHalfPlane(writer, writer.line, line);
    else writeLinePoints(writer, line);
  }
  return writer.getResult();
}
