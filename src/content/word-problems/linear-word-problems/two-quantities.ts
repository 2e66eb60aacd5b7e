import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { shuffledChoices } from "../../authoring/choices";
import { math, written } from "../../authoring/math";
import { step, workedSteps } from "../../authoring/steps";
import { twoPeople } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { capitalized, money } from "../../authoring/words";
import { buildEquationSteps } from "./equation-steps";

interface SoldItem {
  readonly plural: string;
  readonly price: number;
  readonly count: number;
}

interface Sale {
  readonly text: Markup;
  readonly x: SoldItem;
  readonly y: SoldItem;
  readonly totalCount: number;
  readonly revenue: number;
}

/** A seller, its more expensive item and its cheaper item. */
const SELLERS = [
  ["A school play", "adult tickets", "student tickets"],
  ["A food truck", "burritos", "tacos"],
  ["A plant sale", "ferns", "herbs"],
  ["A band", "posters", "pins"],
  ["A pool", "day passes", "evening passes"],
] as const;

function pickSale(random: Random): Sale {
  const [seller, expensive, cheap] = random.pick(SELLERS);
  const totalCount = 10 * random.int(2, 5);
  const y = {
    plural: cheap,
    price: random.int(2, 5),
    count: random.intExcept(6, totalCount - 6, totalCount / 2),
  };
  const x = { plural: expensive, price: y.price + random.int(2, 5), count: totalCount - y.count };
  const revenue = x.price * x.count + y.price * y.count;
  const text = `${seller} sells ${x.plural} for ${money(x.price)} each and ${y.plural} for ${money(y.price)} each. It sells ${totalCount} in all, for a total of ${money(revenue)}.`;
  return { text, x, y, totalCount, revenue };
}

const chooseSystem: Template = {
  name: "choose-system",
  difficulty: 3,
  form: "choice",
  make(random) {
    const { text, x, y, totalCount, revenue } = pickSale(random);
    const [value, swappedValue] = [`${x.price}x+${y.price}y`, `${y.price}x+${x.price}y`];
    const formatChoice = (count: number, expression: string, dollars: number): Markup =>
      `$x+y=${count}, ${expression}=${dollars}$`;
    return {
      stem: `${text} Which system fits, if $x$ counts ${x.plural} and $y$ counts ${y.plural}?`,
      ...shuffledChoices(random, formatChoice(totalCount, value, revenue), [
        formatChoice(revenue, value, totalCount),
        formatChoice(totalCount, swappedValue, revenue),
        formatChoice(revenue, swappedValue, totalCount),
      ]),
      hints: [
        `One equation counts things, and the other counts dollars. Which does ${totalCount} count?`,
        `${capitalized(x.plural)} bring in $${x.price}x$ dollars. Add what ${y.plural} bring in.`,
      ],
      steps: [
        step("Count the things that were sold.", `x+y=${totalCount}`),
        step(
          "Count the dollars. Multiply each price by how many were sold.",
          `${value}=${revenue}`,
        ),
      ],
    };
  },
};

const tickets: Template = {
  name: "tickets",
  difficulty: 3,
  form: "number",
  suits: ["placement", "chapterTest"],
  make(random) {
    const { text, x, y, totalCount, revenue } = pickSale(random);
    const [letter, item] = random.pick([
      ["x", x],
      ["y", y],
    ] as const);
    const equations = [`x+y=${totalCount}`, `${x.price}x+${y.price}y=${revenue}`];
    const variables = `Let $x$ count ${x.plural} and $y$ count ${y.plural}.`;
    return {
      stem: `${text} How many **${item.plural}** does it sell?`,
      answer: item.count,
      hints: [
        `${variables} Write one equation for the ${totalCount} sold and one for the ${money(revenue)}.`,
        `The equations are $${equations[0]}$ and $${equations[1]}$. Multiply the first one so that a letter cancels.`,
      ],
      steps: [
        step(`${variables} Count the things, then the dollars.`, equations.join(", ")),
        ...workedSteps(`Solve by elimination: ${equations.join(", ")}`),
        step(`The question asks for ${item.plural}, which is $${letter}$.`, item.count),
      ],
    };
  },
};

const MIXTURES = [
  { mix: "punch", part: "juice", unit: "liters" },
  { mix: "trail mix", part: "nuts", unit: "pounds" },
  { mix: "potting soil", part: "compost", unit: "gallons" },
  { mix: "birdseed", part: "sunflower seeds", unit: "pounds" },
];

const mixture: Template = {
  name: "mixture",
  difficulty: 3,
  form: "number",
  make(random) {
    const { mix, part, unit } = random.pick(MIXTURES);
    const [lowGap, highGap, scale] = [random.int(1, 3), random.int(1, 3), random.int(2, 5)];
    const low = 10 * random.int(1, 3);
    const target = low + 10 * lowGap;
    const high = target + 10 * highGap;
    // Each amount is proportional to the other mix's distance from the target.
    const [amount, added] = [scale * highGap, scale * lowGap];
    const equation = math`${low / 100}(${amount}) + ${high / 100}x = ${target / 100}(${amount} + x)`;
    return {
      stem: `You have ${amount} ${unit} of ${mix} that is ${low}% ${part}. How many ${unit} of ${mix} that is ${high}% ${part} should you add to make it ${target}% ${part}?`,
      answer: added,
      hints: [
        `Keep track of just the ${part}. You start with $${written(low / 100)}(${amount})$ ${unit}.`,
        `Adding $x$ ${unit} makes $${amount}+x$ in all. Solve $${equation}$.`,
      ],
      steps: buildEquationSteps(
        `Let $x$ be the ${unit} you add. The ${part} in the two parts must add up to the ${part} in the whole mix.`,
        equation,
      ),
    };
  },
};

const motion: Template = {
  name: "motion",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const [first, second] = twoPeople(random);
    const [verb, slow, extraSpeed] = random.pick([
      ["bikes", random.int(8, 12), random.int(2, 5)],
      ["drives", 5 * random.int(8, 11), 5 * random.int(1, 3)],
    ] as const);
    const [fast, hours] = [slow + extraSpeed, random.int(2, 5)];
    const [sum, lead] = [(slow + fast) * hours, extraSpeed * hours];
    const speeds = `${first} ${verb} at ${slow} miles per hour, and ${second} ${verb} at ${fast} miles per hour.`;
    const combined = {
      relation: `Together they cover ${sum} miles.`,
      equation: `${slow}x+${fast}x=${sum}`,
    };
    const { question, relation, equation } = random.pick([
      {
        ...combined,
        question: `They leave one place together and go in opposite directions. After how many hours are they ${sum} miles apart?`,
      },
      {
        ...combined,
        question: `They are ${sum} miles apart and heading toward each other. After how many hours do they meet?`,
      },
      {
        question: `They are going the same way, and ${first} is ${lead} miles ahead. After how many hours does ${second} catch up?`,
        relation: `${second} has to go as far as ${first} does, plus ${lead} miles.`,
        equation: `${fast}x=${slow}x+${lead}`,
      },
    ]);
    return {
      stem: `${speeds} ${question}`,
      answer: hours,
      hints: [
        `Distance is speed times time. In $x$ hours, ${first} goes $${slow}x$ miles. How far does ${second} go?`,
        `${relation} Solve $${equation}$.`,
      ],
      steps: buildEquationSteps(`Let $x$ be the hours. ${relation}`, equation),
    };
  },
};

export const twoQuantityTemplates = [chooseSystem, tickets, mixture, motion];
