import { describeFigure } from "./describe";

const AXIS = { min: -6, max: 6 };
const TABLE = { kind: "table", head: ["Tacos", "Dollars"], rows: [["$2$", "$6$"]] };

const describePlots = (...plots) => describeFigure({ kind: "plane", x: AXIS, y: AXIS, plots });

test("a line is given by grid points, not by its slope or equation", () => {
  expect(describePlots({ kind: "line", a: 3, b: 2, c: 4 })).toBe(
    "A coordinate plane. The $x$-axis runs from $-6$ to $6$. The $y$-axis runs from $-6$ to $6$. " +
      "A line passes through $(-2, 5)$, $(0, 2)$ and $(2, -1)$.",
  );
});

test.each([
  [
    "a vertical line",
    { kind: "line", a: 1, b: 0, c: 3 },
    "through $(3, -1)$, $(3, 0)$ and $(3, 1)$.",
  ],
  ["a strict boundary", { kind: "line", a: 1, b: 1, c: 0, comparator: "<" }, "A dashed line"],
  [
    "a region with negative b",
    { kind: "line", a: 2, b: -1, c: 1, comparator: "<=" },
    "The region above it is shaded.",
  ],
  [
    "a region beside a vertical line",
    { kind: "line", a: -1, b: 0, c: 2, comparator: ">" },
    "to the left of it",
  ],
  [
    "a parabola, without naming its vertex",
    { kind: "parabola", a: 2, vertex: [3, -1] },
    "A U-shaped curve passes through $(2, 1)$, $(3, -1)$ and $(4, 1)$.",
  ],
  [
    "an exponential curve",
    { kind: "exponential", start: 1, factor: 2 },
    "through $(0, 1)$, $(1, 2)$ and $(2, 4)$.",
  ],
  [
    "a point, without its ordered pair",
    { kind: "point", at: [-2, 5], label: "A" },
    "A dot labeled $A$ is $2$ left and $5$ up from the origin.",
  ],
])("describes %s", (_, plot, expected) => {
  expect(describePlots(plot)).toContain(expected);
});

test("several graphs are numbered as in the drawing", () => {
  expect(
    describePlots({ kind: "line", a: 1, b: 1, c: 0 }, { kind: "line", a: 0, b: 1, c: 2 }),
  ).toMatch(/labeled \$1\$.*labeled \$2\$/);
});

test.each(
  [
    [
      { kind: "number-line", axis: AXIS, intervals: [{ from: { at: 2, open: true } }] },
      "It is shaded to the right of an open circle at $2$.",
    ],
    [TABLE, "Tacos: $2$; Dollars: $6$."],
    [
      { kind: "plane", x: AXIS, y: AXIS, plots: [], table: TABLE },
      "Dollars: $6$. A coordinate plane.",
    ],
    [
      { kind: "area-model", top: ["x", "4"], side: ["3"], cells: [["3x", null]] },
      "Inside row 1: $3x$ and a question mark.",
    ],
    [
      { kind: "balance", left: { boxes: 2, units: 1 }, right: { boxes: 0, units: 7 } },
      "The left pan holds 2 boxes marked $x$ and 1 unit weight. The right pan holds 7 unit weights.",
    ],
    [{ kind: "dot-plot", axis: AXIS, values: [3, 1, 3] }, "It has 1 dot at $1$ and 2 dots at $3$."],
    [
      { kind: "box-plot", axis: AXIS, summary: [0, 1, 2, 4, 6] },
      "The box runs from $1$ to $4$, with a line inside it at $2$.",
    ],
    [
      {
        kind: "scatter-plot",
        x: AXIS,
        y: AXIS,
        points: [
          [3, 1],
          [1, 2],
        ],
      },
      "Its dots are at $(1, 2)$ and $(3, 1)$.",
    ],
  ].map(([figure, expected]) => ({ figure, expected })),
)("supplies the data of a $figure.kind", ({ figure, expected }) => {
  expect(describeFigure(figure)).toContain(expected);
});
