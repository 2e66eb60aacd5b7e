import fc from "fast-check";
import { floatValue } from "../../../test/support/float-value";
import { parse } from "../../domain/algebra/syntax/parse";
import { bracketed, fraction, inline, math, polynomial, sumOf, written } from "./math";

test.each([
  [math`${1}x^2 + ${-3}x + ${0}`, "x^2-3x"],
  [math`${-1}x - ${-4} = ${0}`, "-x+4=0"],
  [math`${0}x - ${5}`, "-5"],
  [math`y = ${0}x + ${0}`, "y=0"],
  [math`-${0}`, "0"],
  [math`${3} - ${1}(x + ${-2})`, "3-(x-2)"],
  [math`${5} - ${bracketed(-3)} + ${bracketed(0)}`, "5-(-3)+0"],
  [math`${-3}^2 + ${2} * ${-4}`, "(-3)^2+2*(-4)"],
  [math`${1}(${5}) + ${-2}(${-3})`, "1(5)-2(-3)"],
  [math`${2}x^${1}y^${-2}`, "2xy^(-2)"],
  [math`y = ${fraction(2, -4)}x + ${fraction(6, 3)}`, "y=-(1/2)x+2"],
  [math`${0.1 + 0.2}x ${"<="} ${-0}`, "0.3x<=0"],
  [math`${1}sqrt(${12}) + ${-1}sqrt(${3})`, "sqrt(12)-sqrt(3)"],
  [math`x = ${-2} or x = ${3}`, "x=-2 or x=3"],
  [inline`(${1}, ${200})`, "$(1, 200)$"],
  [polynomial([2, 0, -1, 0], "t"), "2t^3-t"],
  [sumOf(["3x", -4, "0", "-x"]), "3x-4-x"],
  [written(0.0000001), "0.0000001"],
])("writes %s", (actual, expected) => {
  expect(actual).toBe(expected);
});

test("tidying never changes the value", () => {
  const small = fc.integer({ min: -2, max: 2 });
  fc.assert(
    fc.property(small, small, small, small, small, (a, b, c, d, e) => {
      const source = math`${a}x^2 - ${b}(${c}x + ${d}) - ${e}`;
      expect(floatValue(parse(source), { x: 7 })).toBeCloseTo(a * 49 - b * (c * 7 + d) - e);
      expect(source).not.toMatch(/\+-|--|[01]x/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
