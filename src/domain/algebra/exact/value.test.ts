import fc from "fast-check";
import { anyExpression } from "../../../../test/support/arbitrary-math";
import { floatValue } from "../../../../test/support/float-value";
import { tryMath } from "../errors";
import { rational } from "../syntax/build";
import { parseExpression as read } from "../syntax/parse";
import { print } from "../syntax/print";
import { substitute } from "../syntax/traverse";
import { approximate, signOf } from "./surds";
import { polynomialToExpr } from "./to-expression";
import { polynomialOf, sameValue, surdOf, valueOf } from "./value";

test.each([
  ["0.1+0.2", "0.3"],
  ["(x+1)^2", "x^2+2x+1"],
  ["(x^2-1)/(x-1)", "x+1"],
  ["sqrt(72)", "6sqrt(2)"],
  ["1/(sqrt(3)-sqrt(2))", "sqrt(3)+sqrt(2)"],
  ["8^(2/3)", "4"],
  ["cbrt(-27)", "-3"],
  ["|3-x|", "|x-3|"],
  ["3*2^(n-1)", "1.5*2^n"],
  ["4^x", "2^(2x)"],
  ["800(1-0.15)^x", "800(0.85)^x"],
  ["sqrt(4x)", "2x^(1/2)"],
  ["sqrt(x^2)", "|x|"],
  ["sqrt(18x^3y^4)", "3xy^2sqrt(2x)"],
  ["(4x^6)^(-1/2)", "1/(2|x^3|)"],
  ["|1-sqrt(2)|", "sqrt(2)-1"],
])("%s equals %s", (left, right) => {
  expect(sameValue(read(left), read(right))).toBe(true);
});

test.each([
  ["(x+3)^2", "x^2+9"],
  ["sqrt(2)", "1.4142135623730951"],
  ["|x|", "x"],
  ["sqrt(x^2)", "x"],
  ["sqrt(-x^3)", "xsqrt(-x)"],
  ["sqrt(x^3y)", "xsqrt(xy)"],
  ["2*3^x", "6^x"],
])("%s differs from %s", (left, right) => {
  expect(sameValue(read(left), read(right))).toBe(false);
});

test.each([
  ["9^9^9^9", "too-large"],
  ["(x+y+z)^900", "too-large"],
  ["((x^900)^900)^900", "too-large"],
  ["1/(2-2)", "undefined"],
  ["0^0", "undefined"],
  ["sqrt(-4)", "not-real"],
])("%s is %s", (text, fault) => {
  expect(tryMath(() => valueOf(read(text))).fault).toBe(fault);
});

test.each([
  ["(2-x)(x+y)", "-x^2-xy+2x+2y"],
  ["x/2-1", "(1/2)x-1"],
  ["3/sqrt(2)+1", "1+(3sqrt(2))/2"],
  ["x-x", "0"],
])("%s is written %s", (text, standard) => {
  expect(print(polynomialToExpr(polynomialOf(read(text))))).toBe(standard);
});

test("exact values and their signs agree with floating point", () => {
  const values = { x: 2, y: -3, f: 5, h: 7, P: -1 };
  const trees = new Map(Object.entries(values).map(([name, value]) => [name, rational(value)]));
  fc.assert(
    fc.property(anyExpression, (tree) => {
      const exact = tryMath(() => surdOf(substitute(tree, trees)));
      const expected = floatValue(tree, values);
      fc.pre(exact.ok && Math.abs(expected) > 1e-3 && Math.abs(expected) < 1e6);
      expect(approximate(exact.value) / expected).toBeCloseTo(1, 4);
      expect(signOf(exact.value)).toBe(Math.sign(expected));
    }),
    { seed: 2, numRuns: 500 },
  );
});
