import { anySymbol, isLess, isStrict } from "../../authoring/inequalities";
import { math } from "../../authoring/math";
import { predictComparatorMistakes } from "../../authoring/predictions";
import { step, workedSteps } from "../../authoring/steps";
import { bill, person } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { capitalized, money } from "../../authoring/words";

const UPPER_LIMITS = [
  ["at most", "<="],
  ["no more than", "<="],
  ["less than", "<"],
] as const;

const LOWER_LIMITS = [
  ["at least", ">="],
  ["no less than", ">="],
  ["more than", ">"],
] as const;

/** The words before and after a limit, what x is, which way the limit goes, and its range. */
const RULES = [
  ["A rider must be", "inches tall", "height", LOWER_LIMITS, 40, 54],
  ["To pass, you must score", "points", "score", LOWER_LIMITS, 60, 75],
  ["A fish you keep must be", "inches long", "length", LOWER_LIMITS, 9, 20],
  ["A speech must last", "minutes", "time", LOWER_LIMITS, 3, 10],
  ["A suitcase must weigh", "pounds", "weight", UPPER_LIMITS, 35, 55],
  ["A contest video must last", "seconds", "time", UPPER_LIMITS, 30, 60],
  ["A fridge must stay at", "degrees Fahrenheit", "temperature", UPPER_LIMITS, 37, 42],
] as const;

const readNumberLine: Template = {
  name: "read-number-line",
  difficulty: 1,
  form: "inequality",
  suits: ["timed", "chapterTest"],
  mistakes: ["boundary-changed", "boundary-misread", "direction-misread"],
  make(random) {
    const at = random.int(-9, 9);
    const min = at - random.int(2, 6);
    const symbol = anySymbol(random);
    const end = { at, open: isStrict(symbol) };
    const [way, size] = isLess(symbol) ? ["left", "less"] : ["right", "greater"];
    const answer = `x${symbol}${at}`;
    return {
      stem: "Write the inequality that this graph shows. Use $x$.",
      figure: {
        kind: "number-line",
        axis: { min, max: min + 8 },
        intervals: [isLess(symbol) ? { to: end } : { from: end }],
      },
      answer,
      predictedAnswers: predictComparatorMistakes(answer),
      hints: [
        `Look at the circle at $${at}$. Is it open or closed, and which way does the shading go?`,
        `The shaded numbers are ${size} than $${at}$. Only a closed circle adds “or equal to.”`,
      ],
      steps: [
        `The shading goes ${way} from $${at}$, over the numbers that are ${size}.`,
        step(
          `The circle is ${end.open ? "open" : "closed"}, so $${at}$ is ${end.open ? "left out" : "included"}.`,
          answer,
        ),
      ],
    };
  },
};

const translateLimit: Template = {
  name: "translate-limit",
  difficulty: 2,
  form: "inequality",
  suits: ["chapterTest"],
  mistakes: ["boundary-changed", "boundary-misread", "direction-misread"],
  make(random) {
    const [opening, unit, quantity, limits, min, max] = random.pick(RULES);
    const [words, symbol] = random.pick([...limits]);
    const limit = random.int(min, max);
    const answer = `x${symbol}${limit}`;
    const isNeverNegative = isLess(symbol) && quantity !== "temperature";
    return {
      stem: `${opening} ${words} ${limit} ${unit}. Write this as an inequality, with $x$ for the ${quantity}.`,
      answer,
      acceptForms: isNeverNegative ? [`0<${answer}`, `0<=${answer}`] : [],
      predictedAnswers: predictComparatorMistakes(answer),
      hints: [
        `Which one follows the rule: $${limit - 1}$ or $${limit + 1}$?`,
        `Numbers ${isLess(symbol) ? "below" : "above"} $${limit}$ work. Now decide whether “${words} ${limit}” allows $${limit}$ itself.`,
      ],
      steps: [
        step(
          `“${capitalized(words)} ${limit}” allows the numbers ${isLess(symbol) ? "below" : "above"} $${limit}$, ${isStrict(symbol) ? "but not" : "and also"} $${limit}$ itself.`,
          answer,
        ),
      ],
    };
  },
};

const budgetStory: Template = {
  name: "budget-story",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["budget-rounded-up"],
  make(random) {
    const { seller, fee, feeFor, rate, unit, count } = bill(random);
    const budget = fee + rate * count + random.int(1, rate - 1);
    const inequality = math`${rate}x + ${fee} <= ${budget}`;
    const name = person(random);
    return {
      stem: `${seller} charges ${money(fee)} for ${feeFor}, plus ${money(rate)} per ${unit}. ${name} can spend at most ${money(budget)}. What is the greatest whole number of ${unit}s that ${name} can pay for?`,
      answer: count,
      predictedAnswers: [["budget-rounded-up", `${count + 1}`]],
      hints: [
        `The cost of $x$ ${unit}s, with the ${money(fee)}, has to be ${money(budget)} or less.`,
        `Solve $${inequality}$. Then think about which way to round.`,
      ],
      steps: [
        step(`Let $x$ be the number of ${unit}s.`, inequality),
        ...workedSteps(`Solve: ${inequality}`),
        step(`Round down, because ${count + 1} ${unit}s would cost too much.`, count),
      ],
    };
  },
};

export const readingTemplates = [readNumberLine, translateLimit, budgetStory];
