import type { Lesson } from "../../authoring/types";
import { buildAreaModel } from "../polynomials";

export const lesson: Lesson = {
  cards: [
    {
      name: "zero-product",
      title: "Get zero, then factor",
      body: `A **quadratic equation** has $x^2$ as its highest power. It can have two solutions, also called **roots**.
        If two numbers multiply to $0$, one of them has to be $0$. That is the **zero product property**, and it works for no other number.
        So get $0$ on one side, factor, and **set each factor equal to zero**. Let’s solve:
        $x^2+3x=10$`,
      problem: "Solve by factoring: x^2+3x=10",
    },
    {
      name: "two-roots",
      title: "Don’t lose a solution",
      trap: true,
      body: `If $x^2=9$, it is tempting to say $x=3$ and stop. But $(-3)^2$ is $9$ too. When you **take the square root** of both sides, write **plus or minus**, $±3$, to keep **both answers**.
        Dividing both sides by $x$ can lose a solution too, because $x$ might be $0$. Factor instead.
        Let’s solve:
        $(x-1)^2=16$`,
      problem: "Solve by square roots: (x-1)^2=16",
    },
    {
      name: "completing-the-square",
      title: "Completing the square",
      body: `Picture $x^2+6x$ with the $6x$ cut in half. It is a square with one corner missing, and that corner is $3*3$.
        To **complete the square**, take **half** of the number in front of $x$, square it, and add it to both sides. Let’s solve:
        $x^2+6x=7$`,
      figure: {
        ...buildAreaModel([1, 3], [1, 3]),
        cells: [
          ["x^2", "3x"],
          ["3x", null],
        ],
      },
      problem: "Solve by completing the square: x^2+6x=7",
    },
    {
      name: "formula",
      title: "The quadratic formula",
      body: `Complete the square on $ax^2+bx+c=0$ and you get the **quadratic formula**. It works even when you **can’t factor**.
        $x=(-b±sqrt(b^2-4ac))/(2a)$
        Get $0$ on one side first. Then read off $a$, $b$ and $c$, each with its sign. Let’s solve:
        $2x^2-3x-1=0$`,
      problem: "Solve using the quadratic formula: 2x^2-3x-1=0",
    },
    {
      name: "discriminant",
      title: "The discriminant",
      body: `The part under the root in the quadratic formula, $b^2-4ac$, is the **discriminant**. It tells **how many real solutions** a quadratic has.
        A positive number has two square roots, $0$ has one, and a negative number has no real ones. Let’s count the solutions of:
        $x^2+2x+5=0$`,
      figure: {
        kind: "table",
        head: ["$b^2-4ac$", "Real solutions"],
        rows: [
          ["Positive", "Two"],
          ["Zero", "One"],
          ["Negative", "None"],
        ],
      },
      problem: "How many solutions: x^2+2x+5=0",
    },
  ],
  check: { template: "zero-product", seed: 1 },
};
