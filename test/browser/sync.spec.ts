import {
  failAuthRequests,
  isAuthUrl,
  isBackendUrl,
  linkAccount,
  openSettings,
  submitSignInForm,
} from "./support/account";
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getText,
  goBack,
  navigateToDrill,
  openDrill,
  openTab,
  startCourse,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { readLesson } from "./support/lessons";

const getSkillRow = (page) => getButton(page, /^Signed numbers/);

/** Answers in the first skill's drill, and returns to the Course tab. */
async function practiceFirstSkill(page, answerCount) {
  await navigateToDrill(page);
  await answerQuestions(page, answerCount);
  await goBack(page);
  await goBack(page);
}

async function waitForSyncedUid(page) {
  const response = await page.waitForResponse(
    (response) => response.url().includes(":runQuery") && response.ok(),
  );
  return /learners\/(\w+)/.exec(response.url())[1];
}

test("acceptance 6: answers given offline appear on a second signed-in device", async ({
  page,
  context,
  secondDevice,
}) => {
  await startCourse(page);
  await openSettings(page);
  const email = await linkAccount(page);
  await goBack(page);

  await context.setOffline(true);
  await expect(getText(page, /No connection/)).toBeVisible();
  await practiceFirstSkill(page, 5);
  const expectedRow = await getSkillRow(page).textContent();
  await openSettings(page);
  await expect(getText(page, "5 answers waiting")).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, "Saved")).toBeVisible();

  await secondDevice.goto("/");
  await getButton(secondDevice, "Have an account? Sign in").click();
  await submitSignInForm(secondDevice, email);
  await expect(getText(secondDevice, "15 of 20 left")).toBeVisible();
  await openTab(secondDevice, "Course");
  expect(expectedRow).toContain("83");
  await expect(getSkillRow(secondDevice)).toHaveText(expectedRow);
});

test.describe("with the backend unreachable", () => {
  test.beforeEach(async ({ page }) => {
    await page.route(isBackendUrl, (route) => route.abort());
    await startCourse(page);
  });

  test("fault 10: a lesson can be read and its check answered", async ({ page }) => {
    await getButton(page, /Continue/).click();
    await readLesson(page, "number-operations");

    await answerQuestion(page);

    await expect(getText(page, "Correct")).toBeVisible();
  });

  test("a drill's progress survives a reload", async ({ page }) => {
    await practiceFirstSkill(page, 2);

    await page.reload();

    await expect(getSkillRow(page)).toContainText("51");
    await openTab(page, "Home");
    await expect(getText(page, "18 of 20 left")).toBeVisible();
  });

  test("settings survive a reload", async ({ page }) => {
    await openSettings(page);
    await page.getByRole("radio", { name: "9th" }).check();
    await page.getByRole("radio", { name: "2 min" }).check();
    await page.getByRole("switch", { name: "Sound" }).uncheck();

    await page.reload();

    await expect(page.getByRole("radio", { checked: true })).toHaveText(["9th", "2 min"]);
    await expect(page.getByRole("switch", { name: "Sound" })).not.toBeChecked();
  });
});

test("fault 7: the learner is told about corrupt storage", async ({ page }) => {
  await startCourse(page);
  await page.evaluate(() => localStorage.setItem("like-terms/records/0/log/journal/id", "{"));

  await page.reload();

  await expect(getText(page, "Some saved work was damaged")).toBeVisible();
});

test("fault 8: with full storage an answer gets its feedback and a warning", async ({ page }) => {
  await startCourse(page);
  await navigateToDrill(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
  });

  await answerQuestion(page);

  await expect(getText(page, "This device is out of space")).toBeVisible();
});

test("fault 9: answers in two browser tabs add up", async ({ page, context }) => {
  await context.route(isBackendUrl, (route) => route.abort());
  await startCourse(page);
  const secondTab = await context.newPage();
  await openDrill(secondTab);

  await practiceFirstSkill(page, 1);
  await answerQuestion(secondTab);

  await expect(getSkillRow(page)).toContainText("51");
});

for (const [status, message] of [
  [429, "TOO_MANY_ATTEMPTS_TRY_LATER"],
  [503, "UNAVAILABLE"],
]) {
  test(`fault 11: the uid survives a launch at which Auth responds ${status}`, async ({ page }) => {
    const [expectedUid] = await Promise.all([waitForSyncedUid(page), startCourse(page)]);
    await failAuthRequests(page, status, message);
    await page.reload();
    await waitForSyncedUid(page);
    await page.unroute(isAuthUrl);

    await page.reload();

    expect(await waitForSyncedUid(page)).toBe(expectedUid);
  });
}
