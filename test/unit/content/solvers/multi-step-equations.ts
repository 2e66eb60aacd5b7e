import { firstWrongLine, valueAt } from "../support/reading";

function leftSideOf(equation) {
  const at = (x) => valueAt(equation.split("=")[0], { x });
  return { start: at(0), slope: at(1) - at(0) };
}

export const solvers = {
  "catch-up-story": ({ numbers: [high, slow, low, fast] }) => (high - low) / (fast - slow),
  "name-the-property"({ formulas }) {
    const [before, after] = formulas.map(leftSideOf);
    if (after.slope !== before.slope) {
      return `${after.slope > before.slope ? "Multiplication" : "Division"} property of equality`;
    }
    if (after.start === before.start) return "Distributive property";
    return `${after.start > before.start ? "Addition" : "Subtraction"} property of equality`;
  },
  "first-wrong-line": firstWrongLine,
};
