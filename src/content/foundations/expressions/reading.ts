import { bracketed, inline, math, sumOf } from "../../authoring/math";
import { step } from "../../authoring/steps";
import { bill } from "../../authoring/stories";
import { simplifyTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";

const substitute: Template = {
  name: "substitute",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const a = random.int(2, 9);
    const b = random.signed(1, 12);
    const x = random.intExcept(-5, 9, 0, 1);
    const expression = math`${a}x + ${b}`;
    return {
      stem: `Find the value when $x=${x}$. Enter one number.\n$${expression}$`,
      problem: `Evaluate ${expression} when x=${x}`,
      answer: a * x + b,
      hints: [
        `$${a}x$ means $${a}$ times $x$.`,
        `Put $${x}$ in place of $x$, and start by multiplying ${inline`${a} * ${x}`}.`,
      ],
    };
  },
};

const substituteTwo: Template = {
  name: "substitute-two",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["power-as-multiplication", "negative-product-kept-negative"],
  make(random) {
    const a = random.intExcept(-2, 4, 0);
    const b = random.signed(2, 7);
    const x = -random.int(2, 5);
    const y = random.signed(2, 6);
    const expression = math`${a}x^2 + ${b}y`;
    return {
      stem: `Find the value when $x=${x}$ and $y=${y}$. Enter one number.\n$${expression}$`,
      problem: `Evaluate ${expression} when x=${x} and y=${y}`,
      answer: a * x ** 2 + b * y,
      hints: [
        `Keep $${x}$ in parentheses when you plug it in, so that its sign is squared too.`,
        `Work out $${bracketed(x)}^2$ first. Then multiply, and add or subtract last.`,
      ],
    };
  },
};

const likeTerms: Template = {
  name: "like-terms",
  difficulty: 1,
  form: "simplified",
  suits: ["timed"],
  mistakes: ["combine-unlike-terms", "bare-variable-counts-zero", "subtraction-removes-variable"],
  make(random) {
    const a = random.int(2, 9);
    const b = random.pick([random.sign(), random.intExcept(-9, 9, 0, -a)]);
    const c = random.signed(1, 12);
    const [first, second] = [math`${a}x`, math`${b}x`];
    return {
      ...simplifyTask(sumOf([first, ...random.shuffle([second, c])])),
      answer: math`${a + b}x + ${c}`,
      hints: [
        `Which other term has the same variable as $${first}$?`,
        `Add the coefficients $${a}$ and $${b}$. The constant $${c}$ stays as it is.`,
      ],
    };
  },
};

const twoVariables: Template = {
  name: "two-variables",
  difficulty: 2,
  form: "simplified",
  suits: ["chapterTest"],
  mistakes: ["combine-unlike-terms", "bare-variable-counts-zero"],
  make(random) {
    const a = random.signed(1, 9);
    const b = random.signed(1, 9);
    const c = random.intExcept(-9, 9, 0, -a);
    const d = random.intExcept(-9, 9, 0, -b);
    return {
      ...simplifyTask(math`${a}x + ${b}y + ${c}x + ${d}y`),
      answer: math`${a + c}x + ${b + d}y`,
      hints: [
        `${inline`${a}x`} and ${inline`${b}y`} are not like terms. Sort the $x$ terms from the $y$ terms.`,
        `Start with ${inline`${a}x + ${c}x`}. Each term keeps the sign in front of it.`,
      ],
    };
  },
};

const words: Template = {
  name: "words",
  difficulty: 2,
  form: "equivalent",
  suits: ["chapterTest"],
  mistakes: ["subtraction-order", "group-not-multiplied"],
  make(random) {
    const a = random.int(3, 9);
    const b = random.intExcept(2, 15, a);
    const times = [`${a} times $x$`, `${a}x`] as const;
    const product = [`the product of ${a} and $x$`, `${a}x`] as const;
    const quotient = [`the quotient of $x$ and ${a}`, `x/${a}`] as const;
    const total = [`the sum of $x$ and ${b}`, `x+${b}`] as const;
    const [opening, [phrase, part], reason, answer, prediction] = random.pick([
      [`${b} more than`, times, `Add $${b}$ to that.`, `${a}x+${b}`, undefined],
      [
        `${b} less than`,
        times,
        `Take $${b}$ away from that.`,
        `${a}x-${b}`,
        ["subtraction-order", `${b}-${a}x`],
      ],
      [
        `${b} less than`,
        quotient,
        `Take $${b}$ away from that.`,
        `x/${a}-${b}`,
        ["subtraction-order", `${b}-x/${a}`],
      ],
      [
        `${b} subtracted from`,
        product,
        `Take $${b}$ away from that.`,
        `${a}x-${b}`,
        ["subtraction-order", `${b}-${a}x`],
      ],
      [
        `${b} decreased by`,
        product,
        `Take that away from $${b}$.`,
        `${b}-${a}x`,
        ["subtraction-order", `${a}x-${b}`],
      ],
      [
        `${a} times`,
        total,
        "The whole sum is multiplied, so use parentheses.",
        `${a}(x+${b})`,
        ["group-not-multiplied", `${a}x+${b}`],
      ],
    ] as const);
    return {
      stem: `Write this phrase as an expression.\n“${opening} ${phrase}”`,
      answer,
      predictedAnswers: prediction && [prediction],
      hints: [
        `Try it with a plain number. How would you work out “${opening} 20”?`,
        `Start with “${phrase},” which is $${part}$.`,
      ],
      steps: [step(`Write “${phrase}” first.`, part), step(reason, answer)],
    };
  },
};

const costExpression: Template = {
  name: "cost-expression",
  difficulty: 2,
  form: "equivalent",
  mistakes: ["start-rate-swapped", "combine-unlike-terms"],
  make(random) {
    const { seller, fee, feeFor, rate, unit } = bill(random);
    const answer = math`${rate}x + ${fee}`;
    return {
      stem: `${seller} charges ${money(fee)} for ${feeFor}, plus ${money(rate)} per ${unit}. Write an expression for the total cost of $x$ ${unit}s, in dollars.`,
      answer,
      predictedAnswers: [
        ["start-rate-swapped", math`${fee}x + ${rate}`],
        ["combine-unlike-terms", math`${fee + rate}x`],
      ],
      hints: [
        `Which charge is paid again for every ${unit}: the ${money(fee)} or the ${money(rate)}?`,
        `Two ${unit}s cost $${rate}*2$ dollars, and three cost $${rate}*3$. What do $x$ ${unit}s cost?`,
      ],
      steps: [
        step(`Each ${unit} costs ${money(rate)}, so multiply by $x$.`, `${rate}x`),
        step(`Add the ${money(fee)} for ${feeFor}, which is paid once.`, answer),
      ],
    };
  },
};

export const readingTemplates = [
  substitute,
  substituteTwo,
  likeTerms,
  twoVariables,
  words,
  costExpression,
];
