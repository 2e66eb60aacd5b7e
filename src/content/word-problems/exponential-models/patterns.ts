import { range } from "es-toolkit";
import type { Plot, Point } from "../../../domain/models/figure";
import { shuffledChoices } from "../../authoring/choices";
import { formatProduct, fraction, written } from "../../authoring/math";
import { buildPointTable, formatPoint } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import { twoPeople } from "../../authoring/stories";
import type { Draft, Template } from "../../authoring/types";

/** The solution for the exponential function whose values at x = 0 and 1 are `start` and `next`. */
function buildRuleSolution(start: number, next: number): Pick<Draft, "answer" | "hints" | "steps"> {
  const factor = fraction(next, start);
  const answer = `y=${formatProduct(start, factor)}^x`;
  return {
    answer,
    hints: [
      "The starting value $a$ is $y$ when $x$ is $0$. What is $y$ multiplied by each time $x$ goes up by one?",
      `Use $${formatPoint([0, start])}$ and $${formatPoint([1, next])}$. Divide $${next}$ by $${start}$ to find $b$.`,
    ],
    steps: [
      step("The starting value is $y$ when $x$ is $0$.", `a=${start}`),
      step(
        `When $x$ is $1$, $y$ is $${next}$. Divide to find the factor.`,
        `b=${next}÷${start}=${written(factor)}`,
      ),
      step("Put both into $y=a(b)^x$.", answer),
    ],
  };
}

const classifyTable: Template = {
  name: "classify-table",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  make(random) {
    const [start, factor] = [random.int(2, 9), random.int(2, 4)];
    // Both patterns share their first two rows, so that the third row decides.
    const difference = start * (factor - 1);
    const isLinear = random.coin();
    const getOutput = (x: number): number =>
      isLinear ? start + difference * x : start * factor ** x;
    const linear = `Linear, because it keeps adding $${difference}$`;
    const exponential = `Exponential, because it keeps multiplying by $${factor}$`;
    const operation = isLinear ? `+${difference}` : `*${factor}`;
    return {
      stem: "Is this pattern linear or exponential?",
      figure: buildPointTable(range(4).map((x) => [x, getOutput(x)])),
      ...shuffledChoices(random, isLinear ? linear : exponential, [
        linear,
        exponential,
        `Linear, because it keeps multiplying by $${factor}$`,
        `Exponential, because it keeps adding $${difference}$`,
      ]),
      hints: [
        `You could get from $${start}$ to $${getOutput(1)}$ by adding or by multiplying. Which one keeps working?`,
        `Try both ways to get from $${getOutput(1)}$ to $${getOutput(2)}$.`,
      ],
      steps: [
        [
          "The same move leads from each row to the next.",
          ...range(3).map((x) => `$${getOutput(x)}${operation}=${getOutput(x + 1)}$`),
        ].join("\n"),
      ],
    };
  },
};

const ruleFromGraph: Template = {
  name: "rule-from-graph",
  difficulty: 2,
  form: "equation",
  suits: ["chapterTest"],
  make(random) {
    const [low, high] = random.pick([
      [1, 2],
      [1, 3],
      [1, 4],
      [1, 5],
      [2, 4],
      [2, 6],
      [2, 8],
      [2, 10],
      [3, 6],
      [3, 9],
      [3, 12],
      [4, 8],
      [4, 12],
      [5, 10],
      [6, 12],
    ] as const);
    const [start, next] = random.coin() ? [low, high] : [high, low];
    const dots = range(3)
      .map((x): Point => [x, fraction(next ** x * start, start ** x).valueOf()])
      .filter(([, y]) => Number.isInteger(y) && y <= 12)
      .map((at): Plot => ({ kind: "point", at }));
    return {
      stem: "Write the equation of this curve in the form $y=a(b)^x$.",
      figure: {
        kind: "plane",
        x: { min: -2, max: 4 },
        y: { min: -1, max: 13 },
        plots: [{ kind: "exponential", start, factor: next / start }, ...dots],
      },
      ...buildRuleSolution(start, next),
    };
  },
};

