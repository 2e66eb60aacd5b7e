import {
  formatAnswer,
  formatSolution,
  trySolveText,
} from "../../../../test/support/solution-steps";

test.each([
  ["f(x)=x^2-3x, find f(-2)", "f(-2)=(-2)^2-3(-2) → f(-2)=4-3(-2) → f(-2)=4+6 → f(-2)=10"],
  ["f(x)=5, find f(2)", "f(2)=5"],
])("evaluates the function in %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["20th term of 3, 7, 11", "d=7-3 → d=4 → a_20=3+4(20-1) → a_20=3+4(19) → a_20=3+76 → a_20=79"],
  ["nth term of 3, 7, 11", "d=7-3 → d=4 → a_n=3+4(n-1) → a_n=3+4n-4 → a_n=4n-1"],
  ["nth term of 3, -6, 12", "r=(-6)÷3 → r=-2 → a_n=3*(-2)^(n-1)"],
  ["next three terms of 81, 27, 9", "r=27÷81 → r=1/3 → 3, 1, 1/3"],
  ["common difference of 5, 2, -1", "d=2-5 → d=-3"],
])("finds the %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each(["next term of 1, 4, 9, 16", "common ratio of 3, 7, 11", "next 500 terms of 1, 2, 3"])(
  "declines the %s",
  (text) => {
    expect(trySolveText(text)).toMatchObject({ ok: false, fault: "unsupported" });
  },
);

test.each([
  ["Is (2, -1) a solution of 3x+y=5?", "yes"],
  ["Is x=3 a solution of 2x-1>7?", "no"],
  ["Is (3, 2) a solution of x+y=5 and x-y=2?", "no"],
  ["Is 7 a solution of x<1 or x>5?", "yes"],
  ["Is x=2 a solution of x/(x-2)=2/(x-2)?", "no"],
])("answers %s", (text, expected) => {
  expect(formatAnswer(text)).toBe(expected);
});
