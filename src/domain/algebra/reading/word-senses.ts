import type { Piece } from "./split";

/**
 * Known words used in a sense that no reading handles, as in "a point that doesn't lie on #". The
 * patterns match the text's words, with "#" for each piece of math.
 */
const UNSUPPORTED_SENSES: readonly RegExp[] = [
  /(?:#|\b(?:that|which|values?|points?|pair|solutions?|equation)) (?:cant|couldnt|dont|doesnt|didnt|wont)\b(?! (?:get|understand|know|remember|figure|do it))/,
  /(?:#|\b(?:is|are|points?|values?|solutions?|lies?|term|goes)) (?:above|below) (?:#|the\b)/,
  /(?:^|\. )(?:is|are) # wrong\b|\bwhats? (?:is )?wrong with\b/,
  /# (?:is|are) (?:an? )?(?:even|real|linear|quadratic|function|\w+nomial)\b/,
  /\bas an? (?:sum|product|quotient)\b/,
  /\b(?:the|an|all|which) even\b/,
  /\b(?:is|at|by|to|to the|from|above|below) zero\b/,
];

export function hasUnsupportedSense(pieces: readonly Piece[]): boolean {
  const outline = pieces
    .map(({ kind, text }) => ({ word: text, math: "#", break: "." })[kind])
    .join(" ");
  return UNSUPPORTED_SENSES.some((pattern) => pattern.test(outline));
}
