import {
  computeSlope,
  passesThrough,
  readPoints,
  readTablePoints,
  samplePlot,
} from "../support/graphs";
import { formulasIn, valueAt } from "../support/reading";

const evaluateLine = (equation, x) => valueAt(equation.split("=")[1], { x });

function readLine(equation) {
  const intercept = evaluateLine(equation, 0);
  return { slope: evaluateLine(equation, 1) - intercept, intercept };
}

function fitLine([from, to]) {
  const slope = computeSlope(from, to);
  return { slope, intercept: from[1] - slope * from[0] };
}

export const solvers = {
  "read-point": ({ figure }) => `(${figure.plots[0].at.join(", ")})`,
  "complete-point": ({ formulas, numbers: [x] }) => evaluateLine(formulas.at(-1), x),
  "second-point": ({ formulas, numbers: [x] }) =>
    `(${x}, ${evaluateLine(formulas.at(-1), x).toFixed(6)})`,
  "slope-or-intercept": ({ stem, formulas }) =>
    readLine(formulas.at(-1))[stem.includes("slope") ? "slope" : "intercept"],
  "match-graph":
    ({ figure }) =>
    (choice) =>
      passesThrough(formulasIn(choice)[0], samplePlot(figure.plots[0], [0, 1])),
  "horizontal-vertical"({ stem, figure }) {
    if (figure) return `${figure.plots[0].a}x+${figure.plots[0].b}y=${figure.plots[0].c}`;
    const [[x, y]] = readPoints(stem);
    const next = stem.includes("horizontal") ? [x + 1, y] : [x, y + 1];
    return (answer) => passesThrough(answer, [[x, y], next]);
  },
  "changed-coefficient"({ formulas }) {
    const [before, after] = formulas.map(readLine);
    const shift = after.intercept - before.intercept;
    const isSteeper = Math.abs(after.slope) > Math.abs(before.slope);
    return (choice) =>
      choice.includes("steeper") === isSteeper &&
      choice.includes(shift > 0 ? `up $${shift}$` : `down $${-shift}$`);
  },
  "compare-table-graph"({ figure }) {
    const a = fitLine(readTablePoints(figure.table));
    const b = fitLine(samplePlot(figure.plots[0], [0, 1]));
    const nameGreater = (property) => (a[property] > b[property] ? "A" : "B");
    return (choice) =>
      ["slope", "intercept"].every((property) =>
        new RegExp(`Line ${nameGreater(property)}[^.]*${property}`).test(choice),
      );
  },
};
