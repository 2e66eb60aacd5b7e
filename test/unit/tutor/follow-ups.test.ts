import { askInThread, getReply, listResultLines } from "./support";

const EQUATION = "3(x-2)=2x+5";
const QUADRATIC = "x^2-5x+6=0";

test.each([
  "why step 2?",
  "I don't get the second step",
  "how did you get line 2",
  { text: "why?", step: 2 },
])("%j explains step 2", (query) => {
  expect(getReply(EQUATION, query).steps[0]).toContain("$3x-6=2x+5$");
});

test("a second why question still refers to the walkthrough", () => {
  expect(getReply(EQUATION, "why step 1", "why step 2").steps[0]).toContain("$3x-6=2x+5$");
});

test("a why question refers to steps that continued from the student's line", () => {
  const work = { stem: "3(x-2)=12", attempt: ["x-2=4", "x=2"] };
  expect(getReply(work, "why step 1").steps[0]).toContain("$x-2=4$");
});

test("a step number that does not exist is declined", () => {
  expect(askInThread(EQUATION, "why step 40").refusal.message).toContain("step 40");
});

test("smaller steps show the operation on both sides", () => {
  expect(listResultLines(getReply(EQUATION, "smaller steps please").steps)).toContain("x-6+6=5+6");
});

test("each request for another method gives a different one", () => {
  const second = getReply(QUADRATIC, "another method");
  const third = getReply(QUADRATIC, "another method", "is there a different way?");
  expect([second.understood, third.understood]).toEqual([
    expect.stringContaining("quadratic formula"),
    expect.stringContaining("completing the square"),
  ]);
});

test("another method is declined when there is none", () => {
  expect(askInThread("3*4", "another method").refusal.reason).toBe("declined");
});

test("a similar problem has the same structure and other numbers", () => {
  const { understood } = getReply(EQUATION, "A similar problem");
  expect(understood).toMatch(/^Solve \$\d+\(x-\d+\)=\d+x\+\d+\$/);
  expect(understood).not.toContain(EQUATION);
});

test("an answer is checked against the thread's problem", () => {
  expect(getReply(EQUATION, "i got 11").opening).toContain("That is right");
});

test("a new problem replaces the thread's problem", () => {
  expect(getReply(EQUATION, "5x+1=11", "why step 1").steps[0]).toContain("$5x+1=11$");
});
