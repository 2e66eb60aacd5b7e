import { REVERSED } from "../../../domain/algebra/sets/links";
import { spotTheError } from "../../authoring/choices";
import { anySymbol, isLess, isStrict, scaledSymbol } from "../../authoring/inequalities";
import { fraction, inline, math } from "../../authoring/math";
import { step, undoAdding, workedSteps } from "../../authoring/steps";
import { inequalityTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const oneStep: Template = {
  name: "one-step",
  difficulty: 1,
  form: "inequality",
  suits: ["timed"],
  mistakes: ["needless-flip", "boundary-changed"],
  make(random) {
    const symbol = anySymbol(random);
    const a = random.int(2, 9);
    const b = random.signed(2, 9);
    const [left, right, boundary, move] = random.pick([
      [`x+${a}`, b + a, b, undoAdding(a)],
      [`x-${a}`, b - a, b, undoAdding(-a)],
      [`${a}x`, a * b, b, `Divide both sides by $${a}$`],
      [`x/${a}`, b, a * b, `Multiply both sides by $${a}$`],
    ] as const);
    return {
      ...inequalityTask(`${left}${symbol}${right}`),
      answer: `x${symbol}${boundary}`,
      hints: [`How would you solve $${left}=${right}$?`, `${move}. That does not flip the symbol.`],
    };
  },
};

const divideByNegative: Template = {
  name: "divide-by-negative",
  difficulty: 2,
  form: "inequality",
  suits: ["timed", "chapterTest"],
  mistakes: ["no-flip-on-negative"],
  make(random) {
    const symbol = anySymbol(random);
    const a = -random.int(2, 8);
    const b = random.int(1, 3) === 1 ? 0 : random.signed(1, 12);
    const boundary = random.signed(1, 9);
    return {
      ...inequalityTask(math`${a}x + ${b} ${symbol} ${a * boundary + b}`),
      answer: `x${REVERSED[symbol]}${boundary}`,
      hints: [
        `The coefficient $${a}$ is negative. What does dividing by it do to the symbol?`,
        `${b === 0 ? "Divide" : `${undoAdding(b)}. Then divide`} both sides by $${a}$ and flip the symbol.`,
      ],
    };
  },
};

const variableOnRight: Template = {
  name: "variable-on-right",
  difficulty: 2,
  form: "inequality",
  mistakes: ["swap-sides-keep-symbol", "needless-flip"],
  make(random) {
    const symbol = anySymbol(random);
    const a = random.int(2, 8);
    const b = random.signed(1, 12);
    const boundary = random.signed(1, 9);
    return {
      ...inequalityTask(math`${a * boundary + b} ${symbol} ${a}x + ${b}`),
      answer: `x${REVERSED[symbol]}${boundary}`,
      hints: [
        `You can leave $${a}x$ on the right. If you swap the sides, turn the symbol around too.`,
        `${undoAdding(b)}. Then divide by $${a}$.`,
      ],
    };
  },
};

const bothSides: Template = {
  name: "both-sides",
  difficulty: 3,
  form: "inequality",
  suits: ["chapterTest"],
  mistakes: ["no-flip-on-negative", "swap-sides-keep-symbol", "move-term-keep-sign"],
  make(random) {
    const symbol = anySymbol(random);
    const a = random.signed(2, 5);
    const b = random.signed(1, 5);
    const c = random.intExcept(1, 7, a);
    const boundary = random.signed(1, 6);
    const expanded = math`${a}x + ${a * b}`;
    const left = random.pick([expanded, math`${a}(x + ${b})`]);
    return {
      ...inequalityTask(math`${left} ${symbol} ${c}x + ${(a - c) * boundary + a * b}`),
      answer: `x${scaledSymbol(symbol, a - c)}${boundary}`,
      hints: [
        `Gather the $x$ terms of $${left}$ and ${inline`${c}x`} on one side. Watch the sign of what you get.`,
        `${left === expanded ? "" : `Distribute the $${a}$. `}${undoAdding(math`${Math.min(a, c)}x`)}.`,
      ],
    };
  },
};

const extremeInteger: Template = {
  name: "extreme-integer",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["boundary-changed", "no-flip-on-negative"],
  make(random) {
    const solved = anySymbol(random);
    const size = random.int(2, 6);
    const a = size * random.sign();
    const b = random.signed(1, 12);
    const answer = random.int(-7, 8);
    // The boundary lies beyond the answer by this many parts of `size`, a whole step at the most.
    const beyond = isStrict(solved) ? random.int(1, size) : random.int(0, size - 1);
    const boundary = fraction(isLess(solved) ? beyond : -beyond, size).add(answer);
    const inequality = math`${a}x + ${b} ${scaledSymbol(solved, a)} ${boundary.mul(a).add(b)}`;
    const [extreme, next] = isLess(solved) ? ["greatest", answer + 1] : ["least", answer - 1];
    return {
      stem: `What is the **${extreme} integer** that makes this true?\n$${inequality}$`,
      answer,
      hints: [
        `Solve $${inequality}$ first. Then picture its solutions on a number line.`,
        `${undoAdding(b)}, then divide by $${a}$. Test the integers closest to the result.`,
      ],
      steps: [
        ...workedSteps(`Solve: ${inequality}`),
        step(`$${answer}$ fits and $${next}$ does not, so the ${extreme} integer is:`, answer),
      ],
    };
  },
};

const spotFlipError: Template = {
  name: "spot-flip-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["no-flip-on-negative", "needless-flip"],
  make(random) {
    const symbol = anySymbol(random);
    const a = random.int(2, 5);
    const gap = random.int(2, 5);
    const b = random.int(1, 12);
    const boundary = random.signed(2, 7);
    const d = b - gap * boundary;
    return {
      ...spotTheError(random, {
        goal: `solve ${inline`${a}x + ${b} ${symbol} ${a + gap}x + ${d}`}`,
        slips: {
          sign: `$${a}x-${a + gap}x$ is $-${gap}x$. The minus sign was lost.`,
          needless: `The symbol was flipped after subtracting $${b}$, but subtracting never flips it.`,
          missed: `Both sides were divided by $-${gap}$, which is negative, so the symbol has to flip.`,
        },
        work(slip) {
          const count = slip === "sign" ? gap : -gap;
          const second = slip === "needless" ? REVERSED[symbol] : symbol;
          const third = slip === "missed" ? second : scaledSymbol(second, count);
          return [
            `${count}x+${b}${symbol}${d}`,
            `${count}x${second}${d - b}`,
            `x${third}${(d - b) / count}`,
          ];
        },
      }),
      hints: [
        `Follow the $${symbol}$ symbol from line to line. When should it flip, and when should it not?`,
        `Solve it yourself: subtract $${a + gap}x$, then subtract $${b}$. Where do you first differ?`,
      ],
    };
  },
};

export const solvingTemplates = [
  oneStep,
  divideByNegative,
  variableOnRight,
  bothSides,
  extremeInteger,
  spotFlipError,
];
