import { formula, type Markup } from "../../typeset/markup";
import { surdOf } from "../exact/value";
import { holds } from "../sets/truth";
import type { Worked } from "../steps/step";
import { phrase } from "../syntax/build";
import type { MathNode } from "../syntax/nodes";
import { getSides } from "./equations/sides";
import type { ProblemOf } from "./problem";
import { simplifyLine } from "./simplify";
import { createUnsupportedError, StepWriter } from "./step-writer";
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
  const { steps, answer } = simplifyLine(writeSubstitution(writer, statement, values));
  // `holds` cannot order values outside the exact number type, such as π or cube roots.
  if (!getSides(answer).every(surdOf)) throw createUnsupportedError();
  writer.copySteps(steps);
  const verdict = phrase(holds(statement, values) ? "yes" : "no");
  writer.writeStep({ rule: "compare-sides", reason: describeTest(answer) }, verdict);
  return writer.getResult();
}
