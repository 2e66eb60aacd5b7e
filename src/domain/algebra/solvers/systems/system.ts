import { list } from "../../syntax/build";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { isSolved } from "../equations/sides";
import { getLinearCoefficients, type Axes } from "../lines/coefficients";
import type { ProblemOf, SolverResult, SystemMethod } from "../problem";
import { createUnsupportedError, StepWriter } from "../step-writer";
import { solveByElimination } from "./elimination";
import { solveBySubstitution } from "./substitution";
import * as wording from "./wording";

/** The two variables of a system, in alphabetical order. */
export function getSystemAxes(equations: readonly Relation[]): Axes {
  const [first, second, extra] = variablesOf(list(equations, ",")).sort();
  if (!first || !second || extra) throw createUnsupportedError();
  return [first, second];
}

/** The methods that apply to a system, with the preferred one first. */
export function listSystemMethods(
  equations: readonly Relation[],
): [SystemMethod, ...SystemMethod[]] {
  const axes = getSystemAxes(equations);
  const canEliminate = equations.every((equation) => {
    const coefficients = getLinearCoefficients(equation, axes);
    return coefficients && coefficients.a.n !== 0n && coefficients.b.n !== 0n;
  });
  if (!canEliminate) return ["substitution"];
  const hasIsolated = equations.some((equation) => axes.some((name) => isSolved(equation, name)));
  return hasIsolated ? ["substitution", "elimination"] : ["elimination", "substitution"];
}

export function solveSystem({ equations, method: requested }: ProblemOf<"system">): SolverResult {
  const writer = new StepWriter(list(equations, ","));
  const methods = listSystemMethods(equations);
  const method = requested && methods.includes(requested) ? requested : methods[0];
  if (requested && method !== requested) writer.prefixNextReason(wording.ELIMINATION_UNSUITABLE);
  const solveByMethod = method === "elimination" ? solveByElimination : solveBySubstitution;
  solveByMethod(writer, equations, getSystemAxes(equations));
  return { ...writer.getResult(), method };
}
