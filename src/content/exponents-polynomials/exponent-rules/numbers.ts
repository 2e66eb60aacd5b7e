import { shuffledChoices } from "../../authoring/choices";
import { bracketed, fraction, math, written } from "../../authoring/math";
import { step } from "../../authoring/steps";
import { task, valueTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const SCIENTIFIC_COMMAND = "Write in scientific notation";

function formatScientific(coefficient: number, exponent: number): string {
  return `${written(coefficient)}×10^${bracketed(exponent)}`;
}

const sameBase: Template = {
  name: "same-base",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  mistakes: ["product-multiplies-bases", "product-multiplies-exponents"],
  make(random) {
    const [base, m, n] = [random.int(2, 7), random.int(2, 5), random.int(7, 9)];
    const product = `${base}^${m}*${base}^${n}`;
    const multipliedBases = `$${base * base}^${m + n}$`;
    const multipliedExponents = `$${base}^${m * n}$`;
    return {
      stem: `Which power is equal to this product?\n$${product}$`,
      ...shuffledChoices(random, `$${base}^${m + n}$`, [
        multipliedBases,
        multipliedExponents,
        `$${base * base}^${m * n}$`,
      ]),
      predictedAnswers: [
        ["product-multiplies-bases", multipliedBases],
        ["product-multiplies-exponents", multipliedExponents],
      ],
      hints: [
        `Picture it written out as a long row of $${base}$’s. How many are there?`,
        `The base stays $${base}$. Count $${m}$ copies of it, and then $${n}$ more.`,
      ],
      steps: [step("Keep the base and add the exponents.", `${product}=${base}^(${m}+${n})`)],
    };
  },
};

const zeroExponent: Template = {
  name: "zero-exponent",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["zero-power-is-zero"],
  make(random) {
    const power = `${bracketed(random.signed(2, 15))}^0`;
    const a = random.int(2, 9);
    const [expression, answer] = random.pick([
      [`${a}*${power}`, a],
      [`${power}+${a}`, a + 1],
      [`${a}^2-${power}`, a * a - 1],
    ] as const);
    return {
      ...valueTask(expression),
      answer,
      hints: [
        `Powers come first. What does the exponent do in $${power}$?`,
        `A zero exponent is what you get when you divide a power by itself. So replace $${power}$ with $1$.`,
      ],
    };
  },
};

const negativeExponent: Template = {
  name: "negative-exponent",
  difficulty: 1,
  form: "number",
  suits: ["timed", "chapterTest"],
  mistakes: ["negative-power-is-negative"],
  make(random) {
    const [exponent, maxBase] = random.pick([
      [1, 12],
      [2, 12],
      [3, 5],
      [4, 3],
    ] as const);
    const base = random.int(2, maxBase);
    return {
      ...task(
        "Find the value. Enter a fraction with no exponent.",
        "Simplify",
        math`${base}^${-exponent}`,
      ),
      answer: fraction(1, base ** exponent),
      hints: [
        `The minus in the exponent $${-exponent}$ does not make the answer negative. What does it do?`,
        `A negative exponent means “one over.” Put $${base}^${exponent}$ under a fraction bar.`,
      ],
    };
  },
};

const writeScientific: Template = {
  name: "write-scientific",
  difficulty: 1,
  form: "scientific",
  mistakes: ["scientific-exponent-sign"],
  make(random) {
    const coefficient = random.int(1, 9) + random.int(1, 9) / 10;
    const exponent = random.signed(2, 5);
    return {
      ...task(
        "Write this number in scientific notation.",
        SCIENTIFIC_COMMAND,
        written(Number(`${written(coefficient)}e${exponent}`)),
      ),
      answer: formatScientific(coefficient, exponent),
      predictedAnswers: [["scientific-exponent-sign", formatScientific(coefficient, -exponent)]],
      hints: [
        `This number is ${exponent > 0 ? "greater than $10$" : "less than $1$"}. What does that say about the sign of the exponent?`,
        `Move the decimal point until you have $${written(coefficient)}$. Count the places it moved.`,
      ],
    };
  },
};

const scientificArithmetic: Template = {
  name: "scientific-arithmetic",
  difficulty: 2,
  form: "scientific",
  suits: ["chapterTest"],
  make(random) {
    const [m, n] = [random.int(7, 12), random.signed(2, 5)];
    if (random.coin()) {
      const divisor = random.int(2, 4);
      const quotient = random.int(3, Math.floor(19 / divisor)) / 2;
      const expression = `(${formatScientific(quotient * divisor, m)})/(${formatScientific(divisor, n)})`;
      return {
        ...task(
          "Divide. Write your answer in scientific notation.",
          SCIENTIFIC_COMMAND,
          expression,
        ),
        answer: formatScientific(quotient, m - n),
        hints: [
          `Handle $${quotient * divisor}$ and $${divisor}$ separately from the powers of $10$.`,
          `Work out $${quotient * divisor}÷${divisor}$. Then subtract the exponents, $${m}-${bracketed(n)}$.`,
        ],
      };
    }
    const [a, b] = [random.int(2, 9), random.int(2, 6)];
    const carry = a * b >= 10 ? 1 : 0;
    const expression = `(${formatScientific(a, m)})(${formatScientific(b, n)})`;
    return {
      ...task(
        "Multiply. Write your answer in scientific notation.",
        SCIENTIFIC_COMMAND,
        expression,
      ),
      answer: formatScientific((a * b) / 10 ** carry, m + n + carry),
      hints: [
        `Handle $${a}$ and $${b}$ separately from the powers of $10$.`,
        `Work out $${a}*${b}$, and add the exponents $${m}$ and $${n}$. The front number has to end up less than $10$.`,
      ],
    };
  },
};

const ROOTS = [
  { index: 2, name: "square", power: 1, maxRoot: 12 },
  { index: 2, name: "square", power: 3, maxRoot: 5 },
  { index: 3, name: "cube", power: 1, maxRoot: 5 },
  { index: 3, name: "cube", power: 2, maxRoot: 5 },
  { index: 3, name: "cube", power: 4, maxRoot: 3 },
  { index: 4, name: "fourth", power: 3, maxRoot: 3 },
];

const rationalExponent: Template = {
  name: "rational-exponent",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["power-as-multiplication"],
  make(random) {
    const { index, name, power, maxRoot } = random.pick(ROOTS);
    const root = random.int(2, maxRoot);
    return {
      ...valueTask(`${root ** index}^(${power}/${index})`),
      answer: root ** power,
      hints: [
        `In the exponent $${power}/${index}$, the bottom names a root and the top is a power.`,
        `Take the ${name} root of $${root ** index}$.${power > 1 ? ` Then raise it to the power $${power}$.` : ""}`,
      ],
    };
  },
};

export const numberTemplates = [
  sameBase,
  zeroExponent,
  negativeExponent,
  writeScientific,
  scientificArithmetic,
  rationalExponent,
];
