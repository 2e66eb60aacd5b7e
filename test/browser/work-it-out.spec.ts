import { answerQuestion, getAnswerField, getButton, getText } from "./support/app";
import { expect, test } from "./support/fixtures";
import { findQuestion, openQuestion } from "./support/questions";

const EQUATION = /x ?\+ ?(\d+) ?= ?(\d+)$/;
const QUESTION = findQuestion("two-step-equations", ({ problem = "", answer, figure }) => {
  const [, addend, sum] = EQUATION.exec(problem) ?? [];
  return !figure && answer === String(sum - addend);
});
const [, ADDEND, SUM] = EQUATION.exec(QUESTION.problem).map(Number);

const getLineField = (page) =>
  page.getByRole("dialog", { name: "Work it out" }).getByRole("textbox");

async function typeLine(page, line) {
  await openQuestion(page, QUESTION);
  await getButton(page, /^Work it out/).click();
  await getLineField(page).fill(line);
}

async function checkLine(page, line) {
  await typeLine(page, line);
  await getLineField(page).press("Enter");
}

test("a half-typed line survives closing the sheet", async ({ page }) => {
  await typeLine(page, "x=");
  await getButton(page, "Close").click();
  await getButton(page, /^Work it out/).click();
  await expect(getLineField(page)).toHaveValue("x=");
});

test("correct lines cost no credit", async ({ page }) => {
  await checkLine(page, `x=${SUM - ADDEND}`);
  await getButton(page, "Enter my answer").click();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 30")).toBeVisible();
});

test("a wrong line counts as a hint", async ({ page }) => {
  await checkLine(page, `x=${SUM + ADDEND}`);
  await getButton(page, "Close").click();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 15")).toBeVisible();
});

test("seeing a story's equation counts as a hint", async ({ page }) => {
  await openQuestion(
    page,
    findQuestion("two-step-equations", ({ template }) => template.endsWith("bill-story")),
  );
  await getButton(page, "Work it out ½ credit").click();
  await getButton(page, "Close").click();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 15")).toBeVisible();
});

test("feedback on a wrong answer names the likely mistake", async ({ page }) => {
  await openQuestion(page, QUESTION);
  await getAnswerField(page).fill(String(SUM + ADDEND));
  await getButton(page, "Submit").click();
  await expect(getText(page, "Likely mistake")).toBeVisible();
});
