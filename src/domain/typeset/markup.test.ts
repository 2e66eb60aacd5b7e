import { escapeMarkup, readMarkup } from "./markup";

test("reads prose, bold and math, a paragraph to a line", () => {
  expect(readMarkup("A **term** like $2x$ costs \\$5.\n\n$x=1$")).toEqual([
    [
      { kind: "text", text: "A ", bold: false },
      { kind: "text", text: "term", bold: true },
      { kind: "text", text: " like ", bold: false },
      { kind: "math", source: "2x" },
      { kind: "text", text: " costs $5.", bold: false },
    ],
    [{ kind: "math", source: "x=1" }],
  ]);
});

test("escaped text shows exactly as it was written", () => {
  const text = "pay $5 or $6, **now** \\$";
  expect(readMarkup(escapeMarkup(text))).toEqual([[{ kind: "text", text, bold: false }]]);
});
