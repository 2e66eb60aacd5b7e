import { range } from "es-toolkit";
import type { Point } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { shuffledChoices } from "../../authoring/choices";
import { isLess, isStrict } from "../../authoring/inequalities";
import { createLine, formatRule, getPointAt, type Line } from "../../authoring/lines";
import { formatProduct, sumOf } from "../../authoring/math";
import { buildPlane, formatPoint, pickPoint } from "../../authoring/plane";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import {
  buildHalfPlanePlot,
  COMPARATORS,
  describeSide,
  formatHalfPlane,
  pickCrossingLines,
  type HalfPlane,
} from "./half-planes";

/** The vertical distance from `line` to the point, positive when the point is above it. */
function getOffset(line: Line, [x, y]: Point): number {
  return y - getPointAt(line, x)[1];
}

/** A half-plane bounded by `line` whose interior contains `point`, which must be off the line. */
function pickHalfPlaneContaining(random: Random, line: Line, point: Point): HalfPlane {
  const isBelow = getOffset(line, point) < 0;
  return {
    line,
    comparator: random.pick(COMPARATORS.filter((symbol) => isLess(symbol) === isBelow)),
  };
}

/** Substitutes the point and states the resulting comparison, without its truth value. */
function describeTest(halfPlane: HalfPlane, [x, y]: Point): Markup {
  const { line, comparator } = halfPlane;
  const [, boundary] = getPointAt(line, x);
  const substituted = sumOf([formatProduct(line.slope, x), line.intercept]);
  return `Test $${formatPoint([x, y])}$ in $${formatHalfPlane(halfPlane)}$. The right side is $${substituted}=${boundary}$, and $${y}${comparator}${boundary}$`;
}

const testPoint: Template = {
  name: "test-point",
  difficulty: 1,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const line = createLine([0, random.signed(1, 5)], random.signed(1, 3));
    const comparator = random.pick(COMPARATORS);
    const [x1 = 0, x2 = 0, x3 = 0, x4 = 0] = random.shuffle(range(-2, 4));
    /** A positive `depth` is inside the half-plane. */
    const getPoint = (x: number, depth: number): Point => [
      x,
      getPointAt(line, x)[1] + (isLess(comparator) ? -depth : depth),
    ];
    const solution = getPoint(x1, random.int(isStrict(comparator) ? 1 : 0, 3));
    const distractors = [
      getPoint(x2, isStrict(comparator) ? 0 : -1),
      getPoint(x3, -2),
      getPoint(x4, -random.int(1, 4)),
    ];
    const formatChoice = (point: Point): string => `$${formatPoint(point)}$`;
    return {
      stem: `Which point is a solution of this inequality?\n$${formatHalfPlane({ line, comparator })}$`,
      ...shuffledChoices(random, formatChoice(solution), distractors.map(formatChoice)),
      hints: [
        `A solution makes the inequality true. Does $${comparator}$ allow the two sides to be equal?`,
        `Put each point’s first number into $${formatRule(line)}$. Compare its second number with the result.`,
      ],
      steps: [
        `${describeTest({ line, comparator }, solution)} is true.`,
        "Each of the other points makes the inequality false.",
      ],
    };
  },
};

const pointFromGraph: Template = {
  name: "point-from-graph",
  difficulty: 2,
  form: "any-pair",
  make(random) {
    const [rising, falling] = pickCrossingLines(random);
    const point = random.until(
      () => pickPoint(random),
      (candidate) => [rising, falling].every((line) => Math.abs(getOffset(line, candidate)) >= 2),
    );
    const first = pickHalfPlaneContaining(random, rising, point);
    const second = pickHalfPlaneContaining(random, falling, point);
    const region = `${describeSide(first.comparator)} the uphill line and ${describeSide(second.comparator)} the downhill line`;
    return {
      stem: "This is the graph of a system of inequalities. Give **any** point that is a solution. Write it as $(x, y)$.",
      figure: buildPlane([first, second].map(buildHalfPlanePlot)),
      answer: formatPoint(point),
      condition: [first, second].map(formatHalfPlane).join(" and "),
      hints: [
        `One shading is ${describeSide(first.comparator)} the uphill line. A solution has to be in the other shading too.`,
        `Look ${region}. Pick a point there that is not on either line.`,
      ],
      steps: [
        `The shadings overlap ${region}.`,
        step("Any point in that region works. Here is one.", formatPoint(point)),
      ],
    };
  },
};

