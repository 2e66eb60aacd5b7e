import type { MathNode } from "../algebra/syntax/nodes";
import { print } from "../algebra/syntax/print";

/**
 * Prose with math in it, as lessons, questions and tutor replies are written: `$2x+1$` is a
 * formula, `**term**` is bold, and a backslash makes the next `$`, `*` or `\` plain text. Each line
 * is a paragraph, and a line that is one formula is shown large.
 */
export type Markup = string;

export type Span =
  | { readonly kind: "text"; readonly text: string; readonly bold: boolean }
  | { readonly kind: "math"; readonly source: string };

const PIECE = /\\([$*\\])|\$([^$]+)\$|(\*\*)|[^\\$*]+|./g;

function readParagraph(line: string): Span[] {
  const spans: Span[] = [];
  let bold = false;
  for (const [piece, escaped, source, boldMark] of line.matchAll(PIECE)) {
    const last = spans[spans.length - 1];
    const text = escaped ?? piece;
    if (boldMark) bold = !bold;
    else if (source) spans.push({ kind: "math", source });
    else if (last?.kind !== "text" || last.bold !== bold) spans.push({ kind: "text", text, bold });
    else spans[spans.length - 1] = { ...last, text: last.text + text };
  }
  return spans;
}

export function readMarkup(markup: Markup): Span[][] {
  return markup
    .split("\n")
    .map((line) => readParagraph(line.trim()))
    .filter((spans) => spans.length > 0);
}

/** The words alone, for searching. */
export function proseOf(markup: Markup): string {
  return readMarkup(markup)
    .flat()
    .map((span) => (span.kind === "text" ? span.text : ""))
    .join(" ");
}

/** Makes any text, a student's included, show exactly as written. */
export function escapeMarkup(text: string): Markup {
  return text.replace(/[$*\\]/g, "\\$&");
}

export function formula(node: MathNode, highlighted?: readonly MathNode[]): Markup {
  return `$${print(node, highlighted)}$`;
}
