import type { Span } from "./markup";
import type { Drawing } from "./paint";
import { speakFormula } from "./speech";
import { typesetInline } from "./typeset";

/** The font size ratio at which the math font's x-height matches the system font's. */
export const MATH_TO_PROSE_RATIO = 1.18;

export type Piece =
  | Extract<Span, { kind: "text" }>
  /** Of a formula in several pieces, the first speaks for all. */
  | { readonly kind: "math"; readonly drawing: Drawing; readonly speech?: string };

/** What must stay on one line: a word or a formula, its punctuation and the space after it. */
export type Chunk = readonly Piece[];

export function holdsMath(chunk: Chunk): boolean {
  return chunk.some((piece) => piece.kind === "math");
}

/** Splits a paragraph at the places where it may wrap. `width` is a line's, in the math's ems. */
export function chunkParagraph(spans: readonly Span[], width: number): Chunk[] {
  const chunks: Piece[][] = [];
  let mayWrap = true;
  const add = (piece: Piece): void => {
    if (mayWrap) chunks.push([]);
    chunks[chunks.length - 1]?.push(piece);
    mayWrap = piece.kind === "text" && piece.text.endsWith(" ");
  };

  for (const span of spans) {
    if (span.kind === "text") {
      span.text.match(/[^ ]+ *| +/g)?.forEach((text) => add({ ...span, text }));
      continue;
    }
    for (const [index, drawing] of typesetInline(span.source, width).entries()) {
      if (index > 0) mayWrap = true;
      add({ kind: "math", drawing, speech: index === 0 ? speakFormula(span.source) : undefined });
    }
  }
  return chunks;
}

/** Adds a word joiner after the hyphen of terms such as "x-intercept", so that no line ends in "x-". */
export function preventHyphenBreaks(spans: readonly Span[]): Span[] {
  return spans.map((span) =>
    span.kind === "text"
      ? { ...span, text: span.text.replace(/\b[xy]-(?=[a-z])/g, "$&\u2060") }
      : span,
  );
}
