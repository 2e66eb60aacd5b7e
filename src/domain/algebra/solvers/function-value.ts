import { formula } from "../../typeset/markup";
import type { Worked } from "../steps/step";
import { equation } from "../syntax/build";
import { isExpr, type Call } from "../syntax/nodes";
import { hasVariable } from "./equations/sides";
import { evaluate } from "./evaluate";
import type { ProblemOf } from "./problem";
import { StepWriter } from "./step-writer";

export function findFunctionValue(problem: ProblemOf<"function-value">): Worked {
  const { name, parameter, rule, input } = problem;
  const call: Call = { kind: "call", name, argument: input };
  const { steps, answer } = evaluate(rule, new Map([[parameter, input]]));
  const writer = new StepWriter(rule);
  writer.prefixNextReason(`${formula(call)} is the output when the input is ${formula(input)}.`);
  writer.copySteps(steps, (line) => (isExpr(line) && line !== rule ? equation(call, line) : line));
  if (steps.length === 0 && !hasVariable(rule, parameter)) {
    const reason = `The rule has no $${parameter}$ in it, so every input gives the same output.`;
    writer.writeStep({ rule: "constant-function", reason }, equation(call, rule), [rule]);
  }
  return writer.getResult(answer);
}
