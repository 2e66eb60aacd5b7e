import { splitWork } from "../algebra/work/split-work";
import type { Question } from "../models/course";
import { TUTOR_LIMITS, type TutorQuery } from "../models/tutor";

/** The question, answer and lines of work that another screen hands to the tutor. */
export type Attachment = Pick<TutorQuery, "questionId" | "stem" | "answer" | "attempt">;

/** The engine's own limit is lower, so truncated text is still refused as too long. */
function truncateText(text: string): string {
  return text.slice(0, TUTOR_LIMITS.characters);
}

/** Without a `question`, the first line of `work` is the problem. */
export function buildAttachment(
  question: Question | undefined,
  answer = "",
  work = "",
): Attachment | undefined {
  const [stem, ...attempt] = question
    ? [question.stem, ...work.split("\n").filter(Boolean)]
    : splitWork(work);
  if (!stem) return undefined;
  return {
    questionId: question?.id,
    stem: truncateText(stem),
    answer: truncateText(answer.trim()) || undefined,
    attempt: attempt.slice(0, TUTOR_LIMITS.attemptLines).map(truncateText),
  };
}
