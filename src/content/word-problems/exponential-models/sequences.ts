import { range } from "es-toolkit";
import { fraction, sumOf } from "../../authoring/math";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

function listFirstTerms(first: number, ratio: number): number[] {
  return range(4).map((index) => first * ratio ** index);
}

const commonRatio: Template = {
  name: "common-ratio",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const ratio = random.pick([2, 3, 4, 5, -2, -3]);
    const growing = listFirstTerms(random.intExcept(2, 9, ratio), ratio);
    const isShrinking = random.int(1, 3) === 1;
    const terms = isShrinking ? growing.reverse() : growing;
    return {
      stem: `What is the common ratio of this geometric sequence? Enter an integer or a fraction.\n$${terms.join(", ")}, …$`,
      problem: `Find the common ratio of the sequence ${terms.join(", ")}`,
      answer: isShrinking ? fraction(1, ratio) : ratio,
      hints: [
        `What do you multiply $${terms[0]}$ by to get $${terms[1]}$?`,
        `Divide the second term, $${terms[1]}$, by the first.`,
      ],
    };
  },
};

const geometricTerm: Template = {
  name: "geometric-term",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["sequence-extra-step"],
  make(random) {
    const [first, ratio] = [random.signed(1, 6), random.pick([2, 2, 3, -2])];
    const position = ratio === 3 ? 6 : random.int(6, 8);
    const terms = listFirstTerms(first, ratio).join(", ");
    return {
      stem: `Find the ${position}th term of this geometric sequence. Enter a number.\n$${terms}, …$`,
      problem: `Find the ${position}th term of the sequence ${terms}`,
      answer: first * ratio ** (position - 1),
      predictedAnswers: [["sequence-extra-step", `${first * ratio ** position}`]],
      hints: [
        `What do you multiply $${first}$ by to get $${first * ratio}$? How many jumps reach the ${position}th term?`,
        `The ratio is $${ratio}$. Start at $${first}$ and multiply by it ${position - 1} times.`,
      ],
    };
  },
};

const geometricRule: Template = {
  name: "geometric-rule",
  difficulty: 3,
  form: "equivalent",
  mistakes: ["sequence-extra-step"],
  make(random) {
    const ratio = random.int(2, 5);
    const first = random.sign() * random.intExcept(2, 7, ratio);
    const terms = listFirstTerms(first, ratio).join(", ");
    return {
      stem: `Write an expression for the $n$th term of this geometric sequence. Use $n$, starting from $n=1$.\n$${terms}, …$`,
      problem: `Find the nth term of the sequence ${terms}`,
      answer: `${first}(${ratio})^(n-1)`,
      predictedAnswers: [["sequence-extra-step", `${first}(${ratio})^n`]],
      hints: [
        `Find the common ratio. What do you multiply $${first}$ by to get $${first * ratio}$?`,
        `Start with $${first}$, and multiply by $${ratio}$ once for each of the $n-1$ jumps.`,
      ],
    };
  },
};

const recursiveRule: Template = {
  name: "recursive-rule",
  difficulty: 3,
  form: "number",
  make(random) {
    const [first, factor, offset] = random.until(
      () => [random.int(2, 7), random.pick([2, 3, -2]), random.int(-5, 5)] as const,
      ([term, multiplier, addend]) => multiplier * term + addend !== term,
    );
    const getTerm = (position: number): number =>
      position === 1 ? first : factor * getTerm(position - 1) + offset;
    const formatRule = (previous: string): string => sumOf([`${factor}${previous}`, offset]);
    return {
      stem: `A sequence starts with $a_1=${first}$ and follows this rule. What number is $a_4$?\n$a_n=${formatRule("a_(n-1)")}$`,
      answer: getTerm(4),
      hints: [
        `$a_(n-1)$ means the term before. Use $${first}$ to get the second term.`,
        `Work out $a_2=${formatRule(`(${first})`)}$. Put the result back into the rule, and keep going until $a_4$.`,
      ],
      steps: [2, 3, 4].map((position) =>
        step(
          `Put $a_${position - 1}=${getTerm(position - 1)}$ into the rule.`,
          `a_${position}=${formatRule(`(${getTerm(position - 1)})`)}=${getTerm(position)}`,
        ),
      ),
    };
  },
};

export const sequenceTemplates = [commonRatio, geometricTerm, geometricRule, recursiveRule];
