import { tryMath, type Outcome } from "../errors";
import { findGcfOrLcm } from "./common-factors";
import { solveEquation } from "./equations/solve-equation";
import { evaluate } from "./evaluate";
import { factorExpression } from "./factor";
import { findFunctionValue } from "./function-value";
import { drawGraph } from "./graphs/graph";
import { findIntercepts } from "./graphs/intercepts";
import {
  convertToVertexForm,
  findAxisOfSymmetry,
  findExtremeValue,
  findVertex,
} from "./graphs/vertex";
import { countSolutions, findDiscriminant, findZeros } from "./graphs/zeros";
import { findLineEquation, findRelatedSlope } from "./lines/line-equation";
import { findSlope, findSlopeAndIntercept, findSlopeBetween } from "./lines/slope";
import { convertToDescendingOrder, findDegree } from "./polynomial-terms";
import type { Problem, Solution, SolverResult } from "./problem";
import { toScientific, toStandardNotation } from "./scientific";
import { solveSequence } from "./sequences/sequence";
import { simplifyExpression } from "./simplify";
import { solveSystem } from "./systems/system";
import { verifySolution } from "./verify";

function runSolver(problem: Problem): SolverResult {
  switch (problem.task) {
    case "simplify":
      return problem.isStandardForm
        ? convertToDescendingOrder(problem.expr)
        : simplifyExpression(problem.expr);
    case "factor":
      return factorExpression(problem.expr);
    case "scientific":
      return toScientific(problem.expr);
    case "standard-notation":
      return toStandardNotation(problem.expr);
    case "degree":
      return findDegree(problem.expr);
    case "gcf":
    case "lcm":
      return findGcfOrLcm(problem);
    case "evaluate":
      return evaluate(problem.expr, problem.values);
    case "solve":
      return solveEquation(problem);
    case "system":
      return solveSystem(problem);
    case "verify":
      return verifySolution(problem);
    case "slope-between":
      return findSlopeBetween(problem.points);
    case "slope":
      return findSlope(problem.equation);
    case "slope-and-intercept":
      return findSlopeAndIntercept(problem.equation);
    case "parallel-slope":
      return findRelatedSlope("parallel", problem.equation);
    case "perpendicular-slope":
      return findRelatedSlope("perpendicular", problem.equation);
    case "line":
      return findLineEquation(problem);
    case "intercepts":
      return findIntercepts(problem.equation, ["x", "y"]);
    case "x-intercept":
      return findIntercepts(problem.equation, ["x"]);
    case "y-intercept":
      return findIntercepts(problem.equation, ["y"]);
    case "graph":
      return drawGraph(problem.equation);
    case "zeros":
      return findZeros(problem.equation);
    case "discriminant":
      return findDiscriminant(problem.equation);
    case "solution-count":
      return countSolutions(problem.equation);
    case "vertex":
      return findVertex(problem.equation);
    case "maximum":
    case "minimum":
      return findExtremeValue(problem.equation, problem.task);
    case "axis":
      return findAxisOfSymmetry(problem.equation);
    case "vertex-form":
      return convertToVertexForm(problem.equation);
    case "function-value":
      return findFunctionValue(problem);
    case "sequence":
      return solveSequence(problem);
  }
}

/** Solves `problem` step by step, or returns a refusal whose message is written for the student. */
export function solve(problem: Problem): Outcome<Solution> {
  return tryMath(() => ({ problem, ...runSolver(problem) }));
}
