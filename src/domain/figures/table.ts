import { sum, sumBy } from "es-toolkit";
import type { TableFigure } from "../models/figure";
import { readMarkup, type Markup } from "../typeset/markup";
import { chunkParagraph, MATH_TO_PROSE_RATIO } from "../typeset/paragraph";

/** An upper estimate, in ems, of a character's width in the system font. */
const CHARACTER_WIDTH = 0.62;

/** The widths, in ems of prose, of the parts of `cell` that cannot wrap. */
function measureChunks(cell: Markup): number[] {
  return readMarkup(cell)
    .flatMap((spans) => chunkParagraph(spans, Infinity))
    .map((chunk) =>
      sumBy(chunk, (piece) =>
        piece.kind === "math"
          ? piece.drawing.width * MATH_TO_PROSE_RATIO
          : piece.text.trim().length * CHARACTER_WIDTH,
      ),
    );
}

interface TableMetrics {
  readonly width: number;
  readonly fontSize: number;
  /** The total horizontal padding of a cell. */
  readonly padding: number;
}

/**
 * Column widths that fill `width` and break no word or formula. Their sum exceeds `width` only
 * where that is impossible.
 */
export function getColumnWidths(
  { head, rows }: TableFigure,
  { width, fontSize, padding }: TableMetrics,
): number[] {
  const columns = head.map((_, column) => {
    const cells = [head, ...rows].map((row) => measureChunks(row[column] ?? ""));
    return {
      minWidth: Math.max(1, ...cells.flat()) * fontSize + padding,
      unwrappedWidth: Math.max(1, ...cells.map(sum)) * fontSize + padding,
    };
  });
  const spareWidth = Math.max(0, width - sumBy(columns, ({ minWidth }) => minWidth));
  // Columns that would wrap get most of the spare width. The added em shares it when none would.
  const weights = columns.map(
    ({ minWidth, unwrappedWidth }) => unwrappedWidth - minWidth + fontSize,
  );
  return columns.map(
    ({ minWidth }, column) => minWidth + (spareWidth * (weights[column] ?? 0)) / sum(weights),
  );
}
