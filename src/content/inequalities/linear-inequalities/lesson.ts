import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "graphs",
      title: "Many answers at once",
      body: `An **inequality** says that one side is less or greater than the other. Every number above $2$ makes $x>2$ true, so we shade them all on a number line.
        An **open circle** leaves its number out. Use it for $<$ and $>$.
        A **closed circle**, or filled dot, includes its number. Use it for $<=$ and $>=$, where the line underneath means “or equal to.”`,
      figure: {
        kind: "number-line",
        axis: { min: -2, max: 6 },
        intervals: [{ from: { at: 2, open: true } }],
      },
    },
    {
      name: "words",
      title: "At least and at most",
      body: `**At least** 5 means 5 or more. It sets a **minimum**.
        **At most** 5, or **no more than** 5, means 5 or less. It sets a **maximum**.
        Not sure which symbol fits? Ask two questions. Is 5 itself allowed? Is 6?`,
      figure: {
        kind: "table",
        head: ["Words", "Inequality"],
        rows: [
          ["at least 5", "$x>=5$"],
          ["more than 5", "$x>5$"],
          ["at most 5", "$x<=5$"],
          ["fewer than 5", "$x<5$"],
        ],
      },
    },
    {
      name: "flipping",
      title: "Why the sign flips",
      body: `You know that $2<4$. Multiply both by $-1$ and they land on the other side of $0$, in the reverse order:
        $-2>-4$
        So when you multiply or divide both sides of an inequality by a negative number, **flip the sign**: $<$ becomes $>$, and $<=$ becomes $>=$. That keeps it true.`,
      figure: {
        kind: "number-line",
        axis: { min: -5, max: 5 },
        points: [{ at: -4 }, { at: -2 }, { at: 2 }, { at: 4 }],
        jumps: [
          { from: 2, to: -2 },
          { from: 4, to: -4 },
        ],
      },
    },
    {
      name: "solving",
      title: "Solve it like an equation",
      body: `To **solve an inequality**, undo one operation at a time on both sides. The only new rule is the flip when you multiply or divide by a negative.
        To **check**, pick a number from your answer and test it in the original inequality.
        Let’s solve:
        $-3x+4<=19$`,
      problem: "Solve: -3x+4<=19",
    },
    {
      name: "needless-flip",
      title: "Not every minus means flip",
      trap: true,
      body: `Look only at the number you multiply or divide **by**. If it is positive, the symbol **stays the same**, even when the other side is negative. Adding and subtracting never change it.
        Let’s solve:
        $2x-1<-9$`,
      problem: "Solve: 2x-1<-9",
    },
  ],
  check: { template: "divide-by-negative", seed: 1 },
};
