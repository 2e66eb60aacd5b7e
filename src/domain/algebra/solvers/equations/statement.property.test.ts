import { range } from "es-toolkit/math";
import fc from "fast-check";
import {
  EQUIVALENCE_PROBLEMS,
  EXTRANEOUS_PROBLEMS,
  TWO_VARIABLE_PROBLEMS,
} from "../../../../../test/support/arbitrary-problems";
import { floatValue } from "../../../../../test/support/float-value";
import { isTrueAt, trySolveText } from "../../../../../test/support/solution-steps";
import { tryMath } from "../../errors";
import { approximate } from "../../exact/surds";
import { solutionSet } from "../../sets/solution-set";
import { getSubsteps } from "../../steps/step";
import { print } from "../../syntax/print";

const SAMPLING = { seed: 3, numRuns: 80 };

function sampleSolutions(arbitrary) {
  return fc.sample(arbitrary, SAMPLING).flatMap((text) => trySolveText(text).value ?? []);
}

function listLines({ steps }) {
  return steps.flatMap((step) => [...(getSubsteps(step) ?? []), step]).map(({ after }) => after);
}

/** Integers, and points at and around the boundaries of the problem and of its last two lines. */
function listTestPoints({ problem, steps, answer }) {
  return [problem.statement, steps.at(-1)?.before ?? answer, answer]
    .flatMap((line) => tryMath(() => solutionSet(line, "x")).value?.cuts.map(approximate) ?? [])
    .flatMap((boundary) => [boundary - 0.05, boundary, boundary + 0.05])
    .concat(range(-3, 4))
    .map((x) => ({ x }));
}

/** Describes each of the selected lines for which `isValid(wasTrue, isTrue)` fails at some point. */
function findInvalidLines(solutions, selectLines, isValid) {
  return solutions.flatMap((solution) => {
    const { statement } = solution.problem;
    const points = listTestPoints(solution);
    return selectLines(solution)
      .filter(
        (line) =>
          !points.every((point) => isValid(isTrueAt(statement, point), isTrueAt(line, point))),
      )
      .map((line) => `${print(statement)} → ${print(line)}`);
  });
}

test.each(Object.entries(EQUIVALENCE_PROBLEMS))(
  "%s: each step keeps the solution set",
  (_topic, arbitrary) => {
    expect(findInvalidLines(sampleSolutions(arbitrary), listLines, Object.is)).toEqual([]);
  },
);

describe.each(Object.entries(EXTRANEOUS_PROBLEMS))("%s", (_topic, arbitrary) => {
  const solutions = sampleSolutions(arbitrary);

  test("no step loses a solution", () => {
    expect(findInvalidLines(solutions, listLines, (wasTrue, isTrue) => isTrue || !wasTrue)).toEqual(
      [],
    );
  });

  test("the answer has no extraneous solution", () => {
    expect(findInvalidLines(solutions, ({ answer }) => [answer], Object.is)).toEqual([]);
  });
});

test("literal: the answer satisfies the problem and every step", () => {
  const falseLines = sampleSolutions(TWO_VARIABLE_PROBLEMS.literal).flatMap((solution) => {
    const given = { y: 1.37, z: -2.21 };
    const point = { ...given, x: floatValue(solution.answer.sides[1], given) };
    return [solution.problem.statement, ...listLines(solution)].filter(
      (line) => !isTrueAt(line, point),
    );
  });
  expect(falseLines.map((line) => print(line))).toEqual([]);
});
