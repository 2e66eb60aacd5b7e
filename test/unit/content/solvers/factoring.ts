import { integersWhere, sameMath, valueAt } from "../support/reading";

export const solvers = {
  "complete-area-model"({ formulas: [expression], figure: { side } }) {
    return (answer) => sameMath(expression, `(${side.join("+")})(x+(${answer}))`);
  },
  "number-pair": ({ numbers: [product, sum] }) =>
    Math.max(...integersWhere((value) => value * (sum - value) === product)),
  "missing-side"({ formulas: [area, width] }) {
    return (answer) => sameMath(area, `(${width})(${answer})`);
  },
  "first-method"({ formulas: [expression] }) {
    const coefficients = expression.split(/[+-]/).map((term) => valueAt(term, { x: 1 }));
    const divisors = integersWhere(
      (divisor) => coefficients.every((value) => value % divisor === 0),
      2,
      9,
    );
    const method =
      divisors.length > 0
        ? "common factor"
        : { 2: "squares", 3: "trinomial", 4: "Group" }[coefficients.length];
    return (choice) => choice.includes(method);
  },
};
