import { getSubsteps, stepMarkup, type Step } from "../algebra/steps/step";
import type { TutorReply } from "../models/tutor";
import type { Random } from "../random";
import { formula, proseOf, type Markup } from "../typeset/markup";
import { buildWholeProblemCheck } from "./check-question";
import { buildConceptReply } from "./concept-reply";
import { searchLessons } from "./lesson-search";
import { listTeachingCards, type CourseLibrary } from "./library";
import { findPrinciple } from "./principles";
import { declineWith, type TutorResult } from "./result";
import { findSimilarProblem } from "./similar-problem";
import type { Walkthrough } from "./walkthrough";
import { describeOnlyStep } from "./walkthrough-reply";

/** Matches by suffix, because `displayed` may start with a principle. */
function findEngineStep(walkthrough: Walkthrough, displayed: string): Step | undefined {
  if (displayed === describeOnlyStep(walkthrough)) return walkthrough.steps[0]?.engineStep;
  return walkthrough.steps
    .flatMap(({ engineStep }) =>
      engineStep ? [engineStep, ...(getSubsteps(engineStep) ?? [])] : [],
    )
    .find((step) => displayed.endsWith(stepMarkup(step)));
}

interface StepContext {
  readonly previous: TutorReply;
  readonly walkthrough: Walkthrough;
  readonly library: CourseLibrary;
  readonly random: Random;
}

/** For a step without an engine rule: the card of the problem's lesson that best matches it. */
function explainFromLesson(
  displayed: string,
  { walkthrough, library, random }: StepContext,
): TutorReply | undefined {
  const { topic } = walkthrough;
  const cards = [...searchLessons(library, proseOf(displayed)), ...listTeachingCards(library)];
  const card = cards.find(({ skill }) => skill.id === topic.skillId);
  return (
    card && {
      ...buildConceptReply(card, library, random),
      kind: "step-explanation",
      opening: "Here is the idea behind that step.",
      topic,
    }
  );
}

/** Undefined for a step that has no principle, such as one that a content author wrote. */
function listExplanationSteps(displayed: string, walkthrough: Walkthrough): Markup[] | undefined {
  const { formatted } = walkthrough;
  if (formatted && [formatted.instruction, formatted.result].includes(displayed)) {
    return [formatted.principle, displayed];
  }
  const step = findEngineStep(walkthrough, displayed);
  const principle = findPrinciple(step);
  if (!step || !principle) return undefined;
  return [
    `Before that step we had:\n${formula(step.before)}`,
    principle,
    ...(getSubsteps(step) ?? [step]).map(stepMarkup),
  ];
}

function explainFromRule(
  displayed: string,
  { walkthrough, library, random }: StepContext,
): TutorReply | undefined {
  const steps = listExplanationSteps(displayed, walkthrough);
  if (!steps) return undefined;
  return {
    kind: "step-explanation",
    understood: "**Why that step works**",
    steps,
    ...buildWholeProblemCheck(findSimilarProblem(walkthrough, library, random)),
    topic: walkthrough.topic,
  };
}

/** Explains the step of the previous reply that has the 1-based `stepNumber`. */
export function explainStep(stepNumber: number, context: StepContext): TutorResult {
  const { steps, ending } = context.previous;
  const displayed = [...steps, ...ending][stepNumber - 1];
  const reply =
    displayed && (explainFromRule(displayed, context) ?? explainFromLesson(displayed, context));
  return reply
    ? { reply }
    : declineWith(`I can't find step ${stepNumber}. Which step do you mean?`);
}
