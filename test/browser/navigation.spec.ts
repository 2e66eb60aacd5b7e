import {
  answerQuestion,
  getButton,
  getText,
  goBack,
  navigateToDrill,
  openTab,
  startCourse,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test("the browser's back button retraces the screens", async ({ page }) => {
  await startCourse(page);
  await navigateToDrill(page);
  await expect(page).toHaveURL(/practice/);
  await page.goBack();
  await expect(getButton(page, /^Timed fluency/)).toBeVisible();
  await page.goBack();
  await expect(getText(page, "0 of 23 skills done")).toBeVisible();
});

test("the screens under a drill show its result on return", async ({ page }) => {
  await startCourse(page);
  await navigateToDrill(page);
  await answerQuestion(page);
  await goBack(page);
  await expect(getText(page, "1 of 1 right so far")).toBeVisible();
  await goBack(page);
  await expect(getText(page, "Mastery 30")).toBeVisible();
  await openTab(page, "Home");
  await expect(getText(page, "19 of 20 left")).toBeVisible();
});

test("a reload keeps the progress and the position in a drill", async ({ page }) => {
  await startCourse(page);
  await navigateToDrill(page);
  await answerQuestion(page);
  await page.reload();
  await expect(getText(page, "Question 2 of 8")).toBeVisible();
  await goBack(page);
  await expect(getText(page, "19 of 20 left")).toBeVisible();
});

test("a link to an unknown skill opens Home", async ({ page }) => {
  await startCourse(page);
  await page.goto("/skill/calculus");
  await expect(getButton(page, /Continue/)).toBeVisible();
});

test("a screen that fails to load shows a recovery screen that retries", async ({
  page,
  consoleFaults,
}) => {
  await page.route(/deferred-screens/, (route) => route.abort());
  await startCourse(page);
  await openTab(page, "Course");
  await expect(getText(page, "Something went wrong")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Try again").click();
  await expect(getText(page, "0 of 23 skills done")).toBeVisible();
  // React logs the error that the boundary caught.
  consoleFaults.length = 0;
});
