import { bracketed, math, polynomial, sumOf } from "../../authoring/math";
import { step, workedSteps } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import {
  buildAreaModel,
  describeFactorPair,
  formatFactors,
  formatMonomial,
  multiplyBinomials,
  pickIntegerPair,
  pickPrimitiveBinomial,
} from "../polynomials";
import { buildFactorTask } from "./factor-task";

const completeAreaModel: Template = {
  name: "complete-area-model",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const p = random.int(2, 9);
    const q = random.sign() * random.intExcept(2, 9, p);
    return {
      stem: `This area model shows the factors of $${polynomial([1, p + q, p * q])}$. What number is missing from the **top edge**?`,
      figure: {
        ...buildAreaModel([1, p], [1, q]),
        top: ["x", null],
        cells: [
          ["x^2", null],
          [`${p}x`, `${p * q}`],
        ],
      },
      answer: q,
      hints: [
        `Each box is its row times its column. Look at the box that holds $${p * q}$.`,
        `$${p}$ times the missing number is $${p * q}$, so divide.`,
      ],
      steps: [
        step(`The last box is $${p}$ times the missing number, so divide.`, `${p * q}÷${p}=${q}`),
        step(`Check the middle term: $${math`${p}x + ${q}x = ${p + q}x`}$. The number fits.`, q),
      ],
    };
  },
};

const numberPair: Template = {
  name: "number-pair",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["factor-signs-swapped"],
  make(random) {
    const [p, q] = pickIntegerPair(random, 9);
    const signs = p * q > 0 ? "the same sign" : "different signs";
    return {
      stem: `Two numbers multiply to $${p * q}$ and add to $${p + q}$. What is the **greater** number?`,
      answer: Math.max(p, q),
      hints: [
        `List the pairs of whole numbers that multiply to ${Math.abs(p * q)}.`,
        `The product is ${p * q > 0 ? "positive" : "negative"}, so the numbers have ${signs}. Which pair can add to $${p + q}$?`,
      ],
      steps: [
        step(
          `The numbers have ${signs}. Try factor pairs until the sum is right.`,
          `${p}*${bracketed(q)}=${p * q}`,
        ),
        step("Check the sum.", `${p}+${bracketed(q)}=${p + q}`),
        step("The greater number is farther right on a number line.", Math.max(p, q)),
      ],
    };
  },
};

const simpleTrinomial: Template = {
  name: "simple-trinomial",
  difficulty: 2,
  form: "factored",
  suits: ["placement", "chapterTest"],
  mistakes: ["factor-signs-swapped"],
  make(random) {
    const [p, q] = pickIntegerPair(random, 10);
    return {
      ...buildFactorTask(polynomial([1, p + q, p * q])),
      answer: formatFactors([1, p], [1, q]),
      hints: [
        `Both factors start with $x$. What does the $${p * q}$ tell you about the signs of their numbers?`,
        describeFactorPair([1, p + q, p * q]),
      ],
    };
  },
};

const missingSide: Template = {
  name: "missing-side",
  difficulty: 2,
  form: "simplified",
  make(random) {
    const p = random.signed(1, 6);
    const q = Math.abs(p) + random.int(1, 5);
    const [area, width, length] = [
      polynomial([1, p + q, p * q]),
      polynomial([1, p]),
      polynomial([1, q]),
    ];
    return {
      stem: `A rectangular ${random.pick(["rug", "poster", "deck", "field", "window"])} has area $${area}$ and width $${width}$. Write a simplified expression for its length.`,
      answer: length,
      hints: [
        `Area is width times length, so $${width}$ is one factor of the area.`,
        describeFactorPair([1, p + q, p * q]),
      ],
      steps: [
        step("Area is width times length, so factor the area.", area),
        ...workedSteps(`Factor: ${area}`),
        step(`The width is $${width}$, so the other factor is the length.`, length),
      ],
    };
  },
};

const leadingCoefficient: Template = {
  name: "leading-coefficient",
  difficulty: 3,
  form: "factored",
  suits: ["chapterTest"],
  mistakes: ["factor-signs-swapped"],
  make(random) {
    const first = pickPrimitiveBinomial(random, random.int(2, 5), 5);
    const second = pickPrimitiveBinomial(random, first[0] === 3 ? random.int(1, 2) : 1, 4);
    const [a, b, c] = multiplyBinomials(first, second);
    return {
      ...buildFactorTask(polynomial([a, b, c])),
      answer: formatFactors(first, second),
      hints: [
        `There is a number in front of $x^2$, so start by multiplying $${a}*${bracketed(c)}$.`,
        `${describeFactorPair([a, b, c])} Use them to split $${formatMonomial(b, 1)}$, then group.`,
      ],
    };
  },
};

const expandThenFactor: Template = {
  name: "expand-then-factor",
  difficulty: 3,
  form: "factored",
  suits: ["placement"],
  mistakes: ["firsts-and-lasts-only"],
  make(random) {
    const [a, p] = pickPrimitiveBinomial(random, random.int(2, 3), 5);
    const q = random.intExcept(-5, 5, 0, p);
    // Swapping the constants of (ax + p)(x + q) changes only the middle term of the product.
    const product = formatFactors([1, p], [a, q]);
    const extraTerm = formatMonomial((a - 1) * (q - p), 1);
    return {
      ...task(
        "Multiply out and simplify, then factor. Enter the factored form.",
        "Factor",
        sumOf([product, extraTerm]),
      ),
      answer: formatFactors([a, p], [1, q]),
      hints: [
        `The $${extraTerm}$ at the end means that this is not a product yet.`,
        `Use FOIL on $${product}$ and combine like terms. Then factor the trinomial you get.`,
      ],
    };
  },
};

export const trinomialTemplates = [
  completeAreaModel,
  numberPair,
  simpleTrinomial,
  missingSide,
  leadingCoefficient,
  expandThenFactor,
];
