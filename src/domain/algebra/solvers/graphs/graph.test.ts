import {
  formatAnswer,
  formatSolution,
  trySolveText,
} from "../../../../../test/support/solution-steps";

test.each([
  ["x-intercept of 2x+y=6", "2x+0=6 → 2x=6 → x=3 → (3, 0)"],
  ["graph 2x-3y=6", "-3y=-2x+6 → y=(2/3)x-2 → (0, -2) → (0, -2), (3, 0)"],
  ["graph y<-x+2", "y=-x+2 → (0, 2) → (0, 2), (1, 1) → (0, 0)"],
  ["vertex of y=x^2-4x+1", "x=(-(-4))/(2(1)) → x=2 → y=2^2-4(2)+1 → (2, -3)"],
  ["vertex of y=-2(x+3)^2-1", "h=-3, k=-1 → (-3, -1)"],
  ["vertex of y=2|x-1|-3", "x-1=0 → x=1 → y=2|1-1|-3 → (1, -3)"],
  ["axis of symmetry of y=3x^2+5x", "x=(-5)/(2(3)) → x=-5/6"],
  ["y=-2x^2+8x-3 in vertex form", "y=-2(x^2-4x)-3 → y=-2(x^2-4x+4)-3+8 → y=-2(x-2)^2+5"],
  ["discriminant of 2x^2=3x-5", "2x^2-3x+5=0 → D=(-3)^2-4(2)(5) → D=9-40 → D=-31"],
  ["zeros of f(x)=(x-3)(x+2)", "(x-3)(x+2)=0 → x-3=0 or x+2=0 → x=3 or x=-2"],
])("shows each step of %s", (text, expected) => {
  expect(formatSolution(text)).toBe(expected);
});

test.each([
  ["2x+3y=6", "(3, 0), (0, 2)"],
  ["y=3", "(0, 3)"],
  ["y=2x", "(0, 0)"],
  ["y=x^2-4", "(2, 0), (-2, 0), (0, -4)"],
  ["y=x^2+4", "(0, 4)"],
])("lists each intercept of %s once", (equation, expected) => {
  expect(formatAnswer(`intercepts of ${equation}`)).toBe(expected);
});

test.each([
  ["x^2=4", "2"],
  ["x^2+4x+4=0", "1"],
  ["x^2+1=0", "0"],
  ["2x+1=2x+3", "0"],
  ["2(x+1)=2x+2", "infinitely many solutions"],
])("counts the solutions of %s", (equation, expected) => {
  expect(formatAnswer(`How many solutions does ${equation} have?`)).toBe(expected);
});

test.each(["vertex of y=2x+1", "discriminant of 2x+1=0", "graph y=x^3", "intercepts of y=0"])(
  "declines %s",
  (text) => {
    expect(trySolveText(text)).toMatchObject({ ok: false, fault: "unsupported" });
  },
);
