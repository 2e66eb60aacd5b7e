import { attempt, attempts, placed } from "../../../test/support/learning";
import { foldAttempts } from "./fold";
import { answersToMaster, gradeSkill, nextMastery } from "./mastery";
import { untouchedSkills } from "./skills";

const RIGHT = { correct: true, hintsUsed: 0, usedSteps: false };
const HINT = { ...RIGHT, hintsUsed: 1 };
const STEPS = { ...RIGHT, usedSteps: true };
const WRONG = { ...RIGHT, correct: false };

const skill = (fields) => ({ ...untouchedSkills()["number-operations"], ...fields });
const skillAfter = (history) => foldAttempts(history).skills["number-operations"];

test.each([
  [0, RIGHT, 30],
  [0, HINT, 15],
  [0, { ...RIGHT, hintsUsed: 2 }, 15],
  [0, STEPS, 8],
  [0, { ...STEPS, hintsUsed: 2 }, 8],
  [0, WRONG, 0],
  [50, { ...WRONG, hintsUsed: 1, usedSteps: true }, 35],
  [85, WRONG, 60],
  [45, WRONG, 32],
  [80, RIGHT, 86],
  [99, RIGHT, 99],
  [100, RIGHT, 100],
])("mastery %i after %j is %i", (old, answer, expected) => {
  expect(nextMastery(old, answer)).toBe(expected);
});

test.each([
  ["learning", 71, 7, RIGHT, 80, "mastered"],
  ["learning", 70, 7, RIGHT, 79, "learning"],
  ["learning", 90, 6, RIGHT, 93, "learning"],
  ["mastered", 93, 9, WRONG, 65, "mastered"],
  ["mastered", 92, 9, WRONG, 64, "learning"],
  ["learning", 64, 9, RIGHT, 75, "learning"],
  ["placed", 80, 0, HINT, 71, "placed"],
  ["placed", 80, 0, WRONG, 56, "learning"],
  ["placed", 90, 7, RIGHT, 93, "mastered"],
  ["locked", 0, 0, RIGHT, 30, "learning"],
])("%s at %i with %i attempts, then %j: %i, %s", (before, old, tries, answer, mastery, state) => {
  const graded = gradeSkill(
    skill({ state: before, mastery: old, attempts: tries }),
    attempt(answer),
  );
  expect(graded).toMatchObject({ mastery, state, attempts: tries + 1 });
});

test("placement sets 80, and only for a right answer", () => {
  const ids = ["number-operations"];
  expect(skillAfter([placed(ids)])).toMatchObject({ state: "placed", mastery: 80, attempts: 0 });
  expect(skillAfter([placed(ids, WRONG)])).toMatchObject({ state: "new", mastery: 0 });
});

test("a retaken placement never lowers progress", () => {
  const ids = ["number-operations"];
  expect(skillAfter([...attempts(8), placed(ids)])).toMatchObject({
    state: "mastered",
    mastery: 94,
  });
  expect(skillAfter([...attempts(6), placed(ids)])).toMatchObject({ state: "placed", mastery: 88 });
  expect(skillAfter([placed(ids), placed(ids, WRONG)])).toMatchObject({
    state: "placed",
    mastery: 80,
  });
});

test("a lesson's check finishes the lesson, right or wrong, and is not graded", () => {
  expect(skillAfter([attempt({ mode: "lessonCheck", ...WRONG })])).toMatchObject({
    lessonDone: true,
    mastery: 0,
    attempts: 0,
  });
});

test("the answers to mastery are exactly as many as it takes", () => {
  for (let mastery = 0; mastery < 100; mastery++) {
    for (const tries of [0, 5, 7, 20]) {
      const start = skill({ state: "learning", mastery, attempts: tries });
      let taken = 0;
      for (let now = start; now.state !== "mastered"; taken++) now = gradeSkill(now, attempt());
      expect(answersToMaster(start)).toBe(taken);
    }
  }
});
