import { shuffledChoices } from "../../authoring/choices";
import { inline, math, sumOf } from "../../authoring/math";
import { buildPlane, describeVerticalMove, formatPoint, pickPoint } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { pickPath, pickZigzagPath } from "./paths";

const readOutput: Template = {
  name: "read-output",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const points = pickZigzagPath(random, random.sign());
    const [x, y] = random.pick(points);
    return {
      stem: `This is the graph of $y=f(x)$. Find $f(${x})$. Enter a number.`,
      figure: buildPlane([{ kind: "path", points }], points),
      answer: y,
      hints: [
        `The input is $${x}$. Inputs are on the $x$-axis.`,
        `Find the dot that lines up with $x=${x}$. Read its height on the $y$-axis.`,
      ],
      steps: [
        step(`Find the point of the graph where $x$ is $${x}$.`, formatPoint([x, y])),
        step("Its $y$-value is the output.", `f(${x})=${y}`),
      ],
    };
  },
};

const readInput: Template = {
  name: "read-input",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    // A monotonic path reaches each output once.
    const direction = random.sign();
    const points = pickPath(random, [direction, direction, direction]);
    const [x, y] = random.pick(points);
    return {
      stem: `This is the graph of $y=f(x)$. For what value of $x$ is $f(x)=${y}$? Enter a number.`,
      figure: buildPlane([{ kind: "path", points }], points),
      answer: x,
      hints: [
        `Here $${y}$ is the output. Outputs are on the $y$-axis.`,
        `Find the dot that lines up with $y=${y}$. Read its place on the $x$-axis.`,
      ],
      steps: [
        step(`Find the point of the graph where $y$ is $${y}$.`, formatPoint([x, y])),
        step("Its $x$-value is the input.", `x=${x}`),
      ],
    };
  },
};

const increasingInterval: Template = {
  name: "increasing-interval",
  difficulty: 2,
  form: "interval",
  suits: ["chapterTest"],
  make(random) {
    const direction = random.sign();
    const points = pickZigzagPath(random, direction);
    const [first, from, to] = points;
    const [start, end] = [from[0], to[0]];
    const [behavior, slant] = direction > 0 ? ["increasing", "uphill"] : ["decreasing", "downhill"];
    const answer = `${start}<x<${end}`;
    return {
      stem: `Where is this function **${behavior}**? Write a compound inequality using $x$.`,
      figure: buildPlane([{ kind: "path", points }], points),
      answer,
      // Textbooks disagree on whether the turning points belong to the interval.
      acceptForms: [`${start}<=x<=${end}`, `${start}<=x<${end}`, `${start}<x<=${end}`],
      hints: [
        `Start at $${formatPoint(first)}$ and trace the graph to the right. Which part goes ${slant}?`,
        `That part begins at $${formatPoint(from)}$. Find where it ends, and use only the $x$-values.`,
      ],
      steps: [
        `From left to right, the graph goes ${slant} from $${formatPoint(from)}$ to $${formatPoint(to)}$.`,
        step("Name that part by its $x$-values.", answer),
      ],
    };
  },
};

function formatAbsoluteChoice(sign: number, h: number, k: number): string {
  return `$f(x)=${sumOf([`${sign < 0 ? "-" : ""}|${math`x - ${h}`}|`, k])}$`;
}

const matchAbsoluteValue: Template = {
  name: "match-absolute-value",
  difficulty: 3,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const a = random.sign();
    const vertex = pickPoint(random, 4);
    const [h, k] = vertex;
    // Two independent errors and their combination, so that no choice stands out as the most typical.
    const [wrongA, wrongK] = random.pick([
      [-a, k],
      [a, -k],
    ] as const);
    return {
      stem: "Which function has this graph?",
      figure: buildPlane([{ kind: "absolute", a, vertex }], [vertex]),
      ...shuffledChoices(random, formatAbsoluteChoice(a, h, k), [
        formatAbsoluteChoice(a, -h, k),
        formatAbsoluteChoice(wrongA, h, wrongK),
        formatAbsoluteChoice(wrongA, -h, wrongK),
      ]),
      hints: [
        `The corner is at $${formatPoint(vertex)}$. Does the V open up or down?`,
        `The inside of the bars is $0$ at the corner. In which choices does $x=${h}$ make it $0$?`,
      ],
      steps: [
        `The corner is at $x=${h}$. That makes ${inline`x - ${h}`} equal $0$, so it goes inside the bars.`,
        `The corner has moved ${describeVerticalMove(k)}, so ${k > 0 ? "add" : "subtract"} $${Math.abs(k)}$ after the bars.`,
        a > 0
          ? "The V opens up, so there is no minus in front."
          : "The V opens down, so there is a minus in front.",
      ],
    };
  },
};

export const graphTemplates = [readOutput, readInput, increasingInterval, matchAbsoluteValue];
