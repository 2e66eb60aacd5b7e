import { MathError } from "../errors";

/** A root in words with math directly after it, or a radical equation. */
const SPOKEN_ROOT =
  /(?:\bsquareroots(?: of)?|^root of|\broot|\bradical) (?=[-\d(]|[a-z]\b)|\bradical equation/i;
const NAMED_METHOD = /\b(?:by|using|use|with|taking)(?: the)? squareroots/i;
const ROOT_SYMBOL = /[√∛∜]|sqrt|cbrt/i;
const ABSOLUTE_VALUE_EXERCISE = /\babsolute[- ]value (?:eq|ineq)/i;
const ABSOLUTE_VALUE_SYMBOL = /\||abs ?\(/i;

/**
 * Refuses text that names a root or an absolute value and lacks its symbol, as in "square root of
 * x + 9 = 5". `cleaned` is the result of `cleanText(typed)`.
 */
export function refuseMissingSymbol(typed: string, cleaned: string): void {
  if (SPOKEN_ROOT.test(cleaned) && !NAMED_METHOD.test(cleaned) && !ROOT_SYMBOL.test(cleaned)) {
    throw new MathError(
      "ambiguous",
      "I can't tell what is under the root. Write it with parentheses, like √(x + 9) or sqrt(x) + 9.",
    );
  }
  if (ABSOLUTE_VALUE_EXERCISE.test(typed) && !ABSOLUTE_VALUE_SYMBOL.test(cleaned)) {
    throw new MathError(
      "ambiguous",
      "I don't see the absolute value bars. Write them like |x − 3| or abs(x − 3).",
    );
  }
}
