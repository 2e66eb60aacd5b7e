import { useLayoutEffect, useMemo, useRef, useState } from "react";
import type { TextInputProps } from "react-native";
import { editPlainText, type TextSelection } from "../../domain/entry/plain-text";
import type { KeypadTarget } from "./Keypad";

interface TextEntry {
  /** For `Keypad`. Its identity is stable, so typing does not render the keys again. */
  readonly entry: KeypadTarget;
  readonly inputProps: Pick<
    TextInputProps,
    "value" | "onChangeText" | "selection" | "onSelectionChange"
  >;
}

/** Connects a `Keypad` to a controlled `TextInput`: keys insert plain text at the caret. */
export function useTextEntry(text: string, onChangeText: (text: string) => void): TextEntry {
  // Set only by the keypad. A permanently controlled selection breaks Android's autocorrect.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const selection = useRef<TextSelection>({ start: Infinity, end: Infinity });
  const latestProps = useRef({ text, onChangeText });
  useLayoutEffect(() => {
    latestProps.current = { text, onChangeText };
  });

  const entry = useMemo<KeypadTarget>(
    () => ({
      send: (command) => {
        const props = latestProps.current;
        const edited = editPlainText({ text: props.text, selection: selection.current }, command);
        selection.current = edited.selection;
        setRequestedSelection(edited.selection);
        if (edited.text !== props.text) props.onChangeText(edited.text);
      },
    }),
    [],
  );

  return {
    entry,
    inputProps: {
      value: text,
      selection:
        requestedSelection && requestedSelection.end <= text.length
          ? requestedSelection
          : undefined,
      onChangeText: (typedText) => {
        setRequestedSelection(undefined);
        onChangeText(typedText);
      },
      onSelectionChange: ({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
        setRequestedSelection(undefined);
      },
    },
  };
}
