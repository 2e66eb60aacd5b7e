import { answerQuestions, getButton, getText } from "./support/app";
import { setSubscription } from "./support/dev-tools";
import { expect, test } from "./support/fixtures";

for (const [set, sheetTitle, size] of [
  ["gap", "Targeted sets are in Premium", 12],
  ["exam", "Practice exams are in Premium", 30],
]) {
  test(`a link to the ${set} set is locked until the learner has Premium`, async ({ page }) => {
    await page.goto(`/practice/${set}`);
    await expect(page.getByRole("dialog", { name: sheetTitle })).toBeVisible();
    await getButton(page, "Close").click();

    await setSubscription(page, "Active");
    await answerQuestions(page, 1);
    await expect(getText(page, `Question 2 of ${size}`)).toBeVisible();
  });
}
