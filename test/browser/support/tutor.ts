import { getButton } from "./app";
import { expect } from "./fixtures";

export const ASK_TUTOR_URL = "**/askTutor";

export const getMessageField = (page) => page.getByRole("textbox", { name: "Your question" });

export const getReplies = (page) => page.getByTestId("tutor-reply").filter({ visible: true });

export async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, "Ask").click();
}

/** The timeout allows for a cold start of the function. */
export const waitForReplies = (page, count) =>
  expect(getReplies(page)).toHaveCount(count, { timeout: 45_000 });

/** Sends `text` and returns the reply. */
export async function askTutor(page, text) {
  await expect(getMessageField(page)).toBeEditable();
  const replyCount = await getReplies(page).count();
  await sendMessage(page, text);
  await waitForReplies(page, replyCount + 1);
  return getReplies(page).last();
}
