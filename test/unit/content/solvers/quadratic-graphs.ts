import { range } from "es-toolkit";
import { evaluatePlot, passesThrough, readPoints, samplePlot } from "../support/graphs";
import { formulasIn, integersWhere, valueAt } from "../support/reading";

const createRule = (equation) => (x) => valueAt(equation.split("=")[1], { x });
const createPlotRule = (figure) => (x) => evaluatePlot(figure.plots[0], x);
const matchesPlot = (equation, figure) =>
  passesThrough(equation, samplePlot(figure.plots[0], [-1, 0, 1]));

/** The vertex is the point whose two neighbors have equal heights. */
function findVertex(rule) {
  const [x] = integersWhere((input) => rule(input - 1) === rule(input + 1), -20, 20);
  return [x, rule(x)];
}

export const solvers = {
  "read-vertex": ({ figure }) => `(${findVertex(createPlotRule(figure)).join(", ")})`,
  "read-zeros": ({ figure }) => integersWhere((x) => createPlotRule(figure)(x) === 0).join(", "),
  "match-factored-form"({ figure }) {
    return (choice) => matchesPlot(formulasIn(choice)[0], figure);
  },
  "equation-from-graph"({ figure }) {
    return (answer) => matchesPlot(answer, figure);
  },
  "describe-shift"({ formulas }) {
    const [x, y] = findVertex(createRule(formulas.at(-1)));
    return `${x > 0 ? "Right" : "Left"} $${Math.abs(x)}$ and ${y > 0 ? "up" : "down"} $${Math.abs(y)}$`;
  },
  "describe-stretch"({ formulas }) {
    const height = createRule(formulas.at(-1))(1);
    return `It opens ${height > 0 ? "up" : "down"} and is ${Math.abs(height) > 1 ? "narrower" : "wider"}.`;
  },
  "shifted-zeros"({ stem }) {
    const [[h, k]] = readPoints(stem);
    return integersWhere((x) => (x - h) ** 2 + k === 0).join(", ");
  },
  range({ formulas }) {
    const rule = createRule(formulas.at(-1));
    const [x, y] = findVertex(rule);
    return `y${rule(x + 1) > y ? ">=" : "<="}${y}`;
  },
  "projectile-peak": ({ formulas }) =>
    Math.max(...range(40).map((quarters) => createRule(formulas.at(-1))(quarters / 4))),
  "projectile-landing": ({ formulas }) =>
    integersWhere((x) => createRule(formulas.at(-1))(x) === 0, 0, 20).join(", "),
  "line-intersection"({ formulas }) {
    const [parabola, line] = formulas.at(-1).split(", ").map(createRule);
    return integersWhere((x) => parabola(x) === line(x), -20, 20).join(", ");
  },
};
