import { lcm } from "../../../domain/algebra/exact/integers";
import { inline, math } from "../../authoring/math";
import { step, undoAdding, workedSteps } from "../../authoring/steps";
import { twoPeople } from "../../authoring/stories";
import { equationTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";

const combineFirst: Template = {
  name: "combine-first",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["bare-variable-counts-zero", "combine-unlike-terms"],
  make(random) {
    const x = random.intExcept(-5, 9, 0);
    const total = random.int(2, 9);
    const a = random.intExcept(1, 9, total);
    const b = random.signed(1, 10);
    return {
      ...equationTask(math`${a}x + ${b} + ${total - a}x = ${total * x + b}`),
      answer: x,
      hints: [
        `${inline`${a}x`} and ${inline`${total - a}x`} are like terms on the same side.`,
        `Combine them to get $${total}x$. Then it is a two-step equation.`,
      ],
    };
  },
};

const distributeFirst: Template = {
  name: "distribute-first",
  difficulty: 2,
  form: "number",
  suits: ["placement", "chapterTest"],
  mistakes: ["distribute-first-term-only", "negative-factor-sign-lost", "divide-some-terms"],
  make(random) {
    const x = random.signed(1, 6);
    const a = random.signed(2, 5);
    const b = random.int(1, 3);
    const c = random.signed(1, 6);
    const d = random.signed(1, 12);
    const group = math`${b}x + ${c}`;
    return {
      ...equationTask(math`${a}(${group}) + ${d} = ${a * (b * x + c) + d}`),
      answer: x,
      hints: [
        `The $${a}$ multiplies both terms of $${group}$.`,
        `Distribute to get ${inline`${a * b}x + ${a * c} + ${d}`} on the left, then combine the constants.`,
      ],
    };
  },
};

const bothSides: Template = {
  name: "both-sides",
  difficulty: 2,
  form: "number",
  suits: ["placement", "chapterTest", "timed"],
  mistakes: ["move-term-keep-sign", "change-one-side-only"],
  make(random) {
    const x = random.signed(1, 7);
    const a = random.int(2, 8);
    const c = random.intExcept(-3, 7, 0, a);
    const b = random.intExcept(-12, 12, 0, (c - a) * x);
    return {
      ...equationTask(math`${a}x + ${b} = ${c}x + ${(a - c) * x + b}`),
      answer: x,
      hints: [
        `$${a}x$ and ${inline`${c}x`} are on opposite sides. Gather them on one side.`,
        `${undoAdding(math`${Math.min(a, c)}x`)}.`,
      ],
    };
  },
};

const catchUpStory: Template = {
  name: "catch-up-story",
  difficulty: 2,
  form: "number",
  make(random) {
    const [ahead, behind] = twoPeople(random);
    const x = random.int(3, 9);
    const slow = random.int(4, 12);
    const fast = slow + random.int(2, 6);
    const low = 5 * random.int(2, 8);
    const high = low + (fast - slow) * x;
    const [unit, story] = random.pick([
      [
        "weeks",
        `${ahead} has ${money(high)} and saves ${money(slow)} a week. ${behind} has ${money(low)} and saves ${money(fast)} a week. After how many weeks will they have the same amount?`,
      ],
      [
        "days",
        `${ahead} has read ${high} pages of a novel and reads ${slow} more each day. ${behind} has read ${low} pages and reads ${fast} more each day. After how many days will they be on the same page?`,
      ],
      [
        "minutes",
        `One tank holds ${high} liters of water and gains ${slow} liters a minute. Another holds ${low} liters and gains ${fast} liters a minute. After how many minutes will they hold the same amount?`,
      ],
    ] as const);
    const equation = `${high}+${slow}x=${low}+${fast}x`;
    const problem = `Solve: ${equation}`;
    return {
      stem: `${story} Enter a number.`,
      problem,
      answer: x,
      hints: [
        `After $x$ ${unit}, the first amount is $${high}+${slow}x$. What is the second?`,
        `Set the two amounts equal: $${equation}$.`,
      ],
      steps: [step(`After $x$ ${unit}, the amounts are equal.`, equation), ...workedSteps(problem)],
    };
  },
};

const groupsOnBothSides: Template = {
  name: "groups-on-both-sides",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["minus-not-distributed", "negative-factor-sign-lost"],
  make(random) {
    const x = random.signed(1, 7);
    const a = random.int(2, 5);
    const b = random.signed(1, 5);
    const c = random.int(1, 4);
    const d = random.intExcept(-6, 6, 0, -x - (a * (x + b)) / c);
    return {
      ...equationTask(math`${a}(x + ${b}) = ${a * (x + b) + c * (x + d)} - ${c}(x + ${d})`),
      answer: x,
      hints: [
        `Clear both sets of parentheses. The minus sign applies to all of ${inline`x + ${d}`}.`,
        `The left side becomes ${inline`${a}x + ${a * b}`}. On the right, distribute $${-c}$.`,
      ],
    };
  },
};

const clearFractions: Template = {
  name: "clear-fractions",
  difficulty: 3,
  form: "number",
  suits: ["placement", "chapterTest"],
  mistakes: ["clear-fraction-some-terms"],
  make(random) {
    const p = random.int(2, 6);
    const q = random.intExcept(2, 6, p);
    const common = Number(lcm(BigInt(p), BigInt(q)));
    const x = common * random.signed(1, common > 12 ? 1 : 3);
    const gap = x / p - x / q;
    const b = random.intExcept(-5, 5, 0, -gap);
    return {
      ...equationTask(math`x/${p} + ${b} = x/${q} + ${gap + b}`),
      answer: x,
      hints: [
        `What is the smallest number that both $${p}$ and $${q}$ go into?`,
        `Multiply all four terms by $${common}$, even the two with no fraction.`,
      ],
    };
  },
};

const clearDecimals: Template = {
  name: "clear-decimals",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const x = random.signed(2, 9);
    const c = random.int(1, 9);
    const a = random.intExcept(c + 2, c + 8, 10);
    const b = random.intExcept(-30, 30, 0, (c - a) * x);
    return {
      ...equationTask(math`${a / 10}x + ${b / 10} = ${c / 10}x + ${((a - c) * x + b) / 10}`),
      answer: x,
      hints: [
        `What could you multiply by to make $${a / 10}$ and $${c / 10}$ whole numbers?`,
        `Multiply every term by $10$. The left side becomes ${inline`${a}x + ${b}`}.`,
      ],
    };
  },
};

export const solvingTemplates = [
  combineFirst,
  distributeFirst,
  bothSides,
  catchUpStory,
  groupsOnBothSides,
  clearFractions,
  clearDecimals,
];
