import { expect } from "./fixtures";

const SERVER_WAIT = { timeout: 45_000 };

async function openDevTools(page) {
  await page.getByRole("button", { name: "Dev tools" }).click();
  return page.getByRole("dialog", { name: "Dev tools" });
}

async function choose(page, name) {
  const tools = await openDevTools(page);
  await tools.getByRole("radio", { name }).click();
  await expect(tools.getByRole("radio", { name })).toBeChecked(SERVER_WAIT);
  await tools.getByRole("button", { name: "Close" }).click();
}

/** "None", "Active", "Grace" or "Expired": written on the server, and synced to the device. */
export const setSubscription = (page, state) => choose(page, state);

/** "Succeeds", "Fails" or "Is canceled". */
export const setPurchase = (page, ending) => choose(page, ending);

export async function moveDate(page, days) {
  const tools = await openDevTools(page);
  for (let day = 0; day < days; day++) await tools.getByRole("button", { name: "+1 day" }).click();
  await tools.getByRole("button", { name: "Close" }).click();
}

/** A free learner who has practised on each of the last 56 days. */
export async function signInSeeded(page) {
  const tools = await openDevTools(page);
  await tools.getByRole("button", { name: "Sign in as a seeded learner" }).click();
  await expect(tools).toBeHidden(SERVER_WAIT);
}
