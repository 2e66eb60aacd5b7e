import { auditAndPress, auditScreen } from "../support/accessibility";
import { getButton, getText, openTab, startCourse } from "../support/app";
import { getDateInDays } from "../support/dates";
import { setSubscription, signInSeeded } from "../support/dev-tools";
import { test } from "../support/fixtures";

test.beforeEach(({ page }) => startCourse(page));

test("the free Progress tab, weekly report and paywall have no violations", async ({ page }) => {
  await openTab(page, "Progress");
  await auditAndPress(page, /^What a real exam adds/);
  await auditAndPress(page, "Close");
  await getButton(page, /^Last week/).click();
  await auditAndPress(page, "Unlock the full report");
  await auditScreen(getButton(page, /^Subscribe for/));
});

test("Premium's Progress tab, weekly report and membership have no violations", async ({
  page,
}) => {
  await signInSeeded(page);
  await setSubscription(page, "Active");
  await auditScreen(getText(page, "56-day streak"));
  await openTab(page, "Progress");
  const recentMiss = getButton(page, /Missed on/).first();
  await auditScreen(recentMiss);
  await recentMiss.click();
  await auditAndPress(page, "Close");
  await getButton(page, /^Last week/).click();
  await auditScreen(getButton(page, "Share PDF"));
  await page.goto("/premium");
  await auditScreen(getText(page, "You have Premium"));
});

test("the exam form and today's plan have no violations", async ({ page }) => {
  await getButton(page, /^Plan for an exam/).click();
  await page.getByLabel("Exam date").fill(getDateInDays(21));
  await auditAndPress(page, "Save plan");
  await auditScreen(page.getByRole("group", { name: "Today's plan" }));
});
