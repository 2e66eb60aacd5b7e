import { expect, type Page } from "@playwright/test";
import { getSkill } from "../../../src/content/catalog";
import type { LessonCard, SkillId } from "../../../src/domain/models/course";
import { getButton } from "./app";

const waitForCard = (page: Page, { title }: LessonCard) =>
  expect(page.getByRole("heading", { name: title, level: 2, exact: true })).toBeVisible();

async function readCards(page: Page, cards: readonly LessonCard[]) {
  for (const card of cards) {
    await waitForCard(page, card);
    for (let index = 0; index < card.steps.length; index++) {
      await getButton(page, /^Show (first|next) step$/).click();
    }
    await getButton(page, "Next").click();
  }
}

/** Starts on the lesson's first card, and ends on its check question. */
export const readLesson = (page: Page, skillId: SkillId) =>
  readCards(page, getSkill(skillId).lessonCards.slice(0, -1));

export async function openPlayground(page: Page, skillId: SkillId) {
  const { lessonCards } = getSkill(skillId);
  const cardIndex = lessonCards.findIndex(({ playground }) => playground);
  await page.goto(`/lesson/${skillId}`);
  await readCards(page, lessonCards.slice(0, cardIndex));
  await waitForCard(page, lessonCards[cardIndex]);
}
