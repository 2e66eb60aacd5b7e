import type { Piece } from "./split";
import { getMeaning } from "./vocabulary";

const PERSONAL_WORD = /^(?:i|im|ive|my|thanks?|sorry|hi|hey|hello)$/;
/** Words that can introduce an instruction, as in "I need the domain" or "my teacher says round". */
const REQUEST_WORD =
  /^(?:the|its?|to|in|as|us(?:e|ing)|find|what\w*|how|why|which|need\w*|want\w*|say\w*|said|ask\w*|must|should|only|answer\w*)$/;

function isPersonalWord({ text }: Piece): boolean {
  return PERSONAL_WORD.test(text);
}

function isSmallTalk(clause: readonly Piece[]): boolean {
  const isNeutral = ({ kind, text }: Piece): boolean =>
    kind !== "math" && !REQUEST_WORD.test(text) && (getMeaning(text) ?? "filler") === "filler";
  return clause.some(isPersonalWord) && clause.every(isNeutral);
}

/** Drops personal sentences with no math and no request, such as "I was sick on Monday." */
export function removeSmallTalk(pieces: readonly Piece[]): readonly Piece[] {
  if (!pieces.some(isPersonalWord)) return pieces;
  const clauses: Piece[][] = [[]];
  for (const piece of pieces) {
    clauses[clauses.length - 1]?.push(piece);
    if (piece.kind === "break") clauses.push([]);
  }
  return clauses.filter((clause) => !isSmallTalk(clause)).flat();
}
