import { checkAnswer } from "../../../src/domain/algebra/checking/check-answer";
import { findPrinciple } from "../../../src/domain/tutor/principles";
import { buildTextWalkthrough } from "../../../src/domain/tutor/walkthrough";
import { askInThread, getReply, listResultLines } from "./support";

test.each([
  ["slope and y intercept of 2x+y=8", "the slope $m$ and the $y$-intercept $b$"],
  ["intercepts of 3x+4y=12", "What are the intercepts?"],
  ["next three terms 2, 6, 18", "the next 3 terms"],
  ["2a+3b=12, a-b=1", "$(a,b)$"],
  ["is (2,5) a solution to y=3x-1", "yes or no"],
  ["graph y>2x-1", "gets shaded"],
])("the check question for %j asks for %j", (text, expected) => {
  expect(getReply(text).check).toContain(expected);
});

test.each([
  ["(y^2+7y+13)÷(y+3)", "y+(4y+13)/(y+3)"],
  ["prime factorization of 84", "2^2*21"],
  ["graph y=2x+3", "(0, 3)"],
])("%j shows its first move before the check question", (text, expected) => {
  expect(listResultLines(getReply(text).steps)).toEqual([expected]);
});

test("a substituted base is in parentheses without its exponent", () => {
  expect(listResultLines(getReply("vertex of y=2x^2-8x+3").steps)).toContain("y=2(2)^2-8(2)+3");
});

test("a simplified root is accepted without the bars that its step calls optional", () => {
  expect(checkAnswer(getReply("√(18x^2)").key, "3x√2").verdict).toBe("correct");
});

test.each([
  ["-2x>6", "divide-both-sides", "inequality sign flips"],
  ["-2x=6", "divide-both-sides", "undo each other"],
  ["how many solutions does 2(x+3)=2x+6 have", "count-solutions", "infinitely many"],
  ["(20x^8)/(4x^5)", "divide", "Exponents count factors"],
  ["factor 13", "prime", "whole number"],
  ["factor x^2+4", "prime", "Not every polynomial"],
  ["|x-1|=2x", "reject-extraneous", "absolute value bars"],
  ["vertex of y=|x-2|+1", "write-vertex", "the graph turns around"],
])("in %j, the principle of %s mentions %j", (text, rule, expected) => {
  const { steps } = buildTextWalkthrough(text).value.solution;
  expect(findPrinciple(steps.find((step) => step.rule === rule))).toContain(expected);
});

test.each([
  ["3(x+1)=12", "why did you distribute", "3(x+1)=12"],
  ["2x+3=7", "why do we subtract 3", "2x+3=7"],
  ["2x+3=7", "why do you divide by 2?", "2x=4"],
  ["-2x>6", "why did you flip it", "-2x>6"],
])("after %j, %j explains the step from %s", (problem, question, expected) => {
  expect(listResultLines(getReply(problem, question).steps)[0]).toBe(expected);
});

test("a question about an operation that the problem does not use is a concept question", () => {
  expect(getReply("2x+3=7", "why do you flip the inequality sign").kind).toBe("concept");
});

test("a bare result is reviewed as the answer to the current problem", () => {
  expect(getReply("2x+3=7", "x=2").opening).toContain("That is right");
});

test("a new expression is not taken for an answer to the current problem", () => {
  expect(getReply("2x+3=7", "x^2+5x+6")).toBeUndefined();
});

test.each([
  ["thanks!", "welcome"],
  ["just give me the answer", "Show me"],
])("%j gets an uncounted message that mentions %j", (text, expected) => {
  expect(askInThread("2x+3=7", text).refusal.message).toContain(expected);
});
