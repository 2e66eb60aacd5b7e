import { compact } from "es-toolkit";
import { floatValue } from "../../../../test/support/float-value";
import { parseExpression } from "../../algebra/syntax/parse";
import { findFigureFaults } from "../faults";
import { evaluateGraph } from "../graphs";
import { buildGraphModel } from "./graph-model";

const LINE = { kind: "line", slope: 1, intercept: 0 };
const PARABOLA = { kind: "parabola", a: 1, vertex: [0, 0] };

function listReachableModels(initialState) {
  const models = new Map([[JSON.stringify(initialState), buildGraphModel(initialState)]]);
  for (const { parameters } of models.values()) {
    for (const state of compact(
      parameters.flatMap(({ decreased, increased }) => [decreased, increased]),
    )) {
      const key = JSON.stringify(state);
      if (!models.has(key)) models.set(key, buildGraphModel(state));
    }
  }
  return [...models.values()];
}

test.each([
  ["y=x", LINE],
  ["y=-(1/2)x-3", { ...LINE, slope: -0.5, intercept: -3 }],
  ["y=2", { ...LINE, slope: 0, intercept: 2 }],
  ["y=x^2", PARABOLA],
  ["y=-(x+2)^2+1", { ...PARABOLA, a: -1, vertex: [-2, 1] }],
])("writes %s as a textbook does", (expected, state) => {
  expect(buildGraphModel(state).equation).toBe(expected);
});

test.each([LINE, PARABOLA])("every reachable $kind matches its equation", (initialState) => {
  for (const { equation, figure } of listReachableModels(initialState)) {
    const rightSide = parseExpression(equation.replace("y=", ""));
    expect(evaluateGraph(figure.plots[0], 1.7)).toBeCloseTo(floatValue(rightSide, { x: 1.7 }));
  }
});

test("every reachable slope triangle fits the plane", () => {
  expect(listReachableModels(LINE).flatMap(({ figure }) => findFigureFaults(figure))).toEqual([]);
});

test("dragging the intercept keeps the slope", () => {
  expect(buildGraphModel(LINE).handles[0].moveTo([1.5, 2.3])).toEqual({ ...LINE, intercept: 2 });
});

test("dragging the second point changes the slope", () => {
  expect(buildGraphModel(LINE).handles[1].moveTo([3, -6.2])).toEqual({ ...LINE, slope: -2 });
});

test("a vertex dragged off the plane stops at the end of its range", () => {
  expect(buildGraphModel(PARABOLA).handles[0].moveTo([40, -1.2]).vertex).toEqual([4, -1]);
});

test("the stretch of a parabola skips zero", () => {
  expect(buildGraphModel({ ...PARABOLA, a: 0.5 }).parameters[0].decreased.a).toBe(-0.5);
});
