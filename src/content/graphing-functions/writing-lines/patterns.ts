import { formatReduction, pickFractionalSlope, splitSlope } from "../../authoring/lines";
import { bracketed, fraction, math } from "../../authoring/math";
import { step, workedSteps } from "../../authoring/steps";
import type { Template } from "../../authoring/types";

function formatFirstTerms(first: number, difference: number): string {
  return [0, 1, 2, 3].map((index) => first + index * difference).join(", ");
}

const directVariation: Template = {
  name: "direct-variation",
  difficulty: 2,
  form: "equation",
  suits: ["timed", "chapterTest"],
  mistakes: ["divide-upside-down"],
  make(random) {
    const constant = random.coin() ? fraction(random.signed(2, 9), 1) : pickFractionalSlope(random);
    const { rise, run } = splitSlope(constant);
    const multiple = random.int(2, 6);
    const [x, y] = [run * multiple, rise * multiple];
    const answer = math`y = ${constant}x`;
    return {
      stem: `$y$ varies directly with $x$, and $y=${y}$ when $x=${x}$. Write the direct variation equation, in the form $y=kx$.`,
      answer,
      predictedAnswers: [["divide-upside-down", math`y = ${constant.inverse()}x`]],
      hints: [
        `Direct variation has the form $y=kx$. What do you multiply $${x}$ by to get $${y}$?`,
        `Divide $${y}$ by $${x}$ to find $k$. Then put it into $y=kx$.`,
      ],
      steps: [
        step(
          "Direct variation means $y=kx$, so $k$ is $y$ divided by $x$.",
          `k=${formatReduction(y, x)}`,
        ),
        step("Put that in place of $k$.", answer),
      ],
    };
  },
};

const sequenceTerm: Template = {
  name: "sequence-term",
  difficulty: 2,
  form: "number",
  mistakes: ["sequence-extra-step"],
  make(random) {
    const first = random.intExcept(-9, 25, 0);
    const difference = random.signed(2, 9);
    const position = random.pick([10, 11, 12, 15, 16, 20, 26, 30]);
    const terms = formatFirstTerms(first, difference);
    return {
      stem: `Find the ${position}th term of this arithmetic sequence. Enter a number.\n$${terms}, …$`,
      problem: `Find the ${position}th term of the sequence ${terms}`,
      answer: first + (position - 1) * difference,
      predictedAnswers: [["sequence-extra-step", `${first + position * difference}`]],
      hints: [
        `What is added to get from $${first}$ to $${first + difference}$? How many of those jumps reach the ${position}th term?`,
        `Start at $${first}$ and make $${position - 1}$ jumps of $${difference}$.`,
      ],
    };
  },
};

const sequenceRule: Template = {
  name: "sequence-rule",
  difficulty: 3,
  form: "equivalent",
  suits: ["chapterTest"],
  mistakes: ["sequence-extra-step"],
  make(random) {
    const first = random.intExcept(-9, 25, 0);
    const difference = random.signed(2, 9);
    const rule = math`${first} + ${difference}(n - 1)`;
    return {
      stem: `Write an expression for the $n$th term of this arithmetic sequence. Use $n$, starting from $n=1$.\n$${formatFirstTerms(first, difference)}, …$`,
      answer: math`${difference}n + ${first - difference}`,
      predictedAnswers: [["sequence-extra-step", math`${difference}n + ${first}`]],
      hints: [
        `Find the common difference. What is added to get from $${first}$ to $${first + difference}$?`,
        `Start with $${first}$, and add $${difference}$ once for each of the $n-1$ jumps.`,
      ],
      steps: [
        step(
          "Find the common difference.",
          `d=${first + difference}-${bracketed(first)}=${difference}`,
        ),
        step("Start at the first term, and add $d$ for each of the $n-1$ jumps.", rule),
        ...workedSteps(`Simplify: ${rule}`),
      ],
    };
  },
};

export const patternTemplates = [directVariation, sequenceTerm, sequenceRule];
