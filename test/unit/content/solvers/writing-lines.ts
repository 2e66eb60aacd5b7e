import { passesThrough, readTablePoints, samplePlot } from "../support/graphs";
import { numbersIn, valueAt } from "../support/reading";

export const solvers = {
  "from-graph":
    ({ figure }) =>
    (answer) =>
      passesThrough(answer, samplePlot(figure.plots[0], [-3, 5])),
  "from-table":
    ({ figure }) =>
    (answer) =>
      passesThrough(answer, readTablePoints(figure)),
  "spot-point-slope-error"({ formulas, numbers: [x, y, slope] }) {
    const points = [
      [x, y],
      [x + 1, y + slope],
    ];
    return `Line ${formulas.slice(2).findIndex((line) => !passesThrough(line, points)) + 1}`;
  },
  "direct-variation":
    ({ numbers: [y, x] }) =>
    (answer) =>
      passesThrough(answer, [
        [0, 0],
        [x, y],
      ]),
  "sequence-term"({ numbers: [position, ...terms] }) {
    while (terms.length < position) terms.push(2 * terms.at(-1) - terms.at(-2));
    return terms.at(-1);
  },
  "sequence-rule":
    ({ formulas }) =>
    (answer) =>
      numbersIn(formulas.at(-1)).every((term, index) => valueAt(answer, { n: index + 1 }) === term),
};
