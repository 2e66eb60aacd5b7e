import { getSkill } from "../../../src/content/catalog";
import {
  getAnswerField,
  getButton,
  getText,
  getVisibleQuestion,
  waitForQuestionHidden,
} from "../support/app";
import { expect, test } from "../support/fixtures";
import { getMessageField, waitForReplies } from "../support/tutor";

const MAX_TAB_PRESSES = 80;
const SKIPS_TO_END_PLACEMENT = 3;

async function tabTo(target) {
  await expect(target).toBeVisible();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press("Tab");
  }
  await expect(target).toBeFocused();
}

async function pressButton(page, name) {
  await tabTo(getButton(page, name));
  await page.keyboard.press("Enter");
}

async function submitCorrectAnswer(page) {
  const question = await getVisibleQuestion(page);
  if (question.choices) {
    await tabTo(page.getByRole("radio").nth(question.choices.indexOf(question.answer)));
    await page.keyboard.press("Space");
  } else {
    await tabTo(getAnswerField(page));
    await page.keyboard.type(question.answer);
  }
  await pressButton(page, "Submit");
  return question;
}

test("placement, a lesson, a drill and the tutor work by keyboard alone", async ({ page }) => {
  await test.step("placement", async () => {
    await page.goto("/");
    await pressButton(page, "Take placement test");
    for (let count = 0; count < SKIPS_TO_END_PLACEMENT; count++) {
      const question = await getVisibleQuestion(page);
      await pressButton(page, "Skip");
      await waitForQuestionHidden(page, question);
    }
    await pressButton(page, "Start learning");
  });

  await test.step("lesson", async () => {
    await pressButton(page, /Continue/);
    for (const { steps } of getSkill("number-operations").lessonCards.slice(0, -1)) {
      for (let index = 0; index < steps.length; index++) await pressButton(page, /^Show .* step$/);
      await pressButton(page, "Next");
    }
    await submitCorrectAnswer(page);
    await pressButton(page, "Start drill");
  });

  await test.step("drill", async () => {
    await expect(getText(page, "Question 1 of 8")).toBeVisible();
    await submitCorrectAnswer(page);
    await expect(getText(page, "Mastery 0 → 30")).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("tutor", async () => {
    await pressButton(page, /^Homework help/);
    await tabTo(getMessageField(page));
    await page.keyboard.type("Solve 3(x - 2) = 2x + 5");
    await pressButton(page, "Ask");
    await waitForReplies(page, 1);
    await pressButton(page, "Show all");
    await pressButton(page, "Answer");
    await expect(getAnswerField(page)).toBeFocused();
    await page.keyboard.type("11");
    await page.keyboard.press("Enter");
    await expect(getText(page, "That's right!")).toBeVisible();
  });
});
