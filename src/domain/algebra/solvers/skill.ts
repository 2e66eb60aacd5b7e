import type { SkillId } from "../../models/course";
import { tryMath } from "../errors";
import type { Expr, MathNode, Relation } from "../syntax/nodes";
import { someNode, termsOf, variablesOf } from "../syntax/traverse";
import { getSides, isInDenominator, isInequality, isVariableInside } from "./equations/sides";
import { classifyStatement } from "./equations/statement";
import { getCore, getTermsWith } from "./equations/terms";
import { findParabola } from "./graphs/curves";
import type { Problem, ProblemOf } from "./problem";
import { findPattern } from "./sequences/pattern";
import { listSystemMethods } from "./systems/system";

function hasKind(node: MathNode, kind: Expr["kind"]): boolean {
  return someNode(node, (part) => part.kind === kind);
}

function getExpressionSkill(expr: Expr): SkillId {
  if (hasKind(expr, "root")) return "real-numbers";
  const isVariableSum = (part: MathNode): boolean =>
    part.kind === "sum" && variablesOf(part).length > 0;
  const hasNegativeExponent = someNode(
    expr,
    (part) => part.kind === "power" && part.exponent.kind === "negation",
  );
  if (hasNegativeExponent || (hasKind(expr, "power") && !hasKind(expr, "sum")))
    return "exponent-rules";
  if (variablesOf(expr).length === 0) return "number-operations";
  const multipliesVariables = someNode(
    expr,
    (part) =>
      part.kind === "product" &&
      part.factors.filter((factor) => variablesOf(factor).length > 0).length > 1,
  );
  const isPolynomial =
    someNode(expr, isVariableSum) && (multipliesVariables || hasKind(expr, "power"));
  return isPolynomial ? "polynomial-operations" : "expressions";
}

function getStatementSkill({ statement, unknown }: ProblemOf<"solve">): SkillId {
  const sides = getSides(statement);
  if (sides.length > 2 || isVariableInside(statement, "absolute", unknown))
    return "compound-inequalities";
  const hasOtherVariables = variablesOf(statement).length > 1;
  if (isInequality(statement))
    return hasOtherVariables ? "inequality-systems" : "linear-inequalities";
  const isProportion =
    sides.every(({ kind }) => kind === "quotient") || isInDenominator(statement, unknown);
  if (hasOtherVariables || isProportion) return "formulas-proportions";
  if (isVariableInside(statement, "root", unknown)) return "real-numbers";
  if (classifyStatement(statement, unknown) === "polynomial") return "solving-quadratics";
  const [term, otherTerm] = sides.flatMap((side) => getTermsWith(side, unknown));
  const isTwoStep =
    term &&
    !otherTerm &&
    getCore(term, unknown)?.kind === "variable" &&
    sides.flatMap(termsOf).length <= 3;
  return isTwoStep ? "two-step-equations" : "multi-step-equations";
}

function getGraphSkill(graph: Relation): SkillId {
  if (isInequality(graph)) return "inequality-systems";
  if (hasKind(graph, "absolute")) return "functions";
  return findParabola(graph) ? "quadratic-graphs" : "graphing-lines";
}

function classifyProblem(problem: Problem): SkillId {
  switch (problem.task) {
    case "simplify":
      return getExpressionSkill(problem.expr);
    case "degree":
      return "polynomial-operations";
    case "factor":
    case "gcf":
    case "lcm":
      return "factoring";
    case "scientific":
    case "standard-notation":
      return "exponent-rules";
    case "evaluate":
      return "expressions";
    case "solve":
      return getStatementSkill(problem);
    case "verify": {
      const { statement } = problem;
      const [unknown = "x", otherName] = variablesOf(statement);
      if (!otherName || isInequality(statement))
        return getStatementSkill({ task: "solve", statement, unknown });
      return statement.kind === "list" ? "systems-substitution" : "graphing-lines";
    }
    case "system": {
      const method = problem.method ?? listSystemMethods(problem.equations)[0];
      return method === "elimination" ? "systems-elimination" : "systems-substitution";
    }
    case "slope-between":
      return "slope";
    case "line":
    case "parallel-slope":
    case "perpendicular-slope":
      return "writing-lines";
    case "function-value":
      return "functions";
    case "sequence":
      return findPattern(problem.terms)?.kind === "geometric"
        ? "exponential-models"
        : "writing-lines";
    case "solution-count":
      return hasKind(problem.equation, "power") ? "solving-quadratics" : "multi-step-equations";
    case "zeros":
    case "discriminant":
      return "solving-quadratics";
    case "vertex":
    case "axis":
    case "vertex-form":
      return "quadratic-graphs";
    default:
      return getGraphSkill(problem.equation);
  }
}

/** The course skill whose lesson teaches `problem`. Math with no value maps to arithmetic. */
export function getProblemSkill(problem: Problem): SkillId {
  const outcome = tryMath(() => classifyProblem(problem));
  return outcome.ok ? outcome.value : "number-operations";
}
