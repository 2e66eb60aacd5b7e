import { MathError, type Outcome } from "../errors";
import { requireAxes } from "../solvers/lines/coefficients";
import type { Problem, ProblemOf, Solution } from "../solvers/problem";
import { createUnsupportedError } from "../solvers/step-writer";
import { rational } from "../syntax/build";
import { isExpr, type Expr, type Relation } from "../syntax/nodes";
import { variablesOf } from "../syntax/traverse";
import { getDiscriminantFacts, getInterceptFacts, getVertexFacts } from "./facts/curves";
import type { Facts } from "./facts/facts";
import { getFormulaFacts } from "./facts/formula";
import {
  getLineEquationFacts,
  getPerpendicularSlopeFacts,
  getSlopeBetweenFacts,
  getSlopeFacts,
} from "./facts/lines";
import { getPlottingFacts } from "./facts/plotting";
import { getCommonFactorTask, getDegreeTask } from "./facts/results";
import { getSequenceFacts } from "./facts/sequence";
import { getSystemFacts } from "./facts/system";
import { EquationJudge } from "./judges/equation-judge";
import { ExpressionJudge } from "./judges/expression-judge";
import { FactJudge } from "./judges/fact-judge";
import type { Judge } from "./judges/judge";
import { createResultJudge } from "./judges/result-judge";
import { createVerificationJudge } from "./judges/verification-judge";

function hasOneUnknown({ statement, values }: ProblemOf<"solve">): boolean {
  return variablesOf(statement).filter((name) => !values?.has(name)).length === 1;
}

function createZerosJudge(graph: Relation): Judge {
  const [name = "x", otherName] = variablesOf(graph);
  if (!otherName) return new EquationJudge(graph, name);
  const [input, output] = requireAxes(graph);
  return new EquationJudge(graph, input, new Map([[output, rational(0)]]));
}

function requireSolution(outcome: Outcome<Solution>): Solution {
  if (!outcome.ok) throw new MathError(outcome.fault, outcome.message);
  return outcome.value;
}

function requireValue(outcome: Outcome<Solution>): Expr {
  const { answer } = requireSolution(outcome);
  if (!isExpr(answer)) throw createUnsupportedError();
  return answer;
}

/** Chooses the judge for `problem`. Throws a `MathError` when work on it cannot be checked. */
export function createJudge(problem: Problem, outcome: Outcome<Solution>): Judge {
  const createFactJudge = (getFacts: (solution: Solution) => Facts): Judge => {
    const solution = requireSolution(outcome);
    return new FactJudge(getFacts(solution), solution.steps);
  };

  switch (problem.task) {
    case "simplify":
    case "factor":
    case "scientific":
    case "standard-notation":
    case "evaluate":
    case "function-value":
      return new ExpressionJudge(problem, outcome.ok ? outcome.value.answer : undefined);
    case "gcf":
    case "lcm":
      return createResultJudge(getCommonFactorTask(problem, requireValue(outcome)));
    case "degree":
      return createResultJudge(getDegreeTask(problem.expr, requireValue(outcome)));
    case "verify":
      return createVerificationJudge(problem);
    case "zeros":
      return createZerosJudge(problem.equation);
    case "solve":
      return hasOneUnknown(problem)
        ? new EquationJudge(problem.statement, problem.unknown, problem.values)
        : createFactJudge(({ answer }) => getFormulaFacts(problem, answer));
    case "system":
      return createFactJudge(({ answer }) => getSystemFacts(problem, answer));
    case "slope-between":
      return createFactJudge(() => getSlopeBetweenFacts(problem));
    case "slope":
    case "parallel-slope":
      return createFactJudge(() => getSlopeFacts(problem.equation, false));
    case "slope-and-intercept":
      return createFactJudge(() => getSlopeFacts(problem.equation, true));
    case "perpendicular-slope":
      return createFactJudge(({ answer }) => getPerpendicularSlopeFacts(problem.equation, answer));
    case "intercepts":
    case "x-intercept":
    case "y-intercept":
      return createFactJudge((solution) => getInterceptFacts(problem.equation, solution));
    case "vertex":
    case "axis":
    case "maximum":
    case "minimum":
    case "vertex-form":
      return createFactJudge((solution) => getVertexFacts(problem.equation, solution));
    case "graph":
      return createFactJudge(() => getPlottingFacts(problem.equation));
    case "discriminant":
    case "solution-count":
      return createFactJudge((solution) => getDiscriminantFacts(problem.equation, solution));
    case "sequence":
      return createFactJudge(({ answer }) => getSequenceFacts(problem, answer));
    case "line":
      return createFactJudge((solution) => {
        if (solution.answer.kind !== "relation") throw createUnsupportedError();
        return getLineEquationFacts(problem.facts, solution.answer, solution);
      });
  }
}
