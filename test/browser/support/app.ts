import { expect, type Page } from "@playwright/test";
import { questionById } from "../../../src/content/catalog";
import { checkQuestion } from "../../../src/domain/algebra/checking/check-question";
import { pressesFor } from "../../../src/domain/entry/presses";
import type { Question } from "../../../src/domain/models/course";

const QUESTION_TEST_ID = /^question:/;
const WRONG_ANSWER_CANDIDATES = [
  "987",
  "987x",
  "y=987x",
  "x>987",
  "(987,987)",
  "(-987,-987)",
  "(0,987)",
  "(0,-987)",
];

/** A string `name` must match exactly. Rows and cards have long names: pass a RegExp for those. */
export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** Matches visible text only, because covered screens stay in the DOM. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getAnswerField = (page: Page) => page.getByRole("textbox", { name: "Your answer" });

export const openTab = (page: Page, name: "Home" | "Course" | "Progress") =>
  page.getByRole("tab", { name }).click();

export const goBack = (page: Page) => getButton(page, "Back").click();

/** Launches as a new learner and goes through Welcome to Home. */
export async function startCourse(page: Page) {
  await page.goto("/");
  await getButton(page, "Start from Chapter 1").click();
  await expect(getButton(page, /Continue/)).toBeVisible();
}

/** Loads the drill's URL. Going back from it leads to Home. */
export async function openDrill(page: Page, skillId = "number-operations") {
  await page.goto(`/practice/drill?skillId=${skillId}`);
}

/** Opens the first skill's drill from any tab without a page load, so it also works offline. */
export async function navigateToDrill(page: Page) {
  await openTab(page, "Course");
  await getButton(page, /^Signed numbers/).click();
  await getButton(page, /^Drill/).click();
}

export async function getVisibleQuestion(page: Page): Promise<Question> {
  const card = page.getByTestId(QUESTION_TEST_ID).filter({ visible: true });
  const testId = await card.getAttribute("data-testid");
  const question = testId && questionById(testId.replace(QUESTION_TEST_ID, ""));
  if (!question) throw new Error(`No question matches the test id ${testId}.`);
  return question;
}

/** Returns an answer whose verdict is "incorrect", not "wrong-form" or "unreadable". */
export function findWrongAnswer(question: Question): string {
  const offByOne = question.answer.replace(/\d+/, (digits) => String(Number(digits) + 1));
  const candidates = question.choices ?? [offByOne, ...WRONG_ANSWER_CANDIDATES];
  const answer = candidates.find((text) => checkQuestion(question, text).verdict === "incorrect");
  if (!answer) throw new Error(`No candidate is graded as incorrect for question ${question.id}.`);
  return answer;
}

/** A tall question collapses the keypad. `force` is needed because the input ignores pointers. */
export const openKeypad = (page: Page) => getAnswerField(page).click({ force: true });

export async function enterAnswer(
  page: Page,
  question: Question,
  answer: string,
  useKeypad = false,
) {
  if (question.choices) {
    return page.getByRole("radio").nth(question.choices.indexOf(answer)).click();
  }
  if (!useKeypad) return getAnswerField(page).fill(answer);
  await openKeypad(page);
  const keypad = page.getByRole("group", { name: "Keypad" });
  const keys = pressesFor(answer, question.extraKeys);
  if (!keys) throw new Error(`The keypad of question ${question.id} cannot enter ${answer}.`);
  for (const { label } of keys) {
    await keypad.getByRole("button", { name: label, exact: true }).click();
  }
}

/** Submits an answer to the visible question, and returns that question. */
export async function submitAnswer(page: Page, { correct = true, useKeypad = false } = {}) {
  const question = await getVisibleQuestion(page);
  const answer = correct ? question.answer : findWrongAnswer(question);
  await enterAnswer(page, question, answer, useKeypad);
  await getButton(page, "Submit").click();
  return question;
}

export const waitForQuestionHidden = (page: Page, { id }: Question) =>
  expect(page.getByTestId(`question:${id}`)).toBeHidden();

/** Submits an answer and waits for its feedback. */
export async function answerQuestion(page: Page, { correct = true, useKeypad = false } = {}) {
  const question = await submitAnswer(page, { correct, useKeypad });
  await expect(getText(page, correct ? "Correct" : "Not quite")).toBeVisible();
  return question;
}

/** Answers `count` questions and dismisses each feedback, starting a new set whenever one ends. */
export async function answerQuestions(page: Page, count: number, options = {}) {
  const anotherSet = getButton(page, "Another set");
  for (let index = 0; index < count; index++) {
    await expect(getButton(page, "Submit").or(getButton(page, "Done"))).toBeVisible();
    if (await anotherSet.isVisible()) await anotherSet.click();
    const question = await answerQuestion(page, options);
    await getButton(page, "Next").click();
    await waitForQuestionHidden(page, question);
  }
}
