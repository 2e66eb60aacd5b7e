import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

/** Each axis has ten steps, so that every tick is labeled on a narrow screen. */
const BOX_PLOT_AXES = [
  { min: 0, max: 20, step: 2, label: "Points scored" },
  { min: 0, max: 50, step: 5, label: "Minutes to get to school" },
  { min: 50, max: 100, step: 5, label: "Test score" },
  { min: 54, max: 74, step: 2, label: "Height in inches" },
  { min: 0, max: 100, step: 10, label: "Texts sent in a day" },
];

const interquartileRange: Template = {
  name: "interquartile-range",
  difficulty: 2,
  form: "number",
  suits: ["placement", "timed", "chapterTest"],
  make(random) {
    const axis = random.pick(BOX_PLOT_AXES);
    const pickNext = (value: number): number => value + axis.step * random.int(1, 3);
    const summary = random.until(
      () => {
        const min = axis.min + axis.step * random.int(1, 2);
        const q1 = pickNext(min);
        const median = pickNext(q1);
        const q3 = pickNext(median);
        return [min, q1, median, q3, pickNext(q3)] as const;
      },
      (values) => values[4] <= axis.max,
    );
    const [, q1, , q3] = summary;
    return {
      stem: "What is the interquartile range (IQR) of the data in this box plot? Enter a number.",
      figure: { kind: "box-plot", axis, summary },
      answer: q3 - q1,
      hints: [
        "The IQR is the width of the box. The whiskers don’t count.",
        `The box starts at ${q1}. Subtract that from the value where the box ends.`,
      ],
      steps: [
        `The ends of the box are the quartiles: $Q_1=${q1}$ and $Q_3=${q3}$.`,
        step("Subtract to get the width of the box.", `${q3}-${q1}=${q3 - q1}`),
      ],
    };
  },
};

const SURVEYS = [
  { groups: ["Juniors", "Seniors"], options: ["Art", "Music"] },
  { groups: ["Kids", "Adults"], options: ["Cats", "Dogs"] },
  { groups: ["Teens", "Adults"], options: ["Texts", "Calls"] },
  { groups: ["Players", "Fans"], options: ["Pizza", "Tacos"] },
  { groups: ["Kids", "Teens"], options: ["Soccer", "Tennis"] },
] as const;

/** Each divides 100, so that the percent is an integer. */
const DENOMINATORS = [10, 20, 25, 50, 100];

const relativeFrequency: Template = {
  name: "relative-frequency",
  difficulty: 2,
  form: "percent",
  suits: ["chapterTest"],
  make(random) {
    const { groups, options } = random.pick(SURVEYS);
    const [row, column] = [random.pick([0, 1] as const), random.pick([0, 1] as const)];
    const [group, option] = [groups[row].toLowerCase(), options[column].toLowerCase()];
    // Index 2 is the row or the column of totals.
    const [population, predicate, totalRow, totalColumn] = random.pick([
      [`the ${group}`, `chose ${option}`, row, 2],
      [`the people who chose ${option}`, `are ${group}`, 2, column],
      ["all the people", `are ${group} who chose ${option}`, 2, 2],
    ] as const);
    const pickCount = (): number => random.int(3, 35);
    const counts = random.until(
      () => {
        const [a, b, c, d] = [pickCount(), pickCount(), pickCount(), pickCount()];
        return [
          [a, b, a + b],
          [c, d, c + d],
          [a + c, b + d, a + b + c + d],
        ] as const;
      },
      (table) =>
        DENOMINATORS.includes(table[totalRow][totalColumn]) && table[row][2] !== table[2][column],
    );
    const [part, total] = [counts[row][column], counts[totalRow][totalColumn]];
    const answer = `${(100 * part) / total}%`;
    return {
      stem: `In a survey, each person chose one favorite. What percent of **${population}** ${predicate}?`,
      figure: {
        kind: "table",
        head: ["", ...options, "Total"],
        rows: counts.map((cells, index) => [
          groups[index] ?? "Total",
          ...cells.map((count) => `$${count}$`),
        ]),
        rowHeads: true,
      },
      answer,
      hints: [
        `The percent is out of ${population}. Which total counts them?`,
        `That total is ${total}. Divide the number of ${group} who chose ${option} by it.`,
      ],
      steps: [
        `The percent is out of ${population}, so the total is $${total}$. Of those, $${part}$ ${predicate}.`,
        step(
          "Divide the part by the total, and write it as a percent.",
          `${part}/${total}=${answer}`,
        ),
      ],
    };
  },
};

export const displayTemplates = [interquartileRange, relativeFrequency];
