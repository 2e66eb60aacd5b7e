import { hasDecimal } from "../../rules/read";
import { phrase } from "../../syntax/build";
import { variablesOf } from "../../syntax/traverse";
import type { Statement } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { clearDenominators, crossMultiply, hasFraction, hasNestedFraction } from "./clearing";
import { isolate } from "./isolate";
import { prepareSides } from "./prepare";
import { getAllTerms, isInequality, isSolved, hasVariable, getSides } from "./sides";
import { getCore, getTermParts } from "./terms";
import { decideTruth } from "./truth";
import * as wording from "./wording";

/** A lone fraction, as in (2/3)x + 4 = 10, is quicker to undo than to clear. */
function isWorthClearing(line: Statement, unknown: string): boolean {
  if (!hasFraction(line) || hasNestedFraction(line)) return false;
  const terms = getAllTerms(line);
  const parts = terms.map(getTermParts);
  const divisors = parts.flatMap((part) => part.divisors);
  if (divisors.some((factor) => isInequality(line) || variablesOf(factor).length === 0))
    return false;
  const fractions = terms.filter(hasFraction);
  const withUnknown = fractions.filter((term) => hasVariable(term, unknown));
  if (withUnknown.length === 0) return false;
  const hasCompoundNumerator = withUnknown.some(
    (term) => getCore(term, unknown)?.kind === "sum" || getTermParts(term).factors.length > 1,
  );
  const occurrenceCount = terms.filter((term) => hasVariable(term, unknown)).length;
  const branches = line.kind === "list" ? line.items.length : 1;
  const hasSums = terms.length > getSides(line).length;
  return (
    hasCompoundNumerator || occurrenceCount > branches || (fractions.length > branches && hasSums)
  );
}

function hasDecimalsToGather(line: Statement, unknown: string): boolean {
  const sides = getSides(line);
  return (
    sides.some(hasDecimal) &&
    sides.every((side) => hasVariable(side, unknown)) &&
    !hasFraction(line)
  );
}

/** With the unknown gone, the line is true for every value or for none. */
function concludeWithoutUnknown(writer: StepWriter, line: Statement, unknown: string): void {
  const isTrue = decideTruth(line);
  const answer = phrase(isTrue ? "all real numbers" : "no solution");
  writer.writeStep(wording.explainUnknownCancels(line, unknown, isTrue), answer);
}

export function solveLinear(writer: StepWriter, start: Statement, unknown: string): void {
  let line = (start.kind === "relation" && crossMultiply(writer, start, unknown)) || start;
  if (isWorthClearing(line, unknown)) line = clearDenominators(writer, line);
  line = prepareSides(writer, line, unknown);
  if (isWorthClearing(line, unknown) || hasDecimalsToGather(line, unknown)) {
    line = prepareSides(writer, clearDenominators(writer, line), unknown);
  }
  line = isolate(writer, line, unknown);
  if (!hasVariable(line, unknown)) concludeWithoutUnknown(writer, line, unknown);
  else if (!isSolved(line, unknown)) throw createUnsupportedError();
}
