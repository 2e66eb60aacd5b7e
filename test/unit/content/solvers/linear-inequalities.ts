import {
  firstWrongLine,
  holdsAt,
  integersWhere,
  readLimitComparator,
  shadedOnNumberLine,
} from "../support/reading";

export const solvers = {
  "read-number-line": shadedOnNumberLine,
  "translate-limit": ({ stem, numbers: [limit] }) => `x${readLimitComparator(stem)}${limit}`,
  "budget-story": ({ numbers: [fee, rate, budget] }) =>
    Math.max(...integersWhere((count) => fee + rate * count <= budget)),
  "extreme-integer"({ stem, formulas: [inequality] }) {
    const solutions = integersWhere((x) => holdsAt(inequality, { x }));
    return stem.includes("greatest") ? Math.max(...solutions) : Math.min(...solutions);
  },
  "spot-flip-error": firstWrongLine,
};
