import { polynomialToExpr } from "../exact/to-expression";
import { polynomialOf } from "../exact/value";
import { parseExpression } from "../syntax/parse";
import { print } from "../syntax/print";
import { factorize } from "./factorize";

function factorizeText(text) {
  return factorize(polynomialOf(parseExpression(text)));
}

test.each([
  ["6x^2+7x-3", { "3x-1": 1, "2x+3": 1 }],
  ["x^5-2x^4+x^3", { x: 3, "x-1": 2 }],
  ["x^4+4", { "x^2+2x+2": 1, "x^2-2x+2": 1 }],
  ["x^2-y^2+2y-1", { "x+y-1": 1, "x-y+1": 1 }],
  ["x^4+1", { "x^4+1": 1 }],
])("%s has the irreducible factors and multiplicities %j", (text, expected) => {
  const entries = factorizeText(text).factors.map(({ polynomial, multiplicity }) => [
    print(polynomialToExpr(polynomial)),
    multiplicity,
  ]);
  expect(Object.fromEntries(entries)).toEqual(expected);
});

test.each([
  ["4-4x^2", "-4"],
  ["x/2+1/3", "1/6"],
])("%s has the constant %s", (text, expected) => {
  expect(factorizeText(text).constant.toFraction()).toBe(expected);
});
