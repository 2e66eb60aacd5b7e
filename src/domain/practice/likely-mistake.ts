import type { Question } from "../models/course";
import type { TurnResult } from "./sitting";
import type { Submission } from "./submission";

export function likelyMistake(_question: Question, _submission: Submission): TurnResult["mistake"] {
  return undefined;
}
