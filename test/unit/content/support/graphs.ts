import { range } from "es-toolkit";
import { holdsAt, numbersIn } from "./reading";

/* Floating-point geometry for solvers. It shares no code with src/content/authoring. */

/** Every point with integer coordinates from −7 to 7. */
const SAMPLE_POINTS = range(-7, 8).flatMap((x) => range(-7, 8).map((y) => [x, y]));

export function readPoints(markup) {
  return [...markup.matchAll(/\((-?[\d.]+), (-?[\d.]+)\)/g)].map(([, x, y]) => [
    Number(x),
    Number(y),
  ]);
}

export function readTablePoints(table) {
  return table.rows.map((row) => row.flatMap(numbersIn));
}

export function computeSlope([x1, y1], [x2, y2]) {
  return (y2 - y1) / (x2 - x1);
}

/** The height of `plot` at `x`, or undefined beyond the ends of a path. */
export function evaluatePlot(plot, x) {
  if (plot.kind === "line") return (plot.c - plot.a * x) / plot.b;
  if (plot.kind === "exponential") return plot.start * plot.factor ** x;
  if (plot.kind === "path") {
    const index = plot.points.findIndex(([left], i) => left <= x && x <= plot.points[i + 1]?.[0]);
    const [from, to] = [plot.points[index], plot.points[index + 1]];
    return from && from[1] + computeSlope(from, to) * (x - from[0]);
  }
  const [h, k] = plot.vertex;
  return plot.a * Math.abs(x - h) ** (plot.kind === "parabola" ? 2 : 1) + k;
}

export function samplePlot(plot, inputs) {
  return inputs.map((x) => [x, evaluatePlot(plot, x)]);
}

/** Whether `equation` holds at each of `points`, and not at a point displaced from the first. */
export function passesThrough(equation, points) {
  const [x, y] = points[0];
  return (
    points.every((point) => holdsAt(equation, { x: point[0], y: point[1] })) &&
    !holdsAt(equation, { x: x + 1, y: y + Math.PI })
  );
}

/** Whether the point is inside every half-plane of `figure`. */
export function isShaded(figure, [x, y]) {
  return figure.plots.every(({ a, b, c, comparator }) =>
    holdsAt(`(${a})x+(${b})y${comparator}${c}`, { x, y }),
  );
}

export function matchesShading(figure, statement) {
  return SAMPLE_POINTS.every(([x, y]) => holdsAt(statement, { x, y }) === isShaded(figure, [x, y]));
}

/** The sampled points that satisfy all of `statements`. */
export function findSampledSolutions(statements) {
  return SAMPLE_POINTS.filter(([x, y]) =>
    statements.every((statement) => holdsAt(statement, { x, y })),
  );
}

/** Solves two equations ax + by = c by Cramer's rule. */
export function intersectLines(first, second) {
  const determinant = first.a * second.b - second.a * first.b;
  return {
    x: (first.c * second.b - second.c * first.b) / determinant,
    y: (first.a * second.c - second.a * first.c) / determinant,
  };
}
