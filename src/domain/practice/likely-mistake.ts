import { explainMistake, MISTAKES } from "../algebra/mistakes/catalog";
import { checkWork } from "../algebra/work/check-work";
import { diagnoseAnswer } from "../algebra/work/diagnose-answer";
import type { Question } from "../models/course";
import type { ItemResult } from "./session";
import type { Submission } from "./submission";

/** Names the mistake behind a wrong answer, from `workLines` if they show it. */
export function findLikelyMistake(
  { problem }: Pick<Question, "problem">,
  { answer, correct }: Pick<Submission, "answer" | "correct">,
  workLines: readonly string[] = [],
): ItemResult["mistake"] {
  if (correct || !problem) return undefined;
  const checkedLines = workLines.length > 0 ? checkWork([problem, ...workLines, answer]).lines : [];
  const id =
    checkedLines.find(({ mistakeId }) => mistakeId)?.mistakeId ?? diagnoseAnswer(problem, answer);
  return id && { id, title: MISTAKES[id].title, explanation: explainMistake(id) };
}
