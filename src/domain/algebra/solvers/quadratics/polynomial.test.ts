import { formatSolution, solveText } from "../../../../../test/support/solution-steps";

test.each([
  ["x^2-5x+6=0", "factoring"],
  ["(x-3)(x+3)=0", "factoring"],
  ["x^2-9=0", "square-roots"],
  ["3(x-2)^2+1=28", "square-roots"],
  ["x^2-3x+1=0", "quadratic-formula"],
  ["x^2-9=0 by factoring", "factoring"],
  ["x^2-5x+6=0 using the quadratic formula", "quadratic-formula"],
  ["x^2+6x=7 by completing the square", "completing-the-square"],
])("solves %s with the method %s", (text, method) => {
  expect(solveText(text).method).toBe(method);
});

test.each([
  ["(x-3)(2x+1)=0", "x-3=0 or 2x+1=0 → x=3 or x=-1/2"],
  ["x^2=9 by factoring", "x^2-9=0 → x^2-3^2=0 → (x-3)(x+3)=0 → x-3=0 or x+3=0 → x=3 or x=-3"],
  ["x^2=12", "x=±sqrt(12) → x=2sqrt(3) or x=-2sqrt(3)"],
  ["x^2+5=1", "x^2=-4 → no solution"],
  [
    "x^2+6x=7 by completing the square",
    "x^2+6x+9=7+9 → (x+3)^2=16 → x+3=±sqrt(16) → x+3=4 or x+3=-4 → x=4-3 or x=-4-3 → x=1 or x=-7",
  ],
  [
    "x^2-3x+1=0",
    "x=(-(-3)±sqrt((-3)^2-4(1)(1)))/(2(1)) → x=(3±sqrt(9-4))/2 → x=(3+sqrt(5))/2 or x=(3-sqrt(5))/2",
  ],
  [
    "x^2+x+1=0",
    "x=(-1±sqrt(1^2-4(1)(1)))/(2(1)) → x=(-1±sqrt(1-4))/2 → x=(-1±sqrt(-3))/2 → no solution",
  ],
])("shows each step of %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test("says so when the requested factoring is impossible", () => {
  expect(solveText("x^2-3x+1=0 by factoring").steps[0].reason).toContain("doesn't factor");
});
