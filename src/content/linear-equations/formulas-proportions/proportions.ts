import { inline, math } from "../../authoring/math";
import { properFraction } from "../../authoring/numbers";
import { step, workedSteps } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import { equationTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const ratioTable: Template = {
  name: "ratio-table",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const [input, output, least, most] = random.pick([
      ["Tickets", "Dollars", 5, 12],
      ["Hours", "Miles biked", 7, 12],
      ["Packs", "Stickers", 4, 12],
      ["Tables", "Chairs", 4, 8],
      ["Minutes", "Gallons", 2, 6],
    ] as const);
    const rate = random.int(least, most);
    const first = random.int(2, 4);
    const second = first + random.int(1, 3);
    const last = second + random.int(2, 5);
    const rows = [first, second, last].map((amount) => [
      `$${amount}$`,
      amount === last ? "$x$" : `$${amount * rate}$`,
    ]);
    return {
      stem: "Every row of the table has the same ratio. What number is $x$?",
      figure: { kind: "table", head: [input, output], rows },
      problem: `Solve: x/${last}=${first * rate}/${first}`,
      answer: last * rate,
      hints: [
        `What do you multiply $${first}$ by to get $${first * rate}$?`,
        `The unit rate is $${first * rate}÷${first}$. Multiply $${last}$ by it.`,
      ],
      steps: [
        step("Find the unit rate from the first row.", `${first * rate}÷${first}=${rate}`),
        step("The last row has the same rate.", `x=${last}*${rate}=${last * rate}`),
      ],
    };
  },
};

const proportion: Template = {
  name: "proportion",
  difficulty: 1,
  form: "number",
  suits: ["timed", "chapterTest"],
  mistakes: ["cross-multiply-straight"],
  make(random) {
    const ratio = properFraction(random, 7);
    const { n, d } = random.coin() ? ratio : ratio.add(1);
    const known = random.int(1, 3);
    const scale = random.intExcept(2, 5, known);
    const [top, bottom, under] = [Number(n) * known, Number(d) * known, Number(d) * scale];
    return {
      ...equationTask(random.shuffle([`x/${under}`, `${top}/${bottom}`]).join("=")),
      answer: Number(n) * scale,
      hints: [
        `Cross multiply: $x$ goes with $${bottom}$, and $${top}$ goes with $${under}$.`,
        `Solve $${bottom}x=${top}*${under}$.`,
      ],
    };
  },
};

const proportionStory: Template = {
  name: "proportion-story",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["cross-multiply-straight"],
  make(random) {
    const name = person(random);
    const known = random.int(1, 3);
    const scale = random.intExcept(2, 6, known);
    // An odd amount for every 2 keeps the unit rate from being a whole number.
    const pair = 2 * random.int(6, 12) + 1;
    const [a, b, c] = [2 * known, pair * known, 2 * scale];
    const [per, story] = random.pick([
      [
        "miles to inches",
        `On a map, ${a} inches stand for ${b} miles. How many miles do ${c} inches stand for?`,
      ],
      [
        "pancakes to cups",
        `${name} uses ${a} cups of mix to make ${b} pancakes. How many pancakes will ${c} cups make?`,
      ],
      [
        "minutes to miles",
        `${name} runs ${a} miles in ${b} minutes. At that pace, how many minutes will ${c} miles take?`,
      ],
      [
        "dollars to pounds",
        `At a deli, ${a} pounds of cheese cost ${b} dollars. How many dollars do ${c} pounds cost?`,
      ],
    ] as const);
    const equation = `x/${c}=${b}/${a}`;
    const problem = `Solve: ${equation}`;
    return {
      stem: `${story} Enter a number.`,
      problem,
      answer: pair * scale,
      hints: [
        `The ratio of ${per} is $${b}/${a}$, and it stays the same.`,
        `Set up $${equation}$ and cross multiply.`,
      ],
      steps: [step(`Write the ratio of ${per} on both sides.`, equation), ...workedSteps(problem)],
    };
  },
};

const binomialProportion: Template = {
  name: "binomial-proportion",
  difficulty: 3,
  form: "number",
  suits: ["placement", "chapterTest"],
  mistakes: ["cross-multiply-straight", "distribute-first-term-only"],
  make(random) {
    const p = random.int(2, 6);
    const c = random.int(1, 3);
    const q = random.intExcept(2, 7, p, c * p);
    const ratio = random.signed(1, 3);
    const b = random.intExcept(-6, 6, 0, ratio * p, ratio * p - (ratio * q) / c);
    const x = ratio * p - b;
    const [left, right] = [math`x + ${b}`, math`${c}x + ${ratio * q - c * x}`];
    return {
      ...equationTask(`(${left})/${p}=(${right})/${q}`),
      answer: x,
      hints: [
        `Cross multiply, and keep $${left}$ and $${right}$ in parentheses.`,
        `Start from ${inline`${q}(${left}) = ${p}(${right})`} and distribute.`,
      ],
    };
  },
};

export const proportionTemplates = [ratioTable, proportion, proportionStory, binomialProportion];
