import { getSkill } from "../../src/content/catalog";
import { SKILL_IDS } from "../../src/domain/models/course";
import { answerQuestion, answerQuestions, getButton, getText } from "./support/app";
import { expect, test } from "./support/fixtures";

const DRILL_QUESTION_COUNT = 3;

async function readCard(page, { title, steps }) {
  await expect(page.getByRole("heading", { name: title, level: 2, exact: true })).toBeVisible();
  for (let index = 0; index < steps.length; index++) {
    await getButton(page, /^Show (first|next) step$/).click();
  }
  await getButton(page, "Next").click();
}

for (const skillId of SKILL_IDS) {
  test(`${skillId}: the lesson leads to a drill that the keypad can answer`, async ({ page }) => {
    await page.goto(`/lesson/${skillId}`);
    for (const card of getSkill(skillId).lessonCards.slice(0, -1)) await readCard(page, card);
    await answerQuestion(page, { useKeypad: true });

    await getButton(page, "Start drill").click();
    await expect(getText(page, "Drill · 20 left today")).toBeVisible();
    await answerQuestions(page, DRILL_QUESTION_COUNT, { useKeypad: true });
    await expect(getText(page, `Question ${DRILL_QUESTION_COUNT + 1} of 8`)).toBeVisible();
  });
}
