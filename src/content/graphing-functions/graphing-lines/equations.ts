import type { Point } from "../../../domain/models/figure";
import { shuffledChoices } from "../../authoring/choices";
import {
  buildConstantPlot,
  buildLinePlot,
  formatLine,
  formatStandardLine,
  getGridPoints,
  pickGraphedLine,
  pickSlope,
  splitSlope,
  type Line,
} from "../../authoring/lines";
import { fraction, inline, math, written } from "../../authoring/math";
import { buildPlane, formatPoint, pickPoint } from "../../authoring/plane";
import { predictLineMistakes, formatAsChoices } from "../../authoring/predictions";
import { step, undoAdding } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { buildGraphReadingSteps } from "../../authoring/line-steps";

const slopeOrIntercept: Template = {
  name: "slope-or-intercept",
  difficulty: 1,
  form: "number",
  suits: ["timed", "chapterTest"],
  mistakes: ["slope-intercept-swapped"],
  make(random) {
    const slope = pickSlope(random);
    const intercept = random.intExcept(-9, 9, 0, slope.valueOf());
    const ordered = formatLine({ slope, intercept });
    const equation = random.pick([ordered, ordered, math`y = ${intercept} + ${slope}x`]);
    const [quantity, letter, answer, description] = random.pick([
      ["slope", "m", slope, "the number that multiplies $x$"],
      ["$y$-intercept", "b", intercept, "the term with no $x$"],
    ] as const);
    return {
      stem: `What is the ${quantity} of this line? Enter an integer or a fraction.\n$${equation}$`,
      answer,
      predictedAnswers: [["slope-intercept-swapped", written(letter === "m" ? intercept : slope)]],
      hints: [
        `Compare $${equation}$ with $y=mx+b$. Which letter is the ${quantity}?`,
        `The $x$ term is ${inline`${slope}x`}. You want ${description}, along with its sign.`,
      ],
      steps: [
        step("Line the equation up with $y=mx+b$.", ordered),
        step(`The ${quantity} is $${letter}$, ${description}.`, `${letter}=${written(answer)}`),
      ],
    };
  },
};

/** The lines that result from a wrong sign, an inverted slope, or swapping m with b. */
function listMisreadLines({ slope, intercept }: Line): Line[] {
  const { rise, run } = splitSlope(slope);
  const misread =
    run === 1
      ? { slope: fraction(intercept, 1), intercept: rise }
      : { slope: slope.inverse(), intercept };
  return [
    { slope: slope.neg(), intercept },
    misread,
    { ...misread, slope: misread.slope.neg() },
    { slope, intercept: -intercept },
    { slope: slope.neg(), intercept: -intercept },
  ];
}

const matchGraph: Template = {
  name: "match-graph",
  difficulty: 2,
  form: "choice",
  suits: ["chapterTest"],
  mistakes: ["slope-intercept-swapped", "slope-sign", "slope-run-over-rise"],
  make(random) {
    const line = pickGraphedLine(random);
    const [start, end] = getGridPoints(line);
    const formatChoice = (choice: Line): string => `$${formatLine(choice)}$`;
    return {
      stem: "Which equation has this graph?",
      figure: buildPlane([buildLinePlot(line)], [start, end]),
      ...shuffledChoices(random, formatChoice(line), listMisreadLines(line).map(formatChoice)),
      predictedAnswers: formatAsChoices(predictLineMistakes(line)),
      hints: [
        `The line crosses the $y$-axis at $${formatPoint(start)}$. Which part of $y=mx+b$ does that give you?`,
        `Find rise over run from $${formatPoint(start)}$ to $${formatPoint(end)}$. That number multiplies $x$.`,
      ],
      steps: buildGraphReadingSteps(line),
    };
  },
};

const horizontalVertical: Template = {
  name: "horizontal-vertical",
  difficulty: 2,
  form: "equation",
  suits: ["timed", "chapterTest"],
  mistakes: ["horizontal-vertical-swapped"],
  make(random) {
    const [x, y] = pickPoint(random);
    const [direction, letter, value, mirrored] = random.pick<[string, "x" | "y", number, Point]>([
      ["horizontal", "y", y, [-x, y]],
      ["vertical", "x", x, [x, -y]],
    ]);
    const points = `$${formatPoint([x, y])}$ and $${formatPoint(mirrored)}$`;
    const answer = `${letter}=${value}`;
    const prompt = random.coin()
      ? {
          stem: `Write the equation of the **${direction}** line through $${formatPoint([x, y])}$.`,
        }
      : {
          stem: "Write the equation of this line.",
          figure: buildPlane([buildConstantPlot(letter, value)], [[x, y]]),
        };
    return {
      ...prompt,
      answer,
      predictedAnswers: [x, y].map((coordinate) => [
        "horizontal-vertical-swapped",
        `${letter === "x" ? "y" : "x"}=${coordinate}`,
      ]),
      hints: [
        `Slide along the line from $${formatPoint([x, y])}$. Which coordinate never changes?`,
        `Both ${points} are on the line. Write an equation that says what they share.`,
      ],
      steps: [
        `The line is ${direction}. It goes through ${points}.`,
        step(`At every point on it, $${letter}$ is $${value}$.`, answer),
      ],
    };
  },
};

const standardSlope: Template = {
  name: "standard-slope",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["slope-read-before-solving"],
  make(random) {
    const a = random.int(1, 9);
    const b = random.signed(2, 6);
    const equation = formatStandardLine({ a, b, c: b * random.signed(1, 6) });
    return {
      ...task(
        "What is the slope of this line? Enter an integer or a fraction.",
        "Find the slope",
        equation,
      ),
      answer: fraction(-a, b),
      hints: [
        `You can’t read the slope from $${equation}$ yet. What has to be alone first?`,
        `${undoAdding(math`${a}x`)}. Then divide every term by $${b}$.`,
      ],
    };
  },
};

export const equationTemplates = [slopeOrIntercept, matchGraph, horizontalVertical, standardSlope];
