import { answerQuestion, getButton, getText, goBack, openTab, startCourse } from "./support/app";
import { setSubscription, signInSeeded } from "./support/dev-tools";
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

test("Premium's readiness detail and weekly report open offline", async ({ page, context }) => {
  await startCourse(page);
  await signInSeeded(page);
  await setSubscription(page, "Active");
  await openTab(page, "Course");
  await expect(getButton(page, /Foundations/)).toBeVisible();
  await context.setOffline(true);

  await openTab(page, "Progress");
  await expect(getText(page, /^Accuracy \d+%/).first()).toBeVisible();
  await getButton(page, /^Last week/).click();

  await expect(page.getByRole("table", { name: "Results by skill" })).toBeVisible();
});
