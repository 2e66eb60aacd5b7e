import { checkQuestion } from "../algebra/checking/check-question";
import { tryMath } from "../algebra/errors";
import { explainMistake } from "../algebra/mistakes/catalog";
import { getAnswerKey } from "../algebra/solvers/answer-key";
import type { Problem } from "../algebra/solvers/problem";
import { solve } from "../algebra/solvers/solve";
import { isExpr, type MathNode } from "../algebra/syntax/nodes";
import { parse } from "../algebra/syntax/parse";
import { print } from "../algebra/syntax/print";
import { checkWork } from "../algebra/work/check-work";
import { diagnoseAnswer } from "../algebra/work/diagnose-answer";
import { diagnoseQuestionAnswer } from "../practice/likely-mistake";
import { escapeMarkup, type Markup } from "../typeset/markup";
import { formatStudentMath } from "./format-student-math";
import type { StudentWork } from "./parse-message";
import { replaceSolution, type Walkthrough } from "./walkthrough";

export interface WorkReview {
  /** Feedback on the student's work. Missing when there is none to review. */
  readonly opening?: Markup;
  /** Starts from the student's last correct line where the engine can continue from it. */
  readonly walkthrough: Walkthrough;
}

function replaceProblemLine(problem: Problem, line: MathNode): Problem | undefined {
  if (problem.task === "solve" && (line.kind === "relation" || line.kind === "list"))
    return { ...problem, statement: line };
  if ((problem.task === "simplify" || problem.task === "factor") && isExpr(line))
    return { ...problem, expr: line };
  return undefined;
}

/** Returns undefined if the engine cannot reach the answer from `lineText`. */
export function continueFromLine(
  walkthrough: Walkthrough,
  lineText: string,
): Walkthrough | undefined {
  const line = tryMath(() => parse(lineText.replace(/^\s*=/, "")));
  const problem =
    line.ok && walkthrough.solution && replaceProblemLine(walkthrough.solution.problem, line.value);
  const outcome = problem ? solve(problem) : undefined;
  if (!outcome?.ok || outcome.value.steps.length === 0) return undefined;
  // A correct line may be only one case of the solution, such as one factor set to zero.
  const reachesAnswer =
    checkQuestion(walkthrough.key, print(outcome.value.answer)).verdict === "correct";
  if (!reachesAnswer) return undefined;
  return {
    ...replaceSolution(walkthrough, outcome.value),
    topic: { ...walkthrough.topic, startLine: lineText },
  };
}

function reviewAttempt(
  walkthrough: Walkthrough,
  attempt: readonly string[],
): (WorkReview & { hasMistake: boolean }) | undefined {
  const { problemText } = walkthrough.topic;
  if (!problemText || attempt.length === 0) return undefined;
  const texts = [problemText, ...attempt];
  const { lines, isFinished } = checkWork(texts);
  const wrongLine = lines.find(({ status }) => status === "wrong");
  const lastCorrectIndex = lines.map(({ status }) => status).lastIndexOf("correct");
  const lastCorrectText = texts[lastCorrectIndex];
  if (!wrongLine && !lastCorrectText) return undefined;
  if (isFinished) {
    return {
      walkthrough,
      hasMistake: false,
      opening:
        "Every line of your work is right, and you have finished. Here is a route to compare with yours.",
    };
  }

  const verdict = wrongLine
    ? `This is the first line that goes wrong:\n${wrongLine.display}\n${wrongLine.message ?? ""}`
    : "The lines that I could read are right so far.";
  const continued =
    lastCorrectText && !walkthrough.choices
      ? continueFromLine(walkthrough, lastCorrectText)
      : undefined;
  const transition = continued
    ? `Let's go on from your last right line:\n${lines[lastCorrectIndex]?.display}`
    : "Let's take it from the start.";
  return {
    walkthrough: continued ?? walkthrough,
    hasMistake: wrongLine !== undefined,
    opening: `${verdict}\n${transition}`,
  };
}

function reviewAnswer(walkthrough: Walkthrough, answer: string): Markup {
  const { key, choices, topic, solution, formatted, question } = walkthrough;
  // The tutor adds the choices of a formatted answer, so the student's own answer is not one of them.
  const gradingKey = formatted?.choices && solution ? getAnswerKey(solution) : { ...key, choices };
  const result = checkQuestion(gradingKey, answer);
  const quoted = `You answered: ${choices?.includes(answer) ? answer : formatStudentMath(answer)}`;
  switch (result.verdict) {
    case "correct":
      return `${quoted}\nThat is right. Here is why it works.`;
    case "incorrect": {
      const mistakeId = question
        ? diagnoseQuestionAnswer(question, answer)
        : topic.problemText && diagnoseAnswer(topic.problemText, answer);
      return mistakeId
        ? `${quoted}\nNot quite. Here is what probably happened. ${explainMistake(mistakeId)}`
        : `${quoted}\nNot quite. Compare each step with your own to see where they part.`;
    }
    default:
      return `${quoted}\n${escapeMarkup(result.message)}`;
  }
}

/** A wrong line is more specific than a wrong final answer, so it takes priority. */
export function reviewWork(
  walkthrough: Walkthrough,
  { answer, attempt = [] }: StudentWork,
): WorkReview {
  const attemptReview = reviewAttempt(walkthrough, attempt);
  if (attemptReview?.hasMistake || !answer?.trim()) return attemptReview ?? { walkthrough };
  return { walkthrough, opening: reviewAnswer(walkthrough, answer) };
}
