import {
  confirmDialog,
  createEmail,
  failAuthRequests,
  getField,
  linkAccount,
  openSettings,
  PASSWORD,
  submitLinkForm,
  submitSignInForm,
} from "./support/account";
import {
  answerQuestion,
  getButton,
  getText,
  goBack,
  openDrill,
  openTab,
  startCourse,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const MASTERY_AFTER_ONE_ANSWER = "30";

async function openFirstSkillRow(page) {
  await openTab(page, "Course");
  return getButton(page, /^Signed numbers/);
}

async function signOut(page) {
  await getButton(page, "Sign out").click();
  await confirmDialog(page, "Sign out");
}

test.describe("a learner with one answer", () => {
  test.beforeEach(async ({ page }) => {
    await startCourse(page);
    await openDrill(page);
    await answerQuestion(page);
    await goBack(page);
    await openSettings(page);
  });

  test("signing out hides the progress until the next sign-in", async ({ page }) => {
    const email = await linkAccount(page);

    await signOut(page);
    await getButton(page, "Start from Chapter 1").click();
    await expect(await openFirstSkillRow(page)).not.toContainText(MASTERY_AFTER_ONE_ANSWER);

    await openSettings(page);
    await getButton(page, "Sign in").click();
    await submitSignInForm(page, ` ${email.toUpperCase()} `);
    await expect(await openFirstSkillRow(page)).toContainText(MASTERY_AFTER_ONE_ANSWER);
  });

  test("fault 12: after each refusal, the guest can still add the progress", async ({
    page,
    secondDevice,
  }) => {
    await startCourse(secondDevice);
    await openSettings(secondDevice);
    const email = await linkAccount(secondDevice);

    await getButton(page, "Save progress to an account").click();
    await submitLinkForm(page, email, "short");
    await expect(getText(page, /Your password needs everything/)).toBeVisible();
    await submitLinkForm(page, email);
    await expect(getText(page, /That email already has an account/)).toBeVisible();
    await getButton(page, "Sign in instead").click();
    await submitSignInForm(page, email, "wrong-password-1");
    await confirmDialog(page, "Delete it and sign in");
    await expect(getText(page, /That email and password don't match/)).toBeVisible();

    await submitSignInForm(page, email);
    await confirmDialog(page, "Add to my account");
    await expect(await openFirstSkillRow(page)).toContainText(MASTERY_AFTER_ONE_ANSWER);
  });

  test("a reset clears the mastery but not today's count", async ({ page }) => {
    await getButton(page, /^Reset progress/).click();
    await confirmDialog(page, "Reset progress");
    await expect(getText(page, "Progress reset")).toBeVisible();

    await page.goto("/");
    await expect(getText(page, "19 of 20 left")).toBeVisible();
    await expect(await openFirstSkillRow(page)).not.toContainText(MASTERY_AFTER_ONE_ANSWER);
  });

  test("a deleted account returns to Welcome and cannot sign in", async ({ page }) => {
    const email = await linkAccount(page);

    await getButton(page, /^Delete account/).click();
    await getField(page, "Password").fill(PASSWORD);
    await getButton(page, "Delete my account").click();
    await confirmDialog(page, "Delete for good");

    await getButton(page, "Have an account? Sign in").click();
    await submitSignInForm(page, email);
    await expect(getText(page, /That email and password don't match/)).toBeVisible();
  });
});

test("Forgot password does not reveal that an address has no account", async ({ page }) => {
  await page.goto("/sign-in");
  await getButton(page, "Forgot password?").click();
  await getField(page, "Email").fill(createEmail());

  await getButton(page, "Send link").click();

  await expect(getText(page, "Check your email")).toBeVisible();
});

test("the other Auth failures have plain messages", async ({ page }) => {
  await page.goto("/sign-in");
  for (const [status, code, expectedMessage] of [
    [400, "TOO_MANY_ATTEMPTS_TRY_LATER", /too many tries/],
    [400, "USER_DISABLED", /has been turned off/],
    [400, "INVALID_EMAIL", /Check it for a typo/],
    [400, "INVALID_LOGIN_CREDENTIALS", /don't match/],
    [503, "UNAVAILABLE", /can't reach the server/],
  ]) {
    await failAuthRequests(page, status, code);
    await submitSignInForm(page, createEmail());
    await expect(getText(page, expectedMessage)).toBeVisible();
  }
});
