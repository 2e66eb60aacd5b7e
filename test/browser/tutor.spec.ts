import {
  answerQuestion,
  answerQuestions,
  getAnswerField,
  getButton,
  getText,
  goBack,
  openDrill,
  startCourse,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  ASK_TUTOR_URL,
  askTutor,
  getMessageField,
  getReplies,
  sendMessage,
  waitForReplies,
} from "./support/tutor";

const EQUATION = "Solve 3(x - 2) = 2x + 5";
const FAILURE_TITLE = "The tutor can't answer right now";

test("a question from practice opens with the student's own answer", async ({ page }) => {
  await openDrill(page);
  await answerQuestion(page, { correct: false });
  await getButton(page, "Ask tutor").click();
  await expect(await askTutor(page, "")).toContainText("You answered");
});

test("an unsent note is not carried to the next question", async ({ page }) => {
  await openDrill(page);
  await getButton(page, /^Ask tutor/).click();
  await getMessageField(page).fill("why is it negative?");
  await goBack(page);
  await answerQuestions(page, 1);
  await getButton(page, /^Ask tutor/).click();
  await expect(getText(page, "You are asking about")).toBeVisible();
  await expect(getMessageField(page)).toHaveValue("");
});

test.describe("homework help", () => {
  test.beforeEach(({ page }) => page.goto("/tutor"));

  test("steps are revealed one at a time", async ({ page }) => {
    const reply = await askTutor(page, EQUATION);
    await expect(reply.getByRole("listitem")).toHaveCount(1);
    await getButton(page, "Next step").click();
    await expect(reply.getByRole("listitem")).toHaveCount(2);
  });

  test("the explanation of a step is shown in full", async ({ page }) => {
    await askTutor(page, EQUATION);
    await askTutor(page, "why step 1?");
    await expect(page.getByTestId("tutor-check")).toBeVisible();
  });

  test("a new reply is announced with its first step", async ({ page }) => {
    await askTutor(page, EQUATION);
    const announcements = page.locator("[aria-live=polite]");
    await expect(announcements.getByLabel(/Distribute/)).toBeAttached();
  });

  test("switching between the keypad and the keyboard focuses the field", async ({ page }) => {
    for (const buttonName of ["Show math keypad", "Show keyboard"]) {
      await getButton(page, buttonName).click();
      await expect(getMessageField(page)).toBeFocused();
    }
  });

  test("the check question is graded without spending an ask", async ({ page }) => {
    await askTutor(page, EQUATION);
    await getButton(page, "Show all").click();
    await getButton(page, "Answer").click();
    await getAnswerField(page).fill("11");
    await getButton(page, "Submit").click();
    await expect(getText(page, "That's right!")).toBeVisible();
    await expect(getText(page, "1 of 2 asks left")).toBeVisible();
  });

  test("keypad input is previewed before an ask is spent", async ({ page }) => {
    await getButton(page, "Show math keypad").click();
    for (const label of ["2", "x", "Equals", "8"]) await getButton(page, label).click();
    await expect(page.getByTestId("tutor-preview")).toContainText("Solve");
    await expect(getText(page, "2 of 2 asks left")).toBeVisible();
  });

  test("acceptance 5: after two asks the input is disabled and Premium is offered", async ({
    page,
  }) => {
    await askTutor(page, EQUATION);
    await askTutor(page, "why step 1?");
    await startCourse(page);
    await getButton(page, /^Homework help/).click();
    await expect(getMessageField(page)).toBeDisabled();
    await expect(getButton(page, "Get Premium")).toBeVisible();
  });

  test("acceptance 12: an unreachable tutor shows an error and spends no ask", async ({ page }) => {
    await page.route(ASK_TUTOR_URL, (route) => route.abort());
    await sendMessage(page, EQUATION);
    await expect(getText(page, FAILURE_TITLE)).toBeVisible();
    await expect(getText(page, "2 of 2 asks left")).toBeVisible();
  });

  test("fault 20: retrying after a lost reply spends one ask", async ({ page }) => {
    const dropResponse = async (route) => {
      await route.fetch();
      await route.abort();
    };
    await page.route(ASK_TUTOR_URL, dropResponse, { times: 1 });
    await sendMessage(page, EQUATION);
    await expect(getText(page, FAILURE_TITLE)).toBeVisible();
    await getButton(page, "Try again").click();
    await expect(getReplies(page)).toHaveCount(1);
    await expect(getText(page, "1 of 2 asks left")).toBeVisible();
  });

  test("a declined message stays in the field", async ({ page }) => {
    await sendMessage(page, "write my history essay");
    await expect(getText(page, /only help with Algebra I/)).toBeVisible();
    await expect(getMessageField(page)).toHaveValue("write my history essay");
  });

  test("a message about self-harm gets a crisis line even if the server is down", async ({
    page,
  }) => {
    await page.route(ASK_TUTOR_URL, (route) => route.abort());
    await sendMessage(page, "i want to hurt myself");
    await expect(getButton(page, "Call 988")).toBeVisible();
  });

  test("the input is disabled offline", async ({ page, context }) => {
    await expect(getMessageField(page)).toBeEditable();
    await context.setOffline(true);
    await expect(getMessageField(page)).toBeDisabled();
    await expect(getText(page, /tutor needs a connection/)).toBeVisible();
  });

  test("a follow-up sent from Past help shows on the screens under it", async ({ page }) => {
    await askTutor(page, EQUATION);
    await getButton(page, "Past help").click();
    await getButton(page, /1 ask/).click();
    await getButton(page, "A similar problem").click();
    await waitForReplies(page, 2);
    await goBack(page);
    await expect(getButton(page, /2 asks/)).toBeVisible();
    await goBack(page);
    await expect(getReplies(page)).toHaveCount(2);
  });

  test("a thread can be reread offline", async ({ page, context }) => {
    await askTutor(page, EQUATION);
    await context.setOffline(true);
    await getButton(page, "Past help").click();
    await getButton(page, /1 ask/).click();
    await expect(getReplies(page)).toContainText("Distribute");
  });
});
