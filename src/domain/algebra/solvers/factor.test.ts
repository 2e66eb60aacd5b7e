import { formatSteps } from "../../../../test/support/expression-steps";
import { tryMath } from "../errors";
import { parseExpression } from "../syntax/parse";
import { print } from "../syntax/print";
import { factorExpression } from "./factor";

test.each([
  ["12x^3-18x^2", "6x^2*2x-6x^2*3 → 6x^2(2x-3)"],
  ["-5x^2+15x", "(-5x)*x-(-5x)*3 → -5x(x-3)"],
  ["πr^2+2πrh", "πr*r+πr*2h → πr(r+2h)"],
])("common factor steps: %s", (text, expected) => {
  expect(formatSteps(factorExpression, text)).toBe(expected);
});

test.each([
  ["x^2-3x-28", "x^2+(-7+4)x+(-7)*4 → (x-7)(x+4)"],
  ["6x^2+7x-3", "6x^2-2x+9x-3 → (6x^2-2x)+(9x-3) → 2x(3x-1)+3(3x-1) → (3x-1)(2x+3)"],
  ["12-x-x^2", "-x^2-x+12 → -(x^2+x-12) → -(x-3)(x+4)"],
])("trinomial steps: %s", (text, expected) => {
  expect(formatSteps(factorExpression, text)).toBe(expected);
});

test.each([
  ["9x^2-30x+25", "(3x)^2-2*3x*5+5^2 → (3x-5)^2"],
  [
    "2x^4-32",
    "2(x^4-16) → 2((x^2)^2-4^2) → 2(x^2-4)(x^2+4) → 2(x^2-2^2)(x^2+4) → 2(x-2)(x+2)(x^2+4)",
  ],
  ["x^2-1/4", "x^2-(1/2)^2 → (x-1/2)(x+1/2)"],
  ["8x^3+125", "(2x)^3+5^3 → (2x+5)(4x^2-10x+25)"],
])("special product steps: %s", (text, expected) => {
  expect(formatSteps(factorExpression, text)).toBe(expected);
});

test.each([
  ["x^3+3x^2+5x+15", "(x^3+3x^2)+(5x+15) → x^2(x+3)+5(x+3) → (x+3)(x^2+5)"],
  ["3x(x-2)+4(2-x)", "3x(x-2)-4(x-2) → (x-2)(3x-4)"],
  ["x^2-6x+9-y^2", "(x-3)^2-y^2 → ((x-3)-y)((x-3)+y) → (x-3-y)(x-3+y)"],
  ["a^2-b^2+a-b", "(a^2-b^2)+(a-b) → (a+b)(a-b)+1(a-b) → (a-b)(a+b+1)"],
])("grouping steps: %s", (text, expected) => {
  expect(formatSteps(factorExpression, text)).toBe(expected);
});

test("a cubic with no pattern is factored by one of its zeros", () => {
  expect(formatSteps(factorExpression, "x^3-7x+6")).toBe("(x-1)(x^2+x-6) → (x-1)(x-2)(x+3)");
});

test("an integer is factored into primes", () => {
  expect(formatSteps(factorExpression, "360")).toBe("2^3*45 → 2^3*3^2*5");
});

test("a numeric product is factored into primes", () => {
  expect(formatSteps(factorExpression, "4*21")).toBe("84 → 2^2*21 → 2^2*3*7");
});

test("a partly factored number continues without repeating its line", () => {
  expect(formatSteps(factorExpression, "2^2*21")).toBe("2^2*3*7");
});

test.each(["1", "0.5", "-4*21", "3/4", "12+18"])(
  "the numeric expression %s is declined",
  (text) => {
    expect(tryMath(() => factorExpression(parseExpression(text))).fault).toBe("unsupported");
  },
);

test.each(["x^2+x+1", "x^2+9", "x^2-2", "3x^2+5xy+y^2", "97"])("%s is prime", (text) => {
  expect(print(factorExpression(parseExpression(text)).answer)).toBe("prime");
});

test("the reason for a prime trinomial lists the factor pairs", () => {
  expect(factorExpression(parseExpression("x^2+5x-12")).steps[0].reason).toContain(
    "$1*12$, $2*6$ and $3*4$",
  );
});

test.each(["x^4+4", "x^4+x^2+1"])("%s, which no rule factors, is not called prime", (text) => {
  expect(tryMath(() => factorExpression(parseExpression(text))).fault).toBe("unsupported");
});

test.each(["1/x+1", "sqrt(2)x+2", "2^x+4"])("the non-polynomial %s is declined", (text) => {
  expect(tryMath(() => factorExpression(parseExpression(text))).fault).toBe("unsupported");
});

test.each(["(x+y+z)^99", "x^60+x+1", "x^999-y^999", "123456789012345678901234567891"])(
  "%s is refused as too large",
  (text) => {
    expect(tryMath(() => factorExpression(parseExpression(text))).fault).toBe("too-large");
  },
);
