import { range } from "es-toolkit";
import { firstWrongLine, formulasIn, holdsAt, integersWhere, valueAt } from "../support/reading";

export const solvers = {
  "area-story"({ stem, numbers: [difference, area] }) {
    const [width] = integersWhere((value) => value * (value + difference) === area, 1);
    return stem.includes("**wide**") ? width : width + difference;
  },
  // A perfect square has the minimum value 0.
  "square-constant"({ formulas }) {
    const values = range(-20, 21).map((x) => valueAt(formulas.at(-1), { x, c: 0 }));
    return -Math.min(...values);
  },
  "spot-lost-root": firstWrongLine,
  "formula-setup"({ formulas: [equation] }) {
    return (choice) =>
      ["+", "-"].every((sign) => {
        const root = formulasIn(choice)[0].replace("x=", "").replace("±", sign);
        return holdsAt(equation, { x: valueAt(root) });
      });
  },
};
