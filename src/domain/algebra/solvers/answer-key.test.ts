import { solveText } from "../../../../test/support/solution-steps";
import { checkAnswer } from "../checking/check-answer";
import { getAnswerKey } from "./answer-key";

test.each([
  ["2x+3=7", "2", "correct"],
  ["2x+3=7", "x=4-2", "wrong-form"],
  ["2x+3=7", "3", "incorrect"],
  ["2x=2400", "1,200", "correct"],
  ["x^2=9", "±3", "correct"],
  ["x^2=9", "3", "incorrect"],
  ["-2x<6", "-3<x", "correct"],
  ["-2x<6", "x<-3", "incorrect"],
  ["Solve for w: P=2l+2w", "w=P/2-l", "correct"],
  ["Solve for s: A=s^2", "s=sqrt(A) or s=-sqrt(A)", "correct"],
  ["Simplify 2(x+1)", "2(x+1)", "wrong-form"],
  ["Simplify sqrt(8)", "sqrt(8)", "wrong-form"],
  ["Factor x^2-9", "x^2-9", "wrong-form"],
  ["x+y=5, x-y=1", "(3, 2)", "correct"],
  ["x+y=5, x-y=1", "(2, 3)", "incorrect"],
  ["line through (1, 2) and (3, 8)", "y-2=3(x-1)", "wrong-form"],
  ["slope and y-intercept of y=2x-5", "2, -5", "correct"],
  ["slope and y-intercept of y=2x-5", "b=-5, m=2", "correct"],
  ["slope and y-intercept of y=2x-5", "m=-5, b=2", "incorrect"],
  ["graph y=2x+1", "(2, 5)", "correct"],
  ["graph y>2x+1", "(0, 1)", "incorrect"],
  ["nth term of 3, 7, 11", "4n-1", "correct"],
  ["How many solutions does x^2=-1 have?", "none", "correct"],
])("for %s, the answer %s is %s", (text, typed, verdict) => {
  expect(checkAnswer(getAnswerKey(solveText(text)), typed).verdict).toBe(verdict);
});
