import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "balance",
      title: "Do the same to both sides",
      body: `An **equation** says that two sides are equal. Its **solution** is the number that makes it true.
        Think of a balance. Change just one side and it tips. Do the **same thing to both sides** and it stays level.
        This balance shows $2x+3=9$. Try to get one box alone.`,
      playground: { kind: "balance", left: { boxes: 2, units: 3 }, right: { boxes: 0, units: 9 } },
    },
    {
      name: "inverses",
      title: "Undo with the inverse",
      body: `To **isolate the variable** means to get it alone on one side of the equals sign.
        You get there with **inverse operations**, which undo each other. Adding and subtracting are inverses. So are multiplying and dividing.
        Ask what was done to $x$. Then do the opposite to both sides.`,
      figure: {
        kind: "table",
        head: ["Equation", "Undo it", "Solution"],
        rows: [
          ["$x+3=12$", "Subtract 3", "$x=9$"],
          ["$x-3=12$", "Add 3", "$x=15$"],
          ["$3x=12$", "Divide by 3", "$x=4$"],
          ["$x/3=12$", "Multiply by 3", "$x=36$"],
        ],
      },
    },
    {
      name: "two-steps",
      title: "Which step comes first?",
      body: `In a **two-step equation**, two things were done to $x$. Undo the last one first, the way you take off shoes before socks. Usually you add or subtract first, then divide.
        To **check** your answer, plug it into the original equation. Both sides should come out the same.
        Let’s solve:
        $4x-5=23$`,
      problem: "Solve: 4x-5=23",
    },
    {
      name: "fractions",
      title: "A fraction in front of x",
      body: `To get rid of a fraction in front of the variable, multiply both sides by its **reciprocal**: the fraction flipped over, with the same sign.
        A number times its reciprocal is $1$, so that leaves just $x$.
        Let’s solve:
        $-(2/3)x+1=9$`,
      problem: "Solve: -(2/3)x+1=9",
    },
    {
      name: "signs",
      title: "Don’t drop the minus sign",
      trap: true,
      body: `A minus sign belongs to the term after it. Take the $10$ away from $10-2x$ and what is left is $-2x$, not $2x$. So divide by the **negative coefficient**, $-2$.
        If you end up with negative $x$, as in $-x=4$, you are not done. Divide by $-1$ to get $x=-4$.
        Let’s solve:
        $10-2x=16$`,
      problem: "Solve: 10-2x=16",
    },
  ],
  check: { template: "two-steps", seed: 1 },
};
