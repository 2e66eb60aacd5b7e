import { uniqBy } from "es-toolkit/array";
import type { Worked } from "../../steps/step";
import { list, phrase, rational, tuple } from "../../syntax/build";
import type { Relation, Tuple } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { getRelations, hasVariable } from "../equations/sides";
import { solveStatement } from "../equations/statement";
import { requireAxes } from "../lines/coefficients";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { writeSubstitution } from "../substitution";
import * as wording from "./wording";

type AxisName = "x" | "y";

function writeCrossings(writer: StepWriter, graph: Relation, axis: AxisName): Tuple[] {
  const [input, output] = requireAxes(graph);
  const [unknown, zeroed] = axis === "x" ? [input, output] : [output, input];
  const zero = rational(0);
  const reason = wording.describeCrossing(graph, unknown, zeroed);
  const line = hasVariable(graph, zeroed)
    ? writeSubstitution(writer, graph, new Map([[zeroed, zero]]), reason)
    : graph;
  const scratch = writer.createScratch(line);
  if (line === graph) scratch.prefixNextReason(wording.describeDirectCrossing(graph, unknown));
  solveStatement(scratch, line, unknown);
  const result = scratch.line;
  writer.copySteps(scratch.steps.filter(({ after }) => after.kind !== "phrase"));
  if (result.kind === "phrase") {
    if (result.phrase !== "no solution") {
      throw createUnsupportedError("That line is an axis, so every point on it is an intercept.");
    }
    writer.prefixNextReason(wording.describeNoCrossing(unknown));
  }
  return getRelations(result).map(({ sides: [, value] }) =>
    tuple(axis === "x" ? [value, zero] : [zero, value]),
  );
}

/** The points where `graph` meets each axis in `axisNames`. */
export function findIntercepts(graph: Relation, axisNames: readonly AxisName[]): Worked {
  const writer = new StepWriter(graph);
  const crossings = axisNames.flatMap((axis) => writeCrossings(writer, graph, axis));
  const points = uniqBy(crossings, (point) => print(point));
  const answer = points.length > 0 ? list(points, ",") : phrase("no solution");
  writer.writeStep(wording.explainInterceptPoints(points.length), answer);
  return writer.getResult();
}
