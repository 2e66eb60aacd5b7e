import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "plan",
      title: "Tidy up, then undo",
      body: `A **multi-step equation** is a two-step equation in disguise. First tidy each side: clear parentheses with the **distributive property**, then combine like terms.
        Now undo as usual. The **properties of equality** are the names for those moves: you may add, subtract, multiply or divide both sides by the same number, but never multiply or divide by $0$.
        Let’s solve:
        $3(x-2)+x=14$`,
      problem: "Solve: 3(x-2)+x=14",
    },
    {
      name: "both-sides",
      title: "Variables on both sides",
      body: `With **variables on both sides**, first gather them on one side. Every box on this balance weighs the same, so you can take one off each pan without knowing its weight.
        In $4x+1=2x+7$, subtracting $2x$ from both sides leaves $2x+1=7$.
        Either side works. Removing the smaller $x$ term keeps the coefficient positive.`,
      playground: { kind: "balance", left: { boxes: 4, units: 1 }, right: { boxes: 2, units: 7 } },
    },
    {
      name: "fractions",
      title: "Clearing fractions and decimals",
      body: `To get rid of the fractions in an equation, multiply both sides by the **least common denominator**, or **LCD**: the smallest number that every denominator goes into. Below, that is $6$.
        Decimals clear the same way. Multiply by $10$ for tenths, or by $100$ for hundredths.
        Let’s solve:
        $x/2+1=x/3+3$`,
      problem: "Solve: x/2+1=x/3+3",
    },
    {
      name: "none-or-all",
      title: "When the variable disappears",
      body: `Sometimes the $x$ terms cancel out. Look at what is left.
        $x+1=x+4$ becomes $1=4$, which is false whatever $x$ is. The equation has **no solution**.
        $2(x+3)=2x+6$ becomes $6=6$, which is always true. It has **infinitely many solutions**: all real numbers work. An equation like that is an **identity**.
        Getting $x=0$ is neither. That is one solution, zero.`,
    },
    {
      name: "every-term",
      title: "Don’t skip a term",
      trap: true,
      body: `Multiplying or dividing a side means doing it to **every term** on that side, even the ones with no fraction.
        Doubling $x/2+1=4$ does not give $x+1=8$. The $1$ has to double too.
        Let’s solve:
        $x/2+1=4$`,
      steps: [
        "Multiply every term by $2$.\n$⟦2⟧*x/2+⟦2⟧*1=⟦2⟧*4$",
        "Work out each product.\n$x+2=8$",
        "Subtract $2$ from both sides.\n$x=⟦6⟧$",
      ],
    },
  ],
  check: { template: "both-sides", seed: 1 },
};
