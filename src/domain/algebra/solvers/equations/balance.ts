import { valueOf } from "../../exact/value";
import { decimalIn, opposite } from "../../rules/read";
import type { Step } from "../../steps/step";
import { product, quotient, rational, sum } from "../../syntax/build";
import type { Expr } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { childrenOf, termsOf, variablesOf } from "../../syntax/traverse";
import type { Statement } from "../problem";
import { simplifyLine } from "../simplify";
import { createUnsupportedError, type StepWriter, type Explanation } from "../step-writer";
import {
  getAllTerms,
  isInequality,
  isSolved,
  mapSides,
  hasVariable,
  getSides,
  reverseComparators,
} from "./sides";
import {
  addTerm,
  invertParts,
  getTermParts,
  buildProduct,
  writeTerm,
  type TermParts,
} from "./terms";
import * as wording from "./wording";
import { writeValue } from "./write-value";

/** An operation applied to every side of a line. */
interface Operation {
  readonly explanation: Explanation;
  /** A side with the operation written out: 2x + 3 − 3. */
  readonly unsimplified: (side: Expr) => Expr;
  /** The simplified side: 2x. */
  readonly result: (side: Expr) => Expr;
  readonly reversesSigns?: boolean;
}

function getNewTerms(before: Statement, after: Statement): Expr[] {
  const kept = getAllTerms(before);
  return getAllTerms(after).filter((term) => !kept.includes(term));
}

/** The smaller steps from `pending` to `after`. One operation on two numbers has none. */
function listArithmeticSteps(
  pending: Statement,
  after: Statement,
  unknown: string,
): readonly Step[] {
  const [value, otherValue] = getSides(pending).filter((side) => !hasVariable(side, unknown));
  if (value && !otherValue && childrenOf(value).every(decimalIn)) return [];
  const { steps, answer } = simplifyLine(pending);
  return print(answer) === print(after) ? steps : [];
}

/** True for x = (−3)/8 and x = −3/8, where no arithmetic is left to do. */
function differsOnlyInSignPlacement(left: Statement, right: Statement): boolean {
  const normalize = (line: Statement): string =>
    print(line)
      .replace(/\(-([\w.]+)\)/g, "$1")
      .replace(/(^|[=<>])-/g, "$1");
  return normalize(left) === normalize(right);
}

/**
 * Applies `operation` to every side of `line`. If that isolates `unknown`, the remaining arithmetic
 * becomes a separate final step, which the tutor leaves to the student.
 */
export function applyOperation<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  operation: Operation,
  unknown?: string,
): Line {
  const frame = operation.reversesSigns ? reverseComparators(line) : line;
  const unsimplified = mapSides(frame, operation.unsimplified);
  const after = mapSides(frame, operation.result);
  const writeOperation = (reached: Line): Line => {
    const before = writer.line;
    const buildSubsteps = (): Step[] => {
      const scratch = writer.createScratch(before);
      scratch.writeStep(operation.explanation, unsimplified, getNewTerms(line, unsimplified));
      scratch.writeStep(
        wording.explainSimplifySides(line),
        reached,
        getNewTerms(unsimplified, reached),
      );
      return scratch.steps;
    };
    return writer.writeStep(
      operation.explanation,
      reached,
      getNewTerms(line, reached),
      buildSubsteps,
    );
  };
  if (writer.isScratch || !unknown || !isSolved(after, unknown)) return writeOperation(after);

  const isValue = (side: Expr): boolean => !hasVariable(side, unknown);
  const pending = mapSides(frame, (side) =>
    (isValue(side) ? operation.unsimplified : operation.result)(side),
  );
  if (differsOnlyInSignPlacement(pending, after)) {
    writeOperation(unsimplified);
    return writer.writeStep(
      wording.explainLeaveAlone(line, unknown),
      after,
      getNewTerms(unsimplified, after),
    );
  }
  writeOperation(pending);

  const results = getSides(after).filter(isValue);
  const explanation = wording.explainWorkOut(getSides(pending).filter(isValue), results);

  return writer.writeStep(explanation, after, results, () =>
    listArithmeticSteps(pending, after, unknown),
  );
}

