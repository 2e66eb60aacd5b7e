import { intersectLines } from "../support/graphs";
import { formulasIn, holdsAt, numbersIn, valueAt } from "../support/reading";

function readStandardLine(equation) {
  const [left, right] = equation.split("=");
  return { a: valueAt(left, { x: 1, y: 0 }), b: valueAt(left, { x: 0, y: 1 }), c: valueAt(right) };
}

const readSystem = (system) => system.split(", ").map(readStandardLine);

export const solvers = {
  "choose-multiplier"({ formulas }) {
    const [first, second] = readSystem(formulas.at(-1));
    return (choice) => first.b + numbersIn(choice)[0] * second.b === 0;
  },
  "equivalent-system"({ formulas: [system] }) {
    const solution = intersectLines(...readSystem(system));
    return (choice) => holdsAt(formulasIn(choice)[0], solution);
  },
  "spot-subtraction-error"({ formulas: [first, second, ...lines] }) {
    const solution = intersectLines(readStandardLine(first), readStandardLine(second));
    return `Line ${lines.findIndex((line) => !holdsAt(line, solution)) + 1}`;
  },
  "sum-and-difference": ({ stem, numbers: [sum, difference] }) =>
    (sum + (stem.includes("larger") ? difference : -difference)) / 2,
  "two-orders"({ stem, numbers: [a1, b1, c1, a2, b2, c2] }) {
    const { x, y } = intersectLines({ a: a1, b: b1, c: c1 }, { a: a2, b: b2, c: c2 });
    const item = /\*\*(.+)\*\*/.exec(stem)[1];
    return stem.includes(`${item}s and`) ? x : y;
  },
};
