import { expect, type Page } from "@playwright/test";
import { makeQuestion, templatesOf } from "../../../src/content/catalog";
import type { Question, SkillId } from "../../../src/domain/models/course";
import { getButton, getVisibleQuestion, openDrill, waitForQuestionHidden } from "./app";

const MAX_SEED = 500;

export function findQuestion(skillId: SkillId, predicate: (question: Question) => boolean) {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    const questions = templatesOf(skillId).map(({ id }) => makeQuestion(id, seed));
    const question = questions.find(predicate);
    if (question) return question;
  }
  throw new Error(`No question of skill ${skillId} matches the predicate up to seed ${MAX_SEED}.`);
}

export async function skipPlacementQuestions(page: Page, count: number) {
  for (let index = 0; index < count; index++) {
    const question = await getVisibleQuestion(page);
    await getButton(page, "Skip").click();
    await waitForQuestionHidden(page, question);
  }
}

/** Opens a drill at `question`, by replacing the random question's id in the stored session. */
export async function openQuestion(page: Page, question: Question) {
  await openDrill(page, question.skillId);
  const { id: randomId } = await getVisibleQuestion(page);
  await page.waitForFunction(
    ([oldId, newId]) => {
      const entry = Object.entries(localStorage).find(([, value]) => value.includes(oldId));
      if (entry) localStorage.setItem(entry[0], entry[1].replace(oldId, newId));
      return entry !== undefined;
    },
    [randomId, question.id],
  );
  await page.reload();
  await expect(page.getByTestId(`question:${question.id}`)).toBeVisible();
}
