import { formula, type Markup } from "../../typeset/markup";
import type { Worked } from "../steps/step";
import { phrase } from "../syntax/build";
import type { MathNode } from "../syntax/nodes";
import { decideTruth } from "./equations/truth";
import type { ProblemOf } from "./problem";
import { simplifyLine } from "./simplify";
import { StepWriter } from "./step-writer";
import { writeSubstitution } from "./substitution";

function describeTest(line: MathNode): Markup {
  if (line.kind === "phrase") return "A solution has to give each side a real value.";
  if (line.kind !== "list") return `It is a solution only if ${formula(line)} is true. Is it?`;
  return line.joiner === "or"
    ? "It is a solution if at least one of those is true. Is it a solution?"
    : "It is a solution only if both of those are true. Are they?";
}

/** Decides whether `values` satisfy `statement`. The answer is the phrase "yes" or "no". */
export function verifySolution({ statement, values }: ProblemOf<"verify">): Worked {
  const writer = new StepWriter(statement);
  const line = writeSubstitution(writer, statement, values);
  const { steps, answer } = simplifyLine(line);

  writer.copySteps(steps);
  const verdict = phrase(decideTruth(line) ? "yes" : "no");
  writer.writeStep({ rule: "compare-sides", reason: describeTest(answer) }, verdict);
  return writer.getResult();
}
