import fc from "fast-check";
import { anyExpression } from "../../../../test/support/arbitrary-math";
import { tryMath } from "../errors";
import { sameValue } from "../exact/value";
import { parse, parseHighlighted } from "./parse";
import { print } from "./print";

test.each([
  "2x+3=7",
  "3+(-5)",
  "3-(-5)",
  "(1/2)x",
  "(2x)/(3y^2)",
  "2(3)",
  "(-2)(-7)",
  "(2x)(3y)",
  "-3^2",
  "(-3)^2",
  "x^(-2)",
  "3sqrt(2)",
  "2/3*3/4",
  "1/2÷3/4",
  "-1<x<=3",
  "x<1 or x>5",
  "x=1, y=2",
  "(4, 0), (0, 4)",
  "-3|x-4|+4",
  "|2-|3-8||",
  "|5-2|3-1||",
  "|x||y|",
  "(-b±sqrt(b^2-4ac))/(2a)",
  "2.50",
  "-3 1/2",
  "25%",
  "3.2×10^5",
  "f(x)=x^2",
  "a_n=a_(n-1)+3",
  "no solution",
  "3÷(2x)",
  "2-(x+1)",
])("%s prints as it was written", (text) => {
  expect(print(parse(text))).toBe(text);
});

test.each([
  ["x² − 9", "x^2-9"],
  ["x⁻¹²", "x^(-12)"],
  ["x²y³", "x^2y^3"],
  ["6√2", "6sqrt(2)"],
  ["x ≤ −2", "x<=-2"],
  ["x =< 2", "x<=2"],
  ["1½", "1 1/2"],
  ["½x", "(1/2)x"],
  ["1/2x", "(1/2)x"],
  ["12,500", "12500"],
  ["-.25", "-0.25"],
  ["２ｘ＋１", "2x+1"],
  ["2𝑥", "2x"],
  ["2[x+{1}]", "2(x+1)"],
  ["{9, 0}", "9, 0"],
  ["+/-2", "±2"],
  ["abs(x)", "|x|"],
  ["x=1, OR x=2", "x=1 or x=2"],
  ["None", "no solution"],
  ["a₁", "a_1"],
  ["2pi r", "2πr"],
])("%s is read as %s", (typed, clean) => {
  expect(print(parse(typed))).toBe(clean);
});

test.each([
  ["f(x+1)", "call"],
  ["h(3)", "call"],
  ["P(t)", "call"],
  ["x(x+1)", "product"],
  ["h(b+B)", "product"],
  ["f(f+2)", "product"],
])("%s is a %s", (text, kind) => {
  expect(parse(text).kind).toBe(kind);
});

test.each([
  ["   ", "empty"],
  ["2x+", "syntax"],
  ["(x+3", "syntax"],
  ["x+3)", "syntax"],
  ["1//2", "syntax"],
  ["1.2.3", "syntax"],
  ["?", "syntax"],
  ["()", "syntax"],
  ["(,1)", "syntax"],
  ["2 3", "ambiguous"],
  ["x2", "ambiguous"],
  ["6÷2(1+2)", "ambiguous"],
])("%j is refused as %s", (text, fault) => {
  expect(tryMath(() => parse(text))).toMatchObject({ ok: false, fault });
});

test("refuses input past its limits", () => {
  expect(tryMath(() => parse("1+".repeat(5000))).fault).toBe("too-long");
  expect(tryMath(() => parse(`${"(".repeat(100)}1${")".repeat(100)}`)).fault).toBe("too-deep");
  expect(tryMath(() => parse(`${"-".repeat(400)}1`)).fault).toBe("too-deep");
});

test("a comma between digits can be told to separate", () => {
  expect(print(parse("(1,200)", { commasSeparate: true }))).toBe("(1, 200)");
});

test.each(["2x+3⟦-3⟧=7⟦-3⟧", "⟦2x⟧+⟦6⟧=10", "(2x)/⟦2⟧=4", "3+(⟦-5⟧)", "⟦x=2⟧"])(
  "%s keeps its highlights",
  (text) => {
    const { node, highlighted } = parseHighlighted(text);
    expect(print(node, [...highlighted])).toBe(text);
  },
);

test("printing and parsing keep a tree's value, and settle on one spelling", () => {
  fc.assert(
    fc.property(anyExpression, (tree) => {
      const reread = parse(print(tree));
      expect(parse(print(reread))).toEqual(reread);
      const comparison = tryMath(() => sameValue(tree, reread));
      fc.pre(comparison.ok);
      expect(comparison.value).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a power after a coefficient is printed with parentheses around its base", () => {
  expect(print(parse("2(3^2)"))).toBe("2(3)^2");
});
