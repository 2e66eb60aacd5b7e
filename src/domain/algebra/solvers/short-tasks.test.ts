import { trySolveText } from "../../../../test/support/solution-steps";
import { print } from "../syntax/print";

test.each([
  ["Find the GCF of 24 and 36", ["2^3*3, 2^2*3^2", "2^2*3", "12"]],
  ["gcf of 8a^2b and -20ab^3", ["2^3*a^2*b, 2^2*5*a*b^3", "2^2*a*b", "4ab"]],
  ["Find the GCF: 6x^2+9x", ["2*3*x^2, 3^2*x", "3*x", "3x"]],
  ["gcf 7, 9", ["7, 3^2", "1"]],
  ["LCM of 12 and 18", ["2^2*3, 2*3^2", "2^2*3^2", "36"]],
  ["degree of 3-2x+4x^3", ["4x^3-2x+3", "3, 1, 0", "3"]],
  ["degree of 5x^2y", ["3"]],
  ["write 3+2x^2-x in standard form", ["2x^2-x+3"]],
  ["slope of a line perpendicular to y=2x+3", ["m=-1/2"]],
  ["slope of a line perpendicular to x=4", ["m=0"]],
  ["slope of a line parallel to x=4", ["undefined"]],
  ["minimum of y=(x-3)^2+2", ["h=3, k=2", "(3, 2)", "2"]],
])("%j takes the lines %j", (text, expected) => {
  expect(trySolveText(text).value.steps.map(({ after }) => print(after))).toEqual(expected);
});

test.each([
  "gcf of 0 and 5",
  "gcf of 1/2 and 4",
  "gcf of x+1 and x^2-1",
  "gcf of 24,120 and 36",
  "degree of 1/x",
  "degree of 2^x",
  "degree of |x|+1",
  "maximum of y=x^2+1",
  "a line perpendicular to y=2x+3",
])("declines %j", (text) => {
  expect(trySolveText(text).ok).toBe(false);
});
