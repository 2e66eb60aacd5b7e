import { LIMITS } from "../algebra/limits";
import { isDigit, type Row } from "./notation";
import { endsValue, rolesOf } from "./roles";
import { buildStructures } from "./structure";
import { readSymbols } from "./symbols";

/** Room for a step that outgrows the longest problem. */
const LONGEST_SOURCE = 2 * LIMITS.characters;

/** Plain text needs the brackets of (1/2)x. A stacked fraction does not. */
function withBareFractions(row: Row): Row {
  if (row.every((atom) => atom.slots.length === 0)) return row;
  const { roles } = rolesOf(row);
  const shedsBrackets = (index: number): boolean => {
    const following = row[index + 2];
    return (
      row[index]?.kind === "fraction" &&
      row[index - 1]?.text === "(" &&
      row[index + 1]?.text === ")" &&
      !endsValue(roles[index - 2]) &&
      !(following?.kind === "exponent" || following?.text === "%" || isDigit(following))
    );
  };
  return row
    .filter((_, index) => !shedsBrackets(index - 1) && !shedsBrackets(index + 1))
    .map((atom) => ({ ...atom, slots: atom.slots.map(withBareFractions) }));
}

/** The notation for any text, finished or not, grouped as the parser would group it. */
export function readNotation(source: string): Row {
  const shown = source.length > LONGEST_SOURCE ? `${source.slice(0, LONGEST_SOURCE)}…` : source;
  return withBareFractions(buildStructures(readSymbols(shown)).row);
}
