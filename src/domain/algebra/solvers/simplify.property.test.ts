import fc from "fast-check";
import { SIMPLIFY_EXERCISES } from "../../../../test/support/arbitrary-exercises";
import { anyExpression } from "../../../../test/support/arbitrary-math";
import { findFalseEqualities, findValueChanges } from "../../../../test/support/expression-steps";
import { tryMath } from "../errors";
import { parseExpression } from "../syntax/parse";
import { print } from "../syntax/print";
import { simplifyExpression } from "./simplify";

const SAMPLING = { seed: 7, numRuns: 150 };
const POSITIVE_POINT = { x: 1.37, y: 2.21, f: 0.71, h: 1.93, P: 3.31 };
const MIXED_POINT = { x: -1.63, y: 0.77, f: -0.59, h: 1.31, P: -2.29 };

const SAMPLES = {
  ...Object.fromEntries(
    Object.entries(SIMPLIFY_EXERCISES).map(([topic, texts]) => [topic, fc.sample(texts, SAMPLING)]),
  ),
  "arbitrary trees": fc
    .sample(anyExpression, { ...SAMPLING, numRuns: 500 })
    .map((tree) => print(tree)),
};
const RESULTS = Object.entries(SAMPLES).flatMap(([topic, texts]) =>
  texts.map((text) => {
    const expr = parseExpression(text);
    const outcome = tryMath(() => simplifyExpression(expr));
    return { topic, text, expr, isDeclined: !outcome.ok, steps: outcome.value?.steps ?? [] };
  }),
);

function getResults(topic) {
  return RESULTS.filter((result) => result.topic === topic);
}

describe.each(Object.keys(SAMPLES))("%s", (topic) => {
  const allSteps = getResults(topic).flatMap(({ steps }) => steps);

  test("each step keeps the value", () => {
    expect(allSteps.length).toBeGreaterThan(SAMPLING.numRuns);
    expect(findValueChanges(allSteps, POSITIVE_POINT)).toEqual([]);
  });

  test("each equality in a reason is true", () => {
    expect(findFalseEqualities(allSteps, POSITIVE_POINT)).toEqual([]);
  });

  test("each step starts from the previous line", () => {
    for (const { expr, steps } of getResults(topic)) {
      const lines = [expr, ...steps.map(({ after }) => after)].map((line) => print(line));
      expect(steps.map(({ before }) => print(before))).toEqual(lines.slice(0, -1));
    }
  });

  test("no line is repeated", () => {
    for (const { expr, steps } of getResults(topic)) {
      const lines = [print(expr), ...steps.map(({ after }) => print(after))];
      expect(lines).toEqual([...new Set(lines)]);
    }
  });

  test("each new expression has a highlight", () => {
    const lines = allSteps
      .filter(({ after }) => after.kind !== "phrase")
      .map(({ after, changed }) => print(after, changed));
    expect(lines.filter((line) => !line.includes("⟦"))).toEqual([]);
  });
});

test.each(Object.keys(SIMPLIFY_EXERCISES))("no exercise on %s is declined", (topic) => {
  const declined = getResults(topic).filter(({ isDeclined }) => isDeclined);
  expect(declined.map(({ text }) => text)).toEqual([]);
});

test("a solution holds for negative variables unless it states that they are positive", () => {
  const fromProblem = RESULTS.filter(
    ({ steps }) =>
      !steps.some(({ reason }) => reason.includes("takes the variables to be positive")),
  ).flatMap(({ expr, steps }) => steps.map(({ rule, after }) => ({ rule, before: expr, after })));
  expect(findValueChanges(fromProblem, MIXED_POINT)).toEqual([]);
});
