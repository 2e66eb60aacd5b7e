import { buildPlane } from "../../authoring/plane";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "definition",
      title: "Two equations, one point",
      body: `A **system of equations** is two clues about the same two numbers. Its **solution** is the pair $(x, y)$ that makes **both** true.
        $y=x+1, y=-x+5$
        Each line shows the pairs that fit one clue. To **solve by graphing**, look for the **intersection**, where the lines **cross**. Here that is $(2, 3)$. Check it in both: $3=2+1$ and $3=-2+5$.`,
      figure: buildPlane(
        [
          { kind: "line", a: -1, b: 1, c: 1 },
          { kind: "line", a: 1, b: 1, c: 5 },
        ],
        [[2, 3]],
      ),
    },
    {
      name: "solution-count",
      title: "How many solutions does a system have?",
      body: `Write both equations as $y=mx+b$ and compare.
        Different slopes: the lines cross once, so there is **one solution**.
        Same slope, different intercepts: the lines are parallel, like these. They never meet, so there is **no solution**.
        Same slope, same intercept: it is the **same line** twice, so there are **infinitely many solutions**.`,
      figure: buildPlane([
        { kind: "line", a: -1, b: 2, c: 6 },
        { kind: "line", a: -1, b: 2, c: -4 },
      ]),
    },
    {
      name: "substitution",
      title: "Substitution: swap a letter for what it equals",
      body: `The first equation says that $y$ and $2x+1$ are the same number. So you can **plug in** $2x+1$ for $y$ in the other equation. That is the **substitution method**, and it leaves only one letter to solve for.
        Once you have $x$, go back and find $y$.
        $y=2x+1, 3x+y=11$`,
      problem: "Solve by substitution: y=2x+1, 3x+y=11",
    },
    {
      name: "isolating",
      title: "When neither letter is alone",
      body: `If neither equation has a **variable by itself**, **isolate** one before you substitute. Pick a letter with no number in front, like the first $x$ here. You won’t need to divide, so you avoid fractions.
        $x+2y=7, 3x+4y=17$`,
      problem: "Solve by substitution: x+2y=7, 3x+4y=17",
    },
    {
      name: "parentheses",
      title: "Substitute with parentheses",
      trap: true,
      body: `Here $-2y$ means $-2$ times **all** of $y$. When you **substitute** $x-3$, wrap it in **parentheses**: $-2(x-3)$. Without them, the $-3$ never gets multiplied.
        $y=x-3, 5x-2y=18$`,
      problem: "Solve by substitution: y=x-3, 5x-2y=18",
    },
  ],
  check: { template: "isolated", seed: 1 },
};
