import { MathError } from "../errors";
import { LIMITS, tooLarge } from "../limits";

/** Marks the part of a line that a step changed. The marks have no effect on meaning. */
export const HIGHLIGHT = { open: "⟦", close: "⟧" } as const;

export interface Token {
  readonly type: "number" | "letter" | "symbol" | "end";
  readonly text: string;
  readonly afterSpace: boolean;
  readonly highlighted: boolean;
}

const NUMBER = /\d+\.?\d*|\.\d+/y;
const GROUPED_NUMBER = /[1-9]\d{0,2}(?:,\d{3})+(?!\d)\.?\d*/y;
const LETTER = /([A-Za-zπ])(?:_(?:(\d+|[a-z])|[({]([\da-z+-]+)[)}]))?/y;
const SPELLED_SYMBOL = /sqrt|cbrt|abs(?= ?\()|[<>!=] ?=|=[<>]|\+ ?\/ ?-|\*\*/iy;
const WORD = /(?:or|and)(?![a-z]{2})|pi(?![a-z])/iy;
const SYMBOLS = "+-±*×/÷^√∛∜%()[]{}|=<>,;";

const SYMBOL_SPELLINGS: Readonly<Record<string, string>> = {
  sqrt: "√",
  cbrt: "∛",
  "=<": "<=",
  "=>": ">=",
  "==": "=",
  "+/-": "±",
  "**": "^",
  ";": ",",
};

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

function getLetterName([, letter = "", short, bracketed]: RegExpExecArray): string {
  const subscript = short ?? bracketed;
  if (!subscript) return letter;
  return /^(\d+|[a-z])$/.test(subscript) ? `${letter}_${subscript}` : `${letter}_(${subscript})`;
}

interface Lexeme extends Pick<Token, "type" | "text"> {
  /** The number of source characters, which can differ from the length of `text`. */
  readonly length: number;
}

function readNumber(text: string, at: number, commasSeparate: boolean): Lexeme {
  const grouped = commasSeparate ? null : matchAt(GROUPED_NUMBER, text, at);
  const digits = (grouped ?? matchAt(NUMBER, text, at))?.[0];
  if (!digits) throw new MathError("syntax", "A decimal point needs a digit beside it.");
  if (text[at + digits.length] === ".") {
    throw new MathError("syntax", "A number can have only one decimal point.");
  }
  if (digits.length > LIMITS.digits) throw tooLarge();
  return {
    type: "number",
    text: grouped ? digits.replace(/,/g, "") : digits,
    length: digits.length,
  };
}

function readLexeme(text: string, at: number, commasSeparate: boolean): Lexeme {
  const character = text.charAt(at);
  if ((character >= "0" && character <= "9") || character === ".") {
    return readNumber(text, at, commasSeparate);
  }
  const symbol = matchAt(SPELLED_SYMBOL, text, at)?.[0];
  if (symbol || SYMBOLS.includes(character)) {
    const spelling = symbol?.toLowerCase().replace(/ /g, "") ?? character;
    return {
      type: "symbol",
      text: SYMBOL_SPELLINGS[spelling] ?? spelling,
      length: symbol?.length ?? 1,
    };
  }
  const word = matchAt(WORD, text, at)?.[0].toLowerCase();
  if (word && !/[a-z]/i.test(text.charAt(at - 1))) {
    return word === "pi"
      ? { type: "letter", text: "π", length: word.length }
      : { type: "symbol", text: word, length: word.length };
  }
  const letter = matchAt(LETTER, text, at);
  if (letter) return { type: "letter", text: getLetterName(letter), length: letter[0].length };
  const [unknown] = [...text.slice(at, at + 2)];
  throw new MathError("syntax", `“${unknown}” isn't a math symbol that can be used here.`);
}

/** Splits normalized text into tokens. With `commasSeparate`, 1,200 is a 1 and a 200. */
export function tokenize(text: string, commasSeparate: boolean): Token[] {
  const tokens: Token[] = [];
  let afterSpace = false;
  let highlighted = false;
  for (let at = 0; at < text.length;) {
    const character = text.charAt(at);
    if (" \t\r\n".includes(character)) {
      afterSpace = true;
      at += 1;
    } else if (character === HIGHLIGHT.open || character === HIGHLIGHT.close) {
      highlighted = character === HIGHLIGHT.open;
      at += 1;
    } else {
      const { type, text: spelling, length } = readLexeme(text, at, commasSeparate);
      tokens.push({ type, text: spelling, afterSpace, highlighted });
      afterSpace = false;
      at += length;
    }
  }
  return tokens;
}
