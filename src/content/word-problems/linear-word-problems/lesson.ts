import { step } from "../../authoring/steps";
import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "translating",
      title: "From a story to an equation",
      body: `To **start a word problem**, give the unknown a letter. Then say the story again in math. If you are stuck, try a few numbers and watch what you do with them.
        Renting a kayak costs \\$10 plus \\$6 per hour. The **fee** is paid once. The **rate** repeats, so it multiplies $x$. How many hours does \\$34 buy?`,
      figure: {
        kind: "table",
        head: ["Hours", "Cost in dollars"],
        rows: [
          ["$1$", "$10+6(1)$"],
          ["$2$", "$10+6(2)$"],
          ["$x$", "$10+6x$"],
        ],
      },
      steps: [step("Let $x$ be the hours. The cost has to equal $34$.", "10+6x=34")],
      problem: "Solve: 10+6x=34",
    },
    {
      name: "answer-the-question",
      title: "Finding x is not always the end",
      trap: true,
      body: `Once you find $x$, it is tempting to write it down and move on. Read the question again first.
        **Consecutive integers** come one after another, like $4$, $5$, $6$. Three of them add up to $48$. What is the largest?`,
      steps: [
        step("Let $x$ be the smallest. The next two are $x+1$ and $x+2$.", "x+(x+1)+(x+2)=48"),
        step("Combine like terms.", "3x+3=48"),
        step("Subtract $3$, then divide by $3$.", "x=15"),
        step("That is the smallest. The question asks for the largest.", "15+2=17"),
      ],
    },
    {
      name: "percents",
      title: "Percent stories",
      body: `**Percent** means “out of 100.” After a 20% **discount**, you pay the other 80%, so multiply by $0.8$. With a 20% **tip** or **tax**, you pay 120%, so multiply by $1.2$.
        **Percent change** is the change divided by the original amount.
        A hat on sale for 20% off costs \\$24. What was the **original price**?`,
      steps: [
        step("Let $x$ be the original price. You pay 80% of it.", "0.8x=24"),
        step("Divide both sides by $0.8$. That is the same as $240÷8$.", "x=30"),
      ],
    },
    {
      name: "mixtures",
      title: "Tickets and mixtures",
      body: `A **ticket**, **coin** or **mixture problem** has two totals: how many there are, and what they are worth. Write an equation for each. For a mixed drink, the “worth” is how much pure juice it holds.
        Ten tickets cost \\$62. Adults pay \\$8 and kids pay \\$5. How many are for adults?`,
      figure: {
        kind: "table",
        head: ["", "Adults", "Kids", "Total"],
        rows: [
          ["Tickets", "$x$", "$y$", "$10$"],
          ["Dollars", "$8x$", "$5y$", "$62$"],
        ],
        rowHeads: true,
      },
      steps: [
        step("Each row of the table is an equation.", "x+y=10, 8x+5y=62"),
        step("Multiply the first equation by $5$.", "5x+5y=50"),
        step("Subtract that from the second equation.", "3x=12"),
        step("Divide by $3$. Four tickets are for adults.", "x=4"),
      ],
    },
    {
      name: "motion",
      title: "Distance, rate and time",
      body: `Go 50 miles each hour for 3 hours and you cover 150 miles. **Distance** is **speed** times **time**, or $d=rt$.
        Two **trains** leave a station in **opposite directions**, at 50 and 70 miles per hour. When are they 360 miles apart?`,
      figure: {
        kind: "table",
        head: ["Speed", "Hours", "Miles"],
        rows: [
          ["$50$", "$x$", "$50x$"],
          ["$70$", "$x$", "$70x$"],
        ],
      },
      steps: [step("Let $x$ be the hours. The two distances add up to $360$.", "50x+70x=360")],
      problem: "Solve: 50x+70x=360",
    },
  ],
  check: { template: "write-equation", seed: 1 },
};
