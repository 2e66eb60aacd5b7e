import {
  getButton,
  getText,
  getVisibleQuestion,
  openTab,
  submitAnswer,
  waitForQuestionHidden,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { skipPlacementQuestions } from "./support/questions";

async function answerCorrectly(page, count) {
  for (let index = 0; index < count; index++) {
    await waitForQuestionHidden(page, await submitAnswer(page));
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Take placement test").click();
});

test("acceptance 2: all answers correct places every skill and continues in Chapter 7", async ({
  page,
}) => {
  await answerCorrectly(page, 14);
  await expect(getText(page, "Start at Chapter 7")).toBeVisible();
  await expect(getText(page, "Placed")).toHaveCount(23);
  await expect(getText(page, "Mastery 80")).toHaveCount(23);

  await getButton(page, "Start learning").click();
  await expect(getButton(page, /Continue/)).toHaveAccessibleName(/^Chapter 7/);
  await openTab(page, "Course");
  await expect(getButton(page, /^Linear word problems Placed Mastery 80/)).toBeVisible();
});

test("three consecutive skips end the test at the first unplaced chapter", async ({ page }) => {
  await answerCorrectly(page, 2);
  await skipPlacementQuestions(page, 3);
  await expect(getText(page, "Start at Chapter 2")).toBeVisible();
  await expect(getText(page, "Placed")).toHaveCount(3);
});

test("the test resumes at the same question after a relaunch", async ({ page }) => {
  await answerCorrectly(page, 2);
  const { id } = await getVisibleQuestion(page);

  await page.goto("/");
  await getButton(page, "Take placement test").click();
  await expect(getText(page, "Question 3")).toBeVisible();
  expect((await getVisibleQuestion(page)).id).toBe(id);
});
