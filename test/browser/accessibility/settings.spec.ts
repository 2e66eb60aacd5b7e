import { auditAndPress, auditScreen } from "../support/accessibility";
import { createEmail, getField, submitLinkForm, submitSignInForm } from "../support/account";
import { answerQuestion, getButton, getText, openDrill } from "../support/app";
import { test } from "../support/fixtures";

test("Settings and the reset dialog have no violations", async ({ page }) => {
  await page.goto("/settings");
  await auditAndPress(page, /^Reset progress/);
  await auditScreen(page.getByRole("dialog"));
});

test("creating an account and signing out have no violations", async ({ page }) => {
  await page.goto("/settings");
  await getButton(page, "Save progress to an account").click();
  await submitLinkForm(page, createEmail(), "short");
  await auditScreen(getText(page, /Your password needs everything/));
  await submitLinkForm(page, createEmail());
  await auditAndPress(page, "Done");
  await getButton(page, "Sign out").click();
  await auditScreen(page.getByRole("dialog"));
});

test("signing in over a guest's progress has no violations", async ({ page }) => {
  await openDrill(page);
  await answerQuestion(page);
  await page.goto("/sign-in");
  await auditScreen(getButton(page, "Sign in"));
  await submitSignInForm(page, createEmail());
  await auditScreen(page.getByRole("dialog"));
});

test("Forgot password has no violations", async ({ page }) => {
  await page.goto("/forgot-password");
  await getField(page, "Email").fill(createEmail());
  await auditAndPress(page, "Send link");
  await auditScreen(getText(page, "Check your email"));
});

test("Delete account has no violations", async ({ page }) => {
  await page.goto("/delete-account");
  await auditAndPress(page, "Delete my account");
  await auditScreen(page.getByRole("dialog"));
});

for (const title of ["Privacy", "Terms"]) {
  test(`${title} has no violations`, async ({ page }) => {
    await page.goto(`/${title.toLowerCase()}`);
    await auditScreen(page.getByRole("heading", { name: title, level: 1 }));
  });
}
