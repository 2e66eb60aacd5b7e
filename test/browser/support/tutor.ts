import { getButton, startCourse } from "./app";
import { expect } from "./fixtures";

export const ASK_TUTOR_URL = "**/askTutor";

export const getMessageField = (page) => page.getByRole("textbox", { name: "Your question" });

export const getReplies = (page) => page.getByTestId("tutor-reply").filter({ visible: true });

export async function openTutor(page) {
  await startCourse(page);
  await getButton(page, /^Homework help/).click();
}

export async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, "Ask").click();
}

/** Sends `text` and returns the reply. The timeout allows for a cold start of the function. */
export async function askTutor(page, text) {
  await expect(getMessageField(page)).toBeEditable();
  const replyCount = await getReplies(page).count();
  await sendMessage(page, text);
  await expect(getReplies(page)).toHaveCount(replyCount + 1, { timeout: 45_000 });
  return getReplies(page).last();
}
