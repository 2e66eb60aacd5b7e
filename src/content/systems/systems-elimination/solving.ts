import { formatStandardLine } from "../../authoring/lines";
import { inline } from "../../authoring/math";
import { formatPoint, pickPoint } from "../../authoring/plane";
import { buildSystemTask, formatSystem, pickSystem, scaleLine } from "../../authoring/systems";
import type { Template } from "../../authoring/types";

/** Neither coefficient of a pair divides the other. */
const COPRIME_PAIRS = [
  [2, 3],
  [3, 2],
  [2, 5],
  [5, 2],
  [3, 4],
  [4, 3],
  [3, 5],
  [5, 3],
  [4, 5],
  [5, 4],
] as const;

const add: Template = {
  name: "add",
  difficulty: 1,
  form: "pair",
  suits: ["timed", "chapterTest"],
  mistakes: ["combine-equations-unevenly"],
  make(random) {
    const solution = pickPoint(random, 6);
    const b = random.signed(1, 4);
    const [first, second] = pickSystem(random, solution, () => [
      random.int(1, 4),
      b,
      random.int(1, 4),
      -b,
    ]);
    return {
      ...buildSystemTask("elimination", formatSystem([first, second])),
      answer: formatPoint(solution),
      hints: [
        `What happens to ${inline`${b}y`} and ${inline`${-b}y`} if you add the equations?`,
        `Adding gives ${inline`${first.a + second.a}x = ${first.c + second.c}`}. Find $x$, then put it into either equation.`,
      ],
    };
  },
};

const subtract: Template = {
  name: "subtract",
  difficulty: 2,
  form: "pair",
  mistakes: ["combine-equations-unevenly"],
  make(random) {
    const solution = pickPoint(random, 6);
    const a = random.int(1, 5);
    const b = random.int(2, 6);
    const [first, second] = pickSystem(random, solution, () => [
      a,
      b,
      a,
      random.intExcept(-4, b - 2, 0, -b),
    ]);
    return {
      ...buildSystemTask("elimination", formatSystem([first, second])),
      answer: formatPoint(solution),
      hints: [
        `Both equations have ${inline`${a}x`}. Would adding or subtracting get rid of it?`,
        `Subtract the second from the first in every column: ${inline`${b - second.b}y = ${first.c - second.c}`}.`,
      ],
    };
  },
};

const scaleOne: Template = {
  name: "scale-one",
  difficulty: 2,
  form: "pair",
  suits: ["placement", "chapterTest"],
  mistakes: ["scale-some-terms"],
  make(random) {
    const solution = pickPoint(random);
    const factor = random.int(2, 4);
    const b = random.signed(1, 2);
    const [a1, a2] = random.pick(COPRIME_PAIRS);
    const [first, second] = pickSystem(random, solution, () => [a1, -b * factor, a2, b]);
    return {
      ...buildSystemTask("elimination", formatSystem([first, second])),
      answer: formatPoint(solution),
      hints: [
        `What could you multiply ${inline`${b}y`} by so that it cancels ${inline`${first.b}y`}?`,
        `Multiply the second equation by $${factor}$ to get $${formatStandardLine(scaleLine(second, factor))}$. Add that to the first.`,
      ],
    };
  },
};

const scaleBoth: Template = {
  name: "scale-both",
  difficulty: 3,
  form: "pair",
  suits: ["placement", "chapterTest"],
  mistakes: ["scale-some-terms", "combine-equations-unevenly"],
  make(random) {
    const solution = pickPoint(random, 4);
    const sign = random.sign();
    // The y terms have the smaller common multiple, so the hints and the engine both eliminate y.
    // Neither equation can be divided through to give y a coefficient of 1.
    const [[a1, a2], [b1, b2]] = random.until(
      () => [random.pick(COPRIME_PAIRS), random.pick(COPRIME_PAIRS)] as const,
      ([xPair, yPair]) =>
        yPair[0] * yPair[1] < xPair[0] * xPair[1] &&
        xPair[0] % yPair[0] !== 0 &&
        xPair[1] % yPair[1] !== 0,
    );
    const system = pickSystem(random, solution, () => [a1, sign * b1, a2, -sign * b2]);
    return {
      ...buildSystemTask("elimination", formatSystem(system)),
      answer: formatPoint(solution),
      hints: [
        `Look at the $y$ terms. What is the smallest number that $${b1}$ and $${b2}$ both go into?`,
        `Multiply the first equation by $${b2}$ and the second by $${b1}$. Then add them.`,
      ],
    };
  },
};

const bothCancel: Template = {
  name: "both-cancel",
  difficulty: 3,
  form: "pair",
  suits: ["chapterTest"],
  mistakes: ["scale-some-terms"],
  make(random) {
    const first = { a: random.int(1, 4), b: random.signed(1, 5), c: random.signed(1, 9) };
    const factor = random.signed(2, 3);
    const sameLine = scaleLine(first, factor);
    const isSameLine = random.coin();
    const second = isSameLine ? sameLine : { ...sameLine, c: random.pick([first.c, -sameLine.c]) };
    return {
      ...buildSystemTask("elimination", formatSystem([first, second])),
      answer: isSameLine ? "infinitely many solutions" : "no solution",
      hints: [
        `Make ${inline`${first.a}x`} cancel ${inline`${second.a}x`}, and watch what happens to the $y$ terms.`,
        `Multiply the first equation by $${-factor}$ and add it to the second. Is what’s left true or false?`,
      ],
    };
  },
};

export const solvingTemplates = [add, subtract, scaleOne, scaleBoth, bothCancel];
