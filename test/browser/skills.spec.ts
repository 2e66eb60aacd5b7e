import { SKILL_IDS } from "../../src/domain/models/course";
import { answerQuestion, answerQuestions, getButton, getText } from "./support/app";
import { expect, test } from "./support/fixtures";
import { readLesson } from "./support/lessons";

const DRILL_QUESTION_COUNT = 3;

for (const skillId of SKILL_IDS) {
  test(`${skillId}: the lesson leads to a drill that the keypad can answer`, async ({ page }) => {
    await page.goto(`/lesson/${skillId}`);
    await readLesson(page, skillId);
    await answerQuestion(page, { useKeypad: true });

    await getButton(page, "Start drill").click();
    await expect(getText(page, "Drill · 20 left today")).toBeVisible();
    await answerQuestions(page, DRILL_QUESTION_COUNT, { useKeypad: true });
    await expect(getText(page, `Question ${DRILL_QUESTION_COUNT + 1} of 8`)).toBeVisible();
  });
}
