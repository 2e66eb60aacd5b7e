import { firstWrongLine, holdsAt, integersWhere, shadedOnNumberLine } from "../support/reading";

const MEANINGS = [
  [/at most|no more than/, "<="],
  [/at least|no less than/, ">="],
  [/less than/, "<"],
  [/more than/, ">"],
];

export const solvers = {
  "read-number-line": shadedOnNumberLine,
  "translate-limit": ({ stem, numbers: [limit] }) =>
    `x${MEANINGS.find(([words]) => words.test(stem))[1]}${limit}`,
  "budget-story": ({ numbers: [fee, rate, budget] }) =>
    Math.max(...integersWhere((count) => fee + rate * count <= budget)),
  "extreme-integer"({ stem, formulas: [inequality] }) {
    const solutions = integersWhere((x) => holdsAt(inequality, { x }));
    return stem.includes("greatest") ? Math.max(...solutions) : Math.min(...solutions);
  },
  "spot-flip-error": firstWrongLine,
};
