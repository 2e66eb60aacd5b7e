import { auditAndPress, auditScreen } from "../support/accessibility";
import { answerQuestion, getButton, getText, openTab, startCourse } from "../support/app";
import { test } from "../support/fixtures";
import { openPlayground, readLesson } from "../support/lessons";
import { skipPlacementQuestions } from "../support/questions";

test("Welcome, placement and Home have no violations", async ({ page }) => {
  await page.goto("/");
  await auditAndPress(page, "Take placement test");
  await auditScreen(getButton(page, "Skip"));
  await skipPlacementQuestions(page, 3);
  await auditAndPress(page, "Start learning");
  await auditScreen(getButton(page, /Continue/));
});

test("Course, search and a locked skill have no violations", async ({ page }) => {
  await startCourse(page);
  await openTab(page, "Course");
  await auditScreen(getButton(page, /^Signed numbers/));
  await page.getByRole("textbox", { name: "Search the course" }).fill("FOIL");
  await auditAndPress(page, /^Polynomial operations/);
  await auditScreen(getButton(page, "Start anyway"));
});

test("a lesson and its check question have no violations", async ({ page }) => {
  await page.goto("/lesson/number-operations");
  await auditScreen(getText(page, /^Lesson · 1 of/));
  await readLesson(page, "number-operations");
  await answerQuestion(page);
  await auditScreen(getButton(page, "Start drill"));
});

for (const skillId of ["two-step-equations", "graphing-lines"]) {
  test(`the ${skillId} playground has no violations`, async ({ page }) => {
    await openPlayground(page, skillId);
    await auditScreen(getText(page, "Play with it"));
  });
}
