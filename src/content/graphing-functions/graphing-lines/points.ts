import {
  formatLine,
  formatStandardLine,
  getGridPoints,
  getPointAt,
  pickFractionalSlope,
  pickSlope,
  splitSlope,
} from "../../authoring/lines";
import { inline, math, written } from "../../authoring/math";
import {
  buildPlane,
  describeHorizontalMove,
  describeVerticalMove,
  formatPoint,
  pickPoint,
} from "../../authoring/plane";
import { predictSwappedPoint } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const readPoint: Template = {
  name: "read-point",
  difficulty: 1,
  form: "pair",
  suits: ["timed"],
  mistakes: ["coordinates-swapped"],
  make(random) {
    const [x, y] = pickPoint(random);
    const label = random.pick(["A", "B", "P", "Q"]);
    const answer = formatPoint([x, y]);
    return {
      stem: `What are the coordinates of point $${label}$? Write them as $(x, y)$.`,
      figure: buildPlane([{ kind: "point", at: [x, y], label }]),
      answer,
      predictedAnswers: predictSwappedPoint([x, y]),
      hints: [
        `Start where the axes cross. How far ${x > 0 ? "right" : "left"} is $${label}$? That comes first.`,
        `You go ${describeHorizontalMove(x)}, so $x$ is $${x}$. Now count ${y > 0 ? "up" : "down"} to find $y$.`,
      ],
      steps: [
        `From the origin, go ${describeHorizontalMove(x)} and ${describeVerticalMove(y)}.`,
        step("Write $x$ first, then $y$. Left and down are negative.", answer),
      ],
    };
  },
};

const completePoint: Template = {
  name: "complete-point",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const line = { slope: pickSlope(random), intercept: random.signed(1, 9) };
    const [x, y] = getPointAt(line, splitSlope(line.slope).run * random.signed(1, 4));
    const substituted = math`y = ${line.slope}(${x}) + ${line.intercept}`;
    return {
      stem: `The point $(${x}, y)$ is on this line. Find $y$. Enter a number.\n$${formatLine(line)}$`,
      answer: y,
      hints: [
        `Every point on the line makes its equation true. At this point, $x$ is $${x}$.`,
        `Put $${x}$ in place of $x$: $${substituted}$.`,
      ],
      steps: [
        step(`Put $${x}$ in place of $x$.`, substituted),
        step("Multiply.", math`y = ${y - line.intercept} + ${line.intercept}`),
        step(line.intercept > 0 ? "Add." : "Subtract.", `y=${y}`),
      ],
    };
  },
};

const secondPoint: Template = {
  name: "second-point",
  difficulty: 2,
  form: "pair",
  mistakes: ["coordinates-swapped", "slope-intercept-swapped"],
  make(random) {
    const line = { slope: pickFractionalSlope(random), intercept: random.signed(1, 7) };
    const { rise, run } = splitSlope(line.slope);
    const [start, end] = getGridPoints(line);
    return {
      stem: `To graph this line, you start at its $y$-intercept and follow the slope until you are ${run} units to the right. What point do you reach? Write it as $(x, y)$.\n$${formatLine(line)}$`,
      answer: formatPoint(end),
      hints: [
        `The slope $${written(line.slope)}$ is rise over run. Which number tells you where to start?`,
        `Start at $${formatPoint(start)}$. Go right $${run}$, then up or down by the rise.`,
      ],
      steps: [
        step(`The $y$-intercept is $${line.intercept}$, so start there.`, formatPoint(start)),
        step(
          `The slope is $${written(line.slope)}$. Go right $${run}$ and ${describeVerticalMove(rise)}.`,
          formatPoint(end),
        ),
      ],
    };
  },
};

const standardIntercepts: Template = {
  name: "standard-intercepts",
  difficulty: 2,
  form: "pair",
  suits: ["chapterTest"],
  mistakes: ["coordinates-swapped"],
  make(random) {
    const a = random.int(2, 7);
    const b = random.sign() * random.intExcept(2, 7, a);
    const c = a * b * random.signed(1, 2);
    const [letter, otherLetter, coefficient, point] = random.pick([
      ["x", "y", a, [c / a, 0]],
      ["y", "x", b, [0, c / b]],
    ] as const);
    return {
      ...task(
        `Find the $${letter}$-intercept of this line. Write it as a point $(x, y)$.`,
        `Find the ${letter}-intercept`,
        formatStandardLine({ a, b, c }),
      ),
      answer: formatPoint(point),
      hints: [
        `What is $${otherLetter}$ at every point on the $${letter}$-axis?`,
        `Put in $0$ for $${otherLetter}$. That leaves ${inline`${coefficient}${letter} = ${c}`}.`,
      ],
    };
  },
};

export const pointTemplates = [readPoint, completePoint, secondPoint, standardIntercepts];
