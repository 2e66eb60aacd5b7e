import type { AnswerKey, CheckResult } from "../../models/answer";
import type { Question } from "../../models/course";
import { checkAnswer } from "./check-answer";

/** For a choice question, `typed` is the text of the choice that was picked. */
export function checkQuestion(
  question: AnswerKey & Pick<Question, "choices">,
  typed: string,
): CheckResult {
  if (!question.choices) return checkAnswer(question, typed);
  if (!question.choices.includes(typed)) {
    return { verdict: "unreadable", message: "Choose an answer first." };
  }
  return { verdict: typed === question.answer ? "correct" : "incorrect" };
}
