import { firstWrongLine, integersWhere, lineThatFollows } from "../support/reading";

export const solvers = {
  balance: ({ figure: { left, right } }) =>
    integersWhere((x) => left.boxes * x + left.units === right.boxes * x + right.units).join(),
  "bill-story": ({ numbers: [fee, rate, total] }) => (total - fee) / rate,
  "next-step": lineThatFollows,
  "spot-wrong-inverse": firstWrongLine,
};
