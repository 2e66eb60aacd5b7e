import { shuffledChoices } from "../../authoring/choices";
import { polynomial, sumOf } from "../../authoring/math";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import {
  formatFactors,
  formatMonomial,
  multiplyBinomials,
  pickIntegerPair,
  pickPrimitiveBinomial,
} from "../polynomials";
import { buildFactorTask } from "./factor-task";

const commonFactor: Template = {
  name: "common-factor",
  difficulty: 1,
  form: "factored",
  suits: ["timed", "chapterTest"],
  make(random) {
    const [factor, exponent] = [random.int(2, 8), random.int(0, 2)];
    const [a, b] = pickPrimitiveBinomial(random, random.int(1, 5), 7);
    const terms = [formatMonomial(factor * a, exponent + 1), formatMonomial(factor * b, exponent)];
    const monomial = formatMonomial(factor, exponent);
    return {
      ...buildFactorTask(sumOf(terms)),
      answer: monomial + formatFactors([a, b]),
      hints: [
        `What is the biggest thing that divides into both $${terms[0]}$ and $${terms[1]}$?`,
        `Write $${monomial}$ in front of parentheses. Divide each term by it to see what goes inside.`,
      ],
    };
  },
};

const differenceOfSquares: Template = {
  name: "difference-of-squares",
  difficulty: 2,
  form: "factored",
  suits: ["timed", "chapterTest"],
  mistakes: ["difference-of-squares-as-square"],
  make(random) {
    const [a, constant] = pickPrimitiveBinomial(random, random.coin() ? 1 : random.int(2, 7), 12);
    const b = Math.abs(constant);
    return {
      ...buildFactorTask(polynomial([a * a, 0, -b * b])),
      answer: formatFactors([a, -b], [a, b]),
      hints: [
        `$${formatMonomial(a * a, 2)}$ and $${b * b}$ are both perfect squares. What is each the square of?`,
        `Use $A^2-B^2=(A-B)(A+B)$, where $A$ is $${formatMonomial(a, 1)}$.`,
      ],
    };
  },
};

const perfectSquare: Template = {
  name: "perfect-square",
  difficulty: 2,
  form: "factored",
  make(random) {
    const leading = random.pick([1, 1, 2, 3]);
    const [a, b] = pickPrimitiveBinomial(random, leading, leading === 1 ? 12 : 7);
    const sign = b > 0 ? "+" : "-";
    return {
      ...buildFactorTask(polynomial([a * a, 2 * a * b, b * b])),
      answer: `${formatFactors([a, b])}^2`,
      hints: [
        `$${formatMonomial(a * a, 2)}$ and $${b * b}$ are both perfect squares. How is $${2 * a * b}x$ related to their roots?`,
        `Use $A^2${sign}2AB+B^2=(A${sign}B)^2$, where $A$ is $${formatMonomial(a, 1)}$.`,
      ],
    };
  },
};

const firstMethod: Template = {
  name: "first-method",
  difficulty: 2,
  form: "choice",
  make(random) {
    const [p, q] = pickIntegerPair(random, 7);
    const [factor, root] = [random.pick([2, 3, 5]), random.int(2, 10)];
    const cases = [
      {
        method: "Take out a common factor",
        coefficients: [factor, factor * (p + q), factor * p * q],
        reason: `Every term divides by $${factor}$, and a common factor always comes out first.`,
        result: `${factor}${formatFactors([1, p + q, p * q])}`,
      },
      {
        method: "Use the difference of squares",
        coefficients: [1, 0, -root * root],
        reason: `There are two terms, and they are one square minus another: $x^2-${root}^2$.`,
        result: formatFactors([1, -root], [1, root]),
      },
      {
        method: "Factor the trinomial into two binomials",
        coefficients: [1, p + q, p * q],
        reason: `There are three terms and no common factor. Find two numbers that multiply to $${p * q}$ and add to $${p + q}$.`,
        result: formatFactors([1, p], [1, q]),
      },
      {
        method: "Group the four terms in pairs",
        coefficients: [1, p, factor, factor * p],
        reason: "There are four terms, and no factor is common to all of them. Factor each pair.",
        result: `x^2${formatFactors([1, p])}+${factor}${formatFactors([1, p])}`,
      },
    ];
    const { method, coefficients, reason, result } = random.pick(cases);
    const expression = polynomial(coefficients);
    return {
      stem: `What is the best **first** step in factoring this?\n$${expression}$`,
      ...shuffledChoices(
        random,
        method,
        cases.map((other) => other.method),
      ),
      hints: [
        `Does anything but $1$ divide into every term of $${expression}$?`,
        "If so, start there. If not, count the terms: two, three and four terms each have their own method.",
      ],
      steps: [step(reason, result)],
    };
  },
};

const inStages: Template = {
  name: "in-stages",
  difficulty: 3,
  form: "factored",
  suits: ["chapterTest"],
  mistakes: ["factor-signs-swapped", "difference-of-squares-as-square"],
  make(random) {
    const [factor, exponent] = [random.int(2, 5), random.int(0, 1)];
    const [p, other] = pickIntegerPair(random, 6);
    const q = random.pick([other, other, -p]);
    const expression = sumOf(
      multiplyBinomials([1, p], [1, q]).map((term, index) =>
        formatMonomial(factor * term, exponent + 2 - index),
      ),
    );
    const monomial = formatMonomial(factor, exponent);
    return {
      ...buildFactorTask(expression),
      answer: monomial + formatFactors([1, p], [1, q]),
      hints: [
        `This takes two stages. What divides into every term of $${expression}$?`,
        `Take out $${monomial}$ first. Then factor what is left in the parentheses.`,
      ],
    };
  },
};

export const patternTemplates = [
  commonFactor,
  differenceOfSquares,
  perfectSquare,
  firstMethod,
  inStages,
];
