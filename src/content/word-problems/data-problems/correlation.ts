import { range, sumBy } from "es-toolkit";
import type { Point } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import { shuffledChoices } from "../../authoring/choices";
import { written } from "../../authoring/math";
import type { Template } from "../../authoring/types";
import { capitalized } from "../../authoring/words";

const INPUTS = range(1, 12);
const CENTER = 6;
const MAX_UNCORRELATED_MOMENT = 4;

const TRENDS = [
  { name: "Positive correlation", slope: 0.7, description: "tend to go up" },
  { name: "Negative correlation", slope: -0.7, description: "tend to go down" },
  { name: "No correlation", slope: 0, description: "do not trend up or down" },
];

/** With a `slope` of 0, the points are spread widely and their covariance is close to 0. */
function pickScatterPoints(random: Random, slope: number): Point[] {
  if (slope !== 0) {
    return INPUTS.map((x) => [x, Math.round(CENTER + slope * (x - CENTER)) + random.int(-1, 1)]);
  }
  return random.until(
    () => random.shuffle(INPUTS).map((y, index): Point => [index + 1, y]),
    (points) => Math.abs(sumBy(points, ([x, y]) => (x - CENTER) * y)) <= MAX_UNCORRELATED_MOMENT,
  );
}

const scatterTrend: Template = {
  name: "scatter-trend",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  make(random) {
    const { name, slope, description } = random.pick(TRENDS);
    const points = pickScatterPoints(random, slope);
    const heights = points.map(([, y]) => y);
    const axis = { min: 0, max: 2 * CENTER, step: 2 };
    return {
      stem: "What kind of correlation does this scatter plot show?",
      figure: { kind: "scatter-plot", x: axis, y: axis, points },
      choices: TRENDS.map((trend) => trend.name),
      answer: name,
      hints: [
        "Read the dots from left to right. Look at the whole cloud, not at any one dot.",
        `The first three heights are $${heights.slice(0, 3).join(", ")}$ and the last three are $${heights.slice(-3).join(", ")}$. Is there a clear climb or drop?`,
      ],
      steps: [`From left to right, the dots ${description}.`],
    };
  },
};

const correlationStrength: Template = {
  name: "correlation-strength",
  difficulty: 2,
  form: "choice",
  make(random) {
    const sign = random.sign();
    const strongest = (sign * random.int(85, 98)) / 100;
    const weakest = random.signed(4, 19) / 100;
    const coefficients = [
      strongest,
      weakest,
      (-sign * random.int(60, 79)) / 100,
      (sign * random.int(30, 55)) / 100,
    ];
    const [strength, answer, distance] = random.pick([
      ["strongest", strongest, "farthest from"],
      ["weakest", weakest, "closest to"],
    ] as const);
    const formatChoice = (value: number): string => `$r=${written(value)}$`;
    const mostNegative = Math.min(...coefficients);
    return {
      stem: `Which correlation coefficient shows the **${strength}** linear relationship?`,
      ...shuffledChoices(random, formatChoice(answer), coefficients.map(formatChoice)),
      hints: [
        `The sign only tells the direction: $${written(mostNegative)}$ is just as strong as $${written(-mostNegative)}$.`,
        `Ignore the signs, and find the number ${distance} $0$.`,
      ],
      steps: [
        `A correlation is strong near $1$ or $-1$, and weak near $0$. Of these, $${written(answer)}$ is ${distance} $0$.`,
      ],
    };
  },
};

const STUDIES = [
  {
    subjects: "students",
    action: "eat breakfast",
    habit: "eating breakfast",
    result: "scored higher on a quiz",
    outcome: "scoring higher",
    confounder: "an earlier bedtime",
  },
  {
    subjects: "adults",
    action: "take a daily walk",
    habit: "walking",
    result: "slept better",
    outcome: "sleeping better",
    confounder: "a less stressful job",
  },
  {
    subjects: "runners",
    action: "warm up first",
    habit: "warming up",
    result: "ran faster",
    outcome: "running faster",
    confounder: "having a coach",
  },
  {
    subjects: "teens",
    action: "read every night",
    habit: "reading",
    result: "spelled better",
    outcome: "spelling better",
    confounder: "help at home",
  },
  {
    subjects: "workers",
    action: "eat lunch outside",
    habit: "eating outside",
    result: "felt happier",
    outcome: "feeling happier",
    confounder: "a longer break",
  },
];

const correlationOrCause: Template = {
  name: "correlation-or-cause",
  difficulty: 3,
  form: "choice",
  make(random) {
    const { subjects, action, habit, result, outcome, confounder } = random.pick(STUDIES);
    const count = 100 * random.int(3, 9);
    const isExperiment = random.coin();
    const design = isExperiment
      ? `Researchers picked half of ${count} ${subjects} at random to ${action}, and told the rest not to. On average, that half clearly ${result}.`
      : `Researchers surveyed ${count} ${subjects}. On average, those who chose to ${action} clearly ${result}.`;
    const causal = `${capitalized(habit)} is a cause of ${outcome}.`;
    const correlated = "The two are linked, but this study can’t show a cause.";
    return {
      stem: `${design} Which conclusion does the study support best?`,
      ...shuffledChoices(random, isExperiment ? causal : correlated, [
        causal,
        correlated,
        `${capitalized(outcome)} is a cause of ${habit}.`,
        "The two are not linked at all.",
      ]),
      hints: [
        `Who decided which ${subjects} would ${action}?`,
        `Ask whether something else, like ${confounder}, could be much more common in one group.`,
      ],
      steps: [
        isExperiment
          ? `The groups were picked at random, so they should be alike in everything but ${habit}. An experiment like this can show a cause.`
          : `The ${subjects} chose for themselves. Something else, like ${confounder}, could be behind both ${habit} and ${outcome}.`,
      ],
    };
  },
};

export const correlationTemplates = [scatterTrend, correlationStrength, correlationOrCause];
