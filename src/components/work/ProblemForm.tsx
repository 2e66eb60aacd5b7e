import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View, type TextInput } from "react-native";
import { SPACE } from "../../constants/theme";
import { checkWork } from "../../domain/algebra/work/check-work";
import { splitWork } from "../../domain/algebra/work/split-work";
import { proseOf } from "../../domain/typeset/markup";
import { Keypad } from "../keypad/Keypad";
import { useKeypadSwitch } from "../keypad/useKeypadSwitch";
import { useTextEntry } from "../keypad/useTextEntry";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TextField } from "../ui/TextField";
import { useTheme } from "../ui/theme";
import { ProblemCard } from "./ProblemCard";

interface Props {
  readonly header: ReactNode;
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  /** Receives a readable problem, and any lines of work that were entered under it. */
  readonly onSubmit: (problem: string, lines: string[]) => void;
}

export function ProblemForm({ header, text, onChangeText, onSubmit }: Props): ReactElement {
  const { largeText } = useTheme();
  const { entry, inputProps } = useTextEntry(text, onChangeText);
  const inputRef = useRef<TextInput>(null);
  const { isKeypadShown, hideKeypad, buttonProps } = useKeypadSwitch(inputRef, "keypad");
  const [refusal, setRefusal] = useState<{ text: string; message: string }>();
  // Parsing and typesetting run after the keystroke has been painted.
  const [preview] = checkWork(splitWork(useDeferredValue(text)).slice(0, 1)).lines;

  const submitProblem = (): void => {
    const [problem = "", ...lines] = splitWork(text);
    const message = checkWork([problem, ...lines]).lines[0]?.message;
    Keyboard.dismiss();
    if (!message) return onSubmit(problem, lines);
    setRefusal({ text, message: proseOf(message) });
    // At large text sizes the message needs the keypad's space.
    if (largeText) hideKeypad();
  };

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footerStyle={styles.footer}
      footer={
        <>
          <View style={styles.row}>
            <IconButton {...buttonProps} />
            <Button label="Start checking" onPress={submitProblem} style={styles.submit} />
          </View>
          {isKeypadShown && <Keypad entry={entry} keys="full" />}
        </>
      }
    >
      <TextField
        {...inputProps}
        ref={inputRef}
        label="The problem"
        placeholder="3(x-2)=12"
        error={refusal?.text === text ? refusal.message : undefined}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        showSoftInputOnFocus={!isKeypadShown}
        style={styles.input}
      />
      {preview?.status === "problem" ? (
        <ProblemCard problem={preview} label="I read this as" />
      ) : (
        <AppText color="muted">
          Copy a problem from your worksheet, with any words like “Factor”. Then enter your own
          lines, and see the first one that goes wrong. It is free and works offline.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  footer: { gap: 0, padding: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  submit: { flex: 1 },
  input: { maxHeight: 160 },
});
