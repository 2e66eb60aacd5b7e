import fc from "fast-check";
import { findFigureFaults, findLabelFaults } from "./faults";
import { createSquare, hasOverlap } from "./geometry";
import { createViewport, layoutFigure } from "./layout";
import { createPlaneFrame } from "./plane-frame";
import { layoutGraph, layoutRegion } from "./plots";

const AXIS = { min: -6, max: 6 };
const VIEWPORT = createViewport(288, 1);
const FRAME = createPlaneFrame({ x: AXIS, y: AXIS }, VIEWPORT);

const anyInteger = (min, max) => fc.integer({ min, max });
const getLabelSources = (figure) =>
  layoutFigure(figure, VIEWPORT).labels.map(({ source }) => source);

describe("coordinate plane", () => {
  test("equal steps make square cells", () => {
    const { area } = createPlaneFrame({ x: AXIS, y: { min: -2, max: 6 } }, VIEWPORT);
    expect(area.width / 12).toBeCloseTo(area.height / 8);
  });

  test("both ends of a drawn line satisfy its equation", () => {
    const property = fc.property(
      anyInteger(-4, 4),
      anyInteger(-4, 4),
      anyInteger(-5, 5),
      (a, b, c) => {
        fc.pre(a !== 0 || b !== 0);
        const [outline] = layoutGraph({ kind: "line", a, b, c }, 0, FRAME).outlines;
        expect(outline.map(FRAME.toData).map(([x, y]) => a * x + b * y)).toEqual([
          expect.closeTo(c),
          expect.closeTo(c),
        ]);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test("a tick label does not cover the crossing of two lines", () => {
    const plots = [
      { kind: "line", a: 1, b: 1, c: -3 },
      { kind: "line", a: 1, b: -1, c: 1 },
    ];
    const { labels } = layoutFigure({ kind: "plane", x: AXIS, y: AXIS, plots }, VIEWPORT);
    const crossing = createSquare(FRAME.toScene([-1, -2]), 3);
    expect(labels.filter(({ bounds }) => hasOverlap(bounds, crossing))).toEqual([]);
  });

  test("an absolute value graph reaches its vertex exactly", () => {
    const [outline] = layoutGraph(
      { kind: "absolute", a: 3, vertex: [1.23, -2] },
      0,
      FRAME,
    ).outlines;
    expect(outline).toContainEqual(FRAME.toScene([1.23, -2]));
  });

  test.each([
    [1, ">", [2, 6]],
    [1, "<=", [-6, 2]],
    [-1, ">", [-6, -2]],
  ])("%dy %s 2 is shaded over the y range %j", (b, comparator, expected) => {
    const [{ path }] = layoutRegion({ kind: "line", a: 0, b, c: 2, comparator }, 0, false, FRAME);
    const yValues = [...path.matchAll(/ ([\d.]+)/g)].map(([, y]) =>
      Math.round(FRAME.toData([0, Number(y)])[1]),
    );
    expect([Math.min(...yValues), Math.max(...yValues)]).toEqual(expected);
  });

  test.each([
    ["<", true],
    [">=", false],
  ])("the boundary of %s has dashed = %s", (comparator, expected) => {
    expect(
      layoutGraph({ kind: "line", a: 1, b: 1, c: 0, comparator }, 0, FRAME).shapes[0].dashed,
    ).toBe(expected);
  });
});

describe("number line", () => {
  test("decimal ticks show no floating-point error", () => {
    expect(getLabelSources({ kind: "number-line", axis: { min: 0, max: 0.4, step: 0.1 } })).toEqual(
      ["0", "0.1", "0.2", "0.3", "0.4"],
    );
  });

  test("thirds are labelled as fractions", () => {
    expect(getLabelSources({ kind: "number-line", axis: { min: 0, max: 1, step: 1 / 3 } })).toEqual(
      ["0", "1/3", "2/3", "1"],
    );
  });

  test("a long range is labelled at round values", () => {
    expect(getLabelSources({ kind: "number-line", axis: { min: -1000, max: 1000 } })).toEqual([
      "-1000",
      "-500",
      "0",
      "500",
      "1000",
    ]);
  });
});

test("a balance draws each box and each weight", () => {
  const sources = getLabelSources({
    kind: "balance",
    left: { boxes: 2, units: 1 },
    right: { boxes: 0, units: 7 },
  });
  expect(sources.join("")).toBe("xx11111111");
});

describe("labels neither overlap nor clip", () => {
  const anyAxis = fc
    .tuple(anyInteger(-10, 3), anyInteger(4, 20), fc.constantFrom(0.5, 1, 1, 1, 2, 5, 100, 2500))
    .map(([first, count, step]) => ({ min: first * step, max: (first + count) * step, step }));
  const anyTick = ({ min, max, step }) =>
    anyInteger(min / step, max / step).map((index) => index * step);
  const anyName = fc.constantFrom("A", "-7/3", "sqrt(20)", "(-2, 5)");
  const anyTerms = (length) =>
    fc.array(fc.constantFrom(null, "x", "-12", "-144x^3", "1/2"), {
      minLength: length,
      maxLength: length,
    });
  const anyPan = fc.record({ boxes: fc.nat(6), units: fc.nat(30) });
  const anyPlot = (x, y) =>
    fc.oneof(
      fc.record({
        kind: fc.constant("point"),
        at: fc.tuple(anyTick(x), anyTick(y)),
        label: anyName,
      }),
      fc.record({
        kind: fc.constantFrom("parabola", "absolute"),
        a: fc.constantFrom(-2, 0.5, 1),
        vertex: fc.tuple(anyTick(x), anyTick(y)),
      }),
    );

  test.each([
    [
      "number-line",
      anyAxis.chain((axis) =>
        fc
          .array(fc.record({ at: anyTick(axis), label: anyName }), { maxLength: 4 })
          .map((points) => ({ axis, points })),
      ),
    ],
    [
      "plane",
      fc
        .tuple(anyAxis, anyAxis)
        .chain(([x, y]) =>
          fc.array(anyPlot(x, y), { maxLength: 3 }).map((plots) => ({ x, y, plots })),
        ),
    ],
    [
      "dot-plot",
      anyAxis.chain((axis) => fc.array(anyTick(axis)).map((values) => ({ axis, values }))),
    ],
    [
      "area-model",
      fc.record({ top: anyTerms(3), side: anyTerms(2), cells: fc.tuple(anyTerms(3), anyTerms(3)) }),
    ],
    ["balance", fc.record({ left: anyPan, right: anyPan })],
  ])("in any %s, at any width and text size", (kind, anyData) => {
    const property = fc.property(
      anyData,
      anyInteger(248, 428),
      fc.constantFrom(1, 2),
      (data, width, fontScale) => {
        expect(
          findLabelFaults(layoutFigure({ kind, ...data }, createViewport(width, fontScale))),
        ).toEqual([]);
      },
    );
    fc.assert(property, { seed: 2, numRuns: 200 });
  });
});

test.each([
  [
    { kind: "number-line", axis: AXIS, points: [{ at: 7 }] },
    "value 7 is outside the axis range [-6, 6]",
  ],
  [
    { kind: "plane", x: AXIS, y: AXIS, plots: [{ kind: "line", a: 0, b: 1, c: 9 }] },
    "line is entirely outside the axes",
  ],
  [{ kind: "table", head: ["x", "y"], rows: [["1"]] }, "row 0 has 1 cells, expected 2"],
])("invalid figure data %# is reported", (figure, expected) => {
  expect(findFigureFaults(figure)).toEqual([expected]);
});
