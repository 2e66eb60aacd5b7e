import {
  answerQuestion,
  answerQuestions,
  getButton,
  getText,
  openTab,
  startCourse,
} from "./support/app";
import { getDateInDays } from "./support/dates";
import { moveDate } from "./support/dev-tools";
import { expect, test } from "./support/fixtures";
import { readLesson } from "./support/lessons";

const getPlan = (page) => page.getByRole("group", { name: "Today's plan" });
const getOpenItems = (page) => getPlan(page).getByRole("button");

async function submitExamForm(page, daysAhead) {
  await getButton(page, /^Plan for an exam/).click();
  await page.getByLabel("Exam date").fill(getDateInDays(daysAhead));
  await page.getByRole("checkbox", { name: "The whole course" }).click();
  await page.getByRole("checkbox", { name: "1. Foundations" }).click();
  await getButton(page, "Save plan").click();
}

/** Opens the plan's next item, which must be the lesson of `skillId`, and ends in its drill. */
async function completeLesson(page, skillId) {
  await getOpenItems(page).first().click();
  await readLesson(page, skillId);
  await answerQuestion(page);
  await getButton(page, "Start drill").click();
}

async function completeSet(page, correctCount, wrongCount = 0) {
  await answerQuestions(page, correctCount);
  await answerQuestions(page, wrongCount, { correct: false });
  await getButton(page, "Done").click();
}

async function completeNextItem(page, questionCount) {
  await getOpenItems(page).first().click();
  await completeSet(page, questionCount);
}

test("a student sets an exam 21 days away and follows the plan for three days", async ({
  page,
}) => {
  test.slow();
  await startCourse(page);
  await submitExamForm(page, 21);

  await test.step("day 1: two lessons with their drills", async () => {
    await expect(getButton(page, /^Exam in 21 days.*3 skills to master/)).toBeVisible();
    await completeLesson(page, "number-operations");
    await completeSet(page, 8);
    await expect(getText(page, "2 of 4 done")).toBeVisible();
    await completeLesson(page, "expressions");
    await completeSet(page, 7, 1);
    await expect(getText(page, "All done for today")).toBeVisible();
  });

  await test.step("day 2: the review, the weakest skill and the next lesson", async () => {
    await moveDate(page, 1);
    await expect(getButton(page, /^Exam in 20 days.*2 skills to master/)).toBeVisible();
    await expect(getOpenItems(page)).toHaveText([
      /Review · 1 question/,
      /expressions.*Strengthen · 4 questions/,
      /Square roots.*Lesson/,
      /Square roots.*Practice · 8 questions/,
      /Signed numbers.*Refresh · 4 questions/,
    ]);
    await completeNextItem(page, 1);
    await completeNextItem(page, 4);
    await completeLesson(page, "real-numbers");
    await completeSet(page, 8);
    await completeNextItem(page, 4);
    await expect(getText(page, "All done for today")).toBeVisible();
  });

  await test.step("day 3: a refresher for each mastered skill", async () => {
    await moveDate(page, 1);
    await expect(getButton(page, /^Exam in 19 days.*Every skill passed/)).toBeVisible();
    for (const openCount of [3, 2, 1]) {
      await expect(getOpenItems(page)).toHaveCount(openCount);
      await completeNextItem(page, 4);
    }
    await expect(getText(page, "All done for today")).toBeVisible();
    await expect(getText(page, "8 of 20 left")).toBeVisible();
  });
});

test("saving an exam limits readiness to its chapters", async ({ page }) => {
  await startCourse(page);
  await openTab(page, "Progress");
  await expect(getText(page, "23 skills below mastery")).toBeVisible();
  await submitExamForm(page, 21);
  await openTab(page, "Progress");
  await expect(getText(page, "3 skills below mastery")).toBeVisible();
});

test("Home warns when the exam is too close for its skills", async ({ page }) => {
  await startCourse(page);
  await submitExamForm(page, 2);
  await expect(getPlan(page)).toContainText("Time is short");
});

test("a past exam date is rejected", async ({ page }) => {
  await startCourse(page);
  await submitExamForm(page, -1);
  await expect(getText(page, /^That date has passed/).first()).toBeVisible();
});
