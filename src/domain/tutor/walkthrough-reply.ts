import { listOtherMethods } from "../algebra/solvers/other-methods";
import type { TutorReply } from "../models/tutor";
import { formula, type Markup } from "../typeset/markup";
import { buildLastStepCheck, findFirstWithheldIndex } from "./check-question";
import { findPrinciple } from "./principles";
import type { Walkthrough, WalkthroughStep } from "./walkthrough";

/** Plain arithmetic, whose principle is shown only when the student asks why. */
const ROUTINE_RULES = ["work-out", "simplify", "simplify-sides"];

/** For a one-step problem, whose only step is withheld: the idea behind it, without the result. */
export function describeOnlyStep({ steps: [step] }: Walkthrough): Markup {
  const principle = findPrinciple(step?.engineStep) ?? "This one takes a single move.";
  return step?.engineStep ? `${principle}\n${formula(step.engineStep.before)}` : principle;
}

/** Shows every step up to the last move, which becomes the check question. */
export function buildWalkthroughReply(walkthrough: Walkthrough, opening?: Markup): TutorReply {
  const { understood, problemFigure, setupStepCount, solution, topic } = walkthrough;
  const firstWithheldIndex = findFirstWithheldIndex(walkthrough);
  const shown = walkthrough.steps.slice(0, firstWithheldIndex).map(({ markup }) => markup);
  return {
    kind: "walkthrough",
    understood,
    problemFigure,
    opening,
    steps: shown.length > 0 ? shown : [describeOnlyStep(walkthrough)],
    ...buildLastStepCheck(walkthrough, firstWithheldIndex),
    topic,
    setupStepCount,
    hasOtherMethod:
      solution !== undefined && listOtherMethods(solution).length > (topic.methodIndex ?? -1) + 1,
    writtenWithAi: topic.translation !== undefined,
  };
}

/** Puts each rule's principle before the reason of the first step that applies it. */
export function addPrinciples(steps: readonly WalkthroughStep[]): WalkthroughStep[] {
  const principles = steps.map(({ engineStep }) =>
    ROUTINE_RULES.includes(engineStep?.rule ?? "") ? undefined : findPrinciple(engineStep),
  );
  return steps.map((step, index) => {
    const principle = principles[index];
    const isFirstUse = principle !== undefined && principles.indexOf(principle) === index;
    return isFirstUse ? { ...step, markup: `${principle}\n${step.markup}` } : step;
  });
}
