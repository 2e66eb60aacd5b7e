import { step } from "../../authoring/steps";
import { twoPeople } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { buildEquationSteps } from "./equation-steps";

const ages: Template = {
  name: "ages",
  difficulty: 2,
  form: "number",
  suits: ["placement"],
  make(random) {
    const [older, younger] = twoPeople(random);
    const [age, gap, multiple] = [random.int(8, 16), random.int(2, 7), random.int(3, 4)];
    const [comparison, expression, olderAge] = random.pick([
      [`${gap} years older than`, `(x+${gap})`, age + gap],
      [`${multiple} times as old as`, `${multiple}x`, age * multiple],
    ] as const);
    const total = age + olderAge;
    const equation = `x+${expression}=${total}`;
    const asksOlder = random.coin();
    return {
      stem: `${older} is ${comparison} ${younger}. Their ages add up to ${total}. How many years old is **${asksOlder ? older : younger}**?`,
      answer: asksOlder ? olderAge : age,
      hints: [
        `Call ${younger}’s age $x$. How can you write ${older}’s age using $x$?`,
        `Solve $${equation}$. Then check whose age the question asks for.`,
      ],
      steps: [
        ...buildEquationSteps(`Let $x$ be ${younger}’s age. Add the two ages.`, equation),
        asksOlder
          ? step(
              `That is ${younger}’s age. ${older}’s is the rest of the total.`,
              `${total}-${age}=${olderAge}`,
            )
          : step(`The question asks for ${younger}’s age, which is $x$.`, age),
      ],
    };
  },
};

const RECTANGLES = [
  { name: "garden", unit: "feet" },
  { name: "picture frame", unit: "inches" },
  { name: "playground", unit: "meters" },
  { name: "photo", unit: "centimeters" },
  { name: "skating rink", unit: "yards" },
];

const perimeter: Template = {
  name: "perimeter",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const { name, unit } = random.pick(RECTANGLES);
    const [width, difference] = [random.int(9, 16), random.int(2, 8)];
    const length = width + difference;
    const total = 2 * (width + length);
    const equation = `2x+2(x+${difference})=${total}`;
    const asksWidth = random.coin();
    return {
      stem: `A rectangular ${name} is ${difference} ${unit} longer than it is wide. Its perimeter is ${total} ${unit}. How many ${unit} **${asksWidth ? "wide" : "long"}** is it?`,
      answer: asksWidth ? width : length,
      hints: [
        `Call the width $x$, so the length is $x+${difference}$. The perimeter adds all four sides.`,
        `Two widths and two lengths make ${total}. Solve $${equation}$.`,
      ],
      steps: [
        ...buildEquationSteps("Let $x$ be the width. Add two widths and two lengths.", equation),
        asksWidth
          ? step("The question asks for the width, which is $x$.", width)
          : step(
              `That is the width. The length is ${difference} ${unit} more.`,
              `${width}+${difference}=${length}`,
            ),
      ],
    };
  },
};

const consecutiveIntegers: Template = {
  name: "consecutive-integers",
  difficulty: 2,
  form: "number",
  make(random) {
    const [smallest, gap] = [random.int(7, 45), random.int(1, 2)];
    const parity = smallest % 2 === 0 ? "even" : "odd";
    const kind = gap === 1 ? "integers" : `${parity} integers`;
    const [largest, total] = [smallest + 2 * gap, 3 * (smallest + gap)];
    const equation = `x+(x+${gap})+(x+${2 * gap})=${total}`;
    const asksLargest = random.coin();
    return {
      stem: `Three consecutive ${kind} add up to ${total}. What is the **${asksLargest ? "largest" : "smallest"}** of them?`,
      answer: asksLargest ? largest : smallest,
      hints: [
        `Consecutive ${kind} go up by $${gap}$ each time. If the smallest is $x$, what are the other two?`,
        `Solve $${equation}$. Then check which number the question asks for.`,
      ],
      steps: [
        ...buildEquationSteps(`Let $x$ be the smallest. The numbers go up by $${gap}$.`, equation),
        asksLargest
          ? step(
              `That is the smallest. The largest is $x+${2 * gap}$.`,
              `${smallest}+${2 * gap}=${largest}`,
            )
          : step("The question asks for the smallest, which is $x$.", smallest),
      ],
    };
  },
};

export const unknownTemplates = [ages, perimeter, consecutiveIntegers];
