import { spotTheError, whichStepIsNext } from "../../authoring/choices";
import { fraction, inline, math } from "../../authoring/math";
import { properFraction } from "../../authoring/numbers";
import { step, undoAdding, workedSteps } from "../../authoring/steps";
import { bill, person } from "../../authoring/stories";
import { equationTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";

const twoSteps: Template = {
  name: "two-steps",
  difficulty: 2,
  form: "number",
  suits: ["timed", "chapterTest"],
  mistakes: ["move-term-keep-sign"],
  make(random) {
    const x = random.signed(1, 10);
    const a = random.int(2, 9);
    const b = random.signed(1, 15);
    return {
      ...equationTask(math`${a}x + ${b} = ${a * x + b}`),
      answer: x,
      hints: [`Get $${a}x$ alone before you deal with the $${a}$.`, `${undoAdding(b)}.`],
    };
  },
};

const withDivision: Template = {
  name: "with-division",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["divide-instead-of-multiply"],
  make(random) {
    const a = random.int(2, 8);
    const b = random.signed(1, 12);
    const quotient = random.signed(2, 9);
    return random.coin()
      ? {
          ...equationTask(math`x/${a} + ${b} = ${quotient + b}`),
          answer: a * quotient,
          hints: [`Get $x/${a}$ alone before you undo the division.`, `${undoAdding(b)}.`],
        }
      : {
          ...equationTask(math`(x + ${b})/${a} = ${quotient}`),
          answer: a * quotient - b,
          hints: [
            `All of ${inline`x + ${b}`} is divided by $${a}$, so undo the division first.`,
            `Multiply both sides by $${a}$.`,
          ],
        };
  },
};

const subtractedVariable: Template = {
  name: "subtracted-variable",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["drop-negative-coefficient"],
  make(random) {
    const x = random.signed(2, 9);
    const a = random.int(1, 7);
    const b = random.int(2, 20);
    return {
      ...equationTask(math`${b} - ${a}x = ${b - a * x}`),
      answer: x,
      hints: [
        `The minus sign belongs to the $x$ term, so its coefficient is $${-a}$.`,
        `${undoAdding(b)}. That leaves ${inline`${-a}x`} on the left.`,
      ],
    };
  },
};

const billStory: Template = {
  name: "bill-story",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const { seller, fee, feeFor, rate, unit, count } = bill(random);
    const total = fee + rate * count;
    const equation = math`${rate}x + ${fee} = ${total}`;
    const problem = `Solve: ${equation}`;
    return {
      stem: `${seller} charges ${money(fee)} for ${feeFor}, plus ${money(rate)} per ${unit}. ${person(random)} pays ${money(total)} in all. How many ${unit}s is that for? Enter a number.`,
      problem,
      answer: count,
      hints: [
        `The ${money(fee)} is paid once. The ${money(rate)} is paid for every ${unit}.`,
        `Let $x$ be the number of ${unit}s, and solve $${equation}$.`,
      ],
      steps: [step(`Let $x$ be the number of ${unit}s.`, equation), ...workedSteps(problem)],
    };
  },
};

const nextStep: Template = {
  name: "next-step",
  difficulty: 2,
  form: "choice",
  mistakes: ["move-term-keep-sign", "change-one-side-only", "divide-some-terms"],
  make(random) {
    const a = random.int(2, 6);
    const b = a * random.signed(1, 4);
    const c = a * random.intExcept(2, 10, b / a);
    return {
      ...whichStepIsNext(random, {
        goal: "solve this equation",
        from: math`${a}x + ${b} = ${c}`,
        reason: `${undoAdding(b)}.`,
        right: math`${a}x = ${c - b}`,
        wrong: [
          ["move-term-keep-sign", math`${a}x = ${c + b}`],
          ["change-one-side-only", math`${a}x = ${c}`],
          ["divide-some-terms", math`x + ${b} = ${c / a}`],
        ],
      }),
      hints: [
        `A correct step does the same thing to all of ${inline`${a}x + ${b}`} and to $${c}$.`,
        `${undoAdding(b)}. What does the right side become?`,
      ],
    };
  },
};

const fractionCoefficient: Template = {
  name: "fraction-coefficient",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["drop-negative-coefficient", "multiply-instead-of-divide"],
  make(random) {
    const a = properFraction(random, 7).neg();
    const x = Number(a.d) * random.signed(1, 6);
    const b = random.signed(1, 12);
    return {
      ...equationTask(math`${a}x + ${b} = ${a.mul(x).add(b)}`),
      answer: x,
      hints: [
        `Get ${inline`${a}x`} alone first. A reciprocal will then undo the fraction.`,
        `${undoAdding(b)}. Then multiply both sides by ${inline`${a.inverse()}`}.`,
      ],
    };
  },
};

const spotWrongInverse: Template = {
  name: "spot-wrong-inverse",
  difficulty: 3,
  form: "choice",
  mistakes: ["move-term-keep-sign", "divide-instead-of-multiply", "subtract-coefficient"],
  make(random) {
    const top = random.pick([3, 5, 7]);
    const bottom = random.pick([2, 4]);
    const alone = top * bottom * random.int(1, 2);
    const b = random.signed(2, 12);
    const term = `(${top}x)/${bottom}`;
    return {
      ...spotTheError(random, {
        goal: `solve ${inline`${term} + ${b} = ${alone + b}`}`,
        slips: {
          constant: `The $${Math.abs(b)}$ has to be undone with the opposite operation. ${undoAdding(b)}.`,
          division: `To undo dividing by $${bottom}$, multiply by $${bottom}$. Don’t divide again.`,
          coefficient: `$${top}x$ means $${top}$ times $x$, so divide by $${top}$. Don’t subtract it.`,
        },
        work(slip) {
          const first = slip === "constant" ? alone + 2 * b : alone;
          const second = slip === "division" ? first / bottom : first * bottom;
          const last = slip === "coefficient" ? second - top : fraction(second, top);
          return [`${term}=${first}`, `${top}x=${second}`, math`x = ${last}`];
        },
      }),
      hints: [
        `The lines should undo the $${Math.abs(b)}$, then the $${bottom}$, then the $${top}$. Does each use the inverse operation?`,
        `${undoAdding(b)} yourself, then keep going and compare each line.`,
      ],
    };
  },
};

export const twoStepTemplates = [
  twoSteps,
  withDivision,
  subtractedVariable,
  billStory,
  nextStep,
  fractionCoefficient,
  spotWrongInverse,
];
