import { stepMarkup, type Step } from "../algebra/steps/step";
import type { TutorReply } from "../models/tutor";
import { formula } from "../typeset/markup";
import { buildWholeProblemCheck } from "./check-question";
import { findPrinciple } from "./principles";
import { declineWith, type TutorResult } from "./result";
import type { Walkthrough } from "./walkthrough";

/** Matches by suffix, because `displayed` may start with a principle. */
function findEngineStep(walkthrough: Walkthrough, displayed: string): Step | undefined {
  return walkthrough.steps
    .flatMap(({ engineStep }) => (engineStep ? [engineStep, ...(engineStep.substeps ?? [])] : []))
    .find((step) => displayed.endsWith(stepMarkup(step)));
}

/** Explains step `stepNumber` (1-based) of `previous`, and poses `similar` as the check. */
export function buildStepExplanation(
  stepNumber: number,
  previous: TutorReply,
  walkthrough: Walkthrough,
  similar: Walkthrough,
): TutorResult {
  const { topic } = walkthrough;
  const displayed = [...previous.steps, ...previous.ending][stepNumber - 1];
  if (!displayed) return declineWith(`There is no step ${stepNumber}. Which step do you mean?`);
  const step = findEngineStep(walkthrough, displayed);
  const principle = findPrinciple(step);
  if (!step || !principle) {
    return declineWith(
      "I can't add anything to that step, but the lesson explains the idea behind it.",
      topic.skillId,
    );
  }
  return {
    reply: {
      kind: "step-explanation",
      understood: `Why step ${stepNumber} works`,
      steps: [
        `Before this step we had:\n${formula(step.before)}`,
        principle,
        ...(step.substeps ?? [step]).map(stepMarkup),
      ],
      ...buildWholeProblemCheck(similar),
      topic,
    },
  };
}
