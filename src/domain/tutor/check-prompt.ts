import type { Solution } from "../algebra/solvers/problem";
import { print } from "../algebra/syntax/print";
import { variablesOf } from "../algebra/syntax/traverse";
import type { AnswerForm } from "../models/answer";
import { formula, type Markup } from "../typeset/markup";
import type { Walkthrough } from "./walkthrough";

const PROMPTS: Readonly<Record<AnswerForm, Markup>> = {
  number: "What number do you get?",
  rounded: "What do you get, rounded as the question asks?",
  simplified: "What is it in simplest form?",
  equivalent: "What do you get?",
  factored: "What is it when fully factored?",
  equation: "What is the equation?",
  "slope-intercept": "What is the equation, in the form $y=mx+b$?",
  "point-slope": "What is the equation, in point-slope form?",
  standard: "What is it in standard form?",
  vertex: "What is the equation, in vertex form?",
  isolated: "What is the finished formula?",
  inequality: "Which values work? Write an inequality if you can.",
  pair: "What is the answer, written as $(x,y)$?",
  percent: "What percent is it?",
  interval: "Which inequality describes it?",
  "any-pair": "Which point could you give?",
  roots: "What are the solutions? List them all.",
  "simplest-radical": "What is it in simplest radical form?",
  scientific: "What is it in scientific notation?",
};

/** For the tasks whose answer form alone would ask for the wrong thing. */
function getTaskPrompt({ problem, answer }: Solution): Markup | undefined {
  switch (problem.task) {
    case "slope-and-intercept":
      return "What are the slope $m$ and the $y$-intercept $b$? Put a comma between them.";
    case "intercepts":
    case "x-intercept":
      return answer.kind === "list" ? "What are the intercepts? Write each as a point." : undefined;
    case "graph":
      return problem.equation.comparators[0] === "="
        ? "What is a point on the graph? Write it as $(x,y)$."
        : "What is a point in the part that gets shaded? Write it as $(x,y)$.";
    case "solution-count":
      return "How many solutions are there?";
    case "sequence":
      return answer.kind === "list" ? `What are the next ${answer.items.length} terms?` : undefined;
    case "gcf":
      return "What is the greatest common factor?";
    case "lcm":
      return "What is the least common multiple?";
    case "degree":
    case "maximum":
    case "minimum":
      return `What is the ${problem.task}?`;
    default:
      return undefined;
  }
}

/** The question that tells the student what kind of answer to type. */
export function describeExpectedAnswer(walkthrough: Walkthrough): Markup {
  const { steps, key, choices, topic, solution, formatted } = walkthrough;
  if (formatted) return formatted.prompt;
  if (choices) return "Which choice is right?";
  const result = steps[steps.length - 1]?.engineStep?.after;
  if (result?.kind === "phrase") {
    return solution?.problem.task === "verify"
      ? "Is it a solution? Answer yes or no."
      : "What can you conclude? You can answer in words.";
  }
  // A course question may ask for only part of what its problem finds.
  const taskPrompt = solution && !topic.questionId && getTaskPrompt(solution);
  if (taskPrompt) return taskPrompt;
  const isValueOfVariable =
    result?.kind === "relation" &&
    result.sides[0].kind === "variable" &&
    !print(result).includes("±");
  if (isValueOfVariable && (key.form === "number" || key.form === "roots"))
    return `What is ${formula(result.sides[0])}?`;
  const names = result && key.form === "pair" ? variablesOf(result) : [];
  if (names.length === 2) return `What is the answer, written as $(${names.join(",")})$?`;
  return topic.questionId && !result ? "What is the answer to the question?" : PROMPTS[key.form];
}
