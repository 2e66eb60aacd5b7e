import type { AnswerKey } from "../../models/answer";
import type { Markup } from "../../typeset/markup";

/** How a problem asks for its exact answer to be rewritten. */
export type AnswerFormat =
  | { readonly kind: "rounded"; readonly decimalPlaces: number }
  | { readonly kind: "decimal" | "interval" | "number-line" };

/** The step that rewrites an exact answer. It is markup, because the trees have no ≈ or intervals. */
export interface FormattedAnswer {
  /** Shown before the check question, so it does not contain the result. */
  readonly instruction: Markup;
  /** Answers "why?" about the instruction or the result. */
  readonly principle: Markup;
  readonly prompt: Markup;
  readonly result: Markup;
  readonly answer: string;
  readonly key: AnswerKey;
  readonly choices?: readonly Markup[];
}

/** Both are indexed by decimal places. */
export const PLACE_NAMES = ["whole number", "tenth", "hundredth", "thousandth"] as const;
const PLACE_COUNTS = ["0|zero", "1|one", "2|two", "3|three"] as const;

const ROUNDING_VERB = "round(?:ed)?(?: off)?|approximate|correct(?= to)";
const ROUNDING_OBJECT = "(?: (?:your|the|each|all))?(?: final)? (?:answer|solution|result)s?";
const ROUNDING_WORDS = new RegExp(
  `\\b(?:${ROUNDING_VERB})(?:${ROUNDING_OBJECT})?\\b(?! up| down)`,
  "gi",
);

/** "Round to the nearest tenth, then add" rounds the givens and not the answer. */
const FORMAT_BEFORE_WORK =
  /\b(?:tenth|hundredth|thousandth|number|place|decimal)s?[,.]? (?:and |then )+(?:add|subtract|multiply|divide|simplify|evaluate|solve|find)/i;

const FORMAT_PATTERNS: readonly (readonly [RegExp, AnswerFormat])[] = [
  ...PLACE_NAMES.map((name, decimalPlaces): [RegExp, AnswerFormat] => [
    new RegExp(
      `\\b(?:(?:to )?(?:the )?nearest ${name}s?(?: place)?|to (?:${PLACE_COUNTS[decimalPlaces]}) ?(?:decimal places?|decimals?|dp))\\b`,
      "i",
    ),
    { kind: "rounded", decimalPlaces },
  ]),
  [/\b(?:(?:in|using|with|to) )?interval (?:notation|form)\b/i, { kind: "interval" }],
  [/\b(?:(?:as|to|into) (?:a )?decimals?|in decimal form)\b/i, { kind: "decimal" }],
];

/** Separates an instruction about the answer's format from the rest of `text`. */
export function extractAnswerFormat(
  text: string,
): { format: AnswerFormat; remainder: string } | undefined {
  const match = FORMAT_PATTERNS.find(([pattern]) => pattern.test(text));
  if (!match || FORMAT_BEFORE_WORK.test(text)) return undefined;
  const [pattern, format] = match;
  const withoutVerb =
    format.kind === "rounded" ? text.replace(ROUNDING_WORDS, ": simplify ") : text;
  // A colon keeps the math on either side of the instruction from being joined.
  const remainder = withoutVerb.replace(pattern, ":").replace(/\((: simplify)?[\s:.]+\)/, ":");
  return { format, remainder };
}

/** The instruction as a sentence that `extractAnswerFormat` reads back. */
export function describeAnswerFormat(format: AnswerFormat): Markup {
  switch (format.kind) {
    case "rounded":
      return `Round to the nearest ${PLACE_NAMES[format.decimalPlaces]}.`;
    case "decimal":
      return "Write the answer as a decimal.";
    case "interval":
      return "Write the answer in interval notation.";
    case "number-line":
      return "Graph the answer on a number line.";
  }
}
