import { missingCharacters } from "./characters";
import { readMarkup, type Markup } from "./markup";
import { isLetter, type Row } from "./notation";
import { readNotation } from "./read";
import { rolesOf } from "./roles";

function rowFaults(row: Row): string[] {
  if (row.length === 0) return ["has an empty part"];
  const { roles, partners } = rolesOf(row);
  const faults = row.flatMap((atom, index) => {
    if (atom.slots.length > 0) return atom.slots.flatMap(rowFaults);
    const isBracket = roles[index] === "open" || roles[index] === "close";
    if (isBracket && !partners.has(index) && row.length > 1) return [`has a lone “${atom.text}”`];
    return missingCharacters(atom).map((character) => `needs a glyph for “${character}”`);
  });
  const letters = row.map((atom) => (isLetter(atom) || atom.text === " " ? atom.text : "."));
  const looksLikeProse = /[a-z ]{5}/i.test(letters.join(""));
  return looksLikeProse ? [...faults, "has words outside double quotes"] : faults;
}

/** Why a formula would not look finished when drawn. Empty when it renders well. */
export function formulaFaults(source: string): string[] {
  return rowFaults(readNotation(source)).map((fault) => `“${source}” ${fault}`);
}

export function markupFaults(markup: Markup): string[] {
  return readMarkup(markup)
    .flat()
    .flatMap((span) => (span.kind === "math" ? formulaFaults(span.source) : []));
}
