import { fireEventAsync, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { appendExchange } from "../../functions/src/ask-tutor/thread";
import { getReply } from "../unit/tutor/support";
import { launchApp, pressButton, pressKeys, startCourse, submitCorrectAnswer } from "./support/app";

const openTab = async (name) => fireEventAsync.press(await screen.findByText(name));

async function openDrill() {
  await startCourse();
  await openTab("Course");
  await pressButton(/^Signed numbers/);
  await pressButton(/^Drill/);
}

test("placement ends with a starting chapter", async () => {
  await launchApp();
  await pressButton("Take placement test");
  await submitCorrectAnswer();
  await submitCorrectAnswer();
  for (let count = 0; count < 3; count += 1) await pressButton("Skip");
  expect(await screen.findByText("Start at Chapter 2")).toBeOnTheScreen();
});

test("a lesson leads to a drill", async () => {
  await startCourse();
  await pressButton(/Continue/);
  while (!screen.queryByTestId(/^question:/)) await pressButton(/^(Next|Show (first|next) step)$/);
  await submitCorrectAnswer();
  await pressButton("Start drill");
  expect(await screen.findByText(/20 left today/)).toBeOnTheScreen();
});

test("a keypad answer is graded, with haptic feedback", async () => {
  await openDrill();
  await submitCorrectAnswer();
  expect(await screen.findByText("Correct")).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test("progress survives a relaunch", async () => {
  await openDrill();
  await submitCorrectAnswer();
  await screen.findByText("Correct");
  await screen.unmountAsync();
  await launchApp();
  expect(await screen.findByText("19 of 20 left")).toBeOnTheScreen();
});

test("the tutor shows a reply", async () => {
  const { account } = await startCourse();
  jest.spyOn(account, "callFunction").mockImplementation(async (_name, request) => ({
    thread: appendExchange(undefined, {
      uid: "uid",
      request,
      reply: getReply(request.text),
      now: 0,
    }),
    allowance: { day: "2026-03-04", asksUsed: 1, asksLeft: 1, resetsAt: 0 },
  }));
  await pressButton(/^Homework help/);
  await pressButton("Show math keypad");
  await pressKeys(["2", "x", "Plus", "3", "Equals", "7"]);
  await pressButton("Ask");
  expect(await screen.findByLabelText(/^Subtract 3 from both sides/)).toBeOnTheScreen();
});

test("Check my work names a mistake", async () => {
  await startCourse();
  await pressButton(/^Check my work/);
  await pressKeys(["x", "Plus", "3", "Equals", "7"]);
  await pressButton("Start checking");
  await pressKeys(["x", "Equals", "1", "0"]);
  await pressButton("Check line");
  expect(await screen.findByText(/kept its sign/)).toBeOnTheScreen();
});

test("Progress lists the skills below mastery", async () => {
  await startCourse();
  await openTab("Progress");
  expect(await screen.findByText(/^Exam readiness/)).toBeOnTheScreen();
});

test("the paywall has no purchases when no store is connected", async () => {
  await startCourse();
  await pressButton("Settings");
  await pressButton(/^Free plan/);
  expect(await screen.findByText(/not available in this version/)).toBeOnTheScreen();
});
