import { mean, median, range, sum, uniq } from "es-toolkit";
import type { DotPlotFigure } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { shuffledChoices } from "../../authoring/choices";
import { step } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import type { Template } from "../../authoring/types";

const DOT_PLOT_SETTINGS = [
  { subject: "student", axis: { min: 0, max: 7, label: "Books read" } },
  { subject: "game", axis: { min: 0, max: 6, label: "Goals scored" } },
  { subject: "night", axis: { min: 5, max: 11, label: "Hours of sleep" } },
  { subject: "camper", axis: { min: 9, max: 15, label: "Age in years" } },
  { subject: "seedling", axis: { min: 2, max: 9, label: "Height in inches" } },
];

function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** The values are sorted. Their mean is an integer and differs from their median. */
function pickDotPlot(random: Random): { subject: string; figure: DotPlotFigure } {
  const { subject, axis } = random.pick(DOT_PLOT_SETTINGS);
  const values = random.until(
    () => range(random.int(6, 10)).map(() => random.int(axis.min, axis.max)),
    (sample) =>
      Number.isInteger(mean(sample)) &&
      mean(sample) !== median(sample) &&
      uniq(sample).length < sample.length,
  );
  return { subject, figure: { kind: "dot-plot", axis, values: sortAscending(values) } };
}

function describeMedianPosition(count: number): Markup {
  const outerCount = Math.floor((count - 1) / 2);
  const finish =
    count % 2 === 1 ? "Which one is left?" : "Go halfway between the two that are left.";
  return `Cross off the ${outerCount} lowest values and the ${outerCount} highest. ${finish}`;
}

function buildMedianSteps(values: readonly number[]): Markup[] {
  const sorted = sortAscending(values);
  const half = Math.floor(sorted.length / 2);
  return [
    step("List every value in order.", sorted.join(", ")),
    sorted.length % 2 === 1
      ? step(`The middle one has ${half} values on each side.`, median(sorted))
      : step(
          "There are two middle values. Go halfway between them.",
          `(${sorted[half - 1]}+${sorted[half]})/2=${median(sorted)}`,
        ),
  ];
}

const dotPlotMean: Template = {
  name: "dot-plot-mean",
  difficulty: 1,
  form: "number",
  make(random) {
    const { subject, figure } = pickDotPlot(random);
    const { values } = figure;
    return {
      stem: `Each dot stands for one ${subject}. What is the **mean** of the data? Enter a number.`,
      figure,
      answer: mean(values),
      hints: [
        `There are ${values.length} dots. Every one counts, even when they are stacked.`,
        `Add $${values.join("+")}$. Then divide by the number of dots.`,
      ],
      steps: [
        step("Add the value of every dot.", `${values.join("+")}=${sum(values)}`),
        step("Divide by the number of dots.", `${sum(values)}/${values.length}=${mean(values)}`),
      ],
    };
  },
};

const dotPlotMedian: Template = {
  name: "dot-plot-median",
  difficulty: 1,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const { subject, figure } = pickDotPlot(random);
    const { values } = figure;
    return {
      stem: `Each dot stands for one ${subject}. What is the **median** of the data? Enter a number.`,
      figure,
      answer: median(values),
      hints: [
        `Look for the middle of the ${values.length} dots, not the middle of the number line.`,
        describeMedianPosition(values.length),
      ],
      steps: buildMedianSteps(values),
    };
  },
};

const LIST_SUBJECTS = [
  "the minutes that some students take to get to school",
  "the points that a team scored in its last games",
  "the dollars that some friends earned on Saturday",
  "the push-ups that some athletes did",
];

const listMedian: Template = {
  name: "list-median",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["median-unsorted"],
  make(random) {
    const values = random.shuffle(range(10, 36)).slice(0, random.int(5, 6));
    return {
      stem: `These are ${random.pick(LIST_SUBJECTS)}. What is the **median**? Enter a number.\n$${values.join(", ")}$`,
      answer: median(values),
      predictedAnswers: [["median-unsorted", `${median(values.slice(2, -2))}`]],
      hints: [
        `Put the values in order first, starting with $${Math.min(...values)}$.`,
        describeMedianPosition(values.length),
      ],
      steps: buildMedianSteps(values),
    };
  },
};

const missingScore: Template = {
  name: "missing-score",
  difficulty: 3,
  form: "number",
  make(random) {
    const name = person(random);
    const [target, count] = [random.pick([75, 80, 85, 90]), random.int(4, 5)];
    const total = target * count;
    const scores = random.until(
      () => range(count - 1).map(() => target + random.int(-9, 7)),
      (sample) => total - sum(sample) > target && total - sum(sample) <= 100,
    );
    return {
      stem: `These are ${name}’s quiz scores so far. What score on the next quiz would make the mean exactly ${target}?\n$${scores.join(", ")}$`,
      answer: total - sum(scores),
      hints: [
        `There will be ${count} scores. What must they add up to, for a mean of ${target}?`,
        `The total has to be $${count}*${target}$. Subtract the points that ${name} already has.`,
      ],
      steps: [
        step(
          `Find the total that gives ${count} scores a mean of ${target}.`,
          `${count}*${target}=${total}`,
        ),
        step("Add the scores so far.", `${scores.join("+")}=${sum(scores)}`),
        step(
          "The next quiz has to make up the rest.",
          `${total}-${sum(scores)}=${total - sum(scores)}`,
        ),
      ],
    };
  },
};

const outlierEffect: Template = {
  name: "outlier-effect",
  difficulty: 3,
  form: "choice",
  make(random) {
    const values = random.until(
      () => sortAscending(random.shuffle(range(34, 45)).slice(0, 5)),
      (sample) => Number.isInteger(mean(sample)),
    );
    const meanShift = random.signed(4, 5);
    const outlier = mean(values) + meanShift * (values.length + 1);
    const extended = [...values, outlier];
    const [direction, opposite] = meanShift > 0 ? ["rises", "falls"] : ["falls", "rises"];
    return {
      stem: `These are ${random.pick(LIST_SUBJECTS)}. What happens when the value ${outlier} joins the list?\n$${values.join(", ")}$`,
      ...shuffledChoices(random, `The mean ${direction} more than the median does.`, [
        `The median ${direction} more than the mean does.`,
        `The mean ${opposite} more than the median does.`,
        "The mean and median change equally.",
      ]),
      hints: [
        `${outlier} is far from the other values. Which measure uses the size of every value?`,
        `Right now the mean is $${mean(values)}$ and the median is $${median(values)}$. Find both again with ${outlier} in the list.`,
      ],
      steps: [
        `The mean uses the size of every value. It goes from $${mean(values)}$ to $${mean(extended)}$.`,
        `The median only looks at the middle. It goes from $${median(values)}$ to $${median(extended)}$.`,
      ],
    };
  },
};

export const centerTemplates = [
  dotPlotMean,
  dotPlotMedian,
  listMedian,
  missingScore,
  outlierEffect,
];
