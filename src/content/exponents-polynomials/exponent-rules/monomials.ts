import { spotTheError } from "../../authoring/choices";
import { bracketed, math } from "../../authoring/math";
import { task } from "../../authoring/tasks";
import type { Draft, Template } from "../../authoring/types";
import { formatMonomial } from "../polynomials";

function buildPowerTask(expression: string): Pick<Draft, "stem" | "problem"> {
  return task("Simplify. Use only positive exponents.", "Simplify", expression);
}

const multiplyPowers: Template = {
  name: "multiply-powers",
  difficulty: 1,
  form: "simplified",
  suits: ["timed"],
  mistakes: ["product-multiplies-exponents"],
  make(random) {
    const [a, b] = [random.int(2, 7), random.int(2, 6)];
    const [m, n] = [random.int(2, 8), random.int(3, 7)];
    return {
      ...buildPowerTask(`${formatMonomial(a, m)}*${formatMonomial(b, n)}`),
      answer: formatMonomial(a * b, m + n),
      hints: [
        `$x^${m}$ is $${m}$ copies of $x$, and $x^${n}$ is $${n}$ more. How many is that in all?`,
        `Multiply $${a}*${b}$ for the number in front. Then add the exponents, $${m}+${n}$.`,
      ],
    };
  },
};

const dividePowers: Template = {
  name: "divide-powers",
  difficulty: 1,
  form: "simplified",
  suits: ["timed", "chapterTest"],
  mistakes: ["quotient-divides-exponents"],
  make(random) {
    const [quotient, divisor] = [random.int(2, 9), random.int(2, 6)];
    const n = random.int(2, 5);
    const m = n + random.int(3, 8);
    return {
      ...buildPowerTask(math`(${quotient * divisor}x^${m})/(${divisor}x^${n})`),
      answer: formatMonomial(quotient, m - n),
      hints: [
        `There are $${m}$ copies of $x$ on top and $${n}$ below. How many are left after canceling?`,
        `Divide $${quotient * divisor}$ by $${divisor}$. Then subtract the exponents, $${m}-${n}$.`,
      ],
    };
  },
};

const powerOfProduct: Template = {
  name: "power-of-product",
  difficulty: 2,
  form: "simplified",
  suits: ["placement", "chapterTest"],
  mistakes: ["power-of-power-adds", "power-skips-coefficient"],
  make(random) {
    const power = random.int(2, 3);
    const a = random.signed(2, power === 2 ? 9 : 5);
    const [m, n] = [random.int(3, 7), random.int(1, 5)];
    return {
      ...buildPowerTask(math`(${a}x^${m}y^${n})^${power}`),
      answer: math`${a ** power}x^${m * power}y^${n * power}`,
      hints: [
        `The outside exponent $${power}$ goes to every factor inside, even the $${a}$.`,
        `Work out $${bracketed(a)}^${power}$. Then multiply each letter’s exponent by $${power}$.`,
      ],
    };
  },
};

const positiveExponents: Template = {
  name: "positive-exponents",
  difficulty: 2,
  form: "simplified",
  mistakes: ["negative-power-is-negative"],
  make(random) {
    const [a, m, n] = [random.int(2, 9), random.int(2, 7), random.int(2, 6)];
    const [expression, answer, destination] = random.pick([
      [math`${a}x^${-m}y^${n}`, math`(${a}y^${n})/x^${m}`, "under a fraction bar"],
      [math`(${a}y^${n})/x^${-m}`, math`${a}x^${m}y^${n}`, "to the top"],
    ] as const);
    return {
      ...buildPowerTask(expression),
      answer,
      hints: [
        `The exponent $${-m}$ belongs only to $x$. What does a negative exponent mean?`,
        `Move $x^(${-m})$ ${destination} and make its exponent positive. The rest stays put.`,
      ],
    };
  },
};

const combinedRules: Template = {
  name: "combined-rules",
  difficulty: 3,
  form: "simplified",
  suits: ["placement", "chapterTest"],
  mistakes: ["power-of-power-adds", "power-skips-coefficient", "quotient-divides-exponents"],
  make(random) {
    const power = random.int(2, 3);
    const [a, m] = [random.int(2, power === 2 ? 7 : 4), random.int(3, 6)];
    const exponent = random.signed(1, 4);
    const numerator = math`(${a}x^${m})^${power}`;
    return {
      ...buildPowerTask(`${numerator}/x^${m * power - exponent}`),
      answer:
        exponent > 0 ? formatMonomial(a ** power, exponent) : math`${a ** power}/x^${-exponent}`,
      hints: [
        `Clear the parentheses in $${numerator}$ before you divide.`,
        `Raise both $${a}$ and $x^${m}$ to the power $${power}$. Then see whether the top or the bottom has more $x$’s.`,
      ],
    };
  },
};

const spotRuleError: Template = {
  name: "spot-rule-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["power-skips-coefficient", "power-of-power-adds", "product-multiplies-exponents"],
  make(random) {
    const [a, power] = [random.int(2, 5), random.int(2, 3)];
    const [m, n] = [random.int(3, 5), random.int(2, 5)];
    return {
      ...spotTheError(random, {
        goal: `simplify $(${a}x^${m})^${power}*x^${n}$`,
        slips: {
          coefficient: `The outside exponent goes to the $${a}$ too, and $${a}^${power}=${a ** power}$.`,
          power: `A power of a power multiplies the exponents: $${m}*${power}=${m * power}$. They were added.`,
          product: `Multiplying powers adds the exponents: $${m * power}+${n}=${m * power + n}$. They were multiplied.`,
        },
        work(slip) {
          const coefficient = slip === "coefficient" ? a : a ** power;
          const raised = slip === "power" ? m + power : m * power;
          return [
            `${coefficient}(x^${m})^${power}*x^${n}`,
            `${coefficient}x^${raised}*x^${n}`,
            formatMonomial(coefficient, slip === "product" ? raised * n : raised + n),
          ];
        },
      }),
      hints: [
        `Each line uses one rule. Start with what the exponent $${power}$ does to $${a}x^${m}$.`,
        `Work out $${a}^${power}$ and $(x^${m})^${power}$ yourself, then compare line by line.`,
      ],
    };
  },
};

export const monomialTemplates = [
  multiplyPowers,
  dividePowers,
  powerOfProduct,
  positiveExponents,
  combinedRules,
  spotRuleError,
];
