import { randomUUID } from "node:crypto";
import { emulators } from "../../../firebase.dev.json";
import { getButton, getText, openTab } from "./app";
import { expect } from "./fixtures";

export const PASSWORD = "like-terms-1";

export const createEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export const isAuthUrl = ({ port }) => Number(port) === emulators.auth.port;

export const isBackendUrl = ({ port }) =>
  ["auth", "firestore", "functions"].some((name) => emulators[name].port === Number(port));

export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const confirmDialog = (page, name) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

/** Makes every Auth request fail with the given HTTP status and error code. */
export const failAuthRequests = (page, status, message) =>
  page.route(isAuthUrl, (route) =>
    route.fulfill({ status, json: { error: { code: status, message } } }),
  );

/** Starts on any tab. */
export async function openSettings(page) {
  await openTab(page, "Home");
  await getButton(page, "Settings").click();
}

/** Starts on the link form. */
export async function submitLinkForm(page, email, password = PASSWORD) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await page.getByRole("checkbox").check();
  await getButton(page, "Create account").click();
}

/** Starts and ends on Settings. Returns the account's email. */
export async function linkAccount(page) {
  const email = createEmail();
  await getButton(page, "Save progress to an account").click();
  await submitLinkForm(page, email);
  await getButton(page, "Done").click();
  await expect(getText(page, email)).toBeVisible();
  return email;
}

/** Starts on the sign-in form. */
export async function submitSignInForm(page, email, password = PASSWORD) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}
