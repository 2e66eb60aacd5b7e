import {
  answerQuestion,
  answerQuestions,
  getButton,
  getText,
  getVisibleQuestion,
  goBack,
  navigateToDrill,
  openDrill,
  openTab,
  startCourse,
} from "./support/app";
import { moveDate, setSubscription } from "./support/dev-tools";
import { expect, test } from "./support/fixtures";

async function openChapterTest(page) {
  await openTab(page, "Course");
  await getButton(page, /^Chapter 1 test/).click();
}

test.beforeEach(({ page }) => startCourse(page));

test("acceptance 3 and acceptance 4: 20 answers block drills until midnight", async ({ page }) => {
  const limitSheet = page.getByRole("dialog", { name: "Daily limit reached" });

  await test.step("the twentieth answer gets its feedback, then the sheet", async () => {
    await openDrill(page);
    await answerQuestions(page, 20);
    await expect(limitSheet).toBeVisible();
  });

  await test.step("acceptance 3: another drill shows the sheet, and Home shows 0 left", async () => {
    await openDrill(page, "expressions");
    await expect(limitSheet).toBeVisible();
    await getButton(page, "Come back tomorrow").click();
    await expect(getText(page, "0 of 20 left")).toBeVisible();
  });

  await test.step("acceptance 4: the next day has 20 left, and a drill opens", async () => {
    await moveDate(page, 1);
    await expect(getText(page, "20 of 20 left")).toBeVisible();
    await navigateToDrill(page);
    await expect(getText(page, "Drill · 20 left today")).toBeVisible();
    await expect(getButton(page, "Submit")).toBeVisible();
  });
});

test("acceptance 7: a missed question is due for review the next day", async ({ page }) => {
  await openDrill(page);
  const missed = await answerQuestion(page, { correct: false });
  await goBack(page);
  await expect(getText(page, "0 due")).toBeVisible();

  await moveDate(page, 1);
  await expect(getText(page, "1 due")).toBeVisible();
  await getButton(page, /^Smart Review/).click();
  expect((await getVisibleQuestion(page)).id).toBe(missed.id);
});

test("an empty review offers the next skill", async ({ page }) => {
  await getButton(page, /^Smart Review/).click();
  await expect(getText(page, "Nothing to review today")).toBeVisible();
  await getButton(page, /Continue/).click();
  await expect(getText(page, /^Lesson · 1 of/)).toBeVisible();
});

test("acceptance 9: a free chapter test has one question, then the Premium sheet", async ({
  page,
}) => {
  const premiumSheet = page.getByRole("dialog", { name: "The full test is in Premium" });
  await openChapterTest(page);
  await answerQuestions(page, 1);
  await expect(premiumSheet).toBeVisible();

  await getButton(page, "Not now").click();
  await openChapterTest(page);
  await expect(premiumSheet).toBeVisible();
});

test("a chapter test left with the browser's back button resumes", async ({ page }) => {
  await setSubscription(page, "Active");
  await openChapterTest(page);
  await answerQuestions(page, 2);
  await page.goBack();
  await expect(getText(page, "Your test is saved")).toBeVisible();

  await openChapterTest(page);
  await expect(getText(page, "Question 3 of 10")).toBeVisible();
});

test("eight correct answers master a skill, and the summary offers the next", async ({ page }) => {
  await navigateToDrill(page);
  await answerQuestions(page, 8);
  await expect(getText(page, "Skill mastered")).toBeVisible();
  await expect(getButton(page, /Continue/)).toHaveAccessibleName(/simplifying expressions/);
});
