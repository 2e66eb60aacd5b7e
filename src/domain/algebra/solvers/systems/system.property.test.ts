import fc from "fast-check";
import { TWO_VARIABLE_PROBLEMS } from "../../../../../test/support/arbitrary-problems";
import { floatValue } from "../../../../../test/support/float-value";
import { isTrueAt, trySolveText } from "../../../../../test/support/solution-steps";
import { print } from "../../syntax/print";

const SAMPLING = { seed: 5, numRuns: 200 };
const TOLERANCE = 1e-9;

function measureCoefficients({ sides: [left, right] }) {
  const evaluate = (x, y) => floatValue(left, { x, y }) - floatValue(right, { x, y });
  const c = -evaluate(0, 0);
  return [evaluate(1, 0) + c, evaluate(0, 1) + c, c];
}

/** Solves by Cramer's rule: a point, or the phrase for a singular system. */
function solveByDeterminants(equations) {
  const [[a, b, c], [d, e, f]] = equations.map(measureCoefficients);
  const [determinant, x, y] = [a * e - b * d, c * e - b * f, a * f - c * d];
  if (Math.abs(determinant) > TOLERANCE) return { x: x / determinant, y: y / determinant };
  return Math.hypot(x, y) > TOLERANCE ? "no solution" : "infinitely many solutions";
}

function sampleSolutions(topic) {
  return fc
    .sample(TWO_VARIABLE_PROBLEMS[topic], SAMPLING)
    .flatMap((text) => trySolveText(text).value ?? []);
}

test("every line of a linear system agrees with Cramer's rule", () => {
  const falseLines = sampleSolutions("system").flatMap(({ problem, steps, answer }) => {
    const expected = solveByDeterminants(problem.equations);
    if (typeof expected === "string") return print(answer) === expected ? [] : problem.equations;
    return steps.map(({ after }) => after).filter((line) => !isTrueAt(line, expected));
  });
  expect(falseLines.map((line) => print(line))).toEqual([]);
});

test("every solution of a linear-quadratic system satisfies both equations", () => {
  const unsatisfied = sampleSolutions("linear-quadratic system").flatMap(({ problem, answer }) =>
    (answer.items ?? [])
      .filter(({ kind }) => kind === "tuple")
      .map(({ items: [x, y] }) => ({ x: floatValue(x), y: floatValue(y) }))
      .flatMap((point) => problem.equations.filter((line) => !isTrueAt(line, point))),
  );
  expect(unsatisfied.map((line) => print(line))).toEqual([]);
});
