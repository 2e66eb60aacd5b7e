import type { Piece } from "./split";

function getLetters(math: string): Set<string> {
  return new Set(math.replace(/sqrt|cbrt|abs|pi/gi, "").match(/[a-z]/gi));
}

/** A phone capitalises the first letter of a sentence, but the A of A = bh is meant. */
function findAutoCapitals(pieces: readonly Piece[]): string[] {
  return pieces.flatMap(({ kind, text }, index) => {
    const startsSentence = index === 0 || /^[.?!\n]$/.test(pieces[index - 1]?.text ?? "");
    return kind === "math" && startsSentence ? (text.match(/^[A-Z](?! ?=|[A-Z])/) ?? []) : [];
  });
}

/** Lowers the capitals that caps lock or a phone put in, and keeps those of a formula. */
export function foldLetterCase(pieces: readonly Piece[], isAllCaps: boolean): readonly Piece[] {
  if (!pieces.some(({ text }) => /[A-Z]/.test(text))) return pieces;
  const math = pieces.flatMap(({ kind, text }) => (kind === "math" ? [text] : [])).join(" ");
  const letters = getLetters(math);
  const distinct = getLetters(math.toLowerCase());
  const relations = math.match(/[<>]? ?=|[<>]/g)?.length ?? 0;
  const isFormula = relations === 1 && distinct.size > 1 && !/[FG] ?\(/.test(math);
  const namesUnknown = pieces.some(({ text }) => text === "for");
  const autoCapitals = findAutoCapitals(pieces);

  const isAccident = (capital: string): boolean => {
    if (capital === "X" || capital === "Y") return true;
    if (!letters.has(capital.toLowerCase())) {
      return !isFormula && (isAllCaps || autoCapitals.includes(capital));
    }
    const isOnlyUnknown = relations >= distinct.size && !namesUnknown && distinct.size === 1;
    return autoCapitals.includes(capital) || isOnlyUnknown;
  };
  const fold = (capital: string): string => (isAccident(capital) ? capital.toLowerCase() : capital);
  return pieces.map((piece) =>
    piece.kind === "math" ? { ...piece, text: piece.text.replace(/[A-Z]/g, fold) } : piece,
  );
}
