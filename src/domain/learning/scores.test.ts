import { attempt, attempts, MONDAY } from "../../../test/support/learning";
import { foldAttempts } from "./fold";
import { timedBest } from "./scores";

const foldScores = (...sets) => foldAttempts(sets.flat()).scores;
const createSet = (correctCount, incorrectCount, fields) => [
  ...attempts(correctCount, fields),
  ...attempts(incorrectCount, { ...fields, correct: false }),
];
const createRound = (setId, correctCount, timedSeconds = 60) =>
  createSet(correctCount, 1, { mode: "timed", setId, timedSeconds });
const createTest = (setId, correctCount, incorrectCount, testKind = "chapter") =>
  createSet(correctCount, incorrectCount, { mode: "test", setId, testKind });

test("a personal best belongs to one skill and one length of round", () => {
  const scores = foldScores(createRound("a", 6), createRound("b", 4), createRound("c", 9, 120));
  expect(timedBest(scores, "number-operations", 60)).toBe(6);
  expect(timedBest(scores, "number-operations", 120)).toBe(9);
  expect(timedBest(scores, "slope", 60)).toBe(0);
});

test("rounds that overlap on two devices are scored apart", () => {
  const scores = foldScores(createRound("a", 2), createRound("b", 3), createRound("a", 2));
  expect(timedBest(scores, "number-operations", 60)).toBe(4);
});

test("a chapter keeps its latest and best finished tests", () => {
  const scores = foldScores(
    createTest("a", 9, 1),
    createTest("b", 7, 3),
    createTest("abandoned", 2, 0),
  );
  expect(scores.chapterTests).toEqual({ 1: { day: MONDAY, questions: 10, latest: 7, best: 9 } });
});

test("a practice exam is no chapter's result", () => {
  const scores = foldScores(createTest("a", 24, 6, "exam"));
  expect(scores.practiceExam).toMatchObject({ questions: 30, latest: 24 });
  expect(scores.chapterTests).toEqual({});
});

test("the free sample is remembered by chapter", () => {
  const sample = () =>
    attempt({ mode: "test", testKind: "sample", skillId: "slope", correct: false });
  expect(foldScores([sample(), sample()]).samplesTaken).toEqual([4]);
});

describe("a set that is resumed after many other sets", () => {
  const createOtherSets = () =>
    Array.from({ length: 20 }, (_, index) => [
      attempt({ skillId: "slope", mode: "timed", setId: `round-${index}`, timedSeconds: 60 }),
      attempt({ skillId: "slope", mode: "test", setId: `test-${index}`, testKind: "chapter" }),
    ]).flat();

  test("a chapter test gets its result", () => {
    const scores = foldScores(createTest("a", 5, 0), createOtherSets(), createTest("a", 4, 1));
    expect(scores.chapterTests[1]).toMatchObject({ questions: 10, latest: 9 });
  });

  test("a practice exam gets its result", () => {
    const scores = foldScores(
      createTest("a", 15, 0, "exam"),
      createOtherSets(),
      createTest("a", 10, 5, "exam"),
    );
    expect(scores.practiceExam).toMatchObject({ questions: 30, latest: 25 });
  });

  test("a timed round counts the answers from before its pause", () => {
    const scores = foldScores(createRound("a", 3), createOtherSets(), createRound("a", 4));
    expect(timedBest(scores, "number-operations", 60)).toBe(7);
  });
});
