import { LIMITS } from "../algebra/limits";
import type { Command } from "./editor";

/*
 * React Native reports no arrow keys, and on Android no hardware keys at all. A hidden text input
 * therefore holds filler text, and key presses are inferred from changes to its text and caret.
 */

export interface KeyBuffer {
  readonly text: string;
  readonly caret: number;
}

export interface KeyBufferChange {
  readonly buffer: KeyBuffer;
  readonly insertedText?: string;
  readonly command?: Command;
}

/** Alternating filler characters make Backspace and Delete produce different texts. */
export const INITIAL_KEY_BUFFER: KeyBuffer = {
  text: "~`".repeat(2 * LIMITS.characters),
  caret: 2 * LIMITS.characters,
};

export function interpretTextChange(previous: KeyBuffer, text: string): KeyBufferChange {
  const lengthChange = text.length - previous.text.length;
  const shiftedCaret = Math.max(0, previous.caret + lengthChange);
  if (lengthChange >= 0) {
    return {
      buffer: { text, caret: shiftedCaret },
      insertedText: text.slice(previous.caret, shiftedCaret),
    };
  }
  const isBackspace =
    text === previous.text.slice(0, shiftedCaret) + previous.text.slice(previous.caret);
  return isBackspace
    ? { buffer: { text, caret: shiftedCaret }, command: { kind: "delete" } }
    : {
        buffer: { text, caret: Math.min(previous.caret, text.length) },
        command: { kind: "deleteForward" },
      };
}

/** Only a move of one character is an arrow key. Any other leaves `buffer` as it was. */
export function interpretCaretChange(buffer: KeyBuffer, caret: number): KeyBufferChange {
  if (Math.abs(caret - buffer.caret) !== 1) return { buffer };
  return {
    buffer: { ...buffer, caret },
    command: { kind: caret > buffer.caret ? "right" : "left" },
  };
}
