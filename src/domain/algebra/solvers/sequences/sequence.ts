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
  variable,
} from "../../syntax/build";
import type { Expr, Relation } from "../../syntax/nodes";
import { simplifySides } from "../equations/prepare";
import { explainWorkOut } from "../equations/wording";
import type { ProblemOf } from "../problem";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { findPattern, getTerm, type Pattern } from "./pattern";
import * as wording from "./wording";

const MAX_NEXT_TERM_COUNT = 10;

function writeCommonChange(writer: StepWriter, pattern: Pattern): Expr {
  const [first, second] = [
    writer.writeNumber(pattern.first),
    writer.writeNumber(getTerm(pattern, 2)),
  ];
  const isArithmetic = pattern.kind === "arithmetic";
  const name = variable(isArithmetic ? "d" : "r");
  const comparison = isArithmetic
    ? sum([second, negation(first)])
    : quotient(second, first, "obelus");
  const change = writer.writeNumber(pattern.change);
  writer.writeStep(wording.explainPattern(pattern.kind), equation(name, comparison), [comparison]);
  writer.writeStep(explainWorkOut([comparison], [change]), equation(name, change), [change]);
  return change;
}

/** The explicit formula for the term at `position`, or for the nth term if that is undefined. */
function writeTermFormula(writer: StepWriter, pattern: Pattern, position?: number): Relation {
  const [first, change] = [writer.writeNumber(pattern.first), writer.writeNumber(pattern.change)];
  const offset = sum([position ? rational(position) : variable("n"), rational(-1)]);
  const rule =
    pattern.kind === "arithmetic"
      ? sum([first, product([change, offset])])
      : product([first, power(change, offset)], "dot");
  const line = equation(variable(`a_${position ?? "n"}`), rule);
  return writer.writeStep(wording.explainTermFormula(pattern.kind, first, position), line, [rule]);
}

function writeNextTerms(
  writer: StepWriter,
  pattern: Pattern,
  listedCount: number,
  count: number,
): void {
  if (!Number.isInteger(count) || count < 1 || count > MAX_NEXT_TERM_COUNT) {
    throw createUnsupportedError(`I can list up to ${MAX_NEXT_TERM_COUNT} more terms.`);
  }
  const writeTermAt = (position: number): Expr => writer.writeNumber(getTerm(pattern, position));
  const terms = Array.from({ length: count }, (_, index) => writeTermAt(listedCount + index + 1));
  const change = writer.writeNumber(pattern.change);
  const explanation = wording.explainNextTerms(
    pattern.kind,
    writeTermAt(listedCount),
    change,
    count,
  );
  writer.writeStep(explanation, list(terms, ","), terms);
}

export function solveSequence({ terms, question }: ProblemOf<"sequence">): Worked {
  const pattern = findPattern(terms);
  if (!pattern) {
    throw createUnsupportedError("Those terms have no common difference and no common ratio.");
  }
  const isArithmetic = pattern.kind === "arithmetic";
  if (question.kind === (isArithmetic ? "ratio" : "difference")) {
    throw createUnsupportedError(
      `That sequence is ${pattern.kind}, so look for a common ${isArithmetic ? "difference" : "ratio"} instead.`,
    );
  }
  const writer = new StepWriter(list(terms, ","));
  const change = writeCommonChange(writer, pattern);
  switch (question.kind) {
    case "next":
      writeNextTerms(writer, pattern, terms.length, question.count);
      return writer.getResult();
    case "term": {
      const line = writeTermFormula(writer, pattern, question.position);
      return writer.getResult(simplifySides(writer, line).sides[1]);
    }
    case "rule": {
      const line = writeTermFormula(writer, pattern);
      return writer.getResult(isArithmetic ? simplifySides(writer, line) : line);
    }
    default:
      return writer.getResult(change);
  }
}
