import outlines from "./outlines.json";

/** Sizes are in ems. The path is in font units, relative to the glyph's origin, with y down. */
export interface Glyph {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
  readonly path: string;
}

export type Face = keyof typeof outlines;

export const UNITS_PER_EM = 1000;

const FACES: Readonly<Record<Face, Readonly<Record<string, Glyph>>>> = outlines;
const GROWING_FACES: readonly Face[] = ["upright", "tall", "taller", "tallest"];

export function hasGlyph(face: Face, character: string): boolean {
  return character in FACES[face];
}

/** A character that the font lacks shows as a question mark. */
export function glyphOf(face: Face, character: string): Glyph {
  return FACES[face][character] ?? outlines.upright["?"];
}

/** The cut of a bracket or root sign that needs the least stretching to be `height` tall. */
export function glyphNearest(character: string, height: number): Glyph {
  const misfit = ({ ascent, descent }: Glyph): number => Math.abs(ascent + descent - height);
  return GROWING_FACES.filter((face) => hasGlyph(face, character))
    .map((face) => glyphOf(face, character))
    .reduce((best, glyph) => (misfit(glyph) < misfit(best) ? glyph : best));
}
