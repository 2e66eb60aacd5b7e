import { readProblem } from "../../src/domain/algebra/reading/read-problem";
import { solve } from "../../src/domain/algebra/solvers/solve";
import { print } from "../../src/domain/algebra/syntax/print";
import { signChoices } from "../../src/domain/algebra/syntax/traverse";
import { floatValue } from "./float-value";

const TOLERANCE = 1e-7;
const ALLOWED_SIGNS = { "=": [0], "!=": [-1, 1], "<": [-1], "<=": [-1, 0], ">": [1], ">=": [0, 1] };

/** The outcome of reading and solving `text`. */
export function trySolveText(text) {
  const problem = readProblem(text);
  return problem.ok ? solve(problem.value) : problem;
}

export function solveText(text) {
  const outcome = trySolveText(text);
  if (!outcome.ok) throw new Error(`text "${text}" was declined: ${outcome.message}`);
  return outcome.value;
}

export function formatAnswer(text) {
  return print(solveText(text).answer);
}

/** The line after each step of the solution of `text`, joined by arrows. */
export function formatSolution(text) {
  return solveText(text)
    .steps.map(({ after }) => print(after))
    .join(" → ");
}

function compareSides(left, right, point) {
  const [a, b] = [floatValue(left, point), floatValue(right, point)];
  if (!Number.isFinite(a - b)) return NaN;
  return Math.abs(a - b) < TOLERANCE * Math.max(1, Math.abs(a)) ? 0 : Math.sign(a - b);
}

/** Evaluates a line in floating point, without the engine's exact arithmetic or its rules. */
export function isTrueAt(line, point) {
  if (line.kind === "phrase") return line.phrase === "all real numbers";
  if (line.kind === "list") {
    return line.items[line.joiner === "or" ? "some" : "every"]((item) => isTrueAt(item, point));
  }
  return line.comparators.every((comparator, index) =>
    signChoices(line.sides[index + 1]).some((right) =>
      ALLOWED_SIGNS[comparator].includes(compareSides(line.sides[index], right, point)),
    ),
  );
}
