import {
  formatAnswer,
  formatSolution,
  solveText,
  trySolveText,
} from "../../../../../test/support/solution-steps";

test.each([
  ["y=2x+1, 3x+y=11", "substitution"],
  ["x+4y=-1, 2x=6", "substitution"],
  ["x+y=5, x-y=1", "elimination"],
  ["x+y=5, x-y=1 by substitution", "substitution"],
  ["y=2x+1, 3x+y=11 by elimination", "elimination"],
])("solves %s with the method %s", (text, method) => {
  expect(solveText(text).method).toBe(method);
});

test.each([
  ["y=2x+1, 3x+y=11", "3x+(2x+1)=11 → 3x+2x+1=11 → 5x+1=11 → 5x=10 → x=2 → y=2(2)+1 → x=2, y=5"],
  ["x+4y=-1, x=3", "3+4y=-1 → 4y=-4 → y=-1 → x=3, y=-1"],
  ["y=2x+1, y=2x-3", "2x+1=2x-3 → 1=-3 → no solution"],
  ["x+y=5, x-y=1", "2x=6 → x=3 → 3+y=5 → x=3, y=2"],
  ["3x+y=7, x+y=3", "2x=4 → x=2 → 3(2)+y=7 → 6+y=7 → x=2, y=1"],
  ["2x+3y=7, x-2y=-7", "2x+3y=7, -2x+4y=14 → 7y=21 → y=3 → x-2(3)=-7 → x-6=-7 → x=-1, y=3"],
  ["2x+y=3, 6x+3y=9", "-6x-3y=-9, 6x+3y=9 → 0=0 → infinitely many solutions"],
])("shows each step of %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["y=x^2-2, y=x", "(2, 2), (-1, -1)"],
  ["y=x^2, y=2x-1", "x=1, y=1"],
  ["y=x^2+1, y=x", "no solution"],
])("intersects the parabola and the line %s", (text, expected) => {
  expect(formatAnswer(text)).toBe(expected);
});

test.each(["x^2+y^2=25, x^2-y^2=7", "y=1/x, y=x"])("declines the system %s", (text) => {
  expect(trySolveText(text)).toMatchObject({ ok: false, fault: "unsupported" });
});
