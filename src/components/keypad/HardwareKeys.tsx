import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { LIMITS } from "../../domain/algebra/limits";
import type { Command } from "../../domain/entry/editor";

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

const MIDDLE = 2 * LIMITS.characters;
const FILLER = "~".repeat(2 * MIDDLE);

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

/**
 * A hidden input that hears a hardware keyboard. Phones report neither arrows nor, on Android, any
 * hardware key, so it holds filler text, and keys are told from how its text and caret change.
 */
function HiddenInput({
  ref,
  autoFocus,
  onText,
  onCommand,
  onSubmit,
  onFocusChange,
}: HardwareKeysProps): ReactElement {
  const input = useRef<TextInput>(null);
  // Typing and Backspace leave the count of characters after the caret alone. Only arrows change it.
  const seen = useRef({ length: FILLER.length, afterCaret: MIDDLE });
  const caretCheck = useRef(0);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  useEffect(() => () => cancelAnimationFrame(caretCheck.current), []);

  const restoreCaret = (): void => {
    const caret = seen.current.length - seen.current.afterCaret;
    input.current?.setSelection(caret, caret);
  };

  const hearText = (text: string): void => {
    const { length, afterCaret } = seen.current;
    seen.current.length = text.length;
    if (text.length < length) onCommand({ kind: "delete" });
    else onText(text.slice(length - afterCaret, text.length - afterCaret));
  };

  const hearCaret = (start: number, end: number): void => {
    const moved = start - (seen.current.length - seen.current.afterCaret);
    if (start !== end || Math.abs(moved) > 1) restoreCaret();
    else if (moved !== 0) {
      seen.current.afterCaret -= moved;
      onCommand({ kind: moved > 0 ? "right" : "left" });
    }
  };

  return (
    <TextInput
      ref={input}
      aria-hidden
      defaultValue={FILLER}
      autoFocus={autoFocus}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      smartInsertDelete={false}
      caretHidden
      // A single-line input would turn a paste's line breaks into spaces.
      multiline
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      onChangeText={hearText}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        // A typed key's two events come in either order, so the caret is judged after both.
        cancelAnimationFrame(caretCheck.current);
        caretCheck.current = requestAnimationFrame(() => hearCaret(selection.start, selection.end));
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
