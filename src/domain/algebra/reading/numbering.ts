import { MathError } from "../errors";

const NAME =
  "(?:problem|question|exercise|task|hw(?= ?#)|number|part|page|prob|num|no|ex|pg|p(?=\\.))";
const NUMBER = "\\d{1,4}[a-h]?";
const MARK = "(?: ?[:)]|\\.(?!\\d))";
/** The start of a sentence, before which a dash is not a minus sign. */
const WORD = "(?!sqrt|cbrt|abs)(?:[a-z]{4}|(?:[a-z]{3}|i[fns]|an?) [a-z\\d(]|[a-z]{3}:)";

/** What a worksheet puts before a problem: "12.", "3)", "(b)", "#4", "Problem 5:". */
const LEADING_LABEL = new RegExp(
  `^(?:${[
    `(?:${NAME}\\.? ?#? ?|# ?|q)${NUMBER}(?:${MARK}| - (?=${WORD})|,?\\s(?![+*/=^<>]))`,
    "algebra (?:1|i|one)(?:[,:]|(?= [\\w(]| -\\S))",
    "(?:lesson|section|chapter|unit) \\d+(?:[.-]\\d+)?[,:]? ",
    `part \\(?[a-h]${MARK}?(?![a-z])`,
    `(?:${NUMBER}|[a-h]|i{1,3}|iv)\\.?\\)`,
    `(?:${NUMBER}|[a-h])[.:](?=\\s|[a-z]{3})`,
    `[([](?:${NUMBER}|[a-h]|i{1,3}|iv)[)\\]](?=\\s(?:[\\d.a-z|√{]|-\\S))`,
    `\\([a-h]\\)(?=\\s[-([])`,
    "[•▪◦①-⑳ⓐ-ⓗ]|\\* ",
  ].join("|")})\\s*`,
  "i",
);

/** The same in the middle of a sentence: "help with number 5, 2x=8". */
const INNER_LABEL = new RegExp(
  `(?:\\b${NAME} #?|#)\\d{1,4}(?:${MARK}|,| ?\\n|$| (?=\\d|[a-z]{4}))`,
  "gi",
);

/** The same after a worksheet's instruction: "Solve each equation. 1) 2x=8". */
const LABEL_AFTER_INSTRUCTION = /^([a-z ,.-]+[a-z]{3}[.:]\s+)\d{1,3}(?:\)|\.\s)\s*(?=\S)/i;

/** The labels of two equations on consecutive lines. `LEADING_LABEL` may have removed the first. */
const EQUATION_LABELS =
  /(^|(?:^|[a-z])[.:,?!]\s)(?:(?:eq(?:uation)?\.? ?)?\(?1[.:)] )?([^=\n:?!]+=[^=\n]+\n) ?(?:eq(?:uation)?\.? ?)?\(?2[.:)] (?=[^=\n]+=)/i;

/** "(3) (x+1)" may be problem 3 or a product. "(3) (-4)" and "(3) - (-4)" are arithmetic. */
const AMBIGUOUS_LABEL = /^[([]\d+[)\]](?= [-([])(?!(?: ?-? ?\(-?[\d.]+\))+$)/;

/** The 5 of "Problem 5 - 2x = 8" or "hw 5 x + 3 = 7" may be a label or part of the math. */
const AMBIGUOUS_NUMBER = new RegExp(
  `^(?:(?:${NAME}|#|hw|worksheet|quiz) ?\\d+ - (?!${WORD})|(?:hw|worksheet|quiz|step) \\d+ (?:[-(]|[a-z]\\b))`,
  "i",
);

export function refuseAmbiguousNumber(text: string): void {
  if (AMBIGUOUS_NUMBER.test(text)) {
    throw new MathError(
      "ambiguous",
      "I can't tell where the math starts. Type it without the problem's number.",
    );
  }
}

export function removeNumbering(text: string): string {
  const rest = text.replace(LEADING_LABEL, "").replace(LEADING_LABEL, "");
  const [unclear] = AMBIGUOUS_LABEL.exec(rest) ?? [];
  if (unclear) {
    throw new MathError(
      "ambiguous",
      `Is ${unclear} the problem's number? If so, leave it out. If not, remove the space after it.`,
    );
  }
  return rest
    .replace(EQUATION_LABELS, "$1$2")
    .replace(LABEL_AFTER_INSTRUCTION, "$1")
    .replace(INNER_LABEL, ": ");
}
