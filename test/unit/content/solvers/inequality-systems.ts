import { isShaded, matchesShading, readPoints } from "../support/graphs";
import {
  formulasIn,
  holdsAt,
  integersWhere,
  readLimitComparator,
  valueAt,
} from "../support/reading";

const evaluateBoundary = (inequality, x) => valueAt(inequality.replace(/^y[<>]=?/, ""), { x });

function matchShadedInequality({ figure }) {
  return (answer) => matchesShading(figure, formulasIn(answer)[0] ?? answer);
}

function matchSatisfyingPoint({ formulas }) {
  return (answer) => readPoints(answer).some(([x, y]) => holdsAt(formulas.at(-1), { x, y }));
}

export const solvers = {
  "boundary-and-shading"({ formulas: [inequality] }) {
    const includesOffset = (offset) =>
      holdsAt(inequality, { x: 0, y: evaluateBoundary(inequality, 0) + offset });
    return `A ${includesOffset(0) ? "solid" : "dashed"} line, shaded ${includesOffset(1) ? "above" : "below"}`;
  },
  "one-variable-region": matchShadedInequality,
  "from-graph": matchShadedInequality,
  "match-system": matchShadedInequality,
  "test-point": matchSatisfyingPoint,
  "any-point": matchSatisfyingPoint,
  "point-from-graph":
    ({ figure }) =>
    (answer) =>
      isShaded(figure, readPoints(answer)[0]),
  "boundary-point":
    ({ numbers: [x, y] }) =>
    (choice) => {
      const [inequality] = formulasIn(choice);
      const position = ["below", "on the", "above"][
        Math.sign(y - evaluateBoundary(inequality, x)) + 1
      ];
      return !holdsAt(inequality, { x, y }) && choice.includes(position);
    },
  "remaining-budget"({ numbers }) {
    const [xPrice, yPrice, budget] = numbers;
    return Math.max(...integersWhere((y) => xPrice * numbers.at(-1) + yPrice * y <= budget));
  },
  "budget-constraint": ({ stem, numbers: [xPrice, yPrice, limit] }) =>
    `x*${xPrice}+y*${yPrice}${readLimitComparator(stem)}${limit}`,
};