const anyPoint: Template = {
  name: "any-point",
  difficulty: 3,
  form: "any-pair",
  suits: ["placement", "chapterTest"],
  make(random) {
    const point = pickPoint(random, 4);
    const [x, y] = point;
    const pickHalfPlane = (slope: number): HalfPlane =>
      pickHalfPlaneContaining(random, createLine([x, y + random.signed(1, 3)], slope), point);
    // The origin is the most common guess, so one boundary has to separate it from `point`.
    const [first, second] = random.until(
      () => [pickHalfPlane(random.int(1, 3)), pickHalfPlane(-random.int(1, 3))] as const,
      (halfPlanes) =>
        halfPlanes.some(({ line }) => getOffset(line, point) * getOffset(line, [0, 0]) < 0),
    );
    const limits = [first, second].map(
      ({ line, comparator }) => `$y${comparator}${getPointAt(line, x)[1]}$`,
    );
    return {
      stem: `Give **any** point that is a solution of this system. Write it as $(x, y)$.\n$${formatHalfPlane(first)}, ${formatHalfPlane(second)}$`,
      answer: formatPoint(point),
      condition: [first, second].map(formatHalfPlane).join(" and "),
      hints: [
        `Pick an $x$, and work out $${formatRule(first.line)}$ and $${formatRule(second.line)}$. If no $y$ fits both inequalities, try another $x$.`,
        `Try $x=${x}$. Then you need ${limits.join(" and ")}.`,
      ],
      steps: [
        `Pick a value for $x$. With $x=${x}$, the inequalities become ${limits.join(" and ")}.`,
        step(`$y=${y}$ fits both, so this is one of many solutions.`, formatPoint(point)),
      ],
    };
  },
};

const boundaryPoint: Template = {
  name: "boundary-point",
  difficulty: 3,
  form: "choice",
  make(random) {
    const point = pickPoint(random, 4);
    const [x, y] = point;
    const isOnBoundary = random.int(1, 3) > 1;
    const comparator = random.pick(["<", ">"] as const);
    const offset = isOnBoundary ? 0 : random.int(1, 3) * (isLess(comparator) ? -1 : 1);
    const slope = random.signed(1, 3);
    const failing = { line: createLine([x, y + offset], slope), comparator };
    // The point lies on this solid boundary, which tempts a student to reject it for that reason.
    const passing = {
      line: createLine(point, random.intExcept(-3, 3, 0, slope)),
      comparator: random.pick(["<=", ">="] as const),
    };
    const system = random.shuffle<HalfPlane>([failing, passing]);
    const describeOnBoundary = (halfPlane: HalfPlane): Markup =>
      `It is on the boundary of $${formatHalfPlane(halfPlane)}$, which doesn’t count.`;
    const describeWrongSide = (halfPlane: HalfPlane): Markup =>
      `It is ${isLess(halfPlane.comparator) ? "above" : "below"} the boundary of $${formatHalfPlane(halfPlane)}$.`;
    return {
      stem: `Why is $${formatPoint(point)}$ **not** a solution of this system?\n$${system.map(formatHalfPlane).join(", ")}$`,
      choices: system.flatMap((halfPlane) => [
        describeOnBoundary(halfPlane),
        describeWrongSide(halfPlane),
      ]),
      answer: isOnBoundary ? describeOnBoundary(failing) : describeWrongSide(failing),
      hints: [
        `Put $x=${x}$ and $y=${y}$ into each inequality. Which one comes out false?`,
        `Work out $${formatRule(failing.line)}$ for $x=${x}$. If you get exactly $${y}$, the point is on that boundary.`,
      ],
      steps: [
        `${describeTest(passing, point)} is true. A solid boundary counts.`,
        `${describeTest(failing, point)} is false. ${isOnBoundary ? "A dashed boundary does not count." : "The point is on the unshaded side."}`,
      ],
    };
  },
};

export const pointTemplates = [testPoint, pointFromGraph, anyPoint, boundaryPoint];
