import type { Point } from "../../../domain/models/figure";
import { shuffledChoices, spotTheError } from "../../authoring/choices";
import {
  buildLinePlot,
  createLine,
  formatLine,
  formatStandardLine,
  type StandardLine,
} from "../../authoring/lines";
import { formatProduct, fraction, inline, math, sumOf } from "../../authoring/math";
import {
  buildPlane,
  describeHorizontalMove,
  describeVerticalMove,
  formatPoint,
  pickPoint,
} from "../../authoring/plane";
import { formatAsChoices, predictSwappedPoint } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import { formatSystem, pickSystem, scaleLine } from "../../authoring/systems";
import type { Template } from "../../authoring/types";

const SOLUTION_COUNTS = [
  {
    choice: "Exactly one",
    sharesSlope: false,
    reason: "The slopes are different, so the lines cross once.",
  },
  {
    choice: "None",
    sharesSlope: true,
    reason: "The slopes match but the intercepts don’t, so the lines are parallel.",
  },
  {
    choice: "Infinitely many",
    sharesSlope: true,
    reason: "The slopes match and so do the intercepts. It is the same line twice.",
  },
] as const;

/** A point with integer coordinates that is on `line` whenever the given point is. */
function moveAlongLine([x, y]: Point, line: StandardLine): Point {
  return [x + line.b, y - line.a];
}

const testPair: Template = {
  name: "test-pair",
  difficulty: 1,
  form: "choice",
  suits: ["chapterTest"],
  mistakes: ["coordinates-swapped"],
  make(random) {
    const solution = pickPoint(random);
    const [x, y] = solution;
    const system = pickSystem(random, solution, () => [
      1,
      random.signed(1, 2),
      random.int(2, 3),
      random.sign(),
    ]);
    const formatChoice = (point: Point): string => `$${formatPoint(point)}$`;
    const distractors: Point[] = [
      ...system.map((line) => moveAlongLine(solution, line)),
      [y, x],
      [-x, -y],
    ];
    return {
      stem: `Which pair is the solution of this system?\n$${formatSystem(system)}$`,
      ...shuffledChoices(random, formatChoice(solution), distractors.map(formatChoice)),
      predictedAnswers: formatAsChoices(predictSwappedPoint(solution)),
      hints: [
        `Making $${formatStandardLine(system[0])}$ true is not enough. The pair has to work in both equations.`,
        `Put each pair into the first equation. Test the ones that pass in $${formatStandardLine(system[1])}$.`,
      ],
      steps: system.map(({ a, b, c }, index) =>
        step(
          `$${formatPoint(solution)}$ makes the ${index === 0 ? "first equation true" : "second equation true too"}.`,
          `${sumOf([formatProduct(a, x), formatProduct(b, y)])}=${c}`,
        ),
      ),
    };
  },
};

const readIntersection: Template = {
  name: "read-intersection",
  difficulty: 1,
  form: "pair",
  suits: ["timed", "chapterTest"],
  mistakes: ["coordinates-swapped"],
  make(random) {
    const [x, y] = pickPoint(random, 4);
    // Slopes of opposite sign cross at a wide angle, which keeps the intersection legible.
    const slopes = random.shuffle([1, -1]).map((sign) => sign * random.pick([0.5, 1, 2]));
    return {
      stem: "This is the graph of a system. What is its solution? Write it as $(x, y)$.",
      figure: buildPlane(slopes.map((slope) => buildLinePlot(createLine([x, y], slope)))),
      answer: formatPoint([x, y]),
      predictedAnswers: predictSwappedPoint([x, y]),
      hints: [
        `The solution is on both lines. Look ${y > 0 ? "above" : "below"} the $x$-axis, on the ${x > 0 ? "right" : "left"}.`,
        `The lines cross where $x$ is $${x}$. Read the $y$-value of that point.`,
      ],
      steps: [
        "The only point on both lines is the one where they cross.",
        step(
          `To reach it from the origin, go ${describeHorizontalMove(x)} and ${describeVerticalMove(y)}.`,
          formatPoint([x, y]),
        ),
      ],
    };
  },
};

const countSolutions: Template = {
  name: "count-solutions",
  difficulty: 2,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const { choice, sharesSlope, reason } = random.pick(SOLUTION_COUNTS);
    const slope = random.signed(2, 5);
    const intercept = random.signed(1, 7);
    const second = { slope: fraction(slope, 1), intercept };
    const first = {
      slope: sharesSlope ? second.slope : random.pick([second.slope.neg(), second.slope.add(1)]),
      intercept: choice === "None" ? random.intExcept(-7, 7, intercept) : intercept,
    };
    const factor = -Math.sign(slope) * random.int(1, 3);
    const standard = formatStandardLine(scaleLine({ a: -slope, b: 1, c: intercept }, factor));
    return {
      stem: `How many solutions does this system have?\n$${formatLine(first)}, ${standard}$`,
      choices: SOLUTION_COUNTS.map((count) => count.choice),
      answer: choice,
      hints: [
        `You don’t need to solve it. Is the second line as steep as $${formatLine(first)}$?`,
        `Get $y$ alone in $${standard}$. Compare the slopes, then the intercepts.`,
      ],
      steps: [
        step("Solve the second equation for $y$.", formatLine(second)),
        `Compare that with $${formatLine(first)}$. ${reason}`,
      ],
    };
  },
};

const spotSubstitutionError: Template = {
  name: "spot-substitution-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["substitute-without-brackets"],
  make(random) {
    const offset = random.signed(1, 6);
    const b = random.signed(2, 4);
    const a = Math.abs(b) + random.int(2, 5);
    const c = (a + b) * random.signed(1, 5) + b * offset;
    const rule = math`x + ${offset}`;
    return {
      ...spotTheError(random, {
        goal: `substitute $y=${rule}$ into $${formatStandardLine({ a, b, c })}$`,
        slips: {
          parentheses: `The $${b}$ multiplies all of $y$. With parentheses, that is $${b}(${rule})$, or ${inline`${b}x + ${b * offset}`}.`,
          combine: `${inline`${a}x + ${b}x`} is $${a + b}x$, not $${a - b}x$.`,
          move: `The $${Math.abs(b * offset)}$ crossed the equals sign without changing its sign.`,
        },
        work(slip) {
          const constant = slip === "parentheses" ? offset : b * offset;
          const coefficient = slip === "combine" ? a - b : a + b;
          return [
            `${sumOf([`${a}x`, `${b}x`, constant])}=${c}`,
            math`${coefficient}x + ${constant} = ${c}`,
            math`${coefficient}x = ${slip === "move" ? c + constant : c - constant}`,
          ];
        },
      }),
      hints: [
        `What does $${b}y$ become when $y$ is $${rule}$? Check that, then check each line against the one above.`,
        `Start from ${inline`${a}x + ${b}(${rule}) = ${c}`} and solve it yourself. Where do you first differ?`,
      ],
    };
  },
};

export const reasoningTemplates = [
  testPair,
  readIntersection,
  countSolutions,
  spotSubstitutionError,
];
