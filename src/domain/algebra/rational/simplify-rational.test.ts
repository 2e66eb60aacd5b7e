import { formatSteps } from "../../../../test/support/expression-steps";
import { simplifyExpression, simplifyLine } from "../solvers/simplify";
import { parse } from "../syntax/parse";

test.each([
  ["(x^2-4)/(x^2+5x+6)", "((x-2)(x+2))/((x+2)(x+3)) → (x-2)/(x+3)"],
  ["(3-x)/(x-3)", "(-(x-3))/(x-3) → -1"],
  ["(6x^2-6x)/(4-4x^2)", "(6x(x-1))/(-4(x-1)(x+1)) → -(3x)/(2(x+1))"],
  [
    "(x/(x-5))÷((2x)/(x^2-25))",
    "x/(x-5)*(x^2-25)/(2x) → (x(x^2-25))/((x-5)(2x)) → (x(x-5)(x+5))/(2x(x-5)) → (x+5)/2",
  ],
])("cancellation steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test.each([
  ["(2x^2-5x-4)÷(x-3)", "2x+(x-4)/(x-3) → 2x+1-1/(x-3)"],
  ["(x^3-8)÷(x-2)", "x^2+(2x^2-8)/(x-2) → x^2+2x+(4x-8)/(x-2) → x^2+2x+4"],
])("long division steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test.each([
  [
    "3/(x-3)+2/(x-2)",
    "(3(x-2))/((x-3)(x-2))+(2(x-3))/((x-3)(x-2)) → (3(x-2)+2(x-3))/((x-3)(x-2)) → (3x-6+2x-6)/((x-3)(x-2)) → (5x-12)/((x-3)(x-2))",
  ],
  ["x^2/(x-3)-9/(x-3)", "(x^2-9)/(x-3) → ((x-3)(x+3))/(x-3) → x+3"],
  ["1/(x+1)-1/(x+1)", "(1-1)/(x+1) → 0/(x+1) → 0"],
  ["x/3+2/5", "(5x)/15+6/15 → (5x+6)/15"],
])("addition steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test("a side of an equation keeps the factor that restricts its domain", () => {
  expect(simplifyLine(parse("(x^2-1)/(x-1)=2")).steps).toEqual([]);
});
