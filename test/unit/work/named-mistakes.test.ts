import { MISTAKES } from "../../../src/domain/algebra/mistakes/catalog";
import { READING_MISTAKES } from "../../../src/domain/algebra/mistakes/entries/reading";
import { checkWork } from "../../../src/domain/algebra/work/check-work";
import { diagnoseAnswer } from "../../../src/domain/algebra/work/diagnose-answer";
import { readCases } from "../cases/read-cases";
import { MISTAKE_EXAMPLES } from "./mistake-examples";

function findFirstMistake(lines) {
  const { firstWrongIndex, lines: checked } = checkWork(lines);
  return { index: firstWrongIndex ?? null, id: checked[firstWrongIndex]?.mistakeId ?? null };
}

test("every mistake that has a rule has an example", () => {
  const ids = Object.keys(MISTAKES).filter((id) => !(id in READING_MISTAKES));
  expect(Object.keys(MISTAKE_EXAMPLES).sort()).toEqual(ids.sort());
});

test.each(
  Object.entries(MISTAKE_EXAMPLES).flatMap(([id, examples]) => examples.map((work) => [id, work])),
)("names %s in %s", (id, work) => {
  const lines = work.split(" | ");
  expect(findFirstMistake(lines)).toEqual({ index: lines.length - 1, id });
});

test.each(readCases("work"))("$id: $lines", ({ lines, firstWrong, misconception }) => {
  expect(findFirstMistake(lines)).toEqual({ index: firstWrong, id: misconception });
});

test.each([
  "2x+7=19 | 2x=11",
  "3(x+4) | 3x+13",
  "x^2+7x+12 | (x+2)(x+6)",
  "2x+3=7 | 0=0",
  "2x+3=7 | no solution",
  "x^2=9 | x=3 | x=4",
  "3x=7 | x=2.3",
  "0.123^2 | 0.015128",
  "3x<=21 and x+1<0 | x<=8 and x<-1",
  "2x=8 | x=8/2=5",
  "|x+1|=3 | x=-1",
  "x+y=7, x-y=3 | 2x=10 | x=5 | y=3",
  "x+y=7, x-y=3 | 0=0",
  "Is x=3 a solution of 2x+1=8? | 7=8 | yes",
  "Find the 20th term of 3, 7, 11 | d=4 | a_20=3+4(20)",
  "Graph y=2x+1 | (0, 1) | (1, 4)",
  "Factor x^2+5x+6 | prime",
  "Graph y=2x+3 | x=1 | y=9",
  "Graph y=2x+3 | x=1, y=9",
  "Graph y=2x+3 | y=2(1)+3 | y=17",
  "Graph y=2x+3 | y-intercept = 5",
  "Graph y=3 | y=4",
  "4x+5x=0 | 7x=0",
  "2(x+3)=2x+9 | 2x+5=2x+9",
  "3x+4=3x+9 | 4=8",
  "x^2+2x+5=0 | (x+1)^2=-7",
  "|x|+5=2 | |x|=-4",
])("flags the last line of %s without naming a cause", (work) => {
  const lines = work.split(" | ");
  const { status, mistakeId } = checkWork(lines).lines.at(-1);
  expect({ status, mistakeId }).toEqual({ status: "wrong", mistakeId: undefined });
});

test.each([
  ["Solve: 3(x-2)=12", "14/3", "distribute-first-term-only"],
  ["Solve: 2x+7=19", "13", "move-term-keep-sign"],
  ["Solve: 6x+3=3x-12", "-3", "move-term-keep-sign"],
  ["Solve: 5-3x=17", "4", "drop-negative-coefficient"],
  ["Solve: 4-2x>10", "x>-3", "no-flip-on-negative"],
  ["Solve: x^2-x-12=0", "-4, 3", "root-sign-copied"],
  ["Solve: 2x^2=50", "5", "negative-root-lost"],
  ["Simplify: 7x-3(2x+5)", "x+15", "negative-factor-sign-lost"],
  ["Solve: 3x+y=11, x+y=5", "(8, -3)", "combine-equations-unevenly"],
  ["Solve for y: 2x+y=5", "2x+5", "move-term-keep-sign"],
  ["y=x-3, y=4x-18", "(6, 2)", undefined],
  ["Solve: 2x+7=19", "987", undefined],
  ["Solve: 2x+7=19", "6", undefined],
])("diagnoses the final answer to %s, %s, as %s", (problem, answer, expected) => {
  expect(diagnoseAnswer(problem, answer)).toBe(expected);
});
