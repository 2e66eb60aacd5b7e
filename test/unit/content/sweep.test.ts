import { makeQuestion, questionById, templatesOf } from "../../../src/content/catalog";
import { SKILL_IDS } from "../../../src/domain/models/course";
import { hintShowsAnswer, questionFaults } from "./support/question-faults";

const SEEDS = Number(process.env.SWEEP_SEEDS ?? 40);

const varies = (questions, part) => new Set(questions.map((q) => JSON.stringify(part(q)))).size > 1;

test.each(SKILL_IDS.flatMap((skillId) => templatesOf(skillId).map(({ id }) => id)))("%s", (id) => {
  const questions = Array.from({ length: SEEDS }, (_, seed) => makeQuestion(id, seed));
  for (const question of questions) {
    const faults = questionFaults(question);
    const { stem, answer, choices } = question;
    const report = `${question.id}: ${faults.join("; ")}\n${stem}\n${choices ?? ""}\nKey: ${answer}`;
    expect(faults.length > 0 ? report : undefined).toBeUndefined();
  }

  // A hint's number can equal the answer by chance, as in x + 3 = 6, but not as a habit.
  expect(questions.filter(hintShowsAnswer).length).toBeLessThan(SEEDS / 2);
  expect(varies(questions, ({ hints }) => hints)).toBe(true);
  expect(varies(questions, ({ answer, choices }) => choices?.indexOf(answer) ?? answer)).toBe(true);
  expect(questionById(questions[1].id)).toEqual(questions[1]);
});
