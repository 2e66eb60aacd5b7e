import { zipWith } from "es-toolkit";
import type { Random } from "../../../domain/random";
import { polynomial, sumOf } from "../../authoring/math";
import { step, workedSteps } from "../../authoring/steps";
import { simplifyTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { formatFactors, formatMonomial, type Trinomial } from "../polynomials";

function pickTrinomial(random: Random): Trinomial {
  return [random.int(1, 7), random.signed(1, 9), random.signed(1, 9)];
}

const degreeOrLeading: Template = {
  name: "degree-or-leading",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const degree = random.int(3, 7);
    const leading = random.sign() * random.intExcept(2, 9, degree);
    const leadingTerm = formatMonomial(leading, degree);
    const terms = [
      leadingTerm,
      formatMonomial(random.intExcept(-12, 12, 0, leading), random.int(1, degree - 1)),
      random.signed(1, 15),
    ];
    const expression = sumOf(random.shuffle(terms));
    const [feature, answer, meaning] = random.pick([
      ["degree", degree, "the exponent"],
      ["leading coefficient", leading, "the number in front, with its sign"],
    ] as const);
    return {
      stem: `What is the **${feature}** of this polynomial? Enter a number.\n$${expression}$`,
      answer,
      hints: [
        `Which term of $${expression}$ has the highest power of $x$?`,
        `Look at $${leadingTerm}$. The ${feature} is ${meaning}.`,
      ],
      steps: [
        step(
          "Find the term with the highest exponent. It does not have to come first.",
          leadingTerm,
        ),
        step(`The ${feature} is ${meaning}.`, answer),
      ],
    };
  },
};

const add: Template = {
  name: "add",
  difficulty: 1,
  form: "simplified",
  suits: ["timed"],
  mistakes: ["like-terms-add-exponents", "combine-unlike-terms"],
  make(random) {
    const [first, second] = [pickTrinomial(random), pickTrinomial(random)];
    return {
      ...simplifyTask(`${formatFactors(first)}+${formatFactors(second)}`),
      answer: polynomial(zipWith(first, second, (a, b) => a + b)),
      hints: [
        `$${formatMonomial(first[0], 2)}$ and $${formatMonomial(second[0], 2)}$ are like terms. Which other terms pair up?`,
        `Drop the parentheses and add each pair, starting with $${first[0]}+${second[0]}$ for $x^2$. The exponents stay the same.`,
      ],
    };
  },
};

const subtract: Template = {
  name: "subtract",
  difficulty: 2,
  form: "simplified",
  suits: ["chapterTest"],
  mistakes: ["minus-not-distributed"],
  make(random) {
    const first = pickTrinomial(random);
    const second = random.until(
      () => pickTrinomial(random),
      ([a]) => a !== first[0],
    );
    return {
      ...simplifyTask(`${formatFactors(first)}-${formatFactors(second)}`),
      answer: polynomial(zipWith(first, second, (a, b) => a - b)),
      hints: [
        `The minus in the middle applies to all three terms of $${polynomial(second)}$.`,
        `Change each of those signs to get $${polynomial(second.map((term) => -term))}$. Then combine like terms.`,
      ],
    };
  },
};

const perimeter: Template = {
  name: "perimeter",
  difficulty: 2,
  form: "simplified",
  mistakes: ["like-terms-add-exponents"],
  make(random) {
    const [a, b, c, d] = [
      random.int(1, 4),
      random.int(2, 6),
      random.int(1, 5),
      random.signed(1, 7),
    ];
    const [length, width] = [polynomial([a, b, 0]), polynomial([c, d])];
    const expression = `2(${length})+2(${width})`;
    return {
      stem: `A rectangular ${random.pick(["garden", "patio", "stage", "pool", "mural"])} has length $${length}$ and width $${width}$. Write its **perimeter** as a simplified polynomial.`,
      answer: polynomial([2 * a, 2 * (b + c), 2 * d]),
      hints: [
        `The perimeter is the distance all the way around. How many sides have length $${length}$?`,
        `Add two lengths and two widths: $${expression}$.`,
      ],
      problem: `Simplify: ${expression}`,
      steps: [
        step("Add two lengths and two widths.", expression),
        ...workedSteps(`Simplify: ${expression}`),
      ],
    };
  },
};

export const sumTemplates = [degreeOrLeading, add, subtract, perimeter];
