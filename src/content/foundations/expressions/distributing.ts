import { spotTheError } from "../../authoring/choices";
import { inline, math } from "../../authoring/math";
import { simplifyTask, task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const areaModel: Template = {
  name: "area-model",
  difficulty: 2,
  form: "simplified",
  suits: ["timed"],
  mistakes: ["distribute-first-term-only", "distribute-over-product"],
  make(random) {
    const a = random.int(2, 9);
    const b = random.int(1, 6);
    const c = random.int(1, 9);
    const first = math`${b}x`;
    return {
      ...task(
        "Use the area model to write this without parentheses.",
        "Simplify",
        math`${a}(${first} + ${c})`,
      ),
      figure: { kind: "area-model", top: [first, `${c}`], side: [`${a}`], cells: [[null, null]] },
      answer: math`${a * b}x + ${a * c}`,
      hints: [
        `Both pieces of the rectangle are $${a}$ tall. What is the area of each?`,
        `The left piece is $${a}*${first}$ and the right piece is $${a}*${c}$. Add them.`,
      ],
    };
  },
};

const distributeAndCombine: Template = {
  name: "distribute-and-combine",
  difficulty: 2,
  form: "simplified",
  suits: ["placement", "chapterTest"],
  mistakes: ["distribute-first-term-only", "negative-factor-sign-lost"],
  make(random) {
    const a = random.signed(2, 6);
    const b = random.int(1, 4);
    const c = a > 0 ? -random.int(1, 8) : random.signed(1, 8);
    const d = random.intExcept(-9, 9, 0, -a * b);
    return {
      ...simplifyTask(math`${a}(${b}x + ${c}) + ${d}x`),
      answer: math`${a * b + d}x + ${a * c}`,
      hints: [
        `The $${a}$ multiplies both terms inside the parentheses.`,
        `Distributing gives ${inline`${a * b}x + ${a * c}`}. Now bring in the ${inline`${d}x`}.`,
      ],
    };
  },
};

const divideEachTerm: Template = {
  name: "divide-each-term",
  difficulty: 2,
  form: "simplified",
  mistakes: ["cancel-one-term"],
  make(random) {
    const divisor = random.int(2, 8);
    const a = random.signed(1, 6);
    const b = random.signed(1, 9);
    const first = math`${a * divisor}x`;
    return {
      ...task(
        "Simplify. Write your answer with no fraction bar.",
        "Simplify",
        math`(${first} + ${b * divisor})/${divisor}`,
      ),
      answer: math`${a}x + ${b}`,
      hints: [
        `The $${divisor}$ divides everything above the bar, not just $${first}$.`,
        `Divide $${first}$ by $${divisor}$. Then divide $${b * divisor}$ by $${divisor}$.`,
      ],
    };
  },
};

const subtractedGroup: Template = {
  name: "subtracted-group",
  difficulty: 3,
  form: "simplified",
  suits: ["chapterTest"],
  mistakes: ["minus-not-distributed", "negative-factor-sign-lost"],
  make(random) {
    const a = random.int(2, 6);
    const b = random.signed(1, 6);
    const c = random.pick([1, 1, 2, 3, 4]);
    const d = random.intExcept(1, 5, a / c);
    const e = random.intExcept(-8, 8, 0, (a * b) / c);
    const group = math`${d}x + ${e}`;
    return {
      ...simplifyTask(math`${a}(x + ${b}) - ${c}(${group})`),
      answer: math`${a - c * d}x + ${a * b - c * e}`,
      hints: [
        `The minus sign applies to both terms of $${group}$.`,
        `Multiply ${inline`${d}x`} and $${e}$ each by $${-c}$. Then distribute the $${a}$ in the first group.`,
      ],
    };
  },
};

const groupAndPower: Template = {
  name: "group-and-power",
  difficulty: 3,
  form: "simplified",
  suits: ["placement", "chapterTest"],
  mistakes: ["negative-factor-sign-lost", "minus-taken-into-power"],
  make(random) {
    const a = -random.int(2, 5);
    const b = random.int(2, 5);
    const base = random.int(3, 5);
    const c = random.intExcept(-7, -1, base ** 2 / a);
    const d = random.intExcept(1, 7, -a * b);
    return {
      ...simplifyTask(math`${a}(${b}x + ${c}) + ${d}x - ${base}^2`),
      answer: math`${a * b + d}x + ${a * c - base ** 2}`,
      hints: [
        `Watch two signs: the one in ${inline`${a} * ${c}`} and the one in front of $${base}^2$.`,
        `Distributing gives ${inline`${a * b}x + ${a * c}`}. Work out $${base}^2$, then combine like terms.`,
      ],
    };
  },
};

const spotDistributingError: Template = {
  name: "spot-distributing-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["distribute-first-term-only", "negative-factor-sign-lost", "combine-unlike-terms"],
  make(random) {
    const c = random.int(2, 5);
    const a = c + random.int(2, 4);
    const b = random.int(2, 7);
    const d = random.int(2, 7);
    const second = `-${c}(x-${d})`;
    return {
      ...spotTheError(random, {
        goal: `simplify $${a}(x+${b})${second}$`,
        slips: {
          skipped: `The $${a}$ has to multiply the $${b}$ as well as the $x$.`,
          sign: `$-${c}$ times $-${d}$ is positive $${c * d}$.`,
          unlike: `$${a - c}x$ and $${a * b + c * d}$ are not like terms, so they can’t be combined.`,
        },
        work(slip) {
          const first = slip === "skipped" ? b : a * b;
          const last = slip === "sign" ? -c * d : c * d;
          return [
            math`${a}x + ${first} ${second}`,
            math`${a}x + ${first} - ${c}x + ${last}`,
            slip === "unlike" ? math`${a - c + first + last}x` : math`${a - c}x + ${first + last}`,
          ];
        },
      }),
      hints: [
        `Did the $${a}$ and the $-${c}$ each reach both terms in their parentheses?`,
        `Multiply out $${a}(x+${b})$ and $${second}$ yourself, then compare line by line.`,
      ],
    };
  },
};

export const distributingTemplates = [
  areaModel,
  distributeAndCombine,
  divideEachTerm,
  subtractedGroup,
  groupAndPower,
  spotDistributingError,
];
