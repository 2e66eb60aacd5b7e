import { expect } from "./fixtures";

const SERVER_TIMEOUT = { timeout: 45_000 };

async function openDevTools(page) {
  await page.getByRole("button", { name: "Dev tools" }).click();
  return page.getByRole("dialog", { name: "Dev tools" });
}

async function selectOption(page, name) {
  const tools = await openDevTools(page);
  await tools.getByRole("radio", { name }).click();
  await expect(tools.getByRole("radio", { name })).toBeChecked(SERVER_TIMEOUT);
  await tools.getByRole("button", { name: "Close" }).click();
}

/** `state` is "None", "Active", "Grace" or "Expired". Resolves once the device has synced it. */
export const setSubscription = (page, state) => selectOption(page, state);

/** `outcome` is "Succeeds", "Fails" or "Is canceled". */
export const setPurchase = (page, outcome) => selectOption(page, outcome);

/** Moves the device's date by `days`, which may be negative. */
export async function moveDate(page, days) {
  const tools = await openDevTools(page);
  const stepButton = tools.getByRole("button", { name: days < 0 ? "−1 day" : "+1 day" });
  for (let step = 0; step < Math.abs(days); step++) await stepButton.click();
  await tools.getByRole("button", { name: "Close" }).click();
}

/** Signs in as a new free learner with a 56-day streak that ends yesterday. */
export async function signInSeeded(page) {
  const tools = await openDevTools(page);
  await tools.getByRole("button", { name: "Sign in as a seeded learner" }).click();
  await expect(tools).toBeHidden(SERVER_TIMEOUT);
}
