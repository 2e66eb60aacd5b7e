import { solveText } from "../../../../test/support/solution-steps";
import { getSolutionFigure } from "./figure";

function getFigure(text) {
  return getSolutionFigure(solveText(text));
}

test.each([
  ["-1<2x+3<=9", [{ from: { at: -2, open: true }, to: { at: 3, open: false } }]],
  ["|x|>2", [{ to: { at: -2, open: true } }, { from: { at: 2, open: true } }]],
  ["2x>=1", [{ from: { at: 0.5, open: false, label: "1/2" } }]],
])("draws the intervals of %s", (text, intervals) => {
  expect(getFigure(text).intervals).toEqual(intervals);
});

test("draws a system as two lines and their intersection", () => {
  expect(getFigure("x+y=5, x-y=1").plots).toEqual([
    { kind: "line", a: 1, b: 1, c: 5 },
    { kind: "line", a: 1, b: -1, c: 1 },
    { kind: "point", at: [3, 2], label: "(3, 2)" },
  ]);
});

test("draws a quadratic equation as a parabola through its solutions", () => {
  expect(getFigure("x^2=4").plots).toMatchObject([
    { kind: "parabola", a: 1, vertex: [0, -4] },
    { at: [2, 0] },
    { at: [-2, 0] },
  ]);
});

test("shades a two-variable inequality", () => {
  expect(getFigure("graph y<2x+1").plots[0]).toEqual({
    kind: "line",
    a: -2,
    b: 1,
    c: 1,
    comparator: "<",
  });
});

test.each(["2x+3=7", "Factor x^2-9", "x+1<x", "y=x+1000000, y=2x"])("%s has no figure", (text) => {
  expect(getFigure(text)).toBeUndefined();
});
