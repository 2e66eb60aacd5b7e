import { fakeQuestions } from "../../../test/support/learning";
import { SKILL_IDS } from "../models/course";
import { nextPlacementQuestion, placementResult } from "./placement";

const resultsOf = (marks) => [...marks].map((mark) => mark === "y");
const next = (marks, seed = 1) => nextPlacementQuestion(resultsOf(marks), seed, fakeQuestions());

test.each([
  ["", 2],
  ["y", 3],
  ["yn", 2],
  ["nny", 3],
  ["nnynn", 2],
])("after %j comes a typed question of difficulty %i from the next group", (marks, difficulty) => {
  const { question, skillIds } = next(marks);
  expect(question).toMatchObject({ difficulty, kind: "numeric", placement: true });
  expect(skillIds).toContain(question.skillId);
});

test.each(["nnn", "yynnn", "y".repeat(14)])("the test ends after %s", (marks) => {
  expect(next(marks)).toBeUndefined();
});

test("a resumed test asks the same question, and a retaken one another", () => {
  expect(next("yn", 7)).toEqual(next("yn", 7));
  expect(next("yn", 7)).not.toEqual(next("yn", 99));
});

test.each([
  ["nnn", 1, []],
  ["yynnn", 2, SKILL_IDS.slice(0, 3)],
  ["ynynnn", 1, [...SKILL_IDS.slice(0, 2), ...SKILL_IDS.slice(3, 6)]],
  ["y".repeat(14), 7, SKILL_IDS],
])("%s starts at chapter %i", (marks, startChapter, placedSkillIds) => {
  expect(placementResult(resultsOf(marks))).toEqual({ startChapter, placedSkillIds });
});
