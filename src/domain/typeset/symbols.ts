import { normalizeMath } from "../algebra/syntax/normalize";
import { readPhrase } from "../algebra/syntax/phrases";
import { HIGHLIGHT } from "../algebra/syntax/tokenize";
import { isDigit, isLetter, type Atom } from "./notation";

const PIECE =
  /"[^"]+"|sqrt|cbrt|abs(?=\()|(?:or|and|pi)(?![a-z])|[<>!=] ?=|=[<>]|\+\/-|\*\*|\.{3}|,\s+|\s+|[^]/giu;

const SPELLINGS = new Map([
  ["sqrt", "√"],
  ["cbrt", "∛"],
  ["pi", "π"],
  ["=<", "<="],
  ["=>", ">="],
  ["==", "="],
  ["+/-", "±"],
  ["**", "^"],
  ["...", "…"],
]);

type Piece = readonly [kind: "symbol" | "word", text: string];

function readPiece(piece: string, before: string): Piece[] {
  if (piece.trim() === "") return [["symbol", " "]];
  if ([...piece].length === 1) return [["symbol", piece]];
  if (piece.startsWith('"')) return [["word", piece.slice(1, -1)]];
  if (piece.startsWith(",")) return [["symbol", ", "]];

  const spelling = piece.toLowerCase().replace(" ", "");
  const endsLongerWord = /^(or|and|pi)$/.test(spelling) && /[a-z]/i.test(before);
  if (endsLongerWord) return [...piece].map((letter) => ["symbol", letter]);
  const text = SPELLINGS.get(spelling) ?? spelling;
  return [[/^[a-z]/.test(text) ? "word" : "symbol", text]];
}

/** A space matters only where its two sides would run together, as in 2 1/2. */
function separatesValues(atoms: readonly Atom[], index: number): boolean {
  return [atoms[index - 1], atoms[index + 1]].every((atom) => isDigit(atom) || isLetter(atom));
}

/** Splits any text into symbols and words. Words other than the parser's go in double quotes. */
export function readSymbols(source: string): Atom[] {
  const plain = normalizeMath(source);
  if (readPhrase(plain) && /[a-z]/i.test(plain)) {
    const text = plain.replace(/[⟦⟧\s]+/g, " ").trim();
    return [{ kind: "word", text, slots: [], marked: plain.includes(HIGHLIGHT.open) }];
  }
  const atoms: Atom[] = [];
  let marked = false;
  for (const { 0: piece, index } of plain.matchAll(PIECE)) {
    if (piece === HIGHLIGHT.open || piece === HIGHLIGHT.close) {
      marked = piece === HIGHLIGHT.open;
      continue;
    }
    const pieces = readPiece(piece, plain.charAt(index - 1));
    for (const [kind, text] of pieces) atoms.push({ kind, text, slots: [], marked });
  }
  return atoms.filter((atom, index) => atom.text !== " " || separatesValues(atoms, index));
}
