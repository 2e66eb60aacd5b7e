import { range } from "es-toolkit";
import {
  evaluatePlot,
  passesThrough,
  readPoints,
  readTablePoints,
  samplePlot,
} from "../support/graphs";
import { formulasIn, holdsAt, integersWhere, valueAt } from "../support/reading";

const HALF_INTEGERS = range(-20, 21).map((halves) => halves / 2);

export const solvers = {
  "function-or-not"({ figure }) {
    const points =
      figure.kind === "table" ? readTablePoints(figure) : figure.plots.map(({ at }) => at);
    const hasConflict = points.some(([x1, y1]) =>
      points.some(([x2, y2]) => x1 === x2 && y1 !== y2),
    );
    return hasConflict
      ? "No. One input has two outputs."
      : "Yes. Each input has exactly one output.";
  },
  piecewise({ numbers: [x], stem }) {
    const pieces = /\{(.+)\}/
      .exec(stem)[1]
      .split("; ")
      .map((piece) => piece.split(' "if" '));
    const matching = pieces.filter(([, condition]) => holdsAt(condition, { x }));
    return matching.map(([rule]) => valueAt(rule, { x })).join(", ");
  },
  "read-output": ({ numbers: [x], figure }) => evaluatePlot(figure.plots[0], x),
  "read-input": ({ numbers: [y], figure }) =>
    integersWhere((x) => Math.abs(evaluatePlot(figure.plots[0], x) - y) < 1e-9).join(", "),
  "increasing-interval"({
    stem,
    figure: {
      plots: [path],
    },
  }) {
    const sign = stem.includes("increasing") ? 1 : -1;
    const starts = integersWhere(
      (x) => sign * (evaluatePlot(path, x + 1) - evaluatePlot(path, x)) > 0,
    );
    return `${starts[0]}<x<${starts[0] + starts.length}`;
  },
  "match-absolute-value":
    ({ figure }) =>
    (choice) =>
      passesThrough(
        formulasIn(choice)[0].replace("f(x)", "y"),
        samplePlot(figure.plots[0], range(-6, 7)),
      ),
  "list-domain-range": ({ stem }) =>
    readPoints(stem)
      .map(([x, y]) => (stem.includes("domain") ? x : y))
      .join(", "),
  "graph-domain"({
    figure: {
      plots: [path, ...dots],
    },
  }) {
    const isInput = (x) =>
      evaluatePlot(path, x) !== undefined && !dots.some(({ at, open }) => open && at[0] === x);
    return (answer) => HALF_INTEGERS.every((x) => holdsAt(answer, { x }) === isInput(x));
  },
  "graph-range"({ figure }) {
    const outputs = HALF_INTEGERS.flatMap((x) => evaluatePlot(figure.plots[0], x) ?? []);
    return `${Math.round(Math.min(...outputs))}<=y<=${Math.round(Math.max(...outputs))}`;
  },
  "unbounded-domain-range"({ stem, figure }) {
    const points = samplePlot(
      figure.plots[0],
      range(-60, 61).map((halves) => halves / 2),
    );
    const [letter, index] = stem.includes("domain") ? ["x", 0] : ["y", 1];
    const reached = new Set(points.map((point) => point[index]));
    return (answer) =>
      HALF_INTEGERS.every((value) => holdsAt(answer, { [letter]: value }) === reached.has(value));
  },
  "story-domain": ({ stem, numbers: [limit] }) =>
    `All ${/per (pound|gallon)/.test(stem) ? "real" : "whole"} numbers from $0$ to $${limit}$`,
};
