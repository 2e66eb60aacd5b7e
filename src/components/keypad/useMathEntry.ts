import { useState } from "react";
import {
  applyCommand,
  EMPTY_ENTRY,
  textOf,
  type Command,
  type Entry,
} from "../../domain/entry/editor";

type Listener = (editedByLearner: boolean) => void;

/** What a keypad and a field share. It lives outside React, so a key press renders only the field. */
export interface MathEntry {
  readonly getText: () => string;
  readonly setText: (text: string) => void;
  readonly getState: () => Entry;
  readonly send: (command: Command) => void;
  readonly subscribe: (listener: Listener) => () => void;
}

function createMathEntry(initialText: string): MathEntry {
  const listeners = new Set<Listener>();
  let state = EMPTY_ENTRY;
  let text = "";
  const update = (command: Command, byLearner: boolean): void => {
    const textBefore = text;
    state = applyCommand(state, command);
    text = textOf(state);
    listeners.forEach((listener) => listener(byLearner && text !== textBefore));
  };
  update({ kind: "replace", text: initialText }, false);
  return {
    getText: () => text,
    setText: (replacement) => update({ kind: "replace", text: replacement }, false),
    getState: () => state,
    send: (command) => update(command, true),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useMathEntry(initialText = ""): MathEntry {
  const [entry] = useState(() => createMathEntry(initialText));
  return entry;
}
