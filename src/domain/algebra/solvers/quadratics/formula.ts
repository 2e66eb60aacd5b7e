import { valueOf } from "../../exact/value";
import {
  equation,
  list,
  negation,
  phrase,
  plusMinus,
  product,
  quotient,
  rational,
  root,
  sum,
  variable,
} from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { signChoices } from "../../syntax/traverse";
import { writeValue } from "../equations/write-value";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { buildDiscriminantLines, getDiscriminant, getQuadratic } from "./coefficients";
import { toSimplestStandardForm } from "./standard-form";
import * as wording from "./wording";

export function solveByFormula(writer: StepWriter, start: Relation, unknown: string): void {
  const quadratic = getQuadratic(toSimplestStandardForm(writer, start, unknown).sides[0], unknown);
  if (!quadratic) throw createUnsupportedError();
  const { a, b } = quadratic;
  const buildRootsLine = (values: readonly Expr[]): MathNode =>
    list(
      values.map((value) => equation(variable(unknown), value)),
      "or",
    );
  const buildFormula = (radical: Expr): Expr =>
    quotient(sum([rational(b.neg()), plusMinus(radical)]), rational(a.mul(2)));

  const [substituted, multiplied, discriminant] = buildDiscriminantLines(quadratic, rational);
  const top = sum([negation(rational(b)), plusMinus(root(substituted))]);
  const filled = quotient(top, product([rational(2), rational(a)]));
  writer.writeStep(wording.explainQuadraticFormula(quadratic, unknown), buildRootsLine([filled]), [
    filled,
  ]);
  writer.writeStep(wording.explainMultiplyOut(), buildRootsLine([buildFormula(root(multiplied))]), [
    multiplied,
  ]);
  writer.writeStep(
    wording.explainUnderRoot(multiplied),
    buildRootsLine([buildFormula(root(discriminant))]),
    [discriminant],
  );
  if (getDiscriminant(quadratic).s < 0n) {
    writer.writeStep(wording.explainNegativeDiscriminant(discriminant), phrase("no solution"));
    return;
  }

  const size = writeValue(valueOf(root(discriminant)), rational);
  writer.writeStep(
    wording.explainSimplifyRoot(root(discriminant), size),
    buildRootsLine([buildFormula(size)]),
    [size],
  );
  const choices = signChoices(buildFormula(size));
  const roots = choices.map((choice) => writeValue(valueOf(choice), writer.writeNumber));
  if (getDiscriminant(quadratic).n === 0n)
    writer.writeStep(wording.explainOneRoot(), buildRootsLine(roots.slice(1)), roots);
  else if (print(buildRootsLine(choices)) === print(buildRootsLine(roots)))
    writer.amendLastStep(wording.WRITE_BOTH, buildRootsLine(roots));
  else if (size.kind !== "number")
    writer.writeStep(wording.explainReduceRoots(), buildRootsLine(roots), roots);
  else {
    writer.writeStep(wording.explainSplitSigns(), buildRootsLine(choices), choices);
    writer.writeStep(wording.explainWorkOutRoots(), buildRootsLine(roots), roots);
  }
}
