import { buildPlane } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "definition",
      title: "What makes a function",
      body: `Press a button on a vending machine and you know which snack will drop. A **function** works the same way: each **input** $x$ has exactly one **output** $y$. Two inputs may share an output.
        Any set of pairs is a **relation**. To see if its graph is a function, use the **vertical line test**: no up-and-down line may touch it twice.
        This graph fails. The input $2$ has two outputs.`,
      figure: buildPlane(
        [
          {
            kind: "path",
            points: [
              [5, 4],
              [-4, 1],
              [5, -2],
            ],
          },
          { kind: "line", a: 1, b: 0, c: 2 },
        ],
        [
          [2, 3],
          [2, -1],
        ],
      ),
    },
    {
      name: "notation",
      title: "f(x) does not mean f times x",
      trap: true,
      body: `In **function notation**, $f$ is the name of a rule. Say $f(x)$ as “**f of x**.” The parentheses hold the input. Nothing is being multiplied by $f$.
        To **evaluate** $f(-2)$, put $-2$ in place of every $x$. Wrap it in parentheses so its minus sign stays with it.
        $f(x)=x^2+5x$`,
      problem: "f(x)=x^2+5x, find f(-2)",
    },
    {
      name: "domain-range",
      title: "Domain and range",
      body: `The **domain** is all the inputs. Read it from left to right: here it is $-4<=x<=5$.
        The **range** is all the outputs. Read it from the lowest point to the highest: $-2<=y<=4$. An open circle would leave its value out.
        In a story, ask which inputs make sense. Things you count, like tickets, are **discrete**: whole numbers only. Things you measure, like time, are **continuous**: fractions work too.`,
      figure: buildPlane(
        [
          {
            kind: "path",
            points: [
              [-4, -2],
              [1, 4],
              [5, 1],
            ],
          },
        ],
        [
          [-4, -2],
          [5, 1],
        ],
      ),
    },
    {
      name: "reading-graphs",
      title: "Read a graph from left to right",
      body: `A graph is **increasing** where it goes uphill and **decreasing** where it goes downhill. Name those parts by their $x$-values. This one decreases for $x<2$ and increases for $x>2$.
        It is an **absolute value graph**, which is always a V:
        $f(x)=|x-2|-3$
        The corner is where the inside of the bars is $0$, at $x=2$. The $-3$ moves it down. A minus in front of the bars would turn the V upside down.`,
      figure: buildPlane([{ kind: "absolute", a: 1, vertex: [2, -3] }], [[2, -3]]),
    },
    {
      name: "piecewise",
      title: "One function, two rules",
      body: `A movie theater has one price for kids and another for adults. A **piecewise function** is like that: the input decides which rule you use. You never use both.
        Let’s find $f(3)$.
        $f(x)={x+6 "if" x<3; 2x-1 "if" x>=3}$`,
      steps: [
        "Test the input in each condition. $3<3$ is false and $3>=3$ is true, so use the second rule.",
        step("Put $3$ in place of $x$.", "f(3)=2(3)-1=5"),
      ],
    },
  ],
  check: { template: "evaluate", seed: 1 },
};
