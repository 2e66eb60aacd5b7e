import { degree } from "../../exact/polynomial";
import { valueOf } from "../../exact/value";
import type { Expr } from "../../syntax/nodes";
import { someNode, termsOf, variablesOf } from "../../syntax/traverse";
import { findFactoredFault } from "../shapes/factored";
import { placesOf, scientificFault } from "../shapes/numbers";
import { simplifiedFault, type FormFault } from "../shapes/simplified";
import { byForm, INCORRECT, namedValue, valueIn, wrongKind, type Grader } from "./grader";
import { sameNumber } from "./numbers";

const ONE_EXPRESSION = "Enter one expression, with no equals sign.";

export function expressionGrader(faultOf: (given: Expr, wanted: Expr) => FormFault): Grader {
  return (typed, expected) => {
    const wanted = valueIn(expected, ONE_EXPRESSION);
    const given = namedValue(typed);
    if (!given || variablesOf(wanted).includes(given.name ?? "")) throw wrongKind(ONE_EXPRESSION);
    return sameNumber(given.value, wanted) ? byForm(faultOf(given.value, wanted)) : INCORRECT;
  };
}

export const gradeEquivalent = expressionGrader(() => undefined);
export const gradeFactored = expressionGrader(findFactoredFault);
export const gradeScientific = expressionGrader(scientificFault);

/** Whether long division applies to a term: its numerator's degree is at least its denominator's. */
function hasImproperFraction(expr: Expr): boolean {
  return termsOf(expr)
    .map(valueOf)
    .some(({ top, bottom }) => degree(bottom) > 0 && degree(top) >= degree(bottom));
}

export const gradeSimplified = expressionGrader((given, expected) => {
  if (placesOf(given) && someNode(expected, ({ kind }) => kind === "root")) {
    return "Give the exact value, with a root sign.";
  }
  const hasSumBelow = someNode(
    given,
    (part) => part.kind === "quotient" && someNode(part.denominator, ({ kind }) => kind === "sum"),
  );
  const isUndivided = hasSumBelow && termsOf(expected).length > 1 && hasImproperFraction(given);
  if (isUndivided && !hasImproperFraction(expected)) return "Finish the division.";
  const cancels = hasSumBelow && degree(valueOf(given).bottom) > degree(valueOf(expected).bottom);
  return cancels ? "The top and bottom still share a factor." : simplifiedFault(given);
});
