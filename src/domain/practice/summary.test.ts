import { fakeQuestions } from "../../../test/support/learning";
import { listAnswers, summarizeBySkill } from "./summary";

const createItem = (questionId, correct, masteryBefore) => ({
  questionId,
  result: { answer: "1", correct, masteryBefore, masteredBefore: false },
});

const answers = listAnswers(
  [
    createItem("slope.1a:1", true, 10),
    createItem("expressions.1a:2", false, 50),
    createItem("slope.1a:3", false, 37),
    { questionId: "factoring.1a:4" },
  ],
  fakeQuestions(),
);

test("listAnswers omits an ungraded item", () => {
  expect(answers.map(({ question }) => question.skillId)).toEqual([
    "slope",
    "expressions",
    "slope",
  ]);
});

test("summarizeBySkill counts each skill's answers, in course order", () => {
  expect(summarizeBySkill(answers)).toMatchObject([
    { skillId: "expressions", questionCount: 1, correctCount: 0 },
    { skillId: "slope", questionCount: 2, correctCount: 1 },
  ]);
});

test("summarizeBySkill takes masteryBefore from each skill's first answer", () => {
  expect(summarizeBySkill(answers).map(({ masteryBefore }) => masteryBefore)).toEqual([50, 10]);
});
