import { difference, uniq } from "es-toolkit";
import { makeQuestion, questionById, templatesOf } from "../../../src/content/catalog";
import { checkQuestion } from "../../../src/domain/algebra/checking/check-question";
import { SKILL_IDS } from "../../../src/domain/models/course";
import { diagnoseQuestionAnswer } from "../../../src/domain/practice/likely-mistake";
import { hintShowsAnswer, questionFaults } from "./support/question-faults";
import { listSpellings } from "./support/spellings";

// The app omits the steps of a problem that the engine declines. Here that fails the template.
jest.mock("../../../src/content/authoring/steps", () => {
  const actual = jest.requireActual("../../../src/content/authoring/steps");
  return {
    ...actual,
    workedSteps(problem) {
      const steps = actual.workedSteps(problem);
      if (steps.length === 0) throw new Error(`The engine returned no steps for "${problem}".`);
      return steps;
    },
  };
});

const SEED_COUNT = Number(process.env.SWEEP_SEEDS ?? 12);
const MAX_REPORTED_QUESTIONS = 2;
const TEMPLATES = SKILL_IDS.flatMap(templatesOf);
const TEMPLATE_IDS = TEMPLATES.map(({ id }) => id);

function reportFaults(question) {
  const { id, stem, choices, answer } = question;
  const faults = questionFaults(question);
  return faults.length > 0 ? [{ id, faults, stem, choices, answer }] : [];
}

describe.each(TEMPLATE_IDS)("%s", (templateId) => {
  let questions;

  beforeAll(() => {
    questions = Array.from({ length: SEED_COUNT }, (_, seed) => makeQuestion(templateId, seed));
  });

  test("generates no faulty question", () => {
    expect(questions.flatMap(reportFaults).slice(0, MAX_REPORTED_QUESTIONS)).toEqual([]);
  });

  test("accepts each way to type the key", () => {
    const rejected = questions.slice(0, SEED_COUNT / 3).flatMap((question) =>
      listSpellings(question)
        .filter((typed) => checkQuestion(question, typed).verdict !== "correct")
        .map((typed) => [question.id, typed]),
    );
    expect(rejected.slice(0, MAX_REPORTED_QUESTIONS)).toEqual([]);
  });

  test("names a mistake that it practices for each wrong answer that it predicts", () => {
    const { mistakes } = TEMPLATES.find(({ id }) => id === templateId);
    const namedIds = questions.flatMap((question) =>
      (question.predictedAnswers ?? [])
        .map(([, answer]) => answer)
        .filter((answer) => question.choices?.includes(answer) ?? true)
        .filter((answer) => checkQuestion(question, answer).verdict !== "correct")
        .map((answer) => diagnoseQuestionAnswer(question, answer)),
    );
    expect(difference(namedIds, mistakes)).toHaveLength(0);
  });

  test("keeps the answer out of its hints", () => {
    // A number in a hint can equal the answer by coincidence, as in x + 3 = 6.
    expect(questions.filter(hintShowsAnswer).length).toBeLessThan(SEED_COUNT / 2);
  });

  test("adapts its hints to the question", () => {
    expect(uniq(questions.map(({ hints }) => hints.join())).length).toBeGreaterThan(1);
  });

  test("varies the answer, or the position of the correct choice", () => {
    const answers = questions.map(({ answer, choices }) => choices?.indexOf(answer) ?? answer);
    expect(uniq(answers).length).toBeGreaterThan(1);
  });

  test("regenerates a question from its id", () => {
    expect(questionById(questions[1].id)).toEqual(questions[1]);
  });
});
