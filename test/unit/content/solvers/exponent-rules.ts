import { firstWrongLine, formulasIn, valueAt } from "../support/reading";

export const solvers = {
  "same-base"({ formulas: [product] }) {
    return (choice) => Math.abs(valueAt(formulasIn(choice)[0]) / valueAt(product) - 1) < 1e-9;
  },
  "spot-rule-error": firstWrongLine,
};
