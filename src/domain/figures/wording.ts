import { listInWords } from "../algebra/steps/reason";
import type { Axis, Point } from "../models/figure";
import { escapeMarkup, type Markup } from "../typeset/markup";
import { formatNumber, formatPoint } from "./format-number";

export function describeNumber(value: number): Markup {
  return `$${formatNumber(value)}$`;
}

export function describePoints(points: readonly Point[]): Markup {
  return listInWords(points.map((point) => `$${formatPoint(point)}$`));
}

export function describeRange({ min, max, label }: Axis): Markup {
  const range = `from ${describeNumber(min)} to ${describeNumber(max)}`;
  return label ? `${range}, labeled “${escapeMarkup(label)}”` : range;
}
