import { readsAsCall } from "../algebra/syntax/brackets";
import { readMarkup, type Markup, type Span } from "./markup";
import {
  endsMixedNumber,
  isDigit,
  isLetter,
  isSingleValue,
  spell,
  type Atom,
  type Row,
} from "./notation";
import { readNotation } from "./read";
import { endsValue, rolesOf, type RowRoles } from "./roles";

const SYMBOL_NAMES = new Map(
  Object.entries({
    "+": "plus",
    "-": "minus",
    "±": "plus or minus",
    "*": "times",
    "×": "times",
    "÷": "divided by",
    "=": "equals",
    "<": "is less than",
    ">": "is greater than",
    "<=": "is less than or equal to",
    ">=": "is greater than or equal to",
    "!=": "is not equal to",
    "≈": "is about",
    "→": "gives",
    ":": "to",
    "(": "open parenthesis",
    ")": "close parenthesis",
    "[": "open square bracket",
    "]": "close square bracket",
    "{": "open brace",
    "}": "close brace",
    "%": "percent",
    "°": "degrees",
    "∞": "infinity",
    "∅": "the empty set",
    "∪": "union",
    "∩": "intersection",
    "…": "and so on",
    "?": "what",
    "□": "blank",
    "✓": ", which is true",
    π: "pi",
    Δ: "delta",
  }),
);

const ROOT_NAMES: Readonly<Record<string, string>> = { "√": "square", "∛": "cube", "∜": "fourth" };
const PARTS = ["half", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth", "tenth"];

function speakSlot(row: Row): string {
  return row.length === 0 ? "blank" : speakAtoms(row);
}

/** A slot of one value ends with a pause. A longer one says where it ends. */
function speakClosedSlot(row: Row, name: string): string {
  const value = row[0]?.text === "-" ? row.slice(1) : row;
  return isSingleValue(value) ? `${speakSlot(row)},` : `${speakSlot(row)}, end ${name},`;
}

function speakFraction(top: Row, bottom: Row): string {
  const part = /^\d+$/.test(spell(bottom)) ? PARTS[Number(spell(bottom)) - 2] : undefined;
  const count = spell(top);
  if (!part || !/^1?\d$/.test(count)) {
    return `the fraction ${speakSlot(top)}, over ${speakSlot(bottom)}, end fraction,`;
  }
  if (count === "1") return `1 ${part}`;
  return `${count} ${part === "half" ? "halves" : `${part}s`}`;
}

function speakStructure({ kind, text, slots: [first = [], second = []] }: Atom): string {
  if (kind === "fraction") return speakFraction(first, second);
  if (kind === "root") return `the ${ROOT_NAMES[text]} root of ${speakClosedSlot(first, "root")}`;
  if (kind === "subscript") return `sub ${speakClosedSlot(first, "sub")}`;
  if (spell(first) === "2") return "squared";
  return spell(first) === "3" ? "cubed" : `to the power ${speakClosedSlot(first, "power")}`;
}

function speakBracket(row: Row, index: number, { roles, partners }: RowRoles): string {
  const text = row[index]?.text ?? "";
  const opens = roles[index] === "open";
  const times = opens && endsValue(roles[index - 1]) ? "times " : "";
  if (text === "|") return opens ? `${times}the absolute value of` : ", end absolute value,";

  const partner = partners.get(index) ?? index;
  const name = row[Math.min(index, partner) - 1];
  const contents = row.slice(Math.min(index, partner) + 1, Math.max(index, partner));
  const isCall = name && isLetter(name) && readsAsCall(name.text, spell(contents));
  if (!isCall) return `${times}${SYMBOL_NAMES.get(text)}`;
  return `${opens ? "of " : ""}${isSingleValue(contents) ? "" : SYMBOL_NAMES.get(text)}`;
}

function speakAtoms(row: Row): string {
  const grammar = rolesOf(row);
  const inNumber = (index: number): boolean =>
    isDigit(row[index]) || (row[index]?.text === "," && grammar.roles[index] === "value");

  const speakAtom = (atom: Atom, index: number): string => {
    const role = grammar.roles[index];
    if (endsMixedNumber(row, index)) return `and ${speakStructure(atom)}`;
    if (atom.slots.length > 0) return speakStructure(atom);
    if (role === "open" || role === "close") return speakBracket(row, index, grammar);
    if (role === "sign" && atom.text === "-") return "negative";
    if (isLetter(atom) && /[A-Z]/.test(atom.text)) return `capital ${atom.text}`;
    return SYMBOL_NAMES.get(atom.text) ?? atom.text;
  };
  return row
    .map((atom, at) => (inNumber(at - 1) && inNumber(at) ? "" : " ") + speakAtom(atom, at))
    .join("");
}

/** The row in words, which tell (x+1)/2 from x+1/2. */
export function speakRow(row: Row): string {
  return speakAtoms(row)
    .replace(/\s+/g, " ")
    .replace(/( ?,)+/g, ",")
    .replace(/^ |[ ,]+$/g, "");
}

export function speakFormula(source: string): string {
  return speakRow(readNotation(source));
}

export function speakSpans(spans: readonly Span[]): string {
  return spans
    .map((span) => (span.kind === "math" ? speakFormula(span.source) : span.text))
    .join("");
}

export function speakMarkup(markup: Markup): string {
  return readMarkup(markup).map(speakSpans).join("\n");
}
