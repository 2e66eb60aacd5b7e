import { range } from "es-toolkit";
import type { Axis } from "../models/figure";
import { formatNumber } from "./format-number";
import { createLabel } from "./labels";
import type { Label } from "./scene";

const TOLERANCE = 1e-9;
/** Ticks and grid lines closer than this many points cannot be counted. */
export const MIN_TICK_SPACING = 6;
/** An upper bound on the length of any axis, in points. */
const MAX_AXIS_LENGTH = 500;

/** The smallest of 1, 2, 5, 10, 20, 50, … that is at least `minimum`. */
function roundUpStride(minimum: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minimum)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimum) ?? 10);
}

/** Multiples of the axis step that are at least `minSpacing` apart on an axis `length` long. */
export function getTickValues(
  { min, max, step = 1 }: Axis,
  length: number,
  minSpacing: number,
): number[] {
  const interval = step * roundUpStride((minSpacing * (max - min)) / (length * step));
  const firstIndex = Math.ceil(min / interval - TOLERANCE);
  const lastIndex = Math.floor(max / interval + TOLERANCE);
  return range(firstIndex, lastIndex + 1).map((index) => index * interval);
}

/** Every tick that `axis` can show at any screen width. */
export function getAllTickValues(axis: Axis): number[] {
  return getTickValues(axis, MAX_AXIS_LENGTH, MIN_TICK_SPACING);
}

export function createTickLabel(value: number, fontSize: number): Label {
  return createLabel(formatNumber(value), fontSize);
}

/** The smallest size that contains each tick label of `axis`. */
export function measureTickLabels(axis: Axis, fontSize: number): { width: number; height: number } {
  const sizes = getAllTickValues(axis).map((value) => createTickLabel(value, fontSize).bounds);
  return {
    width: Math.max(0, ...sizes.map(({ width }) => width)),
    height: Math.max(0, ...sizes.map(({ height }) => height)),
  };
}

/** The linear map that takes `min` to `start` and `max` to `end`. */
export function createScale(
  { min, max }: Axis,
  start: number,
  end: number,
): (value: number) => number {
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}
