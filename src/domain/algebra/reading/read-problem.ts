import { MathError, tryMath, type Outcome } from "../errors";
import { LIMITS } from "../limits";
import type { Problem } from "../solvers/problem";
import { cleanText } from "./clean";
import { refuseAmbiguousDash } from "./dash";
import { foldLetterCase } from "./letter-case";
import { refuseMissingSymbol } from "./missing-symbols";
import { EXPRESSION_READINGS } from "./readings/expressions";
import { FUNCTION_READINGS } from "./readings/functions";
import { GRAPH_READINGS } from "./readings/graphs";
import { LINE_READINGS } from "./readings/lines";
import { STATEMENT_READINGS } from "./readings/statements";
import { createUnreadableError, toRequest, type Reading, type Request } from "./request";
import { removeSmallTalk } from "./small-talk";
import { splitText } from "./split";
import { hasUnsupportedSense } from "./word-senses";

/** Room for the longest line of math, and as much again for words. */
const MAX_TEXT_LENGTH = 2 * LIMITS.characters;

const READINGS: readonly Reading[] = [
  ...FUNCTION_READINGS,
  ...LINE_READINGS,
  ...GRAPH_READINGS,
  ...EXPRESSION_READINGS,
  ...STATEMENT_READINGS,
];

function isApplicable({ needs, allows }: Reading, { cues }: Request): boolean {
  if (needs.length > 0 && !needs.some((cue) => cues.has(cue))) return false;
  return [...cues].every((cue) => needs.includes(cue) || allows.includes(cue));
}

/**
 * Reads a problem as a student types or pastes it. Words or math that no reading accounts for are
 * refused as "unsupported", because answering around them would answer another question.
 */
export function readProblem(text: string): Outcome<Problem> {
  return tryMath(() => {
    if (text.length > MAX_TEXT_LENGTH) {
      throw new MathError(
        "too-long",
        `That is too long. Use at most ${MAX_TEXT_LENGTH} characters.`,
      );
    }
    if (!text.trim()) throw new MathError("empty", "Nothing has been entered yet.");
    const cleaned = cleanText(text);
    refuseAmbiguousDash(cleaned);
    refuseMissingSymbol(text, cleaned);
    const pieces = foldLetterCase(splitText(cleaned), !/[a-z]/.test(text));
    const relevant = removeSmallTalk(pieces);
    if (hasUnsupportedSense(relevant)) throw createUnreadableError();
    const request = toRequest(relevant);
    for (const reading of READINGS) {
      const problem = isApplicable(reading, request) && reading.read(request);
      if (problem) return problem;
    }
    throw createUnreadableError();
  });
}
