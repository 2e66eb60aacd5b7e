import type { Command } from "./editor";

export type PageName = "numbers" | "letters" | "capitals" | "signs";

export interface Key {
  /** How layouts and a question's `extraKeys` name it. */
  readonly id: string;
  /** What a screen reader calls it. */
  readonly label: string;
  readonly cap:
    | { readonly kind: "digit" | "word" | "math"; readonly text: string }
    | { readonly kind: "icon"; readonly icon: "delete" | "arrow-left" | "arrow-right" };
  readonly command: Command | { readonly kind: "page"; readonly page: PageName };
}

type Definition = Omit<Key, "id">;

const SIGN_LABELS: Readonly<Record<string, string>> = {
  ".": "Decimal point",
  "-": "Minus",
  "+": "Plus",
  "±": "Plus or minus",
  "×": "Times",
  "÷": "Divided by",
  "^": "Exponent",
  _: "Subscript",
  "√": "Square root",
  "∛": "Cube root",
  "=": "Equals",
  "≠": "Not equal to",
  "<": "Less than",
  ">": "Greater than",
  "≤": "Less than or equal to",
  "≥": "Greater than or equal to",
  "(": "Open parenthesis",
  ")": "Close parenthesis",
  "[": "Open square bracket",
  "]": "Close square bracket",
  "|": "Absolute value bar",
  ",": "Comma",
  "%": "Percent",
  π: "Pi",
};

const TEMPLATES: Readonly<Record<string, string>> = { "^": "□^□", _: "□_□", "√": "√□", "∛": "∛□" };

function word(text: string, command: Key["command"], label = text): Definition {
  return { label, cap: { kind: "word", text }, command };
}

const NAMED_KEYS: Readonly<Record<string, Definition>> = {
  "/": { label: "Fraction", cap: { kind: "math", text: "□/□" }, command: { kind: "fraction" } },
  delete: { label: "Delete", cap: { kind: "icon", icon: "delete" }, command: { kind: "delete" } },
  left: {
    label: "Move left",
    cap: { kind: "icon", icon: "arrow-left" },
    command: { kind: "left" },
  },
  right: {
    label: "Move right",
    cap: { kind: "icon", icon: "arrow-right" },
    command: { kind: "right" },
  },
  or: word("or", { kind: "type", text: " or " }),
  and: word("and", { kind: "type", text: " and " }),
  space: word("space", { kind: "type", text: " " }, "Space"),
  None: word("None", { kind: "replace", text: "no solution" }, "None: no solution"),
  All: word("All", { kind: "replace", text: "all real numbers" }, "All real numbers"),
  AllPairs: word(
    "All",
    { kind: "replace", text: "infinitely many solutions" },
    "All: infinitely many solutions",
  ),
  Undefined: word("Undefined", { kind: "replace", text: "undefined" }),
  numbers: word("123", { kind: "page", page: "numbers" }, "123: numbers"),
  letters: word("abc", { kind: "page", page: "letters" }, "abc: letters"),
  capitals: word("ABC", { kind: "page", page: "capitals" }, "ABC: capital letters"),
  signs: word("more", { kind: "page", page: "signs" }, "More signs"),
};

/** A named key, or the key that types the character `id`. */
export function keyOf(id: string): Key {
  const named = NAMED_KEYS[id];
  if (named) return { id, ...named };
  return {
    id,
    label: SIGN_LABELS[id] ?? (/[A-Z]/.test(id) ? `Capital ${id}` : id),
    cap: { kind: /[\d.]/.test(id) ? "digit" : "math", text: TEMPLATES[id] ?? id },
    command: { kind: "type", text: id },
  };
}
