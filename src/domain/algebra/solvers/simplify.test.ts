import { formatSteps } from "../../../../test/support/expression-steps";
import { tryMath } from "../errors";
import { getSubsteps, stepMarkup } from "../steps/step";
import { parseExpression } from "../syntax/parse";
import { print } from "../syntax/print";
import { simplifyExpression } from "./simplify";

test.each([
  ["4+3(2-5)^2", "4+3(-3)^2 → 4+3(9) → 4+27 → 31"],
  ["24÷4*3", "6*3 → 18"],
  ["24-|3-10|", "24-|-7| → 24-7 → 17"],
  ["3/4+2/5", "15/20+8/20 → 23/20"],
  ["-4/9*15/8", "-1/3*5/2 → -5/6"],
  ["(2/3)÷(4/9)", "2/3*9/4 → 1*3/2 → 3/2"],
  ["2 1/3+1/2", "7/3+1/2 → 14/6+3/6 → 17/6"],
  ["1/3+0.25", "1/3+1/4 → 4/12+3/12 → 7/12"],
  ["1.2/0.04", "120/4 → 30"],
])("arithmetic steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test.each([
  ["7x-1-4x+5", "7x-4x-1+5 → (7-4)x+(-1+5) → 3x+4"],
  ["5(2y+3)-(4y-1)", "10y+15-4y+1 → 6y+16"],
  ["15*(3/5)(4d+10)", "9(4d+10) → 36d+90"],
  ["x/2+x/3", "(3x)/6+(2x)/6 → (3x+2x)/6 → (5x)/6"],
  ["(x+1)/2-(x-3)/4", "(2(x+1))/4-(x-3)/4 → (2(x+1)-(x-3))/4 → (2x+2-x+3)/4 → (x+5)/4"],
  ["(x^2-3x)-(x^2-5x+2)", "x^2-3x-x^2+5x-2 → 2x-2"],
  ["(2x+5)(x-3)", "2x^2-6x+5x-15 → 2x^2-x-15"],
  ["(3x-4)^2", "(3x)^2-2*3x*4+4^2 → 9x^2-24x+16"],
  ["(2x-7)(2x+7)", "(2x)^2-7^2 → 4x^2-49"],
  ["(10x^3-15x)/(5x)", "(10x^3)/(5x)-(15x)/(5x) → 2x^2-3"],
])("polynomial steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test.each([
  ["x^3*x^4", "x^(3+4) → x^7"],
  ["x^3/x^8", "1/x^(8-3) → 1/x^5"],
  ["(-2x^2y)^3", "(-2)^3(x^2)^3y^3 → (-2)^3x^6y^3 → -8x^6y^3"],
  ["(2y)^-3", "1/(2y)^3 → 1/(2^3y^3) → 1/(8y^3)"],
  ["7x^0-(7x)^0", "7(1)-1 → 7-1 → 6"],
  ["3^20*3^29", "3^(20+29) → 3^49"],
  ["(8/27)^(-2/3)", "(27/8)^(2/3) → (cbrt(27/8))^2 → (3/2)^2 → 9/4"],
  ["(4x^2)^(1/2)", "4^(1/2)(x^2)^(1/2) → 4^(1/2)|x| → sqrt(4)|x| → 2|x|"],
])("exponent steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test.each([
  ["sqrt(72)", "sqrt(36*2) → sqrt(36)*sqrt(2) → 6sqrt(2)"],
  ["sqrt(18)+sqrt(8)", "3sqrt(2)+2sqrt(2) → 5sqrt(2)"],
  ["6/sqrt(3)", "(6*sqrt(3))/(sqrt(3)*sqrt(3)) → (6sqrt(3))/3 → 2sqrt(3)"],
  [
    "2/(3-sqrt(2))",
    "(2(3+sqrt(2)))/((3-sqrt(2))(3+sqrt(2))) → (2(3+sqrt(2)))/(3^2-(sqrt(2))^2) → (2(3+sqrt(2)))/(9-2) → (6+2sqrt(2))/(9-2) → (6+2sqrt(2))/7",
  ],
  ["sqrt(50x^2)", "sqrt(25x^2*2) → sqrt(25x^2)*sqrt(2) → 5|x|sqrt(2)"],
  ["sqrt(x^3)", "sqrt(x^2*x) → sqrt(x^2)*sqrt(x) → xsqrt(x)"],
  ["sqrt(-x^3)", "sqrt(x^2*(-x)) → sqrt(x^2)*sqrt(-x) → |x|sqrt(-x)"],
  ["sqrt(6x)*sqrt(3x)", "sqrt(18x^2) → 3xsqrt(2)"],
  ["sqrt((20x^4)/y^4)", "sqrt(20x^4)/sqrt(y^4) → (2x^2sqrt(5))/y^2"],
])("root steps: %s", (text, expected) => {
  expect(formatSteps(simplifyExpression, text)).toBe(expected);
});

test.each([
  ["2+3*4", "Multiply: $3*4=12$.\n$2+⟦12⟧$"],
  ["2(7-4)", "Start inside the parentheses. Subtract: $7-4=3$.\n$2(⟦3⟧)$"],
  ["8(5^2)", "Work out the power: $5^2=5*5=25$.\n$8(⟦25⟧)$"],
  [
    "-3^2+14",
    "Work out the power: $3^2=3*3=9$. The minus sign is not part of the base, so it stays in front.\n$-⟦9⟧+14$",
  ],
  ["x+sqrt(x)^2", "Squaring undoes a square root: $(sqrt(x))^2=x$.\n$x+⟦x⟧$"],
])("the first step of %s has its reason and highlight", (text, expected) => {
  expect(stepMarkup(simplifyExpression(parseExpression(text)).steps[0])).toBe(expected);
});

test("a step of a longer solution keeps its substeps", () => {
  const [step] = simplifyExpression(parseExpression("3(x+2)+x")).steps;
  expect(getSubsteps(step).map(({ after }) => print(after))).toEqual(["3*x+3*2+x", "3x+6+x"]);
});

test.each(["3x+4", "x/2+1", "2sqrt(3)", "-5/7"])("%s needs no steps", (text) => {
  expect(simplifyExpression(parseExpression(text)).steps).toEqual([]);
});

test.each([
  ["5/(3-3)", "undefined"],
  ["0*(1/0)", "undefined"],
  ["(1/0)^0", "undefined"],
  ["0^0", "undefined"],
  ["0^-1", "undefined"],
  ["1/(x-x)", "undefined"],
  ["sqrt(-4)^2", "not a real number"],
  ["(-16)^(1/4)", "not a real number"],
])("%s is %s", (text, expected) => {
  expect(print(simplifyExpression(parseExpression(text)).answer)).toBe(expected);
});

test.each(["sqrt(3+2sqrt(2))", "sqrt(x^2+6x+9)", "(1/x+1/y)/(x+y)", "|π-4|"])(
  "%s is declined, not presented as simplified",
  (text) => {
    expect(tryMath(() => simplifyExpression(parseExpression(text))).fault).toBe("unsupported");
  },
);

test.each([
  "9^9^9^9",
  "(x+y+z)^99",
  "(a+b+c+d+e)^6",
  "1.0000001^1000",
  "sqrt(123456789012345678901234567891)",
  "(2×10^900)^900",
  "(x^999-1)÷(x-1)",
  "(x+y+z)^99/(x+1)",
])("%s is refused as too large", (text) => {
  expect(tryMath(() => simplifyExpression(parseExpression(text))).fault).toBe("too-large");
});
