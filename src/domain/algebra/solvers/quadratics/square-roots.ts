import { signOf } from "../../exact/surds";
import { surdOf, valueOf } from "../../exact/value";
import { opposite } from "../../rules/read";
import {
  equation,
  phrase,
  plusMinus,
  power,
  rational,
  root,
  sum,
  variable,
} from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { termsOf, variablesOf } from "../../syntax/traverse";
import { buildDisjunction } from "../equations/absolute";
import { removeTerm } from "../equations/balance";
import { scaleTerms } from "../equations/clearing";
import { isolate, swapSides } from "../equations/isolate";
import { simplifySides, prepareSides } from "../equations/prepare";
import { hasVariable, type Solver } from "../equations/sides";
import { getCore, getTermsWith } from "../equations/terms";
import { writeValue } from "../equations/write-value";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { getQuadratic } from "./coefficients";
import { writeStandardOrder } from "./standard-form";
import * as wording from "./wording";

/** Whether the unknown appears only in one square, as in 3(x − 2)² + 1 = 28. */
export function isLoneSquare(line: Relation, unknown: string): boolean {
  const cores = line.sides
    .flatMap((side) => getTermsWith(side, unknown))
    .map((term) => getCore(term, unknown));
  const [core] = cores;
  if (core?.kind !== "power" || print(core.exponent) !== "2") return false;
  return cores.every((item) => item && print(item) === print(core));
}

function takeSquareRoots(writer: StepWriter, line: Relation, unknown: string, solve: Solver): void {
  const [square, value] = line.sides;
  if (square.kind !== "power" || hasVariable(value, unknown)) throw createUnsupportedError();
  const { base } = square;
  const number = surdOf(value);
  if (!number && variablesOf(value).length === 0) throw createUnsupportedError();
  const sign = number ? signOf(number) : 1;
  if (sign < 0) {
    writer.writeStep(wording.explainNegativeSquare(value), phrase("no solution"));
    return;
  }
  if (sign === 0)
    return solve(
      writer,
      writer.writeStep(wording.explainZeroSquare(), equation(base, value)),
      unknown,
    );

  // `valueOf` also refuses a root that is never real, such as √(−a²).
  const exactRoot = valueOf(root(value));
  const size = number ? writeValue(exactRoot, writer.writeNumber) : root(value);
  const values = [size, opposite(size)] as const;
  const cases = buildDisjunction(equation(base, values[0]), equation(base, values[1]));
  if (print(size) === print(root(value)))
    writer.writeStep(wording.explainTakeRoots(value), cases, values);
  else {
    const roots = plusMinus(root(value));
    writer.writeStep(wording.explainTakeRoots(value), equation(base, roots), [roots]);
    writer.writeStep(wording.explainSimplifyAndSplit(root(value)), cases, values);
  }
  if (base.kind !== "variable") solve(writer, cases, unknown);
}

/** Leaves x² + bx on the left and a number on the right. */
function prepareSquare(writer: StepWriter, start: Relation, unknown: string): Relation {
  let line = simplifySides(writer, start);
  if (!getQuadratic(line.sides[0], unknown)) line = swapSides(writer, line, unknown);
  for (const term of getTermsWith(line.sides[1], unknown)) {
    line = removeTerm(writer, line, term, { gatherUnknownTerms: unknown });
  }
  const ordered = writeStandardOrder(writer, line.sides[0]);
  line = writer.writeStep(wording.explainOrderTerms(), equation(ordered, line.sides[1]), [ordered]);
  for (const term of termsOf(ordered).filter((item) => !hasVariable(item, unknown))) {
    line = removeTerm(writer, line, term, { to: wording.MAKE_ROOM });
  }
  const a = getQuadratic(line.sides[0], unknown)?.a;
  if (!a || a.equals(1)) return line;
  return scaleTerms(
    writer,
    line,
    wording.explainMakeMonic(writer.writeNumber(a), unknown),
    a.inverse(),
  );
}

export function completeTheSquare(
  writer: StepWriter,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const [left, right] = prepareSquare(writer, start, unknown).sides;
  const b = getQuadratic(left, unknown)?.b;
  if (!b) throw createUnsupportedError();
  if (b.n === 0n) return takeSquareRoots(writer, equation(left, right), unknown, solve);
  const write = writer.writeNumber;
  const half = write(b.div(2));
  const added = write(b.mul(b).div(4));
  const total = sum([right, added]);
  const completed = equation(sum([...termsOf(left), added]), total);
  writer.writeStep(wording.explainCompleteSquare(write(b), half, added), completed, [added]);
  const square = power(sum([variable(unknown), half]), rational(2));
  const line = equation(square, writeValue(valueOf(total), write));
  takeSquareRoots(
    writer,
    writer.writeStep(wording.explainWriteAsSquare(), line, line.sides),
    unknown,
    solve,
  );
}

export function solveBySquareRoots(
  writer: StepWriter,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const line = prepareSides(writer, start, unknown);
  if (!isLoneSquare(line, unknown)) return completeTheSquare(writer, line, unknown, solve);
  takeSquareRoots(writer, isolate(writer, line, unknown), unknown, solve);
}
