import { MISTAKES } from "../algebra/mistakes/catalog";
import type { Question } from "../models/course";
import type { TutorReply } from "../models/tutor";
import type { Markup } from "../typeset/markup";
import type { CourseLibrary } from "./library";
import type { StudentWork } from "./parse-message";
import { reviewWork } from "./review-work";
import { buildQuestionWalkthrough } from "./walkthrough";
import { addPrinciples, buildWalkthroughReply } from "./walkthrough-reply";

function describeCommonMistake(question: Question, library: CourseLibrary): Markup | undefined {
  const template = library.templatesOf(question.skillId).find(({ id }) => id === question.template);
  const [mistakeId] = template?.mistakes ?? [];
  return mistakeId && `Keep this in mind: ${MISTAKES[mistakeId].advice}`;
}

/** Adds to the question's own steps: a diagnosis or a warning, a plan, and each rule's principle. */
export function buildQuestionReply(
  question: Question,
  work: StudentWork,
  library: CourseLibrary,
): TutorReply {
  const original = buildQuestionWalkthrough(question);
  const { walkthrough, opening } = reviewWork(original, work);
  // The hint is about the first move, so it does not apply when continuing from the student's line.
  const plan = walkthrough === original ? [{ markup: question.hints[0] }] : [];
  const steps = [...plan, ...addPrinciples(walkthrough.steps)];
  return buildWalkthroughReply(
    { ...walkthrough, steps, setupStepCount: plan.length },
    opening ?? describeCommonMistake(question, library),
  );
}
