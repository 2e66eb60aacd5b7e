import { shuffledChoices, spotTheError } from "../../authoring/choices";
import { fraction, inline, math } from "../../authoring/math";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const DISTRIBUTIVE = "Distributive property";
const COMMUTATIVE = "Commutative property";
const ADDITION = "Addition property of equality";
const SUBTRACTION = "Subtraction property of equality";
const MULTIPLICATION = "Multiplication property of equality";
const DIVISION = "Division property of equality";

const nameTheProperty: Template = {
  name: "name-the-property",
  difficulty: 1,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const a = random.int(2, 9);
    const b = random.intExcept(2, 9, a);
    const c = a * random.int(3, 9);
    // Subtracting is adding the opposite, so a move's inverse is never offered as a wrong choice.
    const [before, after, why, right, ...wrong] = random.pick([
      [
        `${a}(x+${b})=${c}`,
        `${a}x+${a * b}=${c}`,
        `The $${a}$ multiplied each term in the parentheses. The right side did not change.`,
        DISTRIBUTIVE,
        MULTIPLICATION,
        ADDITION,
      ],
      [
        `${a}x-${b}=${c}`,
        `${a}x=${c + b}`,
        `$${b}$ was added to both sides.`,
        ADDITION,
        DIVISION,
        DISTRIBUTIVE,
      ],
      [
        `${a}x+${b}=${c}`,
        `${a}x=${c - b}`,
        `$${b}$ was subtracted from both sides.`,
        SUBTRACTION,
        DIVISION,
        DISTRIBUTIVE,
      ],
      [
        `(x+${c})/${a}=${b}`,
        `x+${c}=${a * b}`,
        `Both sides were multiplied by $${a}$.`,
        MULTIPLICATION,
        DISTRIBUTIVE,
        ADDITION,
      ],
      [
        `${a}(x-${b})=${c}`,
        `x-${b}=${c / a}`,
        `Both sides were divided by $${a}$.`,
        DIVISION,
        DISTRIBUTIVE,
        SUBTRACTION,
      ],
    ] as const);
    return {
      stem: `Which property turns the first line into the second?\n$${before}$\n$${after}$`,
      ...shuffledChoices(random, right, [...wrong, COMMUTATIVE]),
      hints: [
        `Did both sides of $${before}$ change, or only one?`,
        `Compare the two left sides. What single move leads to $${after}$?`,
      ],
      steps: [why],
    };
  },
};

const noneOrAll: Template = {
  name: "none-or-all",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const a = random.int(2, 6);
    const b = random.signed(1, 7);
    const c = random.intExcept(-3, 4, 0, -a);
    const x = random.int(-4, 4);
    const extra = random.intExcept(1, 3, -a - c);
    const [answer, coefficient, constant] = random.pick([
      ["no solution", a + c, random.pick([b, -a * b])],
      ["all real numbers", a + c, a * b],
      [x, a + c + extra, a * b - extra * x],
    ] as const);
    const left = math`${a}(x + ${b}) + ${c}x`;
    return {
      ...task(
        "Solve for $x$. Enter a number, **None** if no number works, or **All** if every number does.",
        "Solve",
        math`${left} = ${coefficient}x + ${constant}`,
      ),
      answer,
      hints: [
        `Simplify $${left}$, then compare it with the right side.`,
        `The left side is ${inline`${a + c}x + ${a * b}`}. Gather the $x$ terms. If they cancel, is what remains true or false?`,
      ],
    };
  },
};

const firstWrongLine: Template = {
  name: "first-wrong-line",
  difficulty: 3,
  form: "choice",
  mistakes: ["distribute-first-term-only", "move-term-keep-sign", "multiply-instead-of-divide"],
  make(random) {
    const c = random.int(2, 4);
    const a = c + random.int(2, 4);
    const b = random.int(2, 5);
    const x = random.intExcept(2, 9, (a * b) / (a - c));
    const d = (a - c) * x - a * b;
    const right = math`${c}x + ${d}`;
    return {
      ...spotTheError(random, {
        goal: `solve $${a}(x-${b})=${right}$`,
        slips: {
          distribute: `The $${a}$ has to multiply the $${b}$ as well as the $x$.`,
          variable: `To remove $${c}x$ from the right, subtract it from both sides. It was added on the left instead.`,
          constant: `To undo subtracting $${a * b}$, add it to both sides. It was subtracted on the right instead.`,
          divide: `To undo multiplying by $${a - c}$, divide. The right side was multiplied instead.`,
        },
        work(slip) {
          const taken = slip === "distribute" ? b : a * b;
          const count = slip === "variable" ? a + c : a - c;
          const total = slip === "constant" ? d - taken : d + taken;
          return [
            `${a}x-${taken}=${right}`,
            `${count}x-${taken}=${d}`,
            `${count}x=${total}`,
            math`x = ${slip === "divide" ? total * count : fraction(total, count)}`,
          ];
        },
      }),
      hints: [
        `Check each line against the one above it, starting from $${a}(x-${b})$.`,
        `Solve it yourself: distribute the $${a}$, then subtract $${c}x$ from both sides. Where do you first differ?`,
      ],
    };
  },
};

export const reasoningTemplates = [nameTheProperty, noneOrAll, firstWrongLine];
