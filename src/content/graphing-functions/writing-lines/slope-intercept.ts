import type Fraction from "fraction.js";
import type { Point } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { buildGraphReadingSteps } from "../../authoring/line-steps";
import {
  buildLinePlot,
  formatLine,
  formatSlopeQuotient,
  getGridPoints,
  getPointAt,
  pickGraphedLine,
  pickSlope,
  splitSlope,
  type Line,
} from "../../authoring/lines";
import { bracketed, formatProduct, inline, written } from "../../authoring/math";
import { buildPlane, buildPointTable, formatPoint } from "../../authoring/plane";
import { predictLineMistakes } from "../../authoring/predictions";
import { step, workedSteps } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

const FORM_INSTRUCTION = "Use the form $y=mx+b$.";

/** `facts` completes "Write the equation of the line …". */
function buildLineTask(facts: Markup): { stem: Markup; problem: string } {
  const request = `Write the equation of the line ${facts}`;
  return { stem: `${request}. ${FORM_INSTRUCTION}`, problem: request.replace(/\$|\*\*/g, "") };
}

/** A line with the given `slope`, and a point on it with integer coordinates, off the y-axis. */
function pickLineAndPoint(random: Random, slope: Fraction): [Line, Point] {
  const line = { slope, intercept: random.signed(1, 8) };
  const { run } = splitSlope(slope);
  return [line, getPointAt(line, run * random.signed(1, run === 1 ? 4 : 2))];
}

function buildPointSlopeHint({ slope }: Line, [x, y]: Point): Markup {
  return `Start with point-slope form, $y-${bracketed(y)}=${formatProduct(slope, `x-${bracketed(x)}`)}$. Then get $y$ alone.`;
}

const slopeAndIntercept: Template = {
  name: "slope-and-intercept",
  difficulty: 1,
  form: "slope-intercept",
  suits: ["timed"],
  mistakes: ["slope-intercept-swapped"],
  make(random) {
    const slope = pickSlope(random);
    const intercept = random.intExcept(-9, 9, 0, slope.valueOf());
    return {
      ...buildLineTask(`with slope $${written(slope)}$ and $y$-intercept $${intercept}$`),
      answer: formatLine({ slope, intercept }),
      hints: [
        `Which of $${written(slope)}$ and $${intercept}$ is $m$, and which is $b$?`,
        `The slope multiplies $x$, so start with ${inline`y = ${slope}x`}. Then bring in the intercept.`,
      ],
    };
  },
};

const fromGraph: Template = {
  name: "from-graph",
  difficulty: 1,
  form: "slope-intercept",
  suits: ["chapterTest"],
  mistakes: ["slope-intercept-swapped", "slope-sign", "slope-run-over-rise"],
  make(random) {
    const line = pickGraphedLine(random);
    const [start, end] = getGridPoints(line);
    return {
      stem: `Write the equation of this line. ${FORM_INSTRUCTION}`,
      figure: buildPlane([buildLinePlot(line)], [start, end]),
      answer: formatLine(line),
      predictedAnswers: predictLineMistakes(line),
      hints: [
        `The dot at $${formatPoint(start)}$ is on the $y$-axis. Does it give you $m$ or $b$?`,
        `You have $b=${line.intercept}$. For $m$, count rise over run from there to $${formatPoint(end)}$.`,
      ],
      steps: [...buildGraphReadingSteps(line), step("Put both into $y=mx+b$.", formatLine(line))],
    };
  },
};

const pointAndSlope: Template = {
  name: "point-and-slope",
  difficulty: 2,
  form: "slope-intercept",
  mistakes: ["point-as-intercept", "point-slope-sign"],
  make(random) {
    const [line, point] = pickLineAndPoint(random, pickSlope(random));
    return {
      ...buildLineTask(`through $${formatPoint(point)}$ with slope $${written(line.slope)}$`),
      answer: formatLine(line),
      hints: [
        `You know $m$. The point $${formatPoint(point)}$ is not on the $y$-axis, so you still have to find $b$.`,
        buildPointSlopeHint(line, point),
      ],
    };
  },
};

