import fc from "fast-check";
import { TWO_VARIABLE_PROBLEMS } from "../../../../../test/support/arbitrary-problems";
import { floatValue } from "../../../../../test/support/float-value";
import { isTrueAt, solveText } from "../../../../../test/support/solution-steps";
import { itemsOf } from "../../syntax/traverse";

const SAMPLING = { seed: 9, numRuns: 80 };

function assertForTopic(topic, check) {
  fc.assert(
    fc.property(TWO_VARIABLE_PROBLEMS[topic], (text) => check(solveText(text))),
    SAMPLING,
  );
}

function toCoordinates([x, y]) {
  return { x: floatValue(x), y: floatValue(y) };
}

/** The vector (a, b) that is perpendicular to the line ax + by = c. */
function measureNormal({ sides: [left, right] }) {
  const evaluate = (x, y) => floatValue(left, { x, y }) - floatValue(right, { x, y });
  return [evaluate(1, 0) - evaluate(0, 0), evaluate(0, 1) - evaluate(0, 0)];
}

function isLineThrough(line, point, [run, rise]) {
  const { x, y } = toCoordinates(point);
  return (
    isTrueAt(line, { x, y }) &&
    isTrueAt(line, { x: x + run, y: y + rise }) &&
    !isTrueAt(line, { x: x - rise, y: y + run })
  );
}

test("a line through two points contains both", () => {
  assertForTopic("line through points", ({ problem, answer }) =>
    problem.facts.points.every((point) => isTrueAt(answer, toCoordinates(point))),
  );
});

test("a line from a point and a slope has that slope at that point", () => {
  assertForTopic("line with a slope", ({ problem: { facts }, answer }) =>
    isLineThrough(answer, facts.point, [1, floatValue(facts.slope)]),
  );
});

test("a parallel or perpendicular line has the required direction at its point", () => {
  assertForTopic("related line", ({ problem: { facts }, answer }) => {
    const [a, b] = measureNormal(facts.to);
    return isLineThrough(answer, facts.point, facts.kind === "parallel" ? [b, -a] : [a, b]);
  });
});

test.each(["intercepts", "graph", "vertex"])(
  "%s: every point of the answer is on the graph",
  (topic) => {
    assertForTopic(topic, ({ problem, answer }) =>
      itemsOf(answer).every(({ items }) => isTrueAt(problem.equation, toCoordinates(items))),
    );
  },
);

test("a graph is symmetric about its vertex", () => {
  assertForTopic("vertex", ({ problem, answer }) => {
    const { x } = toCoordinates(answer.items);
    const rule = problem.equation.sides[1];
    expect(floatValue(rule, { x: x - 1 })).toBeCloseTo(floatValue(rule, { x: x + 1 }), 6);
  });
});

test("each step towards vertex form keeps the function's value", () => {
  assertForTopic("vertex form", ({ problem, steps }) => {
    const point = { x: 1.37, y: floatValue(problem.equation.sides[1], { x: 1.37 }) };
    return steps.every(({ after }) => isTrueAt(after, point));
  });
});
