import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "same-base",
      title: "Multiplying and dividing powers",
      body: `An **exponent** counts how many copies of the **base** are multiplied. Two copies times three more copies is five copies:
        $x^2*x^3=(x*x)(x*x*x)=x^5$
        So to multiply powers of the **same base**, keep the base and **add the exponents**.
        Dividing cancels copies, so you **subtract the exponents**. Let’s simplify:
        $(12x^7)/(3x^2)$`,
      problem: "Simplify: (12x^7)/(3x^2)",
    },
    {
      name: "power-of-power",
      title: "A power of a power",
      body: `$(x^4)^3$ means three groups with four $x$’s in each. That is $12$ in all. So to raise a **power to a power**, **multiply the exponents**.
        An exponent **outside parentheses** goes to every factor inside, even the number. Let’s simplify:
        $(2x^4)^3$`,
      problem: "Simplify: (2x^4)^3",
    },
    {
      name: "zero-negative",
      title: "Zero and negative exponents",
      trap: true,
      body: `It is tempting to say that $2^0$ is $0$ and $2^(-2)$ is $-4$. Neither is true. In the table, each step down divides by $2$.
        So any number but $0$ to the **zero power** is $1$. A **negative exponent** means “one over.” It does not change the sign of the answer.
        $x^(-n)=1/x^n$`,
      figure: {
        kind: "table",
        head: ["Power", "Value"],
        rows: [
          ["$2^2$", "$4$"],
          ["$2^1$", "$2$"],
          ["$2^0$", "$1$"],
          ["$2^(-1)$", "$1/2$"],
          ["$2^(-2)$", "$1/4$"],
        ],
      },
    },
    {
      name: "fraction-exponents",
      title: "Fraction exponents are roots",
      body: `Add the exponents in $9^(1/2)*9^(1/2)$ and you get $9$. So $9^(1/2)$ has to be $sqrt(9)$.
        In a **fraction exponent**, or **rational exponent**, the bottom names the root and the top is the power. Let’s work out:
        $8^(2/3)$`,
      problem: "Simplify: 8^(2/3)",
    },
    {
      name: "scientific-notation",
      title: "Scientific notation",
      body: `**Scientific notation** is a short way to write huge or tiny numbers. Take a number that is at least $1$ and less than $10$, and multiply by a power of $10$.
        The exponent counts how far the **decimal point** moves: 52,000 is $5.2×10^4$, and 0.003 is $3×10^(-3)$. Let’s multiply:
        $(3×10^4)(5×10^3)$`,
      steps: [
        step("Multiply the numbers in front. Add the exponents of $10$.", "15×10^7"),
        step("$15$ is too big for the front. Write it as $1.5×10$.", "1.5×10×10^7"),
        step("That extra $10$ raises the exponent by one.", "1.5×10^8"),
      ],
    },
  ],
  check: { template: "multiply-powers", seed: 1 },
};
