import { attempt, attempts, MONDAY } from "../../../test/support/learning";
import { foldAttempts } from "./fold";
import { timedBest } from "./scores";

const scoresAfter = (...sets) => foldAttempts(sets.flat()).scores;
const set = (right, wrong, fields) => [
  ...attempts(right, fields),
  ...attempts(wrong, { ...fields, correct: false }),
];
const round = (setId, right, timedSeconds = 60) =>
  set(right, 1, { mode: "timed", setId, timedSeconds });
const sitting = (setId, right, wrong, testKind = "chapter") =>
  set(right, wrong, { mode: "test", setId, testKind });

test("a personal best belongs to one skill and one length of round", () => {
  const scores = scoresAfter(round("a", 6), round("b", 4), round("c", 9, 120));
  expect(timedBest(scores, "number-operations", 60)).toBe(6);
  expect(timedBest(scores, "number-operations", 120)).toBe(9);
  expect(timedBest(scores, "slope", 60)).toBe(0);
});

test("rounds that overlap on two devices are scored apart", () => {
  const scores = scoresAfter(round("a", 2), round("b", 3), round("a", 2));
  expect(timedBest(scores, "number-operations", 60)).toBe(4);
});

test("a chapter keeps its latest and best finished tests", () => {
  const scores = scoresAfter(sitting("a", 9, 1), sitting("b", 7, 3), sitting("abandoned", 2, 0));
  expect(scores.chapterTests).toEqual({ 1: { day: MONDAY, questions: 10, latest: 7, best: 9 } });
});

test("a practice exam is no chapter's result", () => {
  const scores = scoresAfter(sitting("a", 24, 6, "exam"));
  expect(scores.practiceExam).toMatchObject({ questions: 30, latest: 24 });
  expect(scores.chapterTests).toEqual({});
});

test("the free sample is remembered by chapter", () => {
  const sample = () =>
    attempt({ mode: "test", testKind: "sample", skillId: "slope", correct: false });
  expect(scoresAfter([sample(), sample()]).samplesTaken).toEqual([4]);
});
