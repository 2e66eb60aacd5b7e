/**
 * Math as it is written, which drawing, speech and the answer field share. Unlike the parser's
 * tree, it keeps the writer's own brackets and can be unfinished, as `2(x+` is.
 */
export type Row = readonly Atom[];

export interface Atom {
  readonly kind: "symbol" | "word" | "fraction" | "exponent" | "subscript" | "root";
  /** A digit, letter, sign or word as the parser spells it, or the sign that made the structure. */
  readonly text: string;
  /** A fraction has two slots, the other structures one, symbols and words none. */
  readonly slots: readonly Row[];
  /** It was written between ⟦ and ⟧. */
  readonly marked: boolean;
}

export function isDigit(atom: Atom | undefined): boolean {
  return atom?.kind === "symbol" && /^[\d.]$/.test(atom.text);
}

export function isLetter(atom: Atom | undefined): boolean {
  return atom?.kind === "symbol" && /^[A-Za-zπ]$/.test(atom.text);
}

/** One number or one letter, which needs nothing to group it. */
export function isSingleValue(row: Row): boolean {
  return isLetter(row[0]) ? row.length === 1 : row.length > 0 && row.every(isDigit);
}

/** The row's own characters, without what its structures hold. */
export function spell(row: Row): string {
  return row.map((atom) => atom.text).join("");
}

/** Whether the atom at `index` is the fraction of a mixed number, such as the ½ of 2½. */
export function endsMixedNumber(row: Row, index: number): boolean {
  const atom = row[index];
  if (atom?.kind !== "fraction" || row[index + 1]?.kind === "exponent") return false;
  let start = index;
  while (isDigit(row[start - 1])) start -= 1;
  return [row.slice(start, index), ...atom.slots].every((part) => /^\d+$/.test(spell(part)));
}

/** How many levels of structures `row` holds: 0 for 2x, 1 for x², 2 for x²/3. */
export function getStructureDepth(row: Row): number {
  return Math.max(
    0,
    ...row.flatMap(({ slots }) => slots.map((slot) => 1 + getStructureDepth(slot))),
  );
}
