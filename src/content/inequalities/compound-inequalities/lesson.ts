import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "and-or",
      title: "“And” versus “or”",
      body: `A **compound inequality** joins two inequalities.
        With **and**, a number must make both true. You get their overlap, or **intersection**, which is usually one piece.
        With **or**, making one true is enough. You get their **union**, which is usually two pieces. This graph shows:
        $x<-1 or x>=2$`,
      figure: {
        kind: "number-line",
        axis: { min: -4, max: 5 },
        intervals: [{ to: { at: -1, open: true } }, { from: { at: 2 } }],
      },
    },
    {
      name: "intervals",
      title: "Between two numbers",
      body: `“$x>=-2$ and $x<3$” puts $x$ between two numbers. The short way to write it is:
        $-2<=x<3$
        **Interval notation** is shorter still: $[-2, 3)$. A **square bracket** includes its endpoint, like a closed circle. A **parenthesis** leaves it out. The symbol for infinity, $∞$, always gets a parenthesis.`,
      figure: {
        kind: "number-line",
        axis: { min: -4, max: 5 },
        intervals: [{ from: { at: -2 }, to: { at: 3, open: true } }],
      },
    },
    {
      name: "three-parts",
      title: "Solving all three parts",
      body: `A **three-part inequality**, or double inequality, has the variable in the middle. Get it alone there by doing the same thing to **all three parts**.
        If you multiply or divide by a negative, flip both symbols.
        Let’s solve:
        $-1<2x+3<=9$`,
      problem: "Solve: -1<2x+3<=9",
    },
    {
      name: "absolute-value",
      title: "Absolute value is distance",
      body: `The **absolute value** of a number is its distance from $0$. So $|3|$ and $|-3|$ both equal $3$.
        That is why an **absolute value equation** usually has two answers. Get the bars alone, then split it into two cases. A distance is never negative, so $|x|=-3$ has no solution.
        Which numbers are $3$ away from $1$? Let’s solve:
        $|x-1|=3$`,
      figure: {
        kind: "number-line",
        axis: { min: -3, max: 5 },
        points: [{ at: -2 }, { at: 4 }],
        jumps: [
          { from: 1, to: -2 },
          { from: 1, to: 4 },
        ],
      },
      problem: "Solve: |x-1|=3",
    },
    {
      name: "near-or-far",
      title: "Near or far?",
      trap: true,
      body: `In an **absolute value inequality**, it is easy to mix up “and” with “or.” Think about distance.
        **Less than** means near $0$, in one piece. $|x|<3$ becomes:
        $-3<x<3$
        **Greater than** means far from $0$, on either side. $|x|>3$ becomes:
        $x<-3 or x>3$`,
      figure: {
        kind: "number-line",
        axis: { min: -5, max: 5 },
        intervals: [{ to: { at: -3, open: true } }, { from: { at: 3, open: true } }],
      },
    },
  ],
  check: { template: "three-parts", seed: 1 },
};
