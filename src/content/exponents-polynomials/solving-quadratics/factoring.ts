import { fraction, math, polynomial, written } from "../../authoring/math";
import { step, undoAdding, workedSteps } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import {
  describeFactorPair,
  formatFactors,
  formatMonomial,
  multiplyBinomials,
  pickIntegerPair,
  pickPrimitiveBinomial,
} from "../polynomials";
import { buildRootsTask } from "./roots-task";

const zeroProduct: Template = {
  name: "zero-product",
  difficulty: 1,
  form: "roots",
  suits: ["timed"],
  mistakes: ["root-sign-copied"],
  make(random) {
    const [p, q] = pickIntegerPair(random, 12);
    return {
      ...buildRootsTask("factoring", `${formatFactors([1, -p], [1, -q])}=0`),
      answer: `${p}, ${q}`,
      hints: [
        `A product is $0$ only if a factor is $0$. What value of $x$ makes $${polynomial([1, -p])}$ zero?`,
        `Solve $${polynomial([1, -p])}=0$, and then solve $${polynomial([1, -q])}=0$.`,
      ],
    };
  },
};

const byFactoring: Template = {
  name: "by-factoring",
  difficulty: 2,
  form: "roots",
  suits: ["placement", "chapterTest"],
  mistakes: ["root-sign-copied", "factor-signs-swapped"],
  make(random) {
    const [p, q] = pickIntegerPair(random, 9);
    const trinomial = multiplyBinomials([1, -p], [1, -q]);
    return {
      ...buildRootsTask("factoring", `${polynomial(trinomial)}=0`),
      answer: `${p}, ${q}`,
      hints: [
        `One side is already $0$. Can you write $${polynomial(trinomial)}$ as a product?`,
        `${describeFactorPair(trinomial)} Then set each factor equal to $0$.`,
      ],
    };
  },
};

const commonFactor: Template = {
  name: "common-factor",
  difficulty: 2,
  form: "roots",
  mistakes: ["divide-by-variable"],
  make(random) {
    const [a, root] = [random.int(1, 5), random.signed(2, 9)];
    const linearTerm = formatMonomial(a * root, 1);
    return {
      ...buildRootsTask("factoring", `${formatMonomial(a, 2)}=${linearTerm}`),
      answer: `0, ${root}`,
      hints: [
        `Dividing by $x$ could lose a solution. How else can you clear $${linearTerm}$ from the right side?`,
        `${undoAdding(linearTerm)}. Then take out the common factor.`,
      ],
    };
  },
};

const rearrangeFirst: Template = {
  name: "rearrange-first",
  difficulty: 3,
  form: "roots",
  mistakes: ["zero-product-without-zero"],
  make(random) {
    const [p, q] = pickIntegerPair(random, 6);
    // m + n = p + q, so (x − m)(x − n) and (x − p)(x − q) differ by a nonzero constant.
    const m = random.intExcept(-4, 4, 0, p, q, p + q, (p + q) / 2);
    const n = p + q - m;
    const [product, constant] = [formatFactors([1, -m], [1, -n]), m * n - p * q];
    return {
      ...buildRootsTask("factoring", `${product}=${constant}`),
      answer: `${p}, ${q}`,
      hints: [
        `The right side is $${constant}$, not $0$, so you can’t split up the factors yet.`,
        `Multiply out $${product}$. ${undoAdding(constant)}, and factor again.`,
      ],
    };
  },
};

const fractionRoot: Template = {
  name: "fraction-root",
  difficulty: 3,
  form: "roots",
  suits: ["chapterTest"],
  mistakes: ["root-sign-copied"],
  make(random) {
    const [a, b] = pickPrimitiveBinomial(random, random.int(2, 4), 5);
    const root = random.signed(1, 4);
    const trinomial = multiplyBinomials([a, b], [1, -root]);
    return {
      ...buildRootsTask("factoring", `${polynomial(trinomial)}=0`),
      answer: `${written(fraction(-b, a))}, ${root}`,
      hints: [
        `This one factors. With $${a}$ in front of $x^2$, a solution may be a fraction.`,
        `${describeFactorPair(trinomial)} Use them to split the middle term, then group.`,
      ],
    };
  },
};

const RECTANGLES = [
  { name: "garden", unit: "feet" },
  { name: "rug", unit: "feet" },
  { name: "photo", unit: "inches" },
  { name: "pool", unit: "meters" },
  { name: "sticker", unit: "centimeters" },
  { name: "dog park", unit: "yards" },
];

const areaStory: Template = {
  name: "area-story",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const { name, unit } = random.pick(RECTANGLES);
    const width = random.int(4, 10);
    const difference = random.intExcept(2, 6, width);
    const length = width + difference;
    const equation = math`x(x + ${difference}) = ${width * length}`;
    const asksWidth = random.coin();
    return {
      stem: `A rectangular ${name} is ${difference} ${unit} longer than it is wide. Its area is ${width * length} square ${unit}. How many ${unit} **${asksWidth ? "wide" : "long"}** is it? Enter a number.`,
      answer: asksWidth ? width : length,
      hints: [
        `Call the width $x$. Then the length is $x+${difference}$. How do they make the area?`,
        `Solve $${equation}$. Multiply out, get $0$ on one side, and factor.`,
      ],
      steps: [
        step("Let $x$ be the width. Width times length is the area.", equation),
        ...workedSteps(`Solve by factoring: ${equation}`),
        step("A width can’t be negative, so keep the positive solution.", `x=${width}`),
        ...(asksWidth
          ? []
          : [
              step(`The length is ${difference} ${unit} more.`, `${width}+${difference}=${length}`),
            ]),
      ],
    };
  },
};

export const factoringTemplates = [
  zeroProduct,
  byFactoring,
  commonFactor,
  rearrangeFirst,
  fractionRoot,
  areaStory,
];
