import Fraction from "fraction.js";
import type { Plot, Point } from "../../domain/models/figure";
import type { Random } from "../../domain/random";
import { bracketed, fraction, math, written, type Amount } from "./math";
import { isOnPlane } from "./plane";

/** y = slope · x + intercept. */
export interface Line {
  readonly slope: Fraction;
  readonly intercept: number;
}

/** ax + by = c. */
export interface StandardLine {
  readonly a: number;
  readonly b: number;
  readonly c: number;
}

type LinePlot = Extract<Plot, { kind: "line" }>;

/** The slope in lowest terms. `run` is positive. */
export function splitSlope(slope: Fraction): { rise: number; run: number } {
  return { rise: Number(slope.s * slope.n), run: Number(slope.d) };
}

export function createLine([x, y]: Point, slope: Amount): Line {
  const exactSlope = new Fraction(slope);
  return { slope: exactSlope, intercept: exactSlope.mul(-x).add(y).valueOf() };
}

export function createStandardLine([x, y]: Point, a: number, b: number): StandardLine {
  return { a, b, c: a * x + b * y };
}

export function getPointAt({ slope, intercept }: Line, x: number): Point {
  return [x, slope.mul(x).add(intercept).valueOf()];
}

/** The y-intercept, and the next point to its right that has integer coordinates. */
export function getGridPoints(line: Line): [Point, Point] {
  return [getPointAt(line, 0), getPointAt(line, splitSlope(line.slope).run)];
}

/** A nonzero integer or fraction with a rise and a run of at most 4. */
export function pickSlope(random: Random): Fraction {
  return fraction(random.signed(1, 4), random.int(1, 4));
}

export function pickFractionalSlope(random: Random): Fraction {
  return random.until(
    () => fraction(random.signed(1, 5), random.int(2, 5)),
    (slope) => splitSlope(slope).run > 1,
  );
}

/** A line with a nonzero intercept whose `getGridPoints` fit the standard plane. */
export function pickGraphedLine(random: Random): Line {
  return random.until(
    () => ({ slope: pickSlope(random), intercept: random.signed(1, 4) }),
    (line) => getGridPoints(line).every(isOnPlane),
  );
}

/** The right side of the slope-intercept form: "2x-3". */
export function formatRule({ slope, intercept }: Line): string {
  return math`${slope}x + ${intercept}`;
}

export function formatLine(line: Line, comparator = "="): string {
  return `y${comparator}${formatRule(line)}`;
}

export function formatStandardLine({ a, b, c }: StandardLine, comparator = "="): string {
  return math`${a}x + ${b}y ${comparator} ${c}`;
}

/** "6/4=3/2", or just "3/2" when the quotient is in lowest terms. */
export function formatReduction(numerator: number, denominator: number): string {
  const quotient = `${bracketed(numerator)}/${bracketed(denominator)}`;
  const reduced = written(fraction(numerator, denominator));
  return quotient === reduced ? reduced : `${quotient}=${reduced}`;
}

/** The slope formula with both points substituted: "(5-(-1))/(4-2)". */
export function formatSlopeQuotient([x1, y1]: Point, [x2, y2]: Point): string {
  return `(${y2}-${bracketed(y1)})/(${x2}-${bracketed(x1)})`;
}

/** With a `comparator`, the half-plane "y comparator mx + b". */
export function buildLinePlot(
  { slope, intercept }: Line,
  comparator?: LinePlot["comparator"],
): LinePlot {
  const { rise, run } = splitSlope(slope);
  const plot: LinePlot = { kind: "line", a: -rise, b: run, c: run * intercept };
  return comparator ? { ...plot, comparator } : plot;
}

/** The vertical line x = `value` or the horizontal line y = `value`. */
export function buildConstantPlot(letter: "x" | "y", value: number): LinePlot {
  return letter === "x"
    ? { kind: "line", a: 1, b: 0, c: value }
    : { kind: "line", a: 0, b: 1, c: value };
}
