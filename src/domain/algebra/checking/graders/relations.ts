import { degree } from "../../exact/polynomial";
import { allLinks, equivalent, sameFormula, sameRelation } from "../../sets/equivalence";
import { differenceOf, type Link } from "../../sets/links";
import { sameSet, type RealSet } from "../../sets/real-set";
import { solutionSet } from "../../sets/solution-set";
import { equation, variable } from "../../syntax/build";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import {
  itemsOf,
  mapChildren,
  mapExpressions,
  substitute,
  variablesOf,
} from "../../syntax/traverse";
import {
  descendingFault,
  isLetter,
  pointSlopeFault,
  sideOpposite,
  slopeInterceptFault,
  standardLineFault,
  vertexFault,
} from "../shapes/equations";
import { agrees } from "../shapes/numbers";
import { firstFault, type FormFault } from "../shapes/simplified";
import { expressionGrader } from "./expressions";
import { byForm, CORRECT, INCORRECT, namedValue, wrongKind, type Grader } from "./grader";
import { arithmeticFault } from "./numbers";

/** The letter that the key is solved for, such as y in y = 2x + 1. */
function subjectOf(key: MathNode): string | undefined {
  const left = allLinks(key)[0]?.left;
  return left?.kind === "variable" ? left.name : undefined;
}

/** f(x), y and aₙ all name a rule's output, so both lines are given the same name for it. */
function withOneOutputName(typed: MathNode, expected: MathNode): [MathNode, MathNode] {
  const rename = (expr: Expr): Expr => {
    const isOutput =
      (expr.kind === "call" && expr.argument.kind === "variable") ||
      (expr.kind === "variable" && /_[a-z]$/.test(expr.name));
    return isOutput ? variable("y") : mapChildren(expr, rename);
  };
  const [given, wanted] = [mapExpressions(typed, rename), mapExpressions(expected, rename)];
  const subject = subjectOf(wanted);
  const letters = variablesOf(wanted);
  if (!subject || letters.length < 2 || letters.includes("y")) return [given, wanted];
  const asSubject = (side: Expr): Expr => (isLetter(side, "y") ? variable(subject) : side);
  return [mapExpressions(given, asSubject), wanted];
}

function onlyLink(node: MathNode): Link {
  const [link, ...more] = allLinks(node);
  if (!link || more.length > 0 || node.kind !== "relation") {
    throw wrongKind("Enter one equation, with an equals sign.");
  }
  return link;
}

type EquationFault = (given: Link, subject: string) => FormFault;

function equationGrader(faultOf: EquationFault): Grader {
  return (typed, expected) => {
    const [given, key] = withOneOutputName(typed, expected);
    const [wanted, subject] = [onlyLink(key), subjectOf(key)];
    if (subject && isExpr(given)) {
      const isRightRule = sameRelation(wanted, { ...wanted, right: given });
      return isRightRule ? byForm("Write the whole equation, with both sides.") : INCORRECT;
    }
    const link = onlyLink(given);
    return sameRelation(wanted, link) ? byForm(faultOf(link, subject ?? "y")) : INCORRECT;
  };
}

/** For the forms that read "subject = rule". A key may also hold the rule alone. */
function ruleGrader(faultOf: (rule: Expr) => FormFault): Grader {
  const gradeRule = expressionGrader(faultOf);
  const gradeWhole = equationGrader((given, subject) => {
    const rule = sideOpposite(given, subject);
    return rule ? faultOf(rule) : `Get ${subject} alone on one side.`;
  });
  return (typed, expected, key) =>
    (isExpr(expected) ? gradeRule : gradeWhole)(typed, expected, key);
}

export const gradeEquation = equationGrader(() => undefined);
export const gradePointSlope = equationGrader(pointSlopeFault);
export const gradeSlopeIntercept = ruleGrader(slopeInterceptFault);
export const gradeVertex = ruleGrader(vertexFault);

const gradeStandardLine = equationGrader(standardLineFault);
const gradeStandardRule = ruleGrader(descendingFault);
const gradeEqualToZero = equationGrader(({ left, right }) => {
  const [terms, zero] = variablesOf(left).length > 0 ? [left, right] : [right, left];
  const isZero = zero.kind === "number" && zero.value.equals(0);
  return isZero ? descendingFault(terms) : "Get zero alone on one side.";
});

/** Standard form is Ax + By = C for a line, and highest power first for a polynomial. */
export const gradeStandard: Grader = (typed, expected, key) => {
  if (isExpr(expected)) return gradeStandardRule(typed, expected, key);
  const isLine = degree(differenceOf(onlyLink(expected)).top) <= 1;
  const curveGrader = namedValue(expected) ? gradeStandardRule : gradeEqualToZero;
  return (isLine ? gradeStandardLine : curveGrader)(typed, expected, key);
};

export const gradeIsolated: Grader = (typed, expected) => {
  const [expectedLink, subject = "x"] = [onlyLink(expected), subjectOf(expected)];
  if (isExpr(typed) && expectedLink.comparator !== "=") {
    throw wrongKind(`Write the whole inequality, starting with ${subject}.`);
  }
  const given = onlyLink(isExpr(typed) ? equation(variable(subject), typed) : typed);
  if (!sameFormula(expectedLink, given, subject)) return INCORRECT;
  return byForm(sideOpposite(given, subject) ? undefined : `Get ${subject} alone on one side.`);
};

/** Solved: the letter alone, compared with worked-out numbers, and no part that adds nothing. */
function solvedFault(statement: MathNode, letter: string, { cuts }: RealSet): FormFault {
  const links = allLinks(statement);
  const fault = firstFault(links, (link) => {
    const bound = sideOpposite(link, letter);
    return bound ? arithmeticFault(bound) : `Get ${letter} alone.`;
  });
  const bounds = new Set(links.map((link) => print(sideOpposite(link, letter) ?? link.right)));
  return fault ?? (bounds.size > cuts.length ? "Combine the parts into one answer." : undefined);
}

export const gradeInequality: Grader = (typed, expected) => {
  const [given, wanted] = withOneOutputName(typed, expected);
  if (itemsOf(given).some(({ kind }) => kind !== "relation")) {
    throw wrongKind("Enter an inequality, with a letter and one of <, >, ≤ or ≥.");
  }
  const [letter = "x", ...others] = new Set([wanted, given].flatMap(variablesOf));
  if (others.length > 0) return equivalent(given, wanted) ? CORRECT : INCORRECT;
  const solutions = solutionSet(wanted, letter);
  if (!sameSet(solutionSet(given, letter), solutions, agrees)) return INCORRECT;
  return byForm(solvedFault(given, letter, solutions));
};

/** A domain or a range is a set of numbers, so the right set in another letter is not a wrong value. */
export const gradeInterval: Grader = (typed, expected, key) => {
  const [name = "x"] = variablesOf(expected);
  const [typedName = name, otherName] = variablesOf(withOneOutputName(typed, expected)[0]);
  if (typedName === name || otherName) return gradeInequality(typed, expected, key);
  const values = new Map([[typedName, variable(name)]]);
  const renamed = mapExpressions(typed, (expr) => substitute(expr, values));
  const { verdict } = gradeInequality(renamed, expected, key);
  return verdict === "incorrect" ? INCORRECT : byForm(`Write it using ${name}.`);
};
