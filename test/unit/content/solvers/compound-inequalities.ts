import { firstWrongLine, holdsAt, numbersIn, shadedOnNumberLine } from "../support/reading";

export const solvers = {
  "read-graph": shadedOnNumberLine,
  "test-value":
    ({ formulas }) =>
    (choice) =>
      holdsAt(formulas.at(-1), { x: numbersIn(choice)[0] }),
  "interval-notation"({ formulas: [inequality], numbers: [low, high] }) {
    const includes = (x) => holdsAt(inequality, { x });
    return `$${includes(low) ? "[" : "("}${low}, ${high}${includes(high) ? "]" : ")"}$`;
  },
  "spot-and-or-error": firstWrongLine,
};
