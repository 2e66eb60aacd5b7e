import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import type { Command } from "../../domain/entry/editor";
import {
  INITIAL_KEY_BUFFER,
  interpretCaretChange,
  interpretTextChange,
  type KeyBufferChange,
} from "../../domain/entry/key-buffer";

export interface HardwareKeysProps {
  readonly ref: Ref<{ focus: () => void }>;
  readonly label: string;
  readonly text: string;
  readonly speech: string;
  readonly autoFocus: boolean;
  readonly disabled: boolean;
  /** Characters that were typed or pasted. */
  readonly onText: (text: string) => void;
  readonly onCommand: (command: Command) => void;
  readonly onSubmit: () => void;
  readonly onFocusChange: (focused: boolean) => void;
}

/** Props for a view whose buttons must leave the focus in the field. On phones they all do. */
export const KEEPS_FOCUS = {};

/** The field as a hardware keyboard and a screen reader meet it. It draws nothing. */
export function HardwareKeys(props: HardwareKeysProps): ReactElement {
  const { label, speech, disabled } = props;
  return (
    <>
      <View
        accessible
        aria-label={label}
        aria-valuetext={speech}
        aria-disabled={disabled}
        style={StyleSheet.absoluteFill}
      />
      {!disabled && <HiddenInput {...props} />}
    </>
  );
}

/** Receives hardware keyboard input without opening the soft keyboard. */
function HiddenInput({
  ref,
  autoFocus,
  onText,
  onCommand,
  onSubmit,
  onFocusChange,
}: HardwareKeysProps): ReactElement {
  const input = useRef<TextInput>(null);
  const buffer = useRef(INITIAL_KEY_BUFFER);
  const caretCheck = useRef(0);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  useEffect(() => () => cancelAnimationFrame(caretCheck.current), []);

  const restoreCaret = (): void => {
    const { caret } = buffer.current;
    input.current?.setSelection(caret, caret);
  };

  const applyChange = (change: KeyBufferChange): void => {
    buffer.current = change.buffer;
    if (change.insertedText) onText(change.insertedText);
    if (change.command) onCommand(change.command);
  };

  const handleSelection = (start: number, end: number): void => {
    if (start === end) applyChange(interpretCaretChange(buffer.current, start));
    if (start !== end || start !== buffer.current.caret) restoreCaret();
  };

  return (
    <TextInput
      ref={input}
      aria-hidden
      defaultValue={INITIAL_KEY_BUFFER.text}
      autoFocus={autoFocus}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      caretHidden
      // A single-line input would turn a paste's line breaks into spaces.
      multiline
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      onChangeText={(text) => applyChange(interpretTextChange(buffer.current, text))}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        // A typed key's two events come in either order, so the caret is judged after both.
        cancelAnimationFrame(caretCheck.current);
        caretCheck.current = requestAnimationFrame(() =>
          handleSelection(selection.start, selection.end),
        );
      }}
      onFocus={() => {
        restoreCaret();
        onFocusChange(true);
      }}
      onBlur={() => onFocusChange(false)}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: "100%", height: 1, opacity: 0, pointerEvents: "none" },
});
