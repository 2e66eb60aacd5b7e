import { REVERSED } from "../../../domain/algebra/sets/links";
import { inline, math } from "../../authoring/math";
import { undoAdding } from "../../authoring/steps";
import { compoundTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { between, drawBounds, outside } from "./bounds";

const threeParts: Template = {
  name: "three-parts",
  difficulty: 2,
  form: "inequality",
  suits: ["placement", "chapterTest"],
  mistakes: ["change-one-side-only", "boundary-changed"],
  make(random) {
    const bounds = drawBounds(random);
    const { low, high, lowSymbol, highSymbol } = bounds;
    const a = random.int(2, 5);
    const b = random.signed(1, 9);
    return {
      ...compoundTask(math`${a * low + b} ${lowSymbol} ${a}x + ${b} ${highSymbol} ${a * high + b}`),
      answer: between(bounds),
      hints: [
        `Whatever you do to ${inline`${a}x + ${b}`}, do to both outer numbers too.`,
        `${undoAdding(b, "all three parts")}. Then divide all three by $${a}$.`,
      ],
    };
  },
};

const eitherOr: Template = {
  name: "either-or",
  difficulty: 2,
  form: "inequality",
  suits: ["chapterTest"],
  mistakes: ["and-or-swapped"],
  make(random) {
    const bounds = drawBounds(random);
    const a = random.int(1, 4);
    const b = random.signed(1, 9);
    const c = random.int(2, 5);
    const d = random.int(-6, 6);
    const first = math`${a}x + ${b} ${bounds.lowSymbol} ${a * bounds.low + b}`;
    const second = math`${c}x + ${d} ${REVERSED[bounds.highSymbol]} ${c * bounds.high + d}`;
    return {
      ...compoundTask(`${first} or ${second}`),
      answer: outside(bounds),
      hints: [
        `Solve $${first}$ and $${second}$ separately, and keep the “or” between them.`,
        `Start with the first one. ${undoAdding(b)}.`,
      ],
    };
  },
};

const negativeMiddle: Template = {
  name: "negative-middle",
  difficulty: 3,
  form: "inequality",
  suits: ["placement", "chapterTest"],
  mistakes: ["no-flip-on-negative", "drop-negative-coefficient"],
  make(random) {
    const bounds = drawBounds(random);
    const { low, high, lowSymbol, highSymbol } = bounds;
    const a = random.int(2, 5);
    const b = random.int(1, 9);
    return {
      ...compoundTask(math`${b - a * high} ${highSymbol} ${b} - ${a}x ${lowSymbol} ${b - a * low}`),
      answer: between(bounds),
      hints: [
        `The coefficient of $x$ is $${-a}$. What will dividing by it do to the two symbols?`,
        `${undoAdding(b, "all three parts")}. Then divide by $${-a}$ and flip both symbols.`,
      ],
    };
  },
};

export const solvingTemplates = [threeParts, eitherOr, negativeMiddle];
