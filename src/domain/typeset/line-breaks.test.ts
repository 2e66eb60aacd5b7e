import fc from "fast-check";
import { anyExpression } from "../../../test/support/arbitrary-math";
import { print } from "../algebra/syntax/print";
import { DISPLAY, joinCells, layoutCells } from "./layout";
import { breakLines } from "./line-breaks";
import { readNotation } from "./read";

const layoutSource = (source) => layoutCells(readNotation(source), DISPLAY);

test.each([
  ["does not break a formula that fits", "2x+3=11", 20, ["2x+3=11"]],
  ["prefers = to +", "2x+3y+4=5x+6y+7", 8, ["2x+3y+4", "=5x+6y+7"]],
  ["breaks before +", "10x+20y+30z+40", 5.5, ["10x+20y", "+30z+40"]],
  ["avoids the inside of brackets", "3(x+10)+4(x+20)", 6.5, ["3(x+10)", "+4(x+20)"]],
  ["breaks between factors", "(x+100)(x-200)", 5, ["(x+100)", "(x-200)"]],
  ["prefers “or” to a relation", "x<-100 or x>200", 6, ["x<-100", "orx>200"]],
  ["never splits a number", "1234567890", 2, ["1234567890"]],
])("%s", (_, source, width, expected) => {
  const lines = breakLines(layoutSource(source), width);
  expect(lines.map((line) => line.map(({ atom }) => atom.text).join(""))).toEqual(expected);
});

test("keeps every cell, in order", () => {
  const property = fc.property(
    anyExpression,
    fc.integer({ min: 3, max: 15 }),
    (expression, width) => {
      const cells = layoutSource(print(expression));
      const indexes = breakLines(cells, width)
        .flat()
        .map((cell) => cells.indexOf(cell));
      expect(indexes).toEqual([...cells.keys()]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test("fits every line of a long sum", () => {
  const property = fc.property(
    fc.array(fc.nat(999), { minLength: 5 }),
    fc.integer({ min: 7, max: 15 }),
    (coefficients, width) => {
      const lines = breakLines(layoutSource(coefficients.join("x+")), width);
      expect(Math.max(...lines.map((line) => joinCells(line, DISPLAY).width))).toBeLessThanOrEqual(
        width,
      );
    },
  );
  fc.assert(property, { seed: 2 });
});

test("overflows up to maxWidth instead of breaking inside brackets", () => {
  const lines = breakLines(layoutSource("(2x+3)(x^2-4x+5)"), 5.4, 6.4);
  expect(lines.map(([first]) => first.atom.text)).toEqual(["(", "("]);
});
