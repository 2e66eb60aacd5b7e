import { checkAnswer } from "../algebra/checking/check-answer";
import { print } from "../algebra/syntax/print";
import type { AnswerForm } from "../models/answer";
import type { TutorCheck } from "../models/tutor";
import { formula, readMarkup, type Markup } from "../typeset/markup";
import type { Walkthrough, WalkthroughStep } from "./walkthrough";

const PROMPTS: Readonly<Record<AnswerForm, Markup>> = {
  number: "What number do you get?",
  rounded: "What do you get, rounded as the question asks?",
  simplified: "What is it in simplest form?",
  equivalent: "What do you get?",
  factored: "What is it when fully factored?",
  equation: "What is the equation?",
  "slope-intercept": "What is the equation, in the form $y=mx+b$?",
  "point-slope": "What is the equation, in point-slope form?",
  standard: "What is it in standard form?",
  vertex: "What is the equation, in vertex form?",
  isolated: "What is the finished formula?",
  inequality: "Which values work? Write an inequality if you can.",
  pair: "What is the answer, written as $(x,y)$?",
  "any-pair": "Which point could you give?",
  roots: "What are the solutions? List them all.",
  "simplest-radical": "What is it in simplest radical form?",
  scientific: "What is it in scientific notation?",
};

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

function describeExpectedAnswer({ steps, key, choices, topic }: Walkthrough): Markup {
  if (choices) return "Which choice is right?";
  const result = steps[steps.length - 1]?.engineStep?.after;
  if (result?.kind === "phrase") return "What can you conclude? You can answer in words.";
  const isValueOfVariable =
    result?.kind === "relation" &&
    result.sides[0].kind === "variable" &&
    !print(result).includes("±");
  if (isValueOfVariable && (key.form === "number" || key.form === "roots"))
    return `What is ${formula(result.sides[0])}?`;
  return topic.questionId && !result ? "What is the answer to the question?" : PROMPTS[key.form];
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
