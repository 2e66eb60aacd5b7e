import { compact } from "es-toolkit";
import { getStringAsync } from "expo-clipboard";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { LIMITS } from "../../domain/algebra/limits";
import { wholeRow } from "../../domain/entry/cursor";
import { describeCursor } from "../../domain/entry/describe-cursor";
import { speakRow } from "../../domain/typeset/speech";
import { announce } from "../ui/announce";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { LiveMessage } from "../ui/LiveMessage";
import { themedStyles } from "../ui/theme";
import { EntryView } from "./EntryView";
import { HardwareKeys, KEEPS_FOCUS } from "./HardwareKeys";
import type { MathEntry } from "./useMathEntry";

const LIMIT_MESSAGES = {
  characters: `That is too long. Use at most ${LIMITS.characters} characters.`,
  nesting: "That has too many fractions, powers or roots inside each other.",
} as const;
/** A screen reader reads the entry back when the typing pauses. */
const READ_BACK_AFTER_MS = 900;

interface Props {
  readonly entry: MathEntry;
  /** What a screen reader calls it. */
  readonly label: string;
  readonly placeholder?: string;
  /** Enter was pressed on a hardware keyboard. */
  readonly onSubmit?: (text: string) => void;
  /** The field was tapped. */
  readonly onPress?: () => void;
  /** The learner changed the text. */
  readonly onChange?: (text: string) => void;
  /** Takes a paste of several lines. Without it, they are entered as a list. */
  readonly onPasteLines?: (lines: string[]) => void;
  readonly status?: "correct" | "incorrect";
  readonly disabled?: boolean;
  readonly autoFocus?: boolean;
}

/** Shows an entry as typeset math with a cursor, and hears a hardware keyboard and paste. */
export function MathField({
  entry,
  label,
  placeholder,
  onSubmit,
  onPress,
  onChange,
  onPasteLines,
  status,
  disabled = false,
  autoFocus = true,
}: Props): ReactElement {
  const styles = useStyles();
  const state = useSyncExternalStore(entry.subscribe, entry.getState);
  const text = useSyncExternalStore(entry.subscribe, entry.getText);
  const [focused, setFocused] = useState(false);
  const keys = useRef<{ focus: () => void }>(null);
  const speech = speakRow(wholeRow(state.cursor)) || "empty";

  const cursorDescription = describeCursor(state.cursor);

  useEffect(() => {
    if (text === "" || disabled) return;
    const message = compact([`Entered: ${speech}`, cursorDescription]).join(". ");
    const timer = setTimeout(() => announce(message), READ_BACK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text, disabled, speech, cursorDescription]);

  const reportEdit = useEffectEvent(() => onChange?.(entry.getText()));
  useEffect(() => entry.subscribe((byLearner) => byLearner && reportEdit()), [entry]);

  const receive = (characters: string): void => {
    const lines = characters.split(/[\r\n]+/).flatMap((line) => line.trim() || []);
    if (characters.length === 1) entry.send({ kind: "type", text: characters });
    else if (lines.length > 1 && onPasteLines) onPasteLines(lines);
    else entry.send({ kind: "paste", text: lines.join(", ") });
  };
  // A clipboard that the learner will not share is as good as empty.
  const paste = (): void =>
    void getStringAsync()
      .catch(() => "")
      .then(receive);

  return (
    <View style={styles.field}>
      <View
        style={[styles.frame, focused && !disabled && styles.focused, status && styles[status]]}
        {...KEEPS_FOCUS}
      >
        <HardwareKeys
          ref={keys}
          label={label}
          text={text}
          speech={speech}
          autoFocus={autoFocus}
          disabled={disabled}
          onText={receive}
          onCommand={entry.send}
          onSubmit={() => onSubmit?.(entry.getText())}
          onFocusChange={setFocused}
        />
        <EntryView
          cursor={state.cursor}
          placeholder={placeholder}
          disabled={disabled}
          onPlace={(stop) => {
            entry.send({ kind: "place", stop });
            keys.current?.focus();
            onPress?.();
          }}
          onLongPress={paste}
        />
        {onPasteLines && text === "" && !disabled && (
          <IconButton icon="clipboard" label="Paste" onPress={paste} />
        )}
        {status === "correct" && <Icon name="check" color="accent" />}
        {status === "incorrect" && <Icon name="x" color="danger" />}
      </View>
      {state.exceededLimit && (
        <LiveMessage message={LIMIT_MESSAGES[state.exceededLimit]}>
          <AppText variant="captionStrong" color="danger">
            {LIMIT_MESSAGES[state.exceededLimit]}
          </AppText>
        </LiveMessage>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  field: { gap: SPACE.xs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  correct: {
    paddingRight: SPACE.md,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  incorrect: {
    paddingRight: SPACE.md,
    borderColor: colors.danger,
    backgroundColor: tones.danger.tint,
  },
}));
