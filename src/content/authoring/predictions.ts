import { REVERSED } from "../../domain/algebra/sets/links";
import type { Comparator } from "../../domain/algebra/syntax/nodes";
import type { PredictedAnswer } from "../../domain/models/course";
import type { Point } from "../../domain/models/figure";
import { formatLine, type Line } from "./lines";
import { fraction, math, written } from "./math";
import { formatPoint } from "./plane";

const COMPARATOR = /[<>]=?/g;

function toggleBoundary(comparator: string): string {
  return comparator.endsWith("=") ? comparator.charAt(0) : `${comparator}=`;
}

/** `inequality` with the "or equal" part toggled in each comparator, then in all of them. */
export function predictBoundaryMistakes(inequality: string): PredictedAnswer[] {
  const separately = [...inequality.matchAll(COMPARATOR)].map(({ index }) =>
    inequality.replace(COMPARATOR, (comparator, offset: number) =>
      offset === index ? toggleBoundary(comparator) : comparator,
    ),
  );
  const answers = new Set([...separately, inequality.replace(COMPARATOR, toggleBoundary)]);
  return [...answers].map((answer) => ["boundary-misread", answer]);
}

/** For an `inequality` with one comparator. */
export function predictComparatorMistakes(inequality: string): PredictedAnswer[] {
  const reversed = inequality.replace(COMPARATOR, (match) => REVERSED[match as Comparator]);
  return [...predictBoundaryMistakes(inequality), ["direction-misread", reversed]];
}

export function predictSlopeMistakes(rise: number, run: number): PredictedAnswer[] {
  if (rise === 0) return [];
  return [
    ["slope-run-over-rise", written(fraction(run, rise))],
    ["slope-sign", written(fraction(-rise, run))],
    ["slope-rise-only", written(rise)],
  ];
}

/** For a `line` with a nonzero slope. */
export function predictLineMistakes({ slope, intercept }: Line): PredictedAnswer[] {
  return [
    ["slope-sign", formatLine({ slope: slope.neg(), intercept })],
    ["slope-run-over-rise", formatLine({ slope: slope.inverse(), intercept })],
    ["slope-intercept-swapped", math`y = ${intercept}x + ${slope}`],
  ];
}

export function predictSwappedPoint([x, y]: Point): PredictedAnswer[] {
  return [["coordinates-swapped", formatPoint([y, x])]];
}

/** `predictions` for a question whose choices are formulas. */
export function formatAsChoices(predictions: readonly PredictedAnswer[]): PredictedAnswer[] {
  return predictions.map(([id, answer]) => [id, `$${answer}$`]);
}
