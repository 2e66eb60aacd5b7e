import { shuffledChoices, spotTheError } from "../../authoring/choices";
import { bracketed, math } from "../../authoring/math";
import { valueTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const multiplyFirst: Template = {
  name: "multiply-first",
  difficulty: 2,
  form: "number",
  suits: ["timed", "chapterTest"],
  mistakes: ["left-to-right"],
  make(random) {
    const a = random.signed(2, 15);
    const b = random.signed(2, 9);
    const c = random.signed(2, 6);
    const sign = b > 0 ? "+" : "-";
    const product = math`${Math.abs(b)} * ${c}`;
    return {
      ...valueTask(math`${a} ${sign} ${product}`),
      answer: a + b * c,
      hints: [
        `The $${a}$ is written first, but is it used first?`,
        `Multiply before you ${b > 0 ? "add" : "subtract"}: start with $${product}$.`,
      ],
    };
  },
};

const nextOperation: Template = {
  name: "next-operation",
  difficulty: 2,
  form: "choice",
  mistakes: ["left-to-right"],
  make(random) {
    const a = random.int(21, 40);
    const c = random.int(3, 6);
    const b = c * random.int(2, 5);
    const d = random.intExcept(2, 9, c);
    const [sum, difference] = [`Add $${c}+${d}$`, `Subtract $${a}-${b}$`];
    const { expression, right, wrong, why } = random.pick([
      {
        expression: `${a}-${b}÷${c}*${d}`,
        right: `Divide $${b}÷${c}$`,
        wrong: [difference, `Multiply $${c}*${d}$`],
        why: "Multiplying and dividing come before subtracting. They tie, so go left to right.",
      },
      {
        expression: `${a}-${b}*${c}+${d}`,
        right: `Multiply $${b}*${c}$`,
        wrong: [difference, sum],
        why: "Multiplying comes before adding and subtracting.",
      },
      {
        expression: `${a}-${b}*(${c}+${d})`,
        right: sum,
        wrong: [difference, `Multiply $${b}*${c}$`],
        why: "Whatever is inside parentheses comes first.",
      },
      {
        expression: `${a}-${b}*${c}^2`,
        right: `Square $${c}$`,
        wrong: [difference, `Multiply $${b}*${c}$`],
        why: "Exponents come before multiplying and subtracting.",
      },
    ]);
    return {
      stem: `By the order of operations, what do you do first?\n$${expression}$`,
      ...shuffledChoices(random, right, wrong),
      predictedAnswers: [["left-to-right", difference]],
      hints: [
        `Reading from the left, $${a}-${b}$ comes first. Does anything outrank it?`,
        `Scan $${expression}$ for parentheses, then exponents, then the leftmost multiplication or division.`,
      ],
      steps: [why],
    };
  },
};

const nestedGroups: Template = {
  name: "nested-groups",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["left-to-right", "power-as-multiplication"],
  make(random) {
    const a = random.signed(2, 20);
    const b = random.signed(2, 4);
    const gap = random.int(2, 5);
    const c = random.intExcept(Math.max(1, gap ** 2 - 9), gap ** 2 + 6, gap ** 2);
    const d = random.int(1, 7);
    const inner = math`${d} - ${d + gap}`;
    return {
      ...valueTask(math`${a} + ${b}(${c} - (${inner})^2)`),
      answer: a + b * (c - gap ** 2),
      hints: [
        `Work from the inside out. The innermost group is $${inner}$.`,
        `$${inner}=${-gap}$. Square that, then subtract the result from $${c}$.`,
      ],
    };
  },
};

const fractionBar: Template = {
  name: "fraction-bar",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["minus-taken-into-power", "subtract-negative-as-subtract"],
  make(random) {
    const base = random.int(2, 7);
    const bottom = random.signed(2, 6);
    const answer = random.intExcept(-7, 7, 0, -(base ** 2) / bottom);
    const taken = random.intExcept(-9, -1, -bottom);
    const top = math`-${base}^2 + ${answer * bottom + base ** 2}`;
    const under = math`${bottom + taken} - ${bracketed(taken)}`;
    return {
      ...valueTask(math`(${top})/(${under})`),
      answer,
      hints: [
        `A fraction bar groups like parentheses. Work out $${top}$ and $${under}$ before you divide.`,
        `In $-${base}^2$ only the $${base}$ is squared, so it equals $${-(base ** 2)}$.`,
      ],
    };
  },
};

const spotSquaringError: Template = {
  name: "spot-squaring-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["minus-taken-into-power", "negative-product-kept-negative", "left-to-right"],
  make(random) {
    const a = random.int(3, 9);
    const b = random.int(2, 5);
    const c = random.intExcept(2, 5, a);
    return {
      ...spotTheError(random, {
        goal: `find the value of $-${a}^2+${b}(-${c})^2$`,
        slips: {
          outside: `In $-${a}^2$ there are no parentheses, so only the $${a}$ is squared and the minus sign stays.`,
          inside: `$(-${c})^2$ means $(-${c})(-${c})$, and a negative times a negative is positive.`,
          order: `The addition $${-(a ** 2)}+${b}$ was done first, but multiplying comes before adding.`,
        },
        work(slip) {
          const first = slip === "outside" ? a ** 2 : -(a ** 2);
          const square = slip === "inside" ? -(c ** 2) : c ** 2;
          const ending =
            slip === "order"
              ? [math`${first + b} * ${square}`, math`${(first + b) * square}`]
              : [math`${first} + ${b * square}`, math`${first + b * square}`];
          return [`${first}+${b}(-${c})^2`, math`${first} + ${b} * ${square}`, ...ending];
        },
      }),
      hints: [
        `Compare $-${a}^2$ with $(-${c})^2$. In which one is the minus sign squared too?`,
        `Work out $-${a}^2$ and $(-${c})^2$ yourself. Then check that the multiplying comes before the adding.`,
      ],
    };
  },
};

export const orderTemplates = [
  multiplyFirst,
  nextOperation,
  nestedGroups,
  fractionBar,
  spotSquaringError,
];
