import type { Axis, Point } from "../models/figure";
import { escapeMarkup, type Markup } from "../typeset/markup";
import { formatNumber, formatPoint } from "./format-number";

/** "a", "a and b", "a, b and c". */
export function joinItems(items: readonly Markup[]): Markup {
  return [items.slice(0, -1).join(", "), ...items.slice(-1)].filter(Boolean).join(" and ");
}

export function describeNumber(value: number): Markup {
  return `$${formatNumber(value)}$`;
}

export function describePoints(points: readonly Point[]): Markup {
  return joinItems(points.map((point) => `$${formatPoint(point)}$`));
}

export function describeRange({ min, max, label }: Axis): Markup {
  const range = `from ${describeNumber(min)} to ${describeNumber(max)}`;
  return label ? `${range}, labeled “${escapeMarkup(label)}”` : range;
}
