import { shuffledChoices } from "../../authoring/choices";
import { isLess, isStrict, scaledSymbol } from "../../authoring/inequalities";
import { buildGraphReadingSteps } from "../../authoring/line-steps";
import {
  buildConstantPlot,
  buildLinePlot,
  formatLine,
  formatRule,
  formatStandardLine,
  getGridPoints,
  pickGraphedLine,
  pickSlope,
} from "../../authoring/lines";
import { fraction, math } from "../../authoring/math";
import { buildPlane, formatPoint } from "../../authoring/plane";
import { predictComparatorMistakes } from "../../authoring/predictions";
import { step, undoAdding } from "../../authoring/steps";
import { scaleLine } from "../../authoring/systems";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import {
  buildHalfPlanePlot,
  COMPARATORS,
  describeBoundary,
  describeSide,
  formatHalfPlane,
  pickCrossingLines,
  type InequalityComparator,
} from "./half-planes";

function describeGraph(comparator: InequalityComparator): string {
  return `A ${describeBoundary(comparator)} line, shaded ${describeSide(comparator)}`;
}

const boundaryAndShading: Template = {
  name: "boundary-and-shading",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  mistakes: ["boundary-misread", "direction-misread"],
  make(random) {
    const line = { slope: pickSlope(random), intercept: random.int(-9, 9) };
    const comparator = random.pick(COMPARATORS);
    return {
      stem: `What does the graph of this inequality look like?\n$${formatLine(line, comparator)}$`,
      choices: COMPARATORS.map(describeGraph),
      answer: describeGraph(comparator),
      predictedAnswers: predictComparatorMistakes(comparator).map(([id, misread]) => [
        id,
        describeGraph(misread as InequalityComparator),
      ]),
      hints: [
        `Does $${comparator}$ let $y$ be equal to $${formatRule(line)}$? That decides the kind of line.`,
        `You want the points where $y$ is ${isLess(comparator) ? "less" : "greater"} than it is on the line. Are they higher or lower?`,
      ],
      steps: [
        `The symbol $${comparator}$ ${isStrict(comparator) ? "leaves out" : "includes"} the points on the line, so the line is ${describeBoundary(comparator)}.`,
        `${isLess(comparator) ? "Smaller" : "Greater"} $y$-values are ${describeSide(comparator)} the line.`,
      ],
    };
  },
};

const oneVariableRegion: Template = {
  name: "one-variable-region",
  difficulty: 1,
  form: "inequality",
  suits: ["timed"],
  mistakes: ["boundary-misread", "direction-misread", "horizontal-vertical-swapped"],
  make(random) {
    const letter = random.pick(["x", "y"] as const);
    const boundary = random.signed(1, 4);
    const comparator = random.pick(COMPARATORS);
    const answer = `${letter}${comparator}${boundary}`;
    return {
      stem: "Write the inequality that this graph shows. It needs only one letter.",
      figure: buildPlane([{ ...buildConstantPlot(letter, boundary), comparator }]),
      answer,
      predictedAnswers: [
        ...predictComparatorMistakes(answer),
        ["horizontal-vertical-swapped", `${letter === "x" ? "y" : "x"}${comparator}${boundary}`],
      ],
      hints: [
        `The boundary crosses the $${letter}$-axis at $${boundary}$. What is its equation?`,
        `Start from $${letter}=${boundary}$. Are the shaded $${letter}$-values greater or less? Only a solid line adds “or equal to.”`,
      ],
      steps: [
        step(
          `The boundary is a ${letter === "x" ? "vertical" : "horizontal"} line.`,
          `${letter}=${boundary}`,
        ),
        step(
          `It is ${describeBoundary(comparator)}, and the ${isLess(comparator) ? "smaller" : "greater"} $${letter}$-values are shaded.`,
          answer,
        ),
      ],
    };
  },
};

