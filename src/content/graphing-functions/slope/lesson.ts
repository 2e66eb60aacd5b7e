import { buildPlane, buildPointTable } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "rise-over-run",
      title: "Slope is rise over run",
      body: `**Slope** tells how **steep** a line is. Picture one stair between two points on the line. The **run** is how far you go right. The **rise** is how far you go up.
        A stair twice as wide would be twice as tall, so any two points give the same slope. This line rises $3$ for a run of $4$:
        $"slope"="rise"/"run"=3/4$`,
      figure: buildPlane(
        [
          { kind: "line", a: -3, b: 4, c: 5 },
          { kind: "slope-triangle", from: [1, 2], to: [5, 5] },
        ],
        [
          [1, 2],
          [5, 5],
        ],
      ),
    },
    {
      name: "four-kinds",
      title: "Four kinds of slope",
      body: `Walk along a line from left to right. Uphill is a **positive slope**. Downhill is a **negative slope**, because going down is a negative rise.
        A flat, **horizontal** line has no rise, so its slope is **zero**.
        A **vertical** line has no run. You can’t divide by $0$, so its slope is **undefined**.`,
      figure: buildPlane([
        {
          kind: "path",
          points: [
            [-5, 1],
            [-2, 3],
          ],
        },
        { kind: "point", at: [-2, 3], label: '"positive"' },
        {
          kind: "path",
          points: [
            [2, 3],
            [5, 1],
          ],
        },
        { kind: "point", at: [2, 3], label: '"negative"' },
        {
          kind: "path",
          points: [
            [-5, -4],
            [-2, -4],
          ],
        },
        { kind: "point", at: [-5, -4], label: '"zero"' },
        {
          kind: "path",
          points: [
            [2, -5],
            [2, -2],
          ],
        },
        { kind: "point", at: [2, -5], label: '"undefined"' },
      ]),
    },
    {
      name: "formula",
      title: "Slope from two points",
      body: `You can subtract instead of counting squares. The change in $y$ is the rise, and the change in $x$ is the run. The **slope formula** calls the slope $m$:
        $m=(y_2-y_1)/(x_2-x_1)$
        The small 1 and 2 just mean “first point” and “second point.” Try it with $(-1, 4)$ and $(3, -2)$.`,
      figure: buildPlane(
        [
          { kind: "line", a: 3, b: 2, c: 5 },
          { kind: "slope-triangle", from: [-1, 4], to: [3, -2] },
        ],
        [
          [-1, 4],
          [3, -2],
        ],
      ),
      problem: "Find the slope through (-1, 4) and (3, -2)",
    },
    {
      name: "same-order",
      title: "Keep y on top, and keep the order",
      trap: true,
      body: `A point lists $x$ first, so it is tempting to put $x$ on top. That turns the slope **upside down**. The $y$’s go on top.
        It does not matter which point comes **first**, as long as you subtract in the **same order** on the top and the bottom. Take $(2, 3)$ and $(4, 9)$.`,
      steps: [
        step("Start with $(4, 9)$ on both the top and the bottom.", "(9-3)/(4-2)=6/2=3"),
        step("Or start with $(2, 3)$ on both. The slope is the same.", "(3-9)/(2-4)=(-6)/(-2)=3"),
        "Mixing the two orders gives $-3$. That can’t be right, because this line goes uphill.",
      ],
    },
    {
      name: "rate-of-change",
      title: "Rate of change",
      body: `In a story or a **table**, slope is called the **rate of change**: how much the output changes when the input goes up by one.
        A curve has no single slope. Its **average rate of change** is the slope between two of its points.
        How fast is this plant growing?`,
      figure: buildPointTable(
        [
          [2, 7],
          [4, 13],
          [6, 19],
        ],
        ["Week", "Height (cm)"],
      ),
      steps: [
        step("Pick two rows. Find the change in height.", "13-7=6"),
        step("Find the change in weeks for the same rows.", "4-2=2"),
        step("Divide to get centimeters per week.", "6/2=3"),
      ],
    },
  ],
  check: { template: "read-graph", seed: 1 },
};
