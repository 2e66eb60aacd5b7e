import { buildPlane, buildPointTable } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "from-graph",
      title: "Two numbers name a line",
      body: `To **write the equation** of a line from its **graph**, find its slope $m$ and its $y$-intercept $b$. Then put them into $y=mx+b$. This line crosses at $1$ and rises $2$ for a run of $3$:
        $y=(2/3)x+1$
        If a line goes through the origin, $b$ is $0$. That is called **direct variation**, written $y=kx$. The slope $k$ is the **constant of variation**, and we say $y$ **varies directly** with $x$.`,
      figure: buildPlane(
        [
          { kind: "line", a: -2, b: 3, c: 3 },
          { kind: "slope-triangle", from: [0, 1], to: [3, 3] },
        ],
        [
          [0, 1],
          [3, 3],
        ],
      ),
    },
    {
      name: "point-slope",
      title: "Point-slope form subtracts",
      trap: true,
      body: `Know the slope and one point $(x_1, y_1)$? **Point-slope form** says that the rise is the slope times the run:
        $y-y_1=m(x-x_1)$
        The minus signs are part of the formula, so a negative coordinate turns into a **plus**. Try slope $2$ and the point $(-3, 4)$.`,
      steps: [
        step("Put the numbers in, with parentheses around the negative one.", "y-4=2(x-(-3))"),
        step("Subtracting $-3$ is the same as adding $3$.", "y-4=2(x+3)"),
      ],
    },
    {
      name: "two-points",
      title: "The equation through two points",
      body: `Given **two points**, or two rows of a table, find the slope first. Then put the slope and either point into point-slope form. Get $y$ alone to **find b**.
        Let’s write the line through $(2, 1)$ and $(4, 7)$.`,
      problem: "Write the equation of the line through (2, 1) and (4, 7)",
    },
    {
      name: "parallel-perpendicular",
      title: "Parallel and perpendicular",
      body: `**Parallel lines** never meet, because they have the **same slope**.
        **Perpendicular lines** meet at a square corner. Turning a line that far swaps its rise and run, and changes uphill to downhill. So flip the fraction **and** change the sign. The result is the **negative reciprocal**.
        These two lines have slopes $2/3$ and $-3/2$.`,
      figure: buildPlane([
        { kind: "line", a: -2, b: 3, c: 3 },
        { kind: "line", a: 3, b: 2, c: 2 },
      ]),
    },
    {
      name: "sequences",
      title: "Patterns that add the same amount",
      body: `An **arithmetic sequence** adds the same number each time. That number is the **common difference** $d$, and it works just like a slope.
        To reach the **nth term**, start at the first term $a_1$ and add $d$ once for each jump. There is one jump fewer than there are terms:
        $a_n=a_1+(n-1)d$`,
      figure: buildPointTable(
        [
          [1, 5],
          [2, 8],
          [3, 11],
        ],
        ["Position $n$", "Term"],
      ),
      steps: [
        step("The first term is $5$, and each jump adds $3$.", "a_n=5+3(n-1)"),
        step("Distribute, then combine like terms.", "a_n=3n+2"),
        step("Test it with $n=3$. It matches the table.", "3(3)+2=11"),
      ],
    },
  ],
  check: { template: "from-graph", seed: 2 },
};
