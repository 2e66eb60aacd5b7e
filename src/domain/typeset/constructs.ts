import { AXIS, beside, glyphBox, group, lowered, type Box, type Extent } from "./box";
import { textBox } from "./characters";
import { glyphNearest } from "./font/glyphs";

/* Fractions, scripts, roots and brackets, with TeX's proportions. `scale` is the type's size. */

type Height = Omit<Extent, "width">;

const RULE = 0.05;

function rule(width: number, thickness: number): Box {
  return { kind: "rule", width, ascent: thickness / 2, descent: thickness / 2 };
}

/** A bracket or root sign that reaches exactly from `ascent` to `descent`. */
function stretched(character: string, { ascent, descent }: Height, scale: number): Box {
  const glyph = glyphNearest(character, (ascent + descent) / scale);
  const box = glyphBox(glyph, scale, (ascent + descent) / (glyph.ascent + glyph.descent));
  return lowered(box, box.ascent - ascent);
}

export function bracketBox(character: string, contents: Height, scale: number): Box {
  const axis = AXIS * scale;
  const reach = 0.94 * Math.max(contents.ascent - axis, contents.descent + axis);
  // A mere exponent leaves brackets at their natural size.
  const half = reach < 0.68 * scale ? 0.5 * scale : reach + 0.08 * scale;
  return stretched(character, { ascent: half + axis, descent: half - axis }, scale);
}

export function layoutFraction(top: Box, bottom: Box, scale: number, partScale: number): Box {
  const clearance = (partScale < scale ? 0.11 : 0.15) * scale;
  // The main bar of a compound fraction is clearly longer than the bars in its parts.
  const isCompound = Math.max(top.descent, bottom.descent) > 0.35 * partScale;
  const width = Math.max(top.width, bottom.width) + (isCompound ? 0.5 : 0.2) * partScale;
  const bar = -AXIS * scale;
  // The minimums keep the parts of neighbouring fractions on common baselines.
  const rise = Math.max(top.descent + clearance, 0.14 * partScale + clearance);
  const drop = Math.max(bottom.ascent + clearance, 0.76 * partScale + clearance);
  const fraction = group([
    { box: top, x: (width - top.width) / 2, y: bar - rise },
    { box: rule(width, RULE * scale), x: 0, y: bar },
    { box: bottom, x: (width - bottom.width) / 2, y: bar + drop },
  ]);
  return beside([0.09 * scale, fraction, 0.09 * scale]);
}

export function exponentBox(exponent: Box, baseAscent: number, scale: number): Box {
  const rise = Math.max(0.41 * scale, baseAscent - 0.34 * scale, exponent.descent + 0.16 * scale);
  return beside([0.02 * scale, lowered(exponent, -rise), 0.04 * scale]);
}

export function subscriptBox(subscript: Box, scale: number): Box {
  const drop = Math.max(0.17 * scale, subscript.ascent - 0.35 * scale);
  return beside([lowered(subscript, drop), 0.05 * scale]);
}

export function rootBox(radicand: Box, index: string | undefined, scale: number): Box {
  const thickness = 0.042 * scale;
  const ascent = Math.max(radicand.ascent, 0.66 * scale) + 0.2 * scale;
  const descent = Math.max(radicand.descent, 0.08 * scale) + 0.06 * scale;
  const sign = stretched("√", { ascent, descent }, scale);
  const covered = beside([0.04 * scale, radicand, 0.08 * scale]);
  const barStart = sign.width - 0.025 * scale;
  const root = group([
    { box: sign, x: 0, y: 0 },
    { box: rule(covered.width, thickness), x: barStart, y: thickness / 2 - ascent },
    { box: covered, x: barStart, y: 0 },
  ]);
  if (!index) return beside([root, 0.06 * scale]);
  const small = lowered(textBox(index, 0.55 * scale), descent - 0.62 * (ascent + descent));
  return beside([0.2 * scale, small, -0.48 * scale, root, 0.06 * scale]);
}
