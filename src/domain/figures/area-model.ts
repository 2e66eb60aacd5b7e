import { sum } from "es-toolkit";
import type { AreaModelFigure } from "../models/figure";
import { ABOVE, anchorLabel, CENTER, createLabel, LEFT, padLabel } from "./labels";
import { TINT_OPACITY, type Label, type Scene, type Shape, type Viewport } from "./scene";
import { buildRectPath } from "./shapes";

/* Lengths are in ems of the terms' font size, which shrinks until the model fits. */
const TERM_SCALE = 1.45;
const CELL_PADDING = 0.45;
const MIN_CELL_WIDTH = 2;
const MAX_EXTRA_CELL_WIDTH = 2.4;
const CELL_HEIGHT = 2.7;
const HEADING_GAP = 0.35;
/** Terms with and without exponents get one extent, so that a row shares a baseline. */
const TERM_EXTENT = { width: 0, ascent: 0.9, descent: 0.22 };
/** In points. */
const BORDER_WIDTH = 1.5;

type Term = string | null;

function createTermLabel(term: Term, fontSize: number): Label {
  const label = term === null ? createLabel("?", fontSize, "series2") : createLabel(term, fontSize);
  return padLabel(label, TERM_EXTENT);
}

function measureTerms(terms: readonly Term[], dimension: "width" | "height"): number {
  return Math.max(0, ...terms.map((term) => createTermLabel(term, 1).bounds[dimension]));
}

export function layoutAreaModel({ top, side, cells }: AreaModelFigure, viewport: Viewport): Scene {
  const availableWidth = viewport.width - 2 * BORDER_WIDTH;
  const sideWidth = measureTerms(side, "width") + HEADING_GAP;
  const minWidths = top.map((heading, column) => {
    const terms = [heading, ...cells.map((row) => row[column] ?? null)];
    return Math.max(MIN_CELL_WIDTH, measureTerms(terms, "width") + 2 * CELL_PADDING);
  });
  const minWidth = sideWidth + sum(minWidths);
  const fontSize = Math.min(viewport.fontSize * TERM_SCALE, availableWidth / minWidth);
  const extraWidth = Math.min(
    MAX_EXTRA_CELL_WIDTH,
    (availableWidth / fontSize - minWidth) / top.length,
  );
  const widths = minWidths.map((width) => (width + extraWidth) * fontSize);
  const left = (viewport.width - sum(widths) + sideWidth * fontSize) / 2;
  const gridTop = (measureTerms(top, "height") + HEADING_GAP) * fontSize + 1;
  const height = CELL_HEIGHT * fontSize;
  const gap = HEADING_GAP * fontSize;

  const shapes: Shape[] = [];
  const labels = side.map((term, row) =>
    anchorLabel(createTermLabel(term, fontSize), [left, gridTop + (row + 0.5) * height], LEFT, gap),
  );
  widths.forEach((width, column) => {
    const x = left + sum(widths.slice(0, column));
    const heading = createTermLabel(top[column] ?? null, fontSize);
    labels.push(anchorLabel(heading, [x + width / 2, gridTop], ABOVE, gap));
    side.forEach((_, row) => {
      const term = cells[row]?.[column] ?? null;
      const y = gridTop + row * height;
      labels.push(
        anchorLabel(createTermLabel(term, fontSize), [x + width / 2, y + height / 2], CENTER),
      );
      shapes.push({
        path: buildRectPath({ x, y, width, height }),
        stroke: "series1",
        strokeWidth: BORDER_WIDTH,
        fill: term === null ? undefined : "series1",
        fillOpacity: TINT_OPACITY,
      });
    });
  });
  return {
    width: viewport.width,
    height: gridTop + side.length * height + BORDER_WIDTH,
    shapes,
    labels,
  };
}
