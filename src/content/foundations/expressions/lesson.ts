import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "parts",
      title: "The parts of an expression",
      body: `A **variable** is a letter that stands for a number. An **expression** is a math phrase with no equals sign:
        $3x+5$
        Its **terms** are the pieces that are added. A **coefficient** is the number that multiplies a variable, here $3$. A **constant** is a number on its own, here $5$.
        To **evaluate** an expression, plug in a number for the variable. Try $x=-2$.`,
      problem: "Evaluate 3x+5 when x=-2",
    },
    {
      name: "words",
      title: "From words to algebra",
      body: `To **translate** words into an expression, call the unknown number $x$ and look for the operation. A **sum** means add, a **difference** means subtract, a **product** means multiply, and a **quotient** means divide.
        Watch the order in **less than**. You know that “4 less than 10” is $10-4$. In the same way, “4 less than a number” is $x-4$.`,
      figure: {
        kind: "table",
        head: ["Words", "Algebra"],
        rows: [
          ["4 more than $x$", "$x+4$"],
          ["4 less than $x$", "$x-4$"],
          ["twice $x$", "$2x$"],
          ["twice the sum of $x$ and 4", "$2(x+4)$"],
        ],
      },
    },
    {
      name: "like-terms",
      title: "Combining like terms",
      body: `**Like terms** have the same variable with the same exponent. To **combine** them, add their coefficients: 4 bags and 1 bag make 5 bags, so $4x+x=5x$. A lone $x$ counts as one $x$.
        You can’t combine $2x$ and $3$, just as 2 bags and 3 loose marbles are not 5 bags. Each term keeps the sign in front of it.
        Let’s simplify:
        $4x+7+x-3$`,
      problem: "Simplify: 4x+7+x-3",
    },
    {
      name: "distributing",
      title: "The distributive property",
      body: `To **distribute**, multiply the number outside the parentheses by every term inside:
        $3(x+4)=3x+12$
        This is the **distributive property**, and an **area model** shows why it works. The rectangle is $3$ tall and $x+4$ wide. You get the same area whether you measure it whole or add its two pieces.`,
      figure: { kind: "area-model", top: ["x", "4"], side: ["3"], cells: [["3x", "12"]] },
    },
    {
      name: "minus-sign",
      title: "A minus in front of parentheses",
      trap: true,
      body: `A minus sign in front of parentheses takes away the whole group. So it changes the sign of **every term** inside, not just the first. Think of it as distributing $-1$.
        Let’s simplify:
        $7x-(2x-5)$`,
      problem: "Simplify: 7x-(2x-5)",
    },
  ],
  check: { template: "distribute-and-combine", seed: 1 },
};
