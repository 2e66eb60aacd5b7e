import { auditAndPress, auditScreen } from "../support/accessibility";
import { answerQuestion, getButton, getText } from "../support/app";
import { test } from "../support/fixtures";
import { findQuestion, openQuestion } from "../support/questions";

test("a drill's hint, feedback and summary have no violations", async ({ page }) => {
  await page.goto("/practice/drill?skillId=slope&count=1");
  await getButton(page, /^Hint/).click();
  await auditScreen(getText(page, /^Hint 1\./));
  await answerQuestion(page, { correct: false });
  await auditAndPress(page, "Next");
  await auditScreen(getButton(page, "Done"));
});

test("a multiple-choice question has no violations", async ({ page }) => {
  await openQuestion(
    page,
    findQuestion("real-numbers", ({ kind }) => kind === "choice"),
  );
  await answerQuestion(page, { correct: false });
  await auditScreen(page.getByRole("radiogroup"));
});

test("the formula sheet and Work it out have no violations", async ({ page }) => {
  await openQuestion(
    page,
    findQuestion("two-step-equations", ({ problem }) => problem !== undefined),
  );
  await getButton(page, "Formula sheet").click();
  await auditAndPress(page, "Close");
  await getButton(page, /^Work it out/).click();
  await auditAndPress(page, "Close");
});

test("a timed round has no violations", async ({ page }) => {
  await page.goto("/practice/timed?skillId=number-operations");
  await auditAndPress(page, "Start the clock");
  await auditScreen(page.getByRole("timer"));
});

test("an empty review has no violations", async ({ page }) => {
  await page.goto("/practice/review");
  await auditScreen(getText(page, "Nothing to review today"));
});

test("the Premium sheet and the screen under it have no violations", async ({ page }) => {
  await page.goto("/practice/exam");
  await auditAndPress(page, "Close");
  await auditScreen(getText(page, "Want to keep going?"));
});

test("Check my work has no violations", async ({ page }) => {
  await page.goto("/check-work");
  await page.getByRole("textbox").fill("3(x-2)+4=16\n3(x-2)=12\n3x-2=12\n3x=14");
  await auditAndPress(page, "Start checking");
  await auditScreen(getText(page, "Distributing to one term"));
  await getButton(page, "New problem").click();
  await auditScreen(page.getByRole("dialog"));
});
