import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { shuffledChoices } from "../../authoring/choices";
import { math } from "../../authoring/math";
import { step } from "../../authoring/steps";
import { bill, person } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";

interface LinearStory {
  readonly text: Markup;
  /** What y measures. */
  readonly output: Markup;
  readonly direction: 1 | -1;
}

function pickLinearStory(random: Random, start: number, rate: number): LinearStory {
  const name = person(random);
  return random.pick<LinearStory>([
    {
      text: `A tank holds ${start} gallons of water. It drains ${rate} gallons each minute.`,
      output: "the gallons left after $x$ minutes",
      direction: -1,
    },
    {
      text: `${name} spends ${money(rate)} each day from a gift card worth ${money(start)}.`,
      output: "the dollars left after $x$ days",
      direction: -1,
    },
    {
      text: `${name} reads ${rate} pages each night from a book with ${start} pages.`,
      output: "the pages left after $x$ nights",
      direction: -1,
    },
    {
      text: `${name} has ${money(start)} and saves ${money(rate)} each week.`,
      output: `the dollars ${name} has after $x$ weeks`,
      direction: 1,
    },
    {
      text: `A drone climbs ${rate} feet each second from a height of ${start} feet.`,
      output: "its height in feet after $x$ seconds",
      direction: 1,
    },
    {
      text: `A club has ${start} members and gains ${rate} members each month.`,
      output: "the number of members after $x$ months",
      direction: 1,
    },
  ]);
}

const writeEquation: Template = {
  name: "write-equation",
  difficulty: 1,
  form: "equation",
  suits: ["timed", "chapterTest"],
  mistakes: ["slope-intercept-swapped", "start-rate-swapped"],
  make(random) {
    const [start, rate] = [5 * random.int(6, 24), random.int(2, 12)];
    const { text, output, direction } = pickLinearStory(random, start, rate);
    const answer = math`y = ${start} + ${direction * rate}x`;
    return {
      stem: `${text} Write an equation for $y$, ${output}.`,
      answer,
      predictedAnswers: [["start-rate-swapped", math`y = ${direction * rate} + ${start}x`]],
      hints: [
        `Which number is there from the start, ${start} or ${rate}? Which one repeats?`,
        `The total change is $${rate}x$. Decide whether to add it to $${start}$ or subtract it.`,
      ],
      steps: [
        step(`A change of ${rate} happens $x$ times.`, `${rate}x`),
        step(
          `The amount starts at ${start} and goes ${direction > 0 ? "up, so add" : "down, so subtract"} the change.`,
          answer,
        ),
      ],
    };
  },
};

const interpretNumber: Template = {
  name: "interpret-number",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  mistakes: ["slope-intercept-swapped"],
  make(random) {
    const { seller, unit, fee, rate } = bill(random);
    const equation = random.pick([`y=${rate}x+${fee}`, `y=${fee}+${rate}x`]);
    const [rateMeaning, feeMeaning] = [
      `The cost of each extra ${unit}`,
      "A fee that is paid only once",
    ];
    const asksRate = random.coin();
    const value = asksRate ? rate : fee;
    return {
      stem: `${seller} charges $y$ dollars for $x$ ${unit}s. What does the $${value}$ stand for?\n$${equation}$`,
      ...shuffledChoices(random, asksRate ? rateMeaning : feeMeaning, [
        rateMeaning,
        feeMeaning,
        `The number of ${unit}s`,
        "The total cost",
      ]),
      hints: [
        `Is the $${value}$ multiplied by the number of ${unit}s, or does it stand alone?`,
        `Work out the cost for $x=0$, $x=1$ and $x=2$. Where does $${value}$ show up?`,
      ],
      steps: [
        asksRate
          ? `The $${rate}$ is multiplied by $x$, so every ${unit} adds another ${money(rate)}.`
          : `The $${fee}$ is not multiplied by $x$. It is added once, however many ${unit}s there are.`,
      ],
    };
  },
};

export const modelTemplates = [writeEquation, interpretNumber];
