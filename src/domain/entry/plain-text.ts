import type { Command } from "./editor";

export interface TextSelection {
  readonly start: number;
  readonly end: number;
}

export interface TextState {
  readonly text: string;
  readonly selection: TextSelection;
}

function replaceRange(text: string, start: number, end: number, inserted = ""): TextState {
  const caret = start + inserted.length;
  return {
    text: text.slice(0, start) + inserted + text.slice(end),
    selection: { start: caret, end: caret },
  };
}

/** Applies a keypad command to the value of an ordinary text input. */
export function editPlainText({ text, selection }: TextState, command: Command): TextState {
  // `selection` is stale after the owner of the input replaces `text`.
  const start = Math.min(selection.start, text.length);
  const end = Math.min(selection.end, text.length);
  // Steps are whole code points, so that a surrogate pair is never split.
  const previous = start < end ? start : start - ([...text.slice(0, start)].pop()?.length ?? 0);
  const next = start < end ? end : end + ([...text.slice(end, end + 2)][0]?.length ?? 0);
  const moveCaret = (index: number): TextState => replaceRange(text, index, index);

  switch (command.kind) {
    case "type":
    case "paste":
      return replaceRange(text, start, end, command.text);
    case "replace":
      // An empty replacement clears the input. A phrase such as "no solution" is only inserted.
      if (command.text === "") return replaceRange(text, 0, text.length);
      return replaceRange(text, start, end, command.text);
    case "fraction":
      return replaceRange(text, start, end, "/");
    case "delete":
      return replaceRange(text, previous, end);
    case "deleteForward":
      return replaceRange(text, start, next);
    case "left":
      return moveCaret(previous);
    case "right":
      return moveCaret(next);
    case "start":
      return moveCaret(0);
    case "end":
      return moveCaret(text.length);
    case "place":
      return moveCaret(command.stop);
  }
}
