import { answerQuestion, getAnswerField, getButton, getText, openKeypad } from "./support/app";
import { expect, test } from "./support/fixtures";
import { findQuestion, openQuestion } from "./support/questions";

const NUMERIC_QUESTION = findQuestion("number-operations", ({ kind }) => kind === "numeric");
const CHOICE_QUESTION = findQuestion("real-numbers", ({ kind }) => kind === "choice");

test("acceptance 8: 0.5 is correct where the answer is 1/2", async ({ page }) => {
  await openQuestion(
    page,
    findQuestion("slope", ({ answer }) => answer === "1/2"),
  );
  await getAnswerField(page).fill("0.5");
  await getButton(page, "Submit").click();
  await expect(getText(page, "Correct")).toBeVisible();
});

for (const [name, input, message] of [
  ["an empty answer", "", /Nothing has been entered/],
  ["an unreadable answer", "3+*", /missing after/],
  ["10,000 characters", "1".repeat(10_000), /too long/],
  ["500 nested brackets", `${"(".repeat(500)}1${")".repeat(500)}`, /too long/],
  ["9^9^9^9", "9^9^9^9", /too large/],
]) {
  test(`${name} gets a message, and is neither graded nor counted`, async ({ page }) => {
    await openQuestion(page, NUMERIC_QUESTION);
    await getAnswerField(page).fill(input);
    await getButton(page, "Submit").click();
    await expect(page.getByRole("alert")).toHaveText(message);

    await expect(getText(page, "Drill · 20 left today")).toBeVisible();
    await answerQuestion(page);
    await expect(getText(page, "Mastery 0 → 30")).toBeVisible();
  });
}

test("an unsubmitted answer survives a reload", async ({ page }) => {
  await openQuestion(page, NUMERIC_QUESTION);
  await getAnswerField(page).fill("-42");
  await page.reload();
  await expect(getAnswerField(page)).toHaveValue("-42");
});

test("a typed question can be answered by keyboard alone", async ({ page }) => {
  await openQuestion(page, NUMERIC_QUESTION);
  await expect(getAnswerField(page)).toBeFocused();
  await page.keyboard.type(NUMERIC_QUESTION.answer);
  await page.keyboard.press("Enter");
  await expect(getButton(page, "Next")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(getText(page, "Question 2 of 8")).toBeVisible();
});

test("a choice can be selected by keyboard alone", async ({ page }) => {
  await openQuestion(page, CHOICE_QUESTION);
  await expect(page.getByRole("radio").first()).toBeFocused();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Space");
  await expect(page.getByRole("radio").nth(1)).toBeChecked();
});

test("a graph on a small phone collapses the keypad until the field is tapped", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const hasGraph = ({ figure, choices }) => figure?.kind === "plane" && !choices;
  await openQuestion(page, findQuestion("slope", hasGraph));
  const keypad = page.getByRole("group", { name: "Keypad" });
  await expect(keypad).toBeHidden();
  await openKeypad(page);
  await expect(keypad).toBeVisible();
});
