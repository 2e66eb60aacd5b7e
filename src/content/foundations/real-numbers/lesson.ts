import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "square-roots",
      title: "What a square root asks",
      body: `A **square root** asks: which positive number times itself makes this? $sqrt(25)=5$, because $5*5=25$.
        A **perfect square**, like 1, 4, 9, 16 or 25, has a whole number as its root.
        To **estimate** any other root, find the perfect squares on each side. $20$ is between $16$ and $25$, so $sqrt(20)$ is between $4$ and $5$.`,
      figure: {
        kind: "number-line",
        axis: { min: 2, max: 7 },
        points: [{ at: 4.47, label: "sqrt(20)" }],
      },
    },
    {
      name: "irrational",
      title: "Rational or irrational?",
      body: `A **rational number** can be written as a fraction of integers, like $3/4$, $-2$ or $0.5$. Its decimal ends or repeats.
        An **irrational number** can’t be written as such a fraction. Its decimal goes on forever without repeating, like $π$ or $sqrt(2)$. Together, the two kinds make up the **real numbers**.
        A rational plus an irrational is always irrational. So is their product, unless the rational is $0$. Two irrationals can go either way: $sqrt(2)*sqrt(2)=2$.`,
    },
    {
      name: "simplifying",
      title: "Simplifying a radical",
      body: `A **radical** is a root, and the **radicand** is the number under its sign. In **simplest radical form**, no perfect square but $1$ divides the radicand.
        To simplify, find the largest perfect square that divides it. The root of that factor comes out in front, and the rest stays inside.
        Let’s simplify:
        $sqrt(72)$`,
      problem: "Simplify: sqrt(72)",
    },
    {
      name: "rationalizing",
      title: "Multiplying roots and rationalizing a denominator",
      body: `To **multiply roots**, multiply the numbers under them: $sqrt(2)*sqrt(5)=sqrt(10)$. A root times itself loses its root sign: $sqrt(3)*sqrt(3)=3$.
        That is how you **rationalize a denominator**, which means getting the root out of the bottom of a fraction. Multiply the top and bottom by that root. You are multiplying by $1$, so the value stays the same.
        Let’s simplify:
        $6/sqrt(3)$`,
      problem: "Simplify: 6/sqrt(3)",
    },
    {
      name: "adding",
      title: "Adding roots is different",
      trap: true,
      body: `You can’t add roots by adding the numbers under them. Compare:
        $sqrt(9)+sqrt(16)=3+4=7$
        $sqrt(9+16)=sqrt(25)=5$
        You can only add **like radicals**, which have the same number under the root. Count them the way you count like terms:
        $2sqrt(3)+5sqrt(3)=7sqrt(3)$`,
    },
  ],
  check: { template: "simplify-radical", seed: 1 },
};
