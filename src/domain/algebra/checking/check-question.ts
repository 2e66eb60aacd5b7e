import type { AnswerKey, CheckResult } from "../../models/answer";
import type { Question } from "../../models/course";
import { checkAnswer } from "./check-answer";
import { hasOtherUnit } from "./units";

/** For a choice question, `typed` is the text of the choice that was picked. */
export function checkQuestion(
  question: AnswerKey & Partial<Pick<Question, "choices" | "stem">>,
  typed: string,
): CheckResult {
  if (!question.choices) {
    return question.stem && hasOtherUnit(typed, question.stem)
      ? { verdict: "unreadable", message: "The question doesn’t ask for that unit." }
      : checkAnswer(question, typed);
  }
  if (!question.choices.includes(typed)) {
    return { verdict: "unreadable", message: "Choose an answer first." };
  }
  return { verdict: typed === question.answer ? "correct" : "incorrect" };
}
