import { spotTheError } from "../../authoring/choices";
import { bracketed, inline, math, polynomial, sumOf } from "../../authoring/math";
import { task } from "../../authoring/tasks";
import type { Draft, Template } from "../../authoring/types";
import {
  buildAreaModel,
  formatFactors,
  formatMonomial,
  multiplyPolynomials,
  pickIntegerPair,
} from "../polynomials";

function buildProductTask(expression: string): Pick<Draft, "stem" | "problem"> {
  return task(
    "Multiply. Write a simplified polynomial, with no parentheses.",
    "Simplify",
    expression,
  );
}

const monomialProduct: Template = {
  name: "monomial-product",
  difficulty: 2,
  form: "simplified",
  mistakes: ["distribute-first-term-only", "product-multiplies-exponents"],
  make(random) {
    const [factor, exponent] = [random.signed(2, 6), random.int(1, 3)];
    const terms = [random.int(1, 5), random.signed(1, 7), random.signed(1, 9)] as const;
    const monomial = formatMonomial(factor, exponent);
    return {
      ...buildProductTask(monomial + formatFactors(terms)),
      answer: sumOf(
        terms.map((term, index) => formatMonomial(factor * term, exponent + 2 - index)),
      ),
      hints: [
        `$${monomial}$ multiplies all three terms in the parentheses.`,
        `Start with $${monomial}*${formatMonomial(terms[0], 2)}$. Multiply the numbers and add the exponents.`,
      ],
    };
  },
};

const monomialQuotient: Template = {
  name: "monomial-quotient",
  difficulty: 2,
  form: "simplified",
  mistakes: ["cancel-one-term"],
  make(random) {
    const [factor, exponent] = [random.int(2, 6), random.int(1, 2)];
    const quotient = [random.int(1, 5), random.signed(1, 7), random.signed(1, 6)];
    const terms = quotient.map((term, index) =>
      formatMonomial(factor * term, exponent + 2 - index),
    );
    const divisor = formatMonomial(factor, exponent);
    return {
      ...task(
        "Divide. Write a simplified polynomial.",
        "Simplify",
        `(${sumOf(terms)})/(${divisor})`,
      ),
      answer: polynomial(quotient),
      hints: [
        `All three terms on top get divided by $${divisor}$.`,
        `Start with $(${terms[0]})/(${divisor})$. Divide the numbers and subtract the exponents.`,
      ],
    };
  },
};

const areaModel: Template = {
  name: "area-model",
  difficulty: 2,
  form: "simplified",
  mistakes: ["firsts-and-lasts-only"],
  make(random) {
    const p = random.int(1, 9);
    const q = random.intExcept(-9, 9, 0, p, -p);
    const model = buildAreaModel([1, p], [1, q]);
    return {
      ...buildProductTask(formatFactors([1, p], [1, q])),
      figure: { ...model, cells: model.cells.map((row) => row.map(() => null)) },
      answer: polynomial([1, p + q, p * q]),
      hints: [
        `Each box is its row times its column. The last box is $${p}*${bracketed(q)}$.`,
        `The top row holds $x^2$ and ${inline`${q}x`}. Fill in the bottom row, then add all four boxes.`,
      ],
    };
  },
};

const twoBinomials: Template = {
  name: "two-binomials",
  difficulty: 2,
  form: "simplified",
  suits: ["chapterTest"],
  mistakes: ["firsts-and-lasts-only"],
  make(random) {
    const [a, c] = [random.int(2, 5), random.int(1, 4)];
    const [b, d] = pickIntegerPair(random, 7);
    return {
      ...buildProductTask(formatFactors([a, b], [c, d])),
      answer: polynomial(multiplyPolynomials([a, b], [c, d])),
      hints: [
        `Both $${a}x$ and $${b}$ multiply each term of $${polynomial([c, d])}$. That makes four products.`,
        `Use FOIL. First is $${a}x*${formatMonomial(c, 1)}$ and Outer is $${a}x*${bracketed(d)}$. Now do Inner and Last.`,
      ],
    };
  },
};

