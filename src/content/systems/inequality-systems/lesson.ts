import { buildPlane } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "shading",
      title: "A line with one side shaded",
      body: `Points on the line $y=x+2$ have a height of exactly $x+2$. Every point higher up makes $y>x+2$ true. So **shade above** the line for “$y$ is greater,” and **below** it for “$y$ is less.”
        The line is the **boundary**. Make it **dashed**, or **dotted**, for $<$ and $>$, because its own points don’t count. Make it **solid** for $<=$ and $>=$, because they do.`,
      figure: buildPlane([{ kind: "line", a: -1, b: 1, c: 2, comparator: ">" }]),
    },
    {
      name: "test-point",
      title: "“Greater” is not always above",
      trap: true,
      body: `Above and below only work when $y$ is alone. If it isn’t, a **test point** tells you **which side** to shade. Pick any point off the line and see whether it makes the inequality true.
        Let’s see why this one is shaded below:
        $2x-y>=4$`,
      figure: buildPlane([{ kind: "line", a: 2, b: -1, c: 4, comparator: ">=" }], [[0, 0]]),
      steps: [
        step("Test $(0, 0)$ in the left side. Zeros keep the arithmetic easy.", "2(0)-0=0"),
        "$0>=4$ is false, so shade the side that does **not** hold $(0, 0)$. That is below the line.",
        step("Solving for $y$ agrees, because dividing by $-1$ flips the symbol.", "y<=2x-4"),
      ],
    },
    {
      name: "overlap",
      title: "Where the shading overlaps",
      body: `A point solves a **system of inequalities** when it makes both true. Graph each one, and look for the **region** where the two shadings **overlap**.
        $y>=x-1, y<-x+3$
        Which of the two dots is a solution?`,
      figure: buildPlane(
        [
          { kind: "line", a: -1, b: 1, c: -1, comparator: ">=" },
          { kind: "line", a: 1, b: 1, c: 3, comparator: "<" },
        ],
        [
          [-3, 2],
          [1, 2],
        ],
      ),
      steps: [
        "Test $(-3, 2)$. Both $2>=-4$ and $2<6$ are true, so it is a solution.",
        "Test $(1, 2)$. $2>=0$ is true, but $2<2$ is false. A point on a dashed line is never a solution.",
      ],
    },
    {
      name: "constraints",
      title: "Turn a budget into an inequality",
      body: `A **constraint** is a limit in a story, such as a **budget**. Multiply each price by how many you buy, add the costs, and compare the total with the limit.
        Tacos cost \\$3 and drinks cost \\$2. You can spend at most \\$12.`,
      figure: {
        kind: "plane",
        x: { min: 0, max: 7, label: "Tacos" },
        y: { min: 0, max: 7, label: "Drinks" },
        plots: [
          { kind: "line", a: 3, b: 2, c: 12, comparator: "<=" },
          { kind: "point", at: [2, 1] },
        ],
      },
      steps: [
        step("Write the cost of $x$ tacos and $y$ drinks.", "3x+2y"),
        step("“At most” lets you spend exactly \\$12 too.", "3x+2y<=12"),
        "Two tacos and a drink cost \\$8, so $(2, 1)$ is in the shaded part.",
      ],
    },
  ],
  check: { template: "boundary-and-shading", seed: 1 },
};
