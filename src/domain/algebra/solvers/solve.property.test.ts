import fc from "fast-check";
import { ALL_PROBLEMS } from "../../../../test/support/arbitrary-problems";
import { trySolveText } from "../../../../test/support/solution-steps";
import { findFigureFaults } from "../../figures/faults";
import { markupFaults } from "../../typeset/faults";
import { checkAnswer } from "../checking/check-answer";
import { readProblem } from "../reading/read-problem";
import { stepMarkup } from "../steps/step";
import { print } from "../syntax/print";
import { getAnswerKey } from "./answer-key";
import { describeProblem } from "./describe";
import { getSolutionFigure } from "./figure";

const SAMPLING = { seed: 11, numRuns: 20 };

describe.each(Object.entries(ALL_PROBLEMS))("%s", (_topic, arbitrary) => {
  const results = fc.sample(arbitrary, SAMPLING).map((text) => ({ text, ...trySolveText(text) }));

  /** The faults that `findFaults` reports, each prefixed with its problem. */
  function collectFaults(findFaults) {
    return results
      .filter(({ ok }) => ok)
      .flatMap(({ text, value }) => findFaults(value).map((fault) => `${text}: ${fault}`));
  }

  test("no problem is declined", () => {
    expect(
      results.filter(({ ok }) => !ok).map(({ text, message }) => `${text}: ${message}`),
    ).toEqual([]);
  });

  test("no line is repeated", () => {
    const findRepeats = ({ steps }) =>
      steps
        .map(({ after }) => print(after))
        .filter((line, index, lines) => lines.indexOf(line) < index);
    expect(collectFaults(findRepeats)).toEqual([]);
  });

  test("every step can be typeset", () => {
    expect(collectFaults(({ steps }) => steps.map(stepMarkup).flatMap(markupFaults))).toEqual([]);
  });

  test("the answer key accepts the answer and the last line", () => {
    const findRejected = (solution) =>
      [solution.answer, solution.steps.at(-1)?.after ?? solution.answer]
        .map((line) => print(line))
        .filter((typed) => checkAnswer(getAnswerKey(solution), typed).verdict !== "correct");
    expect(collectFaults(findRejected)).toEqual([]);
  });

  test("the description reads back to the same problem", () => {
    const problems = results.flatMap(({ value }) => value?.problem ?? []);
    expect(problems.map((problem) => readProblem(describeProblem(problem)).value)).toEqual(
      problems,
    );
  });

  test("the figure has no layout faults", () => {
    const findFaults = (solution) =>
      [getSolutionFigure(solution) ?? []].flat().flatMap(findFigureFaults);
    expect(collectFaults(findFaults)).toEqual([]);
  });
});
