import type { Lesson } from "../../authoring/types";
import { buildAreaModel } from "../polynomials";

export const lesson: Lesson = {
  cards: [
    {
      name: "vocabulary",
      title: "What is a polynomial?",
      body: `A **polynomial** is a sum of terms whose exponents are whole numbers. One term is a **monomial**, two make a **binomial**, and three make a **trinomial**:
        $5x^3-2x+7$
        The **degree** is the highest exponent. Here it is $3$. The number in front of that power is the **leading coefficient**. Here it is $5$.`,
    },
    {
      name: "adding",
      title: "Adding and subtracting polynomials",
      body: `To **add polynomials**, combine like terms. You are only counting, so the exponents stay the same: $2x^2+5x^2=7x^2$.
        To **subtract** a polynomial, take away all of it. Change the sign of every term in it, then add. Let’s simplify:
        $(5x^2+x)-(2x^2-4x+3)$`,
      problem: "Simplify: (5x^2+x)-(2x^2-4x+3)",
    },
    {
      name: "monomials",
      title: "Multiplying or dividing by one term",
      body: `To **multiply by a monomial**, multiply every term by it. The box shows $3x(2x+5)=6x^2+15x$.
        To **divide by a monomial**, go backward and divide every term by it. Let’s simplify:
        $(6x^2+15x)/(3x)$`,
      figure: { kind: "area-model", side: ["3x"], top: ["2x", "5"], cells: [["6x^2", "15x"]] },
      problem: "Simplify: (6x^2+15x)/(3x)",
    },
    {
      name: "foil",
      title: "Multiplying binomials with FOIL",
      body: `To **multiply two binomials**, picture a rectangle with one along each side. Its area has four parts, because each term meets both of the others. This is the **box method**.
        **FOIL** lists the same four products: First, Outer, Inner, Last. Let’s multiply:
        $(x+2)(x+5)$`,
      figure: buildAreaModel([1, 2], [1, 5]),
      problem: "Simplify: (x+2)(x+5)",
    },
    {
      name: "middle-term",
      title: "Don’t lose the middle term",
      trap: true,
      body: `It is tempting to write $(x+3)^2$ as $x^2+9$. Try $x=1$: the first gives $16$, but the second gives $10$.
        **Squaring a binomial** means $(x+3)(x+3)$. The box has four parts, and two of them make the **middle term**:
        $(x+3)^2=x^2+6x+9$`,
      figure: buildAreaModel([1, 3], [1, 3]),
    },
  ],
  check: { template: "area-model", seed: 1 },
};
