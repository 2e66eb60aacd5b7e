import { buildConstantPlot } from "../../authoring/lines";
import { buildPlane } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "points",
      title: "Every point has an address",
      body: `The **coordinate plane** is two number lines. The **x-axis** runs across, the **y-axis** runs up, and they meet at the **origin**. They cut the plane into four **quadrants**.
        An **ordered pair** $(x, y)$ tells you how to **plot a point**: go across first, then up or down. For $(-3, 2)$, go left $3$ and up $2$.
        The graph of an equation is all the points that make it true.`,
      figure: buildPlane([
        { kind: "point", at: [-3, 2], label: "(-3, 2)" },
        { kind: "point", at: [2, -3], label: "(2, -3)" },
      ]),
    },
    {
      name: "slope-intercept",
      title: "Slope-intercept form: what m and b do",
      body: `This is **slope-intercept form**:
        $y=mx+b$
        When $x$ is $0$, only $b$ is left. So **b** is the **y-intercept**, where the line crosses the $y$-axis. Each step right adds another $m$, so **m** is the slope.
        To **graph a line**, start at $b$, then use rise over run to reach a second point. Change $m$ and $b$ and watch.`,
      playground: { kind: "line", slope: 2, intercept: -1 },
    },
    {
      name: "intercepts",
      title: "Find both intercepts",
      body: `An equation like $2x+3y=6$ is in **standard form**. The quick way to graph it is to find where it crosses each axis.
        Every point on the $x$-axis has $y=0$, so put in $0$ for $y$ to get the **x-intercept**. Put in $0$ for $x$ to get the other one.`,
      figure: buildPlane(
        [{ kind: "line", a: 2, b: 3, c: 6 }],
        [
          [3, 0],
          [0, 2],
        ],
      ),
      steps: [
        step("Put in $0$ for $y$. That leaves $2x=6$, so $x=3$.", "(3, 0)"),
        step("Put in $0$ for $x$. That leaves $3y=6$, so $y=2$.", "(0, 2)"),
        "Plot both points and draw the line through them.",
      ],
    },
    {
      name: "horizontal-vertical",
      title: "Lines with only one letter",
      body: `$y=3$ says, “The height is $3$, whatever $x$ is.” All those points make a flat, **horizontal line**.
        $x=-3$ says, “Stay $3$ to the left, whatever $y$ is.” Those points make a **vertical line**, straight up and down.
        If you forget which is which, write down two points that fit and plot them.`,
      figure: buildPlane([
        { ...buildConstantPlot("y", 3), label: "y=3" },
        { ...buildConstantPlot("x", -3), label: "x=-3" },
      ]),
    },
    {
      name: "solve-first",
      title: "Get y alone before you read the slope",
      trap: true,
      body: `The number in front of $x$ is the slope only when $y$ is **alone** on one side. The slope of this line is not $6$. **Solve for y** first.
        $6x+2y=8$`,
      problem: "Find the slope: 6x+2y=8",
    },
  ],
  check: { template: "match-graph", seed: 1 },
};
