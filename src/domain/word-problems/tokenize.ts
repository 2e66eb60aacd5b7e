import { negation, rational } from "../algebra/syntax/build";
import type { Expr } from "../algebra/syntax/nodes";
import { parseExpression } from "../algebra/syntax/parse";
import { parseNumberWords } from "./number-words";

/** A word, a punctuation mark, or a number together with its unit. */
export interface Token {
  readonly word: string;
  readonly value?: Expr;
  readonly unit?: string;
  readonly startOffset: number;
  readonly endOffset: number;
}

const NUMERAL = /-?\$? ?-?(?:\d{1,3}(?:,\d{3})+|\d+|(?=\.\d))(?:\.\d+| \d+\/\d+|\/\d+)?/;
const WORD = /[a-z]+(?:['’][a-z]+)?/;
const LEXEME = new RegExp(`${NUMERAL.source}|${WORD.source}|\\S`, "g");

const LENGTH_UNITS: Readonly<Record<string, RegExp>> = {
  inch: /^inch(es)?$/,
  foot: /^(foot|feet|ft)$/,
  yard: /^(yards?|yds?)$/,
  mile: /^(miles?|mi)$/,
  millimeter: /^(millimet(er|re)s?|mm)$/,
  centimeter: /^(centimet(er|re)s?|cm)$/,
  meter: /^(met(er|re)s?|m)$/,
  kilometer: /^(kilomet(er|re)s?|km)$/,
  unit: /^units?$/,
};

const UNITS: Readonly<Record<string, RegExp>> = {
  ...LENGTH_UNITS,
  "%": /^(%|percent)$/,
  $: /^dollars?$/,
  degree: /^([°º]|degrees?)$/,
  year: /^(years?|yrs?)$/,
  month: /^months?$/,
};

/** Before one of these, or at the end of the text, "in" abbreviates inches. */
const FOLLOWS_INCHES = /^([.,?]|and|by|long|wide|more|less|longer|)$/;

function findUnit(word = ""): string | undefined {
  return Object.keys(UNITS).find((unit) => UNITS[unit]?.test(word));
}

/** The grammar does not convert units, so a problem with feet and inches is unsupported. */
export function hasMixedLengthUnits(tokens: readonly Token[]): boolean {
  const units = tokens.map(({ unit, word }) => unit ?? findUnit(word) ?? "");
  return new Set(units.filter((unit) => unit in LENGTH_UNITS)).size > 1;
}

function parseNumber(
  words: readonly string[],
  index: number,
): { value: Expr; end: number } | undefined {
  const word = words[index] ?? "";
  if (/\d/.test(word)) return { value: parseExpression(word.replace("$", "")), end: index + 1 };
  if (word === "negative") {
    const magnitude = parseNumber(words, index + 1);
    return magnitude && { ...magnitude, value: negation(magnitude.value) };
  }
  const spelled = parseNumberWords(words, index);
  return spelled && { ...spelled, value: rational(spelled.value) };
}

function parseUnit(words: readonly string[], index: number): { unit?: string; end: number } {
  const unitIndex = /^(square|sq)$/.test(words[index] ?? "") ? index + 1 : index;
  const isInches = words[unitIndex] === "in" && FOLLOWS_INCHES.test(words[unitIndex + 1] ?? "");
  const unit = isInches ? "inch" : findUnit(words[unitIndex]);
  return { unit, end: unit ? unitIndex + 1 : index };
}

export function tokenize(text: string): Token[] {
  // Both replacements keep the length, so token offsets stay valid in `text`.
  const normalized = text
    .replace(/[A-Z]/g, (capital) => capital.toLowerCase())
    .replace(/(\w)-(?=[a-z])/g, "$1 ");
  const lexemes = [...normalized.matchAll(LEXEME)];
  const words = lexemes.map(([lexeme]) => lexeme.trim());
  const tokens: Token[] = [];
  let index = 0;
  while (index < words.length) {
    const number = parseNumber(words, index);
    const { unit, end } = number
      ? parseUnit(words, number.end)
      : { unit: undefined, end: index + 1 };
    const word = words.slice(index, end).join(" ");
    const lastLexeme = lexemes[end - 1];
    tokens.push({
      word,
      value: number?.value,
      unit: number && word.includes("$") ? "$" : unit,
      startOffset: lexemes[index]?.index ?? 0,
      endOffset: lastLexeme ? lastLexeme.index + lastLexeme[0].length : 0,
    });
    index = end;
  }
  return tokens;
}
