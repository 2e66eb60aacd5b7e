import { firstWrongLine, valueAt } from "../support/reading";

const LARGE_INPUT = 1e6;

export const solvers = {
  // The leading term dominates at a large input, so doubling it multiplies the value by 2^degree.
  "degree-or-leading"({ stem, formulas: [expression] }) {
    const value = valueAt(expression, { x: LARGE_INPUT });
    const degree = Math.round(Math.log2(valueAt(expression, { x: 2 * LARGE_INPUT }) / value));
    return stem.includes("degree") ? degree : Math.round(value / LARGE_INPUT ** degree);
  },
  perimeter: ({ formulas: [length, width] }) => [length, width, length, width].join("+"),
  "spot-middle-term": firstWrongLine,
};
