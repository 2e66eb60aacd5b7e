import {
  answerQuestion,
  getText,
  goBack,
  navigateToDrill,
  openTab,
  startCourse,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test.use({ timezoneId: "America/New_York" });

test("fault 18: Home's counters roll over at local midnight while the app stays open", async ({
  page,
}) => {
  // Daylight saving starts on this day, so it has 23 hours.
  await page.clock.install({ time: "2026-03-08T23:30:00-04:00" });
  await startCourse(page);
  await navigateToDrill(page);
  await answerQuestion(page, { correct: false });
  await goBack(page);
  await goBack(page);
  await openTab(page, "Home");

  await page.clock.pauseAt("2026-03-08T23:59:59-04:00");
  await expect(getText(page, "19 of 20 left")).toBeVisible();
  await expect(getText(page, /^1 of 5 questions today/)).toBeVisible();
  await expect(getText(page, "0 due")).toBeVisible();

  await page.clock.runFor(1000);
  await expect(getText(page, "20 of 20 left")).toBeVisible();
  await expect(getText(page, /^0 of 5 questions today/)).toBeVisible();
  await expect(getText(page, "1 due")).toBeVisible();
});
