import { useDeferredValue, useRef, type ReactElement } from "react";
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from "react-native";
import { SPACE } from "../../constants/theme";
import { previewMessage } from "../../domain/tutor/preview";
import { Keypad } from "../keypad/Keypad";
import { useKeypadSwitch } from "../keypad/useKeypadSwitch";
import { useTextEntry } from "../keypad/useTextEntry";
import { MathText } from "../math/MathText";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";

interface Props {
  readonly text: string;
  readonly placeholder: string;
  readonly disabled: boolean;
  /** An attached question can be sent without text. */
  readonly allowsEmpty: boolean;
  readonly onChangeText: (text: string) => void;
  readonly onSend: () => void;
}

export function Composer({
  text,
  placeholder,
  disabled,
  allowsEmpty,
  onChangeText,
  onSend,
}: Props): ReactElement {
  const { entry, inputProps } = useTextEntry(text, onChangeText);
  const inputRef = useRef<TextInput>(null);
  const { isKeypadShown, hideKeypad, buttonProps } = useKeypadSwitch(inputRef, "keyboard");
  // Parsing and typesetting run after the keystroke has been painted.
  const preview = previewMessage(useDeferredValue(text));
  const error = preview?.kind === "too-long" ? preview.message : undefined;
  const canSend = !disabled && !error && (allowsEmpty || text.trim() !== "");

  const sendMessage = (): void => {
    Keyboard.dismiss();
    hideKeypad();
    onSend();
  };

  return (
    <View>
      {preview?.kind === "problem" && !disabled && (
        <ScrollView
          testID="tutor-preview"
          tabIndex={0}
          style={styles.preview}
          contentContainerStyle={styles.previewContent}
        >
          <AppText variant="label" color="muted">
            I read this as
          </AppText>
          <MathText markup={preview.understood} align="left" />
        </ScrollView>
      )}
      <View style={styles.row}>
        <IconButton {...buttonProps} disabled={disabled} />
        <View style={styles.field}>
          <TextField
            {...inputProps}
            ref={inputRef}
            label="Your question"
            hideLabel
            placeholder={placeholder}
            error={error}
            multiline
            readOnly={disabled}
            aria-disabled={disabled}
            autoCapitalize="none"
            autoCorrect={false}
            showSoftInputOnFocus={!isKeypadShown}
            style={[styles.input, disabled && styles.disabled]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Ask"
          variant="primary"
          disabled={!canSend}
          onPress={sendMessage}
        />
      </View>
      {isKeypadShown && !disabled && <Keypad entry={entry} keys="full" />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { maxHeight: 96 },
  previewContent: { gap: 2, paddingTop: SPACE.md, paddingHorizontal: SPACE.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, padding: SPACE.sm },
  field: { flex: 1, marginRight: SPACE.xs },
  input: { maxHeight: 120 },
  disabled: { opacity: 0.45 },
});
