import { range } from "es-toolkit";
import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { shuffledChoices } from "../../authoring/choices";
import { bracketed, polynomial } from "../../authoring/math";
import { step } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import type { Trinomial } from "../polynomials";

function computeDiscriminant([a, b, c]: Trinomial): number {
  return b * b - 4 * a * c;
}

function formatDiscriminant([a, b, c]: Trinomial): string {
  return `${bracketed(b)}^2-4(${a})(${c})`;
}

function describeCoefficients([a, b, c]: Trinomial): Markup {
  return `$a=${a}$, $b=${b}$ and $c=${c}$`;
}

function isSquareFree(value: number): boolean {
  return range(2, value).every((divisor) => value % (divisor * divisor) !== 0);
}

/** The discriminant is square-free, so the roots are irrational and already in simplest form. */
function pickIrrationalTrinomial(random: Random): Trinomial {
  return random.until(
    (): Trinomial => [random.int(1, 4), random.signed(1, 9), random.signed(1, 6)],
    (trinomial) =>
      computeDiscriminant(trinomial) > 1 && isSquareFree(computeDiscriminant(trinomial)),
  );
}

const discriminant: Template = {
  name: "discriminant",
  difficulty: 2,
  form: "number",
  mistakes: ["discriminant-sign"],
  make(random) {
    const trinomial: Trinomial = [random.int(1, 4), random.signed(2, 9), random.signed(1, 6)];
    return {
      ...task(
        "Find the discriminant. Enter a number.",
        "Find the discriminant",
        `${polynomial(trinomial)}=0`,
      ),
      answer: computeDiscriminant(trinomial),
      hints: [
        `The discriminant is $b^2-4ac$. Read $a$, $b$ and $c$ from $${polynomial(trinomial)}$, with their signs.`,
        `Put in ${describeCoefficients(trinomial)}. Square first, then multiply, then subtract.`,
      ],
    };
  },
};

const countSolutions: Template = {
  name: "count-solutions",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["discriminant-sign"],
  make(random) {
    const count = random.int(0, 2);
    const trinomial = random.until(
      (): Trinomial => [random.int(1, 4), random.signed(2, 12), random.intExcept(-6, 16, 0)],
      (candidate) => Math.sign(computeDiscriminant(candidate)) === count - 1,
    );
    return {
      ...task(
        "How many different real solutions does this equation have? Enter 0, 1 or 2.",
        "How many solutions",
        `${polynomial(trinomial)}=0`,
      ),
      answer: count,
      acceptForms: count === 0 ? ["no solution"] : [],
      hints: [
        `You don’t have to solve it. Use the discriminant, with ${describeCoefficients(trinomial)}.`,
        `Work out $${formatDiscriminant(trinomial)}$. Is it positive, zero or negative?`,
      ],
    };
  },
};

const formulaSetup: Template = {
  name: "formula-setup",
  difficulty: 2,
  form: "choice",
  mistakes: ["formula-b-sign", "discriminant-sign", "formula-denominator"],
  make(random) {
    // The distractor with b² + 4ac needs a positive radicand too.
    const trinomial = random.until(
      () => pickIrrationalTrinomial(random),
      ([a, b, c]) => a > 1 && computeDiscriminant([a, b, -c]) > 1,
    );
    const [a, b, c] = trinomial;
    const radicand = computeDiscriminant(trinomial);
    const formatChoice = (first: number, underRoot: number, denominator: number): Markup =>
      `$x=(${first}±sqrt(${underRoot}))/${denominator}$`;
    const unnegatedB = formatChoice(b, radicand, 2 * a);
    const added4ac = formatChoice(-b, b * b + 4 * a * c, 2 * a);
    return {
      stem: `What does the quadratic formula give for this equation?\n$${polynomial(trinomial)}=0$`,
      ...shuffledChoices(random, formatChoice(-b, radicand, 2 * a), [
        unnegatedB,
        added4ac,
        formatChoice(random.sign() * b, radicand, 2),
      ]),
      predictedAnswers: [
        ["formula-b-sign", unnegatedB],
        ["discriminant-sign", added4ac],
        ["formula-denominator", formatChoice(-b, radicand, 2)],
      ],
      hints: [
        `Here ${describeCoefficients(trinomial)}. The formula starts with the opposite of $b$.`,
        `Under the root, work out $${formatDiscriminant(trinomial)}$. The bottom is $2a$.`,
      ],
      steps: [
        step(
          `Put ${describeCoefficients(trinomial)} into the formula.`,
          "x=(-b±sqrt(b^2-4ac))/(2a)",
        ),
        step("Work out the part under the root.", `${formatDiscriminant(trinomial)}=${radicand}`),
        `The opposite of $b$ is $${-b}$, and the bottom is $2(${a})=${2 * a}$.`,
      ],
    };
  },
};

const quadraticFormula: Template = {
  name: "quadratic-formula",
  difficulty: 3,
  form: "roots",
  suits: ["chapterTest"],
  mistakes: ["formula-b-sign", "discriminant-sign", "formula-denominator"],
  make(random) {
    const trinomial = pickIrrationalTrinomial(random);
    const [a, b] = trinomial;
    return {
      ...task(
        "Solve with the quadratic formula. Enter both exact solutions, using ± or a comma. Put parentheses around the top of a fraction.",
        "Solve using the quadratic formula",
        `${polynomial(trinomial)}=0`,
      ),
      answer: `(${-b}±sqrt(${computeDiscriminant(trinomial)}))/${2 * a}`,
      hints: [
        `Read $a$, $b$ and $c$ from $${polynomial(trinomial)}$, each with its sign.`,
        `Put ${describeCoefficients(trinomial)} into $x=(-b±sqrt(b^2-4ac))/(2a)$.`,
      ],
    };
  },
};

export const formulaTemplates = [discriminant, countSolutions, formulaSetup, quadraticFormula];
