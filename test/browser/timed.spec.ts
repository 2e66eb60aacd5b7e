import { getButton, getText, submitAnswer, waitForQuestionHidden } from "./support/app";
import { expect, test } from "./support/fixtures";

const ROUND_MS = 60_000;

const answerTimedQuestion = async (page, options) =>
  waitForQuestionHidden(page, await submitAnswer(page, options));

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto("/practice/timed?skillId=number-operations");
  await expect(getText(page, /counts toward your daily limit/)).toBeVisible();
  await getButton(page, "Start the clock").click();
  await expect(page.getByRole("timer")).toBeVisible();
});

test("a round ends with its score and a personal best", async ({ page }) => {
  await answerTimedQuestion(page);
  await answerTimedQuestion(page);
  await expect(getText(page, "Score: 2")).toBeVisible();
  await page.clock.fastForward(ROUND_MS);
  await expect(page.getByRole("img", { name: "2 of 2 right" })).toBeVisible();
  await expect(getText(page, "Personal best: 2 in 60 s")).toBeVisible();
});

test("a miss shows its steps after the round", async ({ page }) => {
  await answerTimedQuestion(page, { correct: false });
  await page.clock.fastForward(ROUND_MS);
  await page.locator("[aria-expanded=false]").click();
  await expect(getText(page, "Worked steps")).toBeVisible();
});

test("a question cut off by the timer is not counted", async ({ page }) => {
  await page.clock.fastForward(ROUND_MS);
  await expect(getText(page, "Round over")).toBeVisible();
  await getButton(page, "Another round").click();
  await expect(getText(page, /You have 20 questions left today/)).toBeVisible();
});

test("the timer pauses in the background", async ({ page }) => {
  await setVisibility(page, "hidden");
  await page.clock.fastForward(2 * ROUND_MS);
  await setVisibility(page, "visible");
  await getButton(page, "Resume").click();
  await expect(page.getByRole("timer")).toHaveText(/1:00|0:5\d/);
});
