import { computeSlope, readPoints, readTablePoints, samplePlot } from "../support/graphs";
import { integersWhere, valueAt } from "../support/reading";

const isClose = (first, second) => Math.abs(first - second) < 1e-9;

export const solvers = {
  "read-graph": ({ figure }) => computeSlope(...samplePlot(figure.plots[0], [0, 1])),
  classify({
    figure: {
      plots: [{ a, b }],
    },
  }) {
    return b === 0 ? "Undefined" : ["Negative", "Zero", "Positive"][Math.sign(-a / b) + 1];
  },
  "rise-and-run"({ stem }) {
    const readMove = (direction) =>
      Number(new RegExp(`(\\d+) units? ${direction}`).exec(stem)?.[1] ?? 0);
    return (readMove("up") - readMove("down")) / readMove("right");
  },
  "missing-coordinate"({ formulas: [from, to, slope] }) {
    const computeSlopeFor = (k) => computeSlope(...readPoints(from + to.replace("k", k)));
    return integersWhere((k) => isClose(computeSlopeFor(k), valueAt(slope)), -30, 30).join(", ");
  },
  "spot-slope-error"({ stem, formulas }) {
    const slope = computeSlope(...readPoints(stem));
    const quotient = formulas.at(-1).split("=")[1];
    const value = valueAt(quotient);
    const claims = [
      [/right slope/, isClose(value, slope)],
      [/run over rise/, isClose(value, 1 / slope)],
      [/different orders/, isClose(value, -slope)],
      [/adds/, quotient.includes("+")],
    ];
    return (choice) => claims.some(([pattern, isTrue]) => isTrue && pattern.test(choice));
  },
  "table-rate": ({ figure }) => computeSlope(...readTablePoints(figure).slice(-2)),
  "story-rate": ({ numbers: [t1, y1, t2, y2] }) => (y2 - y1) / (t2 - t1),
  "average-rate"({ formulas, numbers }) {
    const rule = formulas.at(-1).split("=")[1];
    return computeSlope(...numbers.slice(0, 2).map((x) => [x, valueAt(rule, { x })]));
  },
  "curve-rate": ({ numbers, figure }) => computeSlope(...samplePlot(figure.plots[0], numbers)),
};