const twoPoints: Template = {
  name: "two-points",
  difficulty: 2,
  form: "slope-intercept",
  suits: ["placement", "chapterTest"],
  mistakes: ["point-as-intercept"],
  make(random) {
    const [line, from] = pickLineAndPoint(random, pickSlope(random));
    const to = getPointAt(line, from[0] + splitSlope(line.slope).run * random.int(1, 3));
    return {
      ...buildLineTask(`through $${formatPoint(from)}$ and $${formatPoint(to)}$`),
      answer: formatLine(line),
      hints: [
        `Find the slope first. How much does $y$ change as $x$ goes from $${from[0]}$ to $${to[0]}$?`,
        `The slope is $${formatSlopeQuotient(from, to)}$. Work it out, then put it into point-slope form with either point.`,
      ],
    };
  },
};

const fromTable: Template = {
  name: "from-table",
  difficulty: 2,
  form: "slope-intercept",
  suits: ["placement"],
  mistakes: ["point-as-intercept", "slope-sign", "slope-run-over-rise", "slope-intercept-swapped"],
  make(random) {
    const line = { slope: pickSlope(random), intercept: random.signed(1, 9) };
    const { run } = splitSlope(line.slope);
    const start = run * random.int(1, 2);
    const spacing = run === 1 ? random.int(1, 3) : run;
    const getRow = (index: number): Point => getPointAt(line, start + index * spacing);
    const rows = `$${formatPoint(getRow(0))}$ and $${formatPoint(getRow(1))}$`;
    return {
      stem: `Write the equation of the line that fits this table. ${FORM_INSTRUCTION}`,
      figure: buildPointTable([0, 1, 2, 3].map(getRow)),
      answer: formatLine(line),
      predictedAnswers: [
        ["point-as-intercept", formatLine({ ...line, intercept: getRow(0)[1] })],
        ...predictLineMistakes(line),
      ],
      hints: [
        `Each row is a point. Use ${rows} to find the slope.`,
        `The slope is $${formatSlopeQuotient(getRow(0), getRow(1))}$. Put it into point-slope form with any row, then get $y$ alone.`,
      ],
      steps: [
        `Each row is a point on the line. Take ${rows}.`,
        ...workedSteps(buildLineTask(`through ${rows}`).problem),
      ],
    };
  },
};

const parallel: Template = {
  name: "parallel",
  difficulty: 3,
  form: "slope-intercept",
  suits: ["placement", "chapterTest"],
  mistakes: ["point-as-intercept"],
  make(random) {
    const [line, point] = pickLineAndPoint(random, pickSlope(random));
    const given = formatLine({ ...line, intercept: random.intExcept(-9, 9, line.intercept) });
    return {
      ...buildLineTask(`through $${formatPoint(point)}$ that is **parallel** to $${given}$`),
      answer: formatLine(line),
      hints: [
        `Parallel lines are equally steep. Which number in $${given}$ does your line share?`,
        buildPointSlopeHint(line, point),
      ],
    };
  },
};

const perpendicular: Template = {
  name: "perpendicular",
  difficulty: 3,
  form: "slope-intercept",
  suits: ["placement", "chapterTest"],
  mistakes: ["perpendicular-sign-only", "perpendicular-reciprocal-only"],
  make(random) {
    const slope = random.until(
      () => pickSlope(random),
      (value) => !value.abs().equals(1),
    );
    const [line, point] = pickLineAndPoint(random, slope);
    const given = { slope: slope.inverse().neg(), intercept: random.int(-9, 9) };
    return {
      ...buildLineTask(
        `through $${formatPoint(point)}$ that is **perpendicular** to $${formatLine(given)}$`,
      ),
      answer: formatLine(line),
      hints: [
        `The given slope is $${written(given.slope)}$. Flip it and change its sign to get yours.`,
        buildPointSlopeHint(line, point),
      ],
    };
  },
};

export const slopeInterceptTemplates = [
  slopeAndIntercept,
  fromGraph,
  pointAndSlope,
  twoPoints,
  fromTable,
  parallel,
  perpendicular,
];
