import { beside, glyphBox, group, type Box } from "./box";
import { glyphOf, hasGlyph, type Face } from "./font/glyphs";
import { isLetter, type Atom } from "./notation";

const BLANK = "□";
const NEGATING_SLASH = "\ue020";
const WORD_SPACE = 0.3;

const PRINTED_SIGNS = new Map([
  ["-", "−"],
  ["*", "⋅"],
  ["<=", "≤"],
  [">=", "≥"],
  ["!=", `=${NEGATING_SLASH}`],
  [", ", ","],
]);

function printedForm(atom: Atom): { face: Face; text: string } {
  const text = atom.kind === "symbol" ? (PRINTED_SIGNS.get(atom.text) ?? atom.text) : atom.text;
  return { face: isLetter(atom) ? "italic" : "upright", text };
}

/** The characters of a symbol or word that the font cannot draw. */
export function missingCharacters(atom: Atom): string[] {
  const { face, text } = printedForm(atom);
  if (text === BLANK) return [];
  return [...text].filter((character) => character !== " " && !hasGlyph(face, character));
}

export function blankBox(scale: number): Box {
  const size = { width: 0.6 * scale, ascent: 0.72 * scale, descent: 0.06 * scale };
  return beside([0.08 * scale, { kind: "blank", ...size }, 0.08 * scale]);
}

export function textBox(text: string, scale: number, face: Face = "upright"): Box {
  return beside(
    [...text].map((character) =>
      character === " " ? WORD_SPACE * scale : glyphBox(glyphOf(face, character), scale),
    ),
  );
}

/** A symbol or word: letters in italics, all else upright. */
export function characterBox(atom: Atom, scale: number): Box {
  const { face, text } = printedForm(atom);
  if (text === BLANK) return blankBox(scale);
  if (!text.endsWith(NEGATING_SLASH)) return textBox(text, scale, face);
  return group([...text].map((character) => ({ box: textBox(character, scale), x: 0, y: 0 })));
}
