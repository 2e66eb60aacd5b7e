import { range } from "es-toolkit";
import fc from "fast-check";
import {
  ALL_TEMPLATES,
  CHAIN_TEMPLATES,
  generateProblem,
  generateWorkWithSlip,
  getSolutionLines,
} from "../../../dev/bench/work-samples";
import { print } from "../../../src/domain/algebra/syntax/print";
import { checkWork } from "../../../src/domain/algebra/work/check-work";
import { Random } from "../../../src/domain/random";
import { anyExpression } from "../../support/arbitrary-math";

test.each(ALL_TEMPLATES)(
  "the engine's solution of %s passes with any lines skipped",
  (template) => {
    const random = new Random(1);
    for (const problem of range(12).map(() => generateProblem(template, random))) {
      const lines = getSolutionLines(problem);
      const work = [problem, ...lines.slice(0, -1).filter(() => random.coin()), lines.at(-1)];
      expect({ work, isFinished: checkWork(work).isFinished }).toEqual({ work, isFinished: true });
    }
  },
);

/** Each builds work from distinct primes by plain arithmetic. The line at index 2 has the mistake. */
const PLANTED_MISTAKES = {
  "distribute-first-term-only": (a, b, c) => [
    `${a}(x+${b})+1=${c + 1}`,
    `${a}(x+${b})=${c}`,
    `${a}x+${b}=${c}`,
    `${a}x=${c - b}`,
  ],
  "negative-factor-sign-lost": (a, b, c) => [
    `${c}-${a}(x+${b}+0)`,
    `${c}-${a}(x+${b})`,
    `${c + a * b}-${a}x`,
  ],
  "move-term-keep-sign": (a, b, c) => [
    `${a + 1}x+${b}=x+${c}`,
    `${a}x+${b}=${c}`,
    `${a}x=${c + b}`,
    `x=${c + b}/${a}`,
  ],
  "subtract-coefficient": (a, b, c) => [
    `${a}x-${b}=${a * c - b}`,
    `${a}x=${a * c}`,
    `x=${a * c - a}`,
  ],
  "clear-fraction-some-terms": (a, b, c) => [
    `${c}=x/${a}+${b}`,
    `x/${a}+${b}=${c}`,
    `x+${b}=${a * c}`,
  ],
  "no-flip-on-negative": (a, b, c) => [`${b}-${a}x<${a * c + b}`, `-${a}x<${a * c}`, `x<-${c}`],
  "product-multiplies-exponents": (a, b, c) => [
    `x^${a}*${c}x^${b}`,
    `${c}x^${a}*x^${b}`,
    `${c}x^${a * b}`,
  ],
  "square-each-term": (a, b, c) => [
    `${c}+(${a}x+${b})^2`,
    `(${a}x+${b})^2+${c}`,
    `${a * a}x^2+${b * b + c}`,
  ],
  "root-sign-copied": (a, b) => [
    `x^2+${a + b}x+${a * b}=0`,
    `(x+${a})(x+${b})=0`,
    `x=${a} or x=${b}`,
  ],
};

test.each(Object.entries(PLANTED_MISTAKES))("a planted %s is found at its line", (id, build) => {
  const random = new Random(2);
  for (const primes of range(15).map(() => random.shuffle([3, 5, 7, 11, 13, 17, 19]))) {
    const work = build(...primes);
    const { firstWrongIndex, lines } = checkWork(work);
    expect({ work, firstWrongIndex, id: lines[2].mistakeId }).toEqual({
      work,
      firstWrongIndex: 2,
      id,
    });
  }
});

describe("a random arithmetic slip", () => {
  const random = new Random(3);
  const results = range(300)
    .map(() => generateWorkWithSlip(random.pick(CHAIN_TEMPLATES), random))
    .map((work) => ({ work, report: checkWork(work) }));

  test("is found at its line", () => {
    const missed = results.filter(({ work, report }) => report.firstWrongIndex !== work.length - 1);
    expect(missed.map(({ work }) => work)).toEqual([]);
  });

  test("is given a name less than 10% of the time", () => {
    const named = results.filter(({ report }) => report.lines.at(-1).mistakeId);
    expect(named.length / results.length).toBeLessThan(0.1);
  });
});

test("any keystrokes get a status in work on any problem", () => {
  const random = new Random(4);
  const problems = ALL_TEMPLATES.map((template) => generateProblem(template, random));
  const keys = fc.constantFrom(..."0123xymb+-/^().,==<>±√| ", " or ", "None");
  const line = fc.oneof(
    fc.string({ unit: keys, maxLength: 7 }),
    fc
      .tuple(anyExpression, anyExpression)
      .map((sides) => sides.map((side) => print(side)).join("=")),
  );
  fc.assert(
    fc.property(fc.constantFrom(...problems), line, (problem, text) => {
      expect(checkWork([problem, text]).lines[1].status).not.toBe("unchecked");
    }),
    { seed: 1, numRuns: 500 },
  );
});
