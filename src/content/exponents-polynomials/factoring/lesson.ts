import type { Lesson } from "../../authoring/types";
import { buildAreaModel } from "../polynomials";

export const lesson: Lesson = {
  cards: [
    {
      name: "common-factor",
      title: "Factoring is multiplying backward",
      body: `To **factor** is to write something as a product. You know the area of the box, and you want its sides.
        Always start with the **greatest common factor**, or **GCF**. It is the biggest thing that divides into every term. Let’s factor:
        $8x^2+12x$`,
      figure: { kind: "area-model", side: ["4x"], top: ["2x", "3"], cells: [["8x^2", "12x"]] },
      problem: "Factor: 8x^2+12x",
    },
    {
      name: "trinomials",
      title: "Factoring a trinomial",
      body: `Multiply out $(x+3)(x+4)$ and you get $x^2+7x+12$. See how $3$ and $4$ multiply to $12$ and add to $7$?
        So to **factor a trinomial** that starts with $x^2$, find **two numbers** that multiply to the last number and add to the middle one. If the last number is negative, their **signs** are different. Let’s factor:
        $x^2+2x-15$`,
      figure: {
        kind: "area-model",
        side: ["x", null],
        top: ["x", null],
        cells: [
          ["x^2", null],
          [null, "-15"],
        ],
      },
      problem: "Factor: x^2+2x-15",
    },
    {
      name: "grouping",
      title: "When a number is in front",
      body: `For $ax^2+bx+c$, find two numbers that multiply to $a*c$ and add to $b$. This is the **AC method**.
        They **split the middle term** in two, so you have all four parts of the box. Then **factor by grouping**: take the common factor out of each row. Let’s factor:
        $2x^2+7x+3$`,
      figure: buildAreaModel([1, 3], [2, 1]),
      problem: "Factor: 2x^2+7x+3",
    },
    {
      name: "special-patterns",
      title: "Two patterns with squares",
      body: `A **difference of squares** is one square minus another. It has no middle term, because the $5x$ and $-5x$ in the box cancel:
        $x^2-25=(x+5)(x-5)$
        In a **perfect square trinomial**, both factors are the same, so the middle term doubles instead:
        $x^2+10x+25=(x+5)^2$
        A **sum of squares**, like $x^2+25$, does not factor.`,
      figure: buildAreaModel([1, 5], [1, -5]),
    },
    {
      name: "completely",
      title: "Don’t stop too soon",
      trap: true,
      body: `After one step, it is tempting to stop. But to **factor completely**, look inside the parentheses and ask whether that part factors again.
        You are **done** when no part does. Multiply back out to check. Let’s factor:
        $2x^3-18x$`,
      problem: "Factor: 2x^3-18x",
    },
  ],
  check: { template: "simple-trinomial", seed: 1 },
};
