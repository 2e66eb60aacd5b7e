import { formatSteps } from "../../../../test/support/expression-steps";
import { parseExpression } from "../syntax/parse";
import { print } from "../syntax/print";
import { evaluate } from "./evaluate";

function parseValues(values) {
  return new Map(Object.entries(values).map(([name, text]) => [name, parseExpression(text)]));
}

test.each([
  ["5x-4", { x: "6" }, "5(6)-4 → 30-4 → 26"],
  ["-x^2", { x: "-3" }, "-(-3)^2 → -9"],
  ["-5x+8", { x: "0" }, "-5(0)+8 → 0+8 → 8"],
  ["a+b", { a: "4", b: "-9" }, "4+(-9) → -5"],
  ["a-b", { a: "4", b: "-9" }, "4-(-9) → 4+9 → 13"],
  ["6x", { x: "2/3" }, "6(2/3) → 2*2 → 4"],
  ["2x+y", { x: "3" }, "2(3)+y → 6+y"],
  ["1/(x-2)", { x: "2" }, "1/(2-2) → 1/0 → undefined"],
  ["(x^2-1)/(x-1)", { x: "1" }, "(1^2-1)/(1-1) → (1-1)/(1-1) → 0/0 → undefined"],
])("steps of %s at %j", (text, values, expected) => {
  expect(formatSteps((expr) => evaluate(expr, parseValues(values)), text)).toBe(expected);
});

test("the first step highlights each substituted value", () => {
  const [{ after, changed }] = evaluate(parseExpression("x^2+2x"), parseValues({ x: "2" })).steps;
  expect(print(after, changed)).toBe("⟦2⟧^2+2(⟦2⟧)");
});
