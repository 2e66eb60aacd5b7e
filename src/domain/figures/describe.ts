import { compact } from "es-toolkit";
import { listInWords } from "../algebra/steps/reason";
import type {
  AreaModelFigure,
  BoxPlotFigure,
  DotPlotFigure,
  Endpoint,
  Figure,
  NumberLineFigure,
  Pan,
  TableFigure,
} from "../models/figure";
import type { Markup } from "../typeset/markup";
import { formatCount } from "../words";
import { describePlane, describeScatterPlot } from "./describe-plane";
import { countFrequencies } from "./distributions";
import { isMultiple } from "./format-number";
import { describeNumber, describeRange } from "./wording";

function describeNumberLine({
  axis,
  points = [],
  intervals = [],
  jumps = [],
}: NumberLineFigure): Markup {
  const describePosition = ({ at, label }: Endpoint): Markup =>
    `${label ? `labeled $${label}$ ` : ""}${isMultiple(at, axis.step ?? 1) ? "at" : "near"} ${describeNumber(at)}`;
  const describeCircle = (endpoint: Endpoint): Markup =>
    `${endpoint.open ? "an open" : "a closed"} circle ${describePosition(endpoint)}`;
  const describeShading = (from?: Endpoint, to?: Endpoint): Markup => {
    if (from && to) return `between ${describeCircle(from)} and ${describeCircle(to)}`;
    if (from) return `to the right of ${describeCircle(from)}`;
    return to ? `to the left of ${describeCircle(to)}` : "everywhere";
  };
  return [
    `A number line ${describeRange(axis)}.`,
    ...points.map(
      (point) => `It has ${point.open ? "an open circle" : "a dot"} ${describePosition(point)}.`,
    ),
    ...intervals.map(({ from, to }) => `It is shaded ${describeShading(from, to)}.`),
    ...jumps.map(
      ({ from, to }) => `An arrow jumps from ${describeNumber(from)} to ${describeNumber(to)}.`,
    ),
  ].join(" ");
}

/** The cells of `row`, each after the heading of its column. */
export function describeTableRow({ head }: TableFigure, row: readonly Markup[]): Markup {
  return row.map((cell, column) => compact([head[column], cell || "blank"]).join(": ")).join("; ");
}

function describeAreaModel({ top, side, cells }: AreaModelFigure): Markup {
  const describeTerms = (terms: readonly (string | null)[]): Markup =>
    listInWords(terms.map((term) => (term === null ? "a question mark" : `$${term}$`)));
  return [
    "An area model.",
    `Along the top: ${describeTerms(top)}.`,
    `Down the side: ${describeTerms(side)}.`,
    ...cells.map((row, index) => `Inside row ${index + 1}: ${describeTerms(row)}.`),
  ].join(" ");
}

function describePan({ boxes, units }: Pan): Markup {
  const items = compact([
    boxes > 0 && `${boxes} ${boxes === 1 ? "box" : "boxes"} marked $x$`,
    units > 0 && formatCount(units, "unit weight"),
  ]);
  return listInWords(items) || "nothing";
}

function describeDotPlot({ axis, values }: DotPlotFigure): Markup {
  const columns = countFrequencies(values).map(
    ({ value, count }) => `${formatCount(count, "dot")} at ${describeNumber(value)}`,
  );
  return `A dot plot on a number line ${describeRange(axis)}. It has ${listInWords(columns)}.`;
}

function describeBoxPlot({ axis, summary }: BoxPlotFigure): Markup {
  const [min, q1, median, q3, max] = summary.map(describeNumber);
  return [
    `A box plot on a number line ${describeRange(axis)}.`,
    `The left whisker starts at ${min}.`,
    `The box runs from ${q1} to ${q3}, with a line inside it at ${median}.`,
    `The right whisker ends at ${max}.`,
  ].join(" ");
}

/**
 * The text equivalent of `figure`. It reports what is drawn and never a derived quantity, such as
 * a slope, a vertex, an equation or a median, because a question may ask for that.
 */
export function describeFigure(figure: Figure): Markup {
  switch (figure.kind) {
    case "number-line":
      return describeNumberLine(figure);
    case "plane":
      return compact([figure.table && describeFigure(figure.table), describePlane(figure)]).join(
        " ",
      );
    case "scatter-plot":
      return describeScatterPlot(figure);
    case "table":
      return ["A table.", ...figure.rows.map((row) => `${describeTableRow(figure, row)}.`)].join(
        " ",
      );
    case "area-model":
      return describeAreaModel(figure);
    case "balance":
      return `A balance. The left pan holds ${describePan(figure.left)}. The right pan holds ${describePan(figure.right)}.`;
    case "dot-plot":
      return describeDotPlot(figure);
    case "box-plot":
      return describeBoxPlot(figure);
  }
}
