import { readFileSync, writeFileSync } from "node:fs";
import opentype, { type Glyph as FontGlyph, type PathCommand } from "opentype.js";
import type { Glyph } from "../../src/domain/typeset/font/glyphs";

/* Copies the outlines and metrics of the glyphs that formulas need out of KaTeX's fonts. */

const OUTPUT = "src/domain/typeset/font/outlines.json";
const UNITS_PER_EM = 1000;
const LETTERS = "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ";
const GROWING = "()[]{}√";
const NEGATING_SLASH = "\ue020";

/** For each face, the characters to take from each font. */
const FACES: Record<string, Record<string, string>> = {
  upright: {
    "Main-Regular": `${LETTERS}0123456789${GROWING}|+−±×÷⋅=<>≤≥≈→∞∅∪∩°Δ…%$.,:;?!'’/-${NEGATING_SLASH}`,
    "AMS-Regular": "✓",
  },
  italic: { "Math-Italic": `${LETTERS}π` },
  tall: { "Size1-Regular": GROWING },
  taller: { "Size2-Regular": GROWING },
  tallest: { "Size3-Regular": GROWING },
};

/** Every command is relative, so one leading move puts the glyph anywhere. */
function relativePath(commands: readonly PathCommand[]): string {
  let pen = { x: 0, y: 0 };
  const offset = (x: number, y: number): string =>
    `${Math.round(x) - pen.x} ${Math.round(y) - pen.y}`;
  let path = "";
  for (const command of commands) {
    if (command.type === "Z") continue;
    if (command.type === "C") throw new Error("TrueType outlines have no cubic curves.");
    const control = command.type === "Q" ? `${offset(command.x1, command.y1)} ` : "";
    const step = command.type.toLowerCase() + control + offset(command.x, command.y);
    if (step !== "l0 0") path += step;
    pen = { x: Math.round(command.x), y: Math.round(command.y) };
  }
  return path;
}

function toGlyph(glyph: FontGlyph): Glyph {
  const { x2, y1, y2 } = glyph.getBoundingBox();
  const inEms = (units: number): number => Math.round(units) / UNITS_PER_EM;
  return {
    // An italic letter leans past its advance, and TeX widens it by as much.
    width: inEms(Math.max(glyph.advanceWidth ?? 0, x2)),
    ascent: inEms(y2),
    descent: inEms(-y1),
    path: relativePath(glyph.getPath(0, 0, UNITS_PER_EM).commands),
  };
}

function readGlyphs(fontName: string, characters: string): [string, Glyph][] {
  const file = readFileSync(require.resolve(`katex/dist/fonts/KaTeX_${fontName}.ttf`));
  const font = opentype.parse(new Uint8Array(file).buffer);
  return [...characters].map((character) => {
    if (font.charToGlyphIndex(character) < 1) throw new Error(`${fontName} lacks ${character}`);
    return [character, toGlyph(font.charToGlyph(character))];
  });
}

const outlines = Object.entries(FACES).map(([face, fonts]) => [
  face,
  Object.fromEntries(Object.entries(fonts).flatMap(([name, text]) => readGlyphs(name, text))),
]);
writeFileSync(OUTPUT, `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`);
