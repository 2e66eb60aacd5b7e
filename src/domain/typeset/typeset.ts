import { beside, stacked, type Box } from "./box";
import { DISPLAY, INLINE, joinCells, layoutCells, layoutRow } from "./layout";
import { breakLines } from "./line-breaks";
import type { Row } from "./notation";
import { paint, type Drawing } from "./paint";
import { readNotation } from "./read";
import { layoutPiecewise, layoutSystem } from "./systems";

/* Every width here is in ems. */

/** Keeps strokes that lean out of their boxes, such as the tail of a p, inside the drawing. */
const BLEED = 0.05;
/** A line this little too wide reads better slightly shrunk than broken. */
const SQUEEZE = 1.18;
const CONTINUATION_INDENT = 1;
/** Keeps fractions in consecutive lines of prose apart. */
const INLINE_LEADING = 0.11;

function paintWithPadding(box: Box, verticalPadding = BLEED): Drawing {
  return paint({
    ...beside([BLEED, box, BLEED]),
    ascent: Math.max(box.ascent + verticalPadding, 0.85),
    descent: Math.max(box.descent + verticalPadding, 0.27),
  });
}

/** A formula within a sentence, in as many pieces as it needs to wrap at `width`. */
export function typesetInline(source: string, width: number): Drawing[] {
  const cells = layoutCells(readNotation(source), INLINE);
  return breakLines(cells, width - 2 * BLEED).map((line, index) => {
    const gap = index > 0 ? (line[0]?.gapBefore ?? 0) : 0;
    return paintWithPadding(beside([gap, joinCells(line, INLINE)]), INLINE_LEADING);
  });
}

/** A formula that stands alone. It can still be wider than `width`, for the view to shrink. */
export function typesetDisplay(source: string, width: number): Drawing {
  const cells = layoutCells(readNotation(source), DISPLAY);
  const braced = layoutPiecewise(cells) ?? layoutSystem(cells, width);
  if (braced) return paintWithPadding(braced);
  const whole = joinCells(cells, DISPLAY);
  if (whole.width <= width * SQUEEZE) return paintWithPadding(whole);

  const lineWidth = width - CONTINUATION_INDENT / 2;
  const lines = breakLines(cells, lineWidth, lineWidth * SQUEEZE).map((line, index) => ({
    box: joinCells(line, DISPLAY),
    x: index > 0 ? CONTINUATION_INDENT : 0,
  }));
  return paintWithPadding(stacked(lines, 0.4));
}

/** An entry on one line, with its cursor stops. */
export function typesetEntry(row: Row): Drawing {
  return paintWithPadding(layoutRow(row, { ...DISPLAY, editable: true }));
}

/** A label in a figure: one line, with an extent that fits its glyphs exactly. */
export function typesetLabel(source: string): Drawing {
  return paint(layoutRow(readNotation(source), INLINE));
}
