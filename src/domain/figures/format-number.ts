import { round } from "es-toolkit";
import type { Point } from "../models/figure";

const TOLERANCE = 1e-9;
const MAX_DENOMINATOR = 12;

export function isMultiple(value: number, step: number): boolean {
  return Math.abs(value / step - Math.round(value / step)) < TOLERANCE;
}

/** Math source for `value`: a short decimal, else a simple fraction, else a rounded decimal. */
export function formatNumber(value: number): string {
  const rounded = round(value, 4);
  if (Math.abs(rounded - value) < TOLERANCE) return String(rounded);
  for (let denominator = 3; denominator <= MAX_DENOMINATOR; denominator += 1) {
    if (isMultiple(value, 1 / denominator))
      return `${Math.round(value * denominator)}/${denominator}`;
  }
  return String(round(value, 2));
}

export function formatPoint([x, y]: Point): string {
  return `(${formatNumber(x)}, ${formatNumber(y)})`;
}
