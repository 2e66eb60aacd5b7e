import {
  answerQuestion,
  answerQuestions,
  getButton,
  getText,
  goBack,
  navigateToDrill,
  openTab,
  startCourse,
} from "./support/app";
import { moveDate, setPurchase, setSubscription, signInSeeded } from "./support/dev-tools";
import { expect, test } from "./support/fixtures";

const MONTHLY_BUTTON = "Subscribe for $4.99 a month";
const UNLOCK_BUTTON = "Unlock readiness detail";

const getReportTable = (page) => page.getByRole("table", { name: "Results by skill" });

async function startAsSeededLearner(page) {
  await startCourse(page);
  await signInSeeded(page);
  await expect(getText(page, "56-day streak")).toBeVisible();
}

async function openPaywall(page) {
  await openTab(page, "Progress");
  await getButton(page, UNLOCK_BUTTON).click();
}

test("acceptance 10: buying monthly unlocks the chapter test, readiness detail and weekly report", async ({
  page,
}) => {
  await startAsSeededLearner(page);
  await openTab(page, "Progress");
  await expect(getButton(page, /^Last week \d+ questions, \d+% correct/)).toBeVisible();
  await expect(getReportTable(page)).toBeHidden();
  await expect(getText(page, /^Accuracy \d+%/)).toHaveCount(0);

  await getButton(page, UNLOCK_BUTTON).click();
  await getButton(page, MONTHLY_BUTTON).click();

  await expect(getButton(page, "Close the gap")).toBeVisible();
  await expect(getText(page, /^Accuracy \d+%/).first()).toBeVisible();
  await expect(getButton(page, /Missed on/).first()).toBeVisible();

  await getButton(page, /^Last week/).click();
  await getButton(page, "Earlier week").click();
  await expect(getText(page, "2 weeks ago")).toBeVisible();
  await expect(getReportTable(page)).toBeVisible();
  await expect(getButton(page, "Share PDF")).toBeEnabled();
  await goBack(page);

  await openTab(page, "Course");
  await getButton(page, /Foundations/).click();
  await getButton(page, /^Chapter 1 test/).click();
  await answerQuestions(page, 10);
  await expect(page.getByRole("img", { name: "10 of 10 right" })).toBeVisible();
});

test("acceptance 11: a skipped day spends the only freeze and keeps the streak", async ({
  page,
}) => {
  await startAsSeededLearner(page);
  // A subscription that started yesterday, on streak day 56, has earned exactly one freeze.
  await moveDate(page, -1);
  await setSubscription(page, "Active");
  await moveDate(page, 1);
  await expect(getText(page, /\b1 freeze$/)).toBeVisible();

  await moveDate(page, 1);

  await expect(getText(page, /\b0 freezes$/)).toBeVisible();
  await expect(getText(page, "56-day streak")).toBeVisible();
});

test("fault 27: a canceled or failed purchase changes nothing", async ({ page }) => {
  await startCourse(page);
  await openPaywall(page);
  for (const [outcome, message] of [
    ["Is canceled", /^Purchase canceled/],
    ["Fails", /^The store couldn't finish/],
  ]) {
    await setPurchase(page, outcome);
    await getButton(page, MONTHLY_BUTTON).click();
    await expect(getText(page, message).first()).toBeVisible();
  }

  await getButton(page, "Restore purchases").click();
  await expect(getText(page, /no active subscription/).first()).toBeVisible();
  await goBack(page);
  await expect(getButton(page, UNLOCK_BUTTON)).toBeVisible();
});

test("fault 27: grace keeps Premium, and expiry locks it without deleting progress", async ({
  page,
}) => {
  await startCourse(page);
  await setSubscription(page, "Grace");
  await moveDate(page, 1);
  await navigateToDrill(page);
  await answerQuestion(page);
  await goBack(page);
  await goBack(page);
  await openTab(page, "Progress");
  await expect(getText(page, "Accuracy 100% · Mastery 30")).toBeVisible();

  await setSubscription(page, "Expired");

  await expect(getButton(page, UNLOCK_BUTTON)).toBeVisible();
  await expect(getText(page, "1 answer")).toBeVisible();
  await openTab(page, "Home");
  await expect(getText(page, "19 of 20 left")).toBeVisible();
});

test("the paywall is disabled offline", async ({ page, context }) => {
  await startCourse(page);
  await openPaywall(page);
  await expect(getButton(page, MONTHLY_BUTTON)).toBeEnabled();

  await context.setOffline(true);

  await expect(getText(page, /^Connect to the internet/).first()).toBeVisible();
  await expect(getButton(page, MONTHLY_BUTTON)).toBeDisabled();
  await expect(getButton(page, "Restore purchases")).toBeDisabled();
});
