import { MathError, type Outcome } from "../errors";
import { requireAxes } from "../solvers/lines/coefficients";
import type { Problem, ProblemOf, Solution } from "../solvers/problem";
import { createUnsupportedError } from "../solvers/step-writer";
import { rational } from "../syntax/build";
import type { Relation } from "../syntax/nodes";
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
import { getSequenceFacts } from "./facts/sequence";
import { getSystemFacts } from "./facts/system";
import { EquationJudge } from "./judges/equation-judge";
import { ExpressionJudge } from "./judges/expression-judge";
import { FactJudge } from "./judges/fact-judge";
import type { Judge } from "./judges/judge";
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

function getFacts(solution: Solution): Facts {
  const { problem, answer } = solution;
  switch (problem.task) {
    case "solve":
      return getFormulaFacts(problem, answer);
    case "system":
      return getSystemFacts(problem, answer);
    case "slope-between":
      return getSlopeBetweenFacts(problem);
    case "slope":
    case "slope-and-intercept":
      return getSlopeFacts(problem.equation, problem.task === "slope-and-intercept");
    case "parallel-slope":
      return getSlopeFacts(problem.equation, false);
    case "perpendicular-slope":
      return getPerpendicularSlopeFacts(problem.equation, answer);
    case "intercepts":
    case "x-intercept":
    case "y-intercept":
      return getInterceptFacts(problem.equation, solution);
    case "vertex":
    case "axis":
    case "maximum":
    case "minimum":
    case "vertex-form":
      return getVertexFacts(problem.equation, solution);
    case "graph":
      return getPlottingFacts(problem.equation);
    case "discriminant":
    case "solution-count":
      return getDiscriminantFacts(problem.equation, solution);
    case "sequence":
      return getSequenceFacts(problem, answer);
    default:
      if (problem.task !== "line" || answer.kind !== "relation") throw createUnsupportedError();
      return getLineEquationFacts(problem.facts, answer, solution);
  }
}

/** Chooses the judge for `problem`. Throws a `MathError` when work on it cannot be checked. */
export function createJudge(problem: Problem, solution: Outcome<Solution>): Judge {
  switch (problem.task) {
    case "simplify":
    case "factor":
    case "scientific":
    case "standard-notation":
    case "evaluate":
    case "function-value":
      return new ExpressionJudge(problem, solution.ok ? solution.value.answer : undefined);
    case "verify":
      return createVerificationJudge(problem);
    case "zeros":
      return createZerosJudge(problem.equation);
    default:
      if (problem.task === "solve" && hasOneUnknown(problem)) {
        return new EquationJudge(problem.statement, problem.unknown, problem.values);
      }
      if (!solution.ok) throw new MathError(solution.fault, solution.message);
      return new FactJudge(getFacts(solution.value), solution.value.steps);
  }
}
