import fc from "fast-check";
import { anyExpression } from "../../../test/support/arbitrary-math";
import { floatValue } from "../../../test/support/float-value";
import { evaluateNotation } from "../../../test/support/notation-value";
import { print } from "../algebra/syntax/print";
import { formulaFaults } from "./faults";
import { glyphOf } from "./font/glyphs";
import { DISPLAY, layoutCells } from "./layout";
import { readMarkup } from "./markup";
import { getStructureDepth } from "./notation";
import { chunkParagraph, preventHyphenBreaks } from "./paragraph";
import { readNotation } from "./read";
import { typesetDisplay, typesetInline } from "./typeset";

const typeset = (source) => typesetDisplay(source, Infinity);
const getHeight = ({ ascent, descent }) => ascent + descent;

describe("glyphs", () => {
  test("a variable is italic", () => {
    expect(typeset("x").ink).toContain(glyphOf("italic", "x").path);
  });

  test("a hyphen is drawn as a minus sign", () => {
    expect(typeset("-3").ink).toContain(glyphOf("upright", "−").path);
  });

  test("a subtraction is spaced and a negation is not", () => {
    expect(
      layoutCells(readNotation("-3-4"), DISPLAY).map(({ gapBefore }) => gapBefore > 0),
    ).toEqual([false, false, true, true]);
  });
});

describe("structures", () => {
  test("a fraction is smaller in prose than on its own line", () => {
    expect(getHeight(typesetInline("3/4", Infinity)[0])).toBeLessThan(getHeight(typeset("3/4")));
  });

  test("a fractional coefficient loses its brackets", () => {
    expect(typeset("(1/2)x")).toEqual(typeset("1/2x"));
  });

  test("brackets grow to the height of a fraction", () => {
    const [bracket, fraction] = layoutCells(readNotation("(3/4+x)"), DISPLAY);
    expect(getHeight(bracket.box)).toBeGreaterThanOrEqual(getHeight(fraction.box));
  });

  test("an empty slot is drawn as a blank", () => {
    expect(typeset("1/").blanks).toHaveLength(1);
  });

  test.each(["2x+y=7, x-y=2", 'f(x)={2x "if" x<0; x+1 "if" x>=0}'])("%s is stacked", (source) => {
    expect(getHeight(typeset(source))).toBeGreaterThan(2 * getHeight(typeset("x=1")));
  });

  test.each(["x=1, y=2", "{1, 2, 3}"])("%s stays on one line", (source) => {
    expect(getHeight(typeset(source))).toBeCloseTo(getHeight(typeset("x=1")), 1);
  });

  test("each marked run gets one highlight", () => {
    expect(typeset("3x+5⟦-5⟧=20⟦-5⟧").highlights).toHaveLength(2);
  });
});

test("only the hyphen after a variable is kept from breaking", () => {
  const [{ text }] = preventHyphenBreaks(readMarkup("y-axis, twenty-one")[0]);
  expect(text).toBe("y-\u2060axis, twenty-one");
});

test("a formula in prose wraps together with its punctuation", () => {
  const chunks = chunkParagraph(readMarkup("Try ($x=1$), then")[0], Infinity);
  expect(chunks.map((chunk) => chunk.map((piece) => piece.text ?? piece.speech))).toEqual([
    ["Try "],
    ["(", "x equals 1", "), "],
    ["then"],
  ]);
});

test.each([
  ["2(x+1", "has a lone “(”"],
  ["x^", "has an empty part"],
  ["x#2", "needs a glyph for “#”"],
  ["5 apples", "has words outside double quotes"],
])("%s is reported because it %s", (source, fault) => {
  expect(formulaFaults(source)).toEqual([`“${source}” ${fault}`]);
});

describe("any input", () => {
  test("a printed expression is displayed with the grouping of its tree", () => {
    const values = { x: 1.3, y: 0.7, f: 1.1, h: 2.1, P: 0.4 };
    const property = fc.property(anyExpression, (expression) => {
      const expected = floatValue(expression, values);
      fc.pre(Math.abs(expected) < 1e6);
      expect(evaluateNotation(readNotation(print(expression)), values)).toBeCloseTo(expected, 6);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test("malformed math has finite coordinates", () => {
    const anyText = fc.string({
      unit: fc.constantFrom(...'12x+-/^_√()[]{}|,;=⟦⟧" .😭'),
      maxLength: 20,
    });
    const property = fc.property(anyText, (source) => {
      expect(JSON.stringify(typesetDisplay(source, 8))).not.toMatch(/NaN|Infinity|null/);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  test.each(["√", "x^", "1/", "1/(", "_"])(
    "5,000 repeats of %s nest to a bounded depth",
    (unit) => {
      expect(getStructureDepth(readNotation(unit.repeat(5000)))).toBeLessThan(50);
    },
  );
});
