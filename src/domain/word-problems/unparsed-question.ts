import type { Token } from "./tokenize";

const QUESTION_WORD = /^(?:how|what.*|why|find|calculate|determine)$/;
const AUXILIARY = /^(?:is|are|was|were|do|does|did|will|would|can|could|should)$/;
const SENTENCE_END = /^[.?!]$/;

/** The tokens of one clause, from `start` up to but excluding `end`. */
export interface TokenRange {
  readonly start: number;
  readonly end: number;
}

function findSentenceEnd(words: readonly string[], start: number): number {
  const end = words.findIndex((word, index) => index >= start && SENTENCE_END.test(word));
  return end < 0 ? words.length : end;
}

/**
 * Whether `tokens` ask for something outside `questions`, the clauses that name a target. The
 * grammar would skip "How much paint do I need?" as narrative.
 */
export function hasUnparsedQuestion(
  tokens: readonly Token[],
  questions: readonly TokenRange[],
): boolean {
  const words = tokens.map(({ word }) => word);
  return words.some((word, index) => {
    const sentenceEnd = findSentenceEnd(words, index);
    if (questions.some(({ start }) => start >= index && start < sentenceEnd)) return false;
    if (QUESTION_WORD.test(word)) return true;
    // Before a number, "and" or "is" continues the givens, also after the period of "ft.".
    if (tokens.slice(index, sentenceEnd).some(({ value }) => value)) return false;
    if (AUXILIARY.test(word)) return SENTENCE_END.test(words[index - 1] ?? "");
    return (
      word === "and" &&
      questions.some(({ end }) => end <= index && findSentenceEnd(words, end) === sentenceEnd)
    );
  });
}
