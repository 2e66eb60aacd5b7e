import fc from "fast-check";
import { floatValue } from "../../../test/support/float-value";
import { evaluateNotation } from "../../../test/support/notation-value";
import { parseExpression } from "../algebra/syntax/parse";
import { readNotation } from "../typeset/read";
import { typesetEntry } from "../typeset/typeset";
import { attempt } from "es-toolkit";
import { cursorAt, stopOf, wholeRow } from "./cursor";
import { describeCursor } from "./describe-cursor";
import { applyCommand, EMPTY_ENTRY, textOf } from "./editor";
import { keyOf } from "./keys";
import { nearestStop } from "./nearest-stop";

const VALUES = { x: 1.3, y: 0.7 };

function pressKeys(keyIds, entry = EMPTY_ENTRY) {
  return keyIds.split(" ").reduce((state, id) => applyCommand(state, keyOf(id).command), entry);
}

function pasteText(text, entry = EMPTY_ENTRY) {
  return applyCommand(entry, { kind: "paste", text });
}

const anyEntry = fc
  .array(fc.constantFrom(..."1 2 3 x y + - × / / ^ √ ( ) left right right delete".split(" ")), {
    minLength: 1,
    maxLength: 9,
  })
  .map((keyIds) => pressKeys(keyIds.join(" ")));

describe("typing", () => {
  test.each([
    ["x ^ 2 + 1", "x^2+1"],
    ["x ^ 1 2", "x^12"],
    ["x ^ 2 y ^ 3", "x^2y^3"],
    ["2 ^ - 3", "2^(-3)"],
    ["2 ^ ( n - 1 )", "2^(n-1)"],
    ["1 / 2 x", "(1/2)x"],
    ["1 / ( 2 x )", "1/(2x)"],
    ["- 3 / 4", "-3/4"],
    ["( x + 1 ) / 2", "(x+1)/2"],
    ["x + 1 / 2", "x+1/2"],
    ["√ 1 2 + 1", "sqrt(12)+1"],
    ["2 √ 3 / 3", "(2sqrt(3))/3"],
    ["x ≤ - 1 or x > 2", "x<=-1 or x>2"],
    ["( 1 / 2 , - 3 )", "(1/2, -3)"],
    ["2 space 1 / 2", "2 1/2"],
  ])("%s enters %s", (keyIds, expected) => {
    expect(textOf(pressKeys(keyIds))).toBe(expected);
  });

  test("a fraction started on its own takes a whole expression in each slot", () => {
    expect(textOf(pressKeys("/ x + 1 right x - 2"))).toBe("(x+1)/(x-2)");
  });

  test("a relation typed at the end of a slot goes after the structure", () => {
    expect(textOf(pressKeys("/ x right 2 = 5"))).toBe("x/2=5");
  });

  test("an exponent needs a base", () => {
    expect(textOf(pressKeys("^ 2"))).toBe("2");
  });

  test("a digit replaces an answer in words", () => {
    expect(textOf(pressKeys("None 4"))).toBe("4");
  });
});

describe("deleting", () => {
  test("undoes the last key press", () => {
    expect(textOf(pressKeys("( x + 1 ) / delete"))).toBe("(x+1)");
  });

  test("keeps the contents of a removed structure", () => {
    expect(textOf(pressKeys("√ 1 2 left left delete"))).toBe("12");
  });

  test("removes an answer in words at once", () => {
    expect(textOf(pressKeys("None delete"))).toBe("");
  });
});

describe("pasting", () => {
  test.each([
    ["x² − 3", "x^2-3"],
    ["x**2", "x^2"],
    ["2½", "2 1/2"],
    ["\u00a0x ≥ ４ ", "x>=4"],
    ["\\frac{x+1}{2}", "(x+1)/2"],
    ["$\\sqrt{12}$", "sqrt(12)"],
  ])("%s enters %s", (text, expected) => {
    expect(textOf(pasteText(text))).toBe(expected);
  });

  test("replaces an answer in words", () => {
    expect(textOf(pasteText("12", pressKeys("None")))).toBe("12");
  });
});

describe("limits", () => {
  test.each([
    ["10,000 characters", "1".repeat(10_000), "characters"],
    ["500 nested brackets", `${"(".repeat(500)}1${")".repeat(500)}`, "characters"],
    ["400 nested roots", "√".repeat(400), "nesting"],
    ["200 chained fractions", "1/".repeat(200), "nesting"],
  ])("a paste of %s is rejected and leaves the entry intact", (_, text, exceededLimit) => {
    const entry = pressKeys("4 2");
    expect(pasteText(text, entry)).toEqual({ ...entry, exceededLimit });
  });

  test("the next command clears the rejection", () => {
    expect(pressKeys("^", pasteText("1".repeat(10_000))).exceededLimit).toBeUndefined();
  });
});

describe("cursor", () => {
  test.each([
    ["1 2", undefined],
    ["1 2 left", "Cursor before 2"],
    ["/", "Cursor in the numerator"],
    ["1 / 2", "Cursor in the denominator"],
    ["x ^ 4 left", "Cursor in the exponent before 4"],
  ])("after %s is described as %s", (keyIds, expected) => {
    expect(describeCursor(pressKeys(keyIds).cursor)).toBe(expected);
  });

  test("a tap on the end of a numerator puts it there", () => {
    const entry = pasteText("1/2+3");
    const stop = nearestStop(typesetEntry(wholeRow(entry.cursor)).stops, 0.75, -0.9);
    expect(textOf(pressKeys("7", applyCommand(entry, { kind: "place", stop })))).toBe("17/2+3");
  });

  test("has one drawn stop for each of its positions", () => {
    const property = fc.property(anyEntry, ({ cursor }) => {
      const row = wholeRow(cursor);
      expect(typesetEntry(row).stops).toHaveLength(stopOf(cursorAt("end", row)) + 1);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test("moves without changing the text", () => {
    const property = fc.property(
      anyEntry,
      fc.constantFrom("left", "right", "start", "end"),
      (entry, kind) => {
        expect(textOf(applyCommand(entry, { kind }))).toBe(textOf(entry));
      },
    );
    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});

describe("any complete entry", () => {
  const samples = fc.sample(anyEntry, { seed: 3, numRuns: 6000 }).flatMap((entry) => {
    const [, displayedValue] = attempt(() => evaluateNotation(wholeRow(entry.cursor), VALUES));
    const text = textOf(entry);
    // The parser rejects "x2" and "++" as probable typing errors.
    const isComplete = Number.isFinite(displayedValue) && !/[xy]\d|\+\+/.test(text);
    return isComplete ? { text, displayedValue } : [];
  });
  const findMismatches = (evaluate) =>
    samples.filter(
      ({ text, displayedValue }) =>
        !(Math.abs(evaluate(text) - displayedValue) <= 1e-9 * (1 + Math.abs(displayedValue))),
    );

  test("is sampled often enough for the checks below", () => {
    expect(samples.length).toBeGreaterThan(500);
  });

  test("is parsed to the value that the field displays", () => {
    expect(findMismatches((text) => floatValue(parseExpression(text), VALUES))).toEqual([]);
  });

  test("displays the same value when restored from its text", () => {
    expect(findMismatches((text) => evaluateNotation(readNotation(text), VALUES))).toEqual([]);
  });
});
