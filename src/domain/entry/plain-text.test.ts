import { keyOf } from "./keys";
import { editPlainText } from "./plain-text";

/** In `markedText` and in the result, "|" marks the caret or each end of the selection. */
function pressKey(markedText, keyId) {
  const [before, selected, after] = markedText.split("|");
  const selection = {
    start: before.length,
    end: before.length + (after === undefined ? 0 : selected.length),
  };
  const {
    text,
    selection: { start },
  } = editPlainText({ text: markedText.replaceAll("|", ""), selection }, keyOf(keyId).command);
  return `${text.slice(0, start)}|${text.slice(start)}`;
}

test.each([
  ["solve 2|=8", "x", "solve 2x|=8"],
  ["1|", "/", "1/|"],
  ["x|+1|=3", "^", "x^|=3"],
  ["is it |", "None", "is it no solution|"],
  ["12|3", "delete", "1|3"],
  ["1|23|4", "delete", "1|4"],
  ["|12", "delete", "|12"],
  ["help 😭|", "delete", "help |"],
  ["12|", "left", "1|2"],
  ["|😭", "right", "😭|"],
  ["12|", "right", "12|"],
])("%s with the %s key becomes %s", (markedText, keyId, expected) => {
  expect(pressKey(markedText, keyId)).toBe(expected);
});

test("a selection past the end of the text is clamped", () => {
  expect(editPlainText({ text: "", selection: { start: 9, end: 9 } }, keyOf("7").command)).toEqual({
    text: "7",
    selection: { start: 1, end: 1 },
  });
});
