import { firstWrongLine, formulasIn, valueAt } from "../support/reading";

export const solvers = {
  distance: ({ figure: { points } }) => Math.abs(points[0].at - points[1].at),
  "ups-and-downs": ({ numbers: [start, down, up] }) => start - down + up,
  // An operation may go first when putting its result in its place keeps the value.
  "next-operation":
    ({ formulas: [whole] }) =>
    (choice) => {
      const part = formulasIn(choice)[0] + (choice.startsWith("Square") ? "^2" : "");
      const after = whole.replace(part, `(${valueAt(part)})`);
      return after !== whole && valueAt(after) === valueAt(whole);
    },
  "spot-squaring-error": firstWrongLine,
};
