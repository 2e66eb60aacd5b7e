import { isKnownWord } from "./vocabulary";

/** A stretch of math as typed, one word in lower case, or the punctuation between two clauses. */
export interface Piece {
  readonly kind: "math" | "word" | "break";
  readonly text: string;
}

const TOKEN =
  /\d+(?:st|nd|rd|th)(?= [a-z]{3})|[1-9]\d{0,2}(?:,\d{3})+(?!\d)|\d*\.?\d+|[a-z]+|! ?=|[^ \t]/gi;
const FUNCTION_NAME = /^(?:[a-z]{0,2}(?:sqrt|cbrt)[a-z]?|abs|pi)$/i;
/** Short words, units and functions that the parser would take for letters multiplied together. */
const NEVER_MATH =
  /^(?:is|of|if|in|on|to|or|do|so|me|it|hi|yo|um|uh|oh|we|ok|no|ft|cm|mm|km|kg|lbs?|oz|mph|hrs?|sin|cos|tan|log|ln|exp|mod|max|min|gcd|lcm|lcd)$/;
const MAX_TERM_LETTERS = 4;
const SINGLE_LETTER_WORD = /^[aiu]$/i;
/** Distinguishes the article in "the equation for a line" from the variable in "solve for a". */
const NOUN_PHRASE_START =
  /^ (?:line|straight|horizontal|vertical|parallel|perpendicular|parabola|sequence|geometric)\b/i;

interface TokenContext {
  readonly before: string;
  readonly after: string;
  readonly previous: Piece | undefined;
}

function touchesOperator({ before, after }: TokenContext): boolean {
  return /[-+*/^=<>×÷±√_] ?[([|]? ?$/.test(before) || /^(?: ?[+*/^=<>×÷±_]|-| - )/.test(after);
}

/** Whether "a", "I" or "u" is English here. */
function isEnglishLetter(letter: string, context: TokenContext): boolean {
  const { before, after, previous } = context;
  if (touchesOperator(context) || /[^\s,.:;?!]$/.test(before)) return false;
  if (previous?.text === "for") return NOUN_PHRASE_START.test(after);
  if (/^ (?:solution|point)/i.test(after)) return true;
  const isBeforeWord = /^ [a-z]{2}/i.test(after);
  if (letter === "i") return isBeforeWord;
  if (letter === "a" && /^ (?:solve|in|if|when)\b/i.test(after)) return false;
  return previous?.kind !== "math" && (isBeforeWord || previous?.text === "thank");
}

/** Whether `run` is a product whose letters all get values, as in "evaluate at when a=2, t=3". */
function isEvaluatedProduct(run: string, { before, after, previous }: TokenContext): boolean {
  if (previous?.kind === "math" || !/^ ?(?:$|[,;.?\n]|(?:if|at|[a-z]{3,})\b)/i.test(after)) {
    return false;
  }
  return [...run].every((letter) => new RegExp(`\\b${letter} ?=`).test(before + after));
}

/** Products are written in alphabetical order (abc) or have no vowel (lwh), unlike "two" or "cats". */
function looksLikeWord(word: string): boolean {
  return word.length > 2 && /[aeiou]/.test(word) && [...word].sort().join("") !== word;
}

/** Whether a run of letters is math, such as the "bh" of A = bh, or a word. */
function isMathLetters(run: string, context: TokenContext): boolean {
  const word = run.toLowerCase();
  if (run.length === 1) return !SINGLE_LETTER_WORD.test(run) || !isEnglishLetter(word, context);
  if (FUNCTION_NAME.test(run)) return true;
  if (run.length > MAX_TERM_LETTERS) return false;
  if (isEvaluatedProduct(run, context)) return true;
  const { before, after, previous } = context;
  const isInUse = (letter: string): boolean => previous?.text.includes(letter) ?? false;
  // The "in" of 3n² + 5in is a product, and dropping it as a word would change the problem.
  if (run.length === 2 && /\d$/.test(before) && [...run].some(isInUse)) return true;
  if (NEVER_MATH.test(word) || looksLikeWord(word)) return false;
  const isKnown = isKnownWord(word);
  if (isKnown && run.length > 2) return false;
  if (touchesOperator(context) || /[\d)]$/.test(before) || /^ ?[)\]]/.test(after)) return true;
  if (isKnown) return false;
  if (run.length === 2 && (/\/ ?\d+ ?\) $/.test(before) || /^ ?(?:\(|-\S)/.test(after)))
    return true;
  const isAlphabetical = "abcdefghijklmnopqrstuvwxyz".includes(word);
  return previous?.kind === "math" && (isAlphabetical || [...run].every(isInUse));
}

/** The x of "solve for x 2x=8" stands apart from the math that follows it. */
function namesUnknown(token: string, { before, after, previous }: TokenContext): boolean {
  if (!/^[a-z]$/i.test(token) || previous?.kind !== "word") return false;
  if (/^ [\d.]/.test(after) || /\b(?:for|find) [a-z] and $/i.test(before)) return true;
  const isBeforeStatement = /^ (?:[a-z(|]|-\S)(?:(?![a-z]{2}).)*[=<>]/i.test(after);
  if (isBeforeStatement && /^(?:find|isolate|is|of)$/.test(previous.text)) return true;
  return previous.text === "for" && !/[\d=]/.test(before) && /^ [^+*/^=<>]/.test(after);
}

function classifyToken(token: string, context: TokenContext, depth: number): Piece["kind"] {
  if (/^[a-z]/i.test(token)) return isMathLetters(token, context) ? "math" : "word";
  if (/[a-z]$/i.test(token)) return "word";
  if (token === "," || token === ";") return depth > 0 ? "math" : "break";
  if (token === "\n") {
    const isWrapped = /[-+*/^=<>(] ?$/.test(context.before) || /^ ?[+*/^<>]/.test(context.after);
    return isWrapped ? "math" : "break";
  }
  if (token !== "-") return ".:?!".includes(token) ? "break" : "math";
  const [, next = ""] = /^ ?([a-z]{3,})/i.exec(context.after) ?? [];
  const isLongWord = next.length > MAX_TERM_LETTERS && !FUNCTION_NAME.test(next);
  return isLongWord || isKnownWord(next.toLowerCase()) ? "break" : "math";
}

/** Splits text that has been through `normalizeMath` into its math and its words. */
export function splitText(text: string): Piece[] {
  const pieces: Piece[] = [];
  let depth = 0;
  let mathStart: number | undefined;
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    const end = index + token.length;
    const previous = pieces[pieces.length - 1];
    const context = { before: text.slice(0, index), after: text.slice(end), previous };
    const kind = classifyToken(token, context, depth);
    if (kind !== "math") {
      pieces.push({ kind, text: token.toLowerCase() });
      mathStart = undefined;
      depth = 0;
      continue;
    }
    if (mathStart === undefined) mathStart = index;
    else pieces.pop();
    pieces.push({ kind, text: text.slice(mathStart, end) });
    depth += Number("([{".includes(token)) - Number(")]}".includes(token));
    if (namesUnknown(token, context)) mathStart = undefined;
  }
  return pieces;
}
