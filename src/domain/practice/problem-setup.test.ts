import { revealsSetup } from "./problem-setup";

test.each([
  ["Solve for $x$.\n$2x+3=15$", "Solve: 2x+3=15", false],
  ["Find the value when $x=-4$.\n$3x-6$", "Evaluate 3x-6 when x=-4", false],
  ["Find the slope through $(3, 7)$ and $(0, 12)$.", "Slope through (3, 7) and (0, 12)", false],
  ["Which number is irrational?", undefined, false],
  ["Entry is 13 dollars and a ride is 4. How many rides make 61?", "Solve: 4x+13=61", true],
  ["Find the perimeter for length $2x$ and width $5$.", "Simplify: 2(2x)+2(5)", true],
])("revealsSetup for stem %j and problem %j is %s", (stem, problem, expected) => {
  expect(revealsSetup({ stem, problem })).toBe(expected);
});
