import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "adding",
      title: "Add the equations and a letter vanishes",
      body: `The two sides of an equation are the same amount. So when you **add two equations**, you are adding the same amount to both sides, which is always allowed.
        If two terms are **opposites**, like $2y$ and $-2y$, they add to $0$. That is the **elimination method**.
        $3x+2y=16, x-2y=0$`,
      figure: {
        kind: "table",
        head: ["Equation", "$x$ term", "$y$ term", "Equals"],
        rowHeads: true,
        rows: [
          ["First", "$3x$", "$2y$", "$16$"],
          ["Second", "$x$", "$-2y$", "$0$"],
          ["Sum", "$4x$", "$0$", "$16$"],
        ],
      },
      problem: "Solve by elimination: 3x+2y=16, x-2y=0",
    },
    {
      name: "multiplying",
      title: "Nothing cancels? Multiply first",
      body: `You can make opposites yourself. Here, $-y$ needs to become $-3y$ to cancel $3y$. So **multiply the equation** by $3$.
        Multiply **every term**, including the number after the equals sign. That gives an **equivalent system**, one with the same solution.
        $5x+3y=13, 2x-y=3$`,
      problem: "Solve by elimination: 5x+3y=13, 2x-y=3",
    },
    {
      name: "multiplying-both",
      title: "Multiply both equations",
      body: `No whole number turns $2y$ into $3y$, but both can become $6y$. **Multiply both** equations to reach a **common multiple**, the way you find a common denominator.
        **Which method** is best? Substitution is quick when a letter is already alone. Elimination is quick when the letters line up like this.
        $3x+2y=7, 5x-3y=-1$`,
      problem: "Solve by elimination: 3x+2y=7, 5x-3y=-1",
    },
    {
      name: "subtracting",
      title: "Subtract in every column",
      trap: true,
      body: `When two terms are the same, **subtract the equations** instead of adding. The trap is to subtract in one column and add in the next. Watch for **subtracting a negative**.
        Let’s solve:
        $2x+3y=14, 2x-y=6$`,
      steps: [
        step("Subtract the $x$ terms. They cancel.", "2x-2x=0"),
        step(
          "Subtract the $y$ terms. Taking away $-y$ adds $y$, so this is not $2y$.",
          "3y-(-y)=4y",
        ),
        step("Subtract the right sides too: $14-6=8$.", "4y=8"),
        step("So $y=2$. The second equation becomes $2x-2=6$, and $x=4$.", "(4, 2)"),
      ],
    },
    {
      name: "both-cancel",
      title: "When both variables cancel",
      body: `Sometimes $x$ and $y$ **both disappear**. Look at what is left.
        If it is **false**, like $0=5$, no pair can work. The lines are parallel, and the answer is None.
        If it is **true**, like $0=0$, the equations are the same line. Every point on that line works, and the answer is All.
        Which kind is this one?
        $x+2y=4, 3x+6y=7$`,
      problem: "Solve by elimination: x+2y=4, 3x+6y=7",
    },
  ],
  check: { template: "add", seed: 1 },
};
