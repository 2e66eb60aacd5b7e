import { parseExpression } from "../syntax/parse";
import { isBasicForm } from "./basic-forms";

test.each(["7", "-7", "-x", "x^3", "3x", "-3x^2", "x+4", "2x-5"])("%s is a basic form", (text) => {
  expect(isBasicForm(parseExpression(text))).toBe(true);
});

test.each(["-0", "0x", "1x", "3*x", "x^0", "x^1", "2x^(-2)", "2^3", "x+0", "x+(-4)", "-(x+4)"])(
  "%s is not a basic form, because it can be simplified",
  (text) => {
    expect(isBasicForm(parseExpression(text))).toBe(false);
  },
);

test.each(["2x+4", "-x-4", "x^2-4", "0.5x+1"])(
  "%s is not a basic form, because it can be factored",
  (text) => {
    expect(isBasicForm(parseExpression(text))).toBe(false);
  },
);
