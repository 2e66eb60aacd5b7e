import type { Question } from "../models/course";
import type { ItemResult } from "./session";
import type { Submission } from "./submission";

export function likelyMistake(_question: Question, _submission: Submission): ItemResult["mistake"] {
  return undefined;
}
