import type { Point } from "../../../domain/models/figure";
import type { Markup } from "../../../domain/typeset/markup";
import { formatReduction, formatSlopeQuotient } from "../../authoring/lines";
import { bracketed, fraction, math } from "../../authoring/math";
import { buildPlane, buildPointTable, formatPoint } from "../../authoring/plane";
import { predictSlopeMistakes } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

/** `rates` and `starts` are ranges that keep the quantity positive for 12 time units. */
const STEADY_CHANGES = [
  {
    event: "A tank is draining",
    state: "it holds",
    unit: "gallons",
    time: "minute",
    rates: [-7, -2],
    starts: [90, 120],
  },
  {
    event: "A kiddie pool is filling",
    state: "it holds",
    unit: "gallons",
    time: "minute",
    rates: [3, 9],
    starts: [5, 30],
  },
  {
    event: "A sunflower is growing",
    state: "its height is",
    unit: "inches",
    time: "week",
    rates: [3, 7],
    starts: [2, 9],
  },
  {
    event: "A drone is coming down",
    state: "its height is",
    unit: "feet",
    time: "second",
    rates: [-9, -3],
    starts: [120, 160],
  },
  {
    event: "An elevator is going up",
    state: "its height is",
    unit: "feet",
    time: "second",
    rates: [5, 12],
    starts: [10, 40],
  },
  {
    event: "A snowbank is melting",
    state: "its depth is",
    unit: "inches",
    time: "day",
    rates: [-3, -2],
    starts: [40, 55],
  },
] as const;

function buildRateSteps(from: Point, to: Point, ratio: Markup): Markup[] {
  return [
    step(`Divide ${ratio}.`, formatSlopeQuotient(from, to)),
    step("Work out the top and the bottom.", formatReduction(to[1] - from[1], to[0] - from[0])),
  ];
}

const tableRate: Template = {
  name: "table-rate",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["slope-run-over-rise", "slope-sign", "slope-rise-only"],
  make(random) {
    const [x, y] = [random.int(-4, 4), random.int(-9, 12)];
    const rise = random.signed(1, 12);
    const run = random.int(2, 5);
    const getRow = (index: number): Point => [x + index * run, y + index * rise];
    return {
      stem: "This table shows a linear function. What is its rate of change? Enter an integer or a fraction.",
      figure: buildPointTable([0, 1, 2, random.int(3, 5)].map(getRow)),
      answer: fraction(rise, run),
      predictedAnswers: predictSlopeMistakes(rise, run),
      hints: [
        `Watch both columns. $x$ goes from $${x}$ to $${x + run}$, which is more than one step.`,
        `In the first two rows, $y$ changes by $${y + rise}-${bracketed(y)}$. Divide that by the change in $x$.`,
      ],
      steps: [
        `Any two rows will do. Take $${formatPoint(getRow(0))}$ and $${formatPoint(getRow(1))}$.`,
        ...buildRateSteps(getRow(0), getRow(1), "the change in $y$ by the change in $x$"),
      ],
    };
  },
};

const storyRate: Template = {
  name: "story-rate",
  difficulty: 2,
  form: "number",
  mistakes: ["slope-run-over-rise", "slope-sign", "slope-rise-only"],
  make(random) {
    const { event, state, unit, time, rates, starts } = random.pick(STEADY_CHANGES);
    const rate = random.int(rates[0], rates[1]);
    const start = random.int(starts[0], starts[1]);
    const t1 = random.int(2, 6);
    const t2 = t1 + random.int(2, 6);
    const [y1, y2] = [start + rate * t1, start + rate * t2];
    return {
      stem: `${event} at a steady rate. After ${t1} ${time}s, ${state} ${y1} ${unit}. After ${t2} ${time}s, ${state} ${y2} ${unit}.\nWhat is the rate of change in ${unit} per ${time}? Enter a number, negative for a decrease.`,
      answer: rate,
      predictedAnswers: predictSlopeMistakes(y2 - y1, t2 - t1),
      hints: [
        `How big is the change from ${y1} to ${y2} ${unit}? How many ${time}s does it take?`,
        `Work out $${y2}-${y1}$, and divide it by the time that passed.`,
      ],
      steps: buildRateSteps([t1, y1], [t2, y2], `the change in ${unit} by the change in ${time}s`),
    };
  },
};

const averageRate: Template = {
  name: "average-rate",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["slope-run-over-rise", "slope-sign", "slope-rise-only"],
  make(random) {
    const b = random.int(-5, 5);
    const c = random.int(-8, 8);
    const x1 = random.int(-3, 3);
    const x2 = x1 + random.int(2, 4);
    const evaluateAt = (x: number): number => x ** 2 + b * x + c;
    const buildOutputStep = (x: number): Markup =>
      step(`Find $f(${x})$.`, math`(${x})^2 + ${b}(${x}) + ${c} = ${evaluateAt(x)}`);
    return {
      stem: `Find the average rate of change of this function from $x=${x1}$ to $x=${x2}$. Enter a number.\n$f(x)=${math`x^2 + ${b}x + ${c}`}$`,
      answer: x1 + x2 + b,
      predictedAnswers: predictSlopeMistakes(evaluateAt(x2) - evaluateAt(x1), x2 - x1),
      hints: [
        `You need the slope between two points of the graph: the one at $x=${x1}$ and the one at $x=${x2}$.`,
        `Find $f(${x1})$ and $f(${x2})$. Then divide the change in output by the change in $x$.`,
      ],
      steps: [
        buildOutputStep(x1),
        buildOutputStep(x2),
        ...buildRateSteps(
          [x1, evaluateAt(x1)],
          [x2, evaluateAt(x2)],
          "the change in output by the change in $x$",
        ),
      ],
    };
  },
};

const curveRate: Template = {
  name: "curve-rate",
  difficulty: 3,
  form: "number",
  mistakes: ["slope-run-over-rise", "slope-sign", "slope-rise-only"],
  make(random) {
    const a = random.sign();
    const [h, k] = [random.int(-2, 2), -a * random.int(4, 5)];
    const getPoint = (offset: number): Point => [h + offset, a * offset ** 2 + k];
    const startOffset = random.int(-3, 1);
    const from = getPoint(startOffset);
    const to = getPoint(random.int(startOffset + 2, 3));
    return {
      stem: `Find the average rate of change of this curve from $x=${from[0]}$ to $x=${to[0]}$. Enter a number.`,
      figure: buildPlane([{ kind: "parabola", a, vertex: [h, k] }], [from, to]),
      answer: fraction(to[1] - from[1], to[0] - from[0]),
      predictedAnswers: predictSlopeMistakes(to[1] - from[1], to[0] - from[0]),
      hints: [
        `Picture a straight line joining the dots at $x=${from[0]}$ and $x=${to[0]}$. You want its slope.`,
        `The left dot is $${formatPoint(from)}$. Read the right dot, then find rise over run.`,
      ],
      steps: [
        `Read the two points: $${formatPoint(from)}$ and $${formatPoint(to)}$.`,
        ...buildRateSteps(from, to, "the change in $y$ by the change in $x$"),
      ],
    };
  },
};

export const rateTemplates = [tableRate, storyRate, averageRate, curveRate];
