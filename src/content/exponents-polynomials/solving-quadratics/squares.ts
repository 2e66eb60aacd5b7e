import { spotTheError } from "../../authoring/choices";
import { bracketed, inline, math, polynomial } from "../../authoring/math";
import { step, undoAdding } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { buildRootsTask } from "./roots-task";

const squareRoots: Template = {
  name: "square-roots",
  difficulty: 1,
  form: "roots",
  suits: ["timed", "chapterTest"],
  mistakes: ["negative-root-lost"],
  make(random) {
    const root = random.int(2, 10);
    const square = random.pick([1, 1, 1, 1, -1]) * root * root;
    const [a, c] = [random.int(2, 5), random.signed(1, 12)];
    const [equation, firstMove] = random.pick([
      [math`${a}x^2 = ${a * square}`, `Divide both sides by $${a}$`],
      [math`x^2 + ${c} = ${square + c}`, undoAdding(c)],
    ] as const);
    return {
      ...buildRootsTask("square roots", equation),
      answer: square > 0 ? `${root}, ${-root}` : "no solution",
      hints: [
        `$${equation}$ has no plain $x$ term, so you can get $x^2$ by itself.`,
        `${firstMove}. Then ask which numbers, if any, have that square.`,
      ],
    };
  },
};

const squaredBinomial: Template = {
  name: "squared-binomial",
  difficulty: 2,
  form: "roots",
  mistakes: ["negative-root-lost"],
  make(random) {
    const [h, distance] = [random.signed(1, 9), random.int(2, 10)];
    return {
      ...buildRootsTask("square roots", math`(x - ${h})^2 = ${distance * distance}`),
      answer: `${h + distance}, ${h - distance}`,
      hints: [
        `Something squared is $${distance * distance}$. Which two numbers could that something be?`,
        `Take the square root of both sides: $${polynomial([1, -h])}$ is $${distance}$ or $${-distance}$.`,
      ],
    };
  },
};

const squareConstant: Template = {
  name: "square-constant",
  difficulty: 2,
  form: "number",
  suits: ["timed"],
  make(random) {
    const half = random.signed(3, 12);
    return {
      stem: `What number $c$ completes the square?\n${inline`x^2 + ${2 * half}x + c`}`,
      answer: half * half,
      hints: [
        `In a perfect square, $${2 * half}x$ comes from two equal parts. What is each part?`,
        `Take half of $${2 * half}$, then square it.`,
      ],
      steps: [
        step("Take half of the number in front of $x$.", `${2 * half}÷2=${half}`),
        step(
          `Square it. That makes the trinomial equal to ${inline`(x + ${half})^2`}.`,
          `c=${bracketed(half)}^2=${half * half}`,
        ),
      ],
    };
  },
};

const completeSquare: Template = {
  name: "complete-square",
  difficulty: 2,
  form: "roots",
  suits: ["chapterTest"],
  mistakes: ["complete-square-one-side", "negative-root-lost"],
  make(random) {
    const half = random.signed(1, 6);
    const radicand = random.pick([2, 3, 5, 6, 7, 10, 11, 13, 14, 15]);
    return {
      ...task(
        "Solve by completing the square. Enter both exact solutions, using ± or a comma.",
        "Solve by completing the square",
        math`x^2 + ${2 * half}x = ${radicand - half * half}`,
      ),
      answer: `${-half}±sqrt(${radicand})`,
      hints: [
        `What number would turn ${inline`x^2 + ${2 * half}x`} into a perfect square?`,
        `Half of $${2 * half}$ is $${half}$. Add $${bracketed(half)}^2$ to both sides.`,
      ],
    };
  },
};

const spotLostRoot: Template = {
  name: "spot-lost-root",
  difficulty: 3,
  form: "choice",
  mistakes: ["negative-root-lost", "move-term-keep-sign"],
  make(random) {
    const [h, distance] = [random.signed(1, 9), random.int(3, 9)];
    const a = random.pick([2, 3]);
    const binomial = polynomial([1, -h]);
    return {
      ...spotTheError(random, {
        goal: `solve $${a}(${binomial})^2=${a * distance * distance}$`,
        slips: {
          multiplied: `The square is multiplied by $${a}$, so divide both sides by $${a}$. The right side was multiplied instead.`,
          lostRoot: `Both $${distance}$ and $${-distance}$ have the square $${distance * distance}$. Leaving out $${-distance}$ loses a solution.`,
          sign: `The last move went the wrong way. ${undoAdding(-h)} instead.`,
        },
        work(slip) {
          const root = slip === "multiplied" ? a * distance : distance;
          const values = slip === "lostRoot" ? [root] : [root, -root];
          return [
            `(${binomial})^2=${root * root}`,
            values.map((value) => `${binomial}=${value}`).join(" or "),
            values.map((value) => `x=${value + (slip === "sign" ? -h : h)}`).join(" or "),
          ];
        },
      }),
      hints: [
        `Each line has to keep every solution. Start with how to undo multiplying by $${a}$.`,
        `Divide $${a * distance * distance}$ by $${a}$, and list every number with that square. Then compare.`,
      ],
    };
  },
};

export const squareTemplates = [
  squareRoots,
  squaredBinomial,
  squareConstant,
  completeSquare,
  spotLostRoot,
];
