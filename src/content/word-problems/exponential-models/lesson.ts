import { buildPointTable } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "multiplying",
      title: "Linear adds, exponential multiplies",
      body: `A **linear** pattern adds the same amount each step: $3$, $6$, $9$, $12$. An **exponential** pattern multiplies by the same **factor**: $3$, $6$, $12$, $24$.
        $y=a(b)^x$
        Here $a$ is the **starting value**, when $x$ is $0$, and $b$ is the factor. Curve $B$ is $y=3(2)^x$. Its jumps keep growing, so it leaves line $A$ behind.`,
      figure: {
        kind: "plane",
        x: { min: 0, max: 4 },
        y: { min: 0, max: 30, step: 3 },
        plots: [
          { kind: "line", a: -3, b: 1, c: 3, label: "A" },
          { kind: "exponential", start: 3, factor: 2, label: "B" },
        ],
      },
    },
    {
      name: "growth",
      title: "Percent growth and compound interest",
      body: `To grow by 10%, keep the whole amount and add 10% more. That makes 110%, so the **growth factor** is $1.1$. With the rate $r$ as a decimal:
        $y=a(1+r)^x$
        **Compound interest** works this way, because your interest earns interest too. If it is added twice a year, use half the rate, twice as often.
        What does \\$200 become after 2 years at 10%, added once a year?`,
      steps: [
        step("Add the rate to $1$ to get the factor.", "1+0.1=1.1"),
        step("Multiply by the factor once for each year.", "200(1.1)^2"),
        step("The first year gives \\$220. Multiply again for the second.", "220(1.1)=242"),
      ],
    },
    {
      name: "decay",
      title: "For decay, multiply by what is left",
      trap: true,
      body: `A \\$500 phone loses 20% of its value each year. It is tempting to multiply by $0.2$, but that is the part that is gone. The phone keeps 80%, so the **decay factor** is $1-0.2=0.8$.
        $y=500(0.8)^x$
        A factor between $0$ and $1$ means **decay**. A factor above $1$ means **growth**.`,
      figure: buildPointTable(
        [
          [0, 500],
          [1, 400],
          [2, 320],
        ],
        ["Years", "Value in dollars"],
      ),
    },
    {
      name: "geometric",
      title: "Geometric sequences",
      body: `A **geometric sequence** multiplies by the same number each time. That number is the **common ratio**, $r$. Term number $n$ is $n-1$ jumps from the first term, $a_1$:
        $a_n=a_1*r^(n-1)$
        Let’s find the 6th term of:
        $5, 10, 20, 40, …$`,
      problem: "Find the 6th term of the sequence 5, 10, 20, 40",
    },
    {
      name: "recursive",
      title: "Recursive rules",
      body: `A **recursive rule** gives the first term, then tells how to get each term from the one before. Read $a_n$ as “this term” and $a_(n-1)$ as “the **previous term**.”
        Let’s find $a_3$ when $a_1=2$ and:
        $a_n=3a_(n-1)+1$`,
      steps: [
        step("Put the first term into the rule to get the second.", "a_2=3(2)+1=7"),
        step("Put the second term in to get the third.", "a_3=3(7)+1=22"),
      ],
    },
  ],
  check: { template: "write-model", seed: 1 },
};
