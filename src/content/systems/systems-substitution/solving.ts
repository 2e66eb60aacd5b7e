import type { Markup } from "../../../domain/typeset/markup";
import {
  createLine,
  createStandardLine,
  formatLine,
  formatRule,
  formatStandardLine,
  type Line,
  type StandardLine,
} from "../../authoring/lines";
import { formatProduct, fraction, inline, math, sumOf } from "../../authoring/math";
import { formatPoint, pickPoint } from "../../authoring/plane";
import { predictSwappedPoint } from "../../authoring/predictions";
import { step, workedSteps } from "../../authoring/steps";
import { twoPeople } from "../../authoring/stories";
import { buildSystemTask, formatSystem, pickSystem, scaleLine } from "../../authoring/systems";
import type { Template } from "../../authoring/types";

/** A verb in the past tense and what it counts. */
const TALLIES = [
  ["scored", "points"],
  ["sold", "raffle tickets"],
  ["read", "pages"],
  ["collected", "cans"],
  ["swam", "laps"],
] as const;

function buildSubstitutionHint(line: Line, { a, b, c }: StandardLine): Markup {
  const yTerm = formatProduct(b, formatRule(line));
  return `Put it into the second equation, and solve $${sumOf([math`${a}x`, yTerm])}=${c}$.`;
}

const knownValue: Template = {
  name: "known-value",
  difficulty: 1,
  form: "pair",
  suits: ["timed"],
  make(random) {
    const [x, y] = pickPoint(random, 7);
    const coefficient = random.int(2, 5);
    const [known, value, unknown, line] = random.pick([
      ["x", x, "y", createStandardLine([x, y], coefficient, 1)],
      ["y", y, "x", createStandardLine([x, y], 1, coefficient)],
    ] as const);
    return {
      ...buildSystemTask("substitution", `${known}=${value}, ${formatStandardLine(line)}`),
      answer: formatPoint([x, y]),
      hints: [
        `You already know that $${known}$ is $${value}$. Use that in the second equation.`,
        `$${coefficient}${known}$ becomes $${coefficient}(${value})$. Work that out, then solve for $${unknown}$.`,
      ],
    };
  },
};

const isolated: Template = {
  name: "isolated",
  difficulty: 2,
  form: "pair",
  suits: ["placement", "chapterTest"],
  mistakes: ["substitute-without-brackets"],
  make(random) {
    const [x, y] = pickPoint(random);
    const slope = random.intExcept(-3, 4, 0, y / x);
    const b = random.signed(1, 3);
    const first = createLine([x, y], slope);
    const second = createStandardLine([x, y], random.intExcept(1, 5, -b * slope), b);
    return {
      ...buildSystemTask("substitution", `${formatLine(first)}, ${formatStandardLine(second)}`),
      answer: formatPoint([x, y]),
      hints: [
        `The first equation says that $${formatRule(first)}$ can take the place of $y$.`,
        buildSubstitutionHint(first, second),
      ],
    };
  },
};

const bothIsolated: Template = {
  name: "both-isolated",
  difficulty: 2,
  form: "pair",
  make(random) {
    const solution = pickPoint(random);
    const slope = random.signed(1, 4);
    const first = createLine(solution, slope);
    const second = createLine(solution, random.intExcept(-4, 4, 0, slope));
    return {
      ...buildSystemTask("substitution", `${formatLine(first)}, ${formatLine(second)}`),
      answer: formatPoint(solution),
      hints: [
        `$${formatRule(first)}$ and $${formatRule(second)}$ both equal $y$, so they equal each other.`,
        `Solve $${formatRule(first)}=${formatRule(second)}$. Then use either equation to find $y$.`,
      ],
    };
  },
};

const isolateFirst: Template = {
  name: "isolate-first",
  difficulty: 3,
  form: "pair",
  suits: ["placement", "chapterTest"],
  mistakes: ["substitute-without-brackets"],
  make(random) {
    const solution = pickPoint(random);
    const isolatesX = random.coin();
    const system = pickSystem(random, solution, () => [
      isolatesX ? 1 : random.int(2, 4),
      isolatesX ? random.signed(2, 4) : 1,
      random.int(2, 5),
      random.signed(2, 5),
    ]);
    const { a, b, c } = system[0];
    const isolatedForm = isolatesX ? inline`x = ${-b}y + ${c}` : inline`y = ${-a}x + ${c}`;
    return {
      ...buildSystemTask("substitution", formatSystem(system)),
      answer: formatPoint(solution),
      hints: [
        `One letter in $${formatStandardLine(system[0])}$ has no number in front. Get that letter alone.`,
        `The first equation becomes ${isolatedForm}. Put that into the second, in parentheses.`,
      ],
    };
  },
};

const specialCases: Template = {
  name: "special-cases",
  difficulty: 3,
  form: "pair",
  make(random) {
    const slope = random.signed(1, 4);
    const intercept = random.signed(1, 6);
    const first = { slope: fraction(slope, 1), intercept };
    const sameLine = scaleLine(
      { a: -slope, b: 1, c: intercept },
      -Math.sign(slope) * random.int(2, 3),
    );
    const isSameLine = random.coin();
    const second = isSameLine
      ? sameLine
      : { ...sameLine, c: random.pick([-sameLine.c, intercept]) };
    return {
      ...buildSystemTask("substitution", `${formatLine(first)}, ${formatStandardLine(second)}`),
      answer: isSameLine ? "infinitely many solutions" : "no solution",
      hints: [
        `$${formatRule(first)}$ can take the place of $y$. If the letters all cancel, is what’s left true or false?`,
        buildSubstitutionHint(first, second),
      ],
    };
  },
};

const totalStory: Template = {
  name: "total-story",
  difficulty: 3,
  form: "pair",
  mistakes: ["coordinates-swapped"],
  make(random) {
    const [first, second] = twoPeople(random);
    const [verb, items] = random.pick(TALLIES);
    const x = random.int(5, 14);
    const factor = random.int(2, 3);
    const offset = random.signed(2, 4);
    const y = factor * x + offset;
    const comparison = math`y = ${factor}x + ${offset}`;
    const system = `${comparison}, x+y=${x + y}`;
    return {
      stem: `${first} ${verb} $x$ ${items} and ${second} ${verb} $y$. Together they ${verb} ${x + y}. ${second}’s number is ${Math.abs(offset)} ${offset > 0 ? "more" : "less"} than ${factor} times ${first}’s.\nFind both numbers. Write them as $(x, y)$.`,
      answer: formatPoint([x, y]),
      predictedAnswers: predictSwappedPoint([x, y]),
      hints: [
        `Write one equation for the total of ${x + y}, and another that compares ${second} with ${first}.`,
        `The comparison is $${comparison}$. Substitute it into $x+y=${x + y}$.`,
      ],
      steps: [
        step("Write an equation for the comparison and one for the total.", system),
        ...workedSteps(`Solve by substitution: ${system}`),
      ],
    };
  },
};

export const solvingTemplates = [
  knownValue,
  isolated,
  bothIsolated,
  isolateFirst,
  specialCases,
  totalStory,
];
