import { shuffledChoices } from "../../authoring/choices";
import { fraction, math } from "../../authoring/math";
import { properFraction } from "../../authoring/numbers";
import { step, workedSteps } from "../../authoring/steps";
import { valueTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const POINT_NAMES = "ABCD";

const perfectRoot: Template = {
  name: "perfect-root",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["root-as-half"],
  make(random) {
    const isWhole = random.int(1, 4) > 1;
    const root = isWhole ? fraction(random.int(3, 13), 1) : properFraction(random, 12);
    const outside = isWhole && random.coin() ? random.int(2, 5) : random.pick([1, 1, -1]);
    const square = root.mul(root);
    return {
      ...valueTask(math`${outside}sqrt(${square})`),
      answer: root.mul(outside),
      hints: isWhole
        ? [
            `What number times itself makes $${square.n}$?`,
            `$${root.n - 1n}*${root.n - 1n}$ is too small, so try a larger number. Take the root before you do anything else.`,
          ]
        : [
            `Are $${square.n}$ and $${square.d}$ both perfect squares?`,
            `Find the root of $${square.n}$ for the top and the root of $${square.d}$ for the bottom.`,
          ],
    };
  },
};

const squareSide: Template = {
  name: "square-side",
  difficulty: 1,
  form: "number",
  mistakes: ["root-as-half"],
  make(random) {
    const [thing, unit, shortest, longest] = random.pick([
      ["rug", "feet", 3, 12],
      ["garden", "meters", 3, 15],
      ["floor tile", "inches", 6, 13],
      ["patio", "feet", 8, 16],
      ["photo", "centimeters", 8, 15],
      ["dance floor", "yards", 5, 12],
    ] as const);
    const side = random.intExcept(shortest, longest, 4);
    const root = `sqrt(${side ** 2})`;
    const problem = `Simplify: ${root}`;
    return {
      stem: `A square ${thing} has an area of ${side ** 2} square ${unit}. How many ${unit} long is each side? Enter a number.`,
      problem,
      answer: side,
      hints: [
        `The side times itself makes the area, $${side ** 2}$.`,
        `Take the square root of $${side ** 2}$. That is not the same as dividing by $2$ or by $4$.`,
      ],
      steps: [step("The side of a square is the root of its area.", root), ...workedSteps(problem)],
    };
  },
};

const locateRoot: Template = {
  name: "locate-root",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  make(random) {
    const below = random.int(3, 11);
    // Clear of both ticks, so that the point is plainly between them.
    const radicand = random.int(Math.ceil((below + 0.2) ** 2), Math.floor((below + 0.8) ** 2));
    const place = random.int(0, POINT_NAMES.length - 1);
    const min = below - place;
    const tenths = Math.round(Math.sqrt(radicand) * 10) % 10;
    const points = [...POINT_NAMES].map((label, index) => ({
      label,
      at: ((min + index) * 10 + (index === place ? tenths : random.int(3, 7))) / 10,
    }));
    const answer = `Point ${POINT_NAMES.charAt(place)}`;
    return {
      stem: `Which point is closest to $sqrt(${radicand})$?`,
      figure: { kind: "number-line", axis: { min, max: min + points.length }, points },
      choices: points.map(({ label }) => `Point ${label}`),
      answer,
      hints: [
        `Which perfect squares are just below and just above $${radicand}$?`,
        `$${radicand}$ is between $${below ** 2}$ and $${(below + 1) ** 2}$. Take the root of each.`,
      ],
      steps: [
        step(
          "Find the perfect squares on each side.",
          `${below ** 2}<${radicand}<${(below + 1) ** 2}`,
        ),
        step("Take the square root of all three.", `${below}<sqrt(${radicand})<${below + 1}`),
        `${answer} is the one between $${below}$ and $${below + 1}$.`,
      ],
    };
  },
};

const rootOfSum: Template = {
  name: "root-of-sum",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["root-of-sum-split"],
  make(random) {
    const root = random.int(4, 12);
    const square = random.intExcept(2, 12, root) ** 2;
    const other = random.int(2, 10);
    const sign = random.sign();
    const inside = math`${square} + ${root ** 2 - square}`;
    return {
      ...valueTask(math`sqrt(${inside}) + ${sign}sqrt(${other ** 2})`),
      answer: root + sign * other,
      hints: [
        `A root sign groups like parentheses, so $${inside}$ comes first.`,
        `$${inside}=${root ** 2}$. Now take each of the two roots on its own.`,
      ],
    };
  },
};

const rationalOrNot: Template = {
  name: "rational-or-not",
  difficulty: 2,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const prime = random.pick([2, 3, 5, 7]);
    const b = random.int(2, 4);
    // Each value that is left out would make two of the choices equal.
    const a = random.intExcept(2, 9, b, b * (prime - 1), b / (prime - 1));
    const root = `sqrt(${prime})`;
    const rationals = random.shuffle([
      [`sqrt(${a ** 2})+sqrt(${b ** 2})`, `${a + b}`],
      [`${root}*sqrt(${prime * b ** 2})`, `${prime * b}`],
      [`${a}${root}*${root}`, `${a * prime}`],
      [`1/${prime}+sqrt(${a ** 2})`, `${a * prime + 1}/${prime}`],
    ] as const);
    const irrationals = random.shuffle([
      [`sqrt(${a ** 2})+${root}`, `${a}+${root}`],
      [`sqrt(${a ** 2})*${root}`, `${a}${root}`],
      [`${a}+sqrt(${prime * b ** 2})`, `${a}+${b}${root}`],
      [`${a}${root}+${root}`, `${a + 1}${root}`],
    ] as const);
    const wantsRational = random.coin();
    const [right, value] = random.pick([...(wantsRational ? rationals : irrationals)]);
    const others = (wantsRational ? irrationals : rationals).slice(1);
    const [wanted, unwanted] = wantsRational
      ? ["rational", "irrational"]
      : ["irrational", "rational"];
    return {
      stem: `Which one of these numbers is **${wanted}**?`,
      ...shuffledChoices(
        random,
        `$${right}$`,
        others.map(([shown]) => `$${shown}$`),
      ),
      hints: [
        `A root sign proves nothing: $${root}$ is irrational, but $sqrt(${a ** 2})$ is just $${a}$.`,
        `Simplify each choice, using $${root}*${root}=${prime}$ where you can. See whether a root is left.`,
      ],
      steps: [
        `$${prime}$ is not a perfect square, so a choice that still has $${root}$ after you simplify is irrational.`,
        [`These three are ${unwanted}.`, ...others.map((sides) => `$${sides.join("=")}$`)].join(
          "\n",
        ),
        step(`Only $${right}$ is ${wanted}.`, `${right}=${value}`),
      ],
    };
  },
};

export const rootTemplates = [perfectRoot, squareSide, locateRoot, rootOfSum, rationalOrNot];
