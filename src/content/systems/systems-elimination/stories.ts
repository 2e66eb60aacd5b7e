import { formatStandardLine } from "../../authoring/lines";
import { step, workedSteps } from "../../authoring/steps";
import { twoPeople } from "../../authoring/stories";
import { formatSystem, pickSystem } from "../../authoring/systems";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";

/** Two items sold together, each with the range of its price in dollars. */
const MENUS = [
  [
    ["taco", 3, 5],
    ["drink", 1, 2],
  ],
  [
    ["pizza", 10, 14],
    ["salad", 4, 7],
  ],
  [
    ["notebook", 3, 6],
    ["pen", 1, 2],
  ],
  [
    ["smoothie", 5, 7],
    ["muffin", 2, 4],
  ],
  [
    ["movie ticket", 9, 13],
    ["pretzel", 3, 6],
  ],
  [
    ["poster", 6, 9],
    ["sticker", 1, 3],
  ],
] as const;

const sumAndDifference: Template = {
  name: "sum-and-difference",
  difficulty: 2,
  form: "number",
  suits: ["timed"],
  make(random) {
    const smaller = random.int(3, 20);
    const larger = smaller + random.intExcept(2, 14, smaller);
    const [size, letter, answer] = random.pick([
      ["larger", "x", larger],
      ["smaller", "y", smaller],
    ] as const);
    const [sum, difference] = [`x+y=${larger + smaller}`, `x-y=${larger - smaller}`];
    return {
      stem: `Two numbers have a sum of ${larger + smaller} and a difference of ${larger - smaller}. What is the **${size}** number?`,
      answer,
      hints: [
        `Call the larger number $x$ and the smaller one $y$. Write one equation with ${larger + smaller} and one with ${larger - smaller}.`,
        `Add $${sum}$ and $${difference}$, and the $y$ terms cancel.`,
      ],
      steps: [
        step("Let $x$ be the larger number and $y$ the smaller.", `${sum}, ${difference}`),
        ...workedSteps(`Solve by elimination: ${sum}, ${difference}`),
        step(`The ${size} number is $${letter}$.`, answer),
      ],
    };
  },
};

const twoOrders: Template = {
  name: "two-orders",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const [[xItem, xMin, xMax], [yItem, yMin, yMax]] = random.pick(MENUS);
    const [x, y] = [random.int(xMin, xMax), random.int(yMin, yMax)];
    const pickCount = (): number => random.int(2, 5);
    const system = pickSystem(random, [x, y], () => [
      pickCount(),
      pickCount(),
      pickCount(),
      pickCount(),
    ]);
    const names = twoPeople(random);
    const orders = system.map(
      ({ a, b, c }, index) =>
        `${names[index]} buys ${a} ${xItem}s and ${b} ${yItem}s for ${money(c)}.`,
    );
    const [item, letter, answer] = random.pick([
      [xItem, "x", x],
      [yItem, "y", y],
    ] as const);
    const variables = `Let $x$ be the price of a ${xItem} and $y$ the price of a ${yItem}.`;
    return {
      stem: `${orders.join(" ")} How many dollars does one **${item}** cost? Enter a number.`,
      answer,
      hints: [
        `${variables} Write an equation for each order.`,
        `${names[0]}’s order gives $${formatStandardLine(system[0])}$. Write ${names[1]}’s, then eliminate one letter.`,
      ],
      steps: [
        step(variables, formatSystem(system)),
        ...workedSteps(`Solve by elimination: ${formatSystem(system)}`),
        step(`The price of a ${item} is $${letter}$, so it costs ${money(answer)}.`, answer),
      ],
    };
  },
};

export const storyTemplates = [sumAndDifference, twoOrders];
