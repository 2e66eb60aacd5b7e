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
  /\b(?:simplify|expand|add|subtract|multiply) (?:just )?the denominator\b/,
  /\blast (?:term|solution|factor|fraction|radical)\b/,
  /\bjust the (?:parentheses|brackets|fraction|radical|exponents)/,
  /\bhow much (?:do|does|did|will|would|can) (?:i|we|my|our|they)\b/,
  /\bwhat (?:does|did|will|would) (?:my|our) \w+ (?:get|keep|have|make)\b/,
];

const NUMBER_FORMAT_REQUEST =
  /\b(?:as|in|into|to|using) (?:an? )?(?:\w+ed )?(fraction|lowest|decimals)/;

/** An answer has decimals only if the problem does, so a request for the other format is unmet. */
function requestsOtherNumberFormat(outline: string, pieces: readonly Piece[]): boolean {
  const format = NUMBER_FORMAT_REQUEST.exec(outline)?.[1];
  if (!format) return false;
  const hasDecimal = pieces.some(({ text }) => /\.\d/.test(text));
  return format === "decimals" ? !hasDecimal : hasDecimal;
}

export function hasUnsupportedSense(pieces: readonly Piece[]): boolean {
  const outline = pieces
    .map(({ kind, text }) => ({ word: text, math: "#", break: "." })[kind])
    .join(" ");
  return (
    UNSUPPORTED_SENSES.some((pattern) => pattern.test(outline)) ||
    requestsOtherNumberFormat(outline, pieces)
  );
}
