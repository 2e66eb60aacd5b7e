import { INITIAL_KEY_BUFFER, interpretCaretChange, interpretTextChange } from "./key-buffer";

const { caret } = INITIAL_KEY_BUFFER;

function replaceRange(buffer, start, end, inserted = "") {
  return interpretTextChange(
    buffer,
    buffer.text.slice(0, start) + inserted + buffer.text.slice(end),
  );
}

test.each(["x", "~", "2x=8\nx=4"])("reports the insertion of %j", (text) => {
  expect(replaceRange(INITIAL_KEY_BUFFER, caret, caret, text).insertedText).toBe(text);
});

test("a removal before the caret is Backspace", () => {
  expect(replaceRange(INITIAL_KEY_BUFFER, caret - 1, caret).command).toEqual({ kind: "delete" });
});

test("a removal after the caret is Delete", () => {
  expect(replaceRange(INITIAL_KEY_BUFFER, caret, caret + 1).command).toEqual({
    kind: "deleteForward",
  });
});

test("typing after Delete reports the typed character, not filler", () => {
  const { buffer } = replaceRange(INITIAL_KEY_BUFFER, caret, caret + 1);
  expect(replaceRange(buffer, caret, caret, "7").insertedText).toBe("7");
});

test.each([
  [-1, "left"],
  [1, "right"],
])("a caret move of %d is the %s arrow", (offset, kind) => {
  expect(interpretCaretChange(INITIAL_KEY_BUFFER, caret + offset).command).toEqual({ kind });
});

test("the caret move caused by typing is not an arrow", () => {
  const { buffer } = replaceRange(INITIAL_KEY_BUFFER, caret, caret, "7");
  expect(interpretCaretChange(buffer, caret + 1)).toEqual({ buffer });
});

test("a caret jump is ignored", () => {
  expect(interpretCaretChange(INITIAL_KEY_BUFFER, 0)).toEqual({ buffer: INITIAL_KEY_BUFFER });
});
