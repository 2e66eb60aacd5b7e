import { shuffledChoices, spotTheError } from "../../authoring/choices";
import { createStandardLine, formatStandardLine, type StandardLine } from "../../authoring/lines";
import { inline, math } from "../../authoring/math";
import { pickPoint } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import { formatSystem, pickSystem, scaleLine } from "../../authoring/systems";
import type { Template } from "../../authoring/types";

const chooseMultiplier: Template = {
  name: "choose-multiplier",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  make(random) {
    const factor = random.signed(2, 4);
    const b = random.signed(2, 3);
    const [first, second] = pickSystem(random, pickPoint(random, 4), () => [
      random.int(1, 7),
      -b * factor,
      random.int(1, 5),
      b,
    ]);
    const formatChoice = (value: number): string => `$${value}$`;
    // The wrong sign, and the target coefficient (with either sign) mistaken for the factor.
    const distractors = [-factor, -first.b, first.b];
    return {
      stem: `You want the $y$ terms to cancel when you **add** these equations. What should you multiply the second equation by?\n$${formatSystem([first, second])}$`,
      ...shuffledChoices(random, formatChoice(factor), distractors.map(formatChoice)),
      hints: [
        `Terms cancel when they are opposites. What is the opposite of $${first.b}y$?`,
        `You need to turn $${b}y$ into $${-first.b}y$ by multiplying.`,
      ],
      steps: [
        `The opposite of $${first.b}y$ is $${-first.b}y$.`,
        step(
          `Multiplying the second equation by $${factor}$ gives that term.`,
          formatStandardLine(scaleLine(second, factor)),
        ),
      ],
    };
  },
};

/** The results of multiplying only some terms of `line` by `factor`. */
function listPartlyScaledLines(line: StandardLine, factor: number): StandardLine[] {
  const scaled = scaleLine(line, factor);
  return [
    { ...scaled, c: line.c },
    { ...scaled, b: line.b },
    { ...line, a: scaled.a },
  ];
}

/** Whether each of `lines` crosses the non-vertical line `fixed` at a different x. */
function haveDistinctIntersections(fixed: StandardLine, lines: readonly StandardLine[]): boolean {
  const xValues = lines.map(
    ({ a, b, c }) => (fixed.c * b - c * fixed.b) / (fixed.a * b - a * fixed.b),
  );
  return xValues.every(Number.isFinite) && new Set(xValues).size === lines.length;
}

const equivalentSystem: Template = {
  name: "equivalent-system",
  difficulty: 2,
  form: "choice",
  suits: ["chapterTest"],
  mistakes: ["scale-some-terms"],
  make(random) {
    const solution = pickPoint(random, 4);
    const factor = random.int(2, 4);
    const [first, second] = random.until(
      () =>
        pickSystem(random, solution, () => [
          random.int(1, 5),
          random.signed(1, 5),
          random.int(1, 3),
          random.signed(1, 3),
        ]),
      ([fixed, line]) =>
        haveDistinctIntersections(fixed, [line, ...listPartlyScaledLines(line, factor)]),
    );
    const scaled = scaleLine(second, factor);
    const formatChoice = (line: StandardLine): string => `$${formatSystem([first, line])}$`;
    const distractors = listPartlyScaledLines(second, factor).map(formatChoice);
    return {
      stem: `Which system has the same solution as this one?\n$${formatSystem([first, second])}$`,
      ...shuffledChoices(random, formatChoice(scaled), distractors),
      predictedAnswers: distractors.map((choice) => ["scale-some-terms", choice]),
      hints: [
        `Only $${formatStandardLine(second)}$ has changed. What can you do to an equation without changing its solutions?`,
        `${inline`${second.a}x`} was multiplied by $${factor}$. Do the same to the other two terms.`,
      ],
      steps: [
        step(
          `An equation keeps its solutions when **every** term is multiplied by $${factor}$.`,
          formatStandardLine(scaled),
        ),
      ],
    };
  },
};

const spotSubtractionError: Template = {
  name: "spot-subtraction-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["combine-equations-unevenly"],
  make(random) {
    // For each pair, b1 − b2 divides b1 + b2, so the faulty subtraction also gives an integer y.
    const [b1, b2] = random.pick([
      [3, 1],
      [4, 2],
      [5, 3],
      [6, 2],
      [6, 3],
    ] as const);
    const y = random.int(2, 5);
    const x = b2 * y + random.int(1, 6);
    const first = createStandardLine([x, y], 1, b1);
    const second = createStandardLine([x, y], 1, -b2);
    const difference = first.c - second.c;
    return {
      ...spotTheError(random, {
        goal: `solve $${formatStandardLine(first)}$ and $${formatStandardLine(second)}$ by subtracting`,
        slips: {
          subtract: `Subtracting a negative adds, so $${b1}y-(${math`${-b2}y`})$ is $${b1 + b2}y$.`,
          divide: `To undo multiplying by $${b1 + b2}$, divide by it. It was subtracted instead.`,
          substitute: `With $y=${y}$, the term $${b1}y$ is $${b1 * y}$. The $${b1}$ was dropped.`,
          move: `The $${b1 * y}$ has to be subtracted from $${first.c}$, not added.`,
        },
        work(slip) {
          const coefficient = slip === "subtract" ? b1 - b2 : b1 + b2;
          const yValue = slip === "divide" ? difference - coefficient : difference / coefficient;
          const yTerm = slip === "substitute" ? yValue : b1 * yValue;
          return [
            `${coefficient}y=${difference}`,
            `y=${yValue}`,
            `x+${yTerm}=${first.c}`,
            `x=${slip === "move" ? first.c + yTerm : first.c - yTerm}`,
          ];
        },
      }),
      hints: [
        `Subtract one column at a time. Take care with ${inline`${-b2}y`}, which is already negative.`,
        `Work out $${b1}y-(${math`${-b2}y`})$ and $${first.c}-${second.c}$, then finish solving. Where do you first differ?`,
      ],
    };
  },
};

export const reasoningTemplates = [chooseMultiplier, equivalentSystem, spotSubtractionError];
