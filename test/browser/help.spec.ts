import { answerQuestion, getButton, getText, openDrill } from "./support/app";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ page }) => openDrill(page));

test("a hint states its cost and halves the credit", async ({ page }) => {
  await getButton(page, "Hint ½ credit").click();
  await expect(getText(page, /^Hint 1\./)).toBeVisible();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 15")).toBeVisible();
});

test("a question has at most two hints", async ({ page }) => {
  await getButton(page, /^Hint/).click();
  await getButton(page, "Next hint No cost").click();
  await expect(getText(page, /^Hint 2\./)).toBeVisible();
  await expect(getButton(page, /^Hint/)).toBeDisabled();
});

test("Show steps states its cost and leaves a quarter of the credit", async ({ page }) => {
  await getButton(page, "Show steps ¼ credit").click();
  await expect(getText(page, "Worked steps")).toBeVisible();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 8")).toBeVisible();
});

test("a reload does not refund help", async ({ page }) => {
  await getButton(page, /^Show steps/).click();
  await expect(getText(page, "Worked steps")).toBeVisible();
  await page.reload();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 8")).toBeVisible();
});

test("the formula sheet takes the focus and returns it on Escape", async ({ page }) => {
  await getButton(page, "Formula sheet").click();
  const sheet = page.getByRole("dialog", { name: "Formula sheet" });
  await expect(sheet.getByRole("button", { name: "Close" })).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Formula sheet")).toBeFocused();
});

test("Ask tutor while offline shows a notice and costs no credit", async ({ page, context }) => {
  await expect(getButton(page, "Submit")).toBeVisible();
  await context.setOffline(true);
  await expect(getText(page, /^No connection/)).toBeVisible();
  await getButton(page, /^Ask tutor/).click();
  await expect(getText(page, "The tutor needs a connection")).toBeVisible();
  await answerQuestion(page);
  await expect(getText(page, "Mastery 0 → 30")).toBeVisible();
});
