import type { AnswerForm } from "../../models/answer";

/** Another way that the same keystrokes can be meant, tried when the usual way is not right. */
interface Rereading {
  readonly pattern: RegExp;
  readonly replacement: string;
  /** The forms in which it can be meant. Without this, any form. */
  readonly forms?: readonly AnswerForm[];
  /** Where the usual reading is fair too, the answer is sent back with this and not graded. */
  readonly doubt?: string;
}

const LISTS: readonly AnswerForm[] = ["roots", "pair", "any-pair"];
const AMOUNTS: readonly AnswerForm[] = ["number", "percent", "rounded"];
const INEQUALITIES: readonly AnswerForm[] = ["inequality", "interval"];

const REREADINGS: readonly Rereading[] = [
  { pattern: /,(?=\d)/g, replacement: ", ", forms: LISTS },
  { pattern: /(\d)\s+(?=[a-z]\s*=)/gi, replacement: "$1, ", forms: LISTS },
  { pattern: /\+\s*-|-\s*\+/g, replacement: "±", forms: ["roots"] },
  { pattern: /(\d) (?=\d{3}\b)/g, replacement: "$1", forms: AMOUNTS },
  { pattern: /(\d) and (?=\d+\/\d)/, replacement: "$1 ", forms: AMOUNTS },
  { pattern: /(\d) ?[cfmgshl]$/i, replacement: "$1", forms: AMOUNTS },
  { pattern: /^a(?:\(\d+\)|\d+)\s*=/i, replacement: "", forms: AMOUNTS },
  { pattern: /∪| u /gi, replacement: " or ", forms: INEQUALITIES },
  { pattern: /&/g, replacement: " and " },
  { pattern: /^([a-z])n\s*=/i, replacement: "$1_n=" },
  {
    pattern: /(\d)\s+(?=-?\d)/g,
    replacement: "$1, ",
    forms: LISTS,
    doubt: "Put a comma between the numbers.",
  },
  {
    pattern: /(\d)\s*(?=[a-z]\s*[<>])/gi,
    replacement: "$1, ",
    forms: INEQUALITIES,
    doubt: "The two inequalities run together. Put a comma or a word between them.",
  },
  {
    pattern: /^[fgh]\(([^=]+)\)\s*=.+$/i,
    replacement: "$1",
    forms: AMOUNTS,
    doubt: "That shows an input and an output. Enter just the one that is asked for.",
  },
  {
    pattern: /^(-?\d+)-(?=\d+\/\d+$)/,
    replacement: "$1 ",
    forms: AMOUNTS,
    doubt: "That reads as a subtraction. Write a mixed number with a space.",
  },
  {
    pattern: /\/\s*((?:[\d.]+|\(\d+\/\d+\)|[a-zπ](?:\^\d+)?)(?:[a-zπ](?:\^\d+)?)+)(?![a-z(^\d])/gi,
    replacement: "/($1)",
    doubt: "It is unclear how much is under the fraction bar. Put the denominator in parentheses.",
  },
  {
    pattern: /\^([a-z]\s*-\s*1|\d+\s*[*×]\s*\d+|\d+\(\d+\))(?=\)?$)/i,
    replacement: "^($1)",
    doubt: "It is unclear where the exponent ends. Put the exponent in parentheses.",
  },
];

interface Reading {
  readonly text: string;
  readonly doubt?: string;
}

export function otherReadings(text: string, form: AnswerForm): Reading[] {
  return REREADINGS.filter(({ forms }) => forms?.includes(form) ?? true)
    .map(({ pattern, replacement, doubt }) => ({ text: text.replace(pattern, replacement), doubt }))
    .filter((reading) => reading.text !== text);
}
