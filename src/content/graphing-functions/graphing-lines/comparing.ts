import { shuffledChoices } from "../../authoring/choices";
import {
  buildLinePlot,
  formatSlopeQuotient,
  getGridPoints,
  getPointAt,
  pickGraphedLine,
  splitSlope,
} from "../../authoring/lines";
import { fraction, inline, written } from "../../authoring/math";
import {
  buildPlane,
  buildPointTable,
  describeVerticalMove,
  formatPoint,
} from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

function describeChange(isSteeper: boolean, shift: number): string {
  return `It is ${isSteeper ? "steeper" : "less steep"}, and its $y$-intercept moves ${describeVerticalMove(shift)}.`;
}

const changedCoefficient: Template = {
  name: "changed-coefficient",
  difficulty: 3,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const sign = random.sign();
    const magnitudes = [fraction(1, 4), fraction(1, 3), fraction(1, 2), 1, 2, 3, 5];
    const oldMagnitude = random.pick(magnitudes);
    const newMagnitude = random.pick(magnitudes.filter((magnitude) => magnitude !== oldMagnitude));
    const oldSlope = fraction(sign, 1).mul(oldMagnitude);
    const newSlope = fraction(sign, 1).mul(newMagnitude);
    const oldIntercept = random.signed(1, 7);
    const newIntercept = random.intExcept(-7, 7, oldIntercept);
    const shift = newIntercept - oldIntercept;
    const isSteeper = newSlope.abs().gt(oldSlope.abs());
    return {
      stem: `The line ${inline`y = ${oldSlope}x + ${oldIntercept}`} is changed to ${inline`y = ${newSlope}x + ${newIntercept}`}. How is the new line different?`,
      ...shuffledChoices(random, describeChange(isSteeper, shift), [
        describeChange(!isSteeper, shift),
        describeChange(isSteeper, -shift),
        describeChange(!isSteeper, -shift),
      ]),
      hints: [
        `The slope goes from $${written(oldSlope)}$ to $${written(newSlope)}$. Which is farther from $0$?`,
        `The slope farther from $0$ is steeper. Next, picture moving from $${oldIntercept}$ to $${newIntercept}$ on the $y$-axis.`,
      ],
      steps: [
        `The new slope $${written(newSlope)}$ is ${isSteeper ? "farther from" : "closer to"} $0$ than $${written(oldSlope)}$, so the line is ${isSteeper ? "steeper" : "less steep"}.`,
        `The $y$-intercept goes from $${oldIntercept}$ to $${newIntercept}$, which is ${describeVerticalMove(shift)}.`,
      ],
    };
  },
};

function describeComparison(greaterSlope: string, greaterIntercept: string): string {
  return greaterSlope === greaterIntercept
    ? `Line ${greaterSlope} has the greater slope and the greater $y$-intercept.`
    : `Line ${greaterSlope} has the greater slope. Line ${greaterIntercept} has the greater $y$-intercept.`;
}

const compareTableGraph: Template = {
  name: "compare-table-graph",
  difficulty: 3,
  form: "choice",
  make(random) {
    // Both slopes are positive, so the greater slope is also the steeper one.
    const graphed = random.until(
      () => pickGraphedLine(random),
      ({ slope }) => slope.gt(0),
    );
    const tabled = {
      slope: random.until(
        () => fraction(random.int(1, 8), 2),
        (slope) => !slope.equals(graphed.slope),
      ),
      intercept: random.intExcept(-5, 5, graphed.intercept),
    };
    const rows = [getPointAt(tabled, -2), getPointAt(tabled, 0), getPointAt(tabled, 2)] as const;
    const [start, end] = getGridPoints(graphed);
    const { rise, run } = splitSlope(graphed.slope);
    const names = ["A", "B"];
    return {
      stem: "Line A is in the table. Line B is in the graph. Which statement is true?",
      figure: {
        ...buildPlane([buildLinePlot(graphed)], [start, end]),
        table: buildPointTable(rows),
      },
      choices: names.flatMap((first) => names.map((second) => describeComparison(first, second))),
      answer: describeComparison(
        graphed.slope.gt(tabled.slope) ? "B" : "A",
        graphed.intercept > tabled.intercept ? "B" : "A",
      ),
      hints: [
        `Find the slope and the $y$-intercept of each line. Line B goes through $${formatPoint(start)}$ and $${formatPoint(end)}$.`,
        `Line A has slope $${formatSlopeQuotient(rows[1], rows[2])}$. Its $y$-intercept is in the row where $x$ is $0$.`,
      ],
      steps: [
        step(
          `Line B crosses the $y$-axis at $${graphed.intercept}$. It rises $${rise}$ for a run of $${run}$.`,
          `m=${written(graphed.slope)}`,
        ),
        step(
          `Line A has $y$-intercept $${tabled.intercept}$, in the row where $x$ is $0$. Two rows give its slope.`,
          `m=${formatSlopeQuotient(rows[1], rows[2])}=${written(tabled.slope)}`,
        ),
      ],
    };
  },
};

export const comparingTemplates = [changedCoefficient, compareTableGraph];
