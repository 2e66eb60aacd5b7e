import { checkAnswer } from "../algebra/checking/check-answer";
import { print } from "../algebra/syntax/print";
import type { TutorCheck } from "../models/tutor";
import { readMarkup, type Markup } from "../typeset/markup";
import { describeExpectedAnswer } from "./check-prompt";
import type { Walkthrough, WalkthroughStep } from "./walkthrough";

/** Rules whose result the key may accept while real work remains. */
const PARTIAL_RESULT_RULES = ["long-division", "prime-factor", "plot-intercept"];

/** The formula that a step ends with, without its highlight marks. */
function getResultText({ markup, engineStep }: WalkthroughStep): string | undefined {
  if (engineStep) return print(engineStep.after);
  const formulas = readMarkup(markup)
    .flat()
    .filter((span) => span.kind === "math");
  return formulas[formulas.length - 1]?.source.replace(/[⟦⟧]/g, "");
}

function revealsAnswer(step: WalkthroughStep, { key, choices }: Walkthrough): boolean {
  if (choices) return step.markup.includes(key.answer);
  if (PARTIAL_RESULT_RULES.includes(step.engineStep?.rule ?? "")) return false;
  const result = getResultText(step);
  return result !== undefined && checkAnswer(key, result).verdict === "correct";
}

/** The index of the first step that is withheld until the check question has been answered. */
export function findFirstWithheldIndex(walkthrough: Walkthrough): number {
  const { steps, setupStepCount } = walkthrough;
  // Scans backward, because an earlier side calculation may equal the answer by coincidence.
  let index = steps.length - 1;
  for (const step of steps.slice(setupStepCount, -1).reverse()) {
    if (!revealsAnswer(step, walkthrough)) break;
    index -= 1;
  }
  return index;
}

function buildCheck(
  walkthrough: Walkthrough,
  check: Markup,
  firstWithheldIndex: number,
): TutorCheck {
  const { steps, key, choices, conclusion, solutionFigure } = walkthrough;
  const withheld = steps.slice(firstWithheldIndex).map(({ markup }) => markup);
  return {
    check,
    key,
    choices,
    ending: conclusion ? [...withheld, conclusion] : withheld,
    endingFigure: solutionFigure,
  };
}

/** Asks the student to finish the problem from step `firstWithheldIndex`. */
export function buildLastStepCheck(
  walkthrough: Walkthrough,
  firstWithheldIndex: number,
): TutorCheck {
  return buildCheck(
    walkthrough,
    `Finish it from here. ${describeExpectedAnswer(walkthrough)}`,
    firstWithheldIndex,
  );
}

/** Asks the student to solve the whole problem. */
export function buildWholeProblemCheck(walkthrough: Walkthrough): TutorCheck {
  return {
    ...buildCheck(walkthrough, `Can you do this one?\n${walkthrough.understood}`, 0),
    checkFigure: walkthrough.problemFigure,
  };
}
