import type { Point } from "../../../domain/models/figure";
import {
  buildLinePlot,
  createLine,
  createStandardLine,
  formatReduction,
} from "../../authoring/lines";
import { fraction } from "../../authoring/math";
import {
  buildPlane,
  describeVerticalMove,
  formatPoint,
  MAX_COORDINATE,
} from "../../authoring/plane";
import { predictSlopeMistakes } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { counted } from "../../authoring/words";

const SLOPE_KINDS = [
  {
    name: "Positive",
    riseSign: 1,
    runSign: 1,
    reason: "From left to right the line goes uphill, so its rise is positive.",
  },
  {
    name: "Negative",
    riseSign: -1,
    runSign: 1,
    reason: "From left to right the line goes downhill, so its rise is negative.",
  },
  {
    name: "Zero",
    riseSign: 0,
    runSign: 1,
    reason: "The line is horizontal. Its rise is $0$, and $0$ divided by the run is $0$.",
  },
  {
    name: "Undefined",
    riseSign: 1,
    runSign: 0,
    reason: "The line is vertical. Its run is $0$, and you can’t divide by $0$.",
  },
] as const;

const readGraph: Template = {
  name: "read-graph",
  difficulty: 1,
  form: "number",
  suits: ["timed", "chapterTest"],
  mistakes: ["slope-run-over-rise", "slope-sign", "slope-rise-only"],
  make(random) {
    const from: Point = [random.int(-4, 1), random.int(-4, 4)];
    const run = random.int(1, 4);
    const rise = random.until(
      () => random.signed(1, 5),
      (change) => Math.abs(from[1] + change) <= MAX_COORDINATE,
    );
    const to: Point = [from[0] + run, from[1] + rise];
    const slope = fraction(rise, run);
    return {
      stem: "What is the slope of this line? Enter an integer or a fraction.",
      figure: buildPlane([buildLinePlot(createLine(from, slope))], [from, to]),
      answer: slope,
      predictedAnswers: predictSlopeMistakes(rise, run),
      hints: [
        `Count the squares from $${formatPoint(from)}$ to $${formatPoint(to)}$. How far up or down, and how far right?`,
        `You go ${rise > 0 ? "up" : "down"} ${counted(Math.abs(rise), "square")}, so the rise is ${rise > 0 ? "positive" : "negative"}. Count the run, then divide rise by run.`,
      ],
      steps: [
        `From $${formatPoint(from)}$ to $${formatPoint(to)}$, you go ${describeVerticalMove(rise)} and right $${run}$.`,
        step("Slope is rise over run.", `m=${formatReduction(rise, run)}`),
      ],
    };
  },
};

const classify: Template = {
  name: "classify",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  mistakes: ["horizontal-vertical-swapped", "slope-sign"],
  make(random) {
    const { name, riseSign, runSign, reason } = random.pick(SLOPE_KINDS);
    const from: Point = [random.intExcept(-4, 2, 0), random.signed(1, 2)];
    const rise = riseSign * random.int(1, 3);
    const run = runSign * random.int(1, 3);
    const to: Point = [from[0] + run, from[1] + rise];
    return {
      stem: "What kind of slope does this line have?",
      figure: buildPlane([{ kind: "line", ...createStandardLine(from, rise, -run) }]),
      choices: SLOPE_KINDS.map((kind) => kind.name),
      answer: name,
      predictedAnswers:
        rise * run === 0
          ? [["horizontal-vertical-swapped", rise === 0 ? "Undefined" : "Zero"]]
          : [["slope-sign", rise > 0 ? "Negative" : "Positive"]],
      hints: [
        `Stand on the line at $${formatPoint(from)}$ and try to walk to the right. What happens?`,
        `Find the rise and the run from $${formatPoint(from)}$ to $${formatPoint(to)}$. What is rise divided by run?`,
      ],
      steps: [reason],
    };
  },
};

const riseAndRun: Template = {
  name: "rise-and-run",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["slope-run-over-rise", "slope-sign", "slope-rise-only"],
  make(random) {
    const rise = random.signed(1, 12);
    const run = random.intExcept(2, 8, Math.abs(rise));
    const vertical = `${counted(Math.abs(rise), "unit")} ${rise > 0 ? "up" : "down"}`;
    const moves = random.shuffle([vertical, `${run} units right`]);
    return {
      stem: `To get from one point on a line to another, you go ${moves.join(" and ")}. What is the slope of the line? Enter an integer or a fraction.`,
      answer: fraction(rise, run),
      predictedAnswers: predictSlopeMistakes(rise, run),
      hints: [
        `Is “${vertical}” the rise or the run? Is it positive or negative?`,
        `The rise is $${rise}$. It goes on top, and the run goes underneath.`,
      ],
      steps: [
        `Going ${vertical} is a rise of $${rise}$. Going ${run} units right is a run of $${run}$.`,
        step("Slope is rise over run.", `m=${formatReduction(rise, run)}`),
      ],
    };
  },
};

export const graphTemplates = [readGraph, classify, riseAndRun];