const fromGraph: Template = {
  name: "from-graph",
  difficulty: 2,
  form: "inequality",
  suits: ["placement", "chapterTest"],
  mistakes: ["boundary-misread", "direction-misread"],
  make(random) {
    const line = pickGraphedLine(random);
    const comparator = random.pick(COMPARATORS);
    const [start, end] = getGridPoints(line);
    const answer = formatLine(line, comparator);
    return {
      // Dots on a dashed boundary would read as solutions, so the stem names the points instead.
      stem: `The boundary line goes through $${formatPoint(start)}$ and $${formatPoint(end)}$. Write the inequality that this graph shows.`,
      figure: buildPlane([buildLinePlot(line, comparator)]),
      answer,
      predictedAnswers: predictComparatorMistakes(answer),
      hints: [
        `First write the boundary as $y=mx+b$. The point $${formatPoint(start)}$ gives you $b$.`,
        `The boundary is $${formatLine(line)}$. Choose a symbol: is the line solid or dashed, and which side is shaded?`,
      ],
      steps: [
        ...buildGraphReadingSteps(line),
        step(
          `The line is ${describeBoundary(comparator)} and the shading is ${describeSide(comparator)} it, so use $${comparator}$.`,
          answer,
        ),
      ],
    };
  },
};

const solveForY: Template = {
  name: "solve-for-y",
  difficulty: 2,
  form: "isolated",
  suits: ["chapterTest"],
  make(random) {
    const slope = random.signed(1, 4);
    const intercept = random.signed(1, 6);
    const b = -Math.sign(slope) * random.int(2, 4);
    const standard = scaleLine({ a: -slope, b: 1, c: intercept }, b);
    const comparator = random.pick(COMPARATORS);
    return {
      ...task(
        "Get this ready to graph. Write it as an inequality with $y$ alone on one side.",
        "Solve for y",
        formatStandardLine(standard, comparator),
      ),
      answer: formatLine({ slope: fraction(slope, 1), intercept }, scaledSymbol(comparator, b)),
      hints: [
        `You will end by dividing by $${b}$. Does that flip the symbol?`,
        `${undoAdding(math`${standard.a}x`)}. Then divide every term by $${b}$.`,
      ],
    };
  },
};

const matchSystem: Template = {
  name: "match-system",
  difficulty: 2,
  form: "choice",
  suits: ["chapterTest"],
  mistakes: ["direction-misread"],
  make(random) {
    const [risingLine, fallingLine] = pickCrossingLines(random);
    const rising = { line: risingLine, comparator: random.pick(COMPARATORS) };
    const falling = { line: fallingLine, comparator: random.pick(COMPARATORS) };
    /** A sign of −1 shades the other side of that line. */
    const formatChoice = (risingSign: number, fallingSign: number): string =>
      `$${formatLine(risingLine, scaledSymbol(rising.comparator, risingSign))}, ${formatLine(fallingLine, scaledSymbol(falling.comparator, fallingSign))}$`;
    const distractors = [formatChoice(-1, 1), formatChoice(1, -1), formatChoice(-1, -1)];
    return {
      stem: "The solutions are where the two shadings overlap. Which system is this?",
      figure: buildPlane([rising, falling].map(buildHalfPlanePlot)),
      ...shuffledChoices(random, formatChoice(1, 1), distractors),
      predictedAnswers: distractors.map((choice) => ["direction-misread", choice]),
      hints: [
        `Take one line at a time. The one that goes uphill is $${formatLine(risingLine)}$.`,
        `The overlap is ${describeSide(rising.comparator)} the uphill line, so you need $${formatHalfPlane(rising)}$. Now check the downhill line.`,
      ],
      steps: [rising, falling].map((halfPlane) =>
        step(
          `The overlap is ${describeSide(halfPlane.comparator)} the ${describeBoundary(halfPlane.comparator)} line $${formatLine(halfPlane.line)}$.`,
          formatHalfPlane(halfPlane),
        ),
      ),
    };
  },
};

export const graphTemplates = [
  boundaryAndShading,
  oneVariableRegion,
  fromGraph,
  solveForY,
  matchSystem,
];
