import { LIMITS } from "../limits";

const COMMANDS: readonly (readonly [RegExp, string])[] = [
  [/\\(?:begin|end)\{[a-z*]+\}(?:\{[lcr]+\})?|\\(?:left|right)(?![a-z])\.?|\\displaystyle|&/g, ""],
  [/\\\\/g, "\n"],
  [/\\[()[\],;:! ]|\\q?quad/g, " "],
  [/\\(?:text|mathrm)\{([^{}]*)\}/g, " $1 "],
  [/\\([{}%])/g, "$1"],
  [/\\(?:leqslant|leq?)(?![a-z])/g, "<="],
  [/\\(?:geqslant|geq?)(?![a-z])/g, ">="],
  [/\\neq?(?![a-z])/g, "!="],
  [/\\lt/g, "<"],
  [/\\gt/g, ">"],
  [/\\[lc]?dots/g, "..."],
  [/\\cdot/g, "*"],
  [/\\times/g, "×"],
  [/\\div/g, "÷"],
  [/\\pm/g, "±"],
  [/\\pi/g, "π"],
  [/\\[lr]?vert/g, "|"],
  [/\\sqrt\[3\]/g, "∛"],
  [/\\sqrt\[4\]/g, "∜"],
  [/\\sqrt(?!\[)/g, "√"],
  [/\\[dt]frac/g, "\\frac"],
  [/\\frac ?(\d)(\d)/g, "\\frac{$1}{$2}"],
  // A whole number before a fraction of whole numbers is a mixed number.
  [/(^|[^\d.^_])(\d+) ?\\frac\{(\d+)\}\{(\d+)\}/g, "$1$2 $3/$4"],
];

const INNERMOST_FRACTION = /\\frac ?\{([^{}]*)\} ?\{([^{}]*)\}/g;
const INNERMOST_GROUP = /([\^_√∛∜]) ?\{([^{}]*)\}/g;

/** Respells the LaTeX of school algebra. Any other command stays, for the parser to refuse. */
export function convertLatex(text: string): string {
  const undelimited = text.replace(/\$\$?([^$]+)\$\$?/g, " $1 ");
  if (!undelimited.includes("\\")) return undelimited;
  let plain = COMMANDS.reduce(
    (soFar, [pattern, sign]) => soFar.replace(pattern, sign),
    undelimited,
  );
  for (let depth = 0; depth < LIMITS.nesting && plain.includes("{"); depth += 1) {
    plain = plain.replace(INNERMOST_GROUP, "$1($2)").replace(INNERMOST_FRACTION, "(($1)/($2))");
  }
  return plain;
}
