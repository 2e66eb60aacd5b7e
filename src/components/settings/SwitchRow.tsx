import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";
import { MIN_TARGET } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { useTheme } from "../ui/theme";

interface Props {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Only the switch is focusable. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  const { colors, tones } = useTheme();
  // react-native-web uses `activeThumbColor` while `value` is true.
  const thumbColors = { thumbColor: colors.onSolid, activeThumbColor: colors.onSolid };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
      <AppText variant="strong" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: tones.accent.solid }}
        style={styles.switch}
        {...thumbColors}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
  switch: { height: 28, alignSelf: "center" },
});
