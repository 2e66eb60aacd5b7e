import AxeBuilder from "@axe-core/playwright";
import { answerQuestion, getButton, goBack, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";
import { skipPlacementQuestions } from "./support/questions";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Waits for the button named `buttonName`, and then audits the screen that shows it. */
async function auditScreen(page, buttonName) {
  await expect(getButton(page, buttonName)).toBeVisible();
  const axe = new AxeBuilder({ page }).withTags(WCAG_TAGS).exclude("[aria-label='Dev tools']");
  expect((await axe.analyze()).violations).toEqual([]);
}

async function auditAndPress(page, buttonName) {
  await auditScreen(page, buttonName);
  await getButton(page, buttonName).click();
}

for (const colorScheme of ["light", "dark"]) {
  test(`the study screens have no WCAG violations in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto("/");
    await auditAndPress(page, "Take placement test");
    await auditScreen(page, "Skip");
    await skipPlacementQuestions(page, 3);
    await auditAndPress(page, "Start learning");
    await auditAndPress(page, /Continue/);
    await auditScreen(page, "Next");
    await goBack(page);
    await openTab(page, "Course");
    await auditAndPress(page, /^Signed numbers/);
    await auditScreen(page, /^Drill/);

    await page.goto("/practice/drill?skillId=slope&count=1");
    await getButton(page, /^Hint/).click();
    await auditScreen(page, "Submit");
    await answerQuestion(page, { correct: false });
    await auditAndPress(page, "Next");
    await auditScreen(page, "Done");
  });
}
