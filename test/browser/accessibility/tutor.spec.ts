import { auditAndPress, auditScreen } from "../support/accessibility";
import { answerQuestion, getButton, getText, openDrill } from "../support/app";
import { test } from "../support/fixtures";
import { ASK_TUTOR_URL, askTutor, getMessageField, sendMessage } from "../support/tutor";

const EQUATION = "Solve 3(x - 2) = 2x + 5";

/** The emulator has no language model, so this flags the engine's reply as a model's. */
async function markReplyAsAiWritten(route) {
  const response = await route.fetch();
  const json = await response.json();
  const message = json.result.thread.messages.at(-1);
  message.reply = JSON.stringify({ ...JSON.parse(message.reply), writtenWithAi: true });
  await route.fulfill({ response, json });
}

test("the tutor with an attached question has no violations", async ({ page }) => {
  await openDrill(page);
  await answerQuestion(page, { correct: false });
  await getButton(page, "Ask tutor").click();
  await auditScreen(getText(page, "You are asking about"));
  await auditScreen(await askTutor(page, ""));
});

test.describe("homework help", () => {
  test.beforeEach(({ page }) => page.goto("/tutor"));

  test("the introduction and the composer have no violations", async ({ page }) => {
    await auditAndPress(page, "Show math keypad");
    await getMessageField(page).fill(EQUATION);
    await auditScreen(page.getByTestId("tutor-preview"));
  });

  test("a reply and its check question have no violations", async ({ page }) => {
    await askTutor(page, EQUATION);
    await auditAndPress(page, "Show all");
    await getButton(page, "Answer").click();
    await auditAndPress(page, "Close");
    await getButton(page, "Show me").click();
    await auditScreen(getText(page, "Here is how it goes."));
  });

  test("the limit notices and Past help have no violations", async ({ page }) => {
    await askTutor(page, EQUATION);
    await askTutor(page, "Why does the sign flip?");
    await auditScreen(getButton(page, "Get Premium"));
    await getButton(page, "Past help").click();
    await auditScreen(getButton(page, /2 asks/));
    await openDrill(page);
    await getButton(page, /^Ask tutor/).click();
    await auditScreen(page.getByRole("dialog", { name: "No tutor asks left today" }));
  });

  test("a decline and the crisis card have no violations", async ({ page }) => {
    await sendMessage(page, "write my history essay");
    await auditScreen(getText(page, /only help with Algebra I/));
    await sendMessage(page, "i want to hurt myself");
    await auditScreen(getButton(page, "Call 988"));
  });

  test("a reply written with AI has no violations", async ({ page }) => {
    await page.route(ASK_TUTOR_URL, markReplyAsAiWritten);
    await askTutor(page, "Five more than twice a number is 17. Find the number.");
    await auditScreen(getText(page, "Written with AI"));
  });

  test("the offline notices have no violations", async ({ page, context }) => {
    await getMessageField(page).waitFor();
    await context.setOffline(true);
    await auditScreen(getText(page, /tutor needs a connection/));
  });
});
