import { describeProblem } from "../algebra/solvers/describe";
import { listOtherMethods } from "../algebra/solvers/other-methods";
import { getSubsteps } from "../algebra/steps/step";
import type { TutorReply, TutorTopic } from "../models/tutor";
import type { Random } from "../random";
import type { FollowUp } from "./intent";
import type { CourseLibrary } from "./library";
import { buildTranslationWalkthrough } from "./model-translation";
import { declineWith, type TutorResult } from "./result";
import { findSimilarProblem } from "./similar-problem";
import { explainStep } from "./step-explanation";
import {
  buildQuestionWalkthrough,
  buildTextWalkthrough,
  replaceSolution,
  toWalkthroughStep,
  type Walkthrough,
} from "./walkthrough";
import { addPrinciples, buildWalkthroughReply } from "./walkthrough-reply";
import { continueFromLine } from "./review-work";

function buildBaseWalkthrough(
  { questionId, translation, problemText }: TutorTopic,
  library: CourseLibrary,
): Walkthrough | undefined {
  const question = questionId === undefined ? undefined : library.questionById(questionId);
  if (question) return buildQuestionWalkthrough(question);
  if (translation) return buildTranslationWalkthrough(translation);
  const outcome = buildTextWalkthrough(problemText ?? "");
  return outcome.ok ? outcome.value : undefined;
}

function selectMethod(walkthrough: Walkthrough, methodIndex: number): Walkthrough | undefined {
  const solution = walkthrough.solution && listOtherMethods(walkthrough.solution)[methodIndex];
  const topic = { ...walkthrough.topic, methodIndex, startLine: undefined };
  if (!solution) return undefined;
  return {
    ...replaceSolution(walkthrough, solution),
    understood: describeProblem(solution.problem),
    topic,
  };
}

/** Rebuilds the walkthrough that an earlier reply showed. */
export function restoreWalkthrough(
  topic: TutorTopic,
  library: CourseLibrary,
): Walkthrough | undefined {
  const base = buildBaseWalkthrough(topic, library);
  if (base && topic.startLine !== undefined) return continueFromLine(base, topic.startLine);
  return base && topic.methodIndex !== undefined ? selectMethod(base, topic.methodIndex) : base;
}

function showSmallerSteps(walkthrough: Walkthrough, previous: TutorReply): TutorResult {
  const expanded = walkthrough.steps.flatMap(
    (step) => (step.engineStep && getSubsteps(step.engineStep))?.map(toWalkthroughStep) ?? [step],
  );
  const opening = "Here it is more slowly, with the idea behind each move.";
  const reply = buildWalkthroughReply({ ...walkthrough, steps: addPrinciples(expanded) }, opening);
  if (reply.steps.join() !== previous.steps.join()) return { reply };
  return declineWith(
    "Those steps are as small as I can make them. Ask “why step 2?” about any one of them, or read the lesson.",
    walkthrough.topic.skillId,
  );
}

function showAnotherMethod(walkthrough: Walkthrough): TutorResult {
  const { methodIndex = -1, skillId } = walkthrough.topic;
  const next = selectMethod(walkthrough, methodIndex + 1);
  if (!next)
    return declineWith(
      "I don't have another method for this problem. I can show smaller steps, or a similar problem.",
      skillId,
    );
  return { reply: buildWalkthroughReply(next, "Here is another way. It reaches the same answer.") };
}

interface FollowUpContext {
  /** The latest reply whose steps the student may refer to. */
  readonly previous: TutorReply;
  readonly library: CourseLibrary;
  readonly random: Random;
}

/** The 1-based number of a step that mentions `operation`, preferring `currentStepNumber`. */
function findOperationStep(
  { steps, ending }: TutorReply,
  operation: string,
  currentStepNumber?: number,
): number | undefined {
  // "Divide to undo multiplying" is a division step.
  const pattern = new RegExp(`\\b${operation}(?!y?ing)`, "i");
  const stepNumbers = [...steps, ...ending].flatMap((markup, index) =>
    pattern.test(markup) ? [index + 1] : [],
  );
  return stepNumbers.find((stepNumber) => stepNumber === currentStepNumber) ?? stepNumbers[0];
}

/** Undefined for a question about an operation that the problem does not use. */
export function answerFollowUp(
  followUp: FollowUp,
  { previous, library, random }: FollowUpContext,
): TutorResult | undefined {
  const walkthrough = restoreWalkthrough(previous.topic, library);
  if (!walkthrough) return declineWith("I've lost track of that problem. Please type it again.");
  switch (followUp.kind) {
    case "smaller-steps":
      return showSmallerSteps(walkthrough, previous);
    case "another-method":
      return showAnotherMethod(walkthrough);
    case "similar-problem": {
      const opening = "Here is one like it. Try each step on paper before you reveal it.";
      return {
        reply: buildWalkthroughReply(findSimilarProblem(walkthrough, library, random), opening),
      };
    }
    case "explain-operation": {
      const stepNumber = findOperationStep(previous, followUp.operation, followUp.stepNumber);
      return stepNumber
        ? explainStep(stepNumber, { previous, walkthrough, library, random })
        : undefined;
    }
    case "explain-step":
      return explainStep(followUp.stepNumber ?? previous.steps.length, {
        previous,
        walkthrough,
        library,
        random,
      });
  }
}
