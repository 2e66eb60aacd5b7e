import { formulasIn, integersWhere, valueAt } from "../support/reading";

function isRational(value) {
  const clears = (times) => Math.abs(value * times - Math.round(value * times)) < 1e-9;
  return integersWhere(clears, 1, 100).length > 0;
}

export const solvers = {
  "square-side": ({ numbers: [area] }) => Math.sqrt(area),
  "locate-root"({ formulas: [root], figure }) {
    const near = figure.points.filter(({ at }) => Math.abs(at - valueAt(root)) < 0.4);
    return `Point ${near.map(({ label }) => label)}`;
  },
  "rational-or-not":
    ({ stem }) =>
    (choice) =>
      isRational(valueAt(formulasIn(choice)[0])) !== stem.includes("irrational"),
};
