import { sum } from "es-toolkit";
import { getColumnWidths } from "./table";

const TABLE = {
  kind: "table",
  head: ["Words", "$x$"],
  rows: [["twice the sum of a number and four", "$2(x+4)$"]],
};
const METRICS = { width: 248, fontSize: 15, padding: 8 };

test("columns fill the available width", () => {
  expect(sum(getColumnWidths(TABLE, METRICS))).toBeCloseTo(248);
});

test("the column that wraps gets more width", () => {
  const [wordsWidth, formulaWidth] = getColumnWidths(TABLE, METRICS);
  expect(wordsWidth).toBeGreaterThan(formulaWidth);
});

test("large text widens the table instead of breaking a word or formula", () => {
  expect(sum(getColumnWidths(TABLE, { ...METRICS, width: 200, fontSize: 30 }))).toBeGreaterThan(
    200,
  );
});
