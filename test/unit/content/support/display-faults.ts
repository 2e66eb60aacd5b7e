import { describeFigure } from "../../../../src/domain/figures/describe";
import { findFigureFaults } from "../../../../src/domain/figures/faults";
import { markupFaults } from "../../../../src/domain/typeset/faults";
import { formulasIn } from "./reading";

const MALFORMED_MATH = [
  /(?<![\d.,^_/])[01][a-z]/i,
  /[+-] ?[+-]/,
  /(^|[(=<>,] ?)-0(?![.\d])/,
  /\d\.\(/,
];

const MALFORMED_TEXT = [
  /NaN|Infinity|\bnull\b|\[object/,
  /\d\.\d*[1-9]\d*(0{7}|9{7})\d|\d\.(0{12}|\d{14})|\de[+-]\d/,
  /(?<![\d.,/$-]|(?:[Ll]ine|[Ss]tep|[Ee]quation|[Tt]erm|[Yy]ear|[Dd]ay|[Rr]ow) )\b1 (?!(is|was|has|as|plus|minus|times|gives|means)\b)[a-z]+[^\Ws]s\b/,
  /\$1\$ (units|steps|points|places|terms|solutions|boxes|dollars|hours|years)\b/,
  /\b[Aa] (\\\$)?(8\d*|11|18)\b/,
];

function findMatches(patterns, text) {
  return patterns.flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
}

/** Rendering and wording faults in the `markups` and `figure` of one question or lesson card. */
export function findDisplayFaults(markups, figure) {
  const cells = figure?.kind === "table" ? [figure.head, ...figure.rows].flat() : [];
  const pieces = [...markups, ...cells];
  const fullText = [...pieces, figure ? describeFigure(figure) : ""].join("\n");
  const malformed = [
    ...findMatches(MALFORMED_TEXT, fullText),
    ...pieces.flatMap(formulasIn).flatMap((source) => findMatches(MALFORMED_MATH, source)),
    // "Undefined" is a word of the course only where a slope or a division is.
    ...(/slope|divi/i.test(fullText) ? [] : findMatches([/undefined/], fullText)),
  ];
  return [
    ...pieces.flatMap((piece) => markupFaults(piece)),
    ...(figure ? findFigureFaults(figure) : []),
    ...malformed.map((text) => `reads “${text}”`),
  ];
}
