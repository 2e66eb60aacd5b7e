import { answerQuestion, getButton, getText, goBack, openTab, startCourse } from "./support/app";
import { expect, test } from "./support/fixtures";

test("Progress shows an answer recorded while the tab was hidden", async ({ page }) => {
  await startCourse(page);
  await openTab(page, "Progress");
  await expect(getText(page, "No practice yet this week")).toBeVisible();

  await getButton(page, "Start your next skill").click();
  await getButton(page, /^Drill/).click();
  await answerQuestion(page);
  await goBack(page);
  await goBack(page);

  await expect(getText(page, "1 answer")).toBeVisible();
  await expect(getText(page, "1 question, 100% correct")).toBeVisible();
});
