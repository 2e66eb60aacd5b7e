import type { Box, Extent } from "./box";
import { UNITS_PER_EM } from "./font/glyphs";

export interface Rect {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** A formula ready to draw, with its origin on the baseline. Paths are in font units, the rest in ems. */
export interface Drawing extends Extent {
  readonly ink: string;
  readonly markedInk: string;
  readonly highlights: readonly Rect[];
  readonly blanks: readonly Rect[];
  /** Where a cursor can stand, in the order that the right arrow visits them. */
  readonly stops: readonly Rect[];
}

function units(ems: number): number {
  return Math.round(ems * UNITS_PER_EM);
}

function scaledPath(path: string, [scaleX, scaleY]: readonly [number, number]): string {
  if (scaleX === 1 && scaleY === 1) return path;
  const scaled = (value: string, scale: number): number =>
    Math.round(Number(value) * scale * 100) / 100;
  return path.replace(
    /(-?\d+) (-?\d+)/g,
    (_, x: string, y: string) => `${scaled(x, scaleX)} ${scaled(y, scaleY)}`,
  );
}

function outline(box: Box, x: number, y: number): string {
  if (box.kind === "glyph")
    return `M${units(x)} ${units(y)}${scaledPath(box.glyph.path, box.scale)}`;
  const width = units(box.width);
  return `M${units(x)} ${units(y - box.ascent)}h${width}v${units(box.ascent + box.descent)}h${-width}z`;
}

/** Flattens boxes into two paths, so that even a long formula is only a few SVG elements. */
export function paint(root: Box): Drawing {
  const rects: Record<"highlight" | "blank" | "stop", Rect[]> = {
    highlight: [],
    blank: [],
    stop: [],
  };
  let ink = "";
  let markedInk = "";

  const visit = (box: Box, x: number, y: number, marked: boolean): void => {
    const rect = { x, y: y - box.ascent, width: box.width, height: box.ascent + box.descent };
    if (box.kind === "group") {
      if (box.marked) rects.highlight.push(rect);
      for (const child of box.children) {
        visit(child.box, x + child.x, y + child.y, marked || box.marked === true);
      }
    } else if (box.kind === "blank" || box.kind === "stop") rects[box.kind].push(rect);
    else if (marked) markedInk += outline(box, x, y);
    else ink += outline(box, x, y);
  };
  visit(root, 0, 0, false);

  const { width, ascent, descent } = root;
  const { highlight: highlights, blank: blanks, stop: stops } = rects;
  return { width, ascent, descent, ink, markedInk, highlights, blanks, stops };
}
