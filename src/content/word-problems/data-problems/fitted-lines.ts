import type { Point, ScatterPlotFigure } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import { math } from "../../authoring/math";
import { formatPoint } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

interface FittedData {
  readonly slope: number;
  readonly intercept: number;
  readonly equation: string;
  readonly figure: ScatterPlotFigure;
}

const SETTINGS = [
  { xLabel: "Hours of practice", yLabel: "Baskets made", direction: 1 },
  { xLabel: "Days", yLabel: "Plant height (cm)", direction: 1 },
  { xLabel: "Weeks of training", yLabel: "Push-ups", direction: 1 },
  { xLabel: "Age of a game (months)", yLabel: "Price in dollars", direction: -1 },
  { xLabel: "Wind speed (mph)", yLabel: "Beach visitors", direction: -1 },
];

/**
 * Residuals at x = 2, 4, … 16, where a slope in halves gives integer data. Each row is orthogonal
 * to 1 and to x, so the line is the least-squares fit.
 */
const RESIDUAL_PATTERNS = [
  [1, -3, 2, 3, -4, 2, -3, 2],
  [-4, 1, 3, 1, -2, 4, 1, -4],
  [-4, 2, 3, -2, 1, 2, 2, -4],
  [-2, 3, 3, -4, -3, 2, 2, -1],
  [-3, 2, 2, -4, 4, 3, -3, -1],
];

function pickFittedData(random: Random): FittedData {
  const { xLabel, yLabel, direction } = random.pick(SETTINGS);
  const slope = (direction * random.int(3, 5)) / 2;
  const intercept = direction > 0 ? random.int(5, 15) : random.int(55, 65);
  const sign = random.sign();
  const points = random.pick(RESIDUAL_PATTERNS).map((offset, index): Point => {
    const x = 2 * (index + 1);
    return [x, slope * x + intercept + sign * offset];
  });
  return {
    slope,
    intercept,
    equation: math`y = ${slope}x + ${intercept}`,
    figure: {
      kind: "scatter-plot",
      x: { min: 0, max: 18, step: 2, label: xLabel },
      y: { min: 0, max: 70, step: 10, label: yLabel },
      points,
      fit: { slope, intercept },
    },
  };
}

const predict: Template = {
  name: "predict",
  difficulty: 2,
  form: "number",
  make(random) {
    const { slope, intercept, equation, figure } = pickFittedData(random);
    const x = random.int(4, 14);
    const answer = slope * x + intercept;
    return {
      stem: `The line of best fit is $${equation}$. Use its equation to predict $y$ when $x=${x}$. Enter a number, without rounding.`,
      figure,
      answer,
      hints: [
        `A prediction comes from the line, not from a dot. How high is the line at $x=${x}$?`,
        `Multiply $${slope}$ by $${x}$, then add $${intercept}$.`,
      ],
      steps: [
        step(`Put $${x}$ in for $x$.`, `y=${slope}(${x})+${intercept}`),
        step("Multiply, then add.", `y=${slope * x}+${intercept}=${answer}`),
      ],
    };
  },
};

const residual: Template = {
  name: "residual",
  difficulty: 3,
  form: "number",
  suits: ["placement", "chapterTest"],
  make(random) {
    const { slope, intercept, equation, figure } = pickFittedData(random);
    const [x, actual] = random.pick(figure.points);
    const predicted = slope * x + intercept;
    return {
      stem: `The line of best fit is $${equation}$. What is the residual of the point $${formatPoint([x, actual])}$? Enter a number.`,
      figure,
      answer: actual - predicted,
      hints: [
        `A residual is actual minus predicted. The actual value here is $${actual}$.`,
        `The line predicts $${slope}(${x})+${intercept}$. Subtract that from $${actual}$.`,
      ],
      steps: [
        step(
          `Put $${x}$ in for $x$ to get the prediction.`,
          `${slope}(${x})+${intercept}=${predicted}`,
        ),
        step(
          `Subtract it from the actual value. The dot is ${actual > predicted ? "above the line, so the residual is positive" : "below the line, so the residual is negative"}.`,
          `${actual}-${predicted}=${actual - predicted}`,
        ),
      ],
    };
  },
};

export const fittedLineTemplates = [predict, residual];
