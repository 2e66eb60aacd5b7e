import { solveText } from "../../../../test/support/solution-steps";
import { listOtherMethods } from "./other-methods";

test.each([
  ["x^2-5x+6=0", ["quadratic-formula", "completing-the-square"]],
  ["x^2-3x+1=0", ["completing-the-square"]],
  ["x^2=9", ["factoring", "quadratic-formula"]],
  ["x+y=5, x-y=1", ["substitution"]],
  ["2x+3=7", []],
])("%s can also be solved by %j", (text, methods) => {
  expect(listOtherMethods(solveText(text)).map(({ method }) => method)).toEqual(methods);
});
