import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { Command } from "../../domain/entry/editor";
import { fullKeypad, skillKeypad } from "../../domain/entry/keypads";
import type { Key, PageName } from "../../domain/entry/keys";
import { themedStyles } from "../ui/theme";
import { KEEPS_FOCUS } from "./HardwareKeys";
import { KeyButton } from "./KeyButton";

/** What receives the key presses: the result of `useMathEntry` or the `entry` of `useTextEntry`. */
export interface KeypadTarget {
  readonly send: (command: Command) => void;
}

interface Props {
  readonly entry: KeypadTarget;
  /** A question's extra keys, or every sign and letter. */
  readonly keys: readonly string[] | "full";
  /** The screen's main button, shown under the keys. */
  readonly action?: ReactNode;
  readonly disabled?: boolean;
}

export function Keypad({ entry, keys, action, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tray}>
      <Keys
        entry={entry}
        extras={keys === "full" ? undefined : keys.join(" ")}
        disabled={disabled}
      />
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface KeysProps extends Pick<Props, "entry" | "disabled"> {
  /** As one string, so that a new question with the same keys renders none of them again. */
  readonly extras: string | undefined;
}

function Keys({ entry, extras, disabled }: KeysProps): ReactElement {
  const styles = useStyles();
  const [page, setPage] = useState<PageName>("numbers");
  const rows = extras === undefined ? fullKeypad(page) : skillKeypad(extras.match(/\S+/g) ?? []);
  const onCommand = (command: Key["command"]): void =>
    command.kind === "page" ? setPage(command.page) : entry.send(command);
  return (
    <View role="group" aria-label="Keypad" style={disabled && styles.disabled} {...KEEPS_FOCUS}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((placed, column) => (
            // Keyed by place, so that the focus stays on the key that turns the page.
            <KeyButton key={column} placed={placed} onCommand={onCommand} disabled={disabled} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  // Seven keys of 44 points and this padding make 320.
  tray: { padding: 6, backgroundColor: dark ? colors.card : colors.sunken },
  row: { flexDirection: "row" },
  disabled: { opacity: 0.45 },
  action: { padding: 2, paddingTop: SPACE.xs },
}));
