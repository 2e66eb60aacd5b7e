import type { Random } from "../../../domain/random";
import { whichStepIsNext } from "../../authoring/choices";
import { fraction, inline, math } from "../../authoring/math";
import { undoAdding } from "../../authoring/steps";
import { formulaTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const LETTERS = [
  ["a", "b", "c"],
  ["p", "q", "r"],
  ["k", "m", "n"],
  ["r", "s", "t"],
  ["u", "v", "w"],
  ["c", "n", "d"],
  ["w", "t", "k"],
] as const;

/** The letter that a formula gives, the one to solve for, and one more. */
function threeLetters(random: Random): readonly [string, string, string] {
  const [first, second, third] = random.pick(LETTERS);
  return random.coin() ? [first, second, third] : [third, first, second];
}

const oneStepFormula: Template = {
  name: "one-step-formula",
  difficulty: 1,
  form: "isolated",
  mistakes: ["subtract-coefficient", "divide-upside-down"],
  make(random) {
    const [whole, letter, other] = threeLetters(random);
    const [side, solved, done, undo] = random.pick([
      [`${other}${letter}`, `${whole}/${other}`, "multiplied by", "Divide both sides by"],
      [`${letter}/${other}`, `${whole}${other}`, "divided by", "Multiply both sides by"],
      [`${letter}+${other}`, `${whole}-${other}`, "increased by", "From both sides, subtract"],
      [`${letter}-${other}`, `${whole}+${other}`, "decreased by", "To both sides, add"],
    ] as const);
    return {
      ...formulaTask(letter, `${whole}=${side}`),
      answer: `${letter}=${solved}`,
      hints: [`$${letter}$ is ${done} $${other}$. What undoes that?`, `${undo} $${other}$.`],
    };
  },
};

const twoStepFormula: Template = {
  name: "two-step-formula",
  difficulty: 2,
  form: "isolated",
  suits: ["chapterTest"],
  mistakes: ["move-term-keep-sign", "divide-some-terms"],
  make(random) {
    const [whole, letter, other] = threeLetters(random);
    const a = random.int(2, 9);
    const b = random.intExcept(-7, 7, 0, a, -a);
    return {
      ...formulaTask(letter, math`${whole} = ${a}${letter} + ${b}${other}`),
      answer: math`${letter} = (${whole} - ${b}${other})/${a}`,
      hints: [
        `Treat $${whole}$ and $${other}$ like numbers, and get $${a}${letter}$ alone first.`,
        `${undoAdding(math`${b}${other}`)}. Then divide all of each side by $${a}$.`,
      ],
    };
  },
};

const solveForY: Template = {
  name: "solve-for-y",
  difficulty: 2,
  form: "isolated",
  suits: ["chapterTest"],
  mistakes: ["divide-some-terms", "drop-negative-coefficient"],
  make(random) {
    const b = random.signed(2, 5);
    const a = random.coin() ? Math.abs(b) * random.int(1, 4) : random.signed(1, 7);
    const intercept = random.signed(1, 8);
    return {
      ...formulaTask("y", math`${a}x + ${b}y = ${b * intercept}`),
      answer: math`y = ${fraction(-a, b)}x + ${intercept}`,
      hints: [
        `Get ${inline`${b}y`} alone first, keeping its sign.`,
        `${undoAdding(math`${a}x`)}. Then divide every term by $${b}$.`,
      ],
    };
  },
};

const nextFormulaStep: Template = {
  name: "next-formula-step",
  difficulty: 2,
  form: "choice",
  mistakes: ["move-term-keep-sign", "divide-some-terms", "subtract-coefficient"],
  make(random) {
    const [whole, letter, other] = threeLetters(random);
    const a = random.int(2, 9);
    const b = random.signed(1, 6);
    const target = `${a}${letter}`;
    const move = undoAdding(math`${b}${other}`);
    return {
      ...whichStepIsNext(random, {
        goal: `solve this formula for $${letter}$`,
        from: math`${whole} = ${target} + ${b}${other}`,
        reason: `${move}.`,
        right: math`${whole} - ${b}${other} = ${target}`,
        wrong: [
          ["move-term-keep-sign", math`${whole} + ${b}${other} = ${target}`],
          ["divide-some-terms", math`${whole}/${a} = ${letter} + ${b}${other}`],
          ["subtract-coefficient", math`${whole} - ${a} = ${letter} + ${b}${other}`],
        ],
      }),
      hints: [`What is in the way of $${target}$ being alone on its side?`, `${move}.`],
    };
  },
};

const fractionFormula: Template = {
  name: "fraction-formula",
  difficulty: 3,
  form: "isolated",
  suits: ["chapterTest"],
  mistakes: ["clear-fraction-some-terms", "divide-instead-of-multiply"],
  make(random) {
    const [whole, letter, other] = threeLetters(random);
    const bottom = random.int(2, 6);
    const top = random.pick([5, 7].filter((prime) => prime !== bottom));
    const cleared = `${bottom}${whole}`;
    const [side, solved] = random.pick([
      [`(1/${bottom})${other}${letter}`, `(${cleared})/${other}`],
      [`(${letter}+${other})/${bottom}`, `${cleared}-${other}`],
      [`(${top}${letter}-${other})/${bottom}`, `(${cleared}+${other})/${top}`],
      [`${letter}/${bottom}-${other}`, `${cleared}+${bottom}${other}`],
      [`(${top}/${bottom})(${letter}-${other})`, `(${cleared})/${top}+${other}`],
    ] as const);
    return {
      ...formulaTask(letter, `${whole}=${side}`),
      answer: `${letter}=${solved}`,
      hints: [
        `Clear the fraction first. What undoes dividing by $${bottom}$?`,
        `Multiply all of both sides by $${bottom}$. The left side becomes $${cleared}$.`,
      ],
    };
  },
};

export const formulaTemplates = [
  oneStepFormula,
  twoStepFormula,
  solveForY,
  nextFormulaStep,
  fractionFormula,
];
