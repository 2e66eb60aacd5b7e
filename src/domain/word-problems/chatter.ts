import { takeRightWhile, takeWhile } from "es-toolkit/array";
import { CHAT_IDIOM } from "../algebra/reading/fillers";
import { getMeaning } from "../algebra/reading/vocabulary";

const LEXEME = new RegExp(`${CHAT_IDIOM.source}|[a-z]+(?:['’][a-z]+)?|\\.?\\d+|\\S`, "gi");
const PUNCTUATION = /^[.,:;?!()]$/;
/** Filler in a problem written in symbols, but part of the question in "Find both." */
const QUANTIFIER = /^(?:both|each|together)$/;
/** A question for a quantity ("What do I keep?"), unlike a request for help ("What do I do?"). */
const QUANTITY_QUESTION =
  /^(?:how much|(?:what|which)(?![^.?!]*\b(?:answer|result|it|this|steps?|method|wrong|(?:i|to|you|u) do)\b))/i;
/** Where chatter can end or start without a punctuation mark. */
const OPENING_END =
  /^(?:says|said|asks|so|ok|okay|u[hm]+|yo|hi|hey|hello+|please|pl[sz]|help|this)$/;
const CLOSING_START = /^(?:i|im|please|pl[sz]|thanks?|thx|ty|idk|step|show|help)$/;

interface Lexeme {
  readonly word: string;
  readonly opensQuestion: boolean;
  readonly startOffset: number;
  readonly endOffset: number;
}

function isNeutral({ word, opensQuestion }: Lexeme): boolean {
  if (opensQuestion || QUANTIFIER.test(word)) return false;
  return PUNCTUATION.test(word) || getMeaning(word) === "filler" || CHAT_IDIOM.test(word);
}

/** The innermost boundary in `run`, which is ordered inward from one end of the text. */
function findBoundary(run: readonly Lexeme[], boundaryWord: RegExp): Lexeme | undefined {
  return run.filter(({ word }) => PUNCTUATION.test(word) || boundaryWord.test(word)).pop();
}

/** Removes greetings, requests for help and thanks from both ends of `text`. */
export function trimChatter(text: string): string {
  const lexemes = [...text.matchAll(LEXEME)].map(({ 0: typed, index }) => ({
    word: typed.toLowerCase().replace(/['’]/, ""),
    opensQuestion: QUANTITY_QUESTION.test(text.slice(index)),
    startOffset: index,
    endOffset: index + typed.length,
  }));
  const opening = findBoundary(takeWhile(lexemes, isNeutral), OPENING_END);
  const closing = findBoundary(takeRightWhile(lexemes, isNeutral).reverse(), CLOSING_START);
  return text.slice(opening?.endOffset, closing?.startOffset).trim();
}
