import type { Expr, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf } from "../../syntax/traverse";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { removeTerm } from "./balance";
import { scaleTerms } from "./clearing";
import { isolate, swapSides } from "./isolate";
import { prepareSides } from "./prepare";
import { isVariableInside } from "./sides";
import { getCore, getTermParts, getTermsWith } from "./terms";
import * as wording from "./wording";

/** Gets the one absolute value or root by itself on the left, with all else on the right. */
export function isolatePart(
  writer: StepWriter,
  start: Relation,
  unknown: string,
  kind: "absolute" | "root",
): Relation {
  let line = prepareSides(writer, start, unknown);
  const isContainer = (term: Expr): boolean => isVariableInside(term, kind, unknown);
  const terms = line.sides.flatMap((side) => getTermsWith(side, unknown));
  const containers = terms.filter(isContainer);
  const cores = containers.map((term) => getCore(term, unknown));
  const [container] = containers;
  const [core] = cores;
  if (!container) return line;
  if (core?.kind !== kind || cores.some((item) => !item || print(item) !== print(core))) {
    throw createUnsupportedError();
  }
  if (containers.length === terms.length) return isolate(writer, line, unknown);

  const { coefficient, factors, divisors } = getTermParts(container);
  if (containers.length > 1 || factors.length + divisors.length > 1) throw createUnsupportedError();
  if (!isContainer(line.sides[0])) line = swapSides(writer, line, print(core));
  for (const term of termsOf(line.sides[0]).filter((item) => item !== container)) {
    line = removeTerm(writer, line, term, { leave: container });
  }
  if (coefficient.equals(1)) return line;
  const explanation = wording.explainDivide(line, writer.writeNumber(coefficient), core);
  return scaleTerms(writer, line, explanation, coefficient.inverse());
}
