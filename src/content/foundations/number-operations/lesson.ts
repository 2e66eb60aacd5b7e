import type { Lesson } from "../../authoring/types";

export const lesson: Lesson = {
  cards: [
    {
      name: "adding",
      title: "Adding and subtracting negatives",
      body: `A **negative number** sits to the left of $0$. **Opposites**, like $3$ and $-3$, are the same distance from $0$. The **integers** are the whole numbers and their opposites.
        Adding a positive moves you right. Adding a negative moves you left.
        To subtract, add the opposite. Taking away a debt leaves you richer, so subtracting a negative is adding: $6-(-1)=7$.
        The picture shows a move of $5$ to the left:
        $2+(-5)=-3$`,
      figure: {
        kind: "number-line",
        axis: { min: -5, max: 5 },
        points: [{ at: 2 }, { at: -3 }],
        jumps: [{ from: 2, to: -3 }],
      },
    },
    {
      name: "multiplying",
      title: "Multiplying and dividing negatives",
      body: `A **product** is the result of multiplying, and a **quotient** is the result of dividing. You can’t **divide by zero**: $6/0$ asks what times $0$ makes $6$, and nothing does.
        Lose 4 points three times and you are down 12:
        $3(-4)=-12$
        Multiplying by a negative gives the opposite of that. This is why **a negative times a negative is positive**:
        $(-3)(-4)=12$
        **Same signs** give a positive. **Different signs** give a negative. Dividing follows the same rule, but adding does not.`,
    },
    {
      name: "fractions",
      title: "Fractions with signs",
      body: `The **numerator** is the top of a fraction, and the **denominator** is the bottom.
        To multiply fractions, multiply the tops and multiply the bottoms. To divide, multiply by the **reciprocal**: the second fraction flipped over.
        To **add fractions** or **subtract fractions**, the pieces must be the same size, so first find a **common denominator**.
        Let’s work out:
        $-1/2+2/3$`,
      problem: "Simplify: -1/2+2/3",
    },
    {
      name: "order",
      title: "The order of operations",
      body: `Everyone follows one **order of operations**, so everyone gets the same answer. Remember it as **PEMDAS**.
        First **parentheses**. Then **exponents**. Then **multiply and divide**, left to right. Last, **add and subtract**, left to right.
        Let’s work out:
        $5+2(1-4)^2$`,
      problem: "Simplify: 5+2(1-4)^2",
    },
    {
      name: "squaring",
      title: "Is the minus sign squared too?",
      trap: true,
      body: `An **exponent** counts how many copies of a number to multiply. It applies only to what it touches.
        With parentheses, the whole negative number is squared:
        $(-3)^2=(-3)(-3)=9$
        Without them, only the $3$ is squared, and the minus sign waits outside:
        $-3^2=-3*3=-9$`,
    },
  ],
  check: { template: "multiply-first", seed: 1 },
};
