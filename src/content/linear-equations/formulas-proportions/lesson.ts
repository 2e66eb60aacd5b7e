import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "ratios",
      title: "Ratios and proportions",
      body: `A **ratio** compares two amounts by dividing. A **proportion** says that two ratios are equal:
        $6/2=15/5$
        Every row of this table has the same ratio, \\$3 for each taco. The amount for just one is the **unit rate**. Once you know it, you can fill in any row.`,
      figure: {
        kind: "table",
        head: ["Tacos", "Dollars"],
        rows: [
          ["$2$", "$6$"],
          ["$5$", "$15$"],
          ["$8$", "$24$"],
        ],
      },
    },
    {
      name: "cross-multiplying",
      title: "Cross multiplying",
      body: `To solve a proportion, **cross multiply**: multiply each top by the other side’s bottom, and set the two products equal.
        It works because you are really multiplying both sides by both denominators. Use it only when each side is a single fraction.
        Let’s solve:
        $(x+1)/6=3/2$`,
      problem: "Solve: (x+1)/6=3/2",
    },
    {
      name: "units",
      title: "Converting units",
      body: `A **conversion factor** is a fraction with the same amount on the top and the bottom, like 60 seconds over 1 minute. It equals $1$, so multiplying by it changes the units but not the amount.
        Turn it so that the old unit cancels. This is called **dimensional analysis**.
        Convert 5 feet per second to feet per minute.`,
      steps: [
        'Write the rate as a fraction.\n$(5 "ft")/(1 "sec")$',
        'Seconds are on the bottom, so put seconds on top to cancel them.\n$(5 "ft")/(1 "sec")*(60 "sec")/(1 "min")$',
        'Multiply. Only feet and minutes are left.\n$(300 "ft")/(1 "min")$',
      ],
    },
    {
      name: "formulas",
      title: "Rearranging a formula",
      body: `A **formula**, or **literal equation**, is an equation with several letters. To **solve for** one letter, get it alone on one side.
        Treat the other letters as if they were numbers, and undo one operation at a time. The answer will still have letters in it, and that is fine.
        Solve this one for $t$:
        $v=u+at$`,
      problem: "Solve for t: v=u+at",
    },
    {
      name: "solving-for-y",
      title: "Divide the whole side",
      trap: true,
      body: `When you **solve for y**, the last step is often to divide. Divide every term on the other side, not just one of them.
        $2y=8-6x$ becomes $y=4-3x$. It does not become $y=4-6x$.
        Let’s solve for $y$:
        $6x+2y=8$`,
      problem: "Solve for y: 6x+2y=8",
    },
  ],
  check: { template: "proportion", seed: 1 },
};
