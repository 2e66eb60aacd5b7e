import { REVERSED } from "../../../domain/algebra/sets/links";
import { spotTheError } from "../../authoring/choices";
import { lessSymbol } from "../../authoring/inequalities";
import { math } from "../../authoring/math";
import { compoundTask, task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { between, outside } from "./bounds";

const absoluteEquation: Template = {
  name: "absolute-equation",
  difficulty: 3,
  form: "roots",
  suits: ["chapterTest"],
  mistakes: ["absolute-value-one-case"],
  make(random) {
    const a = random.int(1, 3);
    const center = random.signed(1, 6);
    const reach = random.int(1, 7) * (random.int(1, 6) === 1 ? -1 : 1);
    const extra = random.int(-8, 8);
    const inside = math`${a}x - ${a * center}`;
    return {
      ...task(
        "Solve for $x$. Enter all the solutions with a comma between them, or **None**.",
        "Solve",
        math`|${inside}| + ${extra} = ${a * reach + extra}`,
      ),
      answer: reach < 0 ? "no solution" : `${center - reach}, ${center + reach}`,
      hints: [
        `$|${inside}|$ is a distance. It has to be alone on its side before you split it into cases.`,
        `Start from $|${inside}|=${a * reach}$. Which numbers, if any, are that far from $0$?`,
      ],
    };
  },
};

const absoluteInequality: Template = {
  name: "absolute-inequality",
  difficulty: 3,
  form: "inequality",
  suits: ["chapterTest"],
  mistakes: ["and-or-swapped", "absolute-value-one-case"],
  make(random) {
    const a = random.int(1, 3);
    const center = random.signed(1, 6);
    const reach = random.int(2, 7);
    const less = lessSymbol(random);
    const more = REVERSED[less];
    const bounds = { low: center - reach, high: center + reach, lowSymbol: less, highSymbol: less };
    const inside = math`${a}x - ${a * center}`;
    const limit = a * reach;
    const [symbol, answer, split] = random.pick([
      [less, between(bounds), `${-limit}${less}${inside}${less}${limit}`],
      [more, outside(bounds), `${inside}${less}${-limit} or ${inside}${more}${limit}`],
    ] as const);
    return {
      ...compoundTask(`|${inside}|${symbol}${limit}`),
      answer,
      hints: [
        `Does $${inside}$ have to stay near $0$ or far from it?`,
        `Rewrite it without the bars: $${split}$.`,
      ],
    };
  },
};

const spotAndOrError: Template = {
  name: "spot-and-or-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["and-or-swapped", "move-term-keep-sign"],
  make(random) {
    const center = random.int(1, 7);
    const reach = random.int(2, 8);
    const extra = random.int(1, 6);
    const [symbol, joiner, mixedUp, meaning] = random.pick([
      ["<", "and", "or", "“Less than” means near $0$. Both parts must hold"],
      [">", "or", "and", "“Greater than” means far from $0$. No number is far on both sides"],
    ] as const);
    const inside = `x-${center}`;
    return {
      ...spotTheError(random, {
        goal: `solve $|${inside}|+${extra}${symbol}${reach + extra}$`,
        slips: {
          isolate: `To get the bars alone, subtract $${extra}$ from both sides. It was added on the right instead.`,
          joiner: `${meaning}, so the word is “${joiner},” not “${mixedUp}.”`,
          finish: `To undo subtracting $${center}$, add it. It was subtracted again instead.`,
        },
        work(slip) {
          const limit = slip === "isolate" ? reach + 2 * extra : reach;
          const word = slip === "joiner" ? mixedUp : joiner;
          const cases = (side: string, shift: number): string =>
            `${side}${REVERSED[symbol]}${shift - limit} ${word} ${side}${symbol}${shift + limit}`;
          return [
            `|${inside}|${symbol}${limit}`,
            cases(inside, 0),
            cases("x", slip === "finish" ? -center : center),
          ];
        },
      }),
      hints: [
        `Does $${inside}$ have to stay near $0$ or far from it? That decides between “and” and “or.”`,
        `Solve it yourself: subtract $${extra}$, split it into two cases, then add $${center}$. Where do you first differ?`,
      ],
    };
  },
};

export const absoluteValueTemplates = [absoluteEquation, absoluteInequality, spotAndOrError];
