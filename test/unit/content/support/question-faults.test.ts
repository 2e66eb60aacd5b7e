import { makeQuestion } from "../../../../src/content/catalog";
import { hintShowsAnswer, questionFaults } from "./question-faults";

/* The sweep is only worth something if it notices a spoiled question. */

const typed = {
  ...makeQuestion("two-step-equations.two-steps", 1),
  stem: "Solve for $x$.\n$2x+3=11$",
  problem: "Solve: 2x+3=11",
  answer: "4",
  steps: ["Subtract, then divide.\n$x=4$"],
};

const choice = {
  ...makeQuestion("two-step-equations.next-step", 1),
  stem: "Which line is next?\n$2x+3=11$",
  choices: ["$2x=8$", "$2x=14$"],
  answer: "$2x=8$",
};

test("sound questions have no faults", () => {
  expect([...questionFaults(typed), ...questionFaults(choice)]).toEqual([]);
});

test.each([
  ["the engine finds x=4", { ...typed, answer: "5" }],
  ["nothing confirms", { ...typed, stem: "Solve for $x$.\n$2x+3=1$" }],
  ["nothing confirms", { ...typed, problem: undefined }],
  ["do not end at the key", { ...typed, steps: ["Subtract.\n$2x=8$"] }],
  ["cannot be typed", { ...makeQuestion("linear-inequalities.one-step", 1), extraKeys: [] }],
  ["reads “1x”", { ...typed, hints: ["Look at $1x$.", "Divide."] }],
  ["reads “+ -”", { ...typed, hints: ["Look at $x + -3$.", "Divide."] }],
  ["reads “--”", { ...typed, hints: ["Look at $x--3$.", "Divide."] }],
  ["reads “NaN”", { ...typed, hints: ["Add NaN.", "Divide."] }],
  ["reads “1 apples”", { ...typed, hints: ["You have 1 apples.", "Divide."] }],
  ["reads “1 apples”", { ...typed, hints: ["Take 1 apples.", "Divide."] }],
  ["its solver", { ...choice, answer: "$2x=14$" }],
  ["its solver", { ...choice, choices: ["$2x=8$", "$x+1.5=5.5$"] }],
  ["two choices are equal", { ...choice, choices: ["$2x=8$", "$2x=14$", "$x=7$"] }],
])("notices: %s", (fault, question) => {
  expect(questionFaults(question).join()).toContain(fault);
});

test("notices a hint that gives the answer", () => {
  expect(hintShowsAnswer({ ...typed, hints: ["Subtract.", "You get $x=4$."] })).toBe(true);
});
