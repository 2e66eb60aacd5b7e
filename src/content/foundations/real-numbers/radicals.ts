import { fraction, math } from "../../authoring/math";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const IN_SIMPLEST_FORM = "Write this in simplest radical form.";
const SQUARE_FREE = [2, 3, 5, 6, 7, 10, 11, 13, 14, 15];
const SMALL_SQUARE_FREE = [2, 3, 5, 6, 7];

const simplifyRadical: Template = {
  name: "simplify-radical",
  difficulty: 2,
  form: "simplest-radical",
  suits: ["placement", "chapterTest"],
  mistakes: ["square-factor-not-rooted", "root-factors-swapped"],
  make(random) {
    const inside = random.pick([...SMALL_SQUARE_FREE, ...SQUARE_FREE]);
    const root = random.int(2, Math.floor(Math.sqrt(200 / inside)));
    const outside = random.coin() ? 1 : random.int(2, 5);
    const radicand = root ** 2 * inside;
    return {
      ...task(IN_SIMPLEST_FORM, "Simplify", math`${outside}sqrt(${radicand})`),
      answer: math`${outside * root}sqrt(${inside})`,
      hints: [
        `What is the largest perfect square that divides $${radicand}$?`,
        `Write $${radicand}$ as $${root ** 2}*${inside}$. The root of $${root ** 2}$ comes out in front.`,
      ],
    };
  },
};

const likeRadicals: Template = {
  name: "like-radicals",
  difficulty: 2,
  form: "simplest-radical",
  suits: ["timed"],
  mistakes: ["add-radicands"],
  make(random) {
    const radical = `sqrt(${random.pick(SQUARE_FREE)})`;
    const a = random.int(2, 9);
    const b = random.intExcept(-9, 9, 0, -a, 1 - a);
    return {
      ...task(IN_SIMPLEST_FORM, "Simplify", math`${a}${radical} + ${b}${radical}`),
      answer: math`${a + b}${radical}`,
      hints: [
        `Both terms count the same thing, $${radical}$. Treat it like a variable.`,
        `Add the numbers in front, $${a}$ and $${b}$. The number under the root does not change.`,
      ],
    };
  },
};

const addRadicals: Template = {
  name: "add-radicals",
  difficulty: 3,
  form: "simplest-radical",
  suits: ["placement", "chapterTest"],
  mistakes: ["add-radicands", "square-factor-not-rooted"],
  make(random) {
    const inside = random.pick(SMALL_SQUARE_FREE);
    const a = random.int(2, 5);
    const b = random.intExcept(1, 4, a);
    const times = random.intExcept(-3, 4, 0, -a / b);
    const [first, second] = [a ** 2 * inside, b ** 2 * inside];
    return {
      ...task(IN_SIMPLEST_FORM, "Simplify", math`sqrt(${first}) + ${times}sqrt(${second})`),
      answer: math`${a + times * b}sqrt(${inside})`,
      hints: [
        `$sqrt(${first})$ and $sqrt(${second})$ can’t be combined until the same number is under both roots.`,
        `Simplify first, starting from $${first}=${a ** 2}*${inside}$.`,
      ],
    };
  },
};

const multiplyRadicals: Template = {
  name: "multiply-radicals",
  difficulty: 3,
  form: "simplest-radical",
  suits: ["placement", "chapterTest"],
  mistakes: ["square-factor-not-rooted"],
  make(random) {
    const shared = random.pick([2, 3, 5]);
    const p = random.pick([2, 3, 5, 7].filter((prime) => prime !== shared));
    const q = random.intExcept(1, 3, shared, p);
    const a = random.int(1, 5);
    const b = random.int(1, 4);
    return {
      ...task(
        IN_SIMPLEST_FORM,
        "Simplify",
        math`${a}sqrt(${shared * p}) * ${b}sqrt(${shared * q})`,
      ),
      answer: math`${a * b * shared}sqrt(${p * q})`,
      hints: [
        `Multiply $${shared * p}$ and $${shared * q}$ under one root. Numbers outside the roots stay outside.`,
        `Under the root you get $${shared ** 2 * p * q}$, which the perfect square $${shared ** 2}$ divides.`,
      ],
    };
  },
};

const rationalize: Template = {
  name: "rationalize",
  difficulty: 3,
  form: "simplest-radical",
  suits: ["chapterTest"],
  make(random) {
    const inside = random.pick(SQUARE_FREE);
    const top = random.coin() ? inside * random.int(2, 6) : random.intExcept(1, 12, inside);
    const { n, d } = fraction(top, inside);
    const numerator = math`${Number(n)}sqrt(${inside})`;
    return {
      ...task(
        "Rationalize the denominator. Answer in simplest radical form.",
        "Simplify",
        `${top}/sqrt(${inside})`,
      ),
      answer: d === 1n ? numerator : math`${numerator}/${Number(d)}`,
      hints: [
        `What can you multiply $sqrt(${inside})$ by to get a whole number?`,
        `Multiply the top and the bottom by $sqrt(${inside})$. The bottom becomes $${inside}$.`,
      ],
    };
  },
};

export const radicalTemplates = [
  simplifyRadical,
  likeRadicals,
  addRadicals,
  multiplyRadicals,
  rationalize,
];
