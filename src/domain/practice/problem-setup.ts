import type { Question } from "../models/course";

const IGNORED_CHARACTERS = /[\s$,;]/g;

/** True if `problem` has math that `stem` does not print, such as the equation for a story. */
export function revealsSetup({ stem, problem = "" }: Pick<Question, "stem" | "problem">): boolean {
  const stemText = stem.replace(IGNORED_CHARACTERS, "");
  return problem
    .split(IGNORED_CHARACTERS)
    .some((token) => /\d/.test(token) && !stemText.includes(token));
}