const specialProduct: Template = {
  name: "special-product",
  difficulty: 2,
  form: "simplified",
  suits: ["chapterTest"],
  mistakes: ["square-each-term"],
  make(random) {
    const [a, b] = [random.int(1, 5), random.signed(1, 9)];
    const [linearTerm, constant] = [formatMonomial(a, 1), Math.abs(b)];
    if (random.int(1, 3) === 1) {
      return {
        ...buildProductTask(formatFactors([a, b], [a, -b])),
        answer: polynomial([a * a, 0, -b * b]),
        hints: [
          `One factor adds $${constant}$ and the other subtracts it. What happens to the two middle terms?`,
          `Use $(A+B)(A-B)=A^2-B^2$, where $A$ is $${linearTerm}$ and $B$ is $${constant}$.`,
        ],
      };
    }
    const sign = b > 0 ? "+" : "-";
    return {
      ...buildProductTask(`${formatFactors([a, b])}^2`),
      answer: polynomial([a * a, 2 * a * b, b * b]),
      hints: [
        `This means $${formatFactors([a, b], [a, b])}$, so expect a middle term.`,
        `Use $(A${sign}B)^2=A^2${sign}2AB+B^2$, where $A$ is $${linearTerm}$ and $B$ is $${constant}$.`,
      ],
    };
  },
};

const binomialTrinomial: Template = {
  name: "binomial-trinomial",
  difficulty: 3,
  form: "simplified",
  suits: ["chapterTest"],
  make(random) {
    const binomial = [random.int(1, 3), random.signed(2, 5)] as const;
    const trinomial = [random.int(1, 3), random.signed(1, 5), random.signed(1, 6)];
    const linearTerm = formatMonomial(binomial[0], 1);
    return {
      ...buildProductTask(formatFactors(binomial, trinomial)),
      answer: polynomial(multiplyPolynomials(binomial, trinomial)),
      hints: [
        `Both $${linearTerm}$ and $${binomial[1]}$ multiply all three terms. That makes six products.`,
        `Work out $${linearTerm}${formatFactors(trinomial)}$. Do the same with $${binomial[1]}$, then combine like terms.`,
      ],
    };
  },
};

const spotMiddleTerm: Template = {
  name: "spot-middle-term",
  difficulty: 3,
  form: "choice",
  mistakes: ["square-each-term", "distribute-first-term-only", "like-terms-add-exponents"],
  make(random) {
    const [factor, b, extra] = [random.int(2, 4), random.signed(2, 6), random.int(2, 6)];
    return {
      ...spotTheError(random, {
        goal: `simplify ${inline`${extra}x^2 + ${factor}(x + ${b})^2`}`,
        slips: {
          square: `The square is $${formatFactors([1, b], [1, b])}$, which has the middle term $${2 * b}x$. It was left out.`,
          distribute: `The $${factor}$ multiplies all three terms in the parentheses, not just the first.`,
          combine: `Adding like terms leaves the exponent alone: $${extra}x^2+${factor}x^2=${extra + factor}x^2$.`,
        },
        work(slip) {
          const middle = slip === "square" ? 0 : 2 * b;
          const multiplier = slip === "distribute" ? 1 : factor;
          const lowerTerms = polynomial([multiplier * middle, multiplier * b * b]);
          return [
            `${extra}x^2+${factor}${formatFactors([1, middle, b * b])}`,
            sumOf([math`${extra}x^2 + ${factor}x^2`, lowerTerms]),
            sumOf([formatMonomial(extra + factor, slip === "combine" ? 4 : 2), lowerTerms]),
          ];
        },
      }),
      hints: [
        `Check one line at a time. How many terms should ${inline`(x + ${b})^2`} turn into?`,
        `Multiply out $${formatFactors([1, b], [1, b])}$ yourself. Then multiply by $${factor}$ and compare.`,
      ],
    };
  },
};

export const productTemplates = [
  monomialProduct,
  monomialQuotient,
  areaModel,
  twoBinomials,
  specialProduct,
  binomialTrinomial,
  spotMiddleTerm,
];