function isSameButForOrder(left: Expr, right: Expr): boolean {
  return [...print(left)].sort().join("") === [...print(right)].sort().join("");
}

/** Simplifies `side`, unless that only reorders a formula or expands (5/9)(F − 32). */
function simplifyValue(writer: StepWriter, side: Expr): Expr {
  const value = writeValue(valueOf(side), writer.writeNumber);
  const letters = variablesOf(side).join();
  if (letters === "" || letters === "x") return value;
  const isScaledSum = side.kind === "product" && side.style === "implicit";
  return isSameButForOrder(side, value) || (isScaledSum && value.kind === "quotient")
    ? side
    : value;
}

/** Subtracts `term` from every side. */
export function removeTerm<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  term: Expr,
  purpose: wording.Purpose,
  unknown?: string,
): Line {
  const inverse = opposite(term);
  const unsimplified = (side: Expr): Expr => sum([...termsOf(side), inverse]);
  const result = (side: Expr): Expr => {
    const total = addTerm(side, inverse, writer.writeNumber);
    const isInStandardOrder = unknown && !hasVariable(total, unknown) && total.kind === "sum";
    return isInStandardOrder && /^x?$/.test(variablesOf(total).join())
      ? simplifyValue(writer, total)
      : total;
  };
  const explanation = wording.explainRemoveTerm(line, term, purpose);
  return applyOperation(writer, line, { explanation, unsimplified, result }, unknown);
}

function buildInverseOperation(
  line: Statement,
  multiplier: TermParts,
  core: Expr,
  writer: StepWriter,
): Omit<Operation, "result"> {
  const { coefficient, factors, divisors } = multiplier;
  const written = writeTerm(multiplier, writer.writeNumber);
  if (divisors.length === 0 && !print(written).includes("/")) {
    const unsimplified = (side: Expr): Expr =>
      quotient(side, written, print(side).includes("/") ? "obelus" : "bar");
    return { explanation: wording.explainDivide(line, written, core), unsimplified };
  }
  const reciprocal = writeTerm(invertParts(multiplier), rational);
  const isDivision = coefficient.n === 1n && factors.length === 0;
  return {
    explanation: isDivision
      ? wording.explainMultiply(line, reciprocal)
      : wording.explainMultiplyByReciprocal(line, reciprocal, written),
    unsimplified: (side) => buildScaledSide(reciprocal, side),
  };
}

function buildScaledSide(multiplier: Expr, side: Expr): Expr {
  if (side.kind === "sum") return buildProduct(multiplier, side);
  return product(variablesOf(side).length > 0 ? [multiplier, side] : [side, multiplier], "dot");
}

/** Undoes whatever multiplies or divides `core` in the one term that makes up its side. */
export function removeCoefficient<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  term: Expr,
  core: Expr,
  unknown: string,
): Line {
  if (term === core) return line;
  const parts = getTermParts(term);
  const multiplier = { ...parts, factors: parts.factors.filter((factor) => factor !== core) };
  const others = [...multiplier.factors, ...multiplier.divisors];
  const isPositive = (factor: Expr): boolean => /^(π|sqrt\(\d+\))$/.test(print(factor));
  if (isInequality(line) && !others.every(isPositive)) {
    throw createUnsupportedError(
      "The direction of that inequality depends on a value that isn't given.",
    );
  }
  const divisor = term.kind === "quotient" && term.numerator === core && term.denominator;
  const { explanation, unsimplified } = divisor
    ? {
        explanation: wording.explainMultiply(line, divisor),
        unsimplified: (side: Expr) => buildScaledSide(divisor, side),
      }
    : buildInverseOperation(line, multiplier, core, writer);
  const result = (side: Expr): Expr =>
    hasVariable(side, unknown) ? core : simplifyValue(writer, unsimplified(side));
  const reversesSigns = parts.coefficient.s < 0n;
  return applyOperation(
    writer,
    line,
    { explanation, unsimplified, result, reversesSigns },
    unknown,
  );
}
