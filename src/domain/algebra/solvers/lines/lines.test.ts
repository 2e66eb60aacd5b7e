import {
  formatAnswer,
  formatSolution,
  trySolveText,
} from "../../../../../test/support/solution-steps";

test.each([
  ["slope through (1, 2) and (3, 8)", "m=(8-2)/(3-1) → m=6/2 → m=3"],
  ["slope through (1, -2) and (1, 8)", "m=(8-(-2))/(1-1) → m=10/0 → undefined"],
  ["slope of 2x+3y=6", "3y=-2x+6 → y=-(2/3)x+2 → m=-2/3"],
  ["slope of y=-2", "y=0x-2 → m=0"],
  ["slope of 2x=8", "x=4 → undefined"],
  ["slope and y-intercept of y=3-x/2", "y=-(1/2)x+3 → m=-1/2, b=3"],
])("finds the %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test("a slope's answer is the bare number", () => {
  expect(formatAnswer("slope of C=5n+20")).toBe("5");
});

test.each([
  [
    "line through (1, 2) and (3, 8)",
    "m=(8-2)/(3-1) → m=6/2 → m=3 → y-2=3(x-1) → y-2=3x-3 → y=3x-3+2 → y=3x-1",
  ],
  ["line with slope -1 and y-intercept -9", "y=-x+(-9) → y=-x-9"],
  ["line with slope 2 through (-3, 2) in point-slope form", "y-2=2(x-(-3)) → y-2=2(x+3)"],
  ["line parallel to y=2x+5 through (0, 3)", "m=2 → y=2x+3"],
  ["line perpendicular to y=2x+5 through (0, 3)", "m=-1/2 → y=-(1/2)x+3"],
  ["line perpendicular to y-6=0 through (1, 2)", "y=6 → x=1"],
  ["horizontal line through (1, 2)", "y=2"],
  ["line y=(2/3)x+1 in standard form", "3y=2x+3 → 3y-2x=3 → -2x+3y=3 → 2x-3y=-3"],
])("writes the %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["slope through (1, 2) and (1, 2)", /same point/],
  ["slope of y=x^2", /straight line/],
  ["x=4 in slope-intercept form", /vertical/],
  ["horizontal line through (1, 1/0)", /zero/],
])("declines %s and names the cause", (text, cause) => {
  expect(trySolveText(text).message).toMatch(cause);
});
