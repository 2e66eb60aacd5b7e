import type { AnswerForm } from "../../models/answer";
import { MathError } from "../errors";
import { normalizeMath } from "../syntax/normalize";
import { readPhrase } from "../syntax/phrases";
import { spellIntervals } from "./intervals";
import { removeKnownUnits, removeUnits } from "./units";

const AMOUNT_FORMS: readonly AnswerForm[] = ["number", "percent", "rounded", "roots", "scientific"];

const MATH_WORDS = /sqrt|cbrt|abs|\b(or|and)\b|pi\b/gi;
const HEDGE =
  /^(?:(?:the )?(?:answer|solution)s?(?: is| are|:)?|about|approx(?:imately|\.)?|it'?s|[=≈~](?![<>]))\s*/i;
const LABEL = /^[a-z][a-z -]{2,}(?:[=:]| is )\s*/i;
/** Too long to be a product of variables: "range:", "cost =". */
const WORD_LABEL = /^(?:[xy]-)?[a-z]{4,}\s*[=:]\s*/i;
/** The name of a point or a set: "Q(1, 5)", "D = {1, 2}", "R: y > 0". */
const LETTER_LABEL = /^[a-z]\s*(?::|[=∈]?\s*(?=[({][^()]*,[^()]*[)}]$))\s*/i;

/** Gives each letter the case that the key uses, so X answers x, while b and B stay apart. */
function matchCase(text: string, model: string): string {
  if (!/[A-Z]/.test(text + model)) return text;
  const letters = model.replace(MATH_WORDS, "");
  return text.replace(/[a-z]/gi, (letter) => {
    if (letters.includes(letter)) return letter;
    return letters.includes(letter.toUpperCase()) ? letter.toUpperCase() : letter.toLowerCase();
  });
}

function respellAmount(text: string): string {
  return text
    .replace(LABEL, "")
    .replace(/([\d)])\s*x\s*(?=\(?10\s*\^)/i, "$1×")
    .replace(/(\d)e\+?(-?\d+)$/i, "$1×10^($2)")
    .replace(/\b([a-z])([12])(?=\s*=)/gi, "$1_$2");
}

/** Three or more letters in a row, most of them strangers to the question, are a word. */
export function refuseWords(text: string, model: string): void {
  const isWord = (run: string): boolean =>
    [...run].filter((letter) => !model.includes(letter)).length > run.length / 2;
  const word = text
    .replace(MATH_WORDS, " ")
    .match(/[a-z]{3,}/gi)
    ?.find(isWord);
  if (word) {
    throw new MathError("syntax", `“${word.slice(0, 20)}” isn't math. Use numbers and symbols.`);
  }
}

/** Strips what people write around an answer, and respells it for the parser. */
export function tidyAnswer(typed: string, form: AnswerForm, expected: string): string {
  let text = normalizeMath(typed)
    .trim()
    .replace(/([^\s.])\s*[.!]$/, "$1")
    .replace(HEDGE, "")
    .replace(WORD_LABEL, "")
    .replace(LETTER_LABEL, "")
    .replace(/≈/g, "=");
  const words = readPhrase(text.replace(/^[a-z]+\s*(=|is |∈)\s*/i, "")) ?? readPhrase(text);
  if (words) return words;
  text = AMOUNT_FORMS.includes(form)
    ? removeUnits(respellAmount(text))
    : removeKnownUnits(text, expected);
  if (form === "inequality" || form === "interval") {
    const letter = readPhrase(expected)
      ? undefined
      : /f\(x\)|[a-z]/i.exec(expected.replace(MATH_WORDS, ""));
    text = spellIntervals(text, letter?.[0] ?? "x");
    if (readPhrase(text)) return text;
  }
  text = matchCase(text.replace(/^\(\s*[a-z]\s*,\s*[a-z]\s*\)\s*=/i, ""), expected);
  refuseWords(text, expected);
  return text;
}
