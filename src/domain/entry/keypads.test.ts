import fc from "fast-check";
import { sumBy } from "es-toolkit";
import { formulaFaults } from "../typeset/faults";
import { fullKeypad, skillKeypad } from "./keypads";
import { pressesFor, textAfter } from "./presses";

const BASE_KEY_IDS = [..."0123456789.-/^x", "delete", "left", "right"];
const PAGE_NAMES = ["numbers", "letters", "capitals", "signs"];
/** Seven keys of 44 points fill a screen 320 points wide. */
const MAX_COLUMN_COUNT = 7;

const anyExtraKeys = fc.subarray([..."yn+=(),<>≤≥±√×%", "or", "None", "Undefined"]);
const getKeyIds = (rows) => rows.flat().map(({ key }) => key.id);
const countColumns = (row) =>
  sumBy(row, ({ span }) => span) / Math.min(...row.map(({ span }) => span));

describe("skill keypad", () => {
  test("has each base key and extra key exactly once", () => {
    const property = fc.property(anyExtraKeys, (extraKeys) => {
      expect(getKeyIds(skillKeypad(extraKeys)).sort()).toEqual(
        [...BASE_KEY_IDS, ...extraKeys].sort(),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test("has no key narrower than a seventh of its row", () => {
    const property = fc.property(anyExtraKeys, (extraKeys) => {
      expect(Math.max(...skillKeypad(extraKeys).map(countColumns))).toBeLessThanOrEqual(
        MAX_COLUMN_COUNT,
      );
    });
    fc.assert(property, { seed: 2 });
  });

  test("enters a quadratic formula result", () => {
    expect(textAfter(pressesFor("(3±sqrt(5))/2", [..."+±√(),"]))).toBe("(3±sqrt(5))/2");
  });

  test("cannot enter an answer that needs a missing key", () => {
    expect(pressesFor("x+1", [])).toBeUndefined();
  });
});

describe("full keypad", () => {
  const rows = PAGE_NAMES.flatMap(fullKeypad);

  test("has every letter and every Algebra I symbol", () => {
    const expectedIds = [..."abcdefghijklmnopqrstuvwxyzAPV+×÷=≠<>≤≥±√∛|()[],%π_", "or", "and"];
    expect(getKeyIds(rows)).toEqual(expect.arrayContaining([...BASE_KEY_IDS, ...expectedIds]));
  });

  test("keeps its height on every page", () => {
    expect(PAGE_NAMES.map((page) => fullKeypad(page).length)).toEqual([5, 5, 5, 5]);
  });

  test("has a glyph for every key cap", () => {
    const caps = rows.flat().flatMap(({ key }) => (key.cap.kind === "math" ? key.cap.text : []));
    expect(caps.flatMap(formulaFaults)).toEqual([]);
  });
});
