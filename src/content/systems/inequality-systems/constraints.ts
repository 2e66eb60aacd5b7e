import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { isLess, isStrict } from "../../authoring/inequalities";
import { predictComparatorMistakes } from "../../authoring/predictions";
import { step, workedSteps } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { capitalized, money } from "../../authoring/words";

/** Two kinds of goods, in the plural, each with the range of its price in dollars. */
const GOODS = [
  [
    ["pizzas", 9, 14],
    ["salads", 4, 7],
  ],
  [
    ["shirts", 10, 15],
    ["hats", 6, 9],
  ],
  [
    ["cakes", 12, 18],
    ["pies", 7, 10],
  ],
  [
    ["plants", 5, 9],
    ["pots", 2, 4],
  ],
  [
    ["books", 6, 12],
    ["comics", 2, 5],
  ],
  [
    ["necklaces", 8, 14],
    ["bracelets", 3, 6],
  ],
] as const;

const GOALS = [
  ["buys", "can spend", "at most", "<="],
  ["buys", "can spend", "no more than", "<="],
  ["buys", "wants to spend", "less than", "<"],
  ["sells", "needs to take in", "at least", ">="],
  ["sells", "wants to take in", "more than", ">"],
] as const;

interface PriceList {
  readonly xGoods: string;
  readonly yGoods: string;
  readonly xPrice: number;
  readonly yPrice: number;
  readonly sentence: Markup;
}

function pickPriceList(random: Random): PriceList {
  const [[xGoods, xMin, xMax], [yGoods, yMin, yMax]] = random.pick(GOODS);
  const [xPrice, yPrice] = [random.int(xMin, xMax), random.int(yMin, yMax)];
  const sentence = `${capitalized(xGoods)} are ${money(xPrice)} each and ${yGoods} are ${money(yPrice)} each.`;
  return { xGoods, yGoods, xPrice, yPrice, sentence };
}

const remainingBudget: Template = {
  name: "remaining-budget",
  difficulty: 2,
  form: "number",
  mistakes: ["budget-rounded-up"],
  make(random) {
    const { xGoods, yGoods, xPrice, yPrice, sentence } = pickPriceList(random);
    const [x, y] = [random.int(2, 5), random.int(2, 9)];
    const budget = xPrice * x + yPrice * y + random.int(1, yPrice - 1);
    const substituted = `${xPrice * x}+${yPrice}y<=${budget}`;
    const name = person(random);
    return {
      stem: `${sentence} ${name} has ${money(budget)} for $x$ ${xGoods} and $y$ ${yGoods}.\n$${xPrice}x+${yPrice}y<=${budget}$\nAfter buying ${x} ${xGoods}, what is the greatest whole number of ${yGoods} that ${name} can buy?`,
      answer: y,
      predictedAnswers: [["budget-rounded-up", `${y + 1}`]],
      hints: [
        `How much of the ${money(budget)} is left after ${x} ${xGoods}?`,
        `Put $${x}$ in place of $x$, and solve $${substituted}$. The answer has to be a whole number.`,
      ],
      steps: [
        step(`Put $${x}$ in place of $x$. The ${xGoods} cost ${money(xPrice * x)}.`, substituted),
        ...workedSteps(`Solve: ${substituted}`),
        step(`Round down, because ${y + 1} ${yGoods} would go over the budget.`, y),
      ],
    };
  },
};

const budgetConstraint: Template = {
  name: "budget-constraint",
  difficulty: 3,
  form: "inequality",
  suits: ["chapterTest"],
  mistakes: ["boundary-misread", "direction-misread"],
  make(random) {
    const { xGoods, yGoods, xPrice, yPrice, sentence } = pickPriceList(random);
    const [action, goal, limitWords, comparator] = random.pick(GOALS);
    const limit = 10 * random.int(5, 15);
    const total = `${xPrice}x+${yPrice}y`;
    const answer = `${total}${comparator}${limit}`;
    return {
      stem: `${sentence} ${person(random)} ${action} $x$ ${xGoods} and $y$ ${yGoods}, and ${goal} ${limitWords} ${money(limit)}. Write this as one inequality.`,
      answer,
      predictedAnswers: predictComparatorMistakes(answer),
      hints: [
        `How many dollars are $x$ ${xGoods} at ${money(xPrice)} each? What about the ${yGoods}?`,
        `The total is $${total}$. Which symbol means “${limitWords}”?`,
      ],
      steps: [
        step("Multiply each price by how many there are, and add.", total),
        step(
          `“${capitalized(limitWords)}” means that the total is ${isLess(comparator) ? "below" : "above"} $${limit}$${isStrict(comparator) ? ", and not equal to it" : " or equal to it"}.`,
          answer,
        ),
      ],
    };
  },
};

export const constraintTemplates = [remainingBudget, budgetConstraint];
