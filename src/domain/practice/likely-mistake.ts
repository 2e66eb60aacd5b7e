import { checkQuestion } from "../algebra/checking/check-question";
import { tidyAnswer } from "../algebra/checking/tidy";
import { tryMath } from "../algebra/errors";
import { explainMistake, MISTAKES, type MistakeId } from "../algebra/mistakes/catalog";
import { checkWork } from "../algebra/work/check-work";
import { diagnoseAnswer } from "../algebra/work/diagnose-answer";
import type { Question } from "../models/course";
import type { ItemResult } from "./session";
import type { Submission } from "./submission";

function findPredictedMistake(question: Question, typed: string): MistakeId | undefined {
  const { form, choices, predictedAnswers = [] } = question;
  return predictedAnswers.find(([, answer]) => {
    const { verdict } = checkQuestion({ form, choices, answer }, typed);
    return verdict === "correct" || verdict === "wrong-form";
  })?.[0];
}

/** `typed` as a line of work: without units or labels, and with parentheses around a bare pair. */
function toWorkLine({ form, answer }: Question, typed: string): string {
  const outcome = tryMath(() => tidyAnswer(typed, form, answer));
  const line = outcome.ok ? outcome.value : typed;
  return form === "pair" && /^[^(=]*,[^=]*$/.test(line) ? `(${line})` : line;
}

/** The mistake that reproduces the wrong answer `typed`, as the template predicts or a rule finds. */
export function diagnoseQuestionAnswer(question: Question, typed: string): MistakeId | undefined {
  const { problem, choices } = question;
  const predictedId = findPredictedMistake(question, typed);
  if (predictedId || !problem || choices) return predictedId;
  return diagnoseAnswer(problem, toWorkLine(question, typed));
}

/** Names the mistake behind a wrong answer, from `workLines` if they show it. */
export function findLikelyMistake(
  question: Question,
  { answer, correct }: Pick<Submission, "answer" | "correct">,
  workLines: readonly string[] = [],
): ItemResult["mistake"] {
  if (correct) return undefined;
  const { problem } = question;
  const checkedLines =
    problem && workLines.length > 0 ? checkWork([problem, ...workLines, answer]).lines : [];
  const id =
    checkedLines.find(({ mistakeId }) => mistakeId)?.mistakeId ??
    diagnoseQuestionAnswer(question, answer);
  return id && { id, title: MISTAKES[id].title, explanation: explainMistake(id) };
}
