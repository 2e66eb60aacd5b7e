import { findSampledSolutions, intersectLines, readPoints } from "../support/graphs";
import { firstWrongLine, holdsAt } from "../support/reading";

export const solvers = {
  "test-pair":
    ({ formulas: [system] }) =>
    (choice) => {
      const [[x, y]] = readPoints(choice);
      return holdsAt(system, { x, y });
    },
  "read-intersection"({ figure }) {
    const { x, y } = intersectLines(...figure.plots);
    return `(${x}, ${y})`;
  },
  "count-solutions": ({ formulas }) =>
    ["None", "Exactly one"][findSampledSolutions(formulas).length] ?? "Infinitely many",
  "spot-substitution-error"({ formulas: [isolated, equation, ...lines] }) {
    const substituted = equation.replace("y", `(${isolated.split("=")[1]})`);
    return firstWrongLine({ formulas: [substituted, ...lines] });
  },
  "total-story":
    ({ stem, numbers: [total, offset, factor] }) =>
    (answer) => {
      const [[x, y]] = readPoints(answer);
      return x + y === total && y - factor * x === (stem.includes("more than") ? offset : -offset);
    },
};