const ruleFromTable: Template = {
  name: "rule-from-table",
  difficulty: 2,
  form: "equation",
  make(random) {
    const factor = random.int(2, 5);
    const smallest = random.intExcept(2, factor > 3 ? 4 : 9, factor);
    const isGrowth = random.coin();
    const getOutput = (x: number): number => smallest * factor ** (isGrowth ? x : 3 - x);
    return {
      stem: "Write an equation for this table in the form $y=a(b)^x$.",
      figure: buildPointTable(range(4).map((x) => [x, getOutput(x)])),
      ...buildRuleSolution(getOutput(0), getOutput(1)),
    };
  },
};

const doublingOrHalving: Template = {
  name: "doubling-or-halving",
  difficulty: 2,
  form: "number",
  make(random) {
    const [period, count, small] = [random.int(2, 6), random.int(3, 4), 5 * random.int(2, 9)];
    const [elapsed, large] = [period * count, small * 2 ** count];
    const [isGrowth, stem] = random.pick([
      [
        true,
        `A dish holds ${small} bacteria. The number doubles every ${period} hours. How many are there after ${elapsed} hours?`,
      ],
      [
        true,
        `A pond has ${small} lily pads. The number doubles every ${period} days. How many are there after ${elapsed} days?`,
      ],
      [
        false,
        `A patient takes ${large} milligrams of medicine. The amount in the body is cut in half every ${period} hours. How many milligrams are left after ${elapsed} hours?`,
      ],
      [
        false,
        `A video gets ${large} views today. Its daily views are cut in half every ${period} days. How many daily views does it get ${elapsed} days from now?`,
      ],
    ] as const);
    const [start, answer, verb, factor] = isGrowth
      ? [small, large, "doubles", "2"]
      : [large, small, "halves", "1/2"];
    return {
      stem,
      answer,
      hints: [
        `How many times does ${period} fit into ${elapsed}? That is how many times the amount ${verb}.`,
        `Start with ${start} and multiply by $${factor}$ again and again, ${count} times in all.`,
      ],
      steps: [
        step(`Count how many times the amount ${verb}.`, `${elapsed}÷${period}=${count}`),
        step(`Multiply by $${factor}$ that many times.`, `${start}(${factor})^${count}=${answer}`),
      ],
    };
  },
};

const overtaking: Template = {
  name: "overtaking",
  difficulty: 3,
  form: "number",
  make(random) {
    const [first, second] = twoPeople(random);
    const [project, audience, unit] = random.pick([
      ["channel", "subscribers", "month"],
      ["podcast", "listeners", "week"],
      ["game", "players", "day"],
      ["comic", "readers", "week"],
    ] as const);
    const [periods, start] = [random.int(4, 6), random.int(4, 9)];
    const [base, rate] = random.until(
      () => [10 * random.int(2, 12), 5 * random.int(2, 8)] as const,
      ([b, m]) =>
        start * 2 ** (periods - 1) < b + m * (periods - 1) &&
        start * 2 ** periods > b + m * periods,
    );
    const compareAt = (x: number): string =>
      `$${base}+${rate}(${x})=${base + rate * x}$\n$${start}(2)^${x}=${start * 2 ** x}$`;
    return {
      stem: `${first}’s ${project} has ${base} ${audience} and gains ${rate} each ${unit}. ${second}’s ${project} has ${start}, and that number doubles each ${unit}. How many whole ${unit}s does it take for ${second} to have more ${audience} than ${first}?`,
      answer: periods,
      hints: [
        `Make a table with a row for each ${unit}. One column adds ${rate}, and the other doubles.`,
        `After one ${unit}, they have ${base + rate} and ${2 * start}. Keep going until the second number is bigger.`,
      ],
      steps: [
        `After $x$ ${unit}s, ${first} has $${base}+${rate}x$ and ${second} has $${start}(2)^x$. Try one ${unit} after another.`,
        `After ${periods - 1} ${unit}s, ${second} is still behind.\n${compareAt(periods - 1)}`,
        `One ${unit} later, ${second} is ahead.\n${compareAt(periods)}`,
        step(`So it takes ${periods} ${unit}s.`, periods),
      ],
    };
  },
};

export const patternTemplates = [
  classifyTable,
  ruleFromGraph,
  ruleFromTable,
  doublingOrHalving,
  overtaking,
];
