import { expect, type Page } from "@playwright/test";
import { questionById } from "../../../src/content/catalog";
import { checkQuestion } from "../../../src/domain/algebra/checking/check-question";
import { pressesFor } from "../../../src/domain/entry/presses";
import type { Question } from "../../../src/domain/models/course";

const QUESTION_MARK = /^question:/;
const FAR_OFF_ANSWERS = [
  "987",
  "987x",
  "y=987x",
  "x>987",
  "(987,987)",
  "(-987,-987)",
  "(987,-987)",
];

/** A string is a button's whole name. Rows and cards have long names, so match them by pattern. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** Text on the screen in front, leaving out the screens that it covers. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const answerField = (page: Page) => page.getByRole("textbox", { name: "Your answer" });

export const openTab = (page: Page, name: "Home" | "Course" | "Progress") =>
  page.getByRole("tab", { name }).click();

export const goBack = (page: Page) => button(page, "Back").click();

/** A first launch, through Welcome to Home. */
export async function startFresh(page: Page) {
  await page.goto("/");
  await button(page, "Start from Chapter 1").click();
  await expect(button(page, /Continue/)).toBeVisible();
}

/** Loads the drill's address. Going back from it leads to Home. */
export async function openDrill(page: Page, skillId = "number-operations") {
  await page.goto(`/practice/drill?skillId=${skillId}`);
}

/** Opens the first skill's drill from any tab by taps alone, which also works offline. */
export async function tapToDrill(page: Page) {
  await openTab(page, "Course");
  await button(page, /^Signed numbers/).click();
  await button(page, /^Drill/).click();
}

export async function shownQuestion(page: Page): Promise<Question> {
  const card = page.getByTestId(QUESTION_MARK).filter({ visible: true });
  return questionById((await card.getAttribute("data-testid")).replace(QUESTION_MARK, ""));
}

/** An answer that is graded as wrong, and not refused for its form. */
export function wrongAnswer(question: Question): string {
  const nearMiss = question.answer.replace(/\d+/, (digits) => String(Number(digits) + 1));
  const candidates = question.choices ?? [nearMiss, ...FAR_OFF_ANSWERS];
  return candidates.find((typed) => checkQuestion(question, typed).verdict === "incorrect");
}

async function enter(page: Page, question: Question, typed: string, onKeypad: boolean) {
  if (question.choices) return page.getByRole("radio").nth(question.choices.indexOf(typed)).click();
  if (!onKeypad) return answerField(page).fill(typed);
  const keypad = page.getByRole("group", { name: "Keypad" });
  for (const { label } of pressesFor(typed, question.extraKeys)) {
    await keypad.getByRole("button", { name: label, exact: true }).click();
  }
}

/** Submits an answer to the shown question, and returns that question. */
export async function submitAnswer(page: Page, { right = true, onKeypad = false } = {}) {
  const question = await shownQuestion(page);
  await enter(page, question, right ? question.answer : wrongAnswer(question), onKeypad);
  await button(page, "Submit").click();
  return question;
}

export const questionGone = (page: Page, { id }: Question) =>
  expect(page.getByTestId(`question:${id}`)).toBeHidden();

/** Answers, and stays on the feedback. */
export async function answer(page: Page, { right = true, onKeypad = false } = {}) {
  const question = await submitAnswer(page, { right, onKeypad });
  await expect(text(page, right ? "Correct" : "Not quite")).toBeVisible();
  return question;
}

/** Answers and moves past each feedback, starting another set whenever one ends. */
export async function answerQuestions(page: Page, count: number, options = {}) {
  const anotherSet = button(page, "Another set");
  for (let answered = 0; answered < count; answered++) {
    await expect(button(page, "Submit").or(button(page, "Done"))).toBeVisible();
    if (await anotherSet.isVisible()) await anotherSet.click();
    const question = await answer(page, options);
    await button(page, "Next").click();
    await questionGone(page, question);
  }
}
