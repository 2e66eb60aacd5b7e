import { math, written } from "../../authoring/math";
import { step } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";
import { buildEquationSteps } from "./equation-steps";

const PRODUCTS = ["jacket", "backpack", "skateboard", "video game", "speaker", "concert ticket"];

const originalPrice: Template = {
  name: "original-price",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const price = 10 * random.int(2, 9);
    const [subject, change, percent] = random.pick([
      [random.pick(PRODUCTS), "discount", -random.pick([10, 20, 30, 40, 60])],
      [random.pick(["dinner", "haircut", "taxi ride"]), "tip", random.pick([10, 20])],
    ] as const);
    const multiplier = (100 + percent) / 100;
    const equation = math`${multiplier}x = ${multiplier * price}`;
    return {
      stem: `With a ${Math.abs(percent)}% ${change}, a ${subject} costs ${money(multiplier * price)}. What was the price in dollars **before** the ${change}?`,
      answer: price,
      hints: [
        `The ${Math.abs(percent)}% is a part of the original price, not of ${money(multiplier * price)}. What percent of the original gets paid?`,
        `Call the original price $x$. You pay ${100 + percent}% of it, so solve $${equation}$.`,
      ],
      steps: buildEquationSteps(
        `Let $x$ be the original price. You pay ${100 + percent}% of it, which is $${written(multiplier)}$ times $x$.`,
        equation,
      ),
    };
  },
};

const percentChange: Template = {
  name: "percent-change",
  difficulty: 2,
  form: "percent",
  make(random) {
    const [before, percent] = random.until(
      () => [random.pick([20, 25, 30, 40, 50, 60, 80]), 5 * random.int(1, 10)] as const,
      ([price, rate]) => (price * rate) % 100 === 0,
    );
    const [change, direction] = [(before * percent) / 100, random.sign()];
    const after = before + direction * change;
    return {
      stem: `The price of a ${random.pick(PRODUCTS)} goes from ${money(before)} to ${money(after)}. By what percent does it ${direction > 0 ? "rise" : "fall"}? Enter a positive number, without the % sign.`,
      answer: percent,
      hints: [
        `How many dollars is the change? Compare that with the original ${money(before)}.`,
        `Divide the change, ${change}, by ${before}. Then multiply by 100.`,
      ],
      steps: [
        step(
          "Find the change in dollars.",
          `${Math.max(before, after)}-${Math.min(before, after)}=${change}`,
        ),
        step("Divide by the original price.", `${change}/${before}=${written(percent / 100)}`),
        step("Multiply by $100$ to get a percent.", `${written(percent / 100)}*100=${percent}`),
      ],
    };
  },
};

const SHOPPING_TRIPS = [
  { purchase: "a sketchbook", item: "paint marker" },
  { purchase: "a fish tank filter", item: "water plant" },
  { purchase: "a binder", item: "card pack" },
  { purchase: "a cake", item: "balloon" },
  { purchase: "a watering can", item: "tomato plant" },
];

const budget: Template = {
  name: "budget",
  difficulty: 2,
  form: "number",
  mistakes: ["budget-rounded-up"],
  make(random) {
    const { purchase, item } = random.pick(SHOPPING_TRIPS);
    const name = person(random);
    const [total, spent, price] = random.until(
      () => [5 * random.int(7, 12), random.int(9, 19), random.int(3, 6)] as const,
      ([available, fixed, each]) => (available - fixed) % each !== 0,
    );
    const count = Math.floor((total - spent) / price);
    const inequality = `${spent}+${price}x<=${total}`;
    return {
      stem: `${name} has ${money(total)} and buys ${purchase} for ${money(spent)}. Each ${item} costs ${money(price)}. What is the greatest number of ${item}s that ${name} can buy with the rest?`,
      answer: count,
      predictedAnswers: [["budget-rounded-up", `${count + 1}`]],
      hints: [
        `The whole trip can cost at most ${money(total)}. How much is left after buying ${purchase}?`,
        `Solve $${inequality}$. Remember that you can’t buy part of a ${item}.`,
      ],
      steps: [
        ...buildEquationSteps(
          `Let $x$ be the number of ${item}s. The cost is at most ${money(total)}.`,
          inequality,
        ),
        step(
          `That is between $${count}$ and $${count + 1}$. There is not enough for $${count + 1}$, so round down.`,
          count,
        ),
      ],
    };
  },
};

const BUSINESSES = [
  { equipment: "a heat press", item: "shirt" },
  { equipment: "molds and a melting pot", item: "candle" },
  { equipment: "jewelry tools", item: "necklace" },
  { equipment: "a market stall", item: "pie" },
  { equipment: "a sewing machine", item: "tote bag" },
];

const breakEven: Template = {
  name: "break-even",
  difficulty: 3,
  form: "number",
  make(random) {
    const { equipment, item } = random.pick(BUSINESSES);
    const name = person(random);
    const [cost, profit, count] = [random.int(3, 7), random.int(4, 9), 5 * random.int(3, 8)];
    const [price, investment] = [cost + profit, profit * count];
    const equation = `${price}x=${investment}+${cost}x`;
    return {
      stem: `${name} pays ${money(investment)} for ${equipment}. Each ${item} costs ${money(cost)} to make and sells for ${money(price)}. How many ${item}s must ${name} make and sell to break even?`,
      answer: count,
      hints: [
        `To break even, the money coming in has to equal all the money spent, including the ${money(investment)}.`,
        `Selling $x$ ${item}s brings in $${price}x$ and costs $${investment}+${cost}x$. Set those equal.`,
      ],
      steps: buildEquationSteps(
        `Let $x$ be the number of ${item}s. The money coming in equals the money spent.`,
        equation,
      ),
    };
  },
};

export const moneyTemplates = [originalPrice, percentChange, budget, breakEven];
