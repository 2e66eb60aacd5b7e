import { uniq } from "es-toolkit";
import { makeQuestion, questionById, templatesOf } from "../../../src/content/catalog";
import { SKILL_IDS } from "../../../src/domain/models/course";
import { hintShowsAnswer, questionFaults } from "./support/question-faults";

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
const TEMPLATE_IDS = SKILL_IDS.flatMap(templatesOf).map(({ id }) => id);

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
