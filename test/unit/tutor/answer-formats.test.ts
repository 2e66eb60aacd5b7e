import { checkAnswer } from "../../../src/domain/algebra/checking/check-answer";
import { markupFaults } from "../../../src/domain/typeset/faults";
import { askInThread, getReply, listResultLines } from "./support";

const RESULTS = [
  ["Solve. Round to the nearest tenth. 7x = 30", "x=30/7≈4.3"],
  ["4x=-1 to the nearest tenth", "x=-1/4≈-0.3"],
  ["4x=10 (round to 1 decimal place)", "x=5/2=2.5"],
  ["100x=-1, nearest tenth", "x=-1/100≈0.0"],
  ["x^2=20 round to the nearest tenth", "x=2sqrt(5)≈4.5 or x=-2sqrt(5)≈-4.5"],
  ["Approximate √17 to two decimal places", "sqrt(17)≈4.12"],
  ["Round 3.456 to the nearest hundredth", "3.456≈3.46"],
  ["Solve 8x=3. Give your answer as a decimal.", "x=0.375"],
  ["Solve, and write the solution in interval notation. 4v ≥ 9v − 40", "(-∞, 8]"],
  ["Write -2 < x ≤ 5/2 in interval notation", "(-2, 5/2]"],
  ["|2x+3|>=3 interval notation", "(-∞, -3]∪[0, ∞)"],
  ["x+1>x in interval notation", "(-∞, ∞)"],
  ["graph x≤-2 on a number line", "Shade left from a closed circle at -2."],
  ["graph 1<x<=4", "Shade between an open circle at 1 and a closed circle at 4."],
];

describe.each(RESULTS)("%j", (text, expected) => {
  const reply = getReply(text);

  test(`ends in ${expected}`, () => {
    expect(listResultLines(reply.ending)).toEqual([expected]);
  });

  test("can be typeset", () => {
    const { steps, ending, choices = [] } = reply;
    expect([...steps, ...ending, ...choices].flatMap(markupFaults)).toEqual([]);
  });

  test("reads back from its description", () => {
    expect(getReply(reply.understood).ending).toEqual(reply.ending);
  });
});

test("the choices for an interval vary its endpoint and its direction", () => {
  expect(getReply("x+1>4 in interval notation").choices).toEqual([
    "$(-∞, 3)$",
    "$(-∞, 3]$",
    "$(3, ∞)$",
    "$[3, ∞)$",
  ]);
});

test.each(["±4.5", "4.47, -4.47", "±2√5"])("rounded roots accept %s", (typed) => {
  const { key } = getReply("x^2=20 to the nearest tenth");
  expect(checkAnswer(key, typed).verdict).toBe("correct");
});

test("a stated answer is graded although the check question has choices", () => {
  expect(getReply("x+1>4 in interval notation, I got x>3").opening).toContain("That is right");
});

test("a question about the rounding step is answered with the idea of rounding", () => {
  expect(getReply("7x=30 to the nearest tenth", "why step 3").steps[0]).toContain("halfway");
});

test("another method still ends with the rounding", () => {
  const { ending } = getReply("x^2+4x-7=0 to the nearest tenth", "another method");
  expect(ending.at(-1)).toContain("≈1.3");
});

test.each([
  "3x>1 to the nearest tenth",
  "2x=8 in interval notation",
  "factor x^2-4 to the nearest tenth",
  "7x=30, round up to the nearest whole number",
  "Round to the nearest tenth, then add: 1.26+2.38",
  "estimate 3.6*4.6 by rounding to the nearest whole number",
  "write 1/3 as a decimal",
])("declines %j", (text) => {
  expect(askInThread(text).refusal.reason).toBe("declined");
});
