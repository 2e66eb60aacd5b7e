import type { Glyph } from "./font/glyphs";

/** Sizes are in ems, measured from the baseline. */
export interface Extent {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
}

/** A box inside another, with its origin `x` to the right of and `y` below its parent's. */
export interface Placed {
  readonly box: Box;
  readonly x: number;
  readonly y: number;
}

export type Box = Extent &
  (
    | { readonly kind: "group"; readonly children: readonly Placed[]; readonly marked?: boolean }
    | { readonly kind: "glyph"; readonly glyph: Glyph; readonly scale: readonly [number, number] }
    /** A filled bar, an empty slot, or a place where the cursor can stand. */
    | { readonly kind: "rule" | "blank" | "stop" }
  );

/** The height of a minus sign, on which fractions and brackets are centred. */
export const AXIS = 0.25;

export function group(children: readonly Placed[]): Box & { readonly kind: "group" } {
  let [width, ascent, descent] = [0, 0, 0];
  for (const { box, x, y } of children) {
    width = Math.max(width, x + box.width);
    if (box.kind === "stop") continue;
    ascent = Math.max(ascent, box.ascent - y);
    descent = Math.max(descent, box.descent + y);
  }
  return { kind: "group", children, width, ascent, descent };
}

/** Boxes side by side on one baseline. A number is a gap. */
export function beside(parts: readonly (Box | number)[]): Box & { readonly kind: "group" } {
  const children: Placed[] = [];
  let x = 0;
  for (const part of parts) {
    if (typeof part !== "number") children.push({ box: part, x, y: 0 });
    x += typeof part === "number" ? part : part.width;
  }
  return { ...group(children), width: x };
}

export function lowered(box: Box, y: number): Box {
  return group([{ box, x: 0, y }]);
}

/** Boxes one under another, on the baseline of the first. */
export function stacked(lines: readonly Omit<Placed, "y">[], gap: number): Box {
  const children: Placed[] = [];
  for (const { box, x } of lines) {
    const above = children[children.length - 1];
    const y = above
      ? above.y + Math.max(above.box.descent, 0.25) + gap + Math.max(box.ascent, 0.75)
      : 0;
    children.push({ box, x, y });
  }
  return group(children);
}

export function glyphBox(glyph: Glyph, scaleX: number, scaleY = scaleX): Box {
  return {
    kind: "glyph",
    glyph,
    scale: [scaleX, scaleY],
    width: glyph.width * scaleX,
    ascent: glyph.ascent * scaleY,
    descent: glyph.descent * scaleY,
  };
}
