import type { PredictedAnswer } from "../../domain/models/course";
import type { Random } from "../../domain/random";
import type { Markup } from "../../domain/typeset/markup";
import { formatAsChoices } from "./predictions";
import { step } from "./steps";
import { person } from "./stories";

const MOST_CHOICES = 4;

interface Choices {
  readonly answer: Markup;
  readonly choices: readonly Markup[];
}

interface ChoiceQuestion extends Choices {
  readonly stem: Markup;
  readonly steps: readonly Markup[];
  readonly predictedAnswers?: readonly PredictedAnswer[];
}

/**
 * The right choice among the first three wrong ones that differ from it and from each other. Each
 * wrong one is the result of a real mistake, the likeliest first.
 */
export function shuffledChoices(random: Random, answer: Markup, wrong: readonly Markup[]): Choices {
  const distinct = [...new Set([answer, ...wrong])];
  return { answer, choices: random.shuffle(distinct.slice(0, MOST_CHOICES)) };
}

interface FaultyWork<Slip extends string> {
  /** Finishes the sentence "Maya tried to …", and holds the problem as its only formula. */
  readonly goal: Markup;
  /** Each slip that the student may make, and what went wrong in it. */
  readonly slips: Readonly<Record<Slip, Markup>>;
  /** The lines of work with one slip carried through them, or with none. */
  readonly work: (slip?: NoInfer<Slip>) => readonly string[];
}

/** Asks for the first wrong line. Slips belong on different lines, so the place can't be learned. */
export function spotTheError<Slip extends string>(
  random: Random,
  { goal, slips, work }: FaultyWork<Slip>,
): ChoiceQuestion {
  const slip = random.pick(Object.keys(slips) as Slip[]);
  const shown = work(slip);
  const right = work();
  const wrongAt = shown.findIndex((line, index) => line !== right[index]);
  const label = (index: number): string => `Line ${index + 1}`;
  const repaired = right.slice(wrongAt).map((line) => `$${line}$`);
  return {
    stem: [
      `${person(random)} tried to ${goal}. Which line has the first mistake?`,
      ...shown.map((line, index) => `**${label(index)}:** $${line}$`),
    ].join("\n"),
    choices: shown.map((_, index) => label(index)),
    answer: label(wrongAt),
    steps: [
      slips[slip],
      [`${label(wrongAt)} has the first mistake. From there it should read:`, ...repaired].join(
        "\n",
      ),
    ],
  };
}

interface NextLine {
  /** Finishes the sentence "You want to …". */
  readonly goal: Markup;
  readonly from: string;
  /** The move that leads to the `right` line, and why. */
  readonly reason: Markup;
  readonly right: string;
  /** Lines that do not follow, so that a student who would start another way is not misled. */
  readonly wrong: readonly PredictedAnswer[];
}

export function whichStepIsNext(random: Random, next: NextLine): ChoiceQuestion {
  const predictedAnswers = formatAsChoices(next.wrong);
  const wrong = predictedAnswers.map(([, choice]) => choice);
  return {
    stem: `You want to ${next.goal}. Which line is a correct next step?\n$${next.from}$`,
    ...shuffledChoices(random, `$${next.right}$`, wrong),
    predictedAnswers,
    steps: [step(next.reason, next.right)],
  };
}
