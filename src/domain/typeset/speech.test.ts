import { speakFormula, speakMarkup } from "./speech";

test.each([
  ["(x+1)/2", "the fraction x plus 1, over 2, end fraction"],
  ["x+1/2", "x plus 1 half"],
  ["2 3/4", "2 and 3 fourths"],
  ["5-(-3)", "5 minus open parenthesis negative 3 close parenthesis"],
  ["3(x+1)", "3 times open parenthesis x plus 1 close parenthesis"],
  ["f(3)=12,500", "f of 3 equals 12,500"],
  ["x^2<=0.25", "x squared is less than or equal to 0.25"],
  ["2^(n-1)", "2 to the power n minus 1, end power"],
  ["sqrt(x)+1", "the square root of x, plus 1"],
  ["|x-1|=3", "the absolute value of x minus 1, end absolute value, equals 3"],
  ["a_n", "a sub n"],
  ["1/", "the fraction 1, over blank, end fraction"],
])("%s is spoken as “%s”", (source, expected) => {
  expect(speakFormula(source)).toBe(expected);
});

test.each([
  ["1/(2x)", "1/2x"],
  ["sqrt(x+1)", "sqrt(x)+1"],
  ["2^(x+1)", "2^x+1"],
  ["(-3)^2", "-3^2"],
  ["(3/4)^2", "3/4^2"],
  ["|x|-1", "|x-1|"],
  ["a_(n-1)", "a_n-1"],
])("%s and %s differ in their words, not only in pauses", (first, second) => {
  expect(speakFormula(first).replaceAll(",", "")).not.toBe(
    speakFormula(second).replaceAll(",", ""),
  );
});

test("markup is spoken with its formulas in words", () => {
  expect(speakMarkup("The **slope** is $-2/3$.")).toBe("The slope is negative 2 thirds.");
});
