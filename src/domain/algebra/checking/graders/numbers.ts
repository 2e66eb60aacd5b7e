import { equalRatios } from "../../exact/ratio";
import { rationalOf, surdOf, valueOf } from "../../exact/value";
import { sameSet, setOf } from "../../sets/real-set";
import { solutionSet } from "../../sets/solution-set";
import type { Expr, MathNode } from "../../syntax/nodes";
import {
  itemsOf,
  mapChildren,
  signChoices,
  someNode,
  termsOf,
  variablesOf,
} from "../../syntax/traverse";
import type { CheckResult } from "../../../models/answer";
import { agrees, isPlainNumber, placesOf, roundsTo, withoutSign } from "../shapes/numbers";
import { firstFault, type FormFault } from "../shapes/simplified";
import { byForm, INCORRECT, namedValue, valueIn, wrongKind, type Grader } from "./grader";

const ONE_NUMBER = "Enter one number.";

function hasDecimalTerm(expr: Expr): boolean {
  return termsOf(expr).some(placesOf);
}

/** Exactly equal, or one of them a decimal that agrees with the other to four places. */
export function sameNumber(typed: Expr, expected: Expr): boolean {
  if (equalRatios(valueOf(typed), valueOf(expected))) return true;
  const [decimal, other] = hasDecimalTerm(typed) ? [typed, expected] : [expected, typed];
  const [given, exact] = [surdOf(decimal), surdOf(other)];
  return hasDecimalTerm(decimal) && !!given && !!exact && agrees(given, exact);
}

export function numberIn(node: MathNode, message = ONE_NUMBER): Expr {
  const value = valueIn(node, message);
  if (variablesOf(value).length > 0) throw wrongKind(`${message} The answer has no letters in it.`);
  return value;
}

/** A rational number is written plainly. An irrational one has a plain number under each root. */
export function arithmeticFault(expr: Expr): FormFault {
  const isDone =
    isPlainNumber(expr) ||
    (!rationalOf(expr) &&
      !someNode(expr, (part) => part.kind === "root" && !isPlainNumber(part.radicand)));
  return isDone ? undefined : "Work it out to a single number.";
}

function withoutPercent(expr: Expr): Expr {
  return expr.kind === "percent" ? expr.operand : mapChildren(expr, withoutPercent);
}

/** 25% answers a key of 25%, 0.25 or 25, and a key of 25% takes 25 and 0.25. */
function sameAmount(typed: Expr, expected: Expr): boolean {
  const [bareTyped, bareKey] = [withoutPercent(typed), withoutPercent(expected)];
  if (sameNumber(typed, expected)) return true;
  const countsPercent =
    bareKey !== expected || (bareTyped !== typed && rationalOf(expected)?.abs().gte(1) === true);
  return countsPercent && sameNumber(bareTyped, bareKey);
}

/** An equation that is still to be solved, typed where its solutions were wanted. */
function gradeUnsolved(typed: MathNode, wanted: readonly Expr[]): CheckResult | undefined {
  const items = itemsOf(typed);
  const isEquation = (item: MathNode): boolean =>
    item.kind === "relation" && item.comparators.every((comparator) => comparator === "=");
  if (!items.every(isEquation) || items.every(namedValue)) return undefined;
  const [letter, ...others] = variablesOf(typed);
  if (!letter || others.length > 0) return undefined;
  const solutions = setOf(wanted.flatMap((value) => surdOf(value) ?? []));
  return sameSet(solutionSet(typed, letter), solutions)
    ? byForm(`Give just the value of ${letter}.`)
    : INCORRECT;
}

export const gradeNumber: Grader = (typed, expected) => {
  const wanted = valueIn(expected, ONE_NUMBER);
  const unsolved = gradeUnsolved(typed, [wanted]);
  if (unsolved) return unsolved;
  const given = numberIn(typed);
  return sameAmount(given, wanted) ? byForm(arithmeticFault(given)) : INCORRECT;
};

export const gradePercent: Grader = (typed, expected) => {
  const [given, percent] = [numberIn(typed), withoutPercent(numberIn(expected))];
  if (sameNumber(withoutPercent(given), percent)) return byForm(arithmeticFault(given));
  const isUnconverted = sameNumber(given, { kind: "percent", operand: percent });
  return isUnconverted ? byForm("Change it to a percent.") : INCORRECT;
};

export const gradeRounded: Grader = (typed, expected) => {
  const [given, wanted] = [numberIn(typed), numberIn(expected)];
  if (sameAmount(given, wanted)) return byForm(arithmeticFault(given));
  const [exact, key] = [surdOf(withoutPercent(given)), withoutPercent(wanted)];
  const [rounded, places] = [rationalOf(key), placesOf(key)];
  if (!exact || !rounded || places === undefined || !roundsTo(exact, rounded, places)) {
    return INCORRECT;
  }
  const precision = places === 1 ? "1 decimal place" : `${places} decimal places`;
  return byForm(`Round it to ${places === 0 ? "a whole number" : precision}.`);
};

function numbersIn(node: MathNode): Expr[] {
  return (node.kind === "tuple" ? node.items : itemsOf(node))
    .map((item) => numberIn(item, "Enter numbers, with a comma between them."))
    .flatMap(signChoices)
    .map((value) =>
      withoutSign(value).kind === "negation" ? withoutSign(withoutSign(value)) : value,
    );
}

export const gradeRoots: Grader = (typed, expected) => {
  const wanted = numbersIn(expected);
  const unsolved = gradeUnsolved(typed, wanted);
  if (unsolved) return unsolved;
  const given = numbersIn(typed);
  const isSameList =
    given.every((value) => wanted.some((root) => sameNumber(value, root))) &&
    wanted.every((root) => given.some((value) => sameNumber(value, root)));
  if (!isSameList) return INCORRECT;
  return byForm(firstFault(given, arithmeticFault) && "Work each answer out to a single number.");
};
