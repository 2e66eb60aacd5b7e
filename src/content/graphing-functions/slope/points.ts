import type { Point } from "../../../domain/models/figure";
import { shuffledChoices } from "../../authoring/choices";
import { formatReduction, formatSlopeQuotient, pickSlope, splitSlope } from "../../authoring/lines";
import { bracketed, fraction, math, written } from "../../authoring/math";
import { formatPoint, pickPoint } from "../../authoring/plane";
import { step, workedSteps } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import type { Draft, Template } from "../../authoring/types";

function buildSlopeTask(from: Point, to: Point): Pick<Draft, "stem" | "problem"> {
  return {
    stem: `Find the slope of the line through $${formatPoint(from)}$ and $${formatPoint(to)}$. Enter an integer, a fraction or **Undefined**.`,
    problem: `Find the slope through ${formatPoint(from)} and ${formatPoint(to)}`,
  };
}

const twoPoints: Template = {
  name: "two-points",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["slope-run-over-rise", "slope-mixed-order", "slope-adds-coordinates"],
  make(random) {
    const [x1, y1] = pickPoint(random, 7);
    const rise = random.signed(1, 9);
    const run = random.signed(1, 6);
    const [x2, y2] = [x1 + run, y1 + rise];
    return {
      ...buildSlopeTask([x1, y1], [x2, y2]),
      answer: fraction(rise, run),
      hints: [
        `$y$ goes from $${y1}$ to $${y2}$ while $x$ goes from $${x1}$ to $${x2}$. How much does each one change?`,
        `The rise is $${y2}-${bracketed(y1)}$. Subtract the $x$’s in the same order for the run, then divide.`,
      ],
    };
  },
};

const zeroOrUndefined: Template = {
  name: "zero-or-undefined",
  difficulty: 2,
  form: "number",
  suits: ["timed"],
  mistakes: ["slope-run-over-rise", "horizontal-vertical-swapped"],
  make(random) {
    const from = pickPoint(random, 8);
    const distance = random.signed(2, 7);
    const isVertical = random.coin();
    const to: Point = isVertical ? [from[0], from[1] + distance] : [from[0] + distance, from[1]];
    return {
      ...buildSlopeTask(from, to),
      answer: isVertical ? "undefined" : 0,
      predictedAnswers: [["horizontal-vertical-swapped", isVertical ? "0" : "undefined"]],
      hints: [
        `Both points have $${isVertical ? `x=${from[0]}` : `y=${from[1]}`}$. What does the line through them look like?`,
        `Work out the top and the bottom of $${formatSlopeQuotient(from, to)}$. Can you do that division?`,
      ],
    };
  },
};

const missingCoordinate: Template = {
  name: "missing-coordinate",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const [x1, y1] = pickPoint(random, 6);
    const slope = pickSlope(random);
    const multiple = random.int(2, 3);
    const rise = splitSlope(slope).rise * multiple;
    const run = splitSlope(slope).run * multiple;
    const [x2, y2] = [x1 + run, y1 + rise];
    const buildStem = (secondPoint: string): string =>
      `The line through $${formatPoint([x1, y1])}$ and $${secondPoint}$ has a slope of $${written(slope)}$. What number is $k$?`;

    if (random.coin()) {
      const equation = `(${math`k - ${y1}`})/${run}=${written(slope)}`;
      return {
        stem: buildStem(`(${x2}, k)`),
        answer: y2,
        hints: [
          `Find the run from $x=${x1}$ to $x=${x2}$. What rise would give the right slope?`,
          `Rise over run equals the slope, so solve $${equation}$.`,
        ],
        steps: [
          step(
            `The run is $${x2}-${bracketed(x1)}=${run}$. Set rise over run equal to the slope.`,
            equation,
          ),
          ...workedSteps(`Solve: ${equation}`),
        ],
      };
    }
    const equation = math`${slope}(k - ${x1}) = ${rise}`;
    return {
      stem: buildStem(`(k, ${y2})`),
      answer: x2,
      hints: [
        `Find the rise from $y=${y1}$ to $y=${y2}$. What run would give the right slope?`,
        `The slope times the run equals the rise, so solve $${equation}$.`,
      ],
      steps: [
        step(
          `The rise is $${y2}-${bracketed(y1)}=${rise}$. The slope times the run equals the rise.`,
          equation,
        ),
        ...workedSteps(`Solve: ${equation}`),
      ],
    };
  },
};

/** Whether the correct, inverted, mixed-order and added setups give four different values. */
function hasDistinctSetupValues(x1: number, y1: number, x2: number, y2: number): boolean {
  const [rise, run] = [y2 - y1, x2 - x1];
  return new Set([rise / run, run / rise, -rise / run, (y2 + y1) / (x2 + x1)]).size === 4;
}

const spotSlopeError: Template = {
  name: "spot-slope-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["slope-run-over-rise", "slope-mixed-order", "slope-adds-coordinates"],
  make(random) {
    const [x1, y1, x2, y2] = random.until(
      () => [random.int(1, 5), random.int(1, 12), random.int(6, 10), random.int(1, 12)] as const,
      (coordinates) => new Set(coordinates).size === 4 && hasDistinctSetupValues(...coordinates),
    );
    const correct = formatSlopeQuotient([x1, y1], [x2, y2]);
    const setups = [
      { quotient: formatSlopeQuotient([y1, x1], [y2, x2]), verdict: "It has run over rise." },
      {
        quotient: formatSlopeQuotient([x2, y1], [x1, y2]),
        verdict: "It subtracts in two different orders.",
      },
      { quotient: `(${y2}+${y1})/(${x2}+${x1})`, verdict: "It adds where it should subtract." },
      {
        quotient: formatSlopeQuotient([x2, y2], [x1, y1]),
        verdict: "Nothing. It gives the right slope.",
      },
    ];
    const { quotient, verdict } = random.pick(setups);
    return {
      stem: `${person(random)} wrote this for the slope through $${formatPoint([x1, y1])}$ and $${formatPoint([x2, y2])}$. What, if anything, is wrong with it?\n$m=${quotient}$`,
      ...shuffledChoices(
        random,
        verdict,
        setups.map((setup) => setup.verdict),
      ),
      hints: [
        `The $y$-values are $${y1}$ and $${y2}$. Where do they belong in the slope formula?`,
        `Find the slope yourself, starting with $${y2}-${y1}$ on top. Then compare.`,
      ],
      steps: [
        step(
          "Subtract the $y$’s on top and the $x$’s underneath. Either point can go first, if it goes first in both.",
          `m=${correct}`,
        ),
        step("Work out the top and the bottom.", `m=${formatReduction(y2 - y1, x2 - x1)}`),
      ],
    };
  },
};

export const pointTemplates = [twoPoints, zeroOrUndefined, missingCoordinate, spotSlopeError];
